// @ts-nocheck
import {
  type getPromiseAccuracy,
  type listDevices,
  type listEquipment,
  type OwnDevice,
  PROMISE_REPORT_DAYS,
} from '@salon/contract/devices';
import type { DeviceKind, Reply } from '@salon/contract/endpoint';
import { localDate } from '@salon/domain/time/calendar';
import { addDays, iso } from '@salon/domain/time/dates';
import { and, eq, gt, sql, sum } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import type { Device, Operator } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { activeStoresOf, requireKnownStore } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';
import { devices, promiseTallies } from './schema.ts';

export async function describeDevice(db: Db, { kind, storeCode }: Device): Promise<OwnDevice> {
  const store = await requireKnownStore(db, storeCode);
  return { kind, storeCode, storeName: store.name, timeZone: store.timeZone };
}

export async function devicesAt(db: Db, storeCode: string): Promise<Reply<typeof listDevices>> {
  const store = await requireKnownStore(db, storeCode);
  const paired = await db
    .select()
    .from(devices)
    .where(eq(devices.storeId, store.id))
    .orderBy(devices.pairedAt, devices.name);
  return {
    storeName: store.name,
    devices: paired.map(({ id, name, kind, pairedAt, seenAt }) => ({
      id,
      name,
      kind,
      pairedAt: iso(pairedAt),
      seenAt: seenAt === null ? null : iso(seenAt),
    })),
  };
}

export async function equipmentOf(db: Db, operator: Operator): Promise<Reply<typeof listEquipment>> {
  const kinds = sql<DeviceKind[]>`to_json(array_remove(array_agg(distinct ${devices.kind}), null))`;
  return {
    stores: await db
      .select({ code: stores.code, name: stores.name, kinds })
      .from(stores)
      .leftJoin(devices, eq(devices.storeId, stores.id))
      .where(activeStoresOf(operator))
      .groupBy(stores.id)
      .orderBy(stores.code),
  };
}

export async function promiseAccuracy(
  { db, clock, config }: Deps,
  operator: Operator,
): Promise<Reply<typeof getPromiseAccuracy>> {
  const { early, kept, late } = promiseTallies;
  const before = addDays(localDate(clock.now(), config.timeZone), -PROMISE_REPORT_DAYS);
  return {
    stores: await db
      .select({
        code: stores.code,
        name: stores.name,
        early: sum(early).mapWith(Number),
        kept: sum(kept).mapWith(Number),
        late: sum(late).mapWith(Number),
      })
      .from(promiseTallies)
      .innerJoin(stores, eq(stores.id, promiseTallies.storeId))
      .where(and(activeStoresOf(operator), gt(promiseTallies.date, before)))
      .groupBy(stores.id)
      .having(sql`sum(${early} + ${kept} + ${late}) > 0`)
      .orderBy(stores.code),
  };
}

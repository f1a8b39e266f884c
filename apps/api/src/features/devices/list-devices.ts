import type { listDevices, listEquipment, OwnDevice } from '@salon/contract/devices';
import type { DeviceKind, Reply } from '@salon/contract/endpoint';
import { iso } from '@salon/domain/time/dates';
import { and, eq, inArray, isNotNull, or, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import type { Device, Operator } from '../../runtime/actors.ts';
import { requireKnownStore } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';
import { devices } from './schema.ts';

export async function describeDevice(db: Db, { deviceId: id, kind, storeCode }: Device): Promise<OwnDevice> {
  const { name, nameTranslations, active, timeZone } = await requireKnownStore(db, storeCode);
  return {
    id,
    kind,
    storeCode,
    storeName: name,
    storeNameTranslations: nameTranslations,
    storeActive: active,
    timeZone,
  };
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
    storeActive: store.active,
    devices: paired.map(({ id, name, kind, pairedAt, pairedBy, seenAt }) => ({
      id,
      name,
      kind,
      pairedAt: iso(pairedAt),
      pairedBy,
      seenAt: seenAt === null ? null : iso(seenAt),
    })),
  };
}

export async function equipmentOf(
  db: Db,
  { role, storeCodes }: Operator,
): Promise<Reply<typeof listEquipment>> {
  const kinds = sql<DeviceKind[]>`to_json(array_remove(array_agg(distinct ${devices.kind}), null))`;
  const own = role === 'admin' ? undefined : inArray(stores.code, [...storeCodes]);
  return {
    stores: await db
      .select({ code: stores.code, name: stores.name, active: stores.active, kinds })
      .from(stores)
      .leftJoin(devices, eq(devices.storeId, stores.id))
      .where(and(own, or(eq(stores.active, true), isNotNull(devices.id))))
      .groupBy(stores.id)
      .orderBy(stores.code),
  };
}

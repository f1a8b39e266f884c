import { Refusal } from '@salon/contract/errors';
import type { StoreTimes } from '@salon/domain/stores/opening-hours';
import { zoneClockAt } from '@salon/domain/time/zone-offsets';
import { and, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { builtOnce } from '../../db/typed-statements.ts';
import type { Operator } from '../../runtime/actors.ts';
import { type StoreRow, stores } from './schema.ts';

/** Announced with a store's code when its record changes. */
export const STORES_TOPIC = 'stores';

export function noSuchStore(code: string): Refusal {
  return new Refusal('not_found', `There is no store ${code}`);
}

/** Active or not. */
const selectStore = builtOnce((db, { code }: { code: string }) =>
  db.select().from(stores).where(eq(stores.code, code)),
);

export async function findStore(db: Db, code: string): Promise<StoreRow | undefined> {
  const [store] = await selectStore(db, { code });
  return store;
}

export async function requireKnownStore(db: Db, code: string): Promise<StoreRow> {
  const store = await findStore(db, code);
  if (!store) throw noSuchStore(code);
  return store;
}

export async function requireActiveStore(db: Db, code: string): Promise<StoreRow> {
  const store = await findStore(db, code);
  if (!store?.active) throw noSuchStore(code);
  return store;
}

/** A condition on `stores`: those that customers see. */
export const shownToCustomers = and(eq(stores.active, true), isNotNull(stores.lat));

/** A condition on `stores`. */
export function activeStoresOf({ role, storeCodes }: Operator): SQL | undefined {
  return and(eq(stores.active, true), role === 'admin' ? undefined : inArray(stores.code, [...storeCodes]));
}

/** What the rules about opening hours take. */
export function timesOf(
  { hours, timeZone }: Pick<StoreRow, 'hours' | 'timeZone'>,
  nowMs: number,
): StoreTimes {
  return { hours, clock: zoneClockAt(nowMs, timeZone) };
}

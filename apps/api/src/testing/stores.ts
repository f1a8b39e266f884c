import { parseDayHours, parseSpecialHours } from '@salon/domain/stores/hours-text';
import type { OpeningHours } from '@salon/domain/stores/opening-hours';
import type { CoreDeps } from '../db/core.ts';
import { transact } from '../db/transact.ts';
import { STORES_TOPIC } from '../features/stores/find-store.ts';
import { type StoreRow, stores } from '../features/stores/schema.ts';

/** The same hours on all seven days, such as `10:00-20:00`, and special hours as a sheet writes them. */
export function everyDay(hours: string, special = ''): OpeningHours {
  return {
    weekly: Array.from({ length: 7 }, () => parseDayHours(hours)),
    special: parseSpecialHours(special),
  };
}

/** A store in Tokyo that never closes, unless `fields` says otherwise. */
export function makeStore(deps: CoreDeps, code: string, fields: Partial<StoreRow> = {}): Promise<StoreRow> {
  const store = { code, name: `Store ${code}`, address: '1-1 Test Street', lat: 35.68, lon: 139.76 };
  return transact(deps, async (tx, announce) => {
    const [row] = await tx
      .insert(stores)
      .values({ ...store, timeZone: 'Asia/Tokyo', seats: 3, hours: everyDay('00:00-24:00'), ...fields })
      .returning();
    announce(STORES_TOPIC, code);
    return row as StoreRow;
  });
}

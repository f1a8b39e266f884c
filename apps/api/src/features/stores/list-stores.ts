import type { MyStore, Store } from '@salon/contract/stores';
import { fullAddress } from '@salon/domain/stores/address';
import { addDays, iso } from '@salon/domain/time/dates';
import { zoneClockAt } from '@salon/domain/time/zone-offsets';
import type { CoreDeps } from '../../db/core.ts';
import type { Operator } from '../../runtime/actors.ts';
import { activeStoresOf, shownToCustomers } from './find-store.ts';
import { type StoreRow, stores } from './schema.ts';

function nameAndTimes({ code, name, timeZone, hours }: StoreRow, nowMs: number): MyStore {
  // Early enough to hold last night's hours in any zone.
  const earliestDate = addDays(iso(nowMs).slice(0, 10), -2);
  const special = Object.fromEntries(Object.entries(hours.special).filter(([date]) => date >= earliestDate));
  return {
    code,
    name,
    timeZone,
    hours: { weekly: hours.weekly, special },
    clock: zoneClockAt(nowMs, timeZone),
  };
}

export async function listShownStores({ db, clock }: CoreDeps): Promise<Store[]> {
  const found = await db.select().from(stores).where(shownToCustomers).orderBy(stores.code);
  const nowMs = clock.now();
  return found.map((store) => ({
    ...nameAndTimes(store, nowMs),
    ...(Object.keys(store.nameTranslations).length > 0 && { nameTranslations: store.nameTranslations }),
    address: fullAddress(store),
    ...(store.phone && { phone: store.phone }),
    ...(store.website && { website: store.website }),
    lat: store.lat as number,
    lon: store.lon as number,
    seats: store.seats,
  }));
}

export async function listStoresOf({ db, clock }: CoreDeps, operator: Operator): Promise<MyStore[]> {
  const found = await db.select().from(stores).where(activeStoresOf(operator)).orderBy(stores.code);
  const nowMs = clock.now();
  return found.map((store) => nameAndTimes(store, nowMs));
}

import type { Store } from '@salon/contract/stores';
import { fullAddress } from '@salon/domain/stores/address';
import { addDays, iso } from '@salon/domain/time/dates';
import { zoneClockAt } from '@salon/domain/time/zone-offsets';
import type { CoreDeps } from '../../db/core.ts';
import { shownToCustomers } from './find-store.ts';
import { stores } from './schema.ts';

export async function listShownStores({ db, clock }: CoreDeps): Promise<Store[]> {
  const nowMs = clock.now();
  // Early enough to hold last night's hours in any zone.
  const earliestDate = addDays(iso(nowMs).slice(0, 10), -2);
  const found = await db.select().from(stores).where(shownToCustomers).orderBy(stores.code);
  return found.map((store) => ({
    code: store.code,
    name: store.name,
    ...(Object.keys(store.nameTranslations).length > 0 && { nameTranslations: store.nameTranslations }),
    address: fullAddress(store),
    ...(store.phone && { phone: store.phone }),
    ...(store.website && { website: store.website }),
    lat: store.lat as number,
    lon: store.lon as number,
    timeZone: store.timeZone,
    seats: store.seats,
    hours: {
      weekly: store.hours.weekly,
      special: Object.fromEntries(
        Object.entries(store.hours.special).filter(([date]) => date >= earliestDate),
      ),
    },
    clock: zoneClockAt(nowMs, store.timeZone),
  }));
}

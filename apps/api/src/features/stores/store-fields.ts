import type { StoreFields } from '@salon/contract/store-records';
import { UNLISTED_HOURS } from '@salon/domain/stores/opening-hours';
import { isTimeZone } from '@salon/domain/time/calendar';
import { properZoneName } from '@salon/domain/time/zone-offsets';

/** A new store's values for all that is not required. */
export function defaultFields(chainTimeZone: string): Omit<StoreFields, 'name' | 'address'> {
  return {
    nameTranslations: {},
    addressLine2: '',
    locality: '',
    area: '',
    postalCode: '',
    phone: '',
    website: '',
    lat: null,
    lon: null,
    timeZone: chainTimeZone,
    seats: null,
    hours: UNLISTED_HOURS,
    active: true,
  };
}

export function zoneNamed(name: string): string | undefined {
  return isTimeZone(name) ? properZoneName(name) : undefined;
}

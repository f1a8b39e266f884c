import { isRefusal } from '@salon/contract/errors';
import { type Station, searchAddress } from '@salon/contract/stations';
import type { Language } from '@salon/domain/people/profile';
import { type AddressParts, fullAddress } from '@salon/domain/stores/address';
import { lazy } from 'react';
import { api } from '../../data/api.ts';

/** The map library is large, and few visits to the page need it. */
export const LazyStoreMap = lazy(() => import('./StoreMap.tsx'));

const TRIES = 3;

export interface Found {
  place: Station | undefined;
  attribution: string;
}

export async function lookUpAddress(parts: AddressParts, language: Language, tries = TRIES): Promise<Found> {
  // A building's name and floor only mislead a geocoder.
  const address = fullAddress({ ...parts, addressLine2: '' }).slice(0, 400);
  try {
    const { places, attribution } = await api(searchAddress, { query: { address, language } });
    return { place: places[0], attribution };
  } catch (error) {
    // The server has already waited some seconds for its turn among customers' searches.
    if (isRefusal(error, 'rate_limited') && tries > 1) return lookUpAddress(parts, language, tries - 1);
    throw error;
  }
}

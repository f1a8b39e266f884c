import type { Station } from '@salon/contract/stations';
import type { Language } from '@salon/domain/people/profile';

/** In degrees. */
export interface Region {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Geocoder {
  attribution: string;
  /** Whether calls go to an outside service, and so must be cached and spaced out. */
  remote: boolean;
  /** Throws when the service cannot be reached or answers with nonsense, and `GeocoderBlocked` when it says to stop. */
  search(query: string, language: Language, preferred?: Region): Promise<Station[]>;
}

export class GeocoderBlocked extends Error {}

export const GEOCODER_TIMEOUT_MS = 3_500;

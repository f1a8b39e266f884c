import type { Reply } from '@salon/contract/endpoint';
import type { Station, searchAddress, searchStations } from '@salon/contract/stations';
import type { Language } from '@salon/domain/people/profile';
import { stationName, tidySearch } from '@salon/domain/stores/station-name';
import { max, min } from 'drizzle-orm';
import type { Region } from '../../adapters/geocoder/geocoder.ts';
import type { Db } from '../../db/database.ts';
import type { Deps } from '../../runtime/deps.ts';
import { shownToCustomers } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';
import { lookUp, searchUnavailable } from './look-up.ts';

/** With the geocoder's own timeout, this stays under the 8 seconds that the app waits. */
const PATIENCE_MS = 4_000;

/** A degree or two around the stores. In whole degrees, so that a new store seldom outdates the cached searches. */
async function chainRegion(db: Db): Promise<Region | undefined> {
  const [edges] = await db
    .select({ west: min(stores.lon), south: min(stores.lat), east: max(stores.lon), north: max(stores.lat) })
    .from(stores)
    .where(shownToCustomers);
  if (!edges || edges.west === null) return undefined;
  const below = (degrees: number | null, limit: number): number =>
    Math.max(Math.floor(Number(degrees)) - 1, -limit);
  const above = (degrees: number | null, limit: number): number =>
    Math.min(Math.ceil(Number(degrees)) + 1, limit);
  return {
    west: below(edges.west, 180),
    south: below(edges.south, 90),
    east: above(edges.east, 180),
    north: above(edges.north, 90),
  };
}

/** The results of the first query that finds any. */
async function searchInTurn(
  deps: Deps,
  queries: string[],
  language: Language,
): Promise<Reply<typeof searchAddress>> {
  const { geocoder } = deps.adapters;
  if (!geocoder) throw searchUnavailable();
  const patience = AbortSignal.timeout(PATIENCE_MS);
  const region = await chainRegion(deps.db);
  let places: Station[] = [];
  for (const query of queries) {
    places = await (geocoder.remote
      ? lookUp(deps, geocoder, { query, language, region, patience })
      : geocoder.search(query, language));
    if (places.length > 0) break;
  }
  return { places, attribution: geocoder.attribution };
}

export async function findStations(
  deps: Deps,
  text: string,
  language: Language,
): Promise<Reply<typeof searchStations>> {
  // To Nominatim, "station" is a kind of place, and a query may name only one kind.
  const queries = [`${stationName(text)} station`, tidySearch(text)];
  const { places, attribution } = await searchInTurn(deps, queries, language);
  return { stations: places, attribution };
}

export function findAddress(
  deps: Deps,
  address: string,
  language: Language,
): Promise<Reply<typeof searchAddress>> {
  return searchInTurn(deps, [tidySearch(address)], language);
}

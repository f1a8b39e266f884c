import type { Reply } from '@salon/contract/endpoint';
import type { Station, searchStations } from '@salon/contract/stations';
import type { Language } from '@salon/domain/people/profile';
import { stationName, tidySearch } from '@salon/domain/stores/station-name';
import type { Deps } from '../../runtime/deps.ts';
import { lookUp, searchUnavailable } from './look-up.ts';

/** With the geocoder's own timeout, this stays under the 8 seconds that the app waits. */
const PATIENCE_MS = 4_000;

export async function findStations(
  deps: Deps,
  text: string,
  language: Language,
): Promise<Reply<typeof searchStations>> {
  const { geocoder } = deps.adapters;
  if (!geocoder) throw searchUnavailable();
  const patience = AbortSignal.timeout(PATIENCE_MS);
  const search = (query: string): Promise<Station[]> =>
    geocoder.remote
      ? lookUp(deps, geocoder, { query, language, patience })
      : geocoder.search(query, language);

  // To Nominatim, "station" is a kind of place, and a query may name only one kind.
  const asStation = await search(`${stationName(text)} station`);
  const stations = asStation.length > 0 ? asStation : await search(tidySearch(text));
  return { stations, attribution: geocoder.attribution };
}

import type { Station } from '@salon/contract/stations';
import { distanceMetres } from '@salon/domain/stores/distance';
import { firstCharacters } from '@salon/domain/text/characters';
import * as v from 'valibot';
import { readBody } from '../read-body.ts';
import { GEOCODER_TIMEOUT_MS, type Geocoder, GeocoderBlocked, type Region } from './geocoder.ts';

const MAX_REPLY_BYTES = 256 * 1024;
const MAX_NAME_CHARACTERS = 80;
/** One station is often several objects on the map: one for each line, and its platforms. */
const SAME_STATION_METRES = 600;

function degrees(limit: number): v.GenericSchema<string, number> {
  return v.pipe(v.string(), v.decimal(), v.transform(Number), v.minValue(-limit), v.maxValue(limit));
}

const Places = v.array(
  v.object({
    display_name: v.string(),
    lat: degrees(90),
    lon: degrees(180),
    name: v.nullish(v.string()),
    type: v.nullish(v.string()),
  }),
);

export interface NominatimSettings {
  url: string;
  /** ISO country codes, separated by commas. Without them, places in the preferred region come first. */
  countries?: string | undefined;
  /** The installation's public address, by which the service's operators can tell who is calling. */
  publicUrl?: string | undefined;
}

function stationsOf(places: v.InferOutput<typeof Places>): Station[] {
  const stations = places
    .toSorted((a, b) => Number(b.type === 'station') - Number(a.type === 'station'))
    .map(({ display_name, name, lat, lon }) => {
      // A nameless place's address may start with its house number.
      const [first = '', ...rest] = display_name.replace(/^(\d+), /, '$1 ').split(', ');
      return { name: firstCharacters(name || first, MAX_NAME_CHARACTERS), area: rest.join(', '), lat, lon };
    });
  return stations.filter(
    (station, index) =>
      !stations
        .slice(0, index)
        .some((other) => other.name === station.name && distanceMetres(other, station) < SAME_STATION_METRES),
  );
}

function isIn({ west, south, east, north }: Region, { lat, lon }: Station): boolean {
  return west <= lon && lon <= east && south <= lat && lat <= north;
}

export function nominatim(
  { url, countries, publicUrl }: NominatimSettings,
  timeoutMs = GEOCODER_TIMEOUT_MS,
): Geocoder {
  const userAgent = `haircut-salon-booking${publicUrl ? ` (+${publicUrl})` : ''}`;
  return {
    attribution: '© OpenStreetMap contributors',
    remote: true,
    async search(q, language, preferred): Promise<Station[]> {
      const region = countries ? undefined : preferred;
      const query = new URLSearchParams({
        q,
        format: 'json',
        limit: '5',
        'accept-language': language,
        ...(countries && { countrycodes: countries }),
        ...(region && { viewbox: [region.west, region.south, region.east, region.north].join() }),
      });
      const response = await fetch(`${url.replace(/\/$/, '')}/search?${query}`, {
        headers: { 'user-agent': userAgent },
        signal: AbortSignal.timeout(timeoutMs),
      });
      const body = await readBody(response, MAX_REPLY_BYTES);
      if ([403, 429].includes(response.status))
        throw new GeocoderBlocked(`Nominatim refused the request (HTTP ${response.status})`);
      if (!response.ok) throw new Error(`Nominatim failed (HTTP ${response.status})`);
      // The parsers' own errors would quote the reply, and with it the search, in the log.
      const places = v.safeParse(v.pipe(v.string(), v.parseJson(), Places), body.toString());
      if (!places.success) throw new Error('The reply is not a list of places from Nominatim');
      const stations = stationsOf(places.output);
      // To Nominatim the region is one hint among others, and a city in China outranks a station in Japan.
      return region ? stations.sort((a, b) => Number(isIn(region, b)) - Number(isIn(region, a))) : stations;
    },
  };
}

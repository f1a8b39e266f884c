import { LANGUAGES } from '@salon/domain/people/profile';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { text } from './fields.ts';

export const STATION_QUERY_MAX_CHARACTERS = 80;

export const Station = v.object({
  name: v.string(),
  /** Where it is, to tell stations of one name apart. */
  area: v.string(),
  lat: v.number(),
  lon: v.number(),
});
export type Station = v.InferOutput<typeof Station>;

export const searchAddress = endpoint({
  method: 'GET',
  path: '/operator/positions',
  summary:
    "Places that may be at an address, the likeliest first. It shares the station search's request a second",
  access: 'admin',
  query: v.object({ address: text(400, 1), language: v.optional(v.picklist(LANGUAGES), 'en') }),
  reply: v.object({ places: v.array(Station), attribution: v.string() }),
});

export const searchStations = endpoint({
  method: 'GET',
  path: '/stations',
  summary: 'Up to five stations by name. Call it on submit, never while someone types',
  access: 'public',
  query: v.object({
    q: text(STATION_QUERY_MAX_CHARACTERS, 1),
    language: v.optional(v.picklist(LANGUAGES), 'en'),
  }),
  reply: v.object({
    stations: v.array(Station),
    /** Must be shown with the results. */
    attribution: v.string(),
  }),
});

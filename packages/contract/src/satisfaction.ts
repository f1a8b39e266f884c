import { AGE_BANDS, STYLES } from '@salon/domain/profile';
import { FACES, FILTER_GENDERS } from '@salon/domain/satisfaction';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';

/** An empty filter is no filter, and the `+` of an unescaped `70+` arrives as a space. */
function filter<const T extends readonly string[]>(
  options: T,
): v.OptionalSchema<v.GenericSchema<T[number] | '', T[number] | undefined>, undefined> {
  return v.optional(
    v.pipe(
      v.string(),
      v.description(`One of ${options.join(', ')}`),
      v.transform((text) => text.replace(/^70 $/, '70+') || undefined),
      v.optional(v.picklist(options)),
    ),
  );
}

const Filters = v.object({
  gender: filter(FILTER_GENDERS),
  ageBand: filter(AGE_BANDS),
  style: filter(STYLES),
});
export type SatisfactionFilters = v.InferOutput<typeof Filters>;

const StoreRating = v.object({
  storeCode: v.string(),
  face: v.nullable(v.picklist(FACES)),
  goodForYou: v.boolean(),
});
export type StoreRating = v.InferOutput<typeof StoreRating>;

export const getSatisfaction = endpoint({
  method: 'GET',
  path: '/satisfaction',
  summary: "Each active store's face and badge, from the matching answers of the last 180 days",
  access: 'public',
  query: Filters,
  reply: v.object({ stores: v.array(StoreRating) }),
});

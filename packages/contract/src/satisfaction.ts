import { AGE_BANDS, STYLES } from '@salon/domain/people/profile';
import { FACES, FILTER_GENDERS } from '@salon/domain/visits/satisfaction';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';

/** The `+` of an unescaped `70+` arrives as a space. */
const AgeBand = v.union([
  v.picklist(AGE_BANDS),
  v.pipe(
    v.literal('70 '),
    v.transform(() => '70+' as const),
  ),
]);

const Filters = v.partial(
  v.object({ gender: v.picklist(FILTER_GENDERS), ageBand: AgeBand, style: v.picklist(STYLES) }),
);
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

import { DAY_MINUTES } from '@salon/domain/stores/opening-hours';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Day, Instant, StoreCode, translations, wholeNumber } from './fields.ts';

export const MAX_LINE_CHARACTERS = 200;
const MAX_PERIODS_A_DAY = 12;
const MAX_SPECIAL_DATES = 1_000;

const Period = v.pipe(
  v.object({
    opens: wholeNumber(0, DAY_MINUTES - 1),
    closes: wholeNumber(1, 2 * DAY_MINUTES),
    lastAdmission: v.optional(wholeNumber(1, 2 * DAY_MINUTES)),
  }),
  v.check(
    ({ opens, closes }) => closes > opens && closes - opens <= DAY_MINUTES,
    'A period closes within 24 hours after it opens',
  ),
  v.check(
    ({ opens, closes, lastAdmission }) =>
      lastAdmission === undefined || (opens < lastAdmission && lastAdmission < closes),
    'The last admission is after opening and before closing',
  ),
  v.description('Minutes after midnight. `closes` is past 1440 for hours that run into the next day'),
);

export const Periods = v.pipe(
  v.array(Period),
  v.maxLength(MAX_PERIODS_A_DAY),
  v.checkItems(
    ({ opens }, index, periods) => opens > (periods[index - 1]?.closes ?? -1),
    'Periods are in order, with a gap between them',
  ),
);

export const OpeningHours = v.object({
  weekly: v.pipe(
    v.array(v.nullable(Periods)),
    v.length(7),
    v.description('From Monday. No periods means closed, and null that the hours are not listed'),
  ),
  special: v.pipe(v.record(Day, Periods), v.maxEntries(MAX_SPECIAL_DATES)),
});

const ZoneClock = v.object({
  offsetMinutes: v.number(),
  nextChange: v.nullable(v.object({ at: Instant, offsetMinutes: v.number() })),
});

export const Store = v.object({
  code: StoreCode,
  name: v.string(),
  nameTranslations: v.optional(translations(MAX_LINE_CHARACTERS)),
  address: v.string(),
  phone: v.optional(v.string()),
  /** Always an http or https address. */
  website: v.optional(v.string()),
  lat: v.number(),
  lon: v.number(),
  timeZone: v.string(),
  seats: v.nullable(v.number()),
  hours: OpeningHours,
  clock: ZoneClock,
});
export type Store = v.InferOutput<typeof Store>;

export const listStores = endpoint({
  method: 'GET',
  path: '/stores',
  summary: 'Every active store that has a position, in the order of their codes',
  access: 'public',
  reply: v.object({ stores: v.array(Store) }),
});

/** A store as its operators see it, which they do before it has a position. */
export const MyStore = v.pick(Store, ['code', 'name', 'timeZone', 'hours', 'clock']);
export type MyStore = v.InferOutput<typeof MyStore>;

export const listMyStores = endpoint({
  method: 'GET',
  path: '/operator/me/stores',
  summary: 'The active stores that the operator works for, with a position or not',
  access: 'operator',
  reply: v.object({ stores: v.array(MyStore) }),
});

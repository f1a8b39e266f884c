import { LANGUAGES } from '@salon/domain/people/profile';
import { countCharacters, MAX_UNITS_PER_CHARACTER } from '@salon/domain/text/characters';
import type { Translations } from '@salon/domain/text/translations';
import { isIsoDate } from '@salon/domain/time/dates';
import * as v from 'valibot';

export const Id = v.pipe(v.string(), v.uuid());

export const StoreCode = v.pipe(
  v.string(),
  v.toUpperCase(),
  v.regex(/^[A-Z0-9]{1,32}$/, 'A store code is 1 to 32 of A-Z and 0-9'),
);

export const StoreParams = v.object({ code: StoreCode });

export const Day = v.pipe(v.string(), v.isoDate(), v.check(isIsoDate, 'This day does not exist'));

export const Month = v.pipe(
  v.string(),
  v.regex(/^[1-9]\d{3}-(0[1-9]|1[0-2])$/, 'A month is written YYYY-MM'),
);

export const Instant = v.pipe(
  v.string(),
  // ISO 8601 lets the seconds be left out.
  v.transform((text) => text.replace(/^(.{10}T\d\d:\d\d)(?=[Z+-])/, '$1:00')),
  v.isoTimestamp('An instant is written like 2027-01-05T10:30:00Z'),
  v.check(
    (text) => isIsoDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text)),
    'This instant does not exist',
  ),
);

export const Email = v.pipe(v.string(), v.trim(), v.toLowerCase(), v.maxLength(254), v.rfcEmail());

export const Latitude = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));

export const Longitude = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

export function wholeNumber(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** Trimmed text whose length is counted as people count it. */
export function text(maxCharacters: number, minCharacters = 0): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.minLength(minCharacters),
    v.maxLength(maxCharacters * MAX_UNITS_PER_CHARACTER),
    v.check((value) => countCharacters(value) <= maxCharacters, `At most ${maxCharacters} characters`),
  );
}

export function translations(maxCharacters: number): v.GenericSchema<Translations> {
  return v.record(v.picklist(LANGUAGES), text(maxCharacters));
}

/** A whole number from 1, in a query string. */
export const QueryNumber = v.pipe(
  v.union([v.string(), v.number()]),
  v.transform(Number),
  wholeNumber(1, 2 ** 31 - 1),
);

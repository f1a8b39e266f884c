// Values as a person types them, in a form or a sheet. Each reader returns the value or throws `Unreadable`.

import { MAX_WAITING } from '@salon/domain/forecast/live-wait';
import { parseDayHours } from '@salon/domain/stores/hours-text';
import type { DayHours } from '@salon/domain/stores/opening-hours';
import { Unreadable, type UnreadableCause } from '@salon/domain/text/unreadable';
import * as v from 'valibot';
import { StoreCode } from './fields.ts';
import { MAX_SEATS, StoreFields } from './store-records.ts';
import { Periods } from './stores.ts';

/** Full-width digits and letters, and the typographic minus, as their plain forms. */
export function plain(text: string): string {
  return text.normalize('NFKC').replace('−', '-').trim();
}

export function readCode(text: string): string {
  const code = v.safeParse(StoreCode, plain(text));
  if (!code.success) throw new Unreadable(text ? 'code_invalid' : 'empty', text);
  return code.output;
}

/** NaN unless it is a plain decimal, with a point or a comma. */
function decimalOf(text: string): number {
  const decimal = plain(text).replace(',', '.');
  return /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i.test(decimal) ? Number(decimal) + 0 : Number.NaN;
}

/** Takes `3`, `3.0`, `3,00` and `3人`, but not `3.000`, which is three thousand in some countries. */
function readWholeNumber(text: string, min: number, max: number, cause: UnreadableCause): number {
  const value = /^\d+$/.test(text) ? Number(text) : decimalOf(text.replace(/[人名席]$/, ''));
  const inRange = Number.isInteger(value) && value >= min && value <= max;
  if (!inRange || /^[1-9]\d{0,2}[.,]000$/.test(text)) throw new Unreadable(text ? cause : 'empty', text);
  return value;
}

function readDegrees(text: string, limit: number, cause: UnreadableCause): number | null {
  if (!text.trim()) return null;
  const degrees = decimalOf(text.replace(/°$/, ''));
  if (!(Math.abs(degrees) <= limit)) throw new Unreadable(cause, text);
  return degrees;
}

/** Applies a wire schema's limits of length. */
export function withinLimits<T>(schema: v.GenericSchema<T>, value: T, text: string): T {
  const result = v.safeParse(schema, value, { abortPipeEarly: true });
  if (result.success) return result.output;
  throw new Unreadable(result.issues[0].type === 'min_length' ? 'empty' : 'too_long', text);
}

const NONE = /^(|-|n\/?a|none|なし|無し?)$/i;

function line(
  field: 'name' | 'address' | 'addressLine2' | 'locality' | 'area' | 'postalCode',
): (text: string) => string {
  return (text) => withinLimits(StoreFields.entries[field], text, text);
}

function readContact(field: 'phone' | 'website', value: string, text: string): string {
  if (NONE.test(plain(text))) return '';
  if (!v.is(StoreFields.entries[field], value)) throw new Unreadable(`${field}_invalid`, text);
  return value;
}

/** The fields of a store that are one text each, in a form and in a sheet. */
export const TYPED_FIELDS = {
  name: line('name'),
  address: line('address'),
  addressLine2: line('addressLine2'),
  locality: line('locality'),
  area: line('area'),
  postalCode: line('postalCode'),
  phone: (text: string) => readContact('phone', plain(text).replace(/\s+/g, ' '), text),
  website: (text: string) =>
    readContact('website', text.trim().replace(/^(?=[\w-]+(\.[\w-]+)+(\/|$))/, 'https://'), text),
  lat: (text: string) => readDegrees(text, 90, 'latitude_invalid'),
  lon: (text: string) => readDegrees(text, 180, 'longitude_invalid'),
  seats: (text: string) => (text.trim() ? readWholeNumber(text, 1, MAX_SEATS, 'seats_invalid') : null),
} satisfies { [Field in keyof StoreFields]?: (text: string) => StoreFields[Field] };

export type TypedField = keyof typeof TYPED_FIELDS;

export function readCount(text: string): number {
  return readWholeNumber(text, 0, MAX_WAITING, 'count_invalid');
}

export function readDayHours(text: string): DayHours {
  return withinLimits(v.nullable(Periods), parseDayHours(text), text);
}

import type { IsoDate } from './calendar.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './duration.ts';

export function isIsoDate(text: string): boolean {
  if (!/^[1-9]\d{3}-\d\d-\d\d$/.test(text)) return false;
  const atMs = utcMidnightMs(text);
  return !Number.isNaN(atMs) && utcDate(atMs) === text;
}

const MAX_REMEMBERED = 1_024;

/** Requests and imports meet the same few days again and again, and a Date is slow to format and to parse. */
function remembered<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    let value = known.get(key);
    if (value === undefined) {
      if (known.size === MAX_REMEMBERED) known.clear();
      value = compute(key);
      known.set(key, value);
    }
    return value;
  };
}

const dateOfDay = remembered(
  (day: number): IsoDate => new Date(day * DAY_MS).toISOString().slice(0, -'T00:00:00.000Z'.length),
);

/** The instant at which a date begins in UTC. */
export const utcMidnightMs = remembered((date: IsoDate): number => Date.parse(date));

export function utcDate(atMs: number): IsoDate {
  return dateOfDay(Math.floor(atMs / DAY_MS));
}

const TWO_DIGITS = Array.from({ length: 100 }, (_, number) => String(number).padStart(2, '0'));

/** What `toISOString` gives, several times sooner. */
export function iso(atMs: number): string {
  const wholeMs = Math.trunc(atMs);
  const day = Math.floor(wholeMs / DAY_MS);
  const ms = wholeMs - day * DAY_MS;
  const digits = (unitMs: number, per: number): string | undefined =>
    TWO_DIGITS[Math.floor(ms / unitMs) % per];
  const time = `${digits(HOUR_MS, 24)}:${digits(MINUTE_MS, 60)}:${digits(SECOND_MS, 60)}.${digits(10, 100)}${ms % 10}`;
  return `${dateOfDay(day)}T${time}Z`;
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return utcDate(utcMidnightMs(date) + days * DAY_MS);
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** In English, as sheets' headers have them. */
export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** Monday is 0 and Sunday 6. */
export function weekdayOf(date: IsoDate): number {
  return (new Date(utcMidnightMs(date)).getUTCDay() + 6) % 7;
}

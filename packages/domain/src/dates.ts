import type { IsoDate } from './calendar.ts';
import { DAY_MS } from './duration.ts';

export function isIsoDate(text: string): boolean {
  const atMs = Date.parse(text);
  return (
    /^[1-9]\d{3}-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(atMs) &&
    new Date(atMs).toISOString().startsWith(text)
  );
}

// Opening hours ask for the same few days many times in each request, and formatting a Date is slow.
const recentDates = new Map<number, IsoDate>();
const MAX_RECENT_DATES = 64;

export function utcDate(atMs: number): IsoDate {
  const day = Math.floor(atMs / DAY_MS);
  const known = recentDates.get(day);
  if (known) return known;
  if (recentDates.size === MAX_RECENT_DATES) recentDates.clear();
  const date = new Date(atMs).toISOString().slice(0, 10);
  recentDates.set(day, date);
  return date;
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return utcDate(Date.parse(date) + days * DAY_MS);
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** In English, as sheets' headers have them. */
export const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** Monday is 0 and Sunday 6. */
export function weekdayOf(date: IsoDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

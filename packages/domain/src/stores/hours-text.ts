import { Unreadable } from '../text/unreadable.ts';
import type { IsoDate } from '../time/calendar.ts';
import { isIsoDate } from '../time/dates.ts';
import { formatMinuteOfDay } from '../time/zone-clock.ts';
import { DAY_MINUTES, type DayHours, mergePeriods, type OpeningHours, type Period } from './opening-hours.ts';
import { parsePeriod, tidyHours } from './period-text.ts';

const CLOSED = /^(x|×|closed?|off|休み?|休[業店]日?|定休日?)$/;
const DATE_SEPARATOR = /[,;、\n]/;
const PERIOD_SEPARATOR = /[,;、\n&]| and |(?<!\bn)\/(?!7$)|(?<=-\d\d?:\d\d) (?=\d\d?:\d\d-)/;
const DATED = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?: ?:| )(.*)$/;

function listItems(text: string, separator: RegExp): string[] {
  return tidyHours(text)
    .split(separator)
    .map((item) => item.trim())
    .filter(Boolean);
}

function parsePeriods(items: readonly string[]): Period[] {
  if (items.every((item) => CLOSED.test(item))) return [];
  const periods = mergePeriods(items.map((item) => parsePeriod(item, items.length === 1)));
  if (periods.some(({ opens, closes }) => closes - opens > DAY_MINUTES))
    throw new Unreadable('hours_invalid', items.join(', '));
  return periods;
}

/** Reads `10:00-13:00, 14:00-20:00`, `18:00-02:00`, `9am-5pm`, `X` for closed, or nothing for unlisted. */
export function parseDayHours(text: string): DayHours {
  const items = listItems(text, PERIOD_SEPARATOR);
  return items.length === 0 ? null : parsePeriods(items);
}

/** Reads `2027-01-01: X, 2027-01-02: 10:00-17:00`. A date's further periods may repeat the date or not. */
export function parseSpecialHours(text: string): OpeningHours['special'] {
  const itemsByDate = new Map<IsoDate, string[]>();
  let items: string[] | undefined;
  for (const item of listItems(text, DATE_SEPARATOR)) {
    const [, year, month = '', day = '', periods = item] = DATED.exec(item) ?? [];
    if (year) {
      const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
      if (!isIsoDate(date)) throw new Unreadable('date_invalid', date);
      items = itemsByDate.get(date) ?? [];
      itemsByDate.set(date, items);
    }
    if (!items || !periods.trim()) throw new Unreadable('special_hours_invalid', item);
    items.push(periods.trim());
  }
  const dates = [...itemsByDate.keys()].sort();
  return Object.fromEntries(dates.map((date) => [date, parsePeriods(itemsByDate.get(date) ?? [])]));
}

export function formatPeriod({ opens, closes }: Period): string {
  return `${formatMinuteOfDay(opens)}-${formatMinuteOfDay(closes)}`;
}

/** As it is typed, and read back. */
function typedPeriod({ opens, closes, lastAdmission }: Period): string {
  // 20:00-10:00 would be in doubt, and 20:00-34:00 is not.
  const end =
    closes >= DAY_MINUTES + 600
      ? `${Math.floor(closes / 60)}${formatMinuteOfDay(closes).slice(2)}`
      : formatMinuteOfDay(closes);
  const limit = lastAdmission === undefined ? '' : ` (${formatMinuteOfDay(lastAdmission)})`;
  return `${formatMinuteOfDay(opens)}-${end}${limit}`;
}

export function formatDayHours(hours: DayHours): string {
  return hours === null ? '' : hours.map(typedPeriod).join(', ') || 'X';
}

export function formatSpecialHours(special: OpeningHours['special']): string {
  return Object.entries(special)
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([date, periods]) =>
      (periods.length > 0 ? periods.map(typedPeriod) : ['X']).map((text) => `${date}: ${text}`),
    )
    .join(', ');
}

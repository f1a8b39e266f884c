import { Unreadable } from '../text/unreadable.ts';
import type { IsoDate } from '../time/calendar.ts';
import { isIsoDate } from '../time/dates.ts';
import { formatMinuteOfDay } from '../time/zone-clock.ts';
import { DAY_MINUTES, type DayHours, mergePeriods, type OpeningHours, type Period } from './opening-hours.ts';

const CLOSED = /^(x|×|closed|休|休み|休業|定休|定休日)$/;
const ALL_DAY = /^(open ?)?24 ?(hours|h|時間(営業)?)$/;
const TIME = /^(\d{1,2})(?:[:.](\d\d)(?::00)?)? ?(?:([ap])\.?m\.?)?$/;
const DASH = /[-‐-―−~〜ー]| to /;
const LIST_SEPARATOR = /[,;、\n]/;
const DATED = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?: ?:| )(.*)$/;

function tidy(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

function listItems(text: string): string[] {
  return tidy(text)
    .split(LIST_SEPARATOR)
    .map((item) => item.trim())
    .filter(Boolean);
}

interface Time {
  minutes: number;
  /** Whether it could be on a 12-hour clock that names no half of the day, as in `9:00-5:00`. */
  eitherHalf: boolean;
}

function parseTime(text: string): Time | null {
  const [, hourText, minuteText = '0', half] = TIME.exec(text.trim()) ?? [];
  if (!hourText) return null;
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (minute > 59 || (half && (hour < 1 || hour > 12))) return null;
  return {
    minutes: (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute,
    eitherHalf: !half && hour >= 1 && hour <= 12 && !hourText.startsWith('0'),
  };
}

function parsePeriod(text: string): Period {
  if (ALL_DAY.test(text)) return { opens: 0, closes: DAY_MINUTES };
  const [from, to, ...rest] = text.split(DASH).map(parseTime);
  if (!from || !to || rest.length > 0 || from.minutes >= DAY_MINUTES)
    throw new Unreadable('hours_invalid', text);
  if (to.minutes > from.minutes + DAY_MINUTES) throw new Unreadable('hours_invalid', text);
  if (to.minutes > from.minutes) return { opens: from.minutes, closes: to.minutes };
  if (to.eitherHalf && to.minutes < 600 && from.minutes < 780) throw new Unreadable('hours_ambiguous', text);
  return { opens: from.minutes, closes: to.minutes + DAY_MINUTES };
}

function parsePeriods(items: readonly string[]): Period[] {
  if (items.every((item) => CLOSED.test(item))) return [];
  const periods = mergePeriods(items.map(parsePeriod));
  if (periods.some(({ opens, closes }) => closes - opens > DAY_MINUTES))
    throw new Unreadable('hours_invalid', items.join(', '));
  return periods;
}

/** Reads `10:00-13:00, 14:00-20:00`, `18:00-02:00`, `9am-5pm`, `X` for closed, or nothing for unlisted. */
export function parseDayHours(text: string): DayHours {
  const items = listItems(text);
  return items.length === 0 ? null : parsePeriods(items);
}

/** Reads `2027-01-01: X, 2027-01-02: 10:00-17:00`. A date's further periods may repeat the date or not. */
export function parseSpecialHours(text: string): OpeningHours['special'] {
  const itemsByDate = new Map<IsoDate, string[]>();
  let items: string[] | undefined;
  for (const item of listItems(text)) {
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

export function formatDayHours(hours: DayHours): string {
  return hours === null ? '' : hours.map(formatPeriod).join(', ') || 'X';
}

export function formatSpecialHours(special: OpeningHours['special']): string {
  return Object.entries(special)
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([date, periods]) =>
      (periods.length > 0 ? periods.map(formatPeriod) : ['X']).map((text) => `${date}: ${text}`),
    )
    .join(', ');
}

import type { Language } from '@salon/domain/people/profile';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { counted, defineStrings, stringsIn } from './strings.ts';

/** Takes milliseconds or ISO 8601. */
type InstantFormat = (at: number | string, timeZone?: string) => string;

/** Days are given as `YYYY-MM-DD`, and months as `YYYY-MM`. */
export interface Formats {
  number: (value: number, decimals?: number) => string;
  /** 10:30 */
  time: InstantFormat;
  /** 5 Jan 2027 */
  date: InstantFormat;
  /** 5 Jan, 10:30 */
  dateTime: InstantFormat;
  /** 5 Jan 2027, 10:30 */
  fullDateTime: InstantFormat;
  /** Tue 5 Jan */
  day: (day: string) => string;
  /** 5 Jan */
  shortDay: (day: string) => string;
  /** 4 – 10 Jan 2027. Hermes cannot format a range, so this is for browsers. */
  days: (firstDay: string, lastDay: string) => string;
  /** Tuesday; Monday is 0. */
  weekday: (index: number) => string;
  /** Tue */
  shortWeekday: (index: number) => string;
  /** January 2027 */
  month: (month: string) => string;
  /** 20 min ago */
  ago: (atMs: number, nowMs: number) => string;
}

const LOCALES: Record<Language, string> = { en: 'en-GB', ja: 'ja-JP' };
const A_MONDAY_MS = Date.UTC(2024, 0, 1);
const CLOCK = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

const ageStrings = defineStrings({
  justNow: { en: 'just now', ja: 'たった今' },
  minutes: { en: (count: number) => `${count} min ago`, ja: (count: number) => `${count}分前` },
  hours: { en: (count: number) => `${counted(count, 'hour')} ago`, ja: (count: number) => `${count}時間前` },
  days: { en: (count: number) => `${counted(count, 'day')} ago`, ja: (count: number) => `${count}日前` },
});

/** An instant given with no zone is shown in `usualZone`, or else in the device's. */
export function createFormats(language: Language, usualZone?: string): Formats {
  const locale = LOCALES[language];
  const t = stringsIn(ageStrings, language);

  function instant(options: Intl.DateTimeFormatOptions): InstantFormat {
    const byZone = new Map<string | undefined, Intl.DateTimeFormat>();
    return (at, timeZone = usualZone) => {
      const format = byZone.get(timeZone) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone });
      byZone.set(timeZone, format);
      return format.format(new Date(at));
    };
  }

  function calendar(options: Intl.DateTimeFormatOptions): (day: number | string) => string {
    const format = instant(options);
    return (day) => format(day, 'UTC');
  }

  function weekday(length: 'long' | 'short'): (index: number) => string {
    const format = calendar({ weekday: length });
    return (index) => format(A_MONDAY_MS + index * DAY_MS);
  }

  const month = calendar({ year: 'numeric', month: 'long' });
  return {
    number: (value, decimals = 0) =>
      value.toLocaleString(locale, { minimumFractionDigits: decimals, maximumFractionDigits: decimals }),
    time: instant(CLOCK),
    date: instant({ year: 'numeric', month: 'short', day: 'numeric' }),
    dateTime: instant({ month: 'short', day: 'numeric', ...CLOCK }),
    fullDateTime: instant({ dateStyle: 'medium', timeStyle: 'short' }),
    day: calendar({ weekday: 'short', day: 'numeric', month: 'short' }),
    shortDay: calendar({ month: 'short', day: 'numeric' }),
    days: (firstDay, lastDay) =>
      new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' }).formatRange(
        new Date(firstDay),
        new Date(lastDay),
      ),
    weekday: weekday('long'),
    shortWeekday: weekday('short'),
    month: (isoMonth) => month(`${isoMonth}-01`),
    ago(atMs, nowMs) {
      const ageMs = nowMs - atMs;
      if (ageMs < MINUTE_MS) return t.justNow;
      if (ageMs < HOUR_MS) return t.minutes(Math.floor(ageMs / MINUTE_MS));
      if (ageMs < DAY_MS) return t.hours(Math.floor(ageMs / HOUR_MS));
      return t.days(Math.floor(ageMs / DAY_MS));
    },
  };
}

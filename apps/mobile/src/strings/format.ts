import { DAY_MS, HOUR_MS, MINUTE_MS } from '@salon/domain/duration';
import type { Language } from '@salon/domain/profile';
import { commonStrings } from './common';
import { useLanguage } from './language';
import { translator } from './translate';

/** Instants are shown in `timeZone`, or in the device's without one. Days and months are `YYYY-MM(-DD)`. */
export interface Formats {
  /** 10:30 */
  time: (atMs: number, timeZone?: string) => string;
  /** 5 Jan 2027 */
  date: (atMs: number, timeZone?: string) => string;
  /** 5 Jan, 10:30 */
  dateTime: (atMs: number, timeZone?: string) => string;
  /** Tue 5 Jan */
  day: (isoDate: string) => string;
  /** Tuesday; Monday is 0. */
  weekday: (index: number) => string;
  /** January 2027 */
  month: (isoMonth: string) => string;
  /** 20 min ago */
  ago: (atMs: number, nowMs: number) => string;
}

const A_MONDAY_MS = Date.UTC(2024, 0, 1);
const CLOCK = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

function createFormats(language: Language, locale: string): Formats {
  const t = translator(commonStrings, language);

  function pattern(options: Intl.DateTimeFormatOptions): (atMs: number, timeZone?: string) => string {
    const byZone = new Map<string | undefined, Intl.DateTimeFormat>();
    return (atMs, timeZone) => {
      const format = byZone.get(timeZone) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone });
      byZone.set(timeZone, format);
      return format.format(atMs);
    };
  }

  const day = pattern({ weekday: 'short', day: 'numeric', month: 'short' });
  const weekday = pattern({ weekday: 'long' });
  const month = pattern({ year: 'numeric', month: 'long' });
  return {
    time: pattern(CLOCK),
    date: pattern({ year: 'numeric', month: 'short', day: 'numeric' }),
    dateTime: pattern({ month: 'short', day: 'numeric', ...CLOCK }),
    day: (isoDate) => day(Date.parse(isoDate), 'UTC'),
    weekday: (index) => weekday(A_MONDAY_MS + index * DAY_MS, 'UTC'),
    month: (isoMonth) => month(Date.parse(`${isoMonth}-01`), 'UTC'),
    ago(atMs, nowMs) {
      const ageMs = nowMs - atMs;
      if (ageMs < MINUTE_MS) return t('justNow');
      if (ageMs < HOUR_MS) return t('minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
      if (ageMs < DAY_MS) return t('hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
      return t('daysAgo', { count: Math.floor(ageMs / DAY_MS) });
    },
  };
}

export const FORMATS: Readonly<Record<Language, Formats>> = {
  en: createFormats('en', 'en-GB'),
  ja: createFormats('ja', 'ja-JP'),
};

export function useFormats(): Formats {
  return FORMATS[useLanguage()];
}

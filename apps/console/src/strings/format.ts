import { useMemo } from 'react';
import { useService } from '../data/queries.ts';
import { useLanguage } from './language.ts';

export interface Format {
  number: (value: number, decimals?: number) => string;
  /** An instant, in the chain's zone unless another is given. */
  dateTime: (instant: string | number, timeZone?: string) => string;
  time: (instant: string | number, timeZone?: string) => string;
  /** A `YYYY-MM-DD`, with its year. */
  day: (day: string) => string;
  shortDay: (day: string) => string;
  days: (firstDay: string, lastDay: string) => string;
  /** A `YYYY-MM`. */
  month: (month: string) => string;
  /** Monday is 0. */
  weekday: (weekday: number) => string;
}

export function useFormat(): Format {
  const language = useLanguage();
  const chainZone = useService()?.timeZone;
  return useMemo(() => {
    const locale = language === 'en' ? 'en-GB' : language;
    const show = (at: string | number, options: Intl.DateTimeFormatOptions): string =>
      new Date(at).toLocaleString(locale, { timeZone: 'UTC', ...options });
    return {
      number: (value, decimals = 0) =>
        value.toLocaleString(locale, { minimumFractionDigits: decimals, maximumFractionDigits: decimals }),
      dateTime: (at, timeZone = chainZone) => show(at, { dateStyle: 'medium', timeStyle: 'short', timeZone }),
      time: (at, timeZone = chainZone) => show(at, { timeStyle: 'short', timeZone }),
      day: (day) => show(day, { dateStyle: 'medium' }),
      shortDay: (day) => show(day, { month: 'short', day: 'numeric' }),
      days: (firstDay, lastDay) =>
        new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' }).formatRange(
          new Date(firstDay),
          new Date(lastDay),
        ),
      month: (month) => show(month, { year: 'numeric', month: 'long' }),
      // 1 January 2024 was a Monday.
      weekday: (weekday) => show(Date.UTC(2024, 0, 1 + weekday), { weekday: 'short' }),
    };
  }, [language, chainZone]);
}

import type { LocalCalendar } from '@salon/domain/time/calendar';
import { utcDate } from '@salon/domain/time/dates';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { getCalendars } from 'expo-localization';

/** The device's own wall clock. `Date` knows it with no help from Intl, which differs from phone to phone. */
export const deviceCalendar: LocalCalendar = {
  dateAt: (atMs) => utcDate(atMs - new Date(atMs).getTimezoneOffset() * MINUTE_MS),
  instantAt(date, minuteOfDay) {
    const day = new Date(date);
    return new Date(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), 0, minuteOfDay).getTime();
  },
};

export function deviceTimeZone(): string | null {
  return getCalendars()[0]?.timeZone ?? null;
}

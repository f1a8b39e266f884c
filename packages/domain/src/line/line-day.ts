import { closingMinuteOn, hoursOn, type StoreTimes } from '../stores/opening-hours.ts';
import type { IsoDate } from '../time/calendar.ts';
import { addDays } from '../time/dates.ts';
import { DAY_MS, HOUR_MS } from '../time/duration.ts';
import { instantOnClock, readClock } from '../time/zone-clock.ts';

/** A line is cleared, and its numbers start again, once a day. */
export interface LineDay {
  /** Rises with each new day. */
  number: number;
  /** The date whose business it is, also after midnight. */
  date: IsoDate;
  endsAtMs: number;
}

/** How long after the end of its day a tablet's tap or ticket is still taken. */
export const LATE_TAPS_MS = DAY_MS;

const GRACE_MINUTES = 60;
/** 04:00 on the following morning. */
const NEVER_CLOSES_MINUTE = 28 * 60;

function endOf({ hours, clock }: StoreTimes, date: IsoDate): number {
  const closes = closingMinuteOn(hours, date);
  return instantOnClock(clock, date, closes === null ? NEVER_CLOSES_MINUTE : closes + GRACE_MINUTES);
}

/** The day that an instant falls in, by the store's hours. */
export function lineDayAt(store: StoreTimes, atMs: number): Omit<LineDay, 'number'> {
  // The night before may still be running.
  for (let date = addDays(readClock(store.clock, atMs).date, -1); ; date = addDays(date, 1)) {
    const endsAtMs = endOf(store, date);
    if (endsAtMs > atMs) return { date, endsAtMs };
  }
}

/** When a running day ends by the store's present hours, which leave an hour to take a slip of an edit back. */
export function revisedEndOf(store: StoreTimes, day: LineDay, editedAtMs: number): number {
  const byHoursMs = endOf(store, day.date);
  const earliestMs = Math.min(day.endsAtMs, editedAtMs + HOUR_MS);
  const calledOff = hoursOn(store.hours, day.date)?.length === 0 && day.endsAtMs < byHoursMs;
  return calledOff ? earliestMs : Math.max(byHoursMs, earliestMs);
}

/** Whether a day is only running out the hour that it was left after an edit. */
export function isCutShort(store: StoreTimes, day: LineDay): boolean {
  return day.endsAtMs !== endOf(store, day.date);
}

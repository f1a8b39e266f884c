import type { IsoDate, WallClock } from './calendar.ts';
import { utcDate, utcMidnightMs } from './dates.ts';
import { DAY_MS, MINUTE_MS } from './duration.ts';

/** A zone's offset now and after its next clock change: enough for a phone to read a store's clock with no zone data. */
export interface ZoneClock {
  offsetMinutes: number;
  nextChange: { at: string; offsetMinutes: number } | null;
}

function offsetMsOn({ offsetMinutes, nextChange }: ZoneClock, atMs: number): number {
  const changed = nextChange && atMs >= Date.parse(nextChange.at);
  return (changed ? nextChange.offsetMinutes : offsetMinutes) * MINUTE_MS;
}

export function readClock(clock: ZoneClock, atMs: number): WallClock {
  const wallMs = atMs + offsetMsOn(clock, atMs);
  return {
    date: utcDate(wallMs),
    minuteOfDay: Math.floor((wallMs % DAY_MS) / MINUTE_MS),
  };
}

/** The instant at which the clock shows this time. Minutes past 1,440 run into the next day. */
export function instantOnClock(clock: ZoneClock, date: IsoDate, minuteOfDay: number): number {
  const wallMs = utcMidnightMs(date) + minuteOfDay * MINUTE_MS;
  const beforeChangeMs = wallMs - clock.offsetMinutes * MINUTE_MS;
  const atMs = wallMs - offsetMsOn(clock, beforeChangeMs);
  // A time that the change skips is reached at the change.
  return atMs < beforeChangeMs && clock.nextChange ? Math.max(atMs, Date.parse(clock.nextChange.at)) : atMs;
}

/** `HH:MM`. Midnight at a day's end is 24:00, and later minutes start again from 00:00. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  const minutes = minuteOfDay > 1_440 ? minuteOfDay - 1_440 : minuteOfDay;
  return `${String(Math.floor(minutes / 60)).padStart(2, '0')}:${String(minutes % 60).padStart(2, '0')}`;
}

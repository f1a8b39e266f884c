import { wallClock } from '../time/calendar.ts';

const NIGHT = { fromMinute: 22 * 60, untilMinute: 7 * 60 };

export function isNight(atMs: number, timeZone: string): boolean {
  const { minuteOfDay } = wallClock(atMs, timeZone);
  return minuteOfDay >= NIGHT.fromMinute || minuteOfDay < NIGHT.untilMinute;
}

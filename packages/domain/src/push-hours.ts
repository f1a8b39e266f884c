import { instantAt, wallClock } from './calendar.ts';
import { addDays } from './dates.ts';

const MORNING_MINUTE = 10 * 60;
const NIGHT = { fromMinute: 22 * 60, untilMinute: 7 * 60 };

/** The first 10:00 from this instant on. */
export function nextMorningMs(atMs: number, timeZone: string): number {
  const { date } = wallClock(atMs, timeZone);
  const todayMs = instantAt(date, MORNING_MINUTE, timeZone);
  return todayMs >= atMs ? todayMs : instantAt(addDays(date, 1), MORNING_MINUTE, timeZone);
}

export function isNight(atMs: number, timeZone: string): boolean {
  const { minuteOfDay } = wallClock(atMs, timeZone);
  return minuteOfDay >= NIGHT.fromMinute || minuteOfDay < NIGHT.untilMinute;
}

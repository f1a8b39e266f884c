import type { IsoDate, LocalCalendar } from '../time/calendar.ts';
import { addDays } from '../time/dates.ts';

/** Reminders and news of a draw come at 10:00. */
const MORNING_MINUTE = 10 * 60;

/** The first 10:00 from this instant on, and on no day before `earliestDay`. */
export function nextMorningMs(atMs: number, calendar: LocalCalendar, earliestDay: IsoDate = ''): number {
  const today = calendar.dateAt(atMs);
  const day = earliestDay > today ? earliestDay : today;
  const morningMs = calendar.instantAt(day, MORNING_MINUTE);
  return morningMs >= atMs ? morningMs : calendar.instantAt(addDays(day, 1), MORNING_MINUTE);
}

import type { IsoDate, LocalCalendar } from '../time/calendar.ts';
import { addDays } from '../time/dates.ts';
import { nextMorningMs } from './morning.ts';

export const CUT_INTERVAL_DAYS = { min: 14, max: 120, usual: 30 } as const;

export interface CutHabit {
  reminderOn: boolean;
  lastCutAtMs: number | null;
  cutIntervalDays: number;
}

/** A reminder is known by its due date, and comes once. */
export interface Reminder {
  dueOn: IsoDate;
  atMs: number;
}

export function dueDate(habit: CutHabit, calendar: LocalCalendar): IsoDate | null {
  return habit.lastCutAtMs === null
    ? null
    : addDays(calendar.dateAt(habit.lastCutAtMs), habit.cutIntervalDays);
}

/** The reminder still to come. `remindedFor` is the due date of the last one that came. */
export function nextReminder(
  habit: CutHabit,
  remindedFor: IsoDate | null,
  nowMs: number,
  calendar: LocalCalendar,
): Reminder | null {
  const dueOn = habit.reminderOn ? dueDate(habit, calendar) : null;
  if (dueOn === null || dueOn === remindedFor) return null;
  return { dueOn, atMs: nextMorningMs(nowMs, calendar, dueOn) };
}

import { nextReminder } from '@salon/domain/people/reminder';
import { calendarOf } from '@salon/domain/time/calendar';
import type { Deps } from '../../runtime/deps.ts';
import type { User } from './schema.ts';

export type ReminderPlan = Pick<User, 'reminderDueOn' | 'remindAt' | 'reminderScheduledFor'>;

/** The reminder columns that follow from the rest of a customer's row. */
export function planReminder({ clock, config }: Deps, user: User, zoneChanged = false): ReminderPlan {
  const calendar = calendarOf(user.timeZone ?? config.timeZone);
  const next = nextReminder(
    { ...user, lastCutAtMs: user.lastCutAt },
    user.remindedFor,
    clock.now(),
    calendar,
  );
  if (!next) return { reminderDueOn: null, remindAt: null, reminderScheduledFor: null };
  // An edit at 10:00:30, before the job has run, must not put today's reminder off until tomorrow.
  const standsAsPlanned = next.dueOn === user.reminderDueOn && !zoneChanged;
  return {
    reminderDueOn: next.dueOn,
    remindAt: standsAsPlanned ? user.remindAt : next.atMs,
    reminderScheduledFor: user.reminderScheduledFor === next.dueOn ? next.dueOn : null,
  };
}

import { type CutHabit, dueDate, nextReminder, type Reminder } from '@salon/domain/people/reminder';
import type { IsoDate } from '@salon/domain/time/calendar';
import { daysBetween } from '@salon/domain/time/dates';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { oneAtATime } from '@salon/toolkit/one-at-a-time';
import * as v from 'valibot';
import { serverNow } from '../../data/clock';
import { deviceValue } from '../../data/device-value';
import { type Settings, settings } from '../../data/settings';
import { deviceCalendar } from '../../device/local-calendar';
import { alertStrings } from '../../strings/alerts';
import { worded } from '../alerts/alert';
import { alertPermission, cancelAlert, NOTIFIES_WHEN_CLOSED, scheduleAlert } from '../alerts/notifications';

const OWN_ID = 'account.reminder';
const FAMILY_PREFIX = 'family.reminder.';

const Entry = v.object({
  planned: v.nullable(v.object({ dueOn: v.string(), atMs: v.number() })),
  remindedFor: v.nullable(v.string()),
});

type Entry = v.InferOutput<typeof Entry>;

/** By alert id. It is what keeps a reminder that has come from coming again each morning. */
const ledger = deviceValue('reminders', v.record(v.string(), Entry), {});

const turns = oneAtATime();

function inTurn<T>(work: () => Promise<T>): Promise<T> {
  return turns('ledger', () => ledger.loaded.then(work));
}

export function ownHabit({ reminderOn, cutIntervalDays, lastCutAt }: Settings): CutHabit {
  return { reminderOn, cutIntervalDays, lastCutAtMs: lastCutAt === null ? null : Date.parse(lastCutAt) };
}

/** Turned on after 10:00 on its own day, a reminder comes at once. Only an overdue one waits for the next morning. */
function onItsDay({ dueOn, atMs }: Reminder, nowMs: number): Reminder {
  const late = deviceCalendar.dateAt(nowMs) === dueOn && deviceCalendar.dateAt(atMs) !== dueOn;
  return { dueOn, atMs: late ? nowMs : atMs };
}

/** Schedules, moves or cancels one person's reminder. Returns its due date if this device has shown it, or will with the app closed. */
async function settle(
  id: string,
  habit: CutHabit,
  memberName: string | null,
  accountRemindedFor: IsoDate | null,
): Promise<IsoDate | null> {
  const nowMs = serverNow();
  const before = ledger.get()[id] ?? { planned: null, remindedFor: null };
  const dueOn = dueDate(habit, deviceCalendar);
  const came = before.planned && before.planned.atMs <= nowMs ? before.planned.dueOn : before.remindedFor;
  // The server may settle a reminder a moment before this device's own comes, which must then still come.
  const imminent = before.planned !== null && before.planned.atMs - nowMs < MINUTE_MS;
  const remindedFor = dueOn !== null && accountRemindedFor === dueOn && !imminent ? dueOn : came;
  const allowed = habit.reminderOn && (await alertPermission()) === 'granted';
  const next = allowed ? nextReminder(habit, remindedFor, nowMs, deviceCalendar) : null;
  const planned = next && onItsDay(next, nowMs);

  if (planned) {
    const count = habit.cutIntervalDays + daysBetween(planned.dueOn, deviceCalendar.dateAt(planned.atMs));
    const wording = worded(alertStrings, (t) => ({
      title: memberName === null ? t.timeForCut : t.timeForCutOf(memberName),
      body: t.daysSinceCut(count),
    }));
    await scheduleAlert({ id, atMs: planned.atMs, route: '/forecast', ...wording });
  } else if (id in ledger.get() && !(allowed && dueOn !== null && remindedFor === dueOn))
    await cancelAlert(id);

  const after: Entry = { planned, remindedFor };
  if (JSON.stringify(after) !== JSON.stringify(before))
    await ledger.update((all) => ({ ...all, [id]: after }));
  const toCome = planned !== null && planned.atMs > nowMs;
  return (toCome ? NOTIFIES_WHEN_CLOSED : planned !== null || remindedFor === dueOn) ? dueOn : null;
}

/** Returns the due date that needs no push from the server. */
export function scheduleOwnReminder(): Promise<IsoDate | null> {
  return inTurn(() => settle(OWN_ID, ownHabit(settings.get()), null, settings.get().remindedFor));
}

export type RemindedMember = CutHabit & { id: string; name: string };

export function scheduleFamilyReminders(members: readonly RemindedMember[]): Promise<void> {
  return inTurn(async () => {
    for (const member of members) await settle(FAMILY_PREFIX + member.id, member, member.name, null);
    for (const id of Object.keys(ledger.get())) {
      if (id === OWN_ID || members.some((member) => FAMILY_PREFIX + member.id === id)) continue;
      await cancelAlert(id);
      await ledger.update(({ [id]: _removed, ...rest }) => rest);
    }
  });
}

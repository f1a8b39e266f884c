import { type CutHabit, dueDate, nextReminder } from '@salon/domain/people/reminder';
import type { IsoDate } from '@salon/domain/time/calendar';
import { daysBetween } from '@salon/domain/time/dates';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { oneAtATime } from '@salon/toolkit/one-at-a-time';
import * as v from 'valibot';
import { serverNow } from '../../data/clock';
import { deviceValue } from '../../data/device-value';
import { type Settings, settings } from '../../data/settings';
import { deviceCalendar } from '../../device/local-calendar';
import {
  alertPermission,
  cancelAlert,
  NOTIFIES_WHEN_CLOSED,
  scheduleAlert,
} from '../../device/notifications';
import { alertStrings } from '../../strings/alerts';
import { stringsNow } from '../../strings/language';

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

/** Schedules, moves or cancels one person's reminder. Returns its due date if this device has taken care of it. */
async function settle(
  id: string,
  habit: CutHabit,
  title: string,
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
  const planned = allowed ? nextReminder(habit, remindedFor, nowMs, deviceCalendar) : null;

  if (planned) {
    const count = habit.cutIntervalDays + daysBetween(planned.dueOn, deviceCalendar.dateAt(planned.atMs));
    const body = stringsNow(alertStrings).daysSinceCut(count);
    await scheduleAlert({ id, atMs: planned.atMs, title, body, route: '/forecast' });
  } else if (id in ledger.get() && !(allowed && dueOn !== null && remindedFor === dueOn))
    await cancelAlert(id);

  const after: Entry = { planned, remindedFor };
  if (JSON.stringify(after) !== JSON.stringify(before))
    await ledger.update((all) => ({ ...all, [id]: after }));
  return planned || remindedFor === dueOn ? dueOn : null;
}

/** Returns the due date that needs no push from the server. */
export function scheduleOwnReminder(): Promise<IsoDate | null> {
  return inTurn(async () => {
    const title = stringsNow(alertStrings).timeForCut;
    const dueOn = await settle(OWN_ID, ownHabit(settings.get()), title, settings.get().remindedFor);
    return NOTIFIES_WHEN_CLOSED ? dueOn : null;
  });
}

export function scheduleFamilyReminders(
  members: readonly (CutHabit & { id: string; name: string })[],
): Promise<void> {
  return inTurn(async () => {
    const t = stringsNow(alertStrings);
    for (const member of members)
      await settle(FAMILY_PREFIX + member.id, member, t.timeForCutOf(member.name), null);
    for (const id of Object.keys(ledger.get())) {
      if (id === OWN_ID || members.some((member) => FAMILY_PREFIX + member.id === id)) continue;
      await cancelAlert(id);
      await ledger.update(({ [id]: _removed, ...rest }) => rest);
    }
  });
}

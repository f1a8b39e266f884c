// This device's own alarms, which stand in for the server's pushes where those do not come.
import type { CheckIn } from '@salon/contract/queue';
import { minutesUntilLeaving } from '@salon/domain/line/check-in';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { oneAtATime } from '@salon/toolkit/one-at-a-time';
import { serverNow } from '../../data/clock';
import { queueAlertStrings } from '../../strings/queue-alert';
import { LINE_ALERTS, worded } from '../alerts/alert';
import { cancelAlert, scheduleAlert } from '../alerts/notifications';
import type { StoreNamer } from '../stores/use-stores';
import { partyNotes } from './party-notes';

const LEAVE_ALERT = `${LINE_ALERTS}leave`;
const NEXT_ALERT = `${LINE_ALERTS}next`;

const turns = oneAtATime();

function noteLeaving(leaveAtMs: number | null): Promise<void> {
  return partyNotes.update((notes) => notes && { ...notes, leaveAtMs });
}

/** Someone who should set out at once is reading that on the screen, which counts as having been told. */
export function noteCheckIn(
  { id, places, travelMinutes }: CheckIn,
  memberIds: (string | null)[],
): Promise<void> {
  const promise = places[0]?.promise;
  const leaveAtMs = promise && minutesUntilLeaving(promise, travelMinutes) === 0 ? serverNow() : null;
  return partyNotes.update(() => ({ checkInId: id, memberIds, leaveAtMs, toldNext: false }));
}

/** A booking that is moved has a new time to leave, even if the old one has come. */
export function forgetLeaving(): Promise<void> {
  return noteLeaving(null);
}

/** Sets, moves or with no time takes down "Leave now". Once it has gone off, it is never set again. */
export function setLeaveAlarm(checkIn: CheckIn, atMs: number | null, nameStore: StoreNamer): Promise<void> {
  return turns(LEAVE_ALERT, async () => {
    const notes = partyNotes.get();
    if (notes?.checkInId !== checkIn.id) return;
    const setFor = notes.leaveAtMs;
    const wentOff = setFor !== null && setFor <= serverNow();
    if (atMs === null) {
      await cancelAlert(LEAVE_ALERT);
      if (setFor !== null && !wentOff) await noteLeaving(null);
    } else if (!wentOff && (setFor === null || Math.abs(setFor - atMs) >= MINUTE_MS)) {
      const wording = worded(queueAlertStrings, (t, language) => ({
        title: t.leaveNow,
        body: t.leaveBody(nameStore(checkIn, language)),
      }));
      await scheduleAlert({ id: LEAVE_ALERT, atMs, route: '/line', ...wording });
      await noteLeaving(atMs);
    }
  });
}

/** Says "You're next" once, and with no number takes it down, since it is no longer true. */
export function tellNext(checkIn: CheckIn, number: number | null, nameStore: StoreNamer): Promise<void> {
  return turns(NEXT_ALERT, async () => {
    const notes = partyNotes.get();
    if (notes?.checkInId !== checkIn.id) return;
    if (number === null) return cancelAlert(NEXT_ALERT);
    if (notes.toldNext) return;
    await partyNotes.update((current) => current && { ...current, toldNext: true });
    const wording = worded(queueAlertStrings, (t, language) => ({
      title: t.next,
      body: t.nextBody(nameStore(checkIn, language), number),
    }));
    await scheduleAlert({ id: NEXT_ALERT, atMs: serverNow(), route: '/line', ...wording });
  });
}

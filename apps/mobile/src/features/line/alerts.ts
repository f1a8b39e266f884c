import type { CheckIn } from '@salon/contract/queue';
import { minutesUntilLeaving } from '@salon/domain/line/check-in';
import type { WaitRange } from '@salon/domain/line/wait-estimate';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { serverNow } from '../../data/clock';
import { cancelAlerts, scheduleAlert } from '../../device/notifications';
import { stringsNow } from '../../strings/language';
import { queueAlertStrings } from '../../strings/queue-alert';
import { partyNotes } from './party-notes';

const ALERTS = 'account.queue.';
const LEAVE_ALERT = `${ALERTS}leave`;
const NEXT_ALERT = `${ALERTS}next`;

export function leaveTime(checkIn: CheckIn, wait: WaitRange, asOfMs: number): number {
  return asOfMs + minutesUntilLeaving(wait, checkIn.travelMinutes) * MINUTE_MS;
}

async function scheduleLeaving(checkIn: CheckIn, atMs: number): Promise<void> {
  const t = stringsNow(queueAlertStrings);
  const body = t.leaveBody(checkIn.storeName, checkIn.numbers.join(', '));
  await scheduleAlert({ id: LEAVE_ALERT, atMs, title: t.leaveNow, body, route: '/line' });
}

/** At check-in. Someone who should set out at once is reading that on the screen, and needs no notification. */
export async function noteCheckIn(checkIn: CheckIn, memberIds: (string | null)[]): Promise<void> {
  const joinedAtMs = Date.parse(checkIn.joinedAt);
  const promise = checkIn.places[0]?.promise;
  const leaveAtMs = promise && checkIn.travelMinutes > 0 ? leaveTime(checkIn, promise, joinedAtMs) : null;
  if (leaveAtMs !== null && leaveAtMs > joinedAtMs) await scheduleLeaving(checkIn, leaveAtMs);
  await partyNotes.update(() => ({ checkInId: checkIn.id, memberIds, leaveAtMs, toldNext: false }));
}

/** Follows the line's pace until the notification has gone off. */
export async function moveLeaving(checkIn: CheckIn, leaveAtMs: number): Promise<void> {
  const notes = partyNotes.get();
  if (notes?.checkInId !== checkIn.id || notes.leaveAtMs === null || notes.leaveAtMs <= serverNow()) return;
  if (Math.abs(notes.leaveAtMs - leaveAtMs) < MINUTE_MS) return;
  await scheduleLeaving(checkIn, leaveAtMs);
  await partyNotes.update((current) => current && { ...current, leaveAtMs });
}

export function withdrawAlerts(): Promise<void> {
  return cancelAlerts(ALERTS);
}

/** Stands in for the server's push, on a device that no push can reach. */
export async function tellNext(checkIn: CheckIn, number: number): Promise<void> {
  const notes = partyNotes.get();
  if (notes?.checkInId !== checkIn.id || notes.toldNext) return;
  await partyNotes.update((current) => current && { ...current, toldNext: true });
  const t = stringsNow(queueAlertStrings);
  const body = t.nextBody(checkIn.storeName, number);
  await scheduleAlert({ id: NEXT_ALERT, atMs: serverNow(), title: t.next, body, route: '/line' });
}

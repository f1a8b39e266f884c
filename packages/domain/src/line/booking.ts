import { DAY_MS, MINUTE_MS } from '../time/duration.ts';
import { readClock } from '../time/zone-clock.ts';
import { whyCheckInClosed, whyOutOfHours } from './admission.ts';
import { type ClosedReason, MAX_PARTY, minutesUntilLeaving } from './check-in.ts';
import { joiningWaits } from './line-waits.ts';
import { paceOf } from './pace.ts';
import { isTended, type Line, type LineStore } from './store-line.ts';
import { isNoWait } from './wait-estimate.ts';

export const BOOKING_AHEAD_MS = 7 * DAY_MS;
export const SLOT_MINUTES = 30;
export const SLOT_MS = SLOT_MINUTES * MINUTE_MS;
/** How often the server looks at the bookings that are coming. */
export const BOOKING_CHECK_MS = MINUTE_MS;

/** The start of the half hour, on the store's clock, that an instant falls in. */
export function slotStartOf({ clock }: LineStore, atMs: number): number {
  return atMs - (atMs % MINUTE_MS) - (readClock(clock, atMs).minuteOfDay % SLOT_MINUTES) * MINUTE_MS;
}

/** How many people a half hour takes bookings for: half the cuts that the store can usually make, and at least one. */
export function slotCapacity(stylists: number, cutMinutes: number): number {
  return Math.max(1, Math.floor((stylists * SLOT_MINUTES) / cutMinutes / 2));
}

/** The largest party that fits beside so many people. An empty half hour takes any, or a family could never book a small store. */
export function roomAt({ experience, stylists }: Line): (booked: number) => number {
  const { usualChairs, cycleMinutes } = paceOf(experience, stylists);
  const capacity = slotCapacity(usualChairs, cycleMinutes);
  return (booked) => (booked === 0 ? MAX_PARTY : Math.min(MAX_PARTY, Math.max(0, capacity - booked)));
}

/** What is already known to rule a time out. */
export function whyNotBookable(line: Line, arriveAtMs: number): ClosedReason | null {
  if (line.contactAtMs === null) return 'no_counter';
  return (
    whyOutOfHours(line.store, arriveAtMs) ??
    (line.closure && arriveAtMs < line.day.endsAtMs ? 'closed_now' : null)
  );
}

/**
 * A booking joins when its expected wait reaches the time left, or would before the next look. `people` counts all who
 * have booked that time and not yet joined, as the last of them must sit down on time too.
 */
export function shouldJoin(
  line: Line,
  { arriveAtMs, people }: Pick<BookedTime, 'arriveAtMs' | 'people'>,
  nowMs: number,
): boolean {
  const wait = isTended(line, nowMs) ? joiningWaits(line, people, nowMs).at(-1) : undefined;
  // Waits have a long tail, so their mean is the middle of the range, a little above the likeliest.
  const minutes = wait && !isNoWait(wait) ? (wait.low + wait.high) / 2 : 0;
  return nowMs + minutes * MINUTE_MS + BOOKING_CHECK_MS > arriveAtMs;
}

export interface BookedTime {
  arriveAtMs: number;
  partySize: number;
  /** With the other parties that have booked the same time. */
  people: number;
  travelMinutes: number;
  toldToLeave: boolean;
}

/** A reason means that the store cannot take the booking. */
export type BookingMove = 'wait' | 'leave' | 'join' | ClosedReason;

/** What to do about a booking now. */
export function bookingMove(line: Line, booking: BookedTime, nowMs: number): BookingMove {
  const { arriveAtMs, partySize, travelMinutes, toldToLeave } = booking;
  const ruledOut = whyNotBookable(line, arriveAtMs);
  if (ruledOut) return ruledOut;
  // Only a server that was down finds one so late, and joining now would earn its holder a miss.
  if (nowMs > arriveAtMs + SLOT_MS) return 'counter_offline';

  const yetToOpen = nowMs < arriveAtMs && whyOutOfHours(line.store, nowMs) !== null;
  if (!yetToOpen && shouldJoin(line, booking, nowMs))
    return whyCheckInClosed(line, { partySize, dueAtMs: arriveAtMs, booked: true }, nowMs) ?? 'join';
  const low = Math.floor((arriveAtMs - nowMs) / MINUTE_MS);
  return travelMinutes > 0 && !toldToLeave && minutesUntilLeaving({ low }, travelMinutes) === 0
    ? 'leave'
    : 'wait';
}

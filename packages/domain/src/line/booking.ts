import { DAY_MS, MINUTE_MS } from '../time/duration.ts';

export const BOOKING_AHEAD_MS = 7 * DAY_MS;
export const SLOT_MINUTES = 30;
/** How often the server looks at the bookings that are coming. */
export const BOOKING_CHECK_MS = MINUTE_MS;

/** How many people a half hour takes bookings for: half the cuts that the store can usually make, and at least one. */
export function slotCapacity(stylists: number, cutMinutes: number): number {
  return Math.max(1, Math.floor((stylists * SLOT_MINUTES) / cutMinutes / 2));
}

/** A booking joins when a newcomer's expected wait reaches the time left, or would before the next look. */
export function shouldJoin(expectedWaitMinutes: number, arriveAtMs: number, nowMs: number): boolean {
  return nowMs + expectedWaitMinutes * MINUTE_MS + BOOKING_CHECK_MS > arriveAtMs;
}

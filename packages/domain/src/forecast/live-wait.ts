import { isOpenAt, type StoreTimes } from '../stores/opening-hours.ts';
import { MINUTE_MS, SECOND_MS } from '../time/duration.ts';

export const MAX_WAITING = 999;

/** A count is fresh at 15:00 minutes, and out of date from 15:01. */
const STALE_AFTER_MS = 15 * MINUTE_MS + SECOND_MS;

export function isFresh(updatedAtMs: number, nowMs: number): boolean {
  return nowMs - updatedAtMs < STALE_AFTER_MS;
}

export type WaitDisplay =
  | { state: 'closed' }
  | { state: 'no_count' }
  | { state: 'count'; waiting: number; updatedAtMs: number; fresh: boolean };

/** What a pin or a list row says about a store: "Closed", "No count" or a number. */
export function waitDisplay(
  store: StoreTimes,
  wait: { waiting: number; updatedAt: string } | undefined,
  nowMs: number,
): WaitDisplay {
  if (!isOpenAt(store, nowMs)) return { state: 'closed' };
  if (!wait) return { state: 'no_count' };
  const updatedAtMs = Date.parse(wait.updatedAt);
  return { state: 'count', waiting: wait.waiting, updatedAtMs, fresh: isFresh(updatedAtMs, nowMs) };
}

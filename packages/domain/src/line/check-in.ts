import { DAY_MS, MINUTE_MS } from '../time/duration.ts';
import type { WaitRange } from './wait-estimate.ts';

export const MAX_PARTY = 3;
export const MAX_TRAVEL_MINUTES = 120;
const CONTACT_LOST_MS = 15 * MINUTE_MS;

export const PLACE_KINDS = ['own', 'child', 'guest'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** Why a store takes no check-in, in the order in which the causes are looked for. */
export const CLOSED_REASONS = [
  'no_counter',
  'store_closed',
  'paused',
  'counter_offline',
  'past_closing',
  'line_full',
] as const;
export type ClosedReason = (typeof CLOSED_REASONS)[number];

export interface Admission {
  hasCounter: boolean;
  open: boolean;
  paused: boolean;
  contactAtMs: number | null;
  /** Null for a store that does not close. */
  closesAtMs: number | null;
  /** The expected wait of the party's last member. */
  waitMinutes: number;
  full: boolean;
}

export function isInContact(contactAtMs: number | null, nowMs: number): boolean {
  return contactAtMs !== null && nowMs - contactAtMs <= CONTACT_LOST_MS;
}

export function closedReason(store: Admission, nowMs: number): ClosedReason | null {
  if (!store.hasCounter) return 'no_counter';
  if (!store.open) return 'store_closed';
  if (store.paused) return 'paused';
  if (!isInContact(store.contactAtMs, nowMs)) return 'counter_offline';
  if (store.closesAtMs !== null && nowMs + store.waitMinutes * MINUTE_MS > store.closesAtMs)
    return 'past_closing';
  return store.full ? 'line_full' : null;
}

const MISSES_ALLOWED = 3;
const MISS_WINDOW_MS = 30 * DAY_MS;
const SUSPENSION_MS = 7 * DAY_MS;
/** No older miss can matter. */
export const MISS_MEMORY_MS = MISS_WINDOW_MS + SUSPENSION_MS;

/** When an account may check in again, or null if it may now. */
export function suspendedUntil(missedAtMs: readonly number[], nowMs: number): number | null {
  const latest = [...missedAtMs].sort((a, b) => b - a);
  const [last, first] = [latest[0], latest[MISSES_ALLOWED - 1]];
  if (last === undefined || first === undefined || last - first > MISS_WINDOW_MS) return null;
  return nowMs < last + SUSPENSION_MS ? last + SUSPENSION_MS : null;
}

const ARRIVE_EARLY_MINUTES = 2;

/** Minutes until it is time to set out, so as to be there before the earliest likely turn. Zero is now. */
export function minutesUntilLeaving(wait: WaitRange, travelMinutes: number): number {
  return Math.max(0, wait.low - travelMinutes - ARRIVE_EARLY_MINUTES);
}

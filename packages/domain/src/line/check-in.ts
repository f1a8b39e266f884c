import { DAY_MS, MINUTE_MS } from '../time/duration.ts';
import type { WaitRange } from './wait-estimate.ts';

export const MAX_PARTY = 5;
export const MAX_TRAVEL_MINUTES = 120;
const CONTACT_LOST_MS = 15 * MINUTE_MS;

export const PLACE_KINDS = ['own', 'child', 'guest'] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** Why a store takes no check-in, in the order in which the causes are looked for. */
export const CLOSED_REASONS = [
  'no_counter',
  'store_closed',
  'closed_now',
  'past_last_admission',
  'paused',
  'counter_offline',
  'past_closing',
  'line_full',
  'too_many_on_the_way',
] as const;
export type ClosedReason = (typeof CLOSED_REASONS)[number];

/** Why an account cannot check in or book, beyond those. */
export const REFUSAL_REASONS = [...CLOSED_REASONS, 'missed_too_often', 'time_full'] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** What staff can give as the reason for Close now. Each screen words them in its reader's language. */
export const CLOSURE_REASONS = [
  'full_for_today',
  'short_of_staff',
  'equipment',
  'weather',
  'emergency',
  'other',
] as const;
export type ClosureReason = (typeof CLOSURE_REASONS)[number];

export interface Closure {
  reason: ClosureReason;
  /** Whether those who were in line are still served. */
  serving: boolean;
}

export function isInContact(contactAtMs: number | null, nowMs: number): boolean {
  return contactAtMs !== null && nowMs - contactAtMs <= CONTACT_LOST_MS;
}

export const MISSES_ALLOWED = 3;
export const MISS_WINDOW_MS = 30 * DAY_MS;
export const SUSPENSION_MS = 7 * DAY_MS;
/** No older miss can matter. */
export const MISS_MEMORY_MS = MISS_WINDOW_MS + SUSPENSION_MS;

const EARLY_CALL_MINUTES = 5;

/** A call that came well before the promised range is not the fault of someone who was not there for it. */
export function missCounts(
  place: { issuedAtMs: number; promise: WaitRange | null },
  calledAtMs: number,
): boolean {
  return calledAtMs >= place.issuedAtMs + ((place.promise?.low ?? 0) - EARLY_CALL_MINUTES) * MINUTE_MS;
}

/** When a person may check in again, or null if it may now. */
export function suspendedUntil(missedAtMs: readonly number[], nowMs: number): number | null {
  const latest = [...missedAtMs].sort((a, b) => b - a);
  const [last, first] = [latest[0], latest[MISSES_ALLOWED - 1]];
  if (last === undefined || first === undefined || last - first > MISS_WINDOW_MS) return null;
  return nowMs < last + SUSPENSION_MS ? last + SUSPENSION_MS : null;
}

const ARRIVE_EARLY_MINUTES = 2;

/** Minutes until it is time to set out, so as to be there before the earliest likely turn. Zero is now. */
export function minutesUntilLeaving(wait: Pick<WaitRange, 'low'>, travelMinutes: number): number {
  return Math.max(0, wait.low - travelMinutes - ARRIVE_EARLY_MINUTES);
}

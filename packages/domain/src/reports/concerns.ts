import { isFresh } from '../forecast/live-wait.ts';
import { isInContact } from '../line/check-in.ts';
import { minutesToChair } from '../line/soonest-chair.ts';
import type { WaitRange } from '../line/wait-estimate.ts';
import { isOpenAt, type StoreTimes } from '../stores/opening-hours.ts';
import { MINUTE_MS } from '../time/duration.ts';

/** What may need a person at a store, the most pressing first. */
export const CONCERNS = [
  'silent_tablet',
  'long_wait',
  'closed_now',
  'paused',
  'new_message',
  'stale_count',
] as const;
export type Concern = (typeof CONCERNS)[number];

const LONG_WAIT_MINUTES = 30;
/** Staff have this long after opening to wake the tablets and give a count. */
const OPENING_GRACE_MS = 15 * MINUTE_MS;

export interface StoreNow {
  active: boolean;
  times: StoreTimes;
  count: { waiting: number; atMs: number; range: WaitRange | null } | null;
  /** The last word from any of its counters. Null where it has none. */
  counterSeenAtMs: number | null;
  /** The same for its kiosks and for its wall boards. It goes by kind, so that a spare in a drawer alarms nobody. */
  othersSeenAtMs: (number | null)[];
  paused: boolean;
  closedNow: boolean;
  openMessages: number;
}

export function concernsOf(store: StoreNow, nowMs: number): Concern[] {
  const { count, times, counterSeenAtMs, othersSeenAtMs } = store;
  const open = store.active && isOpenAt(times, nowMs);
  const working = open && !store.closedNow && isOpenAt(times, nowMs - OPENING_GRACE_MS);
  const fresh = count !== null && isFresh(count.atMs, nowMs);
  const minutes = fresh
    ? minutesToChair({ distanceKm: null, wait: count.range, waiting: count.waiting })
    : null;
  const holds: Record<Concern, boolean> = {
    silent_tablet:
      working &&
      [counterSeenAtMs, ...othersSeenAtMs].some((atMs) => atMs !== null && !isInContact(atMs, nowMs)),
    long_wait: open && (minutes ?? 0) >= LONG_WAIT_MINUTES,
    closed_now: open && store.closedNow,
    paused: open && store.paused,
    new_message: store.openMessages > 0,
    // A counter's count goes stale only when the counter is silent.
    stale_count: working && counterSeenAtMs === null && !fresh,
  };
  return CONCERNS.filter((concern) => holds[concern]);
}

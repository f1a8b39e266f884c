import type { Store } from '@salon/contract/stores';
import type { LiveWait } from '@salon/contract/waits';
import { waitDisplay } from '@salon/domain/forecast/live-wait';
import { minutesToChair } from '@salon/domain/line/soonest-chair';
import { distanceMetres, type Position } from '@salon/domain/stores/distance';

export interface Listed {
  store: Store;
  /** Null where the store is closed or has no fresh count. */
  minutes?: number | null;
}

function minutesAt(
  store: Store,
  live: LiveWait | undefined,
  origin: Position | null,
  nowMs: number,
): number | null {
  const wait = waitDisplay(store, live, nowMs);
  if (wait.state !== 'count' || !wait.fresh) return null;
  const range = live?.checkIn && live.minutes;
  return minutesToChair({
    distanceKm: origin && distanceMetres(origin, store) / 1_000,
    wait: range ? { low: range[0], high: range[1] } : null,
    waiting: wait.waiting,
  });
}

/** Travel included. Ties, and the stores that promise nothing, keep the order that they came in. */
export function soonestFirst(
  stores: readonly Store[],
  waits: ReadonlyMap<string, LiveWait>,
  origin: Position | null,
  nowMs: number,
): Listed[] {
  const NEVER = Number.MAX_SAFE_INTEGER;
  return stores
    .map((store) => ({ store, minutes: minutesAt(store, waits.get(store.code), origin, nowMs) }))
    .sort((a, b) => (a.minutes ?? NEVER) - (b.minutes ?? NEVER));
}

import type { Store } from '@salon/contract/stores';
import type { LiveWait } from '@salon/contract/waits';
import { waitDisplay } from '@salon/domain/forecast/live-wait';
import { minutesToChair } from '@salon/domain/line/soonest-chair';
import type { WaitRange } from '@salon/domain/line/wait-estimate';
import { distanceMetres, type Position } from '@salon/domain/stores/distance';

/** What someone who sets out now can count on at a store. */
export interface Prospect {
  waiting: number;
  /** From a counter. */
  range: WaitRange | null;
  takesCheckIn: boolean;
}

/** Null where the store is closed or has no fresh count. */
export function prospectAt(store: Store, live: LiveWait | undefined, nowMs: number): Prospect | null {
  const wait = waitDisplay(store, live, nowMs);
  if (!live || wait.state !== 'count' || !wait.fresh) return null;
  const range = live.minutes ? { low: live.minutes[0], high: live.minutes[1] } : null;
  return { waiting: wait.waiting, range, takesCheckIn: live.checkIn === true };
}

export interface Listed {
  store: Store;
  /** Until the chair, travel included. Null where the store promises nothing. */
  minutes?: number | null;
}

/** Ties, and the stores that promise nothing, keep the order that they came in. */
export function soonestFirst(
  stores: readonly Store[],
  waits: ReadonlyMap<string, LiveWait>,
  origin: Position | null,
  nowMs: number,
): Listed[] {
  function minutesAt(store: Store): number | null {
    const prospect = prospectAt(store, waits.get(store.code), nowMs);
    if (!prospect) return null;
    const distanceKm = origin && distanceMetres(origin, store) / 1_000;
    return minutesToChair({
      distanceKm,
      wait: prospect.takesCheckIn ? prospect.range : null,
      waiting: prospect.waiting,
    });
  }

  const NEVER = Number.MAX_SAFE_INTEGER;
  return stores
    .map((store) => ({ store, minutes: minutesAt(store) }))
    .sort((a, b) => (a.minutes ?? NEVER) - (b.minutes ?? NEVER));
}

const NEARBY_METRES = 3_000;
const CLEARLY_SOONER_MINUTES = 10;

/**
 * A store near the customer, or else near their own, that would have them in the chair clearly sooner.
 * `minutesSaved` is null when their own is closed.
 */
export function soonerNearby(
  own: Store,
  stores: readonly Store[],
  waits: ReadonlyMap<string, LiveWait>,
  origin: Position | null,
  nowMs: number,
): { store: Store; minutesSaved: number | null } | null {
  const from = origin ?? own;
  const nearby = stores.filter(
    (store) => store.code !== own.code && distanceMetres(from, store) <= NEARBY_METRES,
  );
  const listed = soonestFirst([own, ...nearby], waits, from, nowMs);
  const [best] = listed;
  if (typeof best?.minutes !== 'number') return null;
  if (waitDisplay(own, waits.get(own.code), nowMs).state === 'closed')
    return { store: best.store, minutesSaved: null };
  const minutesSaved = (listed.find(({ store }) => store === own)?.minutes ?? 0) - best.minutes;
  return minutesSaved >= CLEARLY_SOONER_MINUTES ? { store: best.store, minutesSaved } : null;
}

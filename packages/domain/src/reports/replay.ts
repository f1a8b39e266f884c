/** What a day asked of a store, and what it had. Minutes and hours run from the date's midnight, and past the next. */
export interface Workload {
  /** The minute at which each person who was served joined the line. */
  arrivals: number[];
  /** How long each timed cut kept its chair from the next person. */
  chairSeconds: number[];
  /** The chairs that worked in each hour. */
  chairs: Record<number, number>;
}

export interface Arrival {
  minute: number;
  /** The place in the roster of the hour in which they came. */
  slot: number;
  chairMinutes: number;
}

/** The stylists in each open hour, in order. */
export interface Roster {
  hours: readonly number[];
  stylists: readonly number[];
}

/**
 * Replays a day by the line's rule: each person, in the order of joining, takes the first chair to come free. A stylist
 * ends the cut in hand before leaving, and whoever works the last hour before a closing stays until the line is empty.
 */
export function replay(
  day: readonly Arrival[],
  { hours, stylists }: Roster,
  onWait: (minutes: number, slot: number) => void,
): void {
  const freeAt = Array<number>(Math.max(...stylists)).fill(-Infinity);
  function worksFrom(chair: number, minute: number, firstSlot: number): number {
    for (let slot = firstSlot; slot < hours.length; slot++) {
      const lastsBeyond = 60 * (hours[slot + 1] ?? Infinity) > minute;
      if (lastsBeyond && chair < (stylists[slot] ?? 0)) return Math.max(minute, 60 * (hours[slot] ?? 0));
    }
    return Infinity;
  }

  for (const { minute, slot, chairMinutes } of day) {
    let [taken, startsAt] = [0, Infinity];
    for (let chair = 0; chair < freeAt.length && startsAt > minute; chair++) {
      const from = worksFrom(chair, Math.max(minute, freeAt[chair] ?? 0), slot);
      if (from < startsAt) [taken, startsAt] = [chair, from];
    }
    freeAt[taken] = startsAt + chairMinutes;
    onWait(startsAt - minute, slot);
  }
}

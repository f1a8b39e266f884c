import type { WaitRange } from './wait-estimate.ts';

const WALKING_MINUTES_PER_KM = 15;
const RIDING_MINUTES_PER_KM = 2.5;
const BOARDING_MINUTES = 12;
/** For a store that only types its count: a usual cut, shared between two stylists. */
const MINUTES_PER_PERSON = 6;

/** A rough door-to-door time for a straight-line distance: on foot, or by train or car where that is quicker. */
export function travelMinutes(distanceKm: number): number {
  return Math.round(
    Math.min(distanceKm * WALKING_MINUTES_PER_KM, BOARDING_MINUTES + distanceKm * RIDING_MINUTES_PER_KM),
  );
}

export interface Prospect {
  /** Null when the customer's position is unknown. */
  distanceKm: number | null;
  /** The range of a store that takes check-ins now. */
  wait: WaitRange | null;
  /** Otherwise its live count, if it has one. */
  waiting: number | null;
}

/** Someone who checks in waits while travelling. Anywhere else, the wait starts at the door. */
export function minutesToChair({ distanceKm, wait, waiting }: Prospect): number | null {
  const travel = travelMinutes(distanceKm ?? 0);
  if (wait) return Math.max(travel, Math.round((wait.low + wait.high) / 2));
  return waiting === null ? null : travel + waiting * MINUTES_PER_PERSON;
}

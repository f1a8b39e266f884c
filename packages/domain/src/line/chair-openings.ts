import { MINUTE_MS } from '../time/duration.ts';
import type { Experience } from './experience.ts';
import type { Pace } from './pace.ts';

/** What the counter shows of the floor. The headcount and the cuts are hints: staff may have left either as it was. */
export interface Floor {
  stylists: number;
  /** The start of each cut that has not been finished. */
  cutsStartedAtMs: readonly number[];
  /** Both come from the chairs' own buttons, so no other chair can be free, however fast the line has moved. */
  byChairs?: boolean;
}

/** A share of a chair, which comes free in so many minutes, and again after every turn. */
export interface Opening {
  minutes: number;
  share: number;
}

/** Someone who has waited this long proves that no chair is free. */
export const SETTLING_MS = 3 * MINUTE_MS;
/** What is uncertain is split into thirds, each placed at its middle. */
const THIRDS = [1 / 6, 1 / 2, 5 / 6];
/** What the number of chairs will be once breaks have ended or begun, and the mean time until then. */
const WEIGHTS = { now: 0.15, hinted: 0.25, recent: 0.35, usual: 0.25 };
const RETURN_MINUTES = 11;
/** The share of cuts that a break follows, which leaves a late Finish untapped although people wait. */
const BREAK_RATE = 0.05;
const LEAST_UNTAPPED = 0.005;
const LEAST_SHARE = 0.005;

export function chairsIn(openings: readonly Opening[]): number {
  return openings.reduce((total, { share }) => total + share, 0);
}

/** A cut counts by the chance that it is still going. Cut times are taken as log-logistic, which inverts simply. */
function cutOpenings(elapsedMinutes: number, untapped: number, pace: Pace): Opening[] {
  const shape = Math.PI / Math.sqrt(3) / pace.variation;
  const median = pace.cycleMinutes / Math.sqrt(1 + pace.variation ** 2);
  const lasts = 1 / (1 + (elapsedMinutes / median) ** shape);
  const share = lasts / (lasts + (1 - lasts) * untapped) / THIRDS.length;
  if (share < LEAST_SHARE) return [];
  return THIRDS.map((third) => ({
    minutes: Math.min(2 * median, median * (1 / (lasts * third) - 1) ** (1 / shape) - elapsedMinutes),
    share,
  }));
}

/** Chairs whose cut has just been finished, and whose next has not been started. */
function changingOver({ turns }: Experience, floor: Floor, nowMs: number): number {
  const ends = turns
    .map(({ finishedAtMs }) => finishedAtMs ?? 0)
    .filter((atMs) => atMs > nowMs - SETTLING_MS);
  const firstEndMs = Math.min(...ends);
  return Math.max(0, ends.length - floor.cutsStartedAtMs.filter((atMs) => atMs >= firstEndMs).length);
}

interface Situation {
  floor: Floor;
  experience: Experience;
  pace: Pace;
  /** Whether anyone has waited beyond `SETTLING_MS`. */
  busy: boolean;
  nowMs: number;
}

/** When chairs will come free. The first opening is what is free, or about to be, now. */
export function openingsOf({ floor, experience, pace, busy, nowMs }: Situation): [Opening, ...Opening[]] {
  const untapped = busy
    ? Math.max(pace.untappedWhenBusy, BREAK_RATE * pace.untappedWhenIdle)
    : pace.untappedWhenIdle;
  const cuts = floor.cutsStartedAtMs.flatMap((atMs) =>
    cutOpenings(Math.max(0, nowMs - atMs) / MINUTE_MS, Math.max(LEAST_UNTAPPED, untapped), pace),
  );
  const cutting = chairsIn(cuts);
  const staffed = Math.min(pace.hintedChairs, floor.byChairs ? floor.stylists : Infinity);
  // A stylist who finished and then went on a break has left the headcount.
  const spare = Math.max(0, Math.max(floor.stylists, staffed) - cutting);
  const between = Math.min(spare, changingOver(experience, floor, nowMs));
  const free = busy
    ? { minutes: 0.5, share: between }
    : { minutes: 0, share: Math.max(between, Math.max(1, staffed) - cutting) };

  const now = cutting + free.share;
  const later =
    WEIGHTS.now * now +
    WEIGHTS.hinted * pace.hintedChairs +
    WEIGHTS.recent * pace.recentChairs +
    WEIGHTS.usual * pace.usualChairs;
  const changes = THIRDS.map((third) => ({
    minutes: 2 * third * RETURN_MINUTES,
    share: (later - now) / THIRDS.length,
  }));
  return [free, ...cuts, ...changes];
}

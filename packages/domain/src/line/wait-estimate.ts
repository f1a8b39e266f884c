import { MINUTE_MS, SECOND_MS } from '../time/duration.ts';

/** Whole minutes, both ends included. It is meant to hold four waits in five. */
export interface WaitRange {
  low: number;
  high: number;
}

export interface WaitEstimate extends WaitRange {
  expected: number;
}

/** What a store has learnt about itself. */
export interface Experience {
  /** Its latest cuts, oldest first. */
  cutSeconds: readonly number[];
  /** How many standard deviations a range reaches below and above the expected wait. */
  reachBelow: number;
  reachAbove: number;
}

/** The length of a cut in minutes, and how far its ranges reach. */
export interface Pace extends Omit<Experience, 'cutSeconds'> {
  mean: number;
  deviation: number;
}

export const PROMISE_OUTCOMES = ['early', 'kept', 'late'] as const;
export type PromiseOutcome = (typeof PROMISE_OUTCOMES)[number];

export const NO_EXPERIENCE: Experience = { cutSeconds: [], reachBelow: 1.1, reachAbove: 1.2 };

const CUTS_REMEMBERED = 60;
/** Outside these, a cut's time is a slip of the finger or a forgotten tap. */
const SHORTEST_CUT_MS = 2 * MINUTE_MS;
const LONGEST_CUT_MS = 60 * MINUTE_MS;
/** A new store is taken to have made this many usual cuts. */
const USUAL = { cuts: 2, minutes: 12, variation: 0.3 };
const CHANGEOVER_MINUTES = 1;
const SHOW_RATE = 0.95;
/** Breaks and changes of staff make an error that grows in proportion to the wait. */
const DRIFT = 0.12;
const MISS_RATE_PER_SIDE = 0.1;
const LEARNING_RATE = 0.04;

export function paceOf({ cutSeconds, reachBelow, reachAbove }: Experience): Pace {
  const minutes = cutSeconds.map((seconds) => seconds / 60);
  const weight = minutes.length + USUAL.cuts;
  const mean = minutes.reduce((sum, cut) => sum + cut, USUAL.cuts * USUAL.minutes) / weight;
  const squares = minutes.reduce(
    (sum, cut) => sum + (cut - mean) ** 2,
    USUAL.cuts * (USUAL.variation * mean) ** 2,
  );
  return { mean, deviation: Math.sqrt(squares / weight), reachBelow, reachAbove };
}

/** Nearly `mean - elapsed` early in a cut, and never zero in one that overruns. */
function minutesLeft(elapsed: number, { mean, deviation }: Pace): number {
  const due = mean - elapsed;
  return (due + Math.sqrt(due ** 2 + 2.5 * deviation ** 2)) / 2;
}

export interface Floor {
  stylists: number;
  /** How long each cut under way has taken so far. */
  cuttingForMs: readonly number[];
}

function rangeAround(expected: number, ahead: number, stylists: number, pace: Pace): WaitEstimate {
  if (expected === 0) return { expected, low: 0, high: 1 };
  const fromCuts = (pace.deviation ** 2 * (ahead + stylists)) / stylists ** 2;
  const deviation = Math.sqrt(fromCuts + (DRIFT * expected) ** 2);
  const low = Math.max(0, Math.round(expected - pace.reachBelow * deviation));
  return { expected, low, high: Math.max(low + 2, Math.round(expected + pace.reachAbove * deviation)) };
}

/** The waits of the first `count` places in a line, found by handing each to the chair that comes free first. */
export function estimateWaits(count: number, floor: Floor, pace: Pace): WaitEstimate[] {
  const freeIn = floor.cuttingForMs
    .map((elapsedMs) => minutesLeft(elapsedMs / MINUTE_MS, pace))
    .sort((a, b) => b - a)
    .slice(0, floor.stylists);
  while (freeIn.length < floor.stylists) freeIn.push(0);
  const turn = (pace.mean + CHANGEOVER_MINUTES) * SHOW_RATE;

  const waits: WaitEstimate[] = [];
  for (let ahead = 0; ahead < count; ahead++) {
    const expected = freeIn.reduce((soonest, minutes) => Math.min(soonest, minutes), Infinity);
    freeIn[freeIn.indexOf(expected)] = expected + turn;
    waits.push(rangeAround(expected, ahead, floor.stylists, pace));
  }
  return waits;
}

/** A range that promises a free chair, rather than a wait. */
export function isNoWait(range: WaitRange): boolean {
  return range.high <= 1;
}

export function promiseOutcome(promise: WaitRange, waitedMs: number): PromiseOutcome {
  const minutes = Math.round(waitedMs / MINUTE_MS);
  if (minutes < promise.low) return 'early';
  return minutes > promise.high ? 'late' : 'kept';
}

export function rememberCut(experience: Experience, durationMs: number): Experience {
  if (durationMs < SHORTEST_CUT_MS || durationMs > LONGEST_CUT_MS) return experience;
  const cutSeconds = [...experience.cutSeconds, Math.round(durationMs / SECOND_MS)];
  return { ...experience, cutSeconds: cutSeconds.slice(-CUTS_REMEMBERED) };
}

export function forgetCut(experience: Experience, durationMs: number): Experience {
  const index = experience.cutSeconds.lastIndexOf(Math.round(durationMs / SECOND_MS));
  return { ...experience, cutSeconds: experience.cutSeconds.filter((_, at) => at !== index) };
}

/** Moves each end of future ranges towards the point where one wait in ten falls beyond it. */
export function learnFromPromise(experience: Experience, outcome: PromiseOutcome): Experience {
  const adjust = (reach: number, missed: boolean): number =>
    Math.min(4, Math.max(0.2, reach + LEARNING_RATE * (Number(missed) - MISS_RATE_PER_SIDE)));
  return {
    ...experience,
    reachBelow: adjust(experience.reachBelow, outcome === 'early'),
    reachAbove: adjust(experience.reachAbove, outcome === 'late'),
  };
}

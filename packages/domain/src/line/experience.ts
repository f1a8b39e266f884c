import * as v from 'valibot';
import { MINUTE_MS } from '../time/duration.ts';
import { CHANGEOVER_MINUTES, endOfCut, hadToWait, LONGEST_CUT_MS, SHORTEST_CUT_MS } from './cut-time.ts';
import { isNoWait, type PromiseOutcome, promiseOutcome, type WaitRange } from './wait-estimate.ts';

/** One place's way through the line, as far as it has come. */
export interface Passage {
  number: number;
  joinedAtMs: number;
  /** When it could first be called: on joining, or when its holder was due if that is later. */
  readyAtMs: number;
  /** When it was first called or started, whether or not its holder was there. */
  turnAtMs: number | null;
  startedAtMs: number | null;
  /** Only from a tap: the end of the day says nothing about a cut. */
  finishedAtMs: number | null;
  promise: WaitRange | null;
}

const Turn = v.object({
  number: v.number(),
  joinedAtMs: v.number(),
  readyAtMs: v.number(),
  turnAtMs: v.number(),
  startedAtMs: v.nullable(v.number()),
  finishedAtMs: v.nullable(v.number()),
  /** The headcount that the counter gave at the time. */
  stylists: v.number(),
  /** Whether it was one of those that fill the empty chairs, as at opening. */
  first: v.boolean(),
});
type Turn = v.InferOutput<typeof Turn>;

/** Sums over turns, in which each counts a little less than the one after it. */
const Totals = v.object({
  /** Turns that came while people were waiting, the minutes between them, and those times the headcount. */
  queuedTurns: v.number(),
  queuedMinutes: v.number(),
  stylistMinutes: v.number(),
  cuts: v.number(),
  cutMinutes: v.number(),
  cutMinutesSquared: v.number(),
  /** Cuts whose end was never tapped. */
  openEnds: v.number(),
  /** Cuts after which the chair stood empty: those whose end was tapped at once, and those left until the next start. */
  promptEnds: v.number(),
  lateEnds: v.number(),
});
type Totals = v.InferOutput<typeof Totals>;

/** What a store has learnt about itself. */
export const Experience = v.object({
  /** The latest turns, oldest first. They are kept whole, so that an undo or a late tap can correct them. */
  turns: v.array(Turn),
  /** The turns before those. */
  totals: Totals,
  /** How many standard deviations a range reaches below and above the expected wait. */
  reachBelow: v.number(),
  reachAbove: v.number(),
});
export type Experience = v.InferOutput<typeof Experience>;

export const NO_TOTALS: Totals = {
  queuedTurns: 0,
  queuedMinutes: 0,
  stylistMinutes: 0,
  cuts: 0,
  cutMinutes: 0,
  cutMinutesSquared: 0,
  openEnds: 0,
  promptEnds: 0,
  lateEnds: 0,
};

export const NO_EXPERIENCE: Experience = { turns: [], totals: NO_TOTALS, reachBelow: 1.1, reachAbove: 1.2 };

const TOTALS = Object.keys(NO_TOTALS) as (keyof Totals)[];
const TURNS_KEPT = 24;
const FADING = 1 - 1 / 150;
/** A handover that took this many usual cuts had a break in it. */
const BREAK_FROM_CUTS = 2.5;
/** A little over one in ten, since free chairs, which are not learnt from, are nearly always as promised. */
const MISS_RATE_PER_SIDE = 0.11;
const LEARNING_RATE = 0.04;

/** A new store is taken to have made this many usual cuts. */
export const USUAL = { cuts: 2, minutes: 12, variation: 0.35 };

export function meanCutMinutes({ cuts, cutMinutes }: Totals): number {
  return (cutMinutes + USUAL.cuts * USUAL.minutes) / (cuts + USUAL.cuts);
}

/** The time until the next turn shows the store's pace only if every chair was taken and someone was waiting. */
function addGap(totals: Totals, turn: Turn, next: Turn | undefined): void {
  if (!next || turn.first || !hadToWait(turn) || next.readyAtMs > turn.turnAtMs) return;
  const gapMs = next.turnAtMs - turn.turnAtMs;
  if (gapMs > LONGEST_CUT_MS) return;
  totals.queuedTurns++;
  totals.queuedMinutes += gapMs / MINUTE_MS;
  totals.stylistMinutes += (gapMs / MINUTE_MS) * ((turn.stylists + next.stylists) / 2);
}

function addCut(totals: Totals, turn: Turn, later: readonly Turn[]): void {
  const end = endOfCut(turn, later);
  const ageMs = (later.at(-1)?.turnAtMs ?? 0) - (turn.startedAtMs ?? Infinity);
  if (!end && ageMs > LONGEST_CUT_MS / 2) totals.openEnds++;
  if (end?.tapped === 'late') totals.lateEnds++;
  if (end?.tapped === 'prompt') totals.promptEnds++;
  if (!end?.durationMs) return;
  const isHandover = end.tapped === 'handover';
  const minutes = end.durationMs / MINUTE_MS - (isHandover ? CHANGEOVER_MINUTES : 0);
  if (isHandover && minutes > BREAK_FROM_CUTS * meanCutMinutes(totals)) return;
  totals.cuts++;
  totals.cutMinutes += minutes;
  totals.cutMinutesSquared += minutes ** 2;
}

/** Adds the first `count` of `turns` to the totals, each fading what came before it. */
export function addTurns(before: Totals, turns: readonly Turn[], count: number, fading = FADING): Totals {
  const totals = { ...before };
  for (const [index, turn] of turns.slice(0, count).entries()) {
    for (const key of TOTALS) totals[key] *= fading;
    addGap(totals, turn, turns[index + 1]);
    addCut(totals, turn, turns.slice(index + 1));
  }
  return totals;
}

/** Moves each end of future ranges towards the point where one wait in ten falls beyond it. */
function learnFromPromise(experience: Experience, outcome: PromiseOutcome): Experience {
  const adjust = (reach: number, missed: boolean): number =>
    Math.min(4, Math.max(0.2, reach + LEARNING_RATE * (Number(missed) - MISS_RATE_PER_SIDE)));
  return {
    ...experience,
    reachBelow: adjust(experience.reachBelow, outcome === 'early'),
    reachAbove: adjust(experience.reachAbove, outcome === 'late'),
  };
}

/** Takes in a place whenever it changes, with the headcount of the moment. Hearing the same again changes nothing. */
export function learn(experience: Experience, passage: Passage, stylists: number): Experience {
  const { number, joinedAtMs, readyAtMs, turnAtMs, startedAtMs, finishedAtMs, promise } = passage;
  const known = experience.turns.find((turn) => turn.number === number && turn.joinedAtMs === joinedAtMs);
  const others = experience.turns.filter((turn) => turn !== known);
  if (turnAtMs === null) return known ? { ...experience, turns: others } : experience;
  const isInTotals = others.length === TURNS_KEPT && others.every((turn) => turn.turnAtMs >= turnAtMs);
  if (isInTotals) return experience;

  const first =
    known?.first ??
    !others.some(
      ({ turnAtMs: atMs }) => turnAtMs - atMs >= SHORTEST_CUT_MS && turnAtMs - atMs <= LONGEST_CUT_MS,
    );
  const turn = { first, number, joinedAtMs, readyAtMs, turnAtMs, startedAtMs, finishedAtMs };
  const turns = [...others, { ...turn, stylists: known?.stylists ?? stylists }].sort(
    (a, b) => a.turnAtMs - b.turnAtMs || a.number - b.number,
  );
  const surplus = Math.max(0, turns.length - TURNS_KEPT);
  const learnt = {
    ...experience,
    turns: turns.slice(surplus),
    totals: addTurns(experience.totals, turns, surplus),
  };
  // A free chair is an easy promise. Learning from it would narrow a quiet store's ranges for its busy hours.
  // Nor does a turn that waited for its holder's arrival say anything about the estimate.
  return !known && promise && !isNoWait(promise) && readyAtMs <= joinedAtMs
    ? learnFromPromise(learnt, promiseOutcome(promise, turnAtMs - joinedAtMs))
    : learnt;
}

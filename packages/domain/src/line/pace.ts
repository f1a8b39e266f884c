import { CHANGEOVER_MINUTES } from './cut-time.ts';
import { addTurns, type Experience, meanCutMinutes, NO_TOTALS, USUAL } from './experience.ts';

/** How fast a store works, and how far its taps can be trusted. */
export interface Pace {
  /** From one start to the next at a chair that has people waiting. */
  cycleMinutes: number;
  /** The same for each person in line, some of whom will not show. */
  turnMinutes: number;
  /** The standard deviation of a cut, as a share of its mean. */
  variation: number;
  /** How many chairs it takes to move the line as fast as it really moves: as a rule, and over the last few turns. */
  usualChairs: number;
  recentChairs: number;
  /** How many the headcount stands for, going by how it has compared with the line's speed. */
  hintedChairs: number;
  /** The chance that a cut which is over still shows as under way: with people waiting, and with nobody. */
  untappedWhenBusy: number;
  untappedWhenIdle: number;
}

const SHOW_RATE = 0.95;
/** How many turns a first guess is worth. */
const GUESS_TURNS = 4;
const RECENT_FADING = 0.93;
/** A new store is taken to leave this share of Finishes until the next start. */
const USUAL_LATENESS = 0.3;
/** A headcount is taken as it is, unless the line has moved slower than this share of it, or clearly faster for long. */
const HEADCOUNT_DOUBTED = { below: 0.9, above: 1.25, aboveAfterTurns: 15 };
const LEAST_VARIATION = 0.1;

/** The pace comes from the rate at which people left the line. The headcount stands in until some have. */
export function paceOf({ totals: earlier, turns }: Experience, stylists: number): Pace {
  const totals = addTurns(earlier, turns, turns.length);
  const recent = addTurns(NO_TOTALS, turns, turns.length, RECENT_FADING);

  const cutMinutes = meanCutMinutes(totals);
  const usualSquares = USUAL.cuts * USUAL.minutes ** 2 * (1 + USUAL.variation ** 2);
  const meanSquare = (totals.cutMinutesSquared + usualSquares) / (totals.cuts + USUAL.cuts);
  const cycleMinutes = cutMinutes + CHANGEOVER_MINUTES;
  const turnMinutes = cycleMinutes * SHOW_RATE;

  const perTurn = (minutes: number, count: number, guess: number): number =>
    (minutes + GUESS_TURNS * guess) / (count + GUESS_TURNS);
  const usualGap = perTurn(totals.queuedMinutes, totals.queuedTurns, turnMinutes / stylists);
  const chairsPerStylist = turnMinutes / perTurn(totals.stylistMinutes, totals.queuedTurns, turnMinutes);
  const { below, above, aboveAfterTurns } = HEADCOUNT_DOUBTED;
  const isDoubted =
    chairsPerStylist < below || (chairsPerStylist > above && totals.queuedTurns > aboveAfterTurns);

  const neverTapped = totals.openEnds / (totals.openEnds + totals.cuts + totals.lateEnds + 1);
  const tappedLate = (totals.lateEnds + USUAL_LATENESS) / (totals.lateEnds + totals.promptEnds + 1);
  return {
    cycleMinutes,
    turnMinutes,
    variation: Math.sqrt(Math.max(LEAST_VARIATION ** 2, meanSquare / cutMinutes ** 2 - 1)),
    usualChairs: turnMinutes / usualGap,
    recentChairs: turnMinutes / perTurn(recent.queuedMinutes, recent.queuedTurns, usualGap),
    hintedChairs: stylists * (isDoubted ? chairsPerStylist : 1),
    untappedWhenBusy: neverTapped,
    untappedWhenIdle: neverTapped + (1 - neverTapped) * tappedLate,
  };
}

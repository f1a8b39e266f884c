import {
  addTurns,
  CHANGEOVER_MINUTES,
  type Experience,
  meanCutMinutes,
  NO_TOTALS,
  USUAL,
} from './experience.ts';

export const P = {
  usualTurns: 4,
  recentFade: 0.92,
  recentPrior: 4,
  hintTol: 0.1,
  idleBreak: 0.05,
  back: 15,
  wNow: 0.2,
  wHint: 0.2,
  wRecent: 0.25,
  seenTrust: 0.6,
  settle: 3,
  level: 0.45,
  drift: 0.15,
  floorDev: 0.5,
  sharp: 1,
  ghosts: 2.1,
  minUntapped: 0.005,
};

/** How fast a store works, and how far its taps can be trusted. */
export interface Pace {
  /** From one start to the next at a chair that has people waiting. */
  cycleMinutes: number;
  /** The standard deviation of a cut, as a share of its mean. */
  variation: number;
  /** How many chairs really work while people wait: as a rule, and over the last few turns. */
  usualChairs: number;
  recentChairs: number;
  /** Working chairs for each stylist in the headcount. */
  chairsPerStylist: number;
  /** The chance that a cut which is over still shows as under way: with people waiting, and with nobody. */
  untappedWhenBusy: number;
  untappedWhenIdle: number;
}

export const SHOW_RATE = 0.95;

/** The pace comes from the rate at which people left the line. `stylists` stands in until some have. */
export function paceOf({ totals: earlier, turns }: Experience, stylists: number): Pace {
  const totals = addTurns(earlier, turns, turns.length);
  const recent = addTurns(NO_TOTALS, turns, turns.length, P.recentFade);

  const cuts = totals.cuts + USUAL.cuts;
  const cutMinutes = meanCutMinutes(totals);
  const squares = totals.cutMinutesSquared + USUAL.cuts * USUAL.minutes ** 2 * (1 + USUAL.variation ** 2);
  const cycleMinutes = cutMinutes + CHANGEOVER_MINUTES;
  const turnMinutes = cycleMinutes * SHOW_RATE;

  const queuedTurns = totals.queuedTurns + P.usualTurns;
  const usualGap = (totals.queuedMinutes + (P.usualTurns * turnMinutes) / stylists) / queuedTurns;
  const recentGap = (recent.queuedMinutes + P.recentPrior * usualGap) / (recent.queuedTurns + P.recentPrior);
  const chairsPerStylist = (turnMinutes * queuedTurns) / (totals.stylistMinutes + P.usualTurns * turnMinutes);

  const untappedWhenBusy = totals.openEnds / (totals.openEnds + totals.cuts + totals.lateEnds + 1);
  const late = (totals.lateEnds + 0.3) / (totals.lateEnds + totals.promptEnds + 1);
  return {
    cycleMinutes,
    variation: Math.max(0.1, Math.sqrt(Math.max(0, squares / cuts - cutMinutes ** 2)) / cutMinutes),
    usualChairs: turnMinutes / usualGap,
    recentChairs: turnMinutes / recentGap,
    chairsPerStylist,
    untappedWhenBusy,
    untappedWhenIdle: untappedWhenBusy + (1 - untappedWhenBusy) * late,
  };
}

/** From one start to the next at a busy chair. */
export function cutMinutes(experience: Experience): number {
  return paceOf(experience, 1).cycleMinutes;
}

import type { Tally } from './tally.ts';

export const COUNTED = ['issued', 'served', 'missed', 'cancelled'] as const;
export const MINUTES = ['medianWaitMinutes', 'longestWaitMinutes', 'cutMinutes'] as const;
// biome-ignore format: one list
export const PERCENTS = [
  'chairUsePercent', 'checkedInPercent', 'bookedPercent', 'surveyPercent', 'keptPercent', 'earlyPercent', 'latePercent',
] as const;
export const MEASURES = [...COUNTED, ...MINUTES, ...PERCENTS] as const;
export type Measure = (typeof MEASURES)[number];
/** Early and late calls only explain the promises that were not kept. */
export const HEADLINE_MEASURES = MEASURES.filter(
  (measure) => measure !== 'earlyPercent' && measure !== 'latePercent',
);

/** What a report shows. A measure is null where there was nothing to measure. */
export type Figures = Record<(typeof COUNTED)[number], number> & Record<Measure, number | null>;

function ratio(part: number, whole: number): number | null {
  return whole > 0 ? Math.round((10 * part) / whole) / 10 : null;
}

function percent(part: number, whole: number): number | null {
  return ratio(100 * Math.min(part, whole), whole);
}

function waitFigures({ waits }: Tally): Pick<Figures, 'medianWaitMinutes' | 'longestWaitMinutes'> {
  // Whole-number keys come in rising order.
  const minutes = Object.keys(waits).map(Number);
  const people = Object.values(waits).reduce((sum, count) => sum + count, 0);
  function atRank(rank: number): number {
    let passed = 0;
    for (const minute of minutes) {
      passed += waits[minute] ?? 0;
      if (passed > rank) return minute;
    }
    return 0;
  }
  const middle = (people - 1) / 2;
  return {
    medianWaitMinutes: people > 0 ? (atRank(Math.floor(middle)) + atRank(Math.ceil(middle))) / 2 : null,
    longestWaitMinutes: minutes.at(-1) ?? null,
  };
}

export function figuresOf(tally: Tally): Figures {
  const { issued, served, missed, cancelled, early, kept, late } = tally;
  const promised = early + kept + late;
  return {
    issued,
    served,
    missed,
    cancelled,
    ...waitFigures(tally),
    cutMinutes: ratio(tally.cutSeconds / 60, tally.timedCuts),
    chairUsePercent: percent(tally.busySeconds, tally.seatSeconds),
    checkedInPercent: percent(tally.checkedIn, issued),
    bookedPercent: percent(tally.booked, issued),
    surveyPercent: percent(tally.answers, served),
    keptPercent: percent(kept, promised),
    earlyPercent: percent(early, promised),
    latePercent: percent(late, promised),
  };
}

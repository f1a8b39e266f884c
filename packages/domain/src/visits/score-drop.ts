import type { IsoDate } from '../time/calendar.ts';
import { QUESTIONS, type Question } from './survey.ts';
import { addUp, overallMean, type Period, type ScoreSums } from './survey-periods.ts';

/** Stores are compared, and drops looked for, in the periods that ended in this many finished weeks. */
export const RECENT_WEEKS = 4;
export const BASELINE_PERIODS = 12;

const MIN_DROP = 0.2;
/** Among hundreds of stores, a drop of two standard errors happens every week by chance. */
const MIN_STANDARD_ERRORS = 3.5;
/** A few answers that happen to agree do not prove that all would. */
const MIN_SPREAD = 0.5;

export interface Drop {
  since: IsoDate;
  before: number;
  after: number;
  /** The question whose mean fell furthest. */
  question: Question;
  /** The drop less two standard errors, which ranks a sure drop above a larger one that rests on few answers. */
  sureDrop: number;
}

function squaredDeviations(sums: ScoreSums): number {
  return sums.squares / QUESTIONS.length ** 2 - sums.answers * overallMean(sums) ** 2;
}

function dropBetween(earlier: ScoreSums, later: ScoreSums, since: IsoDate): Drop | null {
  const [before, after] = [overallMean(earlier), overallMean(later)];
  const variance =
    (squaredDeviations(earlier) + squaredDeviations(later)) / (earlier.answers + later.answers - 2);
  const error = Math.sqrt(Math.max(variance, MIN_SPREAD ** 2) * (1 / earlier.answers + 1 / later.answers));
  if (before - after < Math.max(MIN_DROP, MIN_STANDARD_ERRORS * error)) return null;
  const falls = earlier.totals.map(
    (total, index) => total / earlier.answers - (later.totals[index] ?? 0) / later.answers,
  );
  const question = QUESTIONS[falls.indexOf(Math.max(...falls))] as Question;
  return { since, before, after, question, sureDrop: before - after - 2 * error };
}

/** The surest fall that began with a period ending on or after `recentFrom`. `periods` are oldest first. */
export function findDrop(periods: readonly Period[], recentFrom: IsoDate): Drop | null {
  const drops = periods.flatMap(({ firstDay, lastDay }, index) => {
    if (index === 0 || lastDay < recentFrom) return [];
    const baseline = periods.slice(Math.max(0, index - BASELINE_PERIODS), index);
    return dropBetween(addUp(baseline), addUp(periods.slice(index)), firstDay) ?? [];
  });
  return drops.sort((a, b) => b.sureDrop - a.sureDrop)[0] ?? null;
}

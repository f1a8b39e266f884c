// Operators see a store's answers only in periods that never overlap and never change, each from enough people.
// Every other figure is a sum of whole periods, so no subtraction of two figures leaves a smaller group.
import type { IsoDate } from '../time/calendar.ts';
import { addDays } from '../time/dates.ts';
import { MIN_PEOPLE } from './satisfaction.ts';
import { QUESTIONS } from './survey.ts';

export interface ScoreSums {
  answers: number;
  /** One for each question. */
  totals: number[];
  /** The sum of each answer's squared score total, from which the spread follows. */
  squares: number;
}

export interface Period extends ScoreSums {
  firstDay: IsoDate;
  lastDay: IsoDate;
}

export interface Week extends ScoreSums {
  monday: IsoDate;
  /** The people that answered. Any `MIN_PEOPLE` of them will do for a week that has more. */
  people: string[];
}

export function addUp(parts: readonly ScoreSums[]): ScoreSums {
  const sum = (of: (part: ScoreSums) => number): number => parts.reduce((total, part) => total + of(part), 0);
  return {
    answers: sum((part) => part.answers),
    totals: QUESTIONS.map((_, question) => sum((part) => part.totals[question] ?? 0)),
    squares: sum((part) => part.squares),
  };
}

/** Joins finished weeks, oldest first, until enough people have answered. Weeks left over wait for later ones. */
export function closePeriods(weeks: readonly Week[]): Period[] {
  const periods: Period[] = [];
  let open: Week[] = [];
  for (const week of weeks) {
    open.push(week);
    if (new Set(open.flatMap(({ people }) => people)).size < MIN_PEOPLE) continue;
    periods.push({ firstDay: (open[0] ?? week).monday, lastDay: addDays(week.monday, 6), ...addUp(open) });
    open = [];
  }
  return periods;
}

/** The mean of all five questions, from 1 to 5. */
export function overallMean({ answers, totals }: Pick<ScoreSums, 'answers' | 'totals'>): number {
  return totals.reduce((sum, total) => sum + total, 0) / (answers * QUESTIONS.length);
}

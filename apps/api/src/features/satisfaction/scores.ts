import type { Scores } from '@salon/contract/survey-reports';
import { overallMean, type ScoreSums } from '@salon/domain/visits/survey-periods';

export function rounded(mean: number): number {
  return Math.round(mean * 100) / 100;
}

export function scoresOf(sums: Pick<ScoreSums, 'answers' | 'totals'>): Scores {
  const { answers, totals } = sums;
  return {
    answers,
    overall: rounded(overallMean(sums)),
    means: totals.map((total) => rounded(total / answers)),
  };
}

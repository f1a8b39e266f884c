import type { WaitHeatMap } from '@salon/contract/forecast';
import type { ComparedStore, DroppedStore, ScoredPeriod, Scores } from '@salon/contract/survey-reports';
import { WEEKDAY_NAMES } from '@salon/domain/time/dates';
import { QUESTIONS, type Question } from '@salon/domain/visits/survey';
import type { CsvCell } from '../../http/csv.ts';

const QUESTION_NAMES: Record<Question, string> = {
  cut: 'Cut result',
  speed: 'Speed',
  manner: 'Staff manner',
  cleanliness: 'Cleanliness',
  return: 'Would return',
};
const SCORE_HEADERS = ['Answers', 'Overall', ...QUESTIONS.map((question) => QUESTION_NAMES[question])];

function scoreCells(scores: Scores | null): CsvCell[] {
  return scores ? [scores.answers, scores.overall, ...scores.means] : SCORE_HEADERS.map(() => null);
}

export function comparisonSheet(stores: ComparedStore[]): CsvCell[][] {
  return [
    ['Store code', 'Business name', ...SCORE_HEADERS],
    ...stores.map(({ storeCode, name, scores }) => [storeCode, name, ...scoreCells(scores)]),
  ];
}

export function dropsSheet(stores: DroppedStore[]): CsvCell[][] {
  return [
    ['Store code', 'Business name', 'Since', 'Before', 'After', 'Fell most'],
    ...stores.map(({ storeCode, name, since, before, after, question }) => [
      storeCode,
      name,
      since,
      before,
      after,
      QUESTION_NAMES[question],
    ]),
  ];
}

export function trendSheet(periods: ScoredPeriod[]): CsvCell[][] {
  return [
    ['First day', 'Last day', ...SCORE_HEADERS],
    ...periods.map((period) => [period.firstDay, period.lastDay, ...scoreCells(period)]),
  ];
}

export function commentsSheet(comments: string[]): CsvCell[][] {
  return [['Comment'], ...comments.map((comment) => [comment])];
}

export function heatMapSheet({ weekdays }: WaitHeatMap): CsvCell[][] {
  return [
    ['Weekday', ...Array.from({ length: 24 }, (_, hour) => `${hour}:00`)],
    ...WEEKDAY_NAMES.map((name, weekday) => [name, ...(weekdays[weekday] ?? [])]),
  ];
}

import type { Scores } from '@salon/contract/survey-reports';
import { QUESTIONS } from '@salon/domain/visits/survey';
import type { ReactNode } from 'react';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { questionStrings, surveysStrings } from '../../strings/surveys.ts';
import type { Column } from '../../ui/PagedTable.tsx';
import { StoreName } from '../../ui/StoreName.tsx';

export const MEASURES = ['overall', ...QUESTIONS] as const;
export type Measure = (typeof MEASURES)[number];

export function meanOf(scores: Scores, measure: Measure): number {
  return measure === 'overall' ? scores.overall : (scores.means[QUESTIONS.indexOf(measure)] as number);
}

export function StoreLink({ storeCode, name }: { storeCode: string; name: string }): ReactNode {
  return <StoreName code={storeCode} name={name} to={`/surveys/${storeCode}`} />;
}

export function useScoreColumns<Row>(
  scoresOf: (row: Row) => Scores | null,
): (Column<Row> & { key: Measure | 'answers' })[] {
  const t = useStrings(surveysStrings);
  const names = useStrings(questionStrings);
  const format = useFormat();
  return ([...MEASURES, 'answers'] as const).map((key) => ({
    key,
    header: key === 'answers' ? t.answers : names[key],
    numeric: true,
    cell: (row) => {
      const scores = scoresOf(row);
      if (!scores) return <span title={t.notEnough}>–</span>;
      if (key === 'answers') return format.number(scores.answers);
      const mean = format.number(meanOf(scores, key), 2);
      return key === 'overall' ? <b>{mean}</b> : mean;
    },
  }));
}

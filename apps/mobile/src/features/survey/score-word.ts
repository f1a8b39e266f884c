import type { Question, Score } from '@salon/domain/visits/survey';
import type { Strings } from '@salon/frontend/strings';
import type { surveyStrings } from '../../strings/survey';

export function scoreWord(t: Strings<typeof surveyStrings>, question: Question, score: Score): string {
  return question === 'return' ? t[`return${score}`] : t[`score${score}`];
}

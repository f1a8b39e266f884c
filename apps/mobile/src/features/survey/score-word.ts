import type { Question, Score } from '@salon/domain/survey';
import type { surveyStrings } from '../../strings/survey';
import type { Translate } from '../../strings/translate';

export function scoreWord(t: Translate<typeof surveyStrings>, question: Question, score: Score): string {
  return t(question === 'return' ? `return${score}` : `score${score}`);
}

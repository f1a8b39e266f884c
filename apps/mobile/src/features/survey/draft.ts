import { SCORES } from '@salon/domain/visits/survey';
import * as v from 'valibot';
import { deviceValue } from '../../data/device-value';

const Draft = v.object({ ticketId: v.string(), scores: v.array(v.picklist(SCORES)), comment: v.string() });

/** The survey being played, so that leaving it by any way loses nothing. */
export const surveyDraft = deviceValue('survey-draft', v.nullable(Draft), null);

export function dropSurveyDraft(): Promise<void> {
  return surveyDraft.update(() => null).catch(console.warn);
}

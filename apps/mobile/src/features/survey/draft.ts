import { SCORES } from '@salon/domain/visits/survey';
import * as v from 'valibot';
import { deviceValue } from '../../data/device-value';

const Draft = v.object({ scores: v.array(v.picklist(SCORES)), comment: v.string() });
type Draft = v.InferOutput<typeof Draft>;

/** Each survey that has been begun, by its ticket's id, so that leaving it by any way loses nothing. */
export const surveyDrafts = deviceValue('survey-draft', v.record(v.string(), Draft), {}, [
  (only: (Draft & { ticketId: string }) | null) => (only ? { [only.ticketId]: only } : {}),
]);

export function keepSurveyDraft(ticketId: string, draft: Draft): void {
  surveyDrafts.update((all) => ({ ...all, [ticketId]: draft })).catch(console.warn);
}

export function dropSurveyDraft(ticketId: string): void {
  surveyDrafts.update(({ [ticketId]: _answered, ...rest }) => rest).catch(console.warn);
}

export function dropSurveyDrafts(): Promise<void> {
  return surveyDrafts.update(() => ({}));
}

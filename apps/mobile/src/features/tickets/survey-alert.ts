import type { Ticket } from '@salon/contract/tickets';
import { serverNow } from '../../data/clock';
import { worded } from '../../device/alert';
import { cancelAlert, scheduleAlert } from '../../device/notifications';
import { surveyAlertStrings } from '../../strings/survey-alert';

const SURVEY_ALERT_PREFIX = 'account.survey.';

/** Scheduling a ticket again replaces its alert. One that is already open has had its alert, or needs none. */
export async function scheduleSurveyAlert({ id, opensAt, storeName }: Ticket): Promise<void> {
  const atMs = Date.parse(opensAt);
  if (atMs <= serverNow()) return;
  const wording = worded(surveyAlertStrings, (t) => ({ title: t.title, body: t.body(storeName) }));
  await scheduleAlert({ id: SURVEY_ALERT_PREFIX + id, atMs, route: `/survey/${id}`, ...wording });
}

export function cancelSurveyAlert(ticketId: string): void {
  cancelAlert(SURVEY_ALERT_PREFIX + ticketId).catch(console.warn);
}

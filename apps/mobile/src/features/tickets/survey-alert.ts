import type { Ticket } from '@salon/contract/tickets';
import { serverNow } from '../../data/clock';
import { surveyAlertStrings } from '../../strings/survey-alert';
import { worded } from '../alerts/alert';
import { cancelAlert, scheduleAlert } from '../alerts/notifications';
import type { StoreNamer } from '../stores/use-stores';

const SURVEY_ALERT_PREFIX = 'account.survey.';

/** Scheduling a ticket again replaces its alert. One that is already open has had its alert, or needs none. */
export async function scheduleSurveyAlert(ticket: Ticket, nameStore: StoreNamer): Promise<void> {
  const { id, opensAt } = ticket;
  const atMs = Date.parse(opensAt);
  if (atMs <= serverNow()) return;
  const wording = worded(surveyAlertStrings, (t, language) => ({
    title: t.title,
    body: t.body(nameStore(ticket, language)),
  }));
  await scheduleAlert({ id: SURVEY_ALERT_PREFIX + id, atMs, route: `/survey/${id}`, ...wording });
}

export function cancelSurveyAlert(ticketId: string): void {
  cancelAlert(SURVEY_ALERT_PREFIX + ticketId).catch(console.warn);
}

import type { Ticket } from '@salon/contract/tickets';
import { serverNow } from '../../data/clock';
import { cancelNotice, scheduleNotice } from '../../device/notifications';
import { surveyNoticeStrings } from '../../strings/survey-notice';
import { translator } from '../../strings/translate';

const SURVEY_NOTICE_PREFIX = 'account.survey.';

/** Scheduling a ticket again replaces its notice. One that is already open has had its notice, or needs none. */
export async function scheduleSurveyNotice({ id, opensAt, storeName }: Ticket): Promise<void> {
  const atMs = Date.parse(opensAt);
  if (atMs <= serverNow()) return;
  const t = translator(surveyNoticeStrings);
  const wording = { title: t('title'), body: t('body', { store: storeName }) };
  await scheduleNotice({ id: SURVEY_NOTICE_PREFIX + id, atMs, route: `/survey/${id}`, ...wording });
}

export function cancelSurveyNotice(ticketId: string): void {
  cancelNotice(SURVEY_NOTICE_PREFIX + ticketId).catch(console.warn);
}

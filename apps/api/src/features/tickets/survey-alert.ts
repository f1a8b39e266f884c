import { alertTag } from '@salon/contract/push';
import { expiresAtMs, opensAtMs } from '@salon/domain/visits/ticket';
import type { Db } from '../../db/database.ts';
import { enqueuePush, type Wording, withdrawPush } from '../push/outbox.ts';
import type { TicketRow } from './schema.ts';

const WORDING: Wording = {
  en: { title: 'Your survey is open', body: 'Answer five questions about your visit, and earn a stamp.' },
  ja: { title: 'アンケートに回答できます', body: '5つの質問に答えて、スタンプをもらいましょう。' },
};

/** A phone schedules this alert by itself, and a browser cannot. */
export function scheduleSurveyAlert(tx: Db, { id, userId, scannedAt }: TicketRow): Promise<void> {
  return enqueuePush(tx, {
    userId,
    wording: WORDING,
    route: `/survey/${id}`,
    tag: alertTag.survey(id),
    sendAt: opensAtMs(scannedAt),
    expiresAt: expiresAtMs(scannedAt),
    browsersOnly: true,
  });
}

export function cancelSurveyAlert(tx: Db, ticketId: string): Promise<void> {
  return withdrawPush(tx, alertTag.survey(ticketId));
}

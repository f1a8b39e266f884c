import type { Reply } from '@salon/contract/endpoint';
import { Refusal } from '@salon/contract/errors';
import type { Answer, answerSurvey as endpoint } from '@salon/contract/tickets';
import { localDate } from '@salon/domain/time/calendar';
import { ticketState } from '@salon/domain/visits/ticket';
import { eq } from 'drizzle-orm';
import { idempotent } from '../../db/idempotent.ts';
import { builtOnce } from '../../db/typed-statements.ts';
import type { Deps } from '../../runtime/deps.ts';
import { enterDraw } from '../draws/entries.ts';
import { lockUnansweredTicket } from '../tickets/lock-ticket.ts';
import { tickets } from '../tickets/schema.ts';
import { cancelSurveyAlert } from '../tickets/survey-alert.ts';
import { saveAnswer } from './save-answer.ts';

const markAnswered = builtOnce(
  (db, { ticketId, ...stamp }: { ticketId: string; answeredAt: number; stampMonth: string }) =>
    db.update(tickets).set(stamp).where(eq(tickets.id, ticketId)),
);

/** The answer, its stamp and the month's entry commit together. Reveals follow from the entry, with no write. */
export function answerSurvey(
  deps: Deps,
  userId: string,
  ticketId: string,
  answer: Answer,
  key: string | undefined,
): Promise<Reply<typeof endpoint>> {
  const nowMs = deps.clock.now();
  const day = localDate(nowMs, deps.config.timeZone);
  return deps.database.transaction((tx) =>
    idempotent(tx, { key, caller: { userId }, request: ['answer', ticketId, answer], nowMs }, async () => {
      const { person, ticket } = await lockUnansweredTicket(tx, userId, ticketId);
      const state = ticketState({ scannedAtMs: ticket.scannedAt, answeredAtMs: null }, nowMs);
      if (state === 'waiting')
        throw new Refusal('survey_not_open', 'The survey opens 60 minutes after the scan');
      if (state === 'expired') throw new Refusal('ticket_expired', 'The survey closed 7 days after the scan');

      const month = await enterDraw(tx, person, {
        month: day.slice(0, 7),
        issued: ticket.issued,
        firstStampAt: nowMs,
      });
      await markAnswered(tx, { ticketId, answeredAt: nowMs, stampMonth: month });
      await saveAnswer(tx, person, ticket, answer, { day, nowMs });
      await cancelSurveyAlert(tx, ticketId);
      return { id: ticketId, state: 'answered', month };
    }),
  );
}

import type { Reply } from '@salon/contract/endpoint';
import { Refusal } from '@salon/contract/errors';
import { Id } from '@salon/contract/fields';
import type { Answer, answerSurvey as endpoint } from '@salon/contract/tickets';
import { addMonths, type IsoDate, localDate } from '@salon/domain/time/calendar';
import { iso } from '@salon/domain/time/dates';
import { scoreTotal } from '@salon/domain/visits/survey';
import { type TicketState, ticketState } from '@salon/domain/visits/ticket';
import * as v from 'valibot';
import { parseInstant } from '../../db/columns.ts';
import type { Tx } from '../../db/database.ts';
import { idempotent } from '../../db/idempotent.ts';
import type { Deps } from '../../runtime/deps.ts';
import { lockTicket, saveAnswer, type Target } from './queries.ts';

const REFUSALS = {
  waiting: ['survey_not_open', 'The survey opens 60 minutes after the scan'],
  expired: ['ticket_expired', 'The survey closed 7 days after the scan'],
  answered: ['already_answered', 'This survey is already answered'],
} as const satisfies Record<Exclude<TicketState, 'open'>, unknown>;

interface Occasion extends Target {
  nowMs: number;
  day: IsoDate;
}

/** The answer, its stamp and the month's entry are one statement. Reveals follow from the entry, with no write. */
async function record(
  tx: Tx,
  { userId, ticketId, nowMs, day, month }: Occasion,
  { scores, comment }: Answer,
): Promise<Reply<typeof endpoint>> {
  const [ticket] = v.is(Id, ticketId) ? await lockTicket(tx, { userId, ticketId, month }) : [];
  if (!ticket) throw new Refusal('not_found', 'There is no such ticket');
  const state = ticketState(
    { scannedAtMs: Date.parse(ticket.scannedAt), answeredAtMs: parseInstant(ticket.answeredAt) },
    nowMs,
  );
  if (state !== 'open') throw new Refusal(REFUSALS[state][0], REFUSALS[state][1]);

  const { storeId, issued, respondentKey, childAgeBand, gender, ageBand, style } = ticket;
  const bands = childAgeBand
    ? { gender: null, ageBand: childAgeBand, style: null }
    : { gender, ageBand, style };
  const [stamp] = await saveAnswer(tx, {
    userId,
    ticketId,
    storeId,
    issued,
    respondentKey,
    ...bands,
    scores: `{${scores.join()}}`,
    scoreTotal: scoreTotal(scores),
    comment: comment || null,
    now: iso(nowMs),
    day,
    month,
    nextMonth: addMonths(month, 1),
  });
  return { id: ticketId, state: 'answered', month: stamp?.month ?? month };
}

export function answerSurvey(
  deps: Deps,
  userId: string,
  ticketId: string,
  answer: Answer,
  key: string | undefined,
): Promise<Reply<typeof endpoint>> {
  const nowMs = deps.clock.now();
  const day = localDate(nowMs, deps.config.timeZone);
  const occasion = { userId, ticketId, nowMs, day, month: day.slice(0, 7) };
  return deps.database.transaction((tx) =>
    idempotent(tx, { key, caller: { userId }, request: ['answer', ticketId, answer], nowMs }, () =>
      record(tx, occasion, answer),
    ),
  );
}

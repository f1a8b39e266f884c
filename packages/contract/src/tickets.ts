import { CHILD_AGE_BANDS } from '@salon/domain/people/profile';
import { MAX_COMMENT_CHARACTERS, QUESTIONS } from '@salon/domain/visits/survey';
import { TICKET_STATES } from '@salon/domain/visits/ticket';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Id, Instant, Month, text, wholeNumber } from './fields.ts';

export const Ticket = v.object({
  id: Id,
  state: v.picklist(TICKET_STATES),
  barcode: v.string(),
  storeCode: v.string(),
  storeName: v.string(),
  forChild: v.boolean(),
  childAgeBand: v.nullable(v.picklist(CHILD_AGE_BANDS)),
  scannedAt: Instant,
  opensAt: Instant,
  expiresAt: Instant,
  answeredAt: v.nullable(Instant),
});
export type Ticket = v.InferOutput<typeof Ticket>;

const whoseCut = {
  forChild: v.optional(v.boolean(), false),
  childAgeBand: v.nullish(v.picklist(CHILD_AGE_BANDS)),
};

const WhoseCut = v.object(whoseCut);
export type WhoseCut = v.InferOutput<typeof WhoseCut>;

const NEEDS_AGE_BAND = "A child's ticket needs an age band";

function hasAgeBand(cut: WhoseCut): boolean {
  return !cut.forChild || Boolean(cut.childAgeBand);
}

export const Scan = v.pipe(
  v.object({ barcode: v.string(), ...whoseCut }),
  v.forward(
    v.check((scan) => hasAgeBand(scan), NEEDS_AGE_BAND),
    ['childAgeBand'],
  ),
);
export type Scan = v.InferOutput<typeof Scan>;

export const Answer = v.object({
  scores: v.pipe(v.array(wholeNumber(1, 5)), v.length(QUESTIONS.length)),
  comment: v.nullish(text(MAX_COMMENT_CHARACTERS)),
});
export type Answer = v.InferOutput<typeof Answer>;

export const scanTicket = endpoint({
  method: 'POST',
  path: '/tickets',
  summary: "Record a visit from its ticket's barcode",
  access: 'customer',
  idempotent: true,
  body: Scan,
  reply: Ticket,
});

export const correctTicket = endpoint({
  method: 'PATCH',
  path: '/tickets/:id',
  summary: 'Correct whose cut a ticket was for, until its survey is answered',
  access: 'customer',
  params: v.object({ id: v.string() }),
  body: v.pipe(WhoseCut, v.forward(v.check(hasAgeBand, NEEDS_AGE_BAND), ['childAgeBand'])),
  reply: Ticket,
});

export const LISTED_TICKETS = 100;

export const listTickets = endpoint({
  method: 'GET',
  path: '/tickets',
  summary: `The customer's latest ${LISTED_TICKETS} tickets, newest first`,
  access: 'customer',
  reply: v.object({ tickets: v.array(Ticket) }),
});

export const answerSurvey = endpoint({
  method: 'POST',
  path: '/tickets/:id/answer',
  summary: "Answer an open ticket's survey, and earn a stamp",
  access: 'customer',
  idempotent: true,
  params: v.object({ id: v.string() }),
  body: Answer,
  reply: v.object({ id: Id, state: v.literal('answered'), month: Month }),
});

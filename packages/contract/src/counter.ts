import { PLACE_KINDS } from '@salon/domain/line/check-in';
import { MAX_STYLISTS } from '@salon/domain/line/line';
import { COUNTER_STEPS, STEPS } from '@salon/domain/line/place';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Instant, wholeNumber } from './fields.ts';
import { WaitMinutes } from './queue.ts';

const PrintedTicket = v.object({
  number: v.number(),
  barcode: v.string(),
  /** What the ticket's QR code holds. */
  url: v.string(),
  issuedAt: Instant,
  ahead: v.number(),
  wait: v.nullable(WaitMinutes),
});
export type PrintedTicket = v.InferOutput<typeof PrintedTicket>;

export const issueTicket = endpoint({
  method: 'POST',
  path: '/counter/tickets',
  summary: 'Issue the next ticket. While admissions are paused, only a counter can',
  access: ['counter', 'kiosk'],
  idempotent: true,
  reply: PrintedTicket,
});

const CounterTicket = v.object({
  number: v.number(),
  issuedAt: Instant,
  steps: v.array(v.object({ step: v.picklist(STEPS), at: Instant })),
  /** Null for a ticket taken in the store. */
  checkIn: v.nullable(
    v.object({ kind: v.picklist(PLACE_KINDS), party: v.array(v.number()), travelMinutes: v.number() }),
  ),
});
export type CounterTicket = v.InferOutput<typeof CounterTicket>;

const CounterQueue = v.object({
  version: v.number(),
  stylists: v.number(),
  paused: v.boolean(),
  /** In serving order, and then those on hold. */
  waiting: v.array(v.object({ number: v.number() })),
  /** Open and lately ended tickets, by number. A board gets none. */
  tickets: v.array(CounterTicket),
});
export type CounterQueue = v.InferOutput<typeof CounterQueue>;

export const getCounterQueue = endpoint({
  method: 'GET',
  path: '/counter/queue',
  summary: "The store's line. From a counter, this is also the heartbeat",
  access: ['counter', 'board'],
  reply: CounterQueue,
});

const TicketNumber = v.pipe(
  v.string(),
  v.regex(/^\d{1,6}$/, 'A ticket number is made of digits'),
  v.toNumber(),
);

/** When the button was pressed, if that was before the request could be sent. */
const Tapped = v.object({ at: v.optional(Instant) });

export const takeCounterStep = endpoint({
  method: 'POST',
  path: '/counter/tickets/:number/:step',
  summary: 'Call, mark absent or arrived, start, finish or remove a ticket. A repeat changes nothing',
  access: ['counter'],
  idempotent: true,
  params: v.object({ number: TicketNumber, step: v.picklist(COUNTER_STEPS) }),
  query: Tapped,
  reply: CounterQueue,
});

export const undoCounterStep = endpoint({
  method: 'DELETE',
  path: '/counter/tickets/:number/:step',
  summary: "Undo a step, if it is the ticket's last. A repeat changes nothing",
  access: ['counter'],
  idempotent: true,
  params: takeCounterStep.params,
  query: Tapped,
  reply: CounterQueue,
});

export const updateCounter = endpoint({
  method: 'PATCH',
  path: '/counter/queue',
  summary: 'Set the stylists on duty, or pause admissions',
  access: ['counter'],
  body: v.object({ stylists: v.optional(wholeNumber(1, MAX_STYLISTS)), paused: v.optional(v.boolean()) }),
  reply: CounterQueue,
});

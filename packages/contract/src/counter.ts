import { MAX_PARTY, PLACE_KINDS } from '@salon/domain/line/check-in';
import { COUNTER_STEPS } from '@salon/domain/line/steps';
import { MAX_CHAIRS } from '@salon/domain/line/store-line';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Instant, StoreParams, wholeNumber } from './fields.ts';
import { Closure, WaitMinutes } from './queue.ts';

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
  summary:
    "Issue the next ticket, or a party's. Outside the hours of admission, or in a pause, only a counter can",
  access: ['counter', 'kiosk'],
  idempotent: true,
  body: v.object({
    partySize: v.optional(wholeNumber(1, MAX_PARTY), 1),
    /** From a counter, which can then issue the same tickets offline if the reply is lost. They set the party's size. */
    barcodes: v.optional(
      v.pipe(v.array(v.pipe(v.string(), v.maxLength(80))), v.minLength(1), v.maxLength(MAX_PARTY)),
    ),
  }),
  /** The first ticket, and in `tickets` all of them. */
  reply: v.object({ ...PrintedTicket.entries, tickets: v.array(PrintedTicket) }),
});

const CounterTicket = v.object({
  number: v.number(),
  issuedAt: Instant,
  steps: v.array(v.object({ step: v.picklist([...COUNTER_STEPS, 'miss', 'cancel']), at: Instant })),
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
  /** Those who can be called, in serving order, then those not yet due, then those on hold. */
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

const ChairParams = v.object({
  chair: v.pipe(
    v.string(),
    v.regex(/^\d{1,2}$/, 'A chair is a number'),
    v.toNumber(),
    wholeNumber(1, MAX_CHAIRS),
  ),
});
/** The number of whoever is now in the chair. */
const Seated = v.object({ number: v.nullable(v.number()) });

export const pressChairButton = endpoint({
  method: 'POST',
  path: '/counter/chairs/:chair/:action',
  summary:
    "`next` finishes a chair's cut and starts the next person's, or that of `barcode`. `not-here` holds the person instead. `done` and `break` take nobody, and `undo` takes back the chair's last press",
  access: ['counter'],
  idempotent: true,
  params: v.object({
    ...ChairParams.entries,
    action: v.picklist(['next', 'not-here', 'done', 'break', 'undo']),
  }),
  query: v.object({ ...Tapped.entries, barcode: v.optional(v.pipe(v.string(), v.maxLength(512))) }),
  reply: Seated,
});

export const closeCounter = endpoint({
  method: 'PUT',
  path: '/counter/closure',
  summary: 'Close now: admit nobody until the store reopens or the day ends',
  access: ['counter'],
  body: Closure,
});

export const reopenCounter = endpoint({
  method: 'DELETE',
  path: '/counter/closure',
  summary: 'Reopen after Close now',
  access: ['counter'],
});

export const closeStoreNow = endpoint({
  ...closeCounter,
  path: '/operator/stores/:code/closure',
  access: 'store-operator',
  params: StoreParams,
});

export const reopenStore = endpoint({
  ...reopenCounter,
  path: '/operator/stores/:code/closure',
  access: 'store-operator',
  params: StoreParams,
});

export const updateCounter = endpoint({
  method: 'PATCH',
  path: '/counter/queue',
  summary: 'Set the stylists on duty, or pause admissions',
  access: ['counter'],
  body: v.object({ stylists: v.optional(wholeNumber(1, MAX_CHAIRS)), paused: v.optional(v.boolean()) }),
  reply: CounterQueue,
});

import { CLOSED_REASONS, MAX_PARTY, MAX_TRAVEL_MINUTES, PLACE_KINDS } from '@salon/domain/line/check-in';
import { PLACE_STATES } from '@salon/domain/line/place';
import { CHILD_AGE_BANDS } from '@salon/domain/people/profile';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Id, Instant, StoreCode, StoreParams, wholeNumber } from './fields.ts';

export const WaitMinutes = v.object({ low: v.number(), high: v.number() });
const State = v.picklist(PLACE_STATES);

const PublicLine = v.object({
  storeCode: StoreCode,
  storeName: v.string(),
  /** For someone who joins now. Null without word from a counter. */
  wait: v.nullable(WaitMinutes),
  /** Why check-in is closed, or null while it is open. */
  closed: v.nullable(v.picklist(CLOSED_REASONS)),
  /** Rises with each change, so that a late reply can be told from a newer one. */
  version: v.number(),
  /** Rises each time that the numbers start again. */
  day: v.number(),
  asOf: Instant,
  paused: v.boolean(),
  stylists: v.number(),
  cutting: v.array(v.number()),
  /** In serving order. */
  waiting: v.array(v.object({ number: v.number(), called: v.boolean(), wait: v.nullable(WaitMinutes) })),
  held: v.array(v.object({ number: v.number(), until: Instant })),
});
export type PublicLine = v.InferOutput<typeof PublicLine>;

export const getLine = endpoint({
  method: 'GET',
  path: '/stores/:code/line',
  summary: "A store's line, as its wall board shows it",
  access: 'public',
  params: StoreParams,
  reply: PublicLine,
});

export const streamLine = endpoint({
  method: 'GET',
  path: '/stores/:code/line/events',
  summary: "A store's line as server-sent events: at once, and whole again after each change",
  access: 'public',
  params: StoreParams,
  produces: 'text/event-stream',
});

/** A stream sends at least a comment this often, so that both ends can tell a quiet line from a dead one. */
export const STREAM_PING_MS = 20_000;

const IssuedTicket = v.object({
  storeCode: StoreCode,
  storeName: v.string(),
  day: v.number(),
  number: v.number(),
  state: State,
});
export type IssuedTicket = v.InferOutput<typeof IssuedTicket>;

export const getIssuedTicket = endpoint({
  method: 'GET',
  path: '/line-tickets/:barcode',
  summary: 'The place in line that a printed ticket stands for',
  access: 'public',
  params: v.object({ barcode: v.pipe(v.string(), v.maxLength(100)) }),
  reply: IssuedTicket,
});

const Occupant = v.variant('kind', [
  v.object({ kind: v.picklist(['own', 'guest']) }),
  v.object({ kind: v.literal('child'), childAgeBand: v.picklist(CHILD_AGE_BANDS) }),
]);
export type Occupant = v.InferOutput<typeof Occupant>;

const CheckIn = v.object({
  id: Id,
  numbers: v.array(v.number()),
  storeCode: StoreCode,
  storeName: v.string(),
  day: v.number(),
  travelMinutes: v.number(),
  joinedAt: Instant,
  places: v.array(
    v.object({
      number: v.number(),
      kind: v.picklist(PLACE_KINDS),
      state: State,
      promise: v.nullable(WaitMinutes),
      /** A guest's ticket, to scan with their own account, from the start of their cut. */
      barcode: v.nullable(v.string()),
    }),
  ),
});
export type CheckIn = v.InferOutput<typeof CheckIn>;

export const createCheckIn = endpoint({
  method: 'POST',
  path: '/stores/:code/check-ins',
  summary: "Join a store's line. A `check_in_closed` refusal gives its cause in `details.reason`",
  access: 'customer',
  idempotent: true,
  params: StoreParams,
  body: v.pipe(
    v.object({
      partySize: wholeNumber(1, MAX_PARTY),
      /** By default the first place is the customer's own, and the rest are guests'. */
      places: v.optional(v.pipe(v.array(Occupant), v.maxLength(MAX_PARTY))),
      travelMinutes: v.optional(wholeNumber(0, MAX_TRAVEL_MINUTES), 0),
    }),
    v.check(
      ({ partySize, places }) => !places || places.length === partySize,
      'places needs one entry for each member of the party',
    ),
    v.check(
      ({ places = [] }) => places.filter(({ kind }) => kind === 'own').length <= 1,
      "Only one place can be the customer's own",
    ),
  ),
  reply: CheckIn,
});

export const getLatestCheckIn = endpoint({
  method: 'GET',
  path: '/check-ins/latest',
  summary: "The customer's latest check-in, live or not",
  access: 'customer',
  reply: v.object({
    checkIn: v.nullable(CheckIn),
    /** Whether a push can reach the customer. If not, a miss does not count. */
    reachable: v.boolean(),
    suspendedUntil: v.nullable(Instant),
  }),
});

export const cancelCheckIn = endpoint({
  method: 'DELETE',
  path: '/check-ins/:id',
  summary: "Give up the party's places that are still in line",
  access: 'customer',
  params: v.object({ id: Id }),
});

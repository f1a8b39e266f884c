import {
  CLOSED_REASONS,
  CLOSURE_REASONS,
  MAX_PARTY,
  MAX_TRAVEL_MINUTES,
  PLACE_KINDS,
} from '@salon/domain/line/check-in';
import { ENDINGS, PLACE_STATES } from '@salon/domain/line/states';
import { CHILD_AGE_BANDS } from '@salon/domain/people/profile';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Id, Instant, StoreCode, StoreParams, translations, wholeNumber } from './fields.ts';
import { MAX_LINE_CHARACTERS } from './stores.ts';

export const WaitMinutes = v.object({ low: v.number(), high: v.number() });
const State = v.picklist(PLACE_STATES);

/** Why a place was cancelled, and null for any other. */
const Ending = v.nullable(v.picklist(ENDINGS));
const Closed = v.nullable(v.picklist(CLOSED_REASONS));
const Chair = v.nullable(v.number());
const StoreNames = translations(MAX_LINE_CHARACTERS);

/** `serving` is whether those in line are still served. If not, each is cancelled and told. */
export const Closure = v.object({ reason: v.picklist(CLOSURE_REASONS), serving: v.boolean() });

const PublicLine = v.object({
  storeCode: StoreCode,
  storeName: v.string(),
  /** For someone who joins now. Null without word from a counter. */
  wait: v.nullable(WaitMinutes),
  /** Why check-in is closed, or null while it is open. */
  closed: Closed,
  kioskClosed: Closed,
  /** When a store that is closed opens, if it does within two weeks. */
  opensAt: v.nullable(Instant),
  /** While the store is open, if its admission ends before closing. */
  lastAdmissionAt: v.nullable(Instant),
  /** From Close now, until the store reopens or the day ends. */
  closure: v.nullable(Closure),
  /** The store's record now says that it is closed today, or deactivated, so those in line may not be served. */
  calledOff: v.boolean(),
  /** Rises with each change, and falls when a backup is restored: compare readings with `supersedes`. */
  version: v.number(),
  /** Rises each time that the numbers start again. */
  day: v.number(),
  asOf: Instant,
  paused: v.boolean(),
  /** The working chairs, or else the counter's headcount. */
  stylists: v.number(),
  cutting: v.array(v.number()),
  /** Those who were called or are in a chair, the latest last. */
  turns: v.array(
    v.object({
      number: v.number(),
      state: v.picklist(['called', 'cutting']),
      chair: Chair,
      since: Instant,
      fromHome: v.boolean(),
    }),
  ),
  /** In serving order. */
  waiting: v.array(
    v.object({
      number: v.number(),
      called: v.boolean(),
      wait: v.nullable(WaitMinutes),
      fromHome: v.boolean(),
      here: v.boolean(),
      /** While its holder is on the way and not yet due, so that others go ahead. */
      dueAt: v.nullable(Instant),
    }),
  ),
  held: v.array(v.object({ number: v.number(), until: Instant })),
  /** The latest to end. */
  ended: v.array(v.object({ number: v.number(), state: State, ending: Ending })),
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
  storeNameTranslations: StoreNames,
  timeZone: v.string(),
  day: v.number(),
  number: v.number(),
  state: State,
  ending: Ending,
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

export const giveUpPlace = endpoint({
  method: 'DELETE',
  path: '/line-tickets/:barcode',
  summary: 'Give up the place that a printed ticket stands for. A repeat changes nothing',
  access: 'public',
  params: getIssuedTicket.params,
  reply: IssuedTicket,
});

const Occupant = v.variant('kind', [
  v.object({ kind: v.picklist(['own', 'guest']) }),
  v.object({ kind: v.literal('child'), childAgeBand: v.picklist(CHILD_AGE_BANDS) }),
]);
export type Occupant = v.InferOutput<typeof Occupant>;

export const CheckIn = v.object({
  id: Id,
  /** Empty, like `places`, until a booked time joins the line. */
  numbers: v.array(v.number()),
  partySize: v.number(),
  storeCode: StoreCode,
  storeName: v.string(),
  day: v.number(),
  travelMinutes: v.number(),
  joinedAt: v.nullable(Instant),
  /** The booked time, if it is one. */
  arriveAt: v.nullable(Instant),
  /** When the customer said that they would arrive. */
  dueAt: Instant,
  /** Why a booked time never joined: the customer gave it up, or the store could not take it. */
  dropped: v.nullable(v.picklist([...CLOSED_REASONS, 'gave_up'])),
  places: v.array(
    v.object({
      number: v.number(),
      kind: v.picklist(PLACE_KINDS),
      state: State,
      ending: Ending,
      promise: v.nullable(WaitMinutes),
      /** From the start of the cut. A guest scans theirs with their own account. */
      barcode: v.nullable(v.string()),
    }),
  ),
});
export type CheckIn = v.InferOutput<typeof CheckIn>;

export const createCheckIn = endpoint({
  method: 'POST',
  path: '/stores/:code/check-ins',
  summary:
    "Join a store's line, now or at a booked time. A `check_in_closed` refusal gives its cause in `details.reason`",
  access: 'customer',
  idempotent: true,
  params: StoreParams,
  body: v.pipe(
    v.object({
      partySize: wholeNumber(1, MAX_PARTY),
      /** By default the first place is the customer's own, and the rest are guests'. */
      places: v.optional(v.pipe(v.array(Occupant), v.maxLength(MAX_PARTY))),
      travelMinutes: v.optional(wholeNumber(0, MAX_TRAVEL_MINUTES), 0),
      /** Books this time, up to 7 days ahead. */
      arriveAt: v.optional(Instant),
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
    /** Whether a push can reach the customer. */
    reachable: v.boolean(),
    suspendedUntil: v.nullable(Instant),
  }),
});

export const arriveAtStore = endpoint({
  method: 'POST',
  path: '/check-ins/:id/arrive',
  summary: `"I'm here": the party can be called from now on, and a booked time joins the line. A repeat changes nothing`,
  access: 'customer',
  params: v.object({ id: Id }),
  reply: CheckIn,
});

export const cancelCheckIn = endpoint({
  method: 'DELETE',
  path: '/check-ins/:id',
  summary: "Give up a booked time, or the party's places that are still in line",
  access: 'customer',
  params: v.object({ id: Id }),
});

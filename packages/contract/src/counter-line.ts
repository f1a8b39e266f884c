import { CLOSURE_REASONS, PLACE_KINDS } from '@salon/domain/line/check-in';
import { Experience } from '@salon/domain/line/experience';
import { STAFF_STEPS, STEPS } from '@salon/domain/line/steps';
import { CHAIR_ACTIONS, type Line, MAX_CHAIRS } from '@salon/domain/line/store-line';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Instant, wholeNumber } from './fields.ts';
import { Store } from './stores.ts';

// A counter runs the domain's rules on these as they are, so their instants are milliseconds since 1970.

/** Of each kind in one request. A counter with more sends them in turns, tickets first. */
export const MAX_ENTRIES = 300;

const Ms = wholeNumber(0, Date.UTC(9999, 0));
const Barcode = v.pipe(v.string(), v.maxLength(80));
const TapId = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));
const TicketNumber = wholeNumber(1, 999_999);
const ChairNumber = wholeNumber(1, MAX_CHAIRS);
const Minutes = wholeNumber(0, 100_000);

/** The server fills in the device of what a counter sends. */
const sent = { id: TapId, atMs: Ms, seen: wholeNumber(0, 100_000), undoes: v.optional(TapId) };
const device = v.nullable(v.string());
const press = { ...sent, chair: ChairNumber, action: v.picklist(CHAIR_ACTIONS) };
const tap = { ...sent, chair: v.optional(ChairNumber) };
const ticket = {
  barcode: Barcode,
  number: TicketNumber,
  issuedAtMs: Ms,
  promise: v.nullable(v.object({ low: Minutes, high: Minutes })),
  party: v.nullable(TicketNumber),
};

const LineDay = v.object({ number: v.number(), date: v.string(), endsAtMs: Ms });

function listOf<S extends v.GenericSchema>(item: S): v.GenericSchema<readonly v.InferOutput<S>[]> {
  return v.array(item) as v.GenericSchema<readonly v.InferOutput<S>[]>;
}

const CounterLine: v.GenericSchema<Line> = v.object({
  store: v.object({
    code: v.string(),
    hours: Store.entries.hours,
    clock: Store.entries.clock,
    seats: v.number(),
    active: v.boolean(),
    timesEditedAtMs: v.nullable(Ms),
  }),
  day: LineDay,
  lastNumbers: v.record(v.string(), v.number()),
  stylists: v.number(),
  paused: v.boolean(),
  closure: v.nullable(v.object({ reason: v.picklist(CLOSURE_REASONS), serving: v.boolean() })),
  contactAtMs: v.nullable(Ms),
  experience: Experience,
  presses: listOf(v.object({ ...press, device })),
  places: listOf(
    v.object({
      ...ticket,
      number: v.number(),
      day: LineDay,
      fromHome: v.nullable(
        v.object({
          kind: v.picklist(PLACE_KINDS),
          travelMinutes: v.number(),
          dueAtMs: Ms,
          booked: v.boolean(),
        }),
      ),
      replaced: v.boolean(),
      taps: listOf(v.object({ ...tap, device, step: v.picklist(STEPS) })),
    }),
  ),
});

const CounterSnapshot = v.object({
  version: v.number(),
  asOf: Instant,
  deviceId: v.string(),
  /** This counter's own series of numbers, for tickets that it issues offline. */
  series: v.number(),
  /** With its open and lately ended places. */
  line: CounterLine,
  /** What this request sent that fitted nowhere, and so changed nothing. `id` is null for a ticket. */
  unfit: v.array(
    v.object({ id: v.nullable(v.string()), barcode: v.string(), number: v.nullable(v.number()) }),
  ),
});
export type CounterSnapshot = v.InferOutput<typeof CounterSnapshot>;

function batchOf<S extends v.GenericSchema>(
  item: S,
): v.OptionalSchema<v.GenericSchema<v.InferInput<S>[], v.InferOutput<S>[]>, readonly []> {
  return v.optional(v.pipe(v.array(item), v.maxLength(MAX_ENTRIES)), []);
}

export const syncCounter = endpoint({
  method: 'POST',
  path: '/counter/sync',
  summary: "Hand in a counter's taps and offline tickets, and get the line. A repeat changes nothing",
  access: ['counter'],
  body: v.object({
    tickets: batchOf(v.object(ticket)),
    taps: batchOf(v.object({ ...tap, barcode: Barcode, step: v.picklist(STAFF_STEPS) })),
    presses: batchOf(v.object(press)),
  }),
  reply: CounterSnapshot,
});
export type CounterBatch = v.InferOutput<typeof syncCounter.body>;

import { randomInt, randomUUID } from 'node:crypto';
import { Refusal } from '@salon/contract/errors';
import type { RefusalReason } from '@salon/domain/line/check-in';
import { applyEntries, tapOn } from '@salon/domain/line/entries';
import { issueTickets, newBarcode } from '@salon/domain/line/issue';
import { SERVER_SERIES } from '@salon/domain/line/numbers';
import { stateOf } from '@salon/domain/line/progress';
import { isInLine } from '@salon/domain/line/states';
import type { Step } from '@salon/domain/line/steps';
import type { Line, LineStore } from '@salon/domain/line/store-line';
import type { Place, Stamp } from '@salon/domain/line/taps';
import type { ChildAgeBand } from '@salon/domain/people/profile';

import type { StoreRow } from '../stores/schema.ts';
import type { Told } from './schema.ts';

/** Announced with a store's code when its line changes. */
export const LINES_TOPIC = 'lines';
/** Announced with a store's code at Close now. */
export const CLOSURES_TOPIC = 'closures';

/** The account that took a place. */
export interface Holder {
  checkInId: string;
  userId: string;
  childAgeBand: ChildAgeBand | null;
}

/** What the server alone knows of a place. The domain's rules carry it along. */
export interface StorePlace extends Place {
  holder?: Holder;
  told?: readonly Told[];
  watched?: boolean;
  excused?: boolean;
}

export interface StoreLine extends Line {
  store: LineStore & Pick<StoreRow, 'id' | 'name' | 'nameTranslations'>;
  version: number;
  changedAtMs: number;
  issuing: boolean;
  series: readonly (string | null)[];
  places: readonly StorePlace[];
}

export function changePlaces(
  line: StoreLine,
  which: (place: StorePlace) => boolean,
  change: Partial<StorePlace>,
): StoreLine {
  return { ...line, places: line.places.map((place) => (which(place) ? { ...place, ...change } : place)) };
}

export function stampNow(nowMs: number, device: string | null = null): Stamp {
  return { id: randomUUID(), atMs: nowMs, device };
}

/** Takes a step for the customer or the store, on each of the chosen places that is still in line. */
export function tapEach(
  line: StoreLine,
  which: (place: StorePlace) => boolean,
  step: Step,
  nowMs: number,
): StoreLine {
  const chosen = line.places.filter((place) => which(place) && isInLine(stateOf(place, nowMs)));
  return applyEntries(line, { taps: chosen.map((place) => tapOn(place, step, stampNow(nowMs))) }, nowMs);
}

const RANDOM_STEPS = 2 ** 47;

export function newBarcodes(line: Line, count: number, nowMs: number): string[] {
  return Array.from({ length: count }, () => newBarcode(line, randomInt(RANDOM_STEPS) / RANDOM_STEPS, nowMs));
}

export function withTickets(line: StoreLine, barcodes: readonly string[], nowMs: number): StoreLine {
  return applyEntries(
    line,
    { tickets: issueTickets(line, { barcodes, series: SERVER_SERIES }, nowMs) },
    nowMs,
  );
}

/** Adds people who came one by one. */
export function withWalkIns(line: StoreLine, count: number, nowMs: number): StoreLine {
  return newBarcodes(line, count, nowMs).reduce(
    (longer, barcode) => withTickets(longer, [barcode], nowMs),
    line,
  );
}

/** A request that was under way when the last counter was revoked must not bring it back. */
export function withContact(line: StoreLine, nowMs: number): StoreLine {
  return line.contactAtMs === null ? line : { ...line, contactAtMs: nowMs };
}

const REFUSALS: Record<RefusalReason, string> = {
  no_counter: 'This store has no counter, and offers no check-in',
  store_closed: 'The store is closed',
  closed_now: 'The store has closed early today',
  past_last_admission: "It is past the store's last admission",
  paused: 'The store has paused admissions',
  counter_offline: "The store's counter has not been in contact for 15 minutes",
  past_closing: 'The wait would run past closing time',
  line_full: 'The line is full',
  too_many_on_the_way: 'Too many people are already on their way. Take a ticket in the store',
  missed_too_often: 'After three missed turns, check-in is paused for a week',
  time_full: 'This half hour has no room for the party',
};

/** Refuses, if there is a reason to. */
export function requireAdmission(reason: RefusalReason | null, details: object = {}): void {
  if (reason) throw new Refusal('check_in_closed', REFUSALS[reason], { reason, ...details });
}

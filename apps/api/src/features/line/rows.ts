// The one mapping between the line's tables and its rules. A row's type names every column, so none can be left out.
import { progressOf } from '@salon/domain/line/progress';
import { hasEnded } from '@salon/domain/line/states';
import { MAX_CHAIRS, USUAL_SEATS } from '@salon/domain/line/store-line';
import { DAY_MS } from '@salon/domain/time/duration';
import { timesOf } from '../stores/find-store.ts';
import { type StoreRow, stores } from '../stores/schema.ts';
import type { LineRow, PlaceRow } from './schema.ts';
import type { StoreLine, StorePlace } from './store-line.ts';

const { id, code, name, nameTranslations, hours, timeZone, seats, active, timesEditedAt } = stores;
export const STORE_COLUMNS = {
  id,
  code,
  name,
  nameTranslations,
  hours,
  timeZone,
  seats,
  active,
  timesEditedAt,
};

export function storeFrom(
  row: Pick<StoreRow, keyof typeof STORE_COLUMNS>,
  nowMs: number,
): StoreLine['store'] {
  const { id, code, name, nameTranslations, active } = row;
  return {
    id,
    code,
    name,
    nameTranslations,
    active,
    seats: Math.min(row.seats || USUAL_SEATS, MAX_CHAIRS),
    timesEditedAtMs: row.timesEditedAt,
    // The clock must be right since before the oldest day that still takes taps began.
    ...timesOf(row, nowMs - 3 * DAY_MS),
  };
}

type SameInBoth = Pick<LineRow, Exclude<keyof LineRow & keyof StoreLine, 'day'>>;

function sameIn(line: SameInBoth): SameInBoth {
  const { version, lastNumbers, series, issuing, stylists, paused, closure, experience, presses } = line;
  return { version, lastNumbers, series, issuing, stylists, paused, closure, experience, presses };
}

export function lineFrom(row: LineRow, store: StoreLine['store'], places: readonly StorePlace[]): StoreLine {
  const day = { number: row.day, date: row.date, endsAtMs: row.dayEndsAt };
  return { store, places, day, changedAtMs: row.changedAt, contactAtMs: row.contactAt, ...sameIn(row) };
}

export function lineRowOf(line: StoreLine): LineRow {
  return {
    storeId: line.store.id,
    changedAt: line.changedAtMs,
    day: line.day.number,
    date: line.day.date,
    dayEndsAt: line.day.endsAtMs,
    contactAt: line.contactAtMs,
    ...sameIn(line),
  };
}

export function placeFrom(row: PlaceRow): StorePlace {
  const { barcode, number, party, taps, told, watched, replaced, excused } = row;
  const { promiseLow: low, promiseHigh: high, checkInId, userId, childAgeBand, kind, dueAt, booked } = row;
  return {
    barcode,
    number,
    party,
    taps,
    told,
    watched,
    replaced,
    excused,
    day: { number: row.day, date: row.date, endsAtMs: row.dayEndsAt },
    issuedAtMs: row.issuedAt,
    promise: low === null || high === null ? null : { low, high },
    fromHome:
      kind && dueAt !== null ? { kind, travelMinutes: row.travelMinutes ?? 0, dueAtMs: dueAt, booked } : null,
    holder: checkInId && userId ? { checkInId, userId, childAgeBand } : undefined,
  };
}

export function placeRowOf(line: StoreLine, place: StorePlace, nowMs: number): PlaceRow {
  const { barcode, number, party, taps, replaced, day, promise, fromHome, holder } = place;
  const { state, ending, chair, sinceMs, turnAtMs, startedAtMs, finishedAtMs } = progressOf(place, nowMs);
  return {
    barcode,
    number,
    party,
    taps,
    replaced,
    state,
    ending,
    chair,
    storeId: line.store.id,
    day: day.number,
    date: day.date,
    dayEndsAt: day.endsAtMs,
    issuedAt: place.issuedAtMs,
    promiseLow: promise?.low ?? null,
    promiseHigh: promise?.high ?? null,
    told: place.told ?? [],
    watched: place.watched ?? false,
    excused: place.excused ?? false,
    checkInId: holder?.checkInId ?? null,
    userId: holder?.userId ?? null,
    childAgeBand: holder?.childAgeBand ?? null,
    kind: fromHome?.kind ?? null,
    travelMinutes: fromHome?.travelMinutes ?? null,
    dueAt: fromHome?.dueAtMs ?? null,
    booked: fromHome?.booked ?? false,
    endedAt: hasEnded(state) ? sinceMs : null,
    turnAt: turnAtMs,
    startedAt: startedAtMs,
    finishedAt: finishedAtMs,
    changedVersion: line.version,
  };
}

import { learn } from './experience.ts';
import { LATE_TAPS_MS } from './line-day.ts';
import { withNumberUsed } from './numbers.ts';
import { onDuty } from './presses.ts';
import { isUnfit, progressOf, undoableTap } from './progress.ts';
import type { StaffStep, Step } from './steps.ts';
import { dayOf, type Line, type Press, readyAt } from './store-line.ts';
import {
  following,
  type Issued,
  type Place,
  type Stamp,
  type Tap,
  UNKNOWN_NUMBER,
  withEntry,
} from './taps.ts';

export interface PlaceTap<S extends Step = Step> extends Tap {
  barcode: string;
  step: S;
}

/** Additions to a line's log. A counter keeps its own until the server has taken them. */
export interface Entries<S extends Step = Step> {
  tickets: (Issued & Partial<Pick<Place, 'fromHome'>>)[];
  taps: PlaceTap<S>[];
  presses: Press[];
}

export const NO_ENTRIES: Entries<never> = { tickets: [], taps: [], presses: [] };

/** Enough for a few presses of Undo. */
const PRESSES_KEPT_A_CHAIR = 8;
/** Only a machine stuck in a loop reaches this. */
const MAX_TAPS_A_PLACE = 200;

export function joinEntries<S extends Step>(...all: Partial<Entries<S>>[]): Entries<S> {
  return {
    tickets: all.flatMap(({ tickets = [] }) => tickets),
    taps: all.flatMap(({ taps = [] }) => taps),
    presses: all.flatMap(({ presses = [] }) => presses),
  };
}

export function tapOn<S extends Step>(place: Place, step: S, stamp: Stamp, chair?: number): PlaceTap<S> {
  return { ...following(place.taps, stamp), barcode: place.barcode, step, ...(chair && { chair }) };
}

/** Takes back the place's last step. Null if that was not the staff's. */
export function undoOn(place: Place, stamp: Stamp): PlaceTap<StaffStep> | null {
  const last = undoableTap(place);
  return last && { ...tapOn(place, last.step, stamp), undoes: last.id };
}

function newPlace(line: Line, ticket: Entries['tickets'][number], nowMs: number): Place {
  return { fromHome: null, ...ticket, day: dayOf(line, ticket.issuedAtMs, nowMs), replaced: false, taps: [] };
}

/** A place for a ticket that another tablet issued offline, which stands in until that tablet is heard. */
export function unknownPlace(line: Line, barcode: string, atMs: number, nowMs: number = atMs): Place {
  return newPlace(
    line,
    { barcode, number: UNKNOWN_NUMBER, issuedAtMs: atMs, promise: null, party: null },
    nowMs,
  );
}

function withPress(presses: readonly Press[], press: Press): readonly Press[] {
  const all = withEntry(presses, press);
  const surplus = all.filter(({ chair }) => chair === press.chair).slice(0, -PRESSES_KEPT_A_CHAIR);
  return all.filter((kept) => !surplus.includes(kept));
}

function learnFrom(line: Line, changed: Iterable<Place>, nowMs: number): Line['experience'] {
  const stylists = Math.max(1, onDuty(line));
  let { experience } = line;
  for (const place of changed) {
    const { number, issuedAtMs: joinedAtMs, promise } = place;
    const { turnAtMs, startedAtMs, finishedAtMs } = progressOf(place, nowMs);
    const passage = {
      number,
      joinedAtMs,
      readyAtMs: readyAt(place, nowMs),
      turnAtMs,
      startedAtMs,
      finishedAtMs,
      promise,
    };
    if (number !== UNKNOWN_NUMBER) experience = learn(experience, passage, stylists);
  }
  return experience;
}

/** The line with these entries in its log. Any order of delivery, with any repeats, gives the same places and chairs. */
export function applyEntries<L extends Line>(line: L, entries: Partial<Entries>, nowMs: number): L {
  const places = new Map(line.places.map((place) => [place.barcode, place]));
  const changed = new Map<string, Place>();
  let { lastNumbers, presses } = line;
  function put(place: Place): void {
    if (nowMs >= place.day.endsAtMs + LATE_TAPS_MS) return;
    places.set(place.barcode, place);
    changed.set(place.barcode, place);
  }

  for (const ticket of entries.tickets ?? []) {
    const known = places.get(ticket.barcode);
    if (known?.number === ticket.number || known?.fromHome) continue;
    // A known barcode takes the number that was printed, as when the reply to an online issue was lost.
    const place = { ...known, ...newPlace(line, ticket, nowMs), taps: known?.taps ?? [] };
    if (place.day === line.day) lastNumbers = withNumberUsed(lastNumbers, place.number);
    put(place);
  }
  for (const { barcode, ...tap } of entries.taps ?? []) {
    const place = places.get(barcode) ?? unknownPlace(line, barcode, tap.atMs, nowMs);
    const taps = withEntry(place.taps, tap);
    if (taps !== place.taps && taps.length <= MAX_TAPS_A_PLACE) put({ ...place, taps });
  }
  for (const press of entries.presses ?? [])
    if (dayOf(line, press.atMs, nowMs) === line.day) presses = withPress(presses, press);

  const applied = { ...line, lastNumbers, presses, places: [...places.values()] };
  return { ...applied, experience: learnFrom(applied, changed.values(), nowMs) };
}

/** Those of `taps` that changed nothing in a line that they were applied to. */
export function unfitTaps<T extends Pick<PlaceTap, 'id' | 'barcode'>>(line: Line, taps: readonly T[]): T[] {
  const places = new Map(line.places.map((place) => [place.barcode, place]));
  return taps.filter(({ id, barcode }) => {
    const place = places.get(barcode);
    return !place?.taps.some((tap) => tap.id === id) || isUnfit(place, id);
  });
}

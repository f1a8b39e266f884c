import { type Entries, joinEntries, type PlaceTap, tapOn, undoOn, unknownPlace } from './entries.ts';
import { lastPressAt } from './presses.ts';
import { progressOf, stateOf, undoableTap } from './progress.ts';
import { isInLine, wasCut } from './states.ts';
import type { StaffStep } from './steps.ts';
import { type ChairAction, isOnTheWay, type Line, type Press, placesIn, servingOrder } from './store-line.ts';
import { following, type Place, type Stamp, UNKNOWN_NUMBER } from './taps.ts';

export interface Chair {
  number: number;
  /** `off` until its first press of the day. */
  state: 'off' | 'break' | 'free' | 'cutting';
  place: Place | null;
  /** What its Undo would take back. */
  lastPress: Press | null;
}

/** More than one only when two tablets worked a chair without hearing each other. The latest comes last. */
function cutsAt(line: Line, chair: number, nowMs: number): Place[] {
  return placesIn(line, ['cutting'], nowMs)
    .filter((place) => progressOf(place, nowMs).chair === chair)
    .sort((a, b) => progressOf(a, nowMs).sinceMs - progressOf(b, nowMs).sinceMs);
}

export function chairsOf(line: Line, nowMs: number): Chair[] {
  const count = Math.max(line.store.seats, ...line.presses.map(({ chair }) => chair));
  return Array.from({ length: count }, (_, index) => {
    const number = index + 1;
    const place = cutsAt(line, number, nowMs).at(-1) ?? null;
    const lastPress = lastPressAt(line, number);
    const idle = lastPress ? (lastPress.action === 'break' ? 'break' : 'free') : 'off';
    return { number, state: place ? 'cutting' : idle, place, lastPress };
  });
}

/** Whom Next would take. */
export function nextUp(line: Line, nowMs: number): Place | null {
  return servingOrder(line, nowMs).find((place) => !isOnTheWay(place, nowMs)) ?? null;
}

function pressAt(line: Line, chair: number, action: ChairAction, stamp: Stamp): Press {
  return {
    ...following(
      line.presses.filter((press) => press.chair === chair),
      stamp,
    ),
    chair,
    action,
  };
}

function changeOver(line: Line, press: Press, stamp: Stamp, taking: Place | null): Entries<StaffStep> {
  const cuts = cutsAt(line, press.chair, stamp.atMs).filter((place) => place !== taking);
  const taps: PlaceTap<StaffStep>[] = cuts.map((place) =>
    tapOn(
      place,
      press.action === 'not_here' && place === cuts.at(-1) ? 'not_here' : 'finish',
      stamp,
      press.chair,
    ),
  );
  if (taking) taps.push(tapOn(taking, 'start', stamp, press.chair));
  return joinEntries({ taps, presses: [press] });
}

/**
 * What a chair's button does. It is worked out where it is pressed, into taps on the places that the stylist saw,
 * so that the person whose number was called is the one in the log.
 */
export function pressChair(line: Line, chair: number, action: ChairAction, stamp: Stamp): Entries<StaffStep> {
  const takes = action === 'next' || action === 'not_here';
  return changeOver(
    line,
    pressAt(line, chair, action, stamp),
    stamp,
    takes ? nextUp(line, stamp.atMs) : null,
  );
}

/**
 * Next, for the holder of one ticket of this store, as when it is scanned. The line need not know it yet.
 * Null if that cut cannot start, or already has.
 */
export function startInChair(
  line: Line,
  chair: number,
  barcode: string,
  stamp: Stamp,
): Entries<StaffStep> | null {
  const known = line.places.find((place) => place.barcode === barcode);
  const state = known ? stateOf(known, stamp.atMs) : 'waiting';
  // A stand-in for an unheard ticket is never shown as waiting, but can be scanned again after an Undo.
  if (known?.number === UNKNOWN_NUMBER ? wasCut(state) : !isInLine(state)) return null;
  const place = known ?? unknownPlace(line, barcode, stamp.atMs);
  return changeOver(line, pressAt(line, chair, 'next', stamp), stamp, place);
}

/** Takes back the chair's last press, with each of its taps that is still the last on its place. */
export function undoChair(line: Line, chair: number, stamp: Stamp): Entries<StaffStep> {
  const last = lastPressAt(line, chair);
  if (!last) return joinEntries();
  const touched = line.places.filter((place) => undoableTap(place)?.id === last.id);
  return joinEntries({
    taps: touched.flatMap((place) => undoOn(place, stamp) ?? []),
    presses: [{ ...pressAt(line, chair, last.action, stamp), undoes: last.id }],
  });
}

import type { PlaceKind } from './check-in.ts';
import type { LineDay } from './line-day.ts';
import type { Step } from './steps.ts';
import type { WaitRange } from './wait-estimate.ts';

/** Who made a tap, and when. All that one press of a button does shares one stamp. */
export interface Stamp {
  id: string;
  atMs: number;
  /** Null for the customer, an operator or the server. */
  device: string | null;
}

export interface Logged extends Stamp {
  /** How many taps its maker knew of on the same place or chair. It orders those of one instant. */
  seen: number;
  /** Makes this an undo of the tap with that id. */
  undoes?: string;
}

/** For `undoes`, from a machine that keeps no ids: the last tap, if it was of this step. */
export const LAST_TAP = 'last';

export interface Tap extends Logged {
  step: Step;
  chair?: number;
}

/** What a place taken in the app has beyond one taken in the store. */
export interface FromHome {
  kind: PlaceKind;
  travelMinutes: number;
  /** When its holder said that they would arrive. */
  dueAtMs: number;
  booked: boolean;
}

/** A ticket as it was issued. */
export interface Issued {
  barcode: string;
  number: number;
  issuedAtMs: number;
  /** The wait that its holder was told on joining. */
  promise: WaitRange | null;
  /** The first number of its party, or null for someone alone. */
  party: number | null;
}

/** The number of a place that was scanned before its ticket was heard of. */
export const UNKNOWN_NUMBER = 0;

/** A place in a store's line. All that has happened to it is in its taps, in the order in which they were made. */
export interface Place extends Issued {
  day: LineDay;
  fromHome: FromHome | null;
  /** Its holder has checked in again, so nothing may bring it back into the line. */
  replaced: boolean;
  taps: readonly Tap[];
}

function inOrderMade(a: Logged, b: Logged): number {
  return a.atMs - b.atMs || a.seen - b.seen || (a.id < b.id ? -1 : 1);
}

/** The same log, whatever order its entries are heard in and however often. */
export function withEntry<T extends Logged>(log: readonly T[], entry: T): readonly T[] {
  return log.some(({ id }) => id === entry.id) ? log : [...log, entry].sort(inOrderMade);
}

/** Stamps an entry so that it follows all that its maker knows of, even if the clock has gone back. */
export function following(log: readonly Logged[], { id, atMs, device }: Stamp): Logged {
  const last = log.at(-1);
  const seen = Math.max(log.length, (last?.seen ?? -1) + 1);
  return { id, atMs: Math.max(atMs, last?.atMs ?? atMs), device, seen };
}

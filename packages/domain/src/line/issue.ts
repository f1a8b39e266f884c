import { readClock } from '../time/zone-clock.ts';
import { formatBarcode, parseBarcode } from '../visits/barcode.ts';

import { joiningWaits } from './line-waits.ts';
import { numberAfter, withNumberUsed } from './numbers.ts';
import { isTended, type Line } from './store-line.ts';
import type { Issued } from './taps.ts';
import type { WaitEstimate } from './wait-estimate.ts';

/** Twelve digits, so that a day's tickets cannot be guessed. `random` is from 0 up to 1, from a secure source. */
export function newBarcode({ store }: Line, random: number, nowMs: number): string {
  return formatBarcode(store.code, readClock(store.clock, nowMs).date, Math.floor(1e11 + random * 9e11));
}

/** Whether this is a barcode of the line's store, in the spelling under which it is kept. */
export function isOwnBarcode({ store }: Line, barcode: string): boolean {
  const parsed = parseBarcode(barcode);
  return parsed?.text === barcode && parsed.storeCode === store.code;
}

export interface Joining {
  /** One for each member of the party. */
  barcodes: readonly string[];
  series: number;
  /** When the party will be in the store, if not at once. */
  dueAtMs?: number;
  /** Each member's wait, if the caller has worked it out. */
  waits?: readonly WaitEstimate[];
}

/** A party's tickets, for the end of the line. Fewer than were asked for once the series is used up. */
export function issueTickets(line: Line, joining: Joining, nowMs: number): Issued[] {
  const { barcodes, series, dueAtMs } = joining;
  // Without word from a counter, the line says nothing about the wait. A counter's own series is such word.
  const tended = series > 0 || isTended(line, nowMs);
  const waits = tended ? (joining.waits ?? joiningWaits(line, barcodes.length, nowMs, dueAtMs)) : [];
  // A clock that went back must not put a newcomer ahead.
  const issuedAtMs = line.places.reduce(
    (latest, place) => (place.day.number === line.day.number ? Math.max(latest, place.issuedAtMs) : latest),
    nowMs,
  );
  const tickets: Issued[] = [];
  let { lastNumbers } = line;
  for (const [index, barcode] of barcodes.entries()) {
    const number = numberAfter(lastNumbers, series);
    if (number === null) break;
    lastNumbers = withNumberUsed(lastNumbers, number);
    const wait = waits[index];
    const party = barcodes.length > 1 ? (tickets[0]?.number ?? number) : null;
    tickets.push({
      barcode,
      number,
      issuedAtMs,
      party,
      promise: wait ? { low: wait.low, high: wait.high } : null,
    });
  }
  return tickets;
}

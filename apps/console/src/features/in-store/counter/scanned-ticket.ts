import { chairsOf } from '@salon/domain/line/chairs';
import { progressOf } from '@salon/domain/line/progress';
import { isInLine } from '@salon/domain/line/states';
import type { Line } from '@salon/domain/line/store-line';
import { readClock } from '@salon/domain/time/zone-clock';
import { parseBarcode } from '@salon/domain/visits/barcode';

export type Scan = { barcode: string } | { fault: 'notATicket' } | { fault: 'notInLine'; number: number };

/** A ticket of today that the line does not know may be another tablet's, issued offline. */
export function readScan(text: string, line: Line, nowMs: number): Scan {
  // A scanner set for another keyboard garbles the punctuation at the start of a QR code's link.
  const scanned = parseBarcode(text) ?? parseBarcode(text.slice(text.lastIndexOf('/') + 1));
  const place = line.places.find(({ barcode }) => barcode === scanned?.text);
  if (place)
    return isInLine(progressOf(place, nowMs).state)
      ? { barcode: place.barcode }
      : { fault: 'notInLine', number: place.number };
  const today = [line.day.date, readClock(line.store.clock, nowMs).date];
  const isOurs = scanned?.storeCode === line.store.code && today.includes(scanned.date);
  return isOurs ? { barcode: scanned.text } : { fault: 'notATicket' };
}

const LIKELIEST_FIRST = ['free', 'off', 'cutting', 'break'];

/** A scanner on a shared tablet does not say whose it is: an empty chair takes the cut, or else the one cutting longest. */
export function likeliestChair(line: Line, nowMs: number): number {
  const ranked = chairsOf(line, nowMs).map(({ number, state, place }) => ({
    number,
    rank: LIKELIEST_FIRST.indexOf(state),
    sinceMs: place ? progressOf(place, nowMs).sinceMs : 0,
  }));
  return ranked.sort((a, b) => a.rank - b.rank || a.sinceMs - b.sinceMs)[0]?.number ?? 1;
}

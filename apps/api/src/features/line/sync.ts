import type { CounterBatch, CounterSnapshot } from '@salon/contract/counter-line';
import { applyEntries, type Entries, unfitTaps } from '@salon/domain/line/entries';
import { isOwnBarcode } from '@salon/domain/line/issue';
import { seriesOf } from '@salon/domain/line/numbers';
import { CLOCK_SLACK_MS } from '@salon/domain/line/set-back';
import type { Line } from '@salon/domain/line/store-line';
import { iso } from '@salon/domain/time/dates';
import type { Device } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { changeLine, withBarcodes, write } from './change-line.ts';
import { readAsCounter } from './heartbeat.ts';
import { type StoreLine, withContact } from './store-line.ts';

function seriesHeldBy({ series }: StoreLine, deviceId: string): number {
  return series.indexOf(deviceId) + 1;
}

function withSeriesFor(line: StoreLine, deviceId: string): StoreLine {
  if (line.series.includes(deviceId)) return line;
  const free = line.series.indexOf(null);
  return { ...line, series: free < 0 ? [...line.series, deviceId] : line.series.with(free, deviceId) };
}

/** What of a batch this counter may add, as its own, and with no time far in the future. */
function entriesFrom(
  line: StoreLine,
  device: string,
  { tickets, taps, presses }: CounterBatch,
  nowMs: number,
): Entries {
  const believed = (atMs: number): number => (atMs > nowMs + CLOCK_SLACK_MS ? nowMs : atMs);
  const own = tickets.filter(
    ({ barcode, number }) =>
      line.store.active && isOwnBarcode(line, barcode) && seriesOf(number) === seriesHeldBy(line, device),
  );
  const known = new Set([...line.places, ...own].map(({ barcode }) => barcode));
  return {
    tickets: own.map((ticket) => ({ ...ticket, issuedAtMs: believed(ticket.issuedAtMs) })),
    taps: taps
      .filter(({ barcode }) => known.has(barcode) || (line.store.active && isOwnBarcode(line, barcode)))
      .map((tap) => ({ ...tap, atMs: believed(tap.atMs), device })),
    presses: presses.map((press) => ({ ...press, atMs: believed(press.atMs), device })),
  };
}

/** Leaves out all that is the server's alone: above all, whose account holds a place. */
function forCounter(line: StoreLine): Line {
  const { day, lastNumbers, stylists, paused, closure, contactAtMs, experience, presses, places } = line;
  const { code, hours, clock, seats, active, timesEditedAtMs } = line.store;
  return {
    ...{ day, lastNumbers, stylists, paused, closure, contactAtMs, experience, presses },
    store: { code, hours, clock, seats, active, timesEditedAtMs },
    places: places.map(({ barcode, number, party, issuedAtMs, promise, day, fromHome, replaced, taps }) => ({
      ...{ barcode, number, party, issuedAtMs, promise, day, fromHome, replaced, taps },
    })),
  };
}

function unfitOf(line: StoreLine, { tickets, taps }: CounterBatch): CounterSnapshot['unfit'] {
  const numbers = new Map(line.places.map(({ barcode, number }) => [barcode, number]));
  return [
    ...tickets
      .filter(({ barcode, number }) => numbers.get(barcode) !== number)
      .map(({ barcode, number }) => ({ id: null, barcode, number })),
    ...unfitTaps(line, taps).map(({ id, barcode }) => ({
      id,
      barcode,
      number: numbers.get(barcode) || null,
    })),
  ];
}

export async function sync(deps: Deps, device: Device, batch: CounterBatch): Promise<CounterSnapshot> {
  const { deviceId, storeCode } = device;
  const barcodes = [...batch.tickets, ...batch.taps].map(({ barcode }) => barcode);
  function handIn(stored: StoreLine, nowMs: number): StoreLine {
    const line = withSeriesFor(withContact(stored, nowMs), deviceId);
    return applyEntries(line, entriesFrom(line, deviceId, batch, nowMs), nowMs);
  }
  const read = barcodes.length + batch.presses.length === 0 ? await readAsCounter(deps, device) : undefined;
  const line = read?.series.includes(deviceId)
    ? read
    : await write(deps, storeCode, (writing) =>
        changeLine(writing, storeCode, handIn, withBarcodes(barcodes)),
      );
  return {
    version: line.version,
    asOf: iso(deps.clock.now()),
    deviceId,
    series: seriesHeldBy(line, deviceId),
    line: forCounter(line),
    unfit: unfitOf(line, batch),
  };
}

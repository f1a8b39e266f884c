import { Refusal } from '@salon/contract/errors';
import { chairsOf, pressChair, startInChair, undoChair } from '@salon/domain/line/chairs';
import { applyEntries, type Entries, NO_ENTRIES } from '@salon/domain/line/entries';
import { progressOf } from '@salon/domain/line/progress';
import { dayOf } from '@salon/domain/line/store-line';
import type { Stamp } from '@salon/domain/line/taps';
import { parseBarcode } from '@salon/domain/visits/barcode';
import { idempotent } from '../../db/idempotent.ts';
import type { Device } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { changeLine, withBarcodes, write } from './change-line.ts';
import { type StoreLine, stampNow, withContact } from './store-line.ts';

interface ChairRequest {
  chair: number;
  action: 'next' | 'not-here' | 'done' | 'break' | 'undo';
  at?: string;
  barcode?: string;
}

function startScanned(line: StoreLine, chair: number, barcode: string, stamp: Stamp): Entries {
  const place = line.places.find((each) => each.barcode === barcode);
  if (!place) throw new Refusal('not_found', 'This store has no such ticket');
  const { state, chair: seatedIn } = progressOf(place, stamp.atMs);
  // A scanner often reads a ticket twice.
  if (state === 'cutting' && seatedIn === chair) return NO_ENTRIES;
  const entries = startInChair(line, chair, barcode, stamp);
  if (!entries) throw new Refusal('conflict', `Ticket ${place.number} is ${state}`, { state });
  return entries;
}

/** For a machine. A counter's own page works its presses out itself, and hands in the taps. */
export function pressButton(
  deps: Deps,
  device: Device,
  request: ChairRequest,
  key: string | undefined,
): Promise<{ number: number | null }> {
  const { chair, action, at } = request;
  const barcode = request.barcode && parseBarcode(request.barcode)?.text;
  if (request.barcode !== undefined && (!barcode || action !== 'next'))
    throw new Refusal('barcode_invalid', 'Next takes a barcode written storeCode-yyyymmdd-number');

  function change(line: StoreLine, nowMs: number): StoreLine {
    const stamp = stampNow(at ? Math.min(Math.max(0, Date.parse(at)), nowMs) : nowMs, device.deviceId);
    if (dayOf(line, stamp.atMs, nowMs) !== line.day)
      throw new Refusal('conflict', "This press is from before today's line, so whom it meant is not known");
    const entries = barcode
      ? startScanned(line, chair, barcode, stamp)
      : action === 'undo'
        ? undoChair(line, chair, stamp)
        : pressChair(line, chair, action === 'not-here' ? 'not_here' : action, stamp);
    return applyEntries(withContact(line, nowMs), entries, nowMs);
  }

  return write(deps, device.storeCode, (writing) =>
    idempotent(writing.tx, { key, caller: device, request, nowMs: deps.clock.now() }, async () => {
      const line = await changeLine(
        writing,
        device.storeCode,
        change,
        withBarcodes(barcode ? [barcode] : []),
      );
      return { number: chairsOf(line, line.changedAtMs)[chair - 1]?.place?.number ?? null };
    }),
  );
}

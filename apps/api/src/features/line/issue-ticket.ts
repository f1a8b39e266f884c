import type { issueTicket, PrintedTicket } from '@salon/contract/counter';
import type { Reply } from '@salon/contract/endpoint';
import { Refusal } from '@salon/contract/errors';
import { whyCounterClosed, whyKioskClosed } from '@salon/domain/line/admission';

import { isOwnBarcode } from '@salon/domain/line/issue';

import { servingOrder } from '@salon/domain/line/store-line';
import { iso } from '@salon/domain/time/dates';
import { ticketUrl } from '@salon/domain/visits/barcode';
import { idempotent } from '../../db/idempotent.ts';
import type { Device } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { changeLine, withBarcodes, write } from './change-line.ts';
import {
  newBarcodes,
  requireAdmission,
  type StoreLine,
  type StorePlace,
  withContact,
  withTickets,
} from './store-line.ts';

interface Order {
  partySize: number;
  barcodes?: string[];
}

function admit(line: StoreLine, { kind }: Device, barcodes: readonly string[], nowMs: number): StoreLine {
  if (new Set(barcodes).size < barcodes.length || !barcodes.every((barcode) => isOwnBarcode(line, barcode)))
    throw new Refusal('invalid_request', "barcodes: Each must be a new one of this store's", {
      field: 'barcodes',
    });
  // The counter may have given up waiting for this reply, and handed in the same tickets as issued offline.
  const fresh = barcodes.filter((barcode) => !line.places.some((place) => place.barcode === barcode));
  requireAdmission((kind === 'counter' ? whyCounterClosed : whyKioskClosed)(line, fresh.length, nowMs));
  return withTickets(kind === 'counter' ? withContact(line, nowMs) : line, fresh, nowMs);
}

function print({ config, clock }: Deps, line: StoreLine, barcode: string): PrintedTicket {
  const place = line.places.find((each) => each.barcode === barcode) as StorePlace;
  return {
    number: place.number,
    barcode,
    url: ticketUrl(config.publicUrl, barcode),
    issuedAt: iso(place.issuedAtMs),
    ahead: Math.max(0, servingOrder(line, clock.now()).indexOf(place)),
    wait: place.promise,
  };
}

export function issueAtStore(
  deps: Deps,
  device: Device,
  order: Order,
  key: string | undefined,
): Promise<Reply<typeof issueTicket>> {
  if (order.barcodes && device.kind !== 'counter')
    throw new Refusal('forbidden', 'Only a counter may choose barcodes');
  const request = order.partySize === 1 && !order.barcodes ? 'issue ticket' : order;
  return write(deps, device.storeCode, (writing) =>
    idempotent(writing.tx, { key, caller: device, request, nowMs: deps.clock.now() }, async () => {
      let barcodes = order.barcodes ?? [];
      const change = (line: StoreLine, nowMs: number): StoreLine => {
        barcodes = order.barcodes ?? newBarcodes(line, order.partySize, nowMs);
        return admit(line, device, barcodes, nowMs);
      };
      const line = await changeLine(writing, device.storeCode, change, withBarcodes(barcodes));
      const tickets = barcodes.map((barcode) => print(deps, line, barcode));
      return { ...(tickets[0] as PrintedTicket), tickets };
    }),
  );
}

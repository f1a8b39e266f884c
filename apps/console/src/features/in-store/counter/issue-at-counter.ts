import type { Call } from '@salon/contract/client';
import { issueTicket } from '@salon/contract/counter';
import { isTemporary, Refusal } from '@salon/contract/errors';
import { whyCounterClosed } from '@salon/domain/line/admission';
import { issueTickets, newBarcode } from '@salon/domain/line/issue';
import { type Line, servingOrder } from '@salon/domain/line/store-line';
import { iso } from '@salon/domain/time/dates';
import { SECOND_MS } from '@salon/domain/time/duration';
import { serverNow } from '../../../data/clock.ts';
import { newRequestKey } from '../../../data/request-key.ts';
import type { ShownTicket } from '../TicketDialog.tsx';
import { type CounterLog, lineOf } from './counter-log.ts';

/** A customer is standing there, and the counter can manage alone. */
const PATIENCE_MS = 3 * SECOND_MS;

function secureRandom(): number {
  const [bits = 0n] = crypto.getRandomValues(new BigUint64Array(1));
  return Number(bits >> 11n) / 2 ** 53;
}

function issueAlone(log: CounterLog, barcode: string): ShownTicket {
  const nowMs = serverNow();
  const line = lineOf(log.saved(), nowMs) as Line;
  // The server may have issued it after all, and said so by another way than its reply.
  const heard = line.places.find((place) => place.barcode === barcode);
  const series = log.saved().snapshot?.series as number;
  const [ticket] = heard ? [heard] : issueTickets(line, { barcodes: [barcode], series }, nowMs);
  if (!ticket || whyCounterClosed(line, 1, nowMs))
    throw new Refusal('check_in_closed', 'No ticket can be issued');
  if (!heard) log.add({ tickets: [ticket] });
  const ahead = servingOrder(line, nowMs).filter((place) => place !== heard).length;
  return { number: ticket.number, barcode, issuedAt: iso(ticket.issuedAtMs), ahead, wait: ticket.promise };
}

/** The store's next number or, out of the server's reach, the next of this counter's own. The barcode is the same either way, so a lost reply cannot issue two. */
export async function issueAtCounter(
  api: Call,
  log: CounterLog,
  line: Line,
  offline: boolean,
): Promise<ShownTicket> {
  const barcode = newBarcode(line, secureRandom(), serverNow());
  if (offline) return issueAlone(log, barcode);
  try {
    return await api(issueTicket, {
      body: { barcodes: [barcode] },
      idempotencyKey: newRequestKey(),
      timeoutMs: PATIENCE_MS,
    });
  } catch (error) {
    if (isTemporary(error)) return issueAlone(log, barcode);
    throw error;
  }
}

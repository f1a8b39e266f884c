import type { Ticket } from '@salon/contract/tickets';
import { iso } from '@salon/domain/time/dates';
import { expiresAtMs, opensAtMs, ticketState } from '@salon/domain/visits/ticket';
import type { TicketRow } from './schema.ts';

export function presentTicket(
  ticket: TicketRow,
  store: { code: string; name: string },
  nowMs: number,
): Ticket {
  const { id, barcode, childAgeBand, scannedAt: scannedAtMs, answeredAt: answeredAtMs } = ticket;
  return {
    id,
    state: ticketState({ scannedAtMs, answeredAtMs }, nowMs),
    barcode,
    storeCode: store.code,
    storeName: store.name,
    forChild: childAgeBand !== null,
    childAgeBand,
    scannedAt: iso(scannedAtMs),
    opensAt: iso(opensAtMs(scannedAtMs)),
    expiresAt: iso(expiresAtMs(scannedAtMs)),
    answeredAt: answeredAtMs === null ? null : iso(answeredAtMs),
  };
}

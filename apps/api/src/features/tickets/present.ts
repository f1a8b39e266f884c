import type { Ticket } from '@salon/contract/tickets';
import type { ChildAgeBand } from '@salon/domain/people/profile';
import { iso } from '@salon/domain/time/dates';
import { expiresAtMs, opensAtMs, type TicketTimes, ticketState } from '@salon/domain/visits/ticket';

export interface TicketRecord extends TicketTimes {
  id: string;
  barcode: string;
  storeCode: string;
  storeName: string;
  childAgeBand: ChildAgeBand | null;
}

export function presentTicket(ticket: TicketRecord, nowMs: number): Ticket {
  const { id, barcode, storeCode, storeName, childAgeBand, scannedAtMs, answeredAtMs } = ticket;
  return {
    id,
    state: ticketState(ticket, nowMs),
    barcode,
    storeCode,
    storeName,
    forChild: childAgeBand !== null,
    childAgeBand,
    scannedAt: iso(scannedAtMs),
    opensAt: iso(opensAtMs(scannedAtMs)),
    expiresAt: iso(expiresAtMs(scannedAtMs)),
    answeredAt: answeredAtMs === null ? null : iso(answeredAtMs),
  };
}

import type { Ticket } from '@salon/contract/tickets';
import type { TicketTimes } from '@salon/domain/visits/ticket';

export function timesOf({ scannedAt, answeredAt }: Ticket): TicketTimes {
  return { scannedAtMs: Date.parse(scannedAt), answeredAtMs: answeredAt ? Date.parse(answeredAt) : null };
}

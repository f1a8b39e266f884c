import { listTickets, type Ticket } from '@salon/contract/tickets';
import { SECOND_MS } from '@salon/domain/time/duration';
import { ticketState } from '@salon/domain/visits/ticket';
import type { UseQueryResult } from '@tanstack/react-query';
import { useNow } from '../../data/clock';
import { useApiQuery } from '../../data/queries';
import { useSession } from '../account/session';
import { timesOf } from './ticket-times';
import { useKeptAnswers } from './unsent';

export function useTickets(): UseQueryResult<{ tickets: Ticket[] }> {
  return useApiQuery(listTickets, undefined, { enabled: useSession().status === 'signed-in' });
}

/** Those whose survey can be played now, in the order of their visits. */
export function useOpenTickets(): Ticket[] {
  const nowMs = useNow(10 * SECOND_MS);
  const answered = useKeptAnswers();
  const signedIn = useSession().status === 'signed-in';
  const tickets = useTickets().data?.tickets ?? [];
  const isOpen = (ticket: Ticket): boolean =>
    ticketState(timesOf(ticket), nowMs) === 'open' && !answered.includes(ticket.id);
  return signedIn ? tickets.filter(isOpen).reverse() : [];
}

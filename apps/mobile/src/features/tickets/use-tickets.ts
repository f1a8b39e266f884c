import { listTickets, type Ticket } from '@salon/contract/tickets';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../data/queries';
import { useSession } from '../account/session';

export function useTickets(): UseQueryResult<{ tickets: Ticket[] }> {
  return useApiQuery(listTickets, undefined, { enabled: useSession().status === 'signed-in' });
}

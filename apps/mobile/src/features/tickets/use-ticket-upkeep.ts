import { SECOND_MS } from '@salon/domain/time/duration';
import { useEffect, useRef } from 'react';
import { onForeground, onReconnect } from '../../data/online';
import { useSession } from '../account/session';
import { useStoreNamer } from '../stores/use-stores';
import { cancelSurveyAlert, scheduleSurveyAlert } from './survey-alert';
import { sendUnsent, useUnsent } from './unsent';
import { useTickets } from './use-tickets';

const RETRY_MS = 15 * SECOND_MS;

function retry(): void {
  sendUnsent().catch(console.warn);
}

function useResending(): void {
  const { user } = useSession();
  const waiting = useUnsent().some(({ refused }) => !refused);
  useEffect(() => {
    if (!user || !waiting) return;
    retry();
    const timer = setInterval(retry, RETRY_MS);
    const stops = [onReconnect(retry), onForeground(retry), () => clearInterval(timer)];
    return () => {
      for (const stop of stops) stop();
    };
  }, [user, waiting]);
}

/** A ticket may also come from a check-in or another device, and be answered there or undone at the counter. */
function useSurveyAlerts(): void {
  const tickets = useTickets().data?.tickets;
  const nameStore = useStoreNamer(tickets !== undefined);
  const unanswered = useRef<string[]>([]);
  useEffect(() => {
    if (!tickets) return;
    const live = tickets.filter(({ state }) => state === 'waiting' || state === 'open');
    for (const id of unanswered.current) if (!live.some((ticket) => ticket.id === id)) cancelSurveyAlert(id);
    for (const ticket of live) scheduleSurveyAlert(ticket, nameStore).catch(console.warn);
    unanswered.current = live.map(({ id }) => id);
  }, [tickets, nameStore]);
}

/** Whatever screen is open: sends what is waiting on the device, and keeps an alert scheduled for each survey. */
export function useTicketUpkeep(): void {
  useResending();
  useSurveyAlerts();
}

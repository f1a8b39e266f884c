import type { Call } from '@salon/contract/client';
import { issueTicket } from '@salon/contract/counter';
import { isTemporary } from '@salon/contract/errors';
import { MINUTE_MS, SECOND_MS } from '@salon/domain/time/duration';
import { useRef, useState } from 'react';
import { newRequestKey } from '../../../data/request-key.ts';
import type { ShownTicket } from '../TicketDialog.tsx';
import { usePassing } from '../use-passing.ts';

/** After this, a ticket whose reply was lost may have been called already, and is not worth handing over. */
const RETRY_WINDOW_MS = 2 * MINUTE_MS;
const FAILURE_SHOWN_MS = 20 * SECOND_MS;

interface TicketIssue {
  tickets: ShownTicket[] | undefined;
  failed: boolean;
  busy: boolean;
  issue: (partySize: number) => Promise<void>;
  clear: () => void;
}

/** A tap after a lost reply repeats the same request, and so gets the tickets that were already issued. */
export function useTicketIssue(api: Call): TicketIssue {
  const [tickets, setTickets] = useState<ShownTicket[]>();
  const [busy, setBusy] = useState(false);
  const [failed = false, setFailed] = usePassing<boolean>(FAILURE_SHOWN_MS);
  const unanswered = useRef<{ key: string; partySize: number; untilMs: number }>(undefined);

  async function issue(partySize: number): Promise<void> {
    if (unanswered.current?.partySize !== partySize || unanswered.current.untilMs < Date.now())
      unanswered.current = { key: newRequestKey(), partySize, untilMs: Date.now() + RETRY_WINDOW_MS };
    setBusy(true);
    setFailed(false);
    try {
      setTickets(
        (await api(issueTicket, { body: { partySize }, idempotencyKey: unanswered.current.key })).tickets,
      );
      unanswered.current = undefined;
    } catch (error) {
      setFailed(true);
      if (!isTemporary(error)) unanswered.current = undefined;
    }
    setBusy(false);
  }

  return { tickets, failed, busy, issue, clear: () => setTickets(undefined) };
}

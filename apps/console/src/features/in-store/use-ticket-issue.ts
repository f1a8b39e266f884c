import type { Call } from '@salon/contract/client';
import { issueTicket, type PrintedTicket } from '@salon/contract/counter';
import { isTemporary } from '@salon/contract/errors';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { useCallback, useRef, useState } from 'react';
import { newRequestKey } from '../../data/request-key.ts';

/** After this, a ticket whose reply was lost may have been called already, and is not worth handing over. */
const RETRY_WINDOW_MS = 2 * MINUTE_MS;

interface Issue {
  ticket?: PrintedTicket;
  error?: unknown;
  busy?: boolean;
}

export interface TicketIssue extends Issue {
  issue: () => Promise<void>;
  clear: () => void;
}

/** A tap after a lost reply repeats the same request, and so gets the ticket that was already issued. */
export function useTicketIssue(api: Call): TicketIssue {
  const [state, setState] = useState<Issue>({});
  const unanswered = useRef<{ key: string; untilMs: number }>(undefined);

  async function issue(): Promise<void> {
    if (!unanswered.current || unanswered.current.untilMs < Date.now())
      unanswered.current = { key: newRequestKey(), untilMs: Date.now() + RETRY_WINDOW_MS };
    setState({ busy: true });
    try {
      setState({ ticket: await api(issueTicket, { idempotencyKey: unanswered.current.key }) });
    } catch (error) {
      setState({ error });
      if (isTemporary(error)) return;
    }
    unanswered.current = undefined;
  }

  return { ...state, issue, clear: useCallback(() => setState({}), []) };
}

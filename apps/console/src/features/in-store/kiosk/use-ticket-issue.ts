import type { Call } from '@salon/contract/client';
import { issueTicket } from '@salon/contract/counter';
import { MINUTE_MS, SECOND_MS } from '@salon/domain/time/duration';
import { useRef, useState } from 'react';
import { type Writer, writerOn } from '../../../data/writer.ts';
import type { ShownTicket } from '../TicketDialog.tsx';
import { usePassing } from '../use-passing.ts';

/** After this, a ticket whose reply was lost may have been called already, and is not worth handing over. */
const RETRY_WINDOW_MS = 2 * MINUTE_MS;
/** For each of the writer's tries. */
const PATIENCE_MS = 4 * SECOND_MS;
const FAILURE_SHOWN_MS = 20 * SECOND_MS;

interface TicketIssue {
  tickets: ShownTicket[] | undefined;
  failed: boolean;
  busy: boolean;
  issue: (partySize: number) => Promise<void>;
  clear: () => void;
}

/** A try after a lost reply repeats the same request, and so gets the tickets that were already issued. */
export function useTicketIssue(api: Call): TicketIssue {
  const [tickets, setTickets] = useState<ShownTicket[]>();
  const [busy, setBusy] = useState(false);
  const [failed = false, setFailed] = usePassing<boolean>(FAILURE_SHOWN_MS);
  const writer = useRef<{ write: Writer<typeof issueTicket>; untilMs: number }>(undefined);

  async function issue(partySize: number): Promise<void> {
    const write =
      writer.current && Date.now() < writer.current.untilMs
        ? writer.current.write
        : writerOn(api, issueTicket);
    writer.current = { write, untilMs: Date.now() + RETRY_WINDOW_MS };
    setBusy(true);
    setFailed(false);
    await write({ body: { partySize }, timeoutMs: PATIENCE_MS }).then(
      (reply) => setTickets(reply.tickets),
      () => setFailed(true),
    );
    setBusy(false);
  }

  return { tickets, failed, busy, issue, clear: () => setTickets(undefined) };
}

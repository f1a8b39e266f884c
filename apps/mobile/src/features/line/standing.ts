import type { PublicLine } from '@salon/contract/queue';
import { hasEnded, type PlaceState } from '@salon/domain/line/place';
import { isNoWait, type WaitRange } from '@salon/domain/line/wait-estimate';
import type { Strings } from '@salon/frontend/strings';
import type { queueStrings } from '../../strings/queue';

export interface Standing {
  state: PlaceState;
  ahead?: number;
  wait?: WaitRange | null;
  heldUntilMs?: number;
}

interface Ticket {
  day: number;
  number: number;
  state: PlaceState;
}

function findIn(line: PublicLine, { day, number }: Ticket): Standing | undefined {
  if (line.day !== day) return undefined;
  const ahead = line.waiting.findIndex((entry) => entry.number === number);
  const waiting = line.waiting[ahead];
  if (waiting) return { state: waiting.called ? 'called' : 'waiting', ahead, wait: waiting.wait };
  const held = line.held.find((entry) => entry.number === number);
  if (held) return { state: 'held', heldUntilMs: Date.parse(held.until) };
  return line.cutting.includes(number) ? { state: 'cutting' } : undefined;
}

/** Where a ticket stands: by the live line while it is in it, and otherwise as the server last said. */
export function standingOf(ticket: Ticket, line: PublicLine | undefined): Standing {
  return (line && findIn(line, ticket)) ?? { state: ticket.state };
}

/** The line shows something else than the ticket's last known state. Only the server can say how a ticket ended. */
export function isOutdated(ticket: Ticket, line: PublicLine): boolean {
  const live = findIn(line, ticket);
  return live ? live.state !== ticket.state : !hasEnded(ticket.state);
}

export function waitText(wait: WaitRange, t: Strings<typeof queueStrings>): string {
  return isNoWait(wait) ? t.noWait : t.minutes(wait.low, wait.high);
}

export function standingText({ state, ahead }: Standing, t: Strings<typeof queueStrings>): string {
  return state === 'waiting' && ahead === 0 ? t.next : t[state];
}

import {
  type CounterStep,
  changedAt,
  HOLD_MS,
  type PlaceState,
  stateOf,
  undoableStep,
} from '@salon/domain/line/place';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { Undo2, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { counterStrings } from '../../../strings/in-store.ts';
import { useStrings } from '../../../strings/language.ts';
import type { RunningCounter, ShownTicket } from './use-counter.ts';

/** The usual next step comes last, at the row's end. */
const OFFERED: Partial<Record<PlaceState, CounterStep[]>> = {
  waiting: ['start', 'call'],
  called: ['absent', 'start'],
  held: ['arrive'],
  cutting: ['finish'],
};

interface Props {
  ticket: ShownTicket;
  nowMs: number;
  /** The row that the line is waiting on. */
  leading: boolean;
  onTap: RunningCounter['tap'];
}

export function TicketRow({ ticket, nowMs, leading, onTap }: Props): ReactNode {
  const t = useStrings(counterStrings);
  const { number, checkIn } = ticket;
  const state = stateOf(ticket);
  const undoable = undoableStep(ticket);
  const steps = OFFERED[state] ?? [];
  const minutes = Math.max(0, Math.floor((nowMs - changedAt(ticket)) / MINUTE_MS));

  function status(): string {
    if (state === 'waiting') return undoable === 'arrive' ? t.returned : t.waiting(minutes);
    if (state === 'held') return t.held(Math.max(0, HOLD_MS / MINUTE_MS - minutes));
    return state === 'cutting' ? t.cutting(minutes) : t[state];
  }

  const others = checkIn?.party.filter((other) => other !== number) ?? [];
  const notes = checkIn && [
    t.app,
    checkIn.kind === 'child' && t.child,
    others.length > 0 && t.party(others.join(', ')),
    state === 'waiting' && checkIn.travelMinutes > 0 && t.away(checkIn.travelMinutes),
  ];
  return (
    <li className="row" data-state={state}>
      <span className="row-number">{number}</span>
      <span className="row-status">
        {status()}
        {notes && <small>{notes.filter(Boolean).join(' · ')}</small>}
      </span>
      <span className="row-buttons">
        {undoable ? (
          <button
            type="button"
            className="quiet"
            aria-label={`${t.undo}: ${t[undoable]} ${number}`}
            onClick={() => onTap(number, undoable, true)}
          >
            <Undo2 size={18} />
            {t.undo}
          </button>
        ) : (
          state === 'waiting' && (
            <button
              type="button"
              className="quiet"
              aria-label={`${t.remove} ${number}`}
              onClick={() => onTap(number, 'remove', false)}
            >
              <X size={18} />
              {t.remove}
            </button>
          )
        )}
        {steps.map((step) => (
          <button
            key={step}
            type="button"
            className={step !== steps.at(-1) ? undefined : leading ? 'next-step primary' : 'next-step'}
            aria-label={`${t[step]} ${number}`}
            onClick={() => onTap(number, step, false)}
          >
            {t[step]}
          </button>
        ))}
      </span>
    </li>
  );
}

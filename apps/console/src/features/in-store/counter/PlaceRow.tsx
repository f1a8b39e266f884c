import { HOLD_MS, progressOf, undoableTap } from '@salon/domain/line/progress';
import { isInLine, type PlaceState } from '@salon/domain/line/states';
import type { CounterStep } from '@salon/domain/line/steps';
import type { Place } from '@salon/domain/line/taps';
import { MINUTE_MS } from '@salon/domain/time/duration';
import type { Formats } from '@salon/frontend/formats';
import { House, Undo2, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { counterStrings } from '../../../strings/in-store.ts';
import { useStrings } from '../../../strings/language.ts';
import { minutesSince, numberText } from './wording.ts';

/** The usual next step comes last, at the row's end. */
const OFFERED: Partial<Record<PlaceState, CounterStep[]>> = {
  waiting: ['call', 'start'],
  called: ['absent', 'start'],
  held: ['arrive'],
  cutting: ['finish'],
};

export interface RowProps {
  nowMs: number;
  format: Formats;
  onStep: (place: Place, step: CounterStep) => void;
  onUndo: (place: Place) => void;
}

interface Props extends RowProps {
  place: Place;
  /** The numbers of the rest of its party. */
  companions: number[];
}

export function PlaceRow({ place, companions, nowMs, format, onStep, onUndo }: Props): ReactNode {
  const t = useStrings(counterStrings);
  const { fromHome } = place;
  const { state, sinceMs, here, returnedAtMs, ending } = progressOf(place, nowMs);
  const number = numberText(place.number);
  const undoable = undoableTap(place);
  const expected = state === 'waiting' && !here && fromHome;
  const steps: CounterStep[] = [...(expected ? ['arrive' as const] : []), ...(OFFERED[state] ?? [])];

  function status(): string {
    const minutes = minutesSince(sinceMs, nowMs);
    if (expected) return t.due(format.time(expected.dueAtMs));
    if (state === 'waiting')
      return returnedAtMs ? t.returned : t.waiting(minutesSince(place.issuedAtMs, nowMs));
    if (state === 'held') return t.held(Math.max(0, HOLD_MS / MINUTE_MS - minutes));
    if (state === 'cutting') return t.cutting(minutes);
    return state === 'done' ? t.finished : ending === 'gave_up' ? t.gaveUp : t[state];
  }

  const notes = [
    fromHome && (fromHome.booked ? t.booked : t.app),
    fromHome && here && isInLine(state) && t.here,
    fromHome?.kind === 'child' && t.child,
    companions.length > 0 && t.party(companions.join(', ')),
  ].filter(Boolean);
  return (
    <li className="row" data-state={expected ? 'expected' : state}>
      {isInLine(state) && (
        <button
          type="button"
          className="quiet"
          aria-label={`${t.remove} ${number}`}
          onClick={() => onStep(place, 'remove')}
        >
          <X size={18} />
          {t.remove}
        </button>
      )}
      <span className="row-number">{number}</span>
      <span className="row-status">
        {status()}
        <small>
          {fromHome && <House size={13} />}
          {notes.join(' · ')}
        </small>
      </span>
      <span className="row-buttons">
        {undoable && (
          <button
            type="button"
            className="quiet"
            aria-label={`${t.undo}: ${t[undoable.step]} ${number}`}
            onClick={() => onUndo(place)}
          >
            <Undo2 size={18} />
            {t.undo}
          </button>
        )}
        {steps.map((step) => (
          <button
            key={step}
            type="button"
            aria-label={`${t[step]} ${number}`}
            onClick={() => onStep(place, step)}
          >
            {t[step]}
          </button>
        ))}
      </span>
    </li>
  );
}

import { type Chair, pressChair, undoChair } from '@salon/domain/line/chairs';
import { progressOf } from '@salon/domain/line/progress';
import type { ChairAction } from '@salon/domain/line/store-line';
import type { Place } from '@salon/domain/line/taps';
import { Undo2 } from 'lucide-react';
import { type MouseEvent, type ReactNode, useId, useRef } from 'react';
import { counterStrings, inStoreStrings } from '../../../strings/in-store.ts';
import { useStrings } from '../../../strings/language.ts';
import type { Act } from './use-counter.ts';
import { minutesSince, numberText } from './wording.ts';

const DOUBLE_TAP_MS = 500;

interface Props {
  chair: Chair;
  /** Whom Next would take. */
  nextUp: Place | null;
  nowMs: number;
  act: Act;
}

export function ChairSlip({
  chair: { number, state, place, lastPress },
  nextUp,
  nowMs,
  act,
}: Props): ReactNode {
  const t = useStrings(counterStrings);
  const name = useStrings(inStoreStrings).chair(number);
  const nextUpId = useId();
  const nextTappedAtMs = useRef(-Infinity);
  const press = (action: ChairAction) => (): void =>
    act((line, stamp) => pressChair(line, number, action, stamp));

  // Next is so large that the two taps of a double tap can land a hand's width apart.
  function next({ detail, timeStamp }: MouseEvent): void {
    if (detail > 0 && timeStamp - nextTappedAtMs.current < DOUBLE_TAP_MS) return;
    nextTappedAtMs.current = timeStamp;
    press('next')();
  }

  return (
    <section aria-label={name} className="chair" data-state={state}>
      <header>
        <h2 className="label">{name}</h2>
        {place && <span>{t.cutting(minutesSince(progressOf(place, nowMs).sinceMs, nowMs))}</span>}
      </header>
      <p className="chair-number" aria-live="polite">
        {place ? (
          numberText(place.number)
        ) : (
          <small>{state === 'break' ? t.onBreak : state === 'off' ? t.off : t.free}</small>
        )}
      </p>
      <button
        type="button"
        className={nextUp ? 'chair-next primary' : 'chair-next'}
        aria-describedby={nextUpId}
        onClick={next}
      >
        {t.next}
        <small id={nextUpId} aria-hidden>
          {nextUp ? t.takes(nextUp.number) : t.nobodyToCall}
        </small>
      </button>
      <button type="button" disabled={!place} onClick={press('not_here')}>
        {t.not_here}
      </button>
      <button type="button" disabled={!place} onClick={press('done')}>
        {t.done}
      </button>
      <button
        type="button"
        disabled={!lastPress}
        onClick={() => act((line, stamp) => undoChair(line, number, stamp))}
      >
        <Undo2 size={18} />
        {t.undo}
      </button>
      <button type="button" disabled={state === 'break' || state === 'off'} onClick={press('break')}>
        {t.break}
      </button>
    </section>
  );
}

import { isTemporary } from '@salon/contract/errors';
import { admissionEndsAt } from '@salon/domain/stores/opening-hours';
import type { Formats } from '@salon/frontend/formats';
import type { ReactNode } from 'react';
import { closingStrings, counterStrings, inStoreStrings } from '../../../strings/in-store.ts';
import { useLanguage, useStrings } from '../../../strings/language.ts';
import { CLOSURE_PHRASES, sayIn } from '../../../strings/phrases.ts';
import { describeError } from '../../../strings/refusals.ts';
import { countOf } from './counter-log.ts';
import type { RunningCounter } from './use-counter.ts';
import { numberText } from './wording.ts';

interface Props {
  counter: RunningCounter;
  format: Formats;
  /** What became of the latest scan or call. */
  note: string | undefined;
}

/** They come and go at the bottom, where they move no button from under a finger. */
export function Callouts({ counter, format, note }: Props): ReactNode {
  const t = useStrings(counterStrings);
  const shared = useStrings(inStoreStrings);
  const closing = useStrings(closingStrings);
  const language = useLanguage();
  const { line, nowMs, failure, unsent, unfit, log } = counter;
  const admissionEndsAtMs = line && admissionEndsAt(line.store, nowMs, 2);

  function admission(): string | undefined {
    if (line?.store.active === false) return t.deactivated;
    if (line?.closure) return closing.closed(sayIn(CLOSURE_PHRASES, language)(line.closure.reason));
    if (admissionEndsAtMs && admissionEndsAtMs <= nowMs)
      return t.admissionEnded(format.time(admissionEndsAtMs));
    return line?.paused ? shared.paused : undefined;
  }

  function connection(): string | undefined {
    if (failure === undefined) return undefined;
    if (!isTemporary(failure)) return describeError(failure, language);
    return countOf(unsent) > 0 ? t.unsent(countOf(unsent)) : t.offline;
  }

  return (
    <footer role="status">
      {[...new Set([admission(), connection(), note])].map((text) => text && <p key={text}>{text}</p>)}
      {unfit.length > 0 && (
        <p>
          {t.unfit([...new Set(unfit)].map(numberText).join(', '))}
          <button type="button" onClick={log.dismissUnfit}>
            {t.ok}
          </button>
        </p>
      )}
    </footer>
  );
}

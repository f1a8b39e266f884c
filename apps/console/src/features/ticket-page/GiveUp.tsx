/** @jsxImportSource preact */
import type { CardLanguage } from '@salon/domain/charts/card-languages';
import type { ComponentChildren } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { sayIn } from '../../strings/phrases.ts';
import { TICKET_PHRASES } from '../../strings/ticket-phrases.ts';

interface Props {
  language: CardLanguage;
  onGiveUp: () => Promise<void>;
}

export function GiveUp({ language, onGiveUp }: Props): ComponentChildren {
  const say = sayIn(TICKET_PHRASES, language);
  const dialog = useRef<HTMLDialogElement>(null);
  const [state, setState] = useState<'sending' | 'failed'>();

  function confirm(): void {
    setState('sending');
    onGiveUp().then(
      () => dialog.current?.close(),
      () => setState('failed'),
    );
  }

  return (
    <>
      <button type="button" className="quiet" onClick={() => dialog.current?.showModal()}>
        {say('giveUp')}
      </button>
      <dialog ref={dialog} aria-label={say('giveUp')} onClose={() => setState(undefined)}>
        <div className="stack">
          <p>{say('giveUpQuestion')}</p>
          {state === 'failed' && (
            <p role="alert" className="danger">
              {say('notGivenUp')}
            </p>
          )}
          <button type="button" onClick={() => dialog.current?.close()}>
            {say('keep')}
          </button>
          <button type="button" className="danger" disabled={state === 'sending'} onClick={confirm}>
            {say('giveUp')}
          </button>
        </div>
      </dialog>
    </>
  );
}

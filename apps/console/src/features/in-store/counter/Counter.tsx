import { updateCounter } from '@salon/contract/counter';
import { MAX_STYLISTS } from '@salon/domain/line/line';
import { changedAt, hasEnded, servingOrder, stateOf } from '@salon/domain/line/place';
import { SECOND_MS } from '@salon/domain/time/duration';
import { type ReactNode, useState } from 'react';
import { useNow } from '../../../data/clock.ts';
import { counterStrings, inStoreStrings } from '../../../strings/in-store.ts';
import { useLanguage, useStrings } from '../../../strings/language.ts';
import { describeError } from '../../../strings/refusals.ts';
import { LanguageButton } from '../LanguageButton.tsx';
import type { DeviceProps } from '../mount-device.tsx';
import { TicketDialog } from '../TicketDialog.tsx';
import { useLine } from '../use-line.ts';
import { useTicketIssue } from '../use-ticket-issue.ts';
import { Wait } from '../Wait.tsx';
import { TicketRow } from './TicketRow.tsx';
import { type ShownTicket, useCounter } from './use-counter.ts';
import { VoucherDialog } from './VoucherDialog.tsx';

const ENDED_SHOWN = 4;
const STYLIST_COUNTS = Array.from({ length: MAX_STYLISTS }, (_, index) => index + 1);

export function Counter({ api, device }: DeviceProps): ReactNode {
  const t = useStrings(counterStrings);
  const shared = useStrings(inStoreStrings);
  const language = useLanguage();
  const nowMs = useNow(10 * SECOND_MS);
  const { line } = useLine(api, device.storeCode);
  const counter = useCounter(api, device.storeCode, line?.version);
  const issuing = useTicketIssue(api);
  const [redeeming, setRedeeming] = useState(false);
  const [settingError, setSettingError] = useState<unknown>();

  const { queue, tickets } = counter;
  const waiting = servingOrder(tickets);
  const held = tickets.filter((ticket) => stateOf(ticket) === 'held');
  const cutting = tickets.filter((ticket) => stateOf(ticket) === 'cutting');
  const ended = tickets
    .filter((ticket) => hasEnded(stateOf(ticket)))
    .sort((a, b) => changedAt(b) - changedAt(a));
  const error = settingError ?? issuing.error;

  function update(body: { stylists?: number; paused?: boolean }): void {
    setSettingError(undefined);
    api(updateCounter, { body }).then(counter.showQueue, setSettingError);
  }

  function list(title: string, shown: ShownTicket[], whenEmpty?: string): ReactNode {
    if (shown.length === 0 && !whenEmpty) return null;
    return (
      <section aria-label={title} className="stack tight">
        <h2 className="label">{title}</h2>
        <ol className="rows">
          {shown.map((ticket) => (
            <TicketRow
              key={ticket.number}
              ticket={ticket}
              nowMs={nowMs}
              leading={ticket === waiting[0]}
              onTap={counter.tap}
            />
          ))}
          {shown.length === 0 && <li className="row empty">{queue ? whenEmpty : shared.connecting}</li>}
        </ol>
      </section>
    );
  }

  return (
    <>
      <main className="counter">
        <header>
          <h1>{device.storeName}</h1>
          <p className="summary">
            {shared.waitingCount(waiting.length + held.length)}
            {line?.wait && !counter.offline && (
              <>
                {' · '}
                <Wait wait={line.wait} />
              </>
            )}
          </p>
          <LanguageButton />
        </header>
        <fieldset className="tools" disabled={!queue}>
          <label>
            {t.stylists}
            <select
              value={queue?.stylists ?? 1}
              onChange={(event) => update({ stylists: Number(event.target.value) })}
            >
              {STYLIST_COUNTS.map((count) => (
                <option key={count}>{count}</option>
              ))}
            </select>
          </label>
          <button type="button" onClick={() => update({ paused: !queue?.paused })}>
            {queue?.paused ? t.resume : t.pause}
          </button>
          <button type="button" onClick={() => setRedeeming(true)}>
            {t.voucher}
          </button>
          <button type="button" disabled={issuing.busy} onClick={issuing.issue}>
            {t.newTicket}
          </button>
        </fieldset>
        <div className="stack">{list(t.line, waiting, t.nobodyWaiting)}</div>
        <div className="stack">
          {list(t.inChair, cutting, t.nobodyInChair)}
          {list(shared.onHold, held)}
          {list(t.ended, ended.slice(0, ENDED_SHOWN))}
        </div>
        <footer role="status">
          {queue?.paused && <p>{shared.paused}</p>}
          {counter.offline && <p>{counter.unsent > 0 ? t.unsent(counter.unsent) : shared.offline}</p>}
          {counter.refusedNumber !== undefined && <p>{t.refused(counter.refusedNumber)}</p>}
          {error !== undefined && <p>{describeError(error, language)}</p>}
        </footer>
      </main>
      {issuing.ticket && <TicketDialog ticket={issuing.ticket} device={device} onClose={issuing.clear} />}
      {redeeming && <VoucherDialog api={api} onClose={() => setRedeeming(false)} />}
    </>
  );
}

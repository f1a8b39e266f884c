import type { Call } from '@salon/contract/client';
import { closeCounter, reopenCounter, updateCounter } from '@salon/contract/counter';
import { workingChairs } from '@salon/domain/line/presses';
import { type Line, liveCount, MAX_CHAIRS } from '@salon/domain/line/store-line';
import type { Formats } from '@salon/frontend/formats';
import { type ReactNode, useState } from 'react';
import { closingStrings, counterStrings } from '../../../strings/in-store.ts';
import { useStrings } from '../../../strings/language.ts';
import { voucherStrings } from '../../../strings/vouchers.ts';
import { CloseNowDialog } from './CloseNowDialog.tsx';
import { VoucherDialog } from './VoucherDialog.tsx';

const STYLIST_COUNTS = Array.from({ length: MAX_CHAIRS }, (_, index) => index + 1);

interface Props {
  api: Call;
  line: Line;
  nowMs: number;
  format: Formats;
  disabled: boolean;
  /** Waits for a call to the server, and shows its outcome. */
  follow: (call: Promise<unknown>) => void;
}

/** What a counter can do only with the server. */
export function Tools({ api, line, nowMs, format, disabled, follow }: Props): ReactNode {
  const t = useStrings(counterStrings);
  const closing = useStrings(closingStrings);
  const vouchers = useStrings(voucherStrings);
  const [dialog, setDialog] = useState<'voucher' | 'closing'>();
  const closeDialog = (): void => setDialog(undefined);
  return (
    <>
      <fieldset className="tools" disabled={disabled}>
        <button type="button" onClick={() => setDialog('voucher')}>
          {vouchers.title}
        </button>
        <button type="button" onClick={() => follow(api(updateCounter, { body: { paused: !line.paused } }))}>
          {line.paused ? t.resume : t.pause}
        </button>
        <button
          type="button"
          onClick={() => (line.closure ? follow(api(reopenCounter)) : setDialog('closing'))}
        >
          {line.closure ? closing.reopen : closing.closeNow}
        </button>
        {workingChairs(line) === null && (
          <label>
            {t.stylists}
            <select
              value={line.stylists}
              onChange={({ target }) =>
                follow(api(updateCounter, { body: { stylists: Number(target.value) } }))
              }
            >
              {STYLIST_COUNTS.map((count) => (
                <option key={count}>{count}</option>
              ))}
            </select>
          </label>
        )}
      </fieldset>
      {dialog === 'voucher' && <VoucherDialog api={api} format={format} onClose={closeDialog} />}
      {dialog === 'closing' && (
        <CloseNowDialog
          inLine={liveCount(line, nowMs)}
          onConfirm={(body) => {
            closeDialog();
            follow(api(closeCounter, { body }));
          }}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

import type { Call } from '@salon/contract/client';
import { isTemporary } from '@salon/contract/errors';
import { redeemVoucher } from '@salon/contract/vouchers';
import { type ReactNode, useRef, useState } from 'react';
import { newRequestKey } from '../../../data/request-key.ts';
import { commonStrings } from '../../../strings/common.ts';
import { counterStrings } from '../../../strings/in-store.ts';
import { useLanguage, useStrings } from '../../../strings/language.ts';
import { describeError } from '../../../strings/refusals.ts';
import { Dialog } from '../Dialog.tsx';

/** A hand scanner types the code and presses Enter, so it works here too. */
export function VoucherDialog({ api, onClose }: { api: Call; onClose: () => void }): ReactNode {
  const t = useStrings(counterStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const [code, setCode] = useState('');
  const [result, setResult] = useState<{ prize?: string; error?: unknown; busy?: boolean }>({});
  // Kept across a lost reply, so that the second try is not told that the voucher is already used.
  const requestKey = useRef(newRequestKey());

  async function redeem(): Promise<void> {
    setResult({ busy: true });
    try {
      setResult(await api(redeemVoucher, { params: { code }, idempotencyKey: requestKey.current }));
      setCode('');
    } catch (error) {
      setResult({ error });
      if (isTemporary(error)) return;
    }
    requestKey.current = newRequestKey();
  }

  return (
    <Dialog label={t.voucher} onClose={onClose}>
      <form
        className="stack"
        onSubmit={(event) => {
          event.preventDefault();
          void redeem();
        }}
      >
        <h2>{t.voucher}</h2>
        <label className="stack tight">
          {t.voucherCode}
          <input
            value={code}
            maxLength={100}
            autoComplete="off"
            autoCapitalize="characters"
            onChange={(event) => {
              setCode(event.target.value);
              requestKey.current = newRequestKey();
            }}
          />
        </label>
        {result.prize !== undefined && <strong role="status">{t.redeemed(result.prize)}</strong>}
        {result.error !== undefined && (
          <p role="alert" className="danger">
            {describeError(result.error, language)}
          </p>
        )}
        <div className="buttons">
          <button type="button" onClick={onClose}>
            {common.close}
          </button>
          <button type="submit" className="primary" disabled={result.busy || !code.trim()}>
            {t.redeem}
          </button>
        </div>
      </form>
    </Dialog>
  );
}

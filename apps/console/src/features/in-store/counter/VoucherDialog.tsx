import type { Call } from '@salon/contract/client';
import type { Formats } from '@salon/frontend/formats';
import type { ReactNode } from 'react';
import { commonStrings } from '../../../strings/common.ts';
import { useStrings } from '../../../strings/language.ts';
import { voucherStrings } from '../../../strings/vouchers.ts';
import { useRedemption } from '../../vouchers/use-redemption.ts';
import { Dialog } from '../Dialog.tsx';

interface Props {
  api: Call;
  format: Formats;
  onClose: () => void;
}

export function VoucherDialog({ api, format, onClose }: Props): ReactNode {
  const t = useStrings(voucherStrings);
  const common = useStrings(commonStrings);
  const { field, busy, outcome, submit } = useRedemption(api, format);
  return (
    <Dialog label={t.title} onClose={onClose}>
      <form
        className="stack"
        onSubmit={(event) => {
          event.preventDefault();
          void submit();
        }}
      >
        <h2>{t.title}</h2>
        <label className="stack tight">
          {t.code}
          <input ref={field} maxLength={100} autoComplete="off" autoCapitalize="characters" />
        </label>
        {outcome?.redeemed && (
          <p role="status" className="stack tight">
            {t.handOver}
            <strong className="prize">{outcome.headline}</strong>
            {outcome.detail}
          </p>
        )}
        {outcome && !outcome.redeemed && (
          <p role="alert" className="stack tight">
            <strong className="danger">{outcome.headline}</strong>
            {outcome.detail}
          </p>
        )}
        <div className="buttons">
          <button type="button" onClick={onClose}>
            {common.close}
          </button>
          <button type="submit" className="primary" disabled={busy}>
            {t.redeem}
          </button>
        </div>
      </form>
    </Dialog>
  );
}

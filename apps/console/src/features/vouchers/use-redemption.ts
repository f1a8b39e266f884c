import type { Call } from '@salon/contract/client';
import { isRefusal, isTemporary } from '@salon/contract/errors';
import { type AlreadyRedeemed, redeemVoucher } from '@salon/contract/vouchers';
import { translated } from '@salon/domain/text/translations';
import { normaliseVoucherCode, VOUCHER_CODE_LENGTH } from '@salon/domain/visits/voucher';
import type { Formats } from '@salon/frontend/formats';
import { type RefObject, useMemo, useRef, useState } from 'react';
import { writerOn } from '../../data/writer.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';
import { describeError } from '../../strings/refusals.ts';
import { voucherStrings } from '../../strings/vouchers.ts';

interface Outcome {
  /** The prize to hand over, or why there is none. */
  headline: string;
  detail?: string;
  redeemed?: true;
}

interface Redeeming {
  /** For the code's field, which a hand scanner types into before it presses Enter. */
  field: RefObject<HTMLInputElement | null>;
  busy: boolean;
  outcome: Outcome | undefined;
  submit: () => Promise<void>;
}

/** Redeems vouchers one after another, at the counter or in the console. */
export function useRedemption(api: Call, format: Formats): Redeeming {
  const t = useStrings(voucherStrings);
  const language = useLanguage();
  const field = useRef<HTMLInputElement>(null);
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState<Outcome>();
  const write = useMemo(() => writerOn(api, redeemVoucher), [api]);

  function refused(error: unknown, typed: string): Outcome {
    const headline = describeError(error, language);
    if (isRefusal(error, 'not_found')) return { headline: t.unknown, detail: t.entered(typed) };
    if (isRefusal(error, 'voucher_expired'))
      return { headline, detail: t.expiredAt(format.fullDateTime(String(error.details?.at))) };
    if (!isRefusal(error, 'voucher_already_redeemed')) return { headline };
    const { prize, prizeTranslations, at, storeName } = error.details as AlreadyRedeemed;
    const name = translated(prize, prizeTranslations, language);
    return { headline, detail: t.redeemedAt(name, format.fullDateTime(at), storeName) };
  }

  async function redeem(input: HTMLInputElement, typed: string): Promise<Outcome> {
    const code = normaliseVoucherCode(typed);
    if (code.length !== VOUCHER_CODE_LENGTH) return { headline: t.badCode, detail: t.entered(typed) };
    try {
      const { prize, prizeTranslations, month } = await write({ params: { code } });
      const headline = translated(prize, prizeTranslations, language);
      return { headline, detail: t.fromDraw(format.month(month)), redeemed: true };
    } catch (error) {
      if (isTemporary(error)) {
        // Selected, it can be sent again as it is, and the next scan replaces it.
        input.value ||= typed;
        input.select();
      }
      return refused(error, typed);
    }
  }

  async function submit(): Promise<void> {
    const input = field.current;
    const typed = input?.value.trim();
    input?.focus();
    if (!input || !typed || busy) return;
    input.value = '';
    setBusy(true);
    setOutcome(undefined);
    setOutcome(await redeem(input, typed));
    setBusy(false);
  }

  return { field, busy, outcome, submit };
}

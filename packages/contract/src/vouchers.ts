import { normaliseVoucherCode } from '@salon/domain/visits/voucher';
import * as v from 'valibot';
import { PRIZE_CHARACTERS } from './draws.ts';
import { endpoint } from './endpoint.ts';
import { Instant, Month, translations } from './fields.ts';

const VoucherParams = v.object({
  code: v.pipe(v.string(), v.maxLength(100), v.transform(normaliseVoucherCode)),
});

export const Redemption = v.object({
  prize: v.string(),
  prizeTranslations: v.optional(translations(PRIZE_CHARACTERS)),
  month: Month,
  redeemedAt: Instant,
});
export type Redemption = v.InferOutput<typeof Redemption>;

/** The details of `voucher_already_redeemed`. */
export type AlreadyRedeemed = Pick<Redemption, 'prize' | 'prizeTranslations'> & {
  at: string;
  /** Null when head office redeemed it, or staff who have several stores. */
  storeName: string | null;
};

export const redeemVoucher = endpoint({
  method: 'POST',
  path: '/operator/vouchers/:code/redeem',
  summary: 'Redeem a voucher, once',
  access: 'operator-or-counter',
  idempotent: true,
  params: VoucherParams,
  reply: Redemption,
});

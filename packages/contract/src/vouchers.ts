import { normaliseVoucherCode } from '@salon/domain/visits/voucher';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Instant, Month } from './fields.ts';

const VoucherParams = v.object({
  code: v.pipe(v.string(), v.maxLength(100), v.transform(normaliseVoucherCode)),
});

export const Redemption = v.object({
  prize: v.string(),
  month: Month,
  redeemedAt: Instant,
});
export type Redemption = v.InferOutput<typeof Redemption>;

export const redeemVoucher = endpoint({
  method: 'POST',
  path: '/operator/vouchers/:code/redeem',
  summary: 'Redeem a voucher, once',
  access: 'operator-or-counter',
  idempotent: true,
  params: VoucherParams,
  reply: Redemption,
});

import { VOUCHER_STATES } from '@salon/domain/visits/voucher';
import * as v from 'valibot';
import { PRIZE_CHARACTERS } from './draws.ts';
import { endpoint } from './endpoint.ts';
import { Day, Instant, Month, translations } from './fields.ts';

export const Voucher = v.object({
  code: v.string(),
  state: v.picklist(VOUCHER_STATES),
  expiresAt: Instant,
  redeemedAt: v.nullable(Instant),
});
export type Voucher = v.InferOutput<typeof Voucher>;

export const StampMonth = v.object({
  month: Month,
  stamps: v.number(),
  /** One for each stamp, oldest first. */
  visits: v.array(v.object({ day: Day, storeCode: v.string(), storeName: v.string() })),
  drawn: v.boolean(),
  outcome: v.picklist(['pending', 'won', 'lost']),
  revealedAt: v.optional(Instant),
  prize: v.optional(v.string()),
  prizeTranslations: v.optional(translations(PRIZE_CHARACTERS)),
  voucher: v.optional(Voucher),
});
export type StampMonth = v.InferOutput<typeof StampMonth>;

export const getStamps = endpoint({
  method: 'GET',
  path: '/stamps',
  summary: 'Each month in which the customer has a stamp, newest first, with its result',
  access: 'customer',
  reply: v.object({ currentMonth: Month, months: v.array(StampMonth) }),
});

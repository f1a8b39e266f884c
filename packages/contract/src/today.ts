import { CONCERNS } from '@salon/domain/reports/concerns';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Instant, StoreCode } from './fields.ts';
import { Health } from './health.ts';

export const GO_LIVE_STEPS = ['stores', 'chain', 'prices', 'legal', 'staff', 'counter', 'customer'] as const;
export type GoLiveStep = (typeof GO_LIVE_STEPS)[number];

const StoreToday = v.object({
  code: StoreCode,
  name: v.string(),
  open: v.boolean(),
  /** Null with no count. `minutes` is the range that a counter promises now. */
  wait: v.nullable(
    v.object({
      waiting: v.number(),
      updatedAt: Instant,
      minutes: v.nullable(v.object({ low: v.number(), high: v.number() })),
    }),
  ),
  /** Null at a store with no counter. */
  cuts: v.nullable(v.number()),
  chairs: v.nullable(v.number()),
  concerns: v.array(v.picklist(CONCERNS)),
});
export type StoreToday = v.InferOutput<typeof StoreToday>;

const Today = v.object({
  stores: v.array(StoreToday),
  /** For admins. */
  installation: v.nullable(
    v.object({
      ...Health.entries,
      failingServices: v.array(v.picklist(['mail', 'push'])),
      stepsDone: v.array(v.picklist(GO_LIVE_STEPS)),
    }),
  ),
});
export type Today = v.InferOutput<typeof Today>;

export const getToday = endpoint({
  method: 'GET',
  path: '/operator/today',
  summary: "Each of the caller's stores now, and whatever needs a person",
  access: 'operator',
  reply: Today,
});

import { MAX_WAITING } from '@salon/domain/forecast/live-wait';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Instant, StoreCode, StoreParams, wholeNumber } from './fields.ts';

export const LiveWait = v.object({
  storeCode: StoreCode,
  waiting: v.number(),
  updatedAt: Instant,
  minutes: v.optional(
    v.pipe(
      v.tuple([v.number(), v.number()]),
      v.description("The range of a newcomer's wait, from a counter"),
    ),
  ),
  checkIn: v.optional(
    v.pipe(
      v.boolean(),
      v.description('Whether the counter took check-ins at `updatedAt`. Absent where the count is typed'),
    ),
  ),
});
export type LiveWait = v.InferOutput<typeof LiveWait>;

export const listWaits = endpoint({
  method: 'GET',
  path: '/waits',
  summary: 'The live wait of every active store that has a count',
  access: 'public',
  reply: v.object({ waits: v.array(LiveWait) }),
});

export const enterWait = endpoint({
  method: 'PUT',
  path: '/operator/stores/:code/wait',
  summary: "Enter a store's live count. The same number again refreshes its time",
  access: 'store-operator',
  params: StoreParams,
  body: v.object({ waiting: wholeNumber(0, MAX_WAITING) }),
  reply: LiveWait,
});

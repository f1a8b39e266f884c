import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Instant } from './fields.ts';

export const Health = v.object({
  readOnly: v.boolean(),
  /** Jobs that should have finished a run over 15 minutes ago. */
  overdueJobs: v.array(v.string()),
  /** Jobs whose last run failed. */
  failingJobs: v.array(v.string()),
  /** Set while the clock stands over a day past the last time seen, and jobs that draw or delete wait. */
  clockLeap: v.nullable(v.object({ from: Instant, to: Instant })),
});
export type Health = v.InferOutput<typeof Health>;

export const confirmClock = endpoint({
  method: 'PUT',
  path: '/operator/clock/confirmation',
  summary: "Confirm that the server's clock is right after a leap, so that held jobs run",
  access: 'admin',
});

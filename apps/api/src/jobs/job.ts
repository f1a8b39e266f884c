import type { Deps } from '../runtime/deps.ts';

/** Periodic work. It may run late, twice, or again after a crash, so it works out what is due from the clock. */
export interface Job {
  name: string;
  /** In the chain's time zone. */
  cron: string;
  /** It draws and deletes nothing, so it need not wait while the clock is in doubt after a leap. */
  harmless?: true;
  run(deps: Deps): Promise<unknown>;
}

export function runJob(deps: Deps, job: Job): Promise<unknown> {
  return deps.database.exclusive(`job ${job.name}`, () => job.run(deps));
}

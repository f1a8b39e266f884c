import { Refusal } from '@salon/contract/errors';
import type { Health } from '@salon/contract/health';
import { iso } from '@salon/domain/time/dates';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { sql } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { rows } from '../db/raw.ts';
import type { Deps } from '../runtime/deps.ts';
import { readClock } from './clock-watch.ts';
import { jobRuns } from './schema.ts';

const OVERDUE_MS = 15 * MINUTE_MS;

export async function readHealth(db: Db): Promise<Health> {
  const nowMs = Date.now();
  const [database] = await rows<{ readOnly: boolean }>(
    db,
    sql`select current_setting('transaction_read_only')::boolean as "readOnly"`,
  );
  const runs = await db.select().from(jobRuns).orderBy(jobRuns.name);
  const { trustedAt, leapAt } = await readClock(db, nowMs);
  return {
    readOnly: database?.readOnly === true,
    // After a leap every job looks late, and the leap is the news.
    overdueJobs: runs
      .filter(({ dueAt }) => leapAt === null && nowMs > dueAt + OVERDUE_MS)
      .map(({ name }) => name),
    failingJobs: runs.filter(({ failed }) => failed).map(({ name }) => name),
    clockLeap: leapAt === null ? null : { from: iso(trustedAt), to: iso(leapAt) },
  };
}

/** A demo's clock is meant to leap. */
export async function isClockInDoubt({ db, config }: Deps): Promise<boolean> {
  return config.kind === 'real' && (await readClock(db, Date.now())).leapAt !== null;
}

/** For what cannot be taken back, and depends on the date. */
export async function requireTrustedClock(deps: Deps): Promise<void> {
  if (await isClockInDoubt(deps))
    throw new Refusal(
      'conflict',
      "The server's clock has leapt. Correct it, or confirm it on the console's first page",
      {
        reason: 'clock_leap',
      },
    );
}

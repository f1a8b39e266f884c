import { DAY_MS } from '@salon/domain/time/duration';
import { lt, sql } from 'drizzle-orm';
import { rows } from '../db/raw.ts';
import { idempotencyKeys, rateLimits } from '../db/schema.ts';
import type { Deps } from '../runtime/deps.ts';
import type { Job } from './job.ts';

/** Longer than a survey stays open, so that a phone's unsent answer always finds its first reply. */
const KEY_LIFETIME_MS = 8 * DAY_MS;

async function forgetExpired({ db, clock }: Deps): Promise<void> {
  await db.delete(rateLimits).where(lt(rateLimits.resetsAt, clock.now()));
  await db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, clock.now() - KEY_LIFETIME_MS));
}

/** The embedded database has no autovacuum. Table by table, so that requests get their turn. */
async function vacuum({ db, database }: Deps): Promise<void> {
  if (database.kind !== 'embedded') return;
  const tables = await rows<{ name: string }>(
    db,
    sql`select relid::regclass::text as name from pg_stat_user_tables`,
  );
  for (const { name } of tables) {
    await db.execute(sql.raw(`vacuum analyze ${name}`));
  }
}

export const housekeepingJobs: readonly Job[] = [
  { name: 'forget-expired', cron: '17 * * * *', run: forgetExpired },
  { name: 'vacuum', cron: '47 * * * *', harmless: true, run: vacuum },
];

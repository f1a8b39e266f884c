import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { rows } from '../db/raw.ts';
import { salonForFile } from '../testing/salon.ts';
import { startScheduler } from './scheduler.ts';

const salon = await salonForFile();

test('a schedule fires, outlives a failure, and goes when its job does', async () => {
  let runs = 0;
  const flaky = {
    name: 'flaky',
    cron: '* * * * * *',
    async run() {
      if (++runs === 1) throw new Error('first try');
    },
  };
  const stop = await startScheduler(salon.deps, [flaky]);
  await expect.poll(() => runs, { timeout: 30_000 }).toBeGreaterThan(1);
  await stop();
  expect(salon.logLines.join()).toContain('job failed');

  const schedules = () => rows(salon.deps.db, sql`select 1 from bullmq.scheduler`);
  expect(await schedules()).toHaveLength(1);
  await (await startScheduler(salon.deps, []))();
  expect(await schedules()).toHaveLength(0);
});

test('the embedded database is vacuumed by a job, and Postgres is left to its own', async () => {
  const { db, database } = salon.deps;
  await db.execute(
    sql`create table churn with (autovacuum_enabled = false) as select generate_series(1, 100)`,
  );
  await salon.runJob('vacuum');
  const [{ counted }] = await rows(
    db,
    sql`select reltuples::int as counted from pg_class where relname = 'churn'`,
  );
  expect(counted).toBe(database.kind === 'embedded' ? 100 : -1);
});

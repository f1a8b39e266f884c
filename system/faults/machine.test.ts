// What the machine under a server can do to it: a failing disk, a frozen process, a wrong clock, a stalled log.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@salon/domain/time/duration';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { runSalon } from '../../apps/api/src/testing/salon-process.ts';
import { queryOnce } from '../../apps/api/src/testing/scratch.ts';
import { makeStore } from '../../apps/api/src/testing/stores.ts';
import { createChain } from '../../bench/harness/chain.ts';
import { adminToken } from '../../bench/harness/tokens.ts';
import { freePort } from '../../scripts/local-postgres.ts';
import { PROGRAM } from '../../scripts/paths.ts';

const PATIENTLY = { timeout: 120_000, interval: 250 };
const onLinux = test.runIf(process.platform === 'linux');
const readiness = async (server) => fetch(`${server.url}/readyz`).then((reply) => reply.json());

async function chainWithStores(database) {
  const chain = await createChain({ database });
  onTestFinished(chain.remove);
  await chain.withDeps(async (deps) => [await makeStore(deps, 'S01'), await makeStore(deps, 'S02')]);
  return chain;
}

test('the embedded log stays bounded, also within one transaction', async () => {
  const chain = await chainWithStores('embedded');
  const logFiles = () =>
    readdirSync(join(chain.dataDir, 'database/pg_wal')).filter((name) => name.length === 24);
  await chain.withDeps(({ database }) =>
    database.transaction(async (tx) => {
      for (let round = 0; round < 20; round++) {
        await tx.execute(sql`select pg_logical_emit_message(true, 'filler', repeat('x', 16000000))::text`);
        expect(logFiles().length).toBeLessThanOrEqual(6);
      }
    }),
  );
});

onLinux(
  'a disk that takes no writes gives 503 and a logged cause, loses nothing, and is recovered from',
  async () => {
    const chain = await chainWithStores('embedded');
    const token = await adminToken(chain);
    const server = await chain.serve();
    const limitFiles = (bytes) => execFileSync('prlimit', [`--pid=${server.child.pid}`, `--fsize=${bytes}:`]);
    const count = async (code, waiting) =>
      (await server.request('PUT', `/operator/stores/${code}/wait`, { token, body: { waiting } })).status;
    expect(await count('S01', 7)).toBeLessThan(300);

    limitFiles(0);
    expect(await count('S02', 1)).toBe(503);
    expect(await count('S02', 2)).toBe(503);
    expect((await fetch(`${server.url}/readyz`)).status).toBe(503);
    expect(server.output()).toContain('File too large');

    limitFiles('unlimited');
    await expect.poll(() => count('S02', 3), PATIENTLY).toBeLessThan(300);
    expect((await server.request('GET', '/waits')).json.waits).toMatchObject([
      { waiting: 7 },
      { waiting: 3 },
    ]);

    limitFiles(0);
    expect(await count('S02', 4)).toBe(503);
    expect((await server.stop()).status).toBe(0);
  },
);

test('a process frozen in mid-write holds up its own store for seconds, and no other', async () => {
  const chain = await chainWithStores('postgres');
  const token = await adminToken(chain);
  const [frozen, sound] = await Promise.all([chain.serve(), chain.serve({ DATABASE_POOL_SIZE: '3' })]);
  const keys = {};
  for (const code of ['S01', 'S02']) {
    const body = { name: 'Counter' };
    keys[code] = (
      await sound.request('POST', `/operator/stores/${code}/devices`, { token, body })
    ).json.deviceKey;
  }
  const issue = async (server, code) =>
    (await server.request('POST', '/counter/tickets', { token: keys[code] })).status;

  // The line's lock passes from this client to the server after it has frozen.
  const holder = new pg.Client(chain.url);
  await holder.connect();
  await holder.query(
    "begin; select from lines where store_id = (select id from stores where code = 'S01') for update",
  );
  issue(frozen, 'S01').catch(() => {});
  const waiters = () =>
    queryOnce(
      chain.url,
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
  await expect.poll(waiters, { ...PATIENTLY, interval: 20 }).not.toEqual([]);
  frozen.child.kill('SIGSTOP');
  await holder.end();

  const retries = Array.from({ length: 12 }, () => issue(sound, 'S01'));
  const firstRetry = Promise.race(retries);
  expect(await Promise.race([issue(sound, 'S02'), firstRetry.then(() => 'held up too')])).toBe(200);
  expect(await firstRetry).toBe(503);
  await expect.poll(() => issue(sound, 'S01'), PATIENTLY).toBe(200);
  frozen.child.kill('SIGCONT');
  await expect.poll(() => issue(frozen, 'S01'), PATIENTLY).toBe(200);
  await Promise.all(retries);
});

test('a start with a fast clock draws and deletes nothing until confirmed, and jobs resume on the right one', async () => {
  const chain = await chainWithStores('postgres');
  const aheadBy = (ms) => ({
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(`const now = Date.now; Date.now = () => now() + ${ms};`)}`,
  });
  const fast = aheadBy(40 * DAY_MS);
  const ask = (query) => queryOnce(chain.url, query);
  const dueSoon = () =>
    ask('select from bullmq.scheduler where next_run_ms < extract(epoch from now()) * 1000 + 120000');
  await (await chain.serve()).stop();
  await ask(
    "insert into rate_limits (key_hash, hits, resets_at) values ('kept', 1, now() + interval '1 day')",
  );

  const leapt = await chain.serve(fast);
  expect(await readiness(leapt)).toMatchObject({ status: 'degraded', clockLeap: { to: expect.any(String) } });
  await expect.poll(dueSoon, PATIENTLY).toEqual([]);
  await leapt.stop();
  expect(await ask('select from rate_limits')).toHaveLength(1);
  const doctor = await runSalon(['doctor', '--data', chain.dataDir], { ...chain.env, ...fast });
  expect(doctor.output).toMatch(/^FIX +Clock/m);

  const corrected = await chain.serve();
  expect(await readiness(corrected)).toEqual({ status: 'ready' });
  expect(await dueSoon()).not.toEqual([]);
  await corrected.stop();

  await chain.run(['confirm', 'clock'], fast);
  await chain.serve(fast);
  await expect.poll(() => ask('select from rate_limits'), PATIENTLY).toEqual([]);
});

test('overdue jobs and a read-only database show in readiness, doctor and the metrics', async () => {
  const chain = await chainWithStores('postgres');
  const token = await adminToken(chain);
  const scraper = 'a-token-for-the-scraper';
  const server = await chain.serve({ METRICS_TOKEN: scraper });
  const metrics = () =>
    fetch(`${server.url}/metrics`, { headers: { authorization: `Bearer ${scraper}` } }).then((reply) =>
      reply.text(),
    );
  const name = new URL(chain.url).pathname.slice(1);
  await queryOnce(chain.url, `alter database ${name} set default_transaction_read_only = on`);
  await queryOnce(
    chain.url,
    `begin read write; update job_runs set due_at = now() - interval '1 hour' where name = 'draws'; commit`,
  );
  expect(await readiness(server)).toMatchObject({ status: 'degraded', overdueJobs: ['draws'] });
  await queryOnce(
    process.env.TEST_DATABASE_URL,
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
  );

  await expect
    .poll(() => readiness(server), PATIENTLY)
    .toMatchObject({ error: { message: 'The database is read-only' } });
  expect(
    (await server.request('PUT', '/operator/stores/S01/wait', { token, body: { waiting: 1 } })).status,
  ).toBe(503);
  expect(await metrics()).toMatch(/kind="database_read_only"} 1\n.*kind="jobs_overdue"} 1/);
  const { output } = await runSalon(['doctor', '--data', chain.dataDir], chain.env);
  expect(output).toMatch(/^FIX +Writes.*\nFIX +Jobs +Overdue: draws/m);
});

onLinux.for(['stalled', 'full'])('a %s log stops neither requests nor shutdown', async (kind) => {
  const chain = await chainWithStores('postgres');
  const port = await freePort();
  const log = kind === 'full' ? openSync('/dev/full', 'w') : 'pipe';
  const child = spawn(process.execPath, [PROGRAM, 'serve', '--port', port, '--data', chain.dataDir], {
    env: chain.env,
    stdio: ['ignore', log, log],
  });
  onTestFinished(() => child.kill('SIGKILL'));
  child.stdout?.pause();
  const health = () => fetch(`http://127.0.0.1:${port}/healthz`).then((reply) => reply.text());
  await expect.poll(health, PATIENTLY).toContain('ok');
  for (let round = 0; round < 200; round++) await Promise.all(Array.from({ length: 20 }, health));
  child.kill();
  expect(await once(child, 'exit')).toEqual([0, null]);
});

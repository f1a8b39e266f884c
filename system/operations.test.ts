import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { localDate } from '@salon/domain/time/calendar';
import { sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { runSalon } from '../apps/api/src/testing/salon-process.ts';
import { queryOnce, scratchFolder } from '../apps/api/src/testing/scratch.ts';
import { startSmtpServer } from '../apps/api/src/testing/smtp-server.ts';
import { makeStore } from '../apps/api/src/testing/stores.ts';
import { createChain, TIME_ZONE } from '../bench/harness/chain.ts';
import { freePort } from '../scripts/local-postgres.ts';
import { ROOT } from '../scripts/paths.ts';

const folder = scratchFolder();
const smtp = await startSmtpServer();
const chain = await createChain({ database: 'postgres' });
afterAll(() => Promise.all([folder.remove(), smtp.stop(), chain.remove()]));
await chain.withDeps((deps) => makeStore(deps, 'S01'));

test('serve names each wrong setting, quotes none, and touches nothing', async () => {
  const data = join(folder.path, 'never');
  const { status, output } = await runSalon(['serve', '--data', data], {
    PUBLIC_URL: 'https://salon.example/app',
    DATABASE_URL: 'mysql://root:hunter2@db/salon',
    S3_BUCKET: 'models',
    FUSIONAUTH_API_KEY: 'hunter2',
    TRUSTED_PROXIES: '10.0.0.0/99',
    METRICS_TOKEN: 'hunter2',
  });
  expect(status).toBe(1);
  expect(output.match(/(?<=^ {2})\w+/gm).sort()).toEqual([
    'DATABASE_URL',
    'FUSIONAUTH_URL',
    'METRICS_TOKEN',
    'PUBLIC_URL',
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY',
    'SALON_TIME_ZONE',
    'TRUSTED_PROXIES',
  ]);
  expect(output).not.toContain('hunter2');
  expect(existsSync(data)).toBe(false);
});

test('doctor passes a sound installation, and says what to fix in a broken one', async () => {
  const { output } = await chain.run(['doctor'], { SMTP_URL: smtp.url });
  expect(output).toMatch(/^ok +Database +the PostgreSQL database .*, version \d+; up to date$/m);
  expect(output).toMatch(/^ok +Mail/m);
  expect(output).toMatch(/^off +Push/m);

  const closed = `127.0.0.1:${await freePort()}`;
  const broken = await runSalon(['doctor', '--data', folder.path], {
    DATABASE_URL: `postgres://salon:hunter2@${closed}/salon`,
    SMTP_URL: `smtp://salon:hunter2@${closed}`,
    FUSIONAUTH_URL: `http://${closed}`,
    FUSIONAUTH_API_KEY: 'hunter2',
    FUSIONAUTH_APPLICATION_ID: '00000000-0000-4000-8000-000000000000',
    FUSIONAUTH_ISSUER: 'salon.example',
    S3_BUCKET: 'models',
    S3_ENDPOINT: `http://${closed}`,
    S3_ACCESS_KEY_ID: 'key',
    S3_SECRET_ACCESS_KEY: 'hunter2',
    COURIER_API_KEY: 'hunter2',
    COURIER_BASE_URL: `http://${closed}`,
    NOMINATIM_URL: `http://${closed}`,
    MAP_STYLE_URL: `http://${closed}/style.json`,
  });
  expect(broken.status).toBe(1);
  expect(broken.output.match(/(?<=^FIX {2})\S+/gm)).toEqual([
    'Database',
    'Settings',
    'Sign-in',
    'Mail',
    'S3',
    'Push',
    'Stations',
    'Web',
  ]);
  expect(broken.output).toMatch(/ECONNREFUSED.* Check DATABASE_URL\./);
  expect(broken.output).not.toContain('hunter2');
});

test('logs are JSON with request ids, and hold no token, code, address or comment, even when a write fails', async () => {
  const server = await chain.serve({ SMTP_URL: smtp.url, LOG_LEVEL: 'debug' });
  const post = (path, body, token) => server.request('POST', path, { body, token });
  const email = 'private.person@example.com';
  const comment = 'a private remark';
  const barcode = `S01-${localDate(Date.now(), TIME_ZONE).replaceAll('-', '')}-987654`;

  smtp.fault = 'refuse';
  expect((await post('/auth/code', { email })).status).toBe(503);
  smtp.fault = null;
  const { challengeId } = (await post('/auth/code', { email })).json;
  const code = smtp.lastCode(email);
  const { accessToken, refreshToken } = (await post('/auth/verify', { challengeId, code })).json;
  const { id } = (await post('/tickets', { barcode }, accessToken)).json;
  await server.request('GET', `/line-tickets/${barcode}?email=${email}`);
  await fetch(`${server.url}/t/${barcode}`);
  await chain.withDeps(async ({ db }) => {
    await db.execute(sql`update tickets set scanned_at = scanned_at - interval '2 hours'`);
    // Postgres quotes the whole row in this error, and Drizzle the bound values.
    await db.execute(sql`alter table answers add check (comment is null)`);
  });
  const failed = await post(`/tickets/${id}/answer`, { scores: [5, 5, 5, 5, 5], comment }, accessToken);
  expect(failed.status).toBe(500);
  const { output } = await server.stop();

  const lines = output
    .trim()
    .split('\n')
    .filter((line) => !line.startsWith('Ready: '))
    .map((line) => JSON.parse(line));
  const requestId = failed.headers.get('x-request-id');
  expect(lines.filter((line) => line.requestId === requestId).map(({ msg }) => msg)).toEqual([
    'request failed',
    'request',
  ]);
  const logged = JSON.stringify(
    lines.filter(({ msg }) => !msg.startsWith('Opened ')).map(({ pid, requestId, ...rest }) => rest),
  );
  for (const secret of [email, code, accessToken, refreshToken, comment, barcode, '127.0.0.1'])
    expect(logged).not.toContain(secret);
});

test('readiness follows the database, and health does not', async () => {
  const server = await chain.serve();
  const statuses = () =>
    Promise.all(['/healthz', '/readyz'].map(async (path) => (await fetch(server.url + path)).status));
  const name = new URL(chain.url).pathname.slice(1);
  const onServer = (statement) => queryOnce(process.env.TEST_DATABASE_URL, statement);
  expect(await statuses()).toEqual([200, 200]);
  await onServer(`alter database ${name} allow_connections false`);
  await onServer(`select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`);
  await expect.poll(statuses, { timeout: 30_000 }).toEqual([200, 503]);
  await onServer(`alter database ${name} allow_connections true`);
  await expect.poll(statuses, { timeout: 30_000 }).toEqual([200, 200]);
  expect((await server.stop()).status).toBe(0);
});

test('npm start builds nothing twice, and on SIGTERM finishes the request under way', async () => {
  const args = [
    'start',
    '--',
    '--empty',
    '--port',
    '0',
    '--data',
    folder.path,
    '--database',
    (await emptyChain()).url,
  ];
  const npm = spawn('npm', args, { cwd: ROOT });
  onTestFinished(() => npm.kill());
  let output = '';
  for (const stream of [npm.stdout, npm.stderr]) stream.on('data', (text) => (output += text));
  await expect.poll(() => output, { timeout: 120_000 }).toMatch(/Ready: \S+\n/);
  expect(output).not.toMatch(/Building|Installing/);
  const url = /Ready: (\S+)/.exec(output)[1];

  const slow = request(`${url}/api/v1/auth/code`, { method: 'POST', headers: { expect: '100-continue' } });
  await once(slow, 'continue');
  const exited = once(npm, 'exit');
  npm.kill('SIGTERM');
  await expect
    .poll(
      () =>
        fetch(`${url}/healthz`).then(
          () => 'open',
          () => 'closed',
        ),
      { timeout: 30_000 },
    )
    .toBe('closed');
  const [response] = await once(slow.end('{"email": "late@example.com"}'), 'response');
  expect(await json(response)).toHaveProperty('challengeId');
  expect(await exited).toEqual([0, null]);
});

async function emptyChain() {
  const empty = await createChain({ database: 'postgres' });
  onTestFinished(empty.remove);
  return empty;
}

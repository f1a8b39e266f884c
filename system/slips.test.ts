// An operator's slips: the wrong folder, a missing setting, another zone.

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { runSalon, spawnSalon } from '../apps/api/src/testing/salon-process.ts';
import { scratchDatabase, scratchFolder } from '../apps/api/src/testing/scratch.ts';
import { startSmtpServer } from '../apps/api/src/testing/smtp-server.ts';

test('a chain is backed up while it runs, moves to Postgres signed in, and cannot slip back', async () => {
  const [folder, database, smtp] = [scratchFolder(), await scratchDatabase(), await startSmtpServer()];
  onTestFinished(() => Promise.all([folder.remove(), database.drop(), smtp.stop()]));
  const data = join(folder.path, 'data');
  const file = join(folder.path, 'move.tar.gz');
  const embedded = { SALON_TIME_ZONE: 'Asia/Tokyo', SMTP_URL: smtp.url };
  const postgres = { ...embedded, DATABASE_URL: database.url };
  const run = (env, ...args) => runSalon([...args, '--data', data], env);
  const serve = async (env) => {
    const server = await spawnSalon(['serve', '--data', data], env);
    onTestFinished(() => server.stop('SIGKILL'));
    return server;
  };
  const email = 'owner@example.com';
  expect((await run(embedded, 'admin', 'add', email)).output).toContain(
    `NEW, EMPTY database: the embedded database in ${data}`,
  );

  const before = await serve(embedded);
  expect(before.output()).toContain(`Opened the embedded database in ${data}`);
  const { challengeId } = (await before.request('POST', '/auth/code', { body: { email } })).json;
  const tokens = (
    await before.request('POST', '/auth/verify', { body: { challengeId, code: smtp.lastCode(email) } })
  ).json;
  expect(await run(embedded, 'backup', file)).toEqual({
    status: 0,
    output: expect.stringContaining(`in ${data} to`),
  });
  expect((await run(embedded, 'doctor')).output).toMatch(/^ok +Database.*a server runs on it/m);
  const control = new URL(readFileSync(join(data, 'control'), 'utf8'));
  expect((await fetch(`${control.origin}/guess/backup`)).status).toBe(404);
  await before.stop();
  expect(gunzipSync(readFileSync(file)).includes('tables/identity_keys')).toBe(false);

  expect((await run(postgres, 'restore', file)).output).toContain(
    `into the PostgreSQL database ${database.name}`,
  );
  for (const args of [
    ['backup', `${file}.2`],
    ['serve', '--port', '0'],
    ['admin', 'add', email],
  ])
    expect(await run(embedded, ...args)).toEqual({
      status: 1,
      output: expect.stringContaining(`has moved to the PostgreSQL database ${database.name}`),
    });

  const elsewhere = { ...postgres, SALON_TIME_ZONE: 'Europe/Zurich' };
  expect(await run(elsewhere, 'serve', '--port', '0')).toEqual({
    status: 1,
    output: expect.stringContaining('salon confirm time-zone'),
  });
  await run(elsewhere, 'confirm', 'time-zone');
  const after = await serve(elsewhere);
  const asAdmin = async (token) => (await after.request('GET', '/operator/operators', { token })).status;
  expect(await asAdmin(tokens.accessToken)).toBe(401);
  const renewed = await after.request('POST', '/auth/refresh', {
    body: { refreshToken: tokens.refreshToken },
  });
  expect(await asAdmin(renewed.json.accessToken)).toBe(200);
});

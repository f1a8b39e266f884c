import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { testLocation } from '../testing/location.ts';
import { runSalon, spawnSalon } from '../testing/salon-process.ts';

async function commands() {
  const { dataDir, url, remove } = await testLocation();
  onTestFinished(remove);
  return {
    dataDir,
    embedded: !url,
    demo: ['demo', '--empty', '--port', '0', '--data', dataDir, ...(url ? ['--database', url] : [])],
    serve: ['serve', '--port', '0', '--data', dataDir],
    env: { SALON_TIME_ZONE: 'Europe/Zurich', DATABASE_URL: url },
  };
}
const clockOf = async (salon) => (await salon.request('GET', '/service')).json.now.slice(0, 13);

test("the demo keeps its clock through a kill, ignores production's settings, and is closed to serve", async () => {
  const { demo, serve, env, embedded, dataDir } = await commands();
  const sheet = join(dataDir, 'stores.csv');
  writeFileSync(sheet, 'code,name,address,lat,lon\nS01,Shibuya,Dogenzaka,35.6,139.7');
  const importStores = ['import', 'stores', sheet, '--data', dataDir];
  // A dry run does not make a new folder real.
  if (embedded) expect((await runSalon([...importStores, '--dry-run'], env)).status).toBe(0);
  const first = await spawnSalon([...demo, '--now', '2020-03-01T09:00+09:00'], {
    DATABASE_URL: 'nonsense',
  });
  expect(await clockOf(first)).toBe('2020-03-01T00');
  await first.request('POST', '/demo/clock', { body: { now: '2020-04-01T00:00Z' } });
  await first.request('POST', '/demo/clock', { body: { now: '2019-01-01T00:00:00Z' } });
  if (embedded)
    expect(await runSalon(demo)).toEqual({ status: 1, output: expect.stringContaining('in use by another') });
  await first.stop('SIGKILL');
  // Were it used, this address would fail before any connection.
  const realDatabase = env.DATABASE_URL ?? 'postgres://[';
  expect((await runSalon(importStores, { DATABASE_URL: realDatabase })).output).toContain('1 added');

  const second = await spawnSalon([...demo, '--now', '2020-03-01T09:00:00+09:00']);
  expect(await clockOf(second)).toBe('2020-04-01T00');
  expect((await second.stop()).status).toBe(0);
  expect(await runSalon(serve, env)).toEqual({
    status: 1,
    output: expect.stringContaining("a demo's made-up data"),
  });
}, 180_000);

test('serve needs its time zone, has no demo route, and is closed to the demo', async () => {
  const { demo, serve, env } = await commands();
  expect(await runSalon(serve)).toEqual({ status: 1, output: expect.stringContaining('SALON_TIME_ZONE') });
  const salon = await spawnSalon(serve, env);
  expect((await salon.request('GET', '/service')).json).toMatchObject({
    demo: false,
    timeZone: 'Europe/Zurich',
    publicUrl: salon.url,
  });
  expect((await salon.request('GET', '/demo/inbox?to=a@demo.example')).status).toBe(404);
  expect(Object.keys((await salon.request('GET', '/openapi.json')).json.paths).join()).not.toContain('demo');
  expect((await salon.stop()).status).toBe(0);
  expect(await runSalon(demo)).toEqual({ status: 1, output: expect.stringContaining('real data') });
}, 180_000);

test('a command that stores something makes a new database real', async () => {
  const { demo, env, dataDir } = await commands();
  expect((await runSalon(['admin', 'add', 'owner@example.com', '--data', dataDir], env)).status).toBe(0);
  expect(await runSalon(demo)).toEqual({ status: 1, output: expect.stringContaining('real data') });
}, 180_000);

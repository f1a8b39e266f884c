import { getForecast } from '@salon/contract/forecast';
import { importWaits } from '@salon/contract/imports';
import { enterWait, listWaits } from '@salon/contract/waits';
import { expect, onTestFinished, test } from 'vitest';
import { salonForFile, startSalon } from '../../testing/salon.ts';
import { signInAdmin } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';

const salon = await salonForFile();

test('two processes import one file at once, and each serves what the other wrote', async () => {
  const other = await startSalon({ beside: salon });
  onTestFinished(other.stop);
  await makeStore(salon.deps, 'S01');
  const { token, call: admin } = await signInAdmin(salon);
  const params = { code: 'S01' };
  const state = async (server) => (await server.call(getForecast, { params })).state;
  expect([await state(salon), await state(other)]).toEqual(['not_enough_data', 'not_enough_data']);

  const file = 'store,at,waiting\nS01,2026-12-15 10:00,1\nS01,2026-12-22 10:00,1\nS01,2026-12-29 10:00,1';
  const reports = await Promise.all([salon, other].map((server) => server.as(token)(importWaits, { file })));
  expect(reports.map(({ added }) => added).sort()).toEqual([0, 3]);
  for (const server of [salon, other])
    await expect.poll(() => state(server), { timeout: 20_000 }).toBe('ready');

  for (const waiting of [1, 2]) {
    await admin(enterWait, { params, body: { waiting } });
    await expect
      .poll(async () => (await other.call(listWaits)).waits[0]?.waiting, { timeout: 20_000 })
      .toBe(waiting);
  }
});

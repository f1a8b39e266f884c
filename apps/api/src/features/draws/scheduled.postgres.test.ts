import { listDraws, setDrawTerms } from '@salon/contract/draws';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startScheduler } from '../../jobs/scheduler.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signIn, signInAdmin } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';
import { earnStamps } from '../../testing/visits.ts';
import { auditLog } from '../audit/schema.ts';
import { drawsFeature } from './index.ts';

const salon = await salonForFile({ now: '2027-01-31T11:00:00+09:00' });

test('the scheduler draws a month by itself, at 00:05 after its end', async () => {
  await makeStore(salon.deps, 'S01');
  const admin = await signInAdmin(salon);
  const body = { details: '', prizes: [{ name: 'Comb', count: 1 }] };
  await admin.call(setDrawTerms, { params: { month: '2027-01' }, body });
  await earnStamps(salon, [await signIn(salon), await signIn(salon)]);
  const january = async () => (await admin.call(listDraws)).draws.find(({ month }) => month === '2027-01');

  // The scheduler follows the machine's clock, which stands still here until it is moved.
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const setClocks = (instant: string) => [salon.clock.set(instant), vi.setSystemTime(instant)];
  setClocks('2027-02-01T00:04:59+09:00');
  const stop = await startScheduler(salon.deps, drawsFeature.jobs ?? []);
  onTestFinished(stop);
  expect(await january()).toMatchObject({ status: 'due' });

  setClocks('2027-02-01T00:05:01+09:00');
  await expect.poll(january, { timeout: 40_000 }).toMatchObject({ status: 'drawn', result: { winners: 1 } });
  expect(await salon.deps.db.select().from(auditLog)).toContainEqual(
    expect.objectContaining({ action: 'draw.run', actor: 'scheduled job' }),
  );
});

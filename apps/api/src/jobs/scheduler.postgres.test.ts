import { expect, onTestFinished, test } from 'vitest';
import { salonForFile, startSalon } from '../testing/salon.ts';
import { startScheduler } from './scheduler.ts';

const salon = await salonForFile();

test('processes that start at once all get their schedules', async () => {
  const other = await startSalon({ beside: salon });
  onTestFinished(other.stop);
  await (await startScheduler(salon.deps, []))();
  const jobs = Array.from({ length: 60 }, (_, at) => ({ name: `job-${at}`, cron: '0 0 1 1 *', run() {} }));
  const starts = await Promise.allSettled(
    [salon, other, salon, other].map(({ deps }) => startScheduler(deps, jobs)),
  );
  for (const start of starts) await start.value?.();
  expect(starts.map(({ reason }) => reason?.message)).toEqual(Array(4).fill(undefined));
});

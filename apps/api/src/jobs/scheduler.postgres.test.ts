import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { salonForFile, startSalon } from '../testing/salon.ts';
import { startScheduler } from './scheduler.ts';

const salon = await salonForFile();

test('a process that starts waits while another is writing the schedules', async () => {
  const other = await startSalon({ beside: salon });
  onTestFinished(other.stop);
  await (await startScheduler(salon.deps, []))();
  const { starting } = await salon.deps.database.exclusive('schedules', async () => {
    const starting = startScheduler(other.deps, [{ name: 'yearly', cron: '0 0 1 1 *', run() {} }]);
    expect(await Promise.race([starting, setTimeout(1_000, 'waiting')])).toBe('waiting');
    return { starting };
  });
  await (await starting)();
});

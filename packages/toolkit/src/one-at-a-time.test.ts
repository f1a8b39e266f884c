import { expect, test, vi } from 'vitest';
import { oneAtATime, sharedRun } from './one-at-a-time.ts';

test('work under one name keeps its order, also past a failure, and holds up no other name', async () => {
  const inTurn = oneAtATime();
  const done = [];
  const slowFailure = async () => {
    await new Promise((resolve) => setTimeout(resolve));
    done.push('first');
    throw new Error('failed');
  };
  const results = await Promise.allSettled([
    inTurn('a', slowFailure),
    inTurn('a', async () => done.push('second')),
    inTurn('b', async () => done.push('other')),
  ]);
  expect(done).toEqual(['other', 'first', 'second']);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled', 'fulfilled']);
});

test('calls during a run share its outcome, and a later call runs again', async () => {
  const work = vi.fn().mockRejectedValueOnce('failed').mockResolvedValue('done');
  const run = sharedRun(work);
  expect((await Promise.allSettled([run(), run()])).map(({ reason }) => reason)).toEqual([
    'failed',
    'failed',
  ]);
  expect(await run()).toBe('done');
  expect(work).toHaveBeenCalledTimes(2);
});

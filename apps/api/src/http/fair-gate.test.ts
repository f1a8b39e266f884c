import { expect, test } from 'vitest';
import { fairGate, MAX_WAITING_FROM_ONE } from './fair-gate.ts';

test("a newcomer passes another address's queue, which is refused past its limit", async () => {
  const gate = fairGate();
  const order = [];
  const enter = (address) =>
    gate(address).then((end) => {
      order.push(address);
      end();
    });
  const flood = Array.from({ length: MAX_WAITING_FROM_ONE + 4 }, () => enter('flood'));
  expect(() => gate('flood')).toThrow(expect.objectContaining({ code: 'rate_limited' }));
  await Promise.all([...flood, enter('newcomer')]);
  expect(order.indexOf('newcomer')).toBe(5);
});

test('requests that wait on something else do not keep their turns', async () => {
  const gate = fairGate();
  expect(await Promise.all(Array.from({ length: 12 }, () => gate('one')))).toHaveLength(12);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../time/duration.ts';
import { ticketState } from './ticket.ts';

test.each([
  [0, 'waiting'],
  [HOUR_MS - 1, 'waiting'],
  [HOUR_MS, 'open'],
  [168 * HOUR_MS - 1, 'open'],
  [168 * HOUR_MS, 'expired'],
])('%i ms after the scan a ticket is %s', (elapsedMs, state) => {
  expect(ticketState({ scannedAtMs: 5, answeredAtMs: null }, 5 + elapsedMs)).toBe(state);
});

test('a state never goes back, and answered is final', () => {
  const order = ['waiting', 'open', 'expired'];
  const span = fc.nat(200 * HOUR_MS);
  fc.assert(
    fc.property(span, span, (nowMs, laterMs) => {
      const rank = (atMs: number) => order.indexOf(ticketState({ scannedAtMs: 0, answeredAtMs: null }, atMs));
      expect(rank(nowMs + laterMs)).toBeGreaterThanOrEqual(rank(nowMs));
      expect(ticketState({ scannedAtMs: 0, answeredAtMs: nowMs }, nowMs + laterMs)).toBe('answered');
    }),
    { seed: 3 },
  );
});

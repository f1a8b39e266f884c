import { syncCounter } from '@salon/contract/counter-line';
import { Unreachable } from '@salon/contract/errors';
import { pressChair } from '@salon/domain/line/chairs';
import { applyEntries, tapOn, unfitTaps } from '@salon/domain/line/entries';
import { NO_EXPERIENCE } from '@salon/domain/line/experience';
import { issueTickets } from '@salon/domain/line/issue';
import { stateOf } from '@salon/domain/line/progress';
import { emptyLine } from '@salon/domain/line/store-line';
import { UNLISTED_HOURS } from '@salon/domain/stores/opening-hours';
import { iso } from '@salon/domain/time/dates';
import { MINUTE_MS } from '@salon/domain/time/duration';
import * as v from 'valibot';
import { beforeEach, expect, test, vi } from 'vitest';
import { countOf, createCounterLog, lineOf } from './counter-log.ts';

const OPENING_MS = Date.parse('2027-03-10T10:00:00Z');
const STORE = {
  code: 'S01',
  hours: UNLISTED_HOURS,
  clock: { offsetMinutes: 0, nextChange: null },
  seats: 2,
  active: true,
  timesEditedAtMs: null,
};

beforeEach(() => {
  const items = new Map();
  vi.stubGlobal('localStorage', {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: (key) => items.delete(key),
  });
});

/** The line's rules behind the route's schema, so that a batch which is too large is refused. */
function standInServer() {
  const server = {
    line: emptyLine(STORE, NO_EXPERIENCE, OPENING_MS),
    nowMs: OPENING_MS,
    calls: 0,
    loses: () => false,
  };
  server.api = async (_, { body }) => {
    const batch = v.parse(syncCounter.body, body);
    const own = (entries) => entries.map((entry) => ({ ...entry, device: 'desk' }));
    const taps = own(batch.taps);
    server.line = applyEntries(server.line, { ...batch, taps, presses: own(batch.presses) }, server.nowMs);
    if (server.loses(++server.calls)) throw new Unreachable();
    const { line, calls: version, nowMs } = server;
    return { version, asOf: iso(nowMs), deviceId: 'desk', series: 1, line, unfit: unfitTaps(line, taps) };
  };
  return server;
}

function issue(log, index, atMs) {
  const barcodes = [`S01-20270310-${index + 1}`];
  log.add({ tickets: issueTickets(lineOf(log.saved(), atMs), { barcodes, series: 1 }, atMs) });
}

test('a day too long for one request is sent in turns, whole, though replies are lost', async () => {
  const server = standInServer();
  const log = createCounterLog(server.api, 'S01');
  await log.sync();
  const customers = 310;
  for (let index = 0; index < customers; index++) {
    server.nowMs += MINUTE_MS;
    issue(log, index, server.nowMs);
    const stamp = { id: `tap-${index}`, atMs: server.nowMs, device: 'desk' };
    log.add(pressChair(lineOf(log.saved(), server.nowMs), 1, 'next', stamp));
  }

  server.loses = (call) => call % 2 === 0;
  const reloaded = createCounterLog(server.api, 'S01');
  while (countOf(reloaded.saved().unsent) > 0)
    await reloaded.sync().catch((error) => expect(error).toBeInstanceOf(Unreachable));
  expect(server.line.places.map((place) => stateOf(place, server.nowMs))).toEqual([
    ...Array(customers - 1).fill('done'),
    'cutting',
  ]);
  expect(reloaded.saved().unfit).toEqual([]);
});

test("a tap that was taken is reported once another tablet's earlier tap overtakes it", async () => {
  const server = standInServer();
  const log = createCounterLog(server.api, 'S01');
  await log.sync();
  issue(log, 0, OPENING_MS);
  await log.sync();
  const [place] = server.line.places;
  server.nowMs += 2 * MINUTE_MS;
  log.add({ taps: [tapOn(place, 'start', { id: 'own', atMs: server.nowMs, device: 'desk' })] });
  await log.sync();
  expect(log.saved().unfit).toEqual([]);

  const removal = tapOn(place, 'remove', { id: 'other', atMs: OPENING_MS + MINUTE_MS, device: 'phone' });
  server.line = applyEntries(server.line, { taps: [removal] }, server.nowMs);
  await log.sync();
  await log.sync();
  expect(log.saved().unfit).toEqual([1001]);
});

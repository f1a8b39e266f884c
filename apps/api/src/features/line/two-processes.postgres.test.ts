import { getCounterQueue, issueTicket, takeCounterStep } from '@salon/contract/counter';
import { pairDevice } from '@salon/contract/devices';
import { followLine } from '@salon/contract/follow-line';
import { createCheckIn } from '@salon/contract/queue';
import { listTickets } from '@salon/contract/tickets';
import { listWaits } from '@salon/contract/waits';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { spawnSalon } from '../../testing/salon-process.ts';
import { queryOnce, scratchDatabase, scratchFolder } from '../../testing/scratch.ts';
import { signIn } from '../../testing/sign-in.ts';

const database = await scratchDatabase();
const folders = [scratchFolder(), scratchFolder()];
const servers = await Promise.all(
  folders.map(({ path }) =>
    spawnSalon([
      'demo',
      '--empty',
      '--database',
      database.url,
      '--data',
      path,
      '--now',
      '2027-01-05T11:00:00+09:00',
    ]),
  ),
);
afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  for (const folder of folders) folder.remove();
  await database.drop();
});

const either = (index) => servers[index % 2];
const admin = await signIn(servers[0], 'admin@demo.example');
const sheet = [
  'code,name,address,lat,lon,seats',
  ...['S01', 'S02', 'S03'].map((code) => `${code},Store,Street,35,139,20`),
];
await servers[0].request('POST', '/operator/imports/stores', { token: admin.token, body: sheet.join('\n') });
const counterAt = async (code) =>
  (await admin.call(pairDevice, { params: { code }, body: { name: 'Front' } })).deviceKey;

test('100 simultaneous joins on two processes get 100 different numbers in one order', async () => {
  const key = await counterAt('S01');
  const customers = await Promise.all(Array.from({ length: 50 }, (_, index) => signIn(either(index))));
  const streamed = [];
  // With no way to poll, what arrives has come by the stream.
  const stop = followLine({
    api: () => Promise.reject(new Error('No polling')),
    baseUrl: servers[1].url,
    fetch,
    storeCode: 'S01',
    onLine: (line) => streamed.push(line.waiting.map(({ number }) => number)),
    onLost: () => {},
  });
  onTestFinished(stop);

  const numbers = await Promise.all(
    customers.flatMap(({ token }, index) => [
      either(index)
        .as(token)(createCheckIn, { params: { code: 'S01' }, body: { partySize: 1 } })
        .then((joined) => joined.numbers[0]),
      either(index + 1)
        .as(key)(issueTicket)
        .then(({ number }) => number),
    ]),
  );
  const inOrder = Array.from({ length: 100 }, (_, index) => index + 1);
  expect(numbers.toSorted((a, b) => a - b)).toEqual(inOrder);
  for (const server of servers) {
    expect((await server.as(key)(getCounterQueue)).waiting.map(({ number }) => number)).toEqual(inOrder);
    await vi.waitFor(async () => expect((await server.call(listWaits)).waits[0].waiting).toBe(100), 30_000);
  }
  const stored = await queryOnce(database.url, 'select number from line_tickets order by issued_at, number');
  expect(stored.map(({ number }) => number)).toEqual(inOrder);

  await vi.waitFor(() => expect(streamed.at(-1)).toEqual(inOrder), 30_000);
  for (const line of streamed) expect(line).toEqual(inOrder.slice(0, line.length));
  // Sooner than the stream's own ping, which would also bring it.
  await servers[0].as(key)(takeCounterStep, { params: { number: '1', step: 'start' } });
  await vi.waitFor(() => expect(streamed.at(-1)).toEqual(inOrder.slice(1)), 15_000);
});

test('one account racing at two stores gets one place, and two counters racing start one visit', async () => {
  const keys = { S02: await counterAt('S02'), S03: await counterAt('S03') };
  const customer = await signIn(servers[0]);
  const attempts = await Promise.allSettled(
    Array.from({ length: 12 }, (_, index) =>
      either(index).as(customer.token)(createCheckIn, {
        params: { code: index % 4 < 2 ? 'S02' : 'S03' },
        body: { partySize: 1 },
      }),
    ),
  );
  expect(attempts.map(({ reason }) => reason?.code).filter(Boolean)).toEqual(
    Array(11).fill('already_checked_in'),
  );

  const { storeCode } = attempts.find(({ value }) => value).value;
  await Promise.all(
    Array.from({ length: 8 }, (_, index) =>
      either(index).as(keys[storeCode])(takeCounterStep, { params: { number: '1', step: 'start' } }),
    ),
  );
  expect((await customer.call(listTickets)).tickets).toHaveLength(1);
});

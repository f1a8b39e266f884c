import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { seededRandom } from '@salon/toolkit/random';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../apps/api/src/db/open.ts';
import { places } from '../../apps/api/src/features/line/schema.ts';
import { answers } from '../../apps/api/src/features/surveys/schema.ts';
import { tickets } from '../../apps/api/src/features/tickets/schema.ts';
import { scratchFolder } from '../../apps/api/src/testing/scratch.ts';
import { signIn } from '../../apps/api/src/testing/sign-in.ts';
import { startPostgres } from '../../scripts/local-postgres.ts';
import { Cluster } from './cluster.ts';
import { IS_LONG, KILLS, SEED, TIMEOUT_MS } from './options.ts';

const FIRST_DAY_MS = Date.parse('2027-03-01T11:20:00+09:00');
const CUSTOMERS = IS_LONG ? 24 : 8;
const BOOKERS = CUSTOMERS / 2;
const OFFLINE_TICKETS = CUSTOMERS / 2;
// Customers scan at SCAN, which has no counter, check in at LINE and book at BOOK. FLOOR's two tablets work offline.
const STORES = ['code,name,address,lat,lon,seats']
  .concat(['SCAN', 'LINE', 'BOOK', 'FLOOR'].map((code) => `${code},${code},1 Test Street,35,139,30`))
  .join('\n');
const oneTo = (last) => Array.from({ length: last }, (_, index) => index + 1);

/** Answers yesterday's tickets, checks in, and scans three more. What the server acknowledged goes into `ledger`. */
async function liveOneDay(cluster, customer, day, ledger) {
  const write = (path, body) =>
    cluster.send('POST', path, { token: customer.token, body, headers: { 'idempotency-key': randomUUID() } });
  for (const id of customer.open.splice(0)) {
    await write(`/tickets/${id}/answer`, { scores: [1, 2, 3, 4, 5], comment: id });
    ledger.answered.push(id);
  }
  ledger.inLine.push(...(await write('/stores/LINE/check-ins', { partySize: 2 })).numbers);
  for (let scan = 0; scan < 3; scan++) {
    const { id } = await write('/tickets', { barcode: `SCAN-${day}-${++ledger.barcodes}`, forChild: false });
    customer.open.push(id);
    ledger.scanned.push(id);
  }
}

/** Everyone books ten minutes ahead. Then the clock gets there, and the job that joins them runs among the faults. */
async function bookAndJoin(cluster, bookers, nowMs) {
  const arriveAt = new Date(nowMs + 10 * MINUTE_MS).toISOString();
  const book = ({ token }) =>
    cluster.send('POST', '/stores/BOOK/check-ins', {
      token,
      body: { partySize: 1, arriveAt },
      headers: { 'idempotency-key': randomUUID() },
    });
  for (const { numbers } of await Promise.all(bookers.map(book))) expect(numbers).toEqual([]);
  await Promise.all(bookers.map(() => cluster.send('POST', '/demo/clock', { body: { now: arriveAt } })));
}

/** A tablet hands in cuts that it issued and made offline, each batch overlapping the one before. */
async function handInOfflineWork(cluster, token, day, nowMs, ledger) {
  const { series } = await cluster.send('POST', '/counter/sync', { token, body: {} });
  const cuts = oneTo(OFFLINE_TICKETS).map((count) => {
    const [number, atMs] = [series * 1000 + count, nowMs - (OFFLINE_TICKETS - count + 1) * MINUTE_MS];
    const barcode = `FLOOR-${day}-${1e11 + ++ledger.barcodes}`;
    const taps = ['start', 'finish'].map((step, seen) => ({
      id: randomUUID(),
      barcode,
      step,
      seen,
      atMs: atMs + seen,
    }));
    return { ticket: { barcode, number, issuedAtMs: atMs, promise: null, party: null }, taps };
  });
  for (const [index, { ticket }] of cuts.entries()) {
    const batch = cuts.slice(Math.max(0, index - 1), index + 1);
    const body = { tickets: batch.map((cut) => cut.ticket), taps: batch.flatMap((cut) => cut.taps) };
    expect((await cluster.send('POST', '/counter/sync', { token, body })).unfit).toEqual([]);
    ledger.cutOffline.push(`${ticket.barcode} ${ticket.number} done 2`);
  }
}

test.for([
  { name: 'two processes on Postgres', processes: 2 },
  { name: 'the embedded database', processes: 1 },
])(
  'every acknowledged write is there exactly once: $name',
  { timeout: TIMEOUT_MS },
  async ({ name, processes }) => {
    const folder = scratchFolder();
    const postgres = processes > 1 ? await startPostgres() : undefined;
    const args = ['demo', '--empty', '--data', folder.path, '--now', new Date(FIRST_DAY_MS).toISOString()];
    const cluster = new Cluster(
      postgres ? [...args, '--database', postgres.url] : args,
      processes,
      seededRandom(SEED),
      postgres,
    );
    onTestFinished(async () => {
      await cluster.stop();
      postgres?.remove();
      folder.remove();
    });
    const [first] = await cluster.calm();

    const admin = (await signIn(first, 'admin@demo.example')).token;
    await cluster.send('POST', '/operator/imports/stores', { token: admin, body: STORES });
    const counters = [];
    for (const code of ['LINE', 'BOOK', 'FLOOR', 'FLOOR']) {
      const options = { token: admin, body: { name: 'Counter' } };
      counters.push((await cluster.send('POST', `/operator/stores/${code}/devices`, options)).deviceKey);
    }
    const people = [];
    for (let index = 0; index < CUSTOMERS + BOOKERS; index++)
      people.push({ ...(await signIn(first, `customer${index}@faults.example`)), open: [] });
    const [customers, bookers] = [people.slice(0, CUSTOMERS), people.slice(CUSTOMERS)];

    const ledger = { scanned: [], answered: [], inLine: [], cutOffline: [], barcodes: 0 };
    for (let days = 0; days < 2 || cluster.tally.kills < KILLS; days++) {
      const now = new Date(FIRST_DAY_MS + days * DAY_MS).toISOString();
      for (const server of await cluster.calm())
        await server.request('POST', '/demo/clock', { body: { now } });
      for (const token of counters)
        await cluster.send('PATCH', '/counter/queue', { token, body: { stylists: 30 } });
      for (const customer of people) {
        const body = { refreshToken: customer.refreshToken };
        customer.token = (await cluster.send('POST', '/auth/refresh', { body })).accessToken;
      }

      cluster.stormy = true;
      const day = now.slice(0, 10).replaceAll('-', '');
      await Promise.all([
        ...customers.map((customer) => liveOneDay(cluster, customer, day, ledger)),
        bookAndJoin(cluster, bookers, Date.parse(now)),
        ...counters.slice(2).map((token) => handInOfflineWork(cluster, token, day, Date.parse(now), ledger)),
      ]);

      // Each process's cached view of the line must come right too, whatever news it missed.
      const promised = ledger.inLine.splice(0).sort((a, b) => a - b);
      expect(promised).toEqual(oneTo(CUSTOMERS * 2));
      for (const server of await cluster.calm()) {
        const line = (code) => async () =>
          (await server.request('GET', `/stores/${code}/line`)).json.waiting?.map(({ number }) => number);
        await expect.poll(line('LINE'), { timeout: 30_000 }).toEqual(promised);
        await expect.poll(line('BOOK'), { timeout: 30_000 }).toEqual(oneTo(BOOKERS));
      }
    }

    await cluster.stop();
    const database = await connect({ dataDir: folder.path, url: postgres?.url });
    const [storedTickets, storedAnswers, storedPlaces] = [
      await database.db.select().from(tickets),
      await database.db.select().from(answers),
      await database.db.select().from(places),
    ];
    await database.close();
    expect(storedTickets.map(({ id }) => id).sort()).toEqual(ledger.scanned.sort());
    expect(storedTickets.flatMap(({ id, stampMonth }) => (stampMonth ? id : [])).sort()).toEqual(
      ledger.answered.sort(),
    );
    expect(storedAnswers.map(({ comment }) => comment).sort()).toEqual(ledger.answered);
    expect(
      storedPlaces
        .filter(({ barcode }) => barcode.startsWith('FLOOR'))
        .map(({ barcode, number, state, taps }) => `${barcode} ${number} ${state} ${taps.length}`)
        .sort(),
    ).toEqual(ledger.cutOffline.sort());
    expect(cluster.tally.cutOff).toBeGreaterThan(0);
    console.log(`${name}, seed ${SEED}: ${JSON.stringify(cluster.tally)}`);
  },
);

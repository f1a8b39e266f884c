import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@salon/domain/time/duration';
import { seededRandom } from '@salon/toolkit/random';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../apps/api/src/db/open.ts';
import { answers } from '../../apps/api/src/features/surveys/schema.ts';
import { tickets } from '../../apps/api/src/features/tickets/schema.ts';
import { scratchFolder } from '../../apps/api/src/testing/scratch.ts';
import { signIn } from '../../apps/api/src/testing/sign-in.ts';
import { startPostgres } from '../../scripts/local-postgres.ts';
import { Cluster } from './cluster.ts';
import { IS_LONG, KILLS, SEED, TIMEOUT_MS } from './options.ts';

const FIRST_DAY_MS = Date.parse('2027-03-01T11:00:00+09:00');
const CUSTOMERS = IS_LONG ? 24 : 8;
// Customers scan at SCAN, which has no counter, and check in at LINE.
const STORES = 'code,name,address,lat,lon\nSCAN,Scan,1 Test Street,35,139\nLINE,Line,2 Test Street,35,139\n';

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
    const { deviceKey } = await cluster.send('POST', '/operator/stores/LINE/devices', {
      token: admin,
      body: { name: 'Counter' },
    });
    const customers = [];
    for (let index = 0; index < CUSTOMERS; index++)
      customers.push({ ...(await signIn(first, `customer${index}@faults.example`)), open: [] });

    const ledger = { scanned: [], answered: [], inLine: [], barcodes: 0 };
    for (let days = 0; days < 2 || cluster.tally.kills < KILLS; days++) {
      const now = new Date(FIRST_DAY_MS + days * DAY_MS).toISOString();
      for (const server of await cluster.calm())
        await server.request('POST', '/demo/clock', { body: { now } });
      await cluster.send('PATCH', '/counter/queue', { token: deviceKey, body: { stylists: 10 } });
      for (const customer of customers) {
        const body = { refreshToken: customer.refreshToken };
        customer.token = (await cluster.send('POST', '/auth/refresh', { body })).accessToken;
      }

      cluster.stormy = true;
      const day = now.slice(0, 10).replaceAll('-', '');
      await Promise.all(customers.map((customer) => liveOneDay(cluster, customer, day, ledger)));

      // Each process's cached view of the line must come right too, whatever news it missed.
      const promised = ledger.inLine.splice(0).sort((a, b) => a - b);
      expect(promised).toEqual(Array.from({ length: CUSTOMERS * 2 }, (_, index) => index + 1));
      for (const server of await cluster.calm()) {
        const line = async () =>
          (await server.request('GET', '/stores/LINE/line')).json.waiting?.map(({ number }) => number);
        await expect.poll(line, { timeout: 30_000 }).toEqual(promised);
      }
    }

    await cluster.stop();
    const database = await connect({ dataDir: folder.path, url: postgres?.url });
    const [storedTickets, storedAnswers] = [
      await database.db.select().from(tickets),
      await database.db.select().from(answers),
    ];
    await database.close();
    expect(storedTickets.map(({ id }) => id).sort()).toEqual(ledger.scanned.sort());
    expect(storedTickets.flatMap(({ id, stampMonth }) => (stampMonth ? id : [])).sort()).toEqual(
      ledger.answered.sort(),
    );
    expect(storedAnswers.map(({ comment }) => comment).sort()).toEqual(ledger.answered);
    expect(cluster.tally.cutOff).toBeGreaterThan(0);
    console.log(`${name}, seed ${SEED}: ${JSON.stringify(cluster.tally)}`);
  },
);

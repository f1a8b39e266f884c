import { randomUUID } from 'node:crypto';
import { getIssuedTicket, getLine } from '@salon/contract/queue';
import { listReportDays } from '@salon/contract/reports';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { sha256 } from '../../base/sha256.ts';
import { knownMigrations, migrate } from '../../db/migrate.ts';
import { connect } from '../../db/open.ts';
import { codeOf } from '../../testing/line-store.ts';
import { startSalon } from '../../testing/salon.ts';
import { scratchDatabase, scratchFolder } from '../../testing/scratch.ts';
import { signInAdmin } from '../../testing/sign-in.ts';
import { everyDay } from '../../testing/stores.ts';
import { lines, places } from './schema.ts';

const tokyo = (time) => `2027-01-${time}+09:00`;
const [storeId, userId, deviceId] = [randomUUID(), randomUUID(), randomUUID()];
const token = 'dev_made-up';
const barcodeOf = (day, number) => `S01-2027010${3 + day}-${number}`;

/** A row of `line_tickets` as 0.1.0 wrote it. Day 1 is the 4th, and day 2 the 5th, on which it is now 12:00. */
function ticket(day, number, state, taken, more) {
  const at = (time) => tokyo(`0${3 + day}T${time}`);
  const steps = Object.entries(taken).map(([step, time]) => ({ step, atMs: Date.parse(at(time)) }));
  const ended = ['done', 'missed', 'cancelled'].includes(state);
  return {
    ...{ day, number, state, steps, barcode: barcodeOf(day, number), store_id: storeId },
    issued_at: at(`11:0${number}:07`),
    ended_at: ended ? new Date(steps.at(-1).atMs) : null,
    ...more,
  };
}

function checkIn(id, more) {
  return {
    check_in_id: id,
    user_id: userId,
    kind: 'own',
    travel_minutes: 10,
    told_next: false,
    miss_counts: false,
    ...more,
  };
}

const party = randomUUID();
const stored = {
  stores: [
    {
      id: storeId,
      code: 'S01',
      name: 'Made up',
      address: 'Street',
      lat: 35,
      lon: 139,
      time_zone: 'Asia/Tokyo',
      hours: everyDay('10:00-20:00'),
    },
  ],
  users: [{ id: userId, auth_id: 'made-up', email: 'old@example.com' }],
  devices: [
    {
      id: deviceId,
      store_id: storeId,
      name: 'Front',
      kind: 'counter',
      key_hash: sha256(token),
      paired_at: tokyo('01T10:00'),
    },
  ],
  lines: [
    {
      ...{ store_id: storeId, version: 40, day: 2, next_number: 8, stylists: 2, paused: false },
      day_started_at: tokyo('05T11:01:07'),
      contact_at: tokyo('05T11:59'),
      experience: { cutSeconds: [600, 720, 660], reachBelow: 1, reachAbove: 1.3 },
    },
  ],
  line_tickets: [
    ticket(1, 1, 'done', { call: '11:10:03', start: '11:11:03', finish: '11:22:03' }),
    ticket(1, 2, 'missed', { absent: '11:30:03', miss: '11:40:03' }, checkIn(randomUUID())),
    ticket(1, 3, 'cancelled', { remove: '11:31:03' }),
    ticket(1, 4, 'cancelled', { cancel: '21:00' }),
    ticket(1, 5, 'cancelled', { cancel: '21:00' }),
    ticket(2, 1, 'cutting', { start: '11:50:03' }),
    ticket(2, 2, 'held', { call: '11:54:03', absent: '11:55:03' }),
    ticket(2, 3, 'waiting', {}),
    ticket(2, 4, 'waiting', { absent: '11:52:03', arrive: '11:57:03' }),
    ticket(2, 5, 'called', { call: '11:58:03' }),
    ticket(2, 6, 'waiting', {}, checkIn(party)),
    ticket(2, 7, 'waiting', {}, checkIn(party, { kind: 'child', child_age_band: '10s' })),
  ],
  // The tablet never got the reply to this tap, and still holds it.
  idempotency_keys: [
    {
      caller_id: deviceId,
      key: 'heard',
      created_at: tokyo('05T11:58'),
      request_hash: sha256(
        JSON.stringify({ number: 3, step: 'start', at: '2027-01-05T02:58:00.000Z', undo: false }),
      ),
    },
  ],
};

const [database, folder] = [await scratchDatabase(), scratchFolder()];
const location = {
  url: database.url,
  dataDir: folder.path,
  remove: () => database.drop().then(folder.remove),
};
const old = await connect(location);
await old.transaction(async (tx) => {
  await migrate(tx, knownMigrations().slice(0, 1));
  for (const [table, rows] of Object.entries(stored)) {
    const columns = sql.raw([...new Set(rows.flatMap(Object.keys))].join());
    await tx.execute(sql`insert into ${sql.raw(table)} (${columns})
      select ${columns} from json_populate_recordset(null::${sql.raw(table)}, ${JSON.stringify(rows)})`);
  }
});
await old.transaction(migrate).finally(() => old.close());
const salon = await startSalon({ location, now: tokyo('05T12:00') });
afterAll(salon.stop);

const lookUp = (day, number) => salon.call(getIssuedTicket, { params: { barcode: barcodeOf(day, number) } });

test("0.1.0's open and ended tickets keep their states, order and times", async () => {
  for (const { day, number, state } of stored.line_tickets)
    expect(await lookUp(day, number)).toMatchObject({ day, number, state });
  expect([(await lookUp(1, 3)).ending, (await lookUp(1, 4)).ending]).toEqual(['removed', 'day_ended']);
  const line = await salon.call(getLine, { params: { code: 'S01' } });
  expect(line).toMatchObject({
    day: 2,
    version: 40,
    closed: null,
    calledOff: false,
    cutting: [1],
    held: [{ number: 2 }],
  });
  expect(line.waiting.map(({ number }) => number)).toEqual([5, 4, 3, 6, 7]);
  expect(line.wait.low).toBeGreaterThan(0);

  const rows = await salon.deps.db.select().from(places).orderBy(places.day, places.number);
  expect(rows[0]).toMatchObject({
    date: '2027-01-04',
    turnAt: Date.parse(tokyo('04T11:10:03')),
    finishedAt: Date.parse(tokyo('04T11:22:03')),
  });
  expect(rows[1]).toMatchObject({ excused: true });
  expect(rows.at(-1)).toMatchObject({
    party: 6,
    childAgeBand: '10s',
    dayEndsAt: Date.parse(tokyo('05T21:00')),
  });
});

test("0.1.0's learnt pace is kept, and its days are in the reports", async () => {
  const [{ experience }] = await salon.deps.db.select().from(lines);
  expect(experience).toMatchObject({ totals: { cuts: 3, cutMinutes: 33 }, reachBelow: 1, reachAbove: 1.3 });
  const query = { from: '2027-01-04', to: '2027-01-04' };
  expect((await (await signInAdmin(salon)).call(listReportDays, { query })).rows).toMatchObject([
    { issued: 5, served: 1, missed: 1, cancelled: 3, medianWaitMinutes: 10, cutMinutes: 11 },
  ]);
});

test('taps that still wait in a 0.1.0 tablet are taken, once, and the numbers go on', async () => {
  const send = (method, path, key) =>
    salon.request(method, `/counter/tickets${path}`, { token, headers: { 'idempotency-key': key } });
  expect(codeOf(await send('POST', '/3/start?at=2027-01-05T02:58:00.000Z', 'heard'))).toBe('200');
  await send('POST', '/4/start?at=2027-01-04T10:50:00.000Z', 'yesterday');
  await send('DELETE', '/5/call?at=2027-01-05T02:59:00.000Z', 'undo');
  const states = await Promise.all(
    [
      [2, 3],
      [1, 4],
      [2, 4],
      [2, 5],
    ].map(async (place) => (await lookUp(...place)).state),
  );
  expect(states).toEqual(['waiting', 'done', 'waiting', 'waiting']);
  expect((await send('POST', '', 'new')).json.number).toBe(8);
});

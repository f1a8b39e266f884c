import { getForecast, getOutlook, getWaitHeatMap } from '@salon/contract/forecast';
import { importWaits } from '@salon/contract/imports';
import {
  addStore,
  editStore,
  getStoreRecord,
  searchStoreRecords,
  setSpecialHours,
} from '@salon/contract/store-records';
import { listMyStores, listStores } from '@salon/contract/stores';
import { enterWait, listWaits } from '@salon/contract/waits';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { seededRandom } from '@salon/toolkit/random';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { transact } from '../../db/transact.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signInAdmin, signInStaff } from '../../testing/sign-in.ts';
import { everyDay, makeStore } from '../../testing/stores.ts';
import { auditLog } from '../audit/schema.ts';
import { findStore } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';
import { selectWaits } from '../waits/list-waits.ts';
import { waitSamples } from '../waits/schema.ts';
import { setLiveWait } from '../waits/set-live-wait.ts';

const salon = await salonForFile();
let admin = (await signInAdmin(salon)).call;
async function moveTo(instant) {
  salon.clock.set(instant);
  admin = (await signInAdmin(salon)).call;
}

const PLACE = { name: 'Shibuya', address: '1-2-3 Dogenzaka', lat: 35.658, lon: 139.7016 };
const listed = async (code) => (await salon.call(listStores)).stores.find((store) => store.code === code);
const waitOf = async (code) =>
  (await salon.call(listWaits)).waits.find(({ storeCode }) => storeCode === code);
const enter = (code, waiting) => admin(enterWait, { params: { code }, body: { waiting } });
const edit = (code, body) => admin(editStore, { params: { code }, body });
const forecast = (code, date) => salon.call(getForecast, { params: { code }, query: { date } });
const valuesOf = async (code, date) =>
  Object.fromEntries(
    (await forecast(code, date)).slots.flatMap(({ time, waiting }) =>
      waiting === null ? [] : [[time, waiting]],
    ),
  );
const addHistory = (code, rows) =>
  admin(importWaits, { file: ['store,at,waiting', ...rows.map((row) => `${code},${row}`)].join('\n') });
const samplesOf = ({ id }) => salon.deps.db.select().from(waitSamples).where(eq(waitSamples.storeId, id));
const actionsOn = async (code) =>
  (await salon.deps.db.select().from(auditLog).where(eq(auditLog.subject, code)).orderBy(auditLog.id)).map(
    ({ action }) => action,
  );

describe('store records', () => {
  test('a store is added, edited and deactivated, each change showing at once and audited', async () => {
    expect(await listed('A1')).toBeUndefined();
    await admin(addStore, { body: { code: 'a1', ...PLACE, locality: 'Shibuya' } });
    expect(await listed('A1')).toMatchObject({
      address: '1-2-3 Dogenzaka, Shibuya',
      timeZone: 'Asia/Tokyo',
      seats: null,
    });
    await enter('A1', 2);

    await edit('A1', {
      version: 1,
      timeZone: 'america/toronto',
      hours: everyDay('10:00-20:00', '2026-01-01: X, 2027-02-01: X'),
    });
    expect(await listed('A1')).toMatchObject({
      timeZone: 'America/Toronto',
      clock: { offsetMinutes: -300, nextChange: { at: '2027-03-14T07:00:00.000Z', offsetMinutes: -240 } },
    });
    expect((await listed('A1')).hours.special).toEqual({ '2027-02-01': [] });

    await edit('A1', { version: 2, active: false });
    expect([await listed('A1'), await waitOf('A1')]).toEqual([undefined, undefined]);
    await expect(forecast('A1')).rejects.toMatchObject({ code: 'not_found' });
    await expect(admin(addStore, { body: { code: 'A1', ...PLACE } })).rejects.toMatchObject({
      code: 'conflict',
    });
    expect(await actionsOn('A1')).toEqual(['store.add', 'wait.enter', 'store.update', 'store.deactivate']);
  });

  test('of two edits from one version, one is refused and overwrites nothing', async () => {
    await admin(addStore, { body: { code: 'A2', ...PLACE } });
    const results = await Promise.allSettled([
      edit('A2', { version: 1, seats: 2 }),
      edit('A2', { version: 1, seats: 5 }),
    ]);
    const saved = results.find(({ status }) => status === 'fulfilled').value;
    expect(results.find(({ status }) => status === 'rejected').reason.code).toBe('conflict');
    expect(await admin(getStoreRecord, { params: { code: 'A2' } })).toEqual(saved);
    expect(await edit('A2', { version: 1, seats: saved.seats })).toEqual(saved);
  });

  test.each([
    { timeZone: '+09:00' },
    { lat: 91 },
    { name: ' ' },
    { seats: 0 },
    { hours: { weekly: [], special: {} } },
  ])('%j is refused', async (field) => {
    await expect(admin(addStore, { body: { code: 'A3', ...PLACE, ...field } })).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  test('an Add that is repeated under its key gets the store, not "taken"', async () => {
    const add = () => admin(addStore, { body: { code: 'K1', ...PLACE }, idempotencyKey: 'add-k1' });
    expect(await add()).toEqual(await add());
    expect(await actionsOn('K1')).toEqual(['store.add']);
  });

  test('a store is hidden until it has a position, and then shows its contact details and names', async () => {
    const details = {
      phone: '03-0000-0000',
      website: 'https://example.com',
      nameTranslations: { ja: 'シブヤ店' },
    };
    await admin(addStore, { body: { code: 'U1', ...PLACE, ...details, lat: 0, lon: 0 } });
    expect(await listed('U1')).toBeUndefined();
    const found = await admin(searchStoreRecords, { query: { show: 'unplaced', search: 'しぶや' } });
    expect(found.stores).toMatchObject([{ code: 'U1', lat: null }]);
    for (const bad of [{ lat: 35 }, { website: 'javascript:alert(1)' }])
      await expect(edit('U1', { version: 1, ...bad })).rejects.toMatchObject({ code: 'invalid_request' });
    await edit('U1', { version: 1, lat: 35, lon: 139 });
    expect(await listed('U1')).toMatchObject(details);
  });

  test('a holiday is set for many stores at once, and by staff only for their own', async () => {
    await Promise.all(['H1', 'H2'].map((code) => makeStore(salon.deps, code)));
    const staff = (await signInStaff(salon, ['H1'])).call;
    const set = (who, storeCodes, dates, periods) =>
      who(setSpecialHours, { body: { storeCodes, dates, periods } });
    const dates = ['2027-05-03', '2027-05-04'];
    await expect(set(staff, ['H1', 'H2'], dates, [])).rejects.toMatchObject({ code: 'forbidden' });
    await expect(set(admin, ['H1', 'NONE'], dates, [])).rejects.toMatchObject({ code: 'not_found' });
    expect(await set(admin, ['H1', 'H2'], dates, [])).toEqual({ changed: 2 });
    expect(await set(staff, null, ['2027-05-04'], null)).toEqual({ changed: 1 });
    expect((await listed('H1')).hours.special).toEqual({ '2027-05-03': [] });
    expect(Object.keys((await listed('H2')).hours.special)).toEqual(dates);
    const [entry] = await salon.deps.db.select().from(auditLog).where(eq(auditLog.subject, 'H1 H2'));
    expect(entry.changes[1]).toEqual({
      field: 'H2.specialHours',
      from: '',
      to: '2027-05-03: closed, 2027-05-04: closed',
    });
  });

  test('only an edit of hours, zone or activity is timed for the line', async () => {
    await makeStore(salon.deps, 'T1');
    const editedAt = async () => (await findStore(salon.deps.db, 'T1')).timesEditedAt;
    await edit('T1', { version: 1, name: 'Renamed' });
    expect(await editedAt()).toBeNull();
    await edit('T1', { version: 2, timeZone: 'Asia/Seoul' });
    await edit('T1', { version: 3, seats: 9 });
    expect(await editedAt()).toBeCloseTo(salon.clock.now(), -4);
  });

  test('search takes every word literally, in any width or case, and pages', async () => {
    for (let index = 10; index < 35; index++)
      await makeStore(salon.deps, `P${index}`, { name: `Paged ${index}` });
    await makeStore(salon.deps, 'P99', { name: '１００％ Paged', active: false });
    const search = async (query) => {
      const { stores, total } = await admin(searchStoreRecords, { query });
      return [total, stores.map(({ code }) => code).join()];
    };
    expect(await search({ search: 'paged', page: '2' })).toEqual([26, 'P30,P31,P32,P33,P34,P99']);
    expect(await search({ search: '% ＰＡＧＥＤ' })).toEqual([1, 'P99']);
    expect(await search({ search: 'paged', show: 'inactive' })).toEqual([1, 'P99']);

    const { token } = await signInAdmin(salon);
    await salon.request('POST', '/operator/stores/P10/devices', {
      token,
      body: { name: 'Door', kind: 'kiosk' },
    });
    expect((await admin(getStoreRecord, { params: { code: 'P10' } })).issuesTickets).toBe(true);
    expect(await search({ search: 'p1 paged 1', show: 'pattern_only' })).toEqual([
      9,
      'P11,P12,P13,P14,P15,P16,P17,P18,P19',
    ]);
  });
});

describe('live waits', () => {
  test('a count is a whole number to 999, from an admin or the staff of that store', async () => {
    await Promise.all(['W1', 'W2'].map((code) => makeStore(salon.deps, code)));
    const staff = (await signInStaff(salon, ['W1'])).call;
    for (const waiting of [-1, 1.5, 1_000, '3'])
      await expect(enter('W1', waiting)).rejects.toMatchObject({ code: 'invalid_request' });
    await expect(enter('NONE', 1)).rejects.toMatchObject({ code: 'not_found' });
    await expect(staff(enterWait, { params: { code: 'W2' }, body: { waiting: 1 } })).rejects.toMatchObject({
      code: 'forbidden',
    });
    expect(await waitOf('W1')).toBeUndefined();

    await staff(enterWait, { params: { code: 'W1' }, body: { waiting: 0 } });
    expect(await waitOf('W1')).toEqual({
      storeCode: 'W1',
      waiting: 0,
      updatedAt: '2027-01-05T02:00:00.000Z',
    });
    salon.clock.advance(MINUTE_MS);
    await enter('W1', 0);
    expect((await waitOf('W1')).updatedAt).toBe('2027-01-05T02:01:00.000Z');
  });

  test('the cached list follows each of many writes, while others read and write', async () => {
    const codes = ['R1', 'R2', 'R3', 'R4'];
    await Promise.all(
      codes.map(async (code) => {
        await makeStore(salon.deps, code);
        for (let waiting = 0; waiting < 10; waiting++) {
          await enter(code, waiting);
          expect((await waitOf(code)).waiting).toBe(waiting);
        }
      }),
    );
    expect((await salon.call(listWaits)).waits).toEqual(await selectWaits(salon.deps.db));
  });

  test('the list shows the latest count, and never one that was rolled back', async () => {
    const { id: storeId } = await makeStore(salon.deps, 'L1');
    await enter('L1', 1);
    await waitOf('L1');
    await enter('L1', 2);
    const undone = transact(salon.deps, async (tx, announce) => {
      await setLiveWait(tx, announce, { storeId, waiting: 3, atMs: salon.clock.now() });
      throw new Error('undone');
    });
    await expect(undone).rejects.toThrow('undone');
    expect((await waitOf('L1')).waiting).toBe(2);
    await Promise.all(Array.from({ length: 20 }, (_, waiting) => enter('L1', waiting)));
    expect((await salon.call(listWaits)).waits).toEqual(await selectWaits(salon.deps.db));
  });

  test('the job samples a fresh count at an open store, once in five minutes', async () => {
    await moveTo('2027-01-05T12:00:00+09:00');
    const [open, unlisted, closed, inactive] = await Promise.all([
      makeStore(salon.deps, 'J1', { hours: everyDay('10:00-20:00') }),
      makeStore(salon.deps, 'J2', { hours: everyDay('') }),
      makeStore(salon.deps, 'J3', { hours: everyDay('10:00-20:00', '2027-01-05: X') }),
      makeStore(salon.deps, 'J4'),
    ]);
    for (const code of ['J1', 'J2', 'J3', 'J4']) await enter(code, 4);
    await edit('J4', { version: 1, active: false });
    await Promise.all([forecast('J1'), salon.call(getOutlook, { params: { code: 'J1' } })]);
    expect(await samplesOf(open)).toEqual([]);

    for (const time of ['12:05:02', '12:05:40', '12:15:00', '12:20:00']) {
      salon.clock.set(`2027-01-05T${time}+09:00`);
      await salon.runJob('sample-waits');
    }
    expect((await samplesOf(open)).map(({ at, waiting }) => [new Date(at).toJSON(), waiting])).toEqual([
      ['2027-01-05T03:05:00.000Z', 4],
      ['2027-01-05T03:15:00.000Z', 4],
    ]);
    expect(
      (await Promise.all([unlisted, closed, inactive].map(samplesOf))).map(({ length }) => length),
    ).toEqual([2, 0, 0]);
  });
});

describe('the forecast', () => {
  const thrice = (minute, waiting) => ['00', '01', '59'].map((second) => `${minute}:${second},${waiting}`);

  test('a slot is half an hour of the wall clock, within the opening hours', async () => {
    await makeStore(salon.deps, 'F1', { hours: everyDay('09:45-11:00', '2027-01-06: X') });
    expect(await forecast('F1')).toMatchObject({ date: '2027-01-05', state: 'not_enough_data' });
    await addHistory('F1', [
      ...['2026-12-08 10:00,1', '2026-12-15 10:15,2', '2026-12-22 10:29:59,3', '2026-12-29T01:00Z,4'],
      ...thrice('2026-12-29 10:30', 0),
      ...thrice('2026-12-29 11:00', 9),
      ...thrice('2026-12-30 10:00', 9),
    ]);
    const { slots, dates, state } = await forecast('F1', '2027-01-12');
    expect(state).toBe('ready');
    expect(slots).toEqual([
      { time: '09:30', waiting: null, thin: false, shut: true },
      { time: '10:00', waiting: 3, thin: false },
      { time: '10:30', waiting: 0, thin: true },
    ]);
    expect(dates).toHaveLength(14);
    expect(dates.filter(({ closed }) => closed)).toMatchObject([{ date: '2027-01-06', closed: true }]);
    expect(await forecast('F1', '2027-01-06')).toMatchObject({ state: 'closed', slots: [] });
    for (const date of ['2027-01-04', '2027-01-19', '2027-02-30'])
      await expect(forecast('F1', date)).rejects.toMatchObject({ code: 'invalid_request' });

    await addHistory('F1', thrice('2026-12-29 10:30', 7));
    expect(await valuesOf('F1', '2027-01-12')).toEqual({ '10:00': 3, '10:30': 7 });
    const { weekdays, from, to } = await admin(getWaitHeatMap, { params: { code: 'F1' } });
    expect([from, to, ...weekdays[1].slice(9, 12)]).toEqual(['2026-11-10', '2027-01-04', null, 4.4, 9]);
  });

  test('the outlook starts from a fresh count, and says when the store will be closed', async () => {
    await moveTo('2027-01-05T19:10:00+09:00');
    await makeStore(salon.deps, 'F2', { hours: everyDay('10:00-20:00') });
    await addHistory('F2', thrice('2026-12-29 19:30', 1));
    const outlook = async () => (await salon.call(getOutlook, { params: { code: 'F2' } })).outlook;
    expect(await outlook()).toEqual([
      { minutes: 30, waiting: 1, closed: false },
      { minutes: 60, waiting: null, closed: true },
    ]);
    await enter('F2', 6);
    expect((await outlook())[0].waiting).toBe(6);
    salon.clock.advance(16 * MINUTE_MS);
    expect((await outlook())[0].waiting).toBe(1);
  });

  test("the window is the 56 days before the store's today, and moves at its midnight", async () => {
    await moveTo('2027-03-15T23:59:00-04:00');
    await makeStore(salon.deps, 'F3', { timeZone: 'America/Toronto' });
    const report = await addHistory('F3', [
      ...thrice('2027-01-17 23:59', 1),
      ...thrice('2027-01-18 00:00', 2),
      // Either side of the night on which the clocks went forward.
      ...['2027-02-28T15:00Z,3', '2027-03-07T15:00Z,3', '2027-03-14T14:00Z,3'],
      ...thrice('2027-03-15 23:00', 4),
      ...thrice('2027-03-21 12:00', 5),
    ]);
    expect(report.future).toBe(3);
    expect(await valuesOf('F3', '2027-03-21')).toEqual({ '10:00': 3 });
    expect(await valuesOf('F3', '2027-03-22')).toEqual({ '00:00': 2 });
    salon.clock.advance(MINUTE_MS);
    expect(await valuesOf('F3', '2027-03-22')).toEqual({ '23:00': 4 });
  });
});

test('a poll of 600 stores with counters is under 8 kB on the wire', async () => {
  const random = seededRandom(1);
  const below = (limit) => Math.floor(random() * limit);
  const chain = Array.from({ length: 600 }, (_, index) => ({
    ...PLACE,
    timeZone: 'Asia/Tokyo',
    code: `TKY${1_000 + index * 7}`,
  }));
  await transact(salon.deps, async (tx, announce) => {
    for (const { id } of await tx.insert(stores).values(chain).returning()) {
      const low = below(30);
      const count = {
        waiting: below(9),
        atMs: salon.clock.now() - below(15 * MINUTE_MS),
        minutes: [low, low + below(15)],
      };
      await setLiveWait(tx, announce, { storeId: id, ...count, checkIn: random() < 0.9 });
    }
  });
  const { headers, json } = await salon.request('GET', '/waits');
  expect(json.waits.length).toBeGreaterThan(600);
  expect(Number(headers.get('content-length'))).toBeLessThan(7_500);
});

test('operators can choose a store that has no position yet, staff among their own only', async () => {
  const unplaced = { name: 'Soon', address: '1 New Road' };
  for (const code of ['SOON1', 'SOON2']) await admin(addStore, { body: { code, ...unplaced } });
  await admin(addStore, { body: { code: 'SOON3', ...unplaced, active: false } });
  const codesFor = async (call) =>
    (await call(listMyStores)).stores.map(({ code }) => code).filter((code) => code.startsWith('SOON'));
  expect(await codesFor(admin)).toEqual(['SOON1', 'SOON2']);
  expect(await codesFor((await signInStaff(salon, ['SOON2'])).call)).toEqual(['SOON2']);
  expect(await listed('SOON1')).toBeUndefined();
});

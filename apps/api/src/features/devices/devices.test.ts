import { listDevices, listEquipment, revokeDevice } from '@salon/contract/devices';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { idempotencyKeys } from '../../db/schema.ts';
import { codeOf, lineTests } from '../../testing/line-store.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signIn, signInStaff } from '../../testing/sign-in.ts';
import { auditLog } from '../audit/schema.ts';
import { write } from '../line/change-line.ts';
import { revokeDevicesPairedBy } from './revoke.ts';

const salon = await salonForFile();
const { admin, openStore } = await lineTests(salon);
const auditOf = (code) =>
  salon.deps.db.select().from(auditLog).where(eq(auditLog.subject, code)).orderBy(auditLog.id);
const pairAt = (code, token, headers) =>
  salon.request('POST', `/operator/stores/${code}/devices`, {
    token,
    headers,
    body: { name: 'Door', kind: 'kiosk' },
  });

test('a key does its own job at its own store, until it is revoked', async () => {
  const [store, other] = [await openStore(), await openStore()];
  await store.issue();
  const statuses = ({ token }) =>
    Promise.all(
      [
        ['POST', '/counter/tickets'],
        ['GET', '/counter/queue'],
        ['POST', '/counter/tickets/1/call'],
        ['POST', '/operator/vouchers/NONE/redeem'],
      ].map(async ([method, path]) => (await salon.request(method, path, { token })).status),
    );
  const [kiosk, board] = [await store.pair('kiosk'), await store.pair('board')];
  expect(await statuses(store)).toEqual([200, 200, 200, 404]);
  expect(await statuses(kiosk)).toEqual([200, 403, 403, 403]);
  expect(await statuses(board)).toEqual([403, 200, 403, 403]);
  expect(await statuses(await signIn(salon))).toEqual([401, 401, 401, 403]);
  expect((await board.send('GET', '/queue')).json.tickets).toEqual([]);
  expect(codeOf(await other.step(1, 'start'))).toBe('404 not_found');

  const revoke = (code, id) => admin.call(revokeDevice, { params: { code, id } });
  await expect(revoke(other.code, kiosk.id)).rejects.toMatchObject({ code: 'not_found' });
  await revoke(store.code, store.id);
  expect(await statuses(store)).toEqual([401, 401, 401, 401]);
  expect(codeOf(await store.checkIn(await signIn(salon)))).toBe('409 check_in_closed no_counter');
  expect((await store.wait()).checkIn).toBeUndefined();
  const { devices } = await admin.call(listDevices, { params: { code: store.code } });
  expect(devices.map(({ kind }) => kind).sort()).toEqual(['board', 'kiosk']);
  const audited = await auditOf(store.code);
  expect(audited.map(({ action }) => action)).toEqual([...Array(3).fill('device.pair'), 'device.revoke']);
  expect(JSON.stringify([audited, devices, salon.logLines])).not.toContain(kiosk.token);
});

test('pairing again after a lost reply gives the same key, which is stored nowhere', async () => {
  const { code } = await openStore();
  const headers = { 'idempotency-key': 'the-one-intent' };
  const [first, again] = await Promise.all([1, 2].map(() => pairAt(code, admin.token, headers)));
  expect(again.json).toEqual(first.json);
  expect((await salon.request('POST', '/counter/tickets', { token: first.json.deviceKey })).status).toBe(200);
  expect(await auditOf(code)).toHaveLength(2);
  const stored = JSON.stringify(await salon.deps.db.select().from(idempotencyKeys));
  for (const secret of [first.json.deviceKey, headers['idempotency-key']])
    expect(stored).not.toContain(secret);
});

test('staff pair and see only their own stores, and what they paired can be revoked with them', async () => {
  const [own, other] = [await openStore(), await openStore()];
  const { token, email } = await signInStaff(salon, [own.code]);
  expect([(await pairAt(own.code, token)).status, (await pairAt(other.code, token)).status]).toEqual([
    200, 403,
  ]);
  const listed = async () => (await salon.as(token)(listEquipment)).stores;
  expect(await listed()).toMatchObject([{ code: own.code, kinds: ['counter', 'kiosk'] }]);
  const actor = { email: admin.email, role: 'admin', storeCodes: [] };
  expect(await write(salon.deps, email, (writing) => revokeDevicesPairedBy(writing, actor, email))).toBe(1);
  expect(await listed()).toMatchObject([{ kinds: ['counter'] }]);
});

test("a deactivated store's devices stay listed and can see its line out, but do nothing new", async () => {
  const store = await openStore();
  const kiosk = await store.pair('kiosk');
  const { barcode, issuedAt } = await store.issue();
  const { series } = (await store.send('POST', '/sync')).json;
  await store.edit({ active: false });
  for (const device of [store, kiosk])
    expect(codeOf(await device.send('POST', '/tickets'))).toBe('409 check_in_closed store_closed');
  const offline = {
    barcode: `${barcode}1`,
    number: series * 1000 + 1,
    issuedAtMs: Date.parse(issuedAt),
    promise: null,
    party: null,
  };
  expect((await store.send('POST', '/sync', { body: { tickets: [offline] } })).json.unfit).toMatchObject([
    { number: 1001 },
  ]);

  expect(await store.press(1, 'next')).toBe(1);
  expect((await admin.call(listEquipment)).stores).toContainEqual(
    expect.objectContaining({ code: store.code, active: false, kinds: ['counter', 'kiosk'] }),
  );
});

test('a store refuses a made-up barcode for as long as it has a counter or a ticket machine', async () => {
  const store = await openStore();
  const person = await signIn(salon);
  const { barcode } = await store.issue();
  const scan = async (text) =>
    codeOf(
      await salon.request('POST', '/tickets', {
        token: person.token,
        body: { barcode: text, forChild: false },
      }),
    );
  const revoke = ({ id }) => admin.call(revokeDevice, { params: { code: store.code, id } });
  const kiosk = await store.pair('kiosk');
  await store.pair('board');
  expect([await scan(`${barcode}1`), await scan(barcode)]).toEqual(['409 ticket_not_issued', '200']);
  await revoke(store);
  expect(await scan(`${barcode}1`)).toBe('409 ticket_not_issued');
  await revoke(kiosk);
  expect(await scan(`${barcode}1`)).toBe('200');
});

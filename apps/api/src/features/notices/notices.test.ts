import { readAuditLog } from '@salon/contract/audit';
import { getNotices, listNotices, postNotice, removeNotice, updateNotice } from '@salon/contract/notices';
import { noticesFor } from '@salon/domain/chain/notices';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { expect, test } from 'vitest';
import { salonForFile } from '../../testing/salon.ts';
import { signInAdmin, signInStaff } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';
import { notices } from './schema.ts';

const salon = await salonForFile();
for (const code of ['S01', 'S02']) await makeStore(salon.deps, code);
const admin = await signInAdmin(salon);
const staff = await signInStaff(salon, ['S01']);

const notice = (text, storeCodes, from = 0, to = 5) => ({
  text,
  storeCodes,
  startsAt: iso(salon.clock.now() + from * MINUTE_MS),
  endsAt: iso(salon.clock.now() + to * MINUTE_MS),
});
const shownAt = async (code) =>
  noticesFor((await salon.call(getNotices)).notices, code, salon.clock.now())
    .map(({ text }) => text)
    .sort();

test('a notice shows at its stores from its start to its end, and not a moment outside', async () => {
  await admin.call(postNotice, { body: notice('Everywhere', null, 0, 2) });
  await admin.call(postNotice, { body: notice('Later', ['s02'], 1, 3) });
  expect(JSON.stringify(await salon.call(getNotices))).not.toContain('Later');
  salon.clock.advance(MINUTE_MS);
  expect([await shownAt('S02'), await shownAt('S01'), await shownAt(null)]).toEqual([
    ['Everywhere', 'Later'],
    ['Everywhere'],
    ['Everywhere'],
  ]);
  salon.clock.advance(2 * MINUTE_MS);
  expect((await salon.call(getNotices)).notices).toEqual([]);
});

test('staff post for their own stores alone, and cannot change what reaches further', async () => {
  const forbidden = { code: 'forbidden' };
  for (const codes of [null, ['S02'], ['S01', 'S02']])
    await expect(staff.call(postNotice, { body: notice('No', codes) })).rejects.toMatchObject(forbidden);
  const own = await staff.call(postNotice, { body: notice('Own', ['S01']) });
  const shared = await admin.call(postNotice, { body: notice('Shared', ['S01', 'S02']) });
  for (const refused of [
    () => staff.call(updateNotice, { params: own, body: notice('Own', null) }),
    () => staff.call(updateNotice, { params: shared, body: notice('Taken over', ['S01']) }),
    () => staff.call(removeNotice, { params: shared }),
  ])
    await expect(refused()).rejects.toMatchObject(forbidden);
  const listed = (await staff.call(listNotices)).notices.map(({ text, editable }) => [text, editable]);
  expect(Object.fromEntries(listed)).toEqual({ Own: true, Shared: false, Everywhere: false });

  await staff.call(updateNotice, { params: own, body: notice('Reworded', ['S01']) });
  expect(await shownAt('S01')).toEqual(['Reworded', 'Shared']);
  await staff.call(removeNotice, { params: own });
  expect(await shownAt('S01')).toEqual(['Shared']);
  const { entries } = await admin.call(readAuditLog, { query: { search: 'notice.update' } });
  expect(entries).toMatchObject([
    { storeCodes: ['S01'], changes: [{ field: 'text', from: 'Own', to: 'Reworded' }] },
  ]);
});

test('a repeat posts once, and a notice that could never show is refused', async () => {
  const input = { body: notice('Once', ['S02']), idempotencyKey: 'once' };
  const [first, second] = await Promise.all([admin.call(postNotice, input), admin.call(postNotice, input)]);
  expect(second).toEqual(first);
  expect(await shownAt('S02')).toEqual(['Once', 'Shared']);
  await expect(admin.call(postNotice, { body: notice('No', null, 5, 5) })).rejects.toMatchObject({
    details: { field: 'endsAt' },
  });
  await expect(admin.call(postNotice, { body: notice('No', ['S09']) })).rejects.toMatchObject({
    code: 'store_unknown',
  });
});

test('an ended notice is forgotten after 30 days', async () => {
  await admin.call(postNotice, { body: notice('Long', null, 0, 2 * 24 * 60) });
  salon.clock.advance(31 * DAY_MS);
  await salon.runJob('forget-old-notices');
  expect(await salon.deps.db.select().from(notices)).toMatchObject([{ text: 'Long' }]);
});

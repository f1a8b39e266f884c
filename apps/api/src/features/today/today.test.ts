import { confirmClock } from '@salon/contract/health';
import { sendMessage } from '@salon/contract/messages';
import { getToday } from '@salon/contract/today';
import { DAY_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { expect, test } from 'vitest';
import { saveClock } from '../../jobs/clock-watch.ts';
import { jobRuns } from '../../jobs/schema.ts';
import { storeWithCounter } from '../../testing/counter-day.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signIn, signInAdmin, signInStaff } from '../../testing/sign-in.ts';
import { everyDay, makeStore } from '../../testing/stores.ts';
import { pushOutbox } from '../push/schema.ts';

const salon = await salonForFile({ now: '2027-01-05T09:00:00+09:00' });
const admin = await signInAdmin(salon);
const hours = everyDay('10:00-20:00');
const MIDNIGHT = '2027-01-05T00:00:00+09:00';
const concerns = async () =>
  Object.fromEntries((await admin.call(getToday)).stores.map(({ code, concerns }) => [code, concerns]));

test('an empty installation ticks off its steps, and then shows each store and what needs a person', async () => {
  expect(await admin.call(getToday)).toMatchObject({
    stores: [],
    installation: { stepsDone: [], failingJobs: [], failingServices: [], readOnly: false },
  });
  const counter = await storeWithCounter(salon, admin, 'S01', { hours });
  await makeStore(salon.deps, 'S02', { hours });
  const staff = await signInStaff(salon, ['S01']);
  expect((await admin.call(getToday)).installation.stepsDone).toEqual(['stores', 'staff', 'counter']);
  expect(await concerns()).toEqual({ S01: [], S02: [] });

  await counter.play(
    MIDNIGHT,
    '10:20 issue, 10:20 issue, 10:20 chair 1 next, 10:21 chair 2 next, 10:30 chair 2 break',
  );
  const today = await admin.call(getToday);
  expect(today.installation.stepsDone).toContain('customer');
  expect(today.stores).toMatchObject([
    { code: 'S01', open: true, wait: { waiting: 0 }, cuts: 2, chairs: 1, concerns: [] },
    { code: 'S02', open: true, wait: null, cuts: null, chairs: null, concerns: ['stale_count'] },
  ]);
  expect(await staff.call(getToday)).toMatchObject({ stores: [{ code: 'S01' }], installation: null });

  await counter.play(MIDNIGHT, Array(6).fill('10:31 issue').join());
  await salon.request('PUT', '/operator/stores/S02/wait', {
    token: await admin.renew(),
    body: { waiting: 1 },
  });
  await (await signIn(salon)).call(sendMessage, { params: { code: 'S02' }, body: { text: 'My hat?' } });
  expect(await concerns()).toEqual({ S01: ['long_wait'], S02: ['new_message'] });

  salon.clock.advance(16 * MINUTE_MS);
  expect(await concerns()).toEqual({ S01: ['silent_tablet'], S02: ['new_message', 'stale_count'] });

  salon.clock.set('2027-01-05T22:00:00+09:00');
  expect((await admin.call(getToday)).stores).toMatchObject([
    { open: false, wait: null, cuts: 2, chairs: null, concerns: [] },
    { concerns: ['new_message'] },
  ]);
});

test.each(['kiosk', 'board'])('a silent %s is noticed beside devices that answer', async (silent) => {
  const code = silent.toUpperCase();
  await makeStore(salon.deps, code);
  const keys = {};
  for (const kind of ['counter', 'kiosk', 'board']) {
    const pairing = { token: await admin.renew(), body: { name: kind, kind } };
    keys[kind] = (await salon.request('POST', `/operator/stores/${code}/devices`, pairing)).json.deviceKey;
  }
  const hear = (kind) =>
    salon.request('GET', kind === 'counter' ? '/counter/queue' : '/counter/device', { token: keys[kind] });
  await hear(silent);
  salon.clock.advance(16 * MINUTE_MS);
  for (const kind of Object.keys(keys)) if (kind !== silent) await hear(kind);
  expect((await concerns())[code]).toEqual(['silent_tablet']);
  await hear(silent);
  expect((await concerns())[code]).toEqual([]);
});

test('admins hear of a failed job, of mail that is stuck, and of a leap of the clock until they confirm it', async () => {
  const { db } = salon.deps;
  await db.insert(jobRuns).values({ name: 'draws', dueAt: Date.now(), failed: true });
  await db.insert(pushOutbox).values({ lane: 'mail', attempts: 2, sendAt: salon.clock.now() + DAY_MS });
  await saveClock(db, { trustedAt: Date.now() - 2 * DAY_MS, leapAt: null });
  expect((await admin.call(getToday)).installation).toMatchObject({
    failingJobs: ['draws'],
    failingServices: ['mail'],
    clockLeap: { to: expect.any(String) },
  });
  await admin.call(confirmClock);
  expect((await admin.call(getToday)).installation.clockLeap).toBeNull();
});

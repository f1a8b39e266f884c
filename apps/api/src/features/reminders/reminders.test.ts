import { getInbox, moveClock } from '@salon/contract/demo';
import { getMe, type MeChanges, updateMe } from '@salon/contract/me';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS } from '@salon/domain/time/duration';
import { expect, test } from 'vitest';
import { salonForFile } from '../../testing/salon.ts';
import { type SignedIn, signIn } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';
import { freshBarcode, scan } from '../../testing/visits.ts';

// The tests share a clock that only moves forward, so they are in order of time.
const salon = await salonForFile({ now: '2027-01-05T09:00:00+09:00' });

async function customer(body: MeChanges) {
  const who = await signIn(salon);
  await who.call(updateMe, { body: { reminderOn: true, cutIntervalDays: 30, ...body } });
  return who;
}

const daysAgo = (days: number) => iso(salon.clock.now() - days * DAY_MS);

async function pushesAt(instant: string, ...customers: SignedIn[]) {
  salon.clock.set(instant);
  await salon.runJob('reminders');
  await salon.runJob('push');
  const inboxes = await Promise.all(
    customers.map(({ email }) => salon.call(getInbox, { query: { to: email } })),
  );
  return inboxes.map(({ messages }) => messages.filter(({ channel }) => channel === 'push').length);
}

test("the reminder comes once, at 10:00, in the customer's language", async () => {
  const english = await customer({ lastCutAt: daysAgo(30) });
  const japanese = await customer({ lastCutAt: daysAgo(30), language: 'ja' });
  expect(await pushesAt('2027-01-05T09:59:59+09:00', english)).toEqual([0]);
  await salon.call(moveClock, { body: { now: '2027-01-05T10:00:00+09:00' } });
  const last = async ({ email }: SignedIn) =>
    (await salon.call(getInbox, { query: { to: email } })).messages.at(-1);
  expect((await last(english))?.text).toMatch(/^Time for a cut/);
  expect((await last(japanese))?.text).toMatch(/^そろそろカット/);

  for (const reminderOn of [false, true]) await english.call(updateMe, { body: { reminderOn } });
  expect(await pushesAt('2027-01-06T10:00:00+09:00', english, japanese)).toEqual([1, 1]);
});

test('an overdue reminder waits for 10:00, which an edit just after does not put off', async () => {
  salon.clock.set('2027-01-06T15:00:00+09:00');
  const late = await customer({ lastCutAt: daysAgo(90) });
  expect(await pushesAt('2027-01-07T09:59:00+09:00', late)).toEqual([0]);
  salon.clock.set('2027-01-07T10:00:30+09:00');
  await late.call(updateMe, { body: { nickname: 'Kei', reminderOn: true } });
  expect(await pushesAt('2027-01-07T10:01:00+09:00', late)).toEqual([1]);
});

test('the server pushes only when the toggle is on and no phone has scheduled that due date', async () => {
  const lastCutAt = daysAgo(29);
  const confirmed = await customer({ lastCutAt, reminderScheduledFor: '2027-01-08' });
  const otherDate = await customer({ lastCutAt, reminderScheduledFor: '2027-01-09' });
  const moved = await customer({ lastCutAt, cutIntervalDays: 31, reminderScheduledFor: '2027-01-09' });
  await moved.call(updateMe, { body: { cutIntervalDays: 30 } });
  const off = await customer({ lastCutAt });
  await off.call(updateMe, { body: { reminderOn: false } });

  expect(await pushesAt('2027-01-08T10:00:00+09:00', confirmed, otherDate, moved, off)).toEqual([0, 1, 1, 0]);
  expect(await confirmed.call(getMe)).toMatchObject({ remindedFor: '2027-01-08', remindAt: null });
});

test('a new cut moves the reminder', async () => {
  const regular = await customer({ lastCutAt: daysAgo(29) });
  await makeStore(salon.deps, 'S01');
  await scan(regular, freshBarcode(salon));
  expect(await pushesAt('2027-02-07T09:59:00+09:00', regular)).toEqual([0]);
  expect(await pushesAt('2027-02-07T10:00:00+09:00', regular)).toEqual([1]);
});

test('a reminder keeps to 10:00 local time across the change to summer time in New York', async () => {
  salon.clock.set('2027-02-20T18:00:00-05:00');
  const traveller = await customer({ lastCutAt: daysAgo(0) });
  await traveller.call(updateMe, { body: { timeZone: 'America/New_York' } });
  expect(await pushesAt('2027-03-22T09:59:59-04:00', traveller)).toEqual([0]);
  expect(await pushesAt('2027-03-22T10:00:00-04:00', traveller)).toEqual([1]);
});

test("a reminder that an outage delays into the customer's night waits for their next 10:00", async () => {
  salon.clock.set('2027-06-01T09:00:00+09:00');
  const tokyo = await customer({ lastCutAt: daysAgo(30) });
  const london = await customer({ lastCutAt: daysAgo(30), timeZone: 'Europe/London' });
  expect(await pushesAt('2027-06-01T22:00:00+09:00', tokyo, london)).toEqual([0, 1]);
  expect(await pushesAt('2027-06-02T09:59:00+09:00', tokyo)).toEqual([0]);
  expect(await pushesAt('2027-06-02T10:00:00+09:00', tokyo, london)).toEqual([1, 1]);
});

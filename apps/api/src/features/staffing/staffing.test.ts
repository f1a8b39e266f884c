import { exportStaffingPlan, getStaffingPlan } from '@salon/contract/staffing';
import { expect, test } from 'vitest';
import { storeWithCounter } from '../../testing/counter-day.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signInAdmin } from '../../testing/sign-in.ts';
import { everyDay } from '../../testing/stores.ts';

const salon = await salonForFile({ now: '2027-01-05T09:00:00+09:00' });
const admin = await signInAdmin(salon);
const params = { code: 'S01' };

/** One customer in the first hour, and ten in the second, whom one chair serves in turn. */
const TUESDAY = [
  '10:00 issue, 10:00 chair 1 next, 10:10 chair 1 done',
  ...Array.from({ length: 10 }, (_, turn) => `11:${5 * turn} issue`),
  ...Array.from({ length: 10 }, (_, turn) => `11:${50 + 10 * turn} chair 1 next`),
  '13:30 chair 1 done',
].join();

test("a store's own days give its plan, once there are enough of them", async () => {
  const counter = await storeWithCounter(salon, admin, 'S01', { seats: 4, hours: everyDay('10:00-13:00') });
  const tuesday = async () => (await admin.call(getStaffingPlan, { params, query: {} })).weekdays[1];
  for (const date of ['05', '12', '19']) await counter.play(`2027-01-${date}T00:00:00+09:00`, TUESDAY);
  expect(await tuesday()).toMatchObject({ state: 'too_little_history', days: 2, hours: [] });

  salon.clock.set('2027-01-20T09:00:00+09:00');
  const { state, hours, percent } = await tuesday();
  expect(state).toBe('ready');
  expect(percent).toBeGreaterThanOrEqual(80);
  expect(hours.map(({ hour, worked }) => [hour, worked])).toEqual([
    [10, 1],
    [11, 1],
    [12, 1],
  ]);
  expect(hours[1].stylists).toBeGreaterThan(1);
  const sheet = await (await admin.call(exportStaffingPlan, { params, query: {} })).text();
  expect(sheet).toContain(`\r\nTuesday,11,${hours[1].stylists},1,${hours[1].wait},`);
});

test('a store that never closes is staffed for the crowd after midnight', async () => {
  const counter = await storeWithCounter(salon, admin, 'S24', { seats: 4, hours: everyDay('00:00-24:00') });
  const night = TUESDAY.replace(/(\d+):/g, (_, hour) => `${Number(hour) + 14}:`);
  for (const day of [1, 8, 15]) {
    const midnight = (date) => `2027-02-${String(date).padStart(2, '0')}T00:00:00+09:00`;
    await counter.play(midnight(day), night);
    await counter.play(midnight(day + 1), '12:00 issue, 12:00 chair 1 next, 12:10 chair 1 done');
  }
  salon.clock.set('2027-02-17T09:00:00+09:00');
  const { weekdays } = await admin.call(getStaffingPlan, { params: { code: 'S24' }, query: {} });
  // The line counted it with Monday's business.
  const tuesdayAtOne = weekdays[1].hours[1];
  expect(tuesdayAtOne).toMatchObject({ hour: 1, worked: 1 });
  expect(tuesdayAtOne.stylists).toBeGreaterThan(1);
});

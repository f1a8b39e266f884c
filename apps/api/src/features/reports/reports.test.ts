import { getInbox } from '@salon/contract/demo';
import { createCheckIn } from '@salon/contract/queue';
import {
  exportReport,
  exportReportDays,
  getPromiseAccuracy,
  getReport,
  getWeeklyMail,
  listReportDays,
  setWeeklyMail,
} from '@salon/contract/reports';
import { DAY_MS } from '@salon/domain/time/duration';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { addAnswers } from '../../testing/answers.ts';
import { storeWithCounter } from '../../testing/counter-day.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signIn, signInAdmin, signInStaff } from '../../testing/sign-in.ts';
import { everyDay } from '../../testing/stores.ts';
import { outcomeOf } from '../../testing/visits.ts';
import { places } from '../line/schema.ts';

// The tests share one chain, and run in the order of its calendar.
const salon = await salonForFile({ now: '2027-01-04T09:00:00+09:00' });
const admin = await signInAdmin(salon);
const hours = everyDay('10:00-20:00');
const s01 = await storeWithCounter(salon, admin, 'S01', { seats: 2, hours });
const s02 = await storeWithCounter(salon, admin, 'S02', { seats: 1, hours, name: '=1+1' });

const tokyo = (date) => `${date}T00:00:00+09:00`;
const days = async (from, to = from, store = undefined) =>
  (await admin.call(listReportDays, { query: { from, to, store } })).rows;
const report = (from, to, by, store = undefined) => admin.call(getReport, { query: { from, to, by, store } });

describe('a day worked out by hand', () => {
  test('has its figures while it is still running', async () => {
    await s01.play(tokyo('2027-01-04'), '10:00 issue, 10:40 start 1, 10:50 finish 1');
    await s01.play(
      tokyo('2027-01-05'),
      `10:00 issue, 10:00 issue, 10:00 start 1, 10:05 issue, 10:10 finish 1, 10:11 start 2, 10:23 finish 2,
       10:24 absent 3, 10:50 issue, 10:52 remove 4`,
    );
    await (await signIn(salon)).call(createCheckIn, { params: { code: 'S01' }, body: { partySize: 1 } });
    await s01.play(tokyo('2027-01-05'), '10:57 start 5, 11:11 finish 5');
    await addAnswers(salon.deps.db, [{ storeId: s01.store.id, day: '2027-01-05', scores: [4, 4, 4, 4, 4] }]);

    expect(await days('2027-01-05')).toMatchObject([
      {
        storeCode: 'S01',
        date: '2027-01-05',
        issued: 5,
        served: 3,
        missed: 1,
        cancelled: 1,
        // Of 0, 11 and 5.
        medianWaitMinutes: 5,
        longestWaitMinutes: 11,
        // Of 10, 12 and 14.
        cutMinutes: 12,
        // 36 minutes, of 2 seats for 71.
        chairUsePercent: 25.4,
        checkedInPercent: 20,
        bookedPercent: 0,
        surveyPercent: 33.3,
      },
    ]);
  });

  test('takes in a later answer, and a tap that is heard the next morning', async () => {
    await s02.play(tokyo('2027-01-05'), '19:30 issue, 19:30 chair 1 next, 19:35 issue, 19:45 chair 1 done');
    salon.clock.set('2027-01-06T09:00:00+09:00');
    await salon.runJob('settle-lines');
    expect(await days('2027-01-05', '2027-01-05', 'S02')).toMatchObject([{ served: 1, cancelled: 1 }]);

    await s02.post('tickets/2/start?at=2027-01-05T10:50:00Z');
    await addAnswers(salon.deps.db, [{ storeId: s02.store.id, day: '2027-01-05', scores: [4, 4, 4, 4, 4] }]);
    expect(await days('2027-01-05', '2027-01-05', 'S02')).toMatchObject([
      {
        served: 2,
        cancelled: 0,
        medianWaitMinutes: 7.5,
        longestWaitMinutes: 15,
        cutMinutes: 15,
        surveyPercent: 50,
      },
    ]);
  });

  test('adds up alike by day, by hour and by store, beside the period before', async () => {
    const [byDay, byHour, byStore] = await Promise.all(
      ['day', 'hour', 'store'].map((by) => report('2027-01-05', '2027-01-06', by)),
    );
    // The median of 0, 0, 5, 11 and 15, and not of the stores' medians.
    const total = {
      figures: { issued: 7, served: 5, medianWaitMinutes: 5, longestWaitMinutes: 15 },
      before: { issued: 1, medianWaitMinutes: 40 },
    };
    for (const each of [byDay, byHour, byStore])
      expect(each).toMatchObject({ total, periodBefore: { from: '2027-01-03', to: '2027-01-04' } });
    const issued = ({ rows }) => rows.map(({ key, figures, before }) => [key, figures.issued, before.issued]);
    expect(issued(byDay)).toEqual([
      ['2027-01-05', 7, 0],
      ['2027-01-06', 0, 1],
    ]);
    expect(issued(byHour)).toEqual([
      ['10', 5, 1],
      ['11', 0, 0],
      ['19', 2, 0],
      // The cut that began at 19:50.
      ['20', 0, 0],
    ]);
    expect(issued(byStore)).toEqual([
      ['S01', 5, 1],
      ['S02', 2, 0],
    ]);
    expect(byStore.rows[0].figures).toEqual(
      (await report('2027-01-05', '2027-01-06', 'day', 'S01')).total.figures,
    );
    expect(byHour.rows[1].figures).toMatchObject({ chairUsePercent: 50, surveyPercent: null });
  });

  test('counts each promise once, for the released route too', async () => {
    const { stores } = await admin.call(getPromiseAccuracy);
    expect(stores.map(({ code, early, kept, late }) => [code, early + kept + late])).toEqual([
      ['S01', 5],
      ['S02', 2],
    ]);
    // Monday's customer was promised a free chair, and waited 40 minutes.
    expect(await days('2027-01-04')).toMatchObject([{ keptPercent: 0, latePercent: 100 }]);
  });

  test("exports as CSV, in which a store's name cannot run", async () => {
    const period = { from: '2027-01-05', to: '2027-01-05' };
    const byStore = await (await admin.call(exportReport, { query: { ...period, by: 'store' } })).text();
    expect(byStore).toContain("\r\nS02,'=1+1,2,2,0,0,7.5,15,15,");
    const byDay = await (await admin.call(exportReportDays, { query: period })).text();
    expect(byDay).toMatch(
      /^Store code,Date,Customers,Cuts,.*\r\nS01,2027-01-05,5,3,1,1,5,11,12,25.4,20,0,33.3,/,
    );
  });
});

test('staff see only their own stores, and impossible periods are refused', async () => {
  const staff = await signInStaff(salon, ['S02']);
  const period = { from: '2027-01-01', to: '2027-01-06' };
  expect((await staff.call(listReportDays, { query: period })).rows).toMatchObject([{ storeCode: 'S02' }]);
  for (const by of ['day', 'hour', 'store'])
    expect((await staff.call(getReport, { query: { ...period, by } })).total.figures.issued).toBe(2);
  expect(await outcomeOf(staff.call(getReport, { query: { ...period, store: 'S01' } }))).toBe('forbidden');
  expect(await outcomeOf(days('2027-01-06', '2027-01-05'))).toBe('invalid_request');
  expect(await outcomeOf(days('9999-12-31'))).toBe('invalid_request');
  expect(await outcomeOf(days('2020-01-01', '2027-01-05'))).toBe('invalid_request');
  expect(await outcomeOf(days('2027-01-05', '2027-01-05', 'S99'))).toBe('not_found');
  expect((await report('1000-01-01', '1000-01-02', 'store')).rows).toEqual([]);
});

test("an admin who asks gets last week's summary once, on Monday morning", async () => {
  const summaries = async (instant) => {
    salon.clock.set(instant);
    for (const job of ['weekly-mail', 'push']) await salon.runJob(job);
    const { messages } = await salon.call(getInbox, { query: { to: admin.email } });
    return messages.filter(({ text }) => text.includes('Last week'));
  };
  await admin.call(setWeeklyMail, { body: { language: 'en' } });
  expect(await admin.call(getWeeklyMail)).toEqual({ language: 'en' });
  expect(await summaries('2027-01-11T06:59:00+09:00')).toEqual([]);
  await summaries('2027-01-11T07:15:00+09:00');
  const sent = await summaries('2027-01-11T08:15:00+09:00');
  expect(sent).toHaveLength(1);
  expect(sent[0].text).toContain('Cuts: 6 (the week before: 0)');
  expect(sent[0].text).toContain('S01 Store S01: 8 min');

  await admin.call(setWeeklyMail, { body: { language: null } });
  expect(await summaries('2027-01-18T07:15:00+09:00')).toHaveLength(1);
});

test('hours past midnight count with their evening, and a clock change adds no hour to a wait or a cut', async () => {
  salon.clock.set('2027-03-13T12:00:00-05:00');
  const fields = { seats: 1, timeZone: 'America/New_York', hours: everyDay('18:00-04:00') };
  const night = await storeWithCounter(salon, admin, 'NY1', fields);
  // At 02:00, which is 26:00 here, the clocks go forward.
  await night.play(
    '2027-03-13T00:00:00-05:00',
    '23:50 issue, 23:55 start 1, 24:05 finish 1, 25:50 issue, 25:55 issue, 25:55 start 2, 26:10 finish 2, 26:15 start 3, 26:20 finish 3',
  );
  expect(await days('2027-03-13', '2027-03-14')).toMatchObject([
    // 30 minutes of cuts in 145.
    { date: '2027-03-13', served: 3, longestWaitMinutes: 20, cutMinutes: 10, chairUsePercent: 20.7 },
  ]);
  const { rows } = await report('2027-03-13', '2027-03-13', 'hour', 'NY1');
  expect(rows.map(({ key, figures }) => [key, figures.issued, figures.chairUsePercent])).toEqual([
    ['00', 0, 8.3],
    ['01', 2, 8.3],
    ['03', 0, 75],
    ['23', 1, 100],
  ]);
});

test('places are counted before they are deleted, and their figures stay', async () => {
  await s02.play(tokyo('2027-04-01'), '10:00 issue, 10:03 start 1, 10:15 finish 1');
  salon.clock.advance(92 * DAY_MS);
  await salon.runJob('forget-line-tickets');
  expect(await salon.deps.db.$count(places, eq(places.storeId, s02.store.id))).toBe(0);
  expect(await days('2027-01-01', '2027-12-31', 'S02')).toMatchObject([
    { date: '2027-01-05', served: 2 },
    { date: '2027-04-01', served: 1, medianWaitMinutes: 3 },
  ]);
});

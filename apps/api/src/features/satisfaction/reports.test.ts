import { randomUUID } from 'node:crypto';
import {
  compareStores,
  exportComments,
  exportComparison,
  exportScoreDrops,
  exportSurveyTrend,
  exportWaitHeatMap,
  getSurveyTrend,
  listComments,
  listScoreDrops,
} from '@salon/contract/survey-reports';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addAnswers } from '../../testing/answers.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signInAdmin, signInStaff } from '../../testing/sign-in.ts';
import { everyDay, makeStore } from '../../testing/stores.ts';
import { stores } from '../stores/schema.ts';

// Tuesday 5 January. The last finished week ran from 28 December to 3 January.
const salon = await salonForFile();
const { db } = salon.deps;
const admin = await signInAdmin(salon);
const ids = {};
for (const [code, name] of [
  ['BIG', '=Big'],
  ['SMALL', '小さな店'],
  ['REGULAR', 'One regular'],
])
  ids[code] = (await makeStore(salon.deps, code, { name })).id;

const answer = (code, count, day, score, more = (_index) => ({})) =>
  addAnswers(
    db,
    Array.from({ length: count }, (_, index) => ({
      storeId: ids[code],
      day,
      scores: [score, score, score, score, 1],
      ...more(index),
    })),
  );
const regular = randomUUID();
const written = ['=1+1', ...Array.from({ length: 19 }, (_, index) => `Comment ${10 + index}`)];
await answer('BIG', 20, '2026-12-21', 5);
await answer('BIG', 20, '2027-01-03', 2, (index) => ({ comment: written[index], gender: 'male' }));
await answer('BIG', 9, '2027-01-04', 5, () => ({ comment: 'This week' }));
await answer('SMALL', 3, '2026-12-08', 5, () => ({ comment: 'Early' }));
await answer('SMALL', 2, '2026-12-27', 3);
await answer('SMALL', 4, '2026-12-28', 1, () => ({ comment: 'Only four so far' }));
await answer('REGULAR', 9, '2026-12-29', 1, () => ({ respondentKey: regular, comment: 'Me again' }));
await salon.runJob('survey-periods');

const trend = async (code) => (await admin.call(getSurveyTrend, { params: { code } })).periods;
const comments = async (code, lastDay) =>
  (await admin.call(listComments, { params: { code, lastDay } })).comments;
const lines = async (response) =>
  Buffer.from(await (await response).arrayBuffer())
    .toString()
    .split('\r\n')
    .slice(0, -1);

test('scores are shown for finished weeks, joined until five accounts have answered', async () => {
  expect(await trend('BIG')).toEqual([
    { firstDay: '2026-12-21', lastDay: '2026-12-27', answers: 20, overall: 4.2, means: [5, 5, 5, 5, 1] },
    { firstDay: '2026-12-28', lastDay: '2027-01-03', answers: 20, overall: 1.8, means: [2, 2, 2, 2, 1] },
  ]);
  expect(await trend('SMALL')).toEqual([
    {
      firstDay: '2026-12-07',
      lastDay: '2026-12-27',
      answers: 5,
      overall: 3.56,
      means: [4.2, 4.2, 4.2, 4.2, 1],
    },
  ]);
  expect(await trend('REGULAR')).toEqual([]);
  await expect(trend('NOWHERE')).rejects.toMatchObject({ code: 'not_found' });
});

test('comments come as bare shuffled text, and only for a whole period', async () => {
  const shown = await comments('BIG', '2027-01-03');
  expect(shown.toSorted()).toEqual(written);
  expect(shown).not.toEqual(written);
  expect(await comments('SMALL', '2026-12-27')).toEqual(['Early', 'Early', 'Early']);
  for (const [code, day] of [
    ['BIG', '2027-01-10'],
    ['BIG', '2027-01-02'],
    ['SMALL', '2026-12-13'],
    ['SMALL', '2027-01-03'],
    ['REGULAR', '2027-01-03'],
  ])
    await expect(comments(code, day)).rejects.toMatchObject({ code: 'not_found' });
});

test('the total of all stores holds nothing that the periods do not', async () => {
  const { stores, together } = await admin.call(compareStores);
  expect(stores.map(({ storeCode, scores }) => [storeCode, scores?.answers, scores?.overall])).toEqual([
    ['SMALL', 5, 3.56],
    ['BIG', 40, 3],
    ['REGULAR', undefined, undefined],
  ]);
  expect(together).toEqual({ answers: 45, overall: 3.06, means: [3.58, 3.58, 3.58, 3.58, 1] });
});

test('stores are sorted and searched', async () => {
  const codes = async (query) =>
    (await admin.call(compareStores, { query })).stores.map(({ storeCode }) => storeCode);
  expect(await codes({ order: 'speed', direction: 'ascending' })).toEqual(['BIG', 'SMALL', 'REGULAR']);
  expect(await codes({ order: 'answers' })).toEqual(['BIG', 'SMALL', 'REGULAR']);
  expect(await codes({ order: 'code' })).toEqual(['SMALL', 'REGULAR', 'BIG']);
  expect(await codes({ search: '小さ' })).toEqual(['SMALL']);
  expect(await codes({ search: 'regu' })).toEqual(['REGULAR']);
});

test('staff see their own stores and no others', async () => {
  const staff = await signInStaff(salon, ['SMALL']);
  expect(await staff.call(compareStores)).toMatchObject({
    total: 1,
    stores: [{ storeCode: 'SMALL' }],
    together: { answers: 5 },
  });
  expect(await lines(staff.call(exportComparison))).toHaveLength(2);
  expect(await staff.call(listScoreDrops)).toEqual({ stores: [] });
  const params = { code: 'BIG', lastDay: '2027-01-03' };
  for (const endpoint of [getSurveyTrend, exportSurveyTrend, listComments, exportComments, exportWaitHeatMap])
    await expect(staff.call(endpoint, { params })).rejects.toMatchObject({ code: 'forbidden' });
});

test('exports open in Excel as UTF-8, with no text run as a formula', async () => {
  const params = { code: 'BIG', lastDay: '2027-01-03' };
  expect(await lines(admin.call(exportComparison))).toEqual([
    '\uFEFFStore code,Business name,Answers,Overall,Cut result,Speed,Staff manner,Cleanliness,Would return',
    'SMALL,小さな店,5,3.56,4.2,4.2,4.2,4.2,1',
    "BIG,'=Big,40,3,3.5,3.5,3.5,3.5,1",
    'REGULAR,One regular,,,,,,,',
  ]);
  expect((await lines(admin.call(exportScoreDrops)))[1]).toBe("BIG,'=Big,2026-12-28,4.2,1.8,Cut result");
  expect((await lines(admin.call(exportSurveyTrend, { params })))[2]).toBe(
    '2026-12-28,2027-01-03,20,1.8,2,2,2,2,1',
  );
  expect(await lines(admin.call(exportComments, { params }))).toContain("'=1+1");
  expect((await lines(admin.call(exportWaitHeatMap, { params })))[7]).toBe(`Sunday${','.repeat(24)}`);
});

test('a week closes at the chain’s midnight, and a period that was shown never changes', async () => {
  const shown = await trend('SMALL');
  await answer('SMALL', 1, '2026-12-27', 1);
  await answer('SMALL', 1, '2027-01-10', 1);
  salon.clock.set('2027-01-10T23:59:59+09:00');
  await salon.runJob('survey-periods');
  expect(await trend('SMALL')).toEqual(shown);
  salon.clock.advance(1_000);
  await salon.runJob('survey-periods');
  expect(await trend('SMALL')).toEqual([
    ...shown,
    expect.objectContaining({ firstDay: '2026-12-28', lastDay: '2027-01-10', answers: 5, overall: 1 }),
  ]);
});

test('among 600 stores, the one whose scores were made to fall tops the list', async () => {
  salon.clock.set('2027-06-01T12:00:00+09:00');
  const place = {
    address: 'Made up',
    lat: 35,
    lon: 139,
    timeZone: 'Asia/Tokyo',
    hours: everyDay('10:00-20:00'),
  };
  await db
    .insert(stores)
    .values(
      Array.from({ length: 600 }, (_, index) => ({ ...place, code: `M${index}`, name: `Made-up ${index}` })),
    );
  // Each store has its own level, each customer a mood, and each score some noise. Most stores have few answers,
  // and so swing by chance. M377 loses one point from 10 May.
  await salon.deps.database.transaction(async (tx) => {
    await tx.execute(sql`select setseed(0.5)`);
    await tx.execute(sql`
      with visits as materialized (
        select id, date '2027-04-05' + 7 * week as day,
          3.2 + substr(code, 2)::int % 13 / 10.0 + 2 * (random() - 0.5) - (code = 'M377' and week >= 5)::int as mood
        from (select * from stores where code like 'M%' order by code) made_up, generate_series(0, 7) week,
          generate_series(1, case when code like 'M%7' then 15 else 5 end)
      ), scored as materialized (
        select id, day, array(select least(5, greatest(1, round(mood + 2 * (random() - 0.5))))::smallint from generate_series(1, 5)) as s
        from visits
      )
      insert into answers (store_id, day, respondent_key, person_key, scores, score_total)
      select id, day, gen_random_uuid(), gen_random_uuid(), s, s[1] + s[2] + s[3] + s[4] + s[5] from scored`);
  });
  await salon.runJob('survey-periods');

  const dropped = (await admin.call(listScoreDrops)).stores;
  expect(dropped[0]).toMatchObject({ storeCode: 'M377', since: '2027-05-10' });
  expect(dropped.length).toBeLessThan(6);
  const lastPage = await admin.call(compareStores, { query: { page: 31 } });
  expect([lastPage.total, lastPage.stores.length]).toEqual([603, 3]);
});

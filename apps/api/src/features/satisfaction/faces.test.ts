import { randomUUID } from 'node:crypto';
import { deleteMe, updateMe } from '@salon/contract/me';
import { getSatisfaction } from '@salon/contract/satisfaction';
import { AGE_BANDS, GENDERS, STYLES } from '@salon/domain/people/profile';
import { addDays } from '@salon/domain/time/dates';
import { DAY_MS, HOUR_MS } from '@salon/domain/time/duration';
import { FILTER_GENDERS } from '@salon/domain/visits/satisfaction';
import { seededRandom } from '@salon/toolkit/random';
import { expect, test } from 'vitest';
import { addAnswers } from '../../testing/answers.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signIn } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';

const TODAY = '2027-01-05';
const GREY = { face: null, goodForYou: false };
const salon = await salonForFile();

async function storeWith(code, given, fields = {}) {
  const { id } = await makeStore(salon.deps, code, fields);
  await addAnswers(
    salon.deps.db,
    given.map((answer) => ({ storeId: id, day: TODAY, scores: [5, 5, 5, 5, 5], ...answer })),
  );
}
async function rating(code, query = {}) {
  const { storeCode: _, ...rest } = (await salon.call(getSatisfaction, { query })).stores.find(
    ({ storeCode }) => storeCode === code,
  );
  return rest;
}
const times = (count, answer = {}) => Array(count).fill(answer);

test('a face needs five accounts, and the reply holds nothing but the face and the badge', async () => {
  await makeStore(salon.deps, 'NONE');
  await storeWith('FOUR', times(4));
  await storeWith('REGULAR', times(9, { respondentKey: randomUUID() }));
  await storeWith('EDGE', [
    { scores: [4, 4, 4, 4, 4] },
    ...times(3, { scores: [5, 4, 4, 4, 4] }),
    { scores: [5, 5, 4, 4, 4] },
  ]);
  await storeWith('SHUT', times(5), { active: false });
  expect(await rating('EDGE')).toEqual(GREY);
  await salon.runJob('faces');

  expect((await salon.request('GET', '/satisfaction?gender=&ageBand=&style=')).json).toEqual({
    stores: [
      { storeCode: 'EDGE', face: 'big_smile', goodForYou: true },
      { storeCode: 'FOUR', ...GREY },
      { storeCode: 'NONE', ...GREY },
      { storeCode: 'REGULAR', ...GREY },
    ],
  });
});

test('a filter that leaves three answers is grey, 70+ needs no escaping, and unstated is no filter', async () => {
  await storeWith('MIXED', [
    ...times(3, { gender: 'male' }),
    ...times(5, { gender: 'unstated', ageBand: '70+', scores: [1, 1, 1, 1, 1] }),
  ]);
  await salon.runJob('faces');
  expect(await rating('MIXED', { gender: 'male' })).toEqual(GREY);
  for (const band of ['70+', '70%2B'])
    expect((await salon.request('GET', `/satisfaction?ageBand=${band}`)).json.stores).toContainEqual({
      storeCode: 'MIXED',
      face: 'frown',
      goodForYou: false,
    });
  for (const query of ['gender=unstated', 'ageBand=80s', 'style=mullet'])
    expect((await salon.request('GET', `/satisfaction?${query}`)).status).toBe(400);
});

test('all 216 combinations of filters agree with counting the answers one by one', async () => {
  const random = seededRandom(4);
  const pick = (options) => options[Math.floor(random() * options.length)];
  const accounts = Array.from({ length: 40 }, () => randomUUID());
  const given = Array.from({ length: 1_500 }, () => {
    const style = pick([...STYLES, null]);
    const lowest = STYLES.indexOf(style) + 1 || 1;
    return {
      respondentKey: pick(accounts),
      day: addDays(TODAY, -Math.floor(random() * 200)),
      gender: pick([...GENDERS, null]),
      ageBand: pick([...AGE_BANDS, null]),
      style,
      scores: times(5).map(() => Math.min(5, lowest + pick([0, 0, 1]))),
    };
  });
  await storeWith('BUSY', given);
  await salon.runJob('faces');

  const seen = new Set();
  for (const gender of [undefined, ...FILTER_GENDERS])
    for (const ageBand of [undefined, ...AGE_BANDS])
      for (const style of [undefined, ...STYLES]) {
        const query = { gender, ageBand, style };
        const matching = given.filter(
          (answer) =>
            answer.day > '2026-07-09' &&
            Object.entries(query).every(([name, value]) => !value || answer[name] === value),
        );
        const scores = matching.flatMap((answer) => answer.scores);
        const mean = scores.reduce((a, b) => a + b, 0) / scores.length + 1e-9;
        const face = mean >= 4.2 ? 'big_smile' : mean >= 3.4 ? 'smile' : mean >= 2.6 ? 'neutral' : 'frown';
        const expected =
          new Set(matching.map((answer) => answer.respondentKey)).size < 5
            ? GREY
            : { face, goodForYou: mean >= 4 };
        expect(await rating('BUSY', query), JSON.stringify(query)).toEqual(expected);
        seen.add(expected.face);
      }
  expect(seen.size).toBe(5);
});

test('a real answer counts under the profile of its moment, and outlives its account', async () => {
  await storeWith('REAL', times(4, { gender: 'female', ageBand: '30s', style: 'long' }));
  const customer = await signIn(salon);
  await customer.call(updateMe, { body: { gender: 'female', ageBand: '30s', preferredStyle: 'long' } });
  const ticket = await salon.request('POST', '/tickets', {
    token: customer.token,
    body: { barcode: 'REAL-20270105-1', forChild: false },
  });
  salon.clock.advance(HOUR_MS);
  await salon.request('POST', `/tickets/${ticket.json.id}/answer`, {
    token: await customer.renew(),
    body: { scores: [4, 4, 4, 4, 4] },
  });
  await customer.call(updateMe, { body: { preferredStyle: 'buzz' } });
  await customer.call(deleteMe);
  await salon.runJob('faces');
  expect(await rating('REAL', { gender: 'female', ageBand: '30s', style: 'long' })).toEqual({
    face: 'big_smile',
    goodForYou: true,
  });
});

test('answers count for 180 days', async () => {
  salon.clock.advance(179 * DAY_MS);
  await salon.runJob('faces');
  expect((await rating('EDGE')).face).toBe('big_smile');
  salon.clock.advance(DAY_MS);
  await salon.runJob('faces');
  expect(await rating('EDGE')).toEqual(GREY);
});

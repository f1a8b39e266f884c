import { offerDemoTicket } from '@salon/contract/demo';
import { listDraws, recomputeDraw } from '@salon/contract/draws';
import { getSatisfaction } from '@salon/contract/satisfaction';
import { getStamps } from '@salon/contract/stamps';
import { listScoreDrops } from '@salon/contract/survey-reports';
import { DAY_MS, HOUR_MS } from '@salon/domain/time/duration';
import { expect, test } from 'vitest';
import { salonForFile } from '../../testing/salon.ts';
import { signIn, signInAdmin } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';
import { answer, scan } from '../../testing/visits.ts';
import { catchUp } from '../demo.ts';
import { DEMO_STORES } from '../stores/chain.ts';
import { visitsPart } from './index.ts';

const salon = await salonForFile({ features: [visitsPart] });
for (const { code } of DEMO_STORES.slice(0, 24)) await makeStore(salon.deps, code);
await catchUp(salon.deps, [visitsPart]);
const admin = await signInAdmin(salon);

test('the made-up answers give the map every face, some grey ones, and one store whose scores fall', async () => {
  const { stores } = await salon.call(getSatisfaction);
  expect(new Set(stores.map(({ face }) => face))).toEqual(
    new Set(['big_smile', 'smile', 'neutral', 'frown', null]),
  );
  expect((await admin.call(listScoreDrops)).stores).toMatchObject([{ storeCode: 'D13' }]);
});

test("a visitor's first stamp reveals a win, and the past draws still recompute", async () => {
  const visitor = await signIn(salon);
  const outcomes = async () => (await visitor.call(getStamps)).months.map(({ outcome }) => outcome);
  await visitor.call(offerDemoTicket);
  const ticket = await scan(visitor, (await visitor.call(offerDemoTicket)).barcode);
  expect(await outcomes()).toEqual(['pending', 'lost']);
  salon.clock.advance(HOUR_MS);
  await answer(visitor, ticket);
  expect(await outcomes()).toEqual(['pending', 'won', 'lost']);
  expect(await admin.call(recomputeDraw, { params: { month: '2026-12' } })).toMatchObject({ matches: true });
});

test('after a skip of a month the history is filled in, the month is drawn, and another store falls', async () => {
  salon.clock.advance(31 * DAY_MS);
  await catchUp(salon.deps, [visitsPart]);
  const [, february, january] = (await admin.call(listDraws)).draws;
  expect(january).toMatchObject({ month: '2027-01', status: 'drawn' });
  expect(february?.entries).toBeGreaterThan(100);
  expect((await admin.call(listScoreDrops)).stores).toMatchObject([{ storeCode: 'D23' }]);
});

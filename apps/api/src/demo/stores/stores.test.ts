import { getForecast } from '@salon/contract/forecast';
import { listStores } from '@salon/contract/stores';
import { listWaits } from '@salon/contract/waits';
import { waitDisplay } from '@salon/domain/forecast/live-wait';
import { isOpenAt } from '@salon/domain/stores/opening-hours';
import { DAY_MS } from '@salon/domain/time/duration';
import { expect, test } from 'vitest';
import { salonForFile } from '../../testing/salon.ts';
import { DEMO_STORES, NEW_STORE_CODE } from './chain.ts';
import { demoStartMs, TOKYO_CLOCK } from './hours.ts';
import { storesPart } from './index.ts';

const salon = await salonForFile({ now: '2027-03-10T11:00:00+09:00' });

test('the made-up chain has a full forecast and fresh counts, also after a skip', async () => {
  await storesPart.seed(salon.deps);
  for (const days of [0, 21]) {
    salon.clock.advance(days * DAY_MS);
    await storesPart.catchUp(salon.deps);
    const { slots } = await salon.call(getForecast, { params: { code: 'D10' } });
    expect(slots.filter(({ waiting, thin }) => waiting !== null && !thin)).toHaveLength(48);
    expect(slots[37].waiting).toBeGreaterThan(slots[6].waiting + 2);
    expect((await salon.call(getForecast, { params: { code: NEW_STORE_CODE } })).state).toBe(
      'not_enough_data',
    );

    const [{ stores }, { waits }] = await Promise.all([salon.call(listStores), salon.call(listWaits)]);
    const shown = waits.map((wait) =>
      waitDisplay(
        stores.find(({ code }) => code === wait.storeCode),
        wait,
        salon.clock.now(),
      ),
    );
    expect([stores.length, shown.filter(({ fresh }) => fresh).length]).toEqual([40, 9]);
  }
});

const tokyo = (time) => Date.parse(`2027-03-${time}+09:00`);
const openAt = (atMs) => DEMO_STORES.filter(({ hours }) => isOpenAt({ hours, clock: TOKYO_CLOCK }, atMs));

test('a few stores stay open all night, and a demo started then begins in the late morning', () => {
  expect(openAt(tokyo('10T03:00')).map(({ code }) => code)).toEqual(['D02', 'D10', 'D14']);
  expect(['10T03:00', '10T15:20', '10T22:00'].map((time) => demoStartMs(tokyo(time)))).toEqual(
    ['10T11:00', '10T15:20', '11T11:00'].map(tokyo),
  );
  for (let day = 10; day < 17; day++) expect(openAt(tokyo(`${day}T11:00`)).length).toBeGreaterThan(25);
  expect(openAt(tokyo('10T11:00'))).toHaveLength(40);
});

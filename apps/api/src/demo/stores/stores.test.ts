import { getForecast } from '@salon/contract/forecast';
import { listStores } from '@salon/contract/stores';
import { listWaits } from '@salon/contract/waits';
import { waitDisplay } from '@salon/domain/forecast/live-wait';
import { DAY_MS } from '@salon/domain/time/duration';
import { expect, test } from 'vitest';
import { salonForFile } from '../../testing/salon.ts';
import { NEW_STORE_CODE } from './chain.ts';
import { storesPart } from './index.ts';

const salon = await salonForFile({ now: '2027-01-05T03:00:00+09:00' });

test('the made-up chain is open at night, with a full forecast and fresh counts, also after a skip', async () => {
  await storesPart.seed(salon.deps);
  for (const days of [0, 20]) {
    salon.clock.advance(days * DAY_MS);
    await storesPart.catchUp(salon.deps);
    const { slots } = await salon.call(getForecast, { params: { code: 'D01' } });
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

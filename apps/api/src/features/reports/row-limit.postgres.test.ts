import { exportReportDays, listReportDays, MAX_DAY_ROWS } from '@salon/contract/reports';
import { addDays } from '@salon/domain/time/dates';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { salonForFile } from '../../testing/salon.ts';
import { signInAdmin } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';

const salon = await salonForFile();
const admin = await signInAdmin(salon);

test('too many rows are refused before any is read, and one store of them is given whole', async () => {
  const [from, days] = ['2022-01-01', 1_800];
  for (let store = 0; store * days <= MAX_DAY_ROWS; store++) await makeStore(salon.deps, `S${store}`);
  const tally = sql`${JSON.stringify({ waits: {} })}::json`;
  await salon.deps.db.execute(sql`
    insert into report_days (store_id, date, tally, tally_so_far, hours)
    select id, ${from}::date + day, ${tally}, '{}', '{}' from stores, generate_series(0, ${days - 1}) day`);

  const query = { from, to: addDays(from, days - 1) };
  for (const endpoint of [listReportDays, exportReportDays])
    await expect(admin.call(endpoint, { query })).rejects.toMatchObject({ code: 'too_large' });
  const { rows } = await admin.call(listReportDays, { query: { ...query, store: 'S1' } });
  expect(rows).toHaveLength(days);
  // These are read in several pieces.
  const { rows: all } = await admin.call(listReportDays, { query: { from, to: addDays(from, 79) } });
  expect(new Set(all.map(({ storeCode, date }) => storeCode + date)).size).toBe(all.length);
  expect(all).toHaveLength(80 * Math.ceil(MAX_DAY_ROWS / days));
});

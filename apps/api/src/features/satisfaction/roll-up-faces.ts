import { localDate } from '@salon/domain/time/calendar';
import { addDays } from '@salon/domain/time/dates';
import { MIN_ACCOUNTS, rate, SATISFACTION_WINDOW_DAYS, type Tally } from '@salon/domain/visits/satisfaction';
import { sql } from 'drizzle-orm';
import { prepared, rows } from '../../db/raw.ts';
import { transact } from '../../db/transact.ts';
import type { Deps } from '../../runtime/deps.ts';
import { answeredStoreIds } from './answered-stores.ts';
import { type Group, toLetters } from './rating-letters.ts';

export const RATINGS_TOPIC = 'ratings';

// A band that was not given becomes 'unstated', because in the cube null means "any".
const tallyGroups = prepared<{ storeId: string; afterDay: string }, Group & Tally>(sql`
  select gender, age_band as "ageBand", style, count(*)::int as answers,
    count(distinct respondent_key)::int as accounts, sum(score_total)::int as "scoreTotal"
  from (
    select coalesce(gender::text, 'unstated') collate "C" as gender,
      coalesce(age_band::text, 'unstated') collate "C" as age_band,
      coalesce(style::text, 'unstated') collate "C" as style, respondent_key, score_total
    from answers where store_id = ${sql.placeholder('storeId')} and day > ${sql.placeholder('afterDay')}
  ) recent
  group by cube (gender, age_band, style)
  having count(*) >= ${MIN_ACCOUNTS}`);

/** Recomputes every store's face and badge under every filter, and publishes them all at one moment. */
export async function rollUpFaces(deps: Deps): Promise<void> {
  const afterDay = addDays(localDate(deps.clock.now(), deps.config.timeZone), -SATISFACTION_WINDOW_DAYS);
  const lettersByStore: Record<string, string> = {};
  for (const storeId of await answeredStoreIds(deps.db)) {
    const groups = await tallyGroups(deps.db, { storeId, afterDay });
    lettersByStore[storeId] = toLetters(groups.map((group) => Object.assign(group, rate(group))));
  }
  await transact(deps, async (tx, announce) => {
    const changed = await rows(
      tx,
      sql`insert into store_ratings as old (store_id, letters)
        select key::uuid, value from json_each_text(${JSON.stringify(lettersByStore)}::text::json)
        on conflict (store_id) do update set letters = excluded.letters where old.letters <> excluded.letters
        returning 1`,
    );
    if (changed.length > 0) announce(RATINGS_TOPIC);
  });
}

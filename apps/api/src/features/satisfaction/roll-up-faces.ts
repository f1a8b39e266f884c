import { localDate } from '@salon/domain/time/calendar';
import { addDays } from '@salon/domain/time/dates';
import { MIN_PEOPLE, rate, SATISFACTION_WINDOW_DAYS, type Tally } from '@salon/domain/visits/satisfaction';
import { ne, sql } from 'drizzle-orm';
import { prepared } from '../../db/raw.ts';
import { transact } from '../../db/transact.ts';
import type { Deps } from '../../runtime/deps.ts';
import { answeredStoreIds } from './answered-stores.ts';
import { type Group, toLetters } from './rating-letters.ts';
import { storeRatings } from './schema.ts';

export const RATINGS_TOPIC = 'ratings';

// A band that was not given becomes 'unstated', because in the cube null means "any".
const tallyGroups = prepared<{ storeId: string; afterDay: string }, Group & Tally>(sql`
  select gender, age_band as "ageBand", style, count(*)::int as answers,
    (count(distinct person_key) filter (where not by_operator))::int as people, sum(score_total)::int as "scoreTotal"
  from (
    select coalesce(gender::text, 'unstated') collate "C" as gender,
      coalesce(age_band::text, 'unstated') collate "C" as age_band,
      coalesce(style::text, 'unstated') collate "C" as style, person_key, by_operator, score_total
    from answers where counted and store_id = ${sql.placeholder('storeId')} and day > ${sql.placeholder('afterDay')}
  ) recent
  group by cube (gender, age_band, style)
  having count(*) >= ${MIN_PEOPLE}`);

/** Recomputes every store's face and badge under every filter, and publishes them all at one moment. */
export async function rollUpFaces(deps: Deps): Promise<void> {
  const afterDay = addDays(localDate(deps.clock.now(), deps.config.timeZone), -SATISFACTION_WINDOW_DAYS);
  const ratings: (typeof storeRatings.$inferInsert)[] = [];
  for (const storeId of await answeredStoreIds(deps.db)) {
    const groups = await tallyGroups(deps.db, { storeId, afterDay });
    ratings.push({ storeId, letters: toLetters(groups.map((group) => Object.assign(group, rate(group)))) });
  }
  if (ratings.length === 0) return;
  const letters = sql`excluded.letters`;
  await transact(deps, async (tx, announce) => {
    const changed = await tx
      .insert(storeRatings)
      .values(ratings)
      .onConflictDoUpdate({
        target: storeRatings.storeId,
        set: { letters },
        setWhere: ne(storeRatings.letters, letters),
      })
      .returning({ storeId: storeRatings.storeId });
    if (changed.length > 0) announce(RATINGS_TOPIC);
  });
}

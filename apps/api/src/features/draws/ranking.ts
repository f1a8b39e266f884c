import type { IsoMonth } from '@salon/domain/time/calendar';
import { type Prize, prizeCount, prizePlaces } from '@salon/domain/visits/draw';
import { type SQL, sql } from 'drizzle-orm';
import { entriesOf } from './entries.ts';

/**
 * A draw's winners, as rows of place, entry_key, user_id and prize. Entries are ordered by the SHA-256 of the seed's
 * bytes and their key's, which Postgres does in one pass while holding only the leaders.
 */
export function winnersOf(month: IsoMonth, seed: string, prizes: readonly Prize[]): SQL {
  return sql`
    select ranked.place, ranked.key as entry_key, ranked.user_id, prize.name as prize
    from (
      select key, user_id, (row_number() over (order by lot))::int as place
      from (
        select key, user_id, sha256(decode(${seed}, 'hex') || uuid_send(key)) as lot
        from draw_entries where ${entriesOf(month)} order by lot limit ${prizeCount(prizes)}
      ) leaders
    ) ranked
    join json_to_recordset(${JSON.stringify(prizePlaces(prizes))}::text::json) as prize(name text, first int, last int)
      on ranked.place between prize.first and prize.last`;
}

// A turn lasts from before a request until a second after its reply, so however the network delays them, no two
// requests arrive within a second. Turns are timed by the database's real clock: the one that all processes share.
import { sql } from 'drizzle-orm';
import { GEOCODER_TIMEOUT_MS } from '../../adapters/geocoder/geocoder.ts';
import type { Db } from '../../db/database.ts';
import { rows } from '../../db/raw.ts';

const GAP_SECONDS = 1;
/** For a process that dies during its turn. */
const LEASE_SECONDS = GEOCODER_TIMEOUT_MS / 1_000 + 2 * GAP_SECONDS;
const FIRST_BACK_OFF_SECONDS = 5;
const MAX_BACK_OFF_SECONDS = 3_600;

export async function takeTurn(db: Db): Promise<'taken' | 'busy' | 'blocked'> {
  const taken = await rows(
    db,
    sql`insert into geocoder_turn as old (free_at) values (clock_timestamp() + make_interval(secs => ${LEASE_SECONDS}))
      on conflict ("only") do update set free_at = excluded.free_at where old.free_at <= clock_timestamp()
      returning 1`,
  );
  if (taken.length > 0) return 'taken';
  const blocked = await rows(db, sql`select 1 from geocoder_turn where blocks_in_a_row > 0`);
  return blocked.length > 0 ? 'blocked' : 'busy';
}

/** After a block the next turn is put off, twice as long each time: retrying is what makes a block last. */
export async function endTurn(db: Db, blocked: boolean): Promise<void> {
  const backOff = sql`least(${FIRST_BACK_OFF_SECONDS} * 2 ^ least(blocks_in_a_row, 20), ${MAX_BACK_OFF_SECONDS})`;
  await db.execute(sql`update geocoder_turn set
    free_at = clock_timestamp() + make_interval(secs => ${blocked ? backOff : GAP_SECONDS}),
    blocks_in_a_row = ${blocked ? sql`blocks_in_a_row + 1` : 0}`);
}

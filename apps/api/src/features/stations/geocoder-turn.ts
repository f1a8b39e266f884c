// A turn lasts from before a request until a second after its reply, so however the network delays them, no two
// requests arrive within a second. Turns are timed by the database's real clock: the one that all processes share.
import { gt, lte, type SQL, sql } from 'drizzle-orm';
import { GEOCODER_TIMEOUT_MS } from '../../adapters/geocoder/geocoder.ts';
import type { Db } from '../../db/database.ts';
import { geocoderTurn } from './schema.ts';

const GAP_SECONDS = 1;
/** For a process that dies during its turn. */
const LEASE_SECONDS = GEOCODER_TIMEOUT_MS / 1_000 + 2 * GAP_SECONDS;
const FIRST_BACK_OFF_SECONDS = 5;
const MAX_BACK_OFF_SECONDS = 3_600;

const inSeconds = (seconds: number | SQL): SQL => sql`clock_timestamp() + make_interval(secs => ${seconds})`;

export async function takeTurn(db: Db): Promise<'taken' | 'busy' | 'blocked'> {
  const lease = { freeAt: inSeconds(LEASE_SECONDS) };
  const taken = await db
    .insert(geocoderTurn)
    .values(lease)
    .onConflictDoUpdate({
      target: geocoderTurn.only,
      set: lease,
      setWhere: lte(geocoderTurn.freeAt, inSeconds(0)),
    })
    .returning();
  if (taken.length > 0) return 'taken';
  return (await db.$count(geocoderTurn, gt(geocoderTurn.blocksInARow, 0))) > 0 ? 'blocked' : 'busy';
}

/** After a block the next turn is put off, twice as long each time: retrying is what makes a block last. */
export async function endTurn(db: Db, blocked: boolean): Promise<void> {
  const { blocksInARow } = geocoderTurn;
  const backOff = sql`least(${FIRST_BACK_OFF_SECONDS} * 2 ^ least(${blocksInARow}, 20), ${MAX_BACK_OFF_SECONDS})`;
  await db.update(geocoderTurn).set({
    freeAt: inSeconds(blocked ? backOff : GAP_SECONDS),
    blocksInARow: blocked ? sql`${blocksInARow} + 1` : 0,
  });
}

import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@salon/contract/errors';
import type { Station } from '@salon/contract/stations';
import type { Language } from '@salon/domain/people/profile';
import { DAY_MS } from '@salon/domain/time/duration';
import { eq, lt } from 'drizzle-orm';
import { type Geocoder, GeocoderBlocked, type Region } from '../../adapters/geocoder/geocoder.ts';
import { sha256 } from '../../base/sha256.ts';
import { type Deps, perServer } from '../../runtime/deps.ts';
import { endTurn, takeTurn } from './geocoder-turn.ts';
import { stationSearches } from './schema.ts';

const FOUND_FRESH_MS = 30 * DAY_MS;
const EMPTY_FRESH_MS = DAY_MS;
/** A stale reply still answers while the geocoder is down. */
const KEEP_STALE_MS = 90 * DAY_MS;

const POLL_MS = 150;
/** More than this could not be served before their phones gave up. */
const MAX_WAITING = 8;

const waitingRoom = perServer(() => ({ waiting: 0 }));

export interface Search {
  query: string;
  language: Language;
  region: Region | undefined;
  /** Aborts when it is too late to start a request. */
  patience: AbortSignal;
}

export function searchUnavailable(): Refusal {
  return new Refusal('unavailable', 'Station search is unavailable. Try again later');
}

async function ask(
  deps: Deps,
  geocoder: Geocoder,
  { query, language, region }: Search,
  queryHash: string,
): Promise<Station[]> {
  const stations = await geocoder.search(query, language, region).catch(async (err: unknown) => {
    deps.log.warn({ err }, 'station search failed');
    await endTurn(deps.db, err instanceof GeocoderBlocked);
    throw searchUnavailable();
  });
  const reply = {
    stations,
    staleAt: deps.clock.now() + (stations.length > 0 ? FOUND_FRESH_MS : EMPTY_FRESH_MS),
  };
  await deps.db
    .insert(stationSearches)
    .values({ queryHash, ...reply })
    .onConflictDoUpdate({ target: stationSearches.queryHash, set: reply });
  await endTurn(deps.db, false);
  return stations;
}

/** From the cache, or else from the geocoder when this request's turn comes. Waiting holds no database connection. */
export async function lookUp(deps: Deps, geocoder: Geocoder, search: Search): Promise<Station[]> {
  const queryHash = sha256(
    `${search.language}\n${search.query.toLowerCase()}\n${JSON.stringify(search.region)}`,
  );
  const room = waitingRoom(deps);
  while (true) {
    // Read again each time round: whoever had the turn may have asked the same.
    const [kept] = await deps.db
      .select()
      .from(stationSearches)
      .where(eq(stationSearches.queryHash, queryHash));
    if (kept && deps.clock.now() < kept.staleAt) return kept.stations;
    try {
      const turn = await takeTurn(deps.db);
      if (turn === 'taken') return await ask(deps, geocoder, search, queryHash);
      if (turn === 'blocked') throw searchUnavailable();
      if (search.patience.aborted || room.waiting >= MAX_WAITING) {
        throw new Refusal('rate_limited', 'Station search is busy. Try again in a few seconds', {
          retryAfterSeconds: 3,
        });
      }
    } catch (error) {
      if (kept) return kept.stations;
      throw error;
    }
    room.waiting++;
    await sleep(POLL_MS);
    room.waiting--;
  }
}

export async function forgetOldSearches({ db, clock }: Deps): Promise<void> {
  await db.delete(stationSearches).where(lt(stationSearches.staleAt, clock.now() - KEEP_STALE_MS));
}

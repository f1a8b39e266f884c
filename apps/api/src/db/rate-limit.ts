import { Refusal } from '@salon/contract/errors';
import { sql } from 'drizzle-orm';
import { sha256 } from '../runtime/sha256.ts';
import { iso } from './columns.ts';
import type { Db } from './database.ts';
import { prepared } from './raw.ts';

/** At most `hits` in a window that opens at the first. Counted in the database, by the server's own clock. */
export interface RateLimit {
  name: string;
  hits: number;
  windowMs: number;
}

interface Window {
  hits: number;
  resetsAt: string;
}

const keyHash = sql.placeholder('keyHash');
const now = sql.placeholder('now');

const addHit = prepared<{ keyHash: string; now: string; resetsAt: string }, Window>(sql`
  insert into rate_limits as old (key_hash, hits, resets_at) values (${keyHash}, 1, ${sql.placeholder('resetsAt')})
  on conflict (key_hash) do update set
    hits = case when old.resets_at <= ${now} then 1 else old.hits + 1 end,
    resets_at = case when old.resets_at <= ${now} then excluded.resets_at else old.resets_at end
  returning hits, resets_at as "resetsAt"`);

const readWindow = prepared<{ keyHash: string; now: string }, Window>(
  sql`select hits, resets_at as "resetsAt" from rate_limits where key_hash = ${keyHash} and resets_at > ${now}`,
);

/** Subjects are addresses and account ids, which should not outlive an account here. */
export function rateLimitKey(limit: RateLimit, subject: string): string {
  return sha256(`${limit.name}\n${subject}`);
}

function refusal(window: Window, nowMs: number): Refusal {
  const retryAfterSeconds = Math.ceil((Date.parse(window.resetsAt) - nowMs) / 1000);
  return new Refusal('rate_limited', `Too many attempts. Try again in ${retryAfterSeconds} seconds`, {
    retryAfterSeconds,
  });
}

/** Counts one hit, and refuses it if it is over the limit. Call it outside a transaction that may roll back. */
export async function spend(db: Db, limit: RateLimit, subject: string, nowMs: number): Promise<void> {
  const values = {
    keyHash: rateLimitKey(limit, subject),
    now: iso(nowMs),
    resetsAt: iso(nowMs + limit.windowMs),
  };
  const [window] = await addHit(db, values);
  if (window && window.hits > limit.hits) throw refusal(window, nowMs);
}

/** Refuses if the limit is used up, and counts nothing: for limits on failures. */
export async function requireUnspent(
  db: Db,
  limit: RateLimit,
  subject: string,
  nowMs: number,
): Promise<void> {
  const [window] = await readWindow(db, { keyHash: rateLimitKey(limit, subject), now: iso(nowMs) });
  if (window && window.hits >= limit.hits) throw refusal(window, nowMs);
}

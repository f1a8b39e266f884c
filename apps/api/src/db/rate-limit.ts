import { Refusal } from '@salon/contract/errors';
import { iso } from '@salon/domain/time/dates';
import { and, eq, gt, sql } from 'drizzle-orm';
import { sha256 } from '../base/sha256.ts';
import type { Db, Tx } from './database.ts';
import { lockUntilCommit, prepared } from './raw.ts';
import { rateLimits } from './schema.ts';
import { builtOnce } from './typed-statements.ts';

/** At most `hits` in a window. Counted in the database, by the server's own clock. */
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

// A limit on failures has one row for each failure that it allows, which lives for one window. So its window slides.
const slots = sql`(select ${keyHash}::text || n as key_hash from generate_series(1, ${sql.placeholder('hits')}::int) n)`;

const readFailures = prepared<{ keyHash: string; hits: number; now: string }, Window>(sql`
  select count(*)::int as hits, min(resets_at) as "resetsAt" from rate_limits
  where key_hash = any(array${slots}) and resets_at > ${now}`);

const replaceOldestFailure = prepared<{ keyHash: string; hits: number; resetsAt: string }>(sql`
  insert into rate_limits (key_hash, hits, resets_at)
  select slot.key_hash, 1, ${sql.placeholder('resetsAt')}::timestamptz from ${slots} slot
  order by (select resets_at from rate_limits old where old.key_hash = slot.key_hash) nulls first limit 1
  on conflict (key_hash) do update set resets_at = excluded.resets_at`);

/** Subjects are addresses and account ids, which should not outlive an account here. */
export function rateLimitKey(limit: Pick<RateLimit, 'name'>, subject: string): string {
  return sha256(`${limit.name}\n${subject}`);
}

function refusal(window: Window, nowMs: number): Refusal {
  const retryAfterSeconds = Math.ceil((Date.parse(window.resetsAt) - nowMs) / 1000);
  return new Refusal('rate_limited', `Too many attempts. Try again in ${retryAfterSeconds} seconds`, {
    retryAfterSeconds,
  });
}

/** Counts one hit in a window that opens at the first, and refuses one over the limit. Call it outside a transaction that may roll back. */
export async function spend(db: Db, limit: RateLimit, subject: string, nowMs: number): Promise<void> {
  const values = {
    keyHash: rateLimitKey(limit, subject),
    now: iso(nowMs),
    resetsAt: iso(nowMs + limit.windowMs),
  };
  const [window] = await addHit(db, values);
  if (window && window.hits > limit.hits) throw refusal(window, nowMs);
}

/** Refuses a failure that is over the limit. Call it in a transaction of its own, after the one that failed. */
export async function countFailure(tx: Tx, limit: RateLimit, subject: string, nowMs: number): Promise<void> {
  const keyHash = rateLimitKey(limit, subject);
  await lockUntilCommit(tx, keyHash);
  await requireFewFailures(tx, limit, subject, nowMs);
  await replaceOldestFailure(tx, { keyHash, hits: limit.hits, resetsAt: iso(nowMs + limit.windowMs) });
}

/** Refuses while `limit.hits` failures lie within the window that ends now, and counts nothing. */
export async function requireFewFailures(
  db: Db,
  limit: RateLimit,
  subject: string,
  nowMs: number,
): Promise<void> {
  const [window] = await readFailures(db, {
    keyHash: rateLimitKey(limit, subject),
    hits: limit.hits,
    now: iso(nowMs),
  });
  if (window && window.hits >= limit.hits) throw refusal(window, nowMs);
}

/** A count that is kept for a while under a hash, and tied to no other row. */
export interface Mark {
  name: string;
  subject: string;
}

export async function addToMark(db: Db, mark: Mark, hits: number, untilMs: number): Promise<void> {
  await db
    .insert(rateLimits)
    .values({ keyHash: rateLimitKey(mark, mark.subject), hits, resetsAt: untilMs })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: { hits: sql`${rateLimits.hits} + ${hits}`, resetsAt: untilMs },
    });
}

const selectMark = builtOnce((db, { keyHash, now }: { keyHash: string; now: string }) =>
  db
    .select({ hits: rateLimits.hits })
    .from(rateLimits)
    .where(and(eq(rateLimits.keyHash, keyHash), gt(rateLimits.resetsAt, sql`${now}`))),
);

export async function readMark(db: Db, mark: Mark, nowMs: number): Promise<number> {
  const [kept] = await selectMark(db, { keyHash: rateLimitKey(mark, mark.subject), now: iso(nowMs) });
  return kept?.hits ?? 0;
}

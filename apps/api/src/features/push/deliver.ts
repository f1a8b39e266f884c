import { nextMorningMs } from '@salon/domain/people/morning';
import { isNight } from '@salon/domain/people/push-hours';
import { calendarOf } from '@salon/domain/time/calendar';
import { iso } from '@salon/domain/time/dates';
import { MINUTE_MS, SECOND_MS } from '@salon/domain/time/duration';
import { eq, inArray, sql } from 'drizzle-orm';
import type { PushOutcome, Recipient } from '../../adapters/push/push.ts';
import { prepared } from '../../db/raw.ts';
import type { Deps } from '../../runtime/deps.ts';
import { pushOutbox } from './schema.ts';

const BATCH = 50;

const RETRY_DELAYS_MS = {
  urgent: [2 * SECOND_MS, 10 * SECOND_MS, MINUTE_MS],
  ordinary: [MINUTE_MS, 10 * MINUTE_MS, 60 * MINUTE_MS],
};

/** A claimed push comes due again after this, in case its process died while sending it. */
const CLAIM_MS = MINUTE_MS;

interface Claimed extends Recipient {
  id: string;
  words: { title: string; body: string };
  route: string | null;
  expiresAt: string | null;
  attempts: number;
  failures: number;
  timeZone: string | null;
}

const value = sql.placeholder;

const claim = prepared<{ urgent: boolean; now: string; until: string }, Claimed>(sql`
  with due as materialized (
    select id from push_outbox where urgent = ${value('urgent')} and send_at <= ${value('now')}
    order by send_at limit ${sql.raw(String(BATCH))} for update skip locked)
  update push_outbox as push set send_at = ${value('until')}, attempts = attempts + 1
  from due, users where push.id = due.id and users.id = push.user_id
  returning push.id, user_id as "userId", email, push_token as "pushToken", wording -> language as words, route,
    expires_at as "expiresAt", attempts, failures, time_zone as "timeZone"`);

/** `pointless` has nowhere to go or comes too late. */
type Outcome = PushOutcome | 'unknown' | 'pointless';

async function attempt({ adapters: { push }, clock, log }: Deps, row: Claimed): Promise<Outcome> {
  const lifetimeSeconds = row.expiresAt
    ? Math.ceil((Date.parse(row.expiresAt) - clock.now()) / SECOND_MS)
    : null;
  if (!push || (push.needsToken && !row.pushToken) || (lifetimeSeconds ?? 1) <= 0) return 'pointless';
  const message = {
    ...row.words,
    idempotencyKey: `${row.id}-${row.failures}`,
    route: row.route,
    lifetimeSeconds,
  };
  try {
    const outcome = await push.send(row, message);
    if (outcome !== 'accepted') log.warn({ pushId: row.id, attempt: row.attempts, outcome }, 'push not sent');
    return outcome;
  } catch (err) {
    log.warn({ err, pushId: row.id, attempt: row.attempts }, 'push not confirmed');
    return 'unknown';
  }
}

/** A push that an outage or a distant zone has put into its recipient's night waits for their morning. */
async function keepForMorning({ db, config }: Deps, batch: Claimed[], nowMs: number): Promise<Claimed[]> {
  const zoneOf = (row: Claimed): string => row.timeZone ?? config.timeZone;
  const asleep = batch.filter((row) => isNight(nowMs, zoneOf(row)));
  for (const zone of new Set(asleep.map(zoneOf))) {
    const ids = asleep.filter((row) => zoneOf(row) === zone).map(({ id }) => id);
    await db
      .update(pushOutbox)
      .set({ sendAt: nextMorningMs(nowMs, calendarOf(zone)), attempts: sql`attempts - 1` })
      .where(inArray(pushOutbox.id, ids));
  }
  return batch.filter((row) => !asleep.includes(row));
}

/** Sends a batch of due pushes, and says whether to go on: not when the outbox is empty, nor when the service is down. */
export async function deliverBatch(deps: Deps, lane: keyof typeof RETRY_DELAYS_MS): Promise<boolean> {
  const { db, clock, log } = deps;
  const nowMs = clock.now();
  const batch = await claim(db, { urgent: lane === 'urgent', now: iso(nowMs), until: iso(nowMs + CLAIM_MS) });
  const sendable = lane === 'urgent' ? batch : await keepForMorning(deps, batch, nowMs);
  const finished: string[] = [];
  let troubled = 0;

  await Promise.all(
    sendable.map(async (row) => {
      const outcome = await attempt(deps, row);
      if (outcome !== 'failed' && outcome !== 'unknown') return finished.push(row.id);
      troubled++;
      const delayMs = RETRY_DELAYS_MS[lane][row.attempts - 1];
      if (delayMs === undefined) {
        log.error({ pushId: row.id }, 'push given up');
        return finished.push(row.id);
      }
      return db
        .update(pushOutbox)
        .set({ sendAt: clock.now() + delayMs, failures: row.failures + (outcome === 'failed' ? 1 : 0) })
        .where(eq(pushOutbox.id, row.id));
    }),
  );
  if (finished.length > 0) await db.delete(pushOutbox).where(inArray(pushOutbox.id, finished));
  return batch.length === BATCH && (troubled === 0 || troubled < sendable.length);
}

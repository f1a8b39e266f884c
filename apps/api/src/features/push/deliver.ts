import { nextMorningMs } from '@salon/domain/people/morning';
import { isNight } from '@salon/domain/people/push-hours';
import { calendarOf } from '@salon/domain/time/calendar';
import { SECOND_MS } from '@salon/domain/time/duration';
import { inArray, sql } from 'drizzle-orm';
import type { PushOutcome } from '../../adapters/push/push.ts';
import type { Deps } from '../../runtime/deps.ts';
import { type AddressedPush, address, type Destination, PHONE } from './destinations.ts';
import { claim, LANE_RULES, retryLater } from './lanes.ts';
import { type OutboxRow, pushOutbox } from './schema.ts';

async function attempt(
  { clock, log }: Deps,
  row: OutboxRow,
  to: Destination,
): Promise<PushOutcome | 'unknown'> {
  const { id: pushId, wording, route, tag, expiresAt } = row;
  const lifetimeSeconds = expiresAt === null ? null : Math.ceil((expiresAt - clock.now()) / SECOND_MS);
  if (!wording || (lifetimeSeconds ?? 1) <= 0) return 'rejected';
  try {
    const outcome = await to.send({
      ...(wording[to.language] ?? wording.en),
      route,
      tag,
      lifetimeSeconds,
      urgent: row.lane === 'urgent',
      idempotencyKey: `${pushId}-${row.failures}`,
    });
    if (outcome !== 'accepted') log.warn({ pushId, attempt: row.attempts, outcome }, 'push not sent');
    return outcome;
  } catch (err) {
    log.warn({ err, pushId, attempt: row.attempts }, 'push not confirmed');
    return 'unknown';
  }
}

/** Tries each device that does not have it yet. */
async function deliver(deps: Deps, { row, destinations }: AddressedPush): Promise<'done' | 'mail' | 'later'> {
  const progress = { reached: [...row.reached], failures: row.failures };
  const outcomes = await Promise.all(
    destinations
      .filter(({ id }) => !row.reached.includes(id))
      .map(async (to) => {
        const outcome = await attempt(deps, row, to);
        if (outcome === 'accepted') progress.reached.push(to.id);
        if (outcome === 'failed' && to.id === PHONE) progress.failures++;
        return outcome;
      }),
  );
  const troubled = outcomes.includes('failed') || outcomes.includes('unknown');
  if (troubled && (await retryLater(deps, row, progress))) return 'later';
  return row.mail && progress.reached.length === 0 ? 'mail' : 'done';
}

/** A push that an outage or a distant zone has put into its recipient's night waits for their morning. */
async function keepForMorning({ db, clock }: Deps, batch: AddressedPush[]): Promise<AddressedPush[]> {
  const nowMs = clock.now();
  const asleep = batch.filter(({ timeZone }) => isNight(nowMs, timeZone));
  for (const zone of new Set(asleep.map(({ timeZone }) => timeZone))) {
    const ids = asleep.filter(({ timeZone }) => timeZone === zone).map(({ row }) => row.id);
    await db
      .update(pushOutbox)
      .set({ sendAt: nextMorningMs(nowMs, calendarOf(zone)), attempts: sql`${pushOutbox.attempts} - 1` })
      .where(inArray(pushOutbox.id, ids));
  }
  return batch.filter((push) => !asleep.includes(push));
}

/** Sends a batch of due pushes, and says whether to go on: not when the lane is empty, nor when the services are down. */
export async function deliverBatch(deps: Deps, lane: 'urgent' | 'ordinary'): Promise<boolean> {
  const { db, clock } = deps;
  const rows = await claim(deps, lane);
  if (rows.length === 0) return false;
  const batch = await address(deps, rows);
  const sendable = lane === 'urgent' ? batch : await keepForMorning(deps, batch);
  const results = await Promise.all(sendable.map((push) => deliver(deps, push)));
  const idsOf = (result: string): string[] =>
    sendable.filter((_, index) => results[index] === result).map(({ row }) => row.id);

  await db.delete(pushOutbox).where(inArray(pushOutbox.id, idsOf('done')));
  if (results.includes('mail'))
    await db
      .update(pushOutbox)
      .set({ lane: 'mail', bulk: true, attempts: 0, sendAt: clock.now() })
      .where(inArray(pushOutbox.id, idsOf('mail')));
  const allPutOff = results.length > 0 && results.every((result) => result === 'later');
  return rows.length === LANE_RULES[lane].batch && !allPutOff;
}

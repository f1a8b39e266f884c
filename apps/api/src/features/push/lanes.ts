import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@salon/domain/time/duration';
import { and, eq, getTableColumns, lte, sql } from 'drizzle-orm';
import type { Deps } from '../../runtime/deps.ts';
import { type Lane, type OutboxRow, pushOutbox } from './schema.ts';

interface LaneRules {
  batch: number;
  /** A claimed message comes due again after this, in case its process died while sending it. */
  claimMs: number;
  retryDelaysMs: number[];
}

export const LANE_RULES: Record<Lane, LaneRules> = {
  urgent: { batch: 50, claimMs: MINUTE_MS, retryDelaysMs: [2 * SECOND_MS, 10 * SECOND_MS, MINUTE_MS] },
  ordinary: { batch: 50, claimMs: MINUTE_MS, retryDelaysMs: [MINUTE_MS, 10 * MINUTE_MS, HOUR_MS] },
  mail: {
    batch: 5,
    claimMs: 10 * MINUTE_MS,
    retryDelaysMs: [MINUTE_MS, 10 * MINUTE_MS, HOUR_MS, 6 * HOUR_MS],
  },
};

/** Takes a batch of the lane's due messages, which no other process will get. */
export function claim({ db, clock }: Deps, lane: Lane): Promise<OutboxRow[]> {
  const { batch, claimMs } = LANE_RULES[lane];
  const nowMs = clock.now();
  const due = db.$with('due').as(
    db
      .select({ dueId: sql`${pushOutbox.id}`.as('due_id') })
      .from(pushOutbox)
      .where(and(eq(pushOutbox.lane, lane), lte(pushOutbox.sendAt, nowMs)))
      .orderBy(pushOutbox.bulk, pushOutbox.sendAt)
      .limit(batch)
      .for('update', { skipLocked: true }),
  );
  return db
    .with(due)
    .update(pushOutbox)
    .set({ sendAt: nowMs + claimMs, attempts: sql`${pushOutbox.attempts} + 1` })
    .from(due)
    .where(eq(pushOutbox.id, due.dueId))
    .returning(getTableColumns(pushOutbox));
}

/** Puts a message off until its next try. False when it has had them all. */
export async function retryLater(
  { db, clock, log }: Deps,
  row: OutboxRow,
  progress?: Pick<OutboxRow, 'failures' | 'reached'>,
): Promise<boolean> {
  const delayMs = LANE_RULES[row.lane].retryDelaysMs[row.attempts - 1];
  if (delayMs === undefined) {
    log.error({ pushId: row.id }, row.lane === 'mail' ? 'mail given up' : 'push given up');
    return false;
  }
  await db
    .update(pushOutbox)
    .set({ ...progress, sendAt: clock.now() + delayMs })
    .where(eq(pushOutbox.id, row.id));
  return true;
}

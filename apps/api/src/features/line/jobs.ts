import { lineEndsAt } from '@salon/domain/line/line-day';
import { DAY_MS } from '@salon/domain/time/duration';
import { and, eq, isNotNull, lt, sql } from 'drizzle-orm';
import { transact } from '../../db/transact.ts';
import type { Job } from '../../jobs/job.ts';
import type { Deps } from '../../runtime/deps.ts';
import { stores } from '../stores/schema.ts';
import { changeLine } from './change-line.ts';
import { lineTimes } from './load-line.ts';
import { lines, lineTickets } from './schema.ts';

const TICKETS_KEPT_MS = 90 * DAY_MS;

/** Writes down the holds that ran out and the days that ended, at stores where nothing else has happened since. */
async function settleLines(deps: Deps): Promise<void> {
  const nowMs = deps.clock.now();
  const running = await deps.db
    .select({
      code: stores.code,
      hours: stores.hours,
      timeZone: stores.timeZone,
      startedAtMs: lines.dayStartedAt,
      holding: sql<boolean>`exists (
        select from line_tickets t where t.store_id = lines.store_id and t.day = lines.day and t.state = 'held')`,
    })
    .from(lines)
    .innerJoin(stores, eq(stores.id, lines.storeId))
    .where(isNotNull(lines.dayStartedAt));
  for (const store of running) {
    if (!store.holding && nowMs < lineEndsAt(lineTimes(store, nowMs), store.startedAtMs ?? nowMs)) continue;
    await transact(deps, (tx, announce) => changeLine({ deps, tx, announce }, store.code, (line) => line));
  }
}

async function forgetOldTickets({ db, clock }: Deps): Promise<void> {
  for (const { storeId } of await db.select({ storeId: lines.storeId }).from(lines)) {
    await db
      .delete(lineTickets)
      .where(and(eq(lineTickets.storeId, storeId), lt(lineTickets.endedAt, clock.now() - TICKETS_KEPT_MS)));
  }
}

export const lineJobs: readonly Job[] = [
  { name: 'settle-lines', cron: '* * * * *', run: settleLines },
  { name: 'forget-line-tickets', cron: '40 4 * * *', run: forgetOldTickets },
];

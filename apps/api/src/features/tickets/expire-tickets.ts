import { TICKET_LIFETIME_MS } from '@salon/domain/visits/ticket';
import { and, isNull, lte, sql } from 'drizzle-orm';
import type { Deps } from '../../runtime/deps.ts';
import { tickets } from './schema.ts';

/** Records, for reporting, when unanswered tickets ran out. They are expired whether or not this has run. */
export async function expireTickets({ db, clock }: Deps): Promise<void> {
  const { scannedAt, answeredAt, expiredAt } = tickets;
  await db
    .update(tickets)
    .set({ expiredAt: sql`${scannedAt} + ${TICKET_LIFETIME_MS}::float8 * interval '1 millisecond'` })
    .where(and(isNull(answeredAt), isNull(expiredAt), lte(scannedAt, clock.now() - TICKET_LIFETIME_MS)));
}

import { iso } from '@salon/domain/time/dates';
import { TICKET_LIFETIME_MS } from '@salon/domain/visits/ticket';
import { sql } from 'drizzle-orm';
import type { Deps } from '../../runtime/deps.ts';

/** Records, for reporting, when unanswered tickets ran out. They are expired whether or not this has run. */
export async function expireTickets({ db, clock }: Deps): Promise<void> {
  await db.execute(sql`
    update tickets set expired_at = scanned_at + ${TICKET_LIFETIME_MS}::float8 * interval '1 millisecond'
    where answered_at is null and expired_at is null and scanned_at <= ${iso(clock.now() - TICKET_LIFETIME_MS)}`);
}

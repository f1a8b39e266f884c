import type { Ticket } from '@salon/contract/tickets';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { builtOnce } from '../../db/typed-statements.ts';
import { stores } from '../stores/schema.ts';
import { presentTicket } from './present.ts';
import { tickets } from './schema.ts';

const selectTickets = builtOnce((db, { userId, limit }: { userId: string; limit: number }) =>
  db
    .select({ ticket: tickets, store: { code: stores.code, name: stores.name } })
    .from(tickets)
    .innerJoin(stores, eq(stores.id, tickets.storeId))
    .where(and(eq(tickets.userId, userId), isNull(tickets.withdrawnAt)))
    .orderBy(desc(tickets.scannedAt), tickets.id)
    .limit(limit),
);

/** Newest first. */
export async function ticketsOf(
  db: Db,
  userId: string,
  nowMs: number,
  limit: number = Number.MAX_SAFE_INTEGER,
): Promise<Ticket[]> {
  const found = await selectTickets(db, { userId, limit });
  return found.map(({ ticket, store }) => presentTicket(ticket, store, nowMs));
}

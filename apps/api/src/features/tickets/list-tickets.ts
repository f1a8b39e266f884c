import type { Ticket } from '@salon/contract/tickets';
import { desc, eq } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { stores } from '../stores/schema.ts';
import { presentTicket } from './present.ts';
import { tickets } from './schema.ts';

/** Newest first. */
export async function ticketsOf(db: Db, userId: string, nowMs: number, limit?: number): Promise<Ticket[]> {
  const query = db
    .select({
      id: tickets.id,
      barcode: tickets.barcode,
      storeCode: stores.code,
      storeName: stores.name,
      childAgeBand: tickets.childAgeBand,
      scannedAtMs: tickets.scannedAt,
      answeredAtMs: tickets.answeredAt,
    })
    .from(tickets)
    .innerJoin(stores, eq(stores.id, tickets.storeId))
    .where(eq(tickets.userId, userId))
    .orderBy(desc(tickets.scannedAt), tickets.id);
  const found = await (limit ? query.limit(limit) : query);
  return found.map((ticket) => presentTicket(ticket, nowMs));
}

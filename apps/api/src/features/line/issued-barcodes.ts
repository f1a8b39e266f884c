import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';

/**
 * Whether a store has a counter or a ticket machine, and so accepts only the barcodes that it issued.
 * `storeId` must name its table: Drizzle leaves the names in a query on one table bare.
 */
export function issuesTickets(storeId: SQLWrapper): SQL<boolean> {
  return sql`exists (select from lines where lines.store_id = ${storeId} and lines.issuing)`;
}

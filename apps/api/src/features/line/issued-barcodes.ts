import { ISSUING_KINDS } from '@salon/contract/devices';
import { type SQL, type SQLWrapper, sql } from 'drizzle-orm';

// `storeId` must name its table: a bare "id" would be taken for a column of these subqueries.

/** Whether a store has a counter or a ticket machine, and so accepts only the barcodes that it issued. */
export function issuesTickets(storeId: SQLWrapper): SQL<boolean> {
  const kinds = sql.raw(ISSUING_KINDS.map((kind) => `'${kind}'`).join());
  return sql`exists (select from devices where devices.store_id = ${storeId} and devices.kind in (${kinds}))`;
}

export function wasIssued(storeId: SQLWrapper, barcode: SQLWrapper | string): SQL<boolean> {
  return sql`exists (select from line_tickets where line_tickets.barcode = ${barcode} and line_tickets.store_id = ${storeId})`;
}

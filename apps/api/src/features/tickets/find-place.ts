import type { Tx } from '../../db/database.ts';

/** What the store's line knows of a barcode. */
export interface PlaceFacts {
  /** Whether the store has a counter or a ticket machine, and so accepts only the barcodes that it issued. */
  storeIssues: boolean;
  /** Null if the store did not issue it. `unserved` is removed, missed or given up. */
  place: { unserved: boolean; dayEnded: boolean } | null;
}

/** The line, which is built on tickets, supplies this. What it says must hold until the transaction ends. */
export type FindPlace = (tx: Tx, storeId: string, barcode: string, nowMs: number) => Promise<PlaceFacts>;

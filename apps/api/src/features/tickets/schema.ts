import type { ChildAgeBand } from '@salon/domain/people/profile';
import { sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { users } from '../accounts/schema.ts';
import { stores } from '../stores/schema.ts';

/** Apart from tickets, so that a barcode stays used after its customer is deleted. */
export const usedBarcodes = pgTable('used_barcodes', { barcode: text().primaryKey() });

/** A stamp is an answered ticket. */
export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    barcode: text().notNull(),
    /** Whether a counter or ticket machine issued the barcode. */
    issued: boolean().notNull(),
    /** Made by the Start of a checked-in place, with no scan. */
    fromCheckIn: boolean().notNull().default(false),
    /** Null for the customer's own cut. */
    childAgeBand: text().$type<ChildAgeBand>(),
    scannedAt: instant().notNull(),
    /** The chain's day of the scan, for the daily cap. */
    day: date().notNull(),
    /** The customer's last cut before this one, for when this one is taken back. */
    previousCutAt: instant(),
    /** Since when its place has been removed, missed or given up. The customer no longer sees it. */
    withdrawnAt: instant(),
    answeredAt: instant(),
    stampMonth: text(),
    /** The expiry job's record. A ticket's state never depends on it. */
    expiredAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.day),
    index().on(table.scannedAt).where(sql`answered_at is null and expired_at is null`),
    index().on(table.barcode).where(sql`answered_at is null`),
  ],
);

export type TicketRow = typeof tickets.$inferSelect;

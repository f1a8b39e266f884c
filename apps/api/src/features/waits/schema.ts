import { boolean, pgTable, primaryKey, smallint, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { stores } from '../stores/schema.ts';

export const liveWaits = pgTable('live_waits', {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id),
  waiting: smallint().notNull(),
  updatedAt: instant().notNull(),
  // These three come from a counter, and are null where the count is typed.
  lowMinutes: smallint(),
  highMinutes: smallint(),
  checkIn: boolean(),
});

export type LiveWaitRow = typeof liveWaits.$inferSelect;

/** Every read is one store's range of the key, so old samples slow nothing. */
export const waitSamples = pgTable(
  'wait_samples',
  {
    // No foreign key: stores are never deleted, and checking one on each row would double an import's time.
    storeId: uuid().notNull(),
    at: instant().notNull(),
    waiting: smallint().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.at] })],
);

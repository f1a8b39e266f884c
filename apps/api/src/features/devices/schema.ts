import { DEVICE_KINDS } from '@salon/contract/devices';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { stores } from '../stores/schema.ts';

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    name: text().notNull(),
    kind: text({ enum: DEVICE_KINDS }).notNull(),
    keyHash: text().notNull().unique(),
    pairedAt: instant().notNull(),
    /** An operator's address. */
    pairedBy: text(),
    seenAt: instant(),
  },
  (table) => [index().on(table.storeId, table.kind)],
);

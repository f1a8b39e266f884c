import { ROLES } from '@salon/contract/operators';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { stores } from '../stores/schema.ts';

/** A role belongs to an address, so it can be given before its holder has ever signed in. */
export const operators = pgTable(
  'operators',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    mailbox: text().notNull(),
    role: text({ enum: ROLES }).notNull(),
    invitedAt: instant().notNull(),
  },
  (table) => [index().on(table.mailbox)],
);

export const operatorStores = pgTable(
  'operator_stores',
  {
    operatorId: uuid()
      .notNull()
      .references(() => operators.id, { onDelete: 'cascade' }),
    storeId: uuid()
      .notNull()
      .references(() => stores.id, { onDelete: 'cascade' }),
  },
  (table) => [primaryKey({ columns: [table.operatorId, table.storeId] })],
);

import { isNull } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { users } from '../accounts/schema.ts';
import { stores } from '../stores/schema.ts';

/** It names no ticket or answer, so that it cannot be joined to its writer's scores. */
export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    text: text().notNull(),
    sentAt: instant().notNull(),
    dealtWithAt: instant(),
    /** An operator's address. */
    dealtWithBy: text(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.sentAt).where(isNull(table.dealtWithAt)),
    index().on(table.dealtWithAt),
  ],
);

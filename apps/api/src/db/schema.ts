import { boolean, index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns.ts';

/** As much of the accounts feature's table as a foreign key needs, since `db` lies below every feature. */
const users = pgTable('users', { id: uuid().primaryKey() });

/** One row: whose data this is. */
export const installation = pgTable('installation', {
  only: boolean().primaryKey().default(true),
  kind: text({ enum: ['real', 'demo'] }).notNull(),
  timeZone: text(),
});

export const rateLimits = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  hits: integer().notNull(),
  resetsAt: instant().notNull(),
});

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    callerId: text().notNull(),
    key: text().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    requestHash: text().notNull(),
    reply: json(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.callerId, table.key] }), index().on(table.userId)],
);

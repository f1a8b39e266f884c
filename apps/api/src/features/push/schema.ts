import type { Language } from '@salon/domain/people/profile';
import { boolean, index, jsonb, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { users } from '../accounts/schema.ts';

/** The recipient's language picks one at the moment of sending. */
export type Wording = Record<Language, { title: string; body: string }>;

/** Pushes that have yet to be accepted. A row goes once it is sent or given up. */
export const pushOutbox = pgTable(
  'push_outbox',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    wording: jsonb().$type<Wording>().notNull(),
    route: text(),
    urgent: boolean().notNull().default(false),
    sendAt: instant().notNull(),
    expiresAt: instant(),
    attempts: smallint().notNull().default(0),
    /** Attempts that got a definite error. Courier replays an error under the same key, so each starts a new one. */
    failures: smallint().notNull().default(0),
  },
  (table) => [index().on(table.urgent, table.sendAt), index().on(table.userId)],
);

/** One push for many customers. It becomes their outbox rows when its time comes. */
export const pushBroadcasts = pgTable('push_broadcasts', {
  id: uuid().primaryKey().defaultRandom(),
  audience: text().notNull(),
  subject: text().notNull(),
  wording: jsonb().$type<Wording>().notNull(),
  route: text(),
  sendAt: instant().notNull(),
});

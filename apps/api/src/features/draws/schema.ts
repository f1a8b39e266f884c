import type { Translations } from '@salon/domain/text/translations';
import type { Prize } from '@salon/domain/visits/draw';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { users } from '../accounts/schema.ts';
import { stores } from '../stores/schema.ts';

/** What an operator set for a month, which also holds for later months without their own. */
export const drawTerms = pgTable('draw_terms', {
  month: text().primaryKey(),
  details: text().notNull(),
  detailsTranslations: jsonb().$type<Translations>(),
  prizes: jsonb().$type<Prize[]>().notNull(),
});

/** Written with an account's first stamp of a month, so that a draw writes nothing for those who lose. */
export const drawEntries = pgTable(
  'draw_entries',
  {
    month: text().notNull(),
    key: uuid().notNull().defaultRandom(),
    /** Null once the account is deleted: the entry stays, so that its draw can be recomputed. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Null once the account is deleted. */
    firstStampAt: instant(),
    /** Whether a counter or ticket machine issued any of the tickets behind it. */
    issued: boolean().notNull(),
    /** Another account of the same mailbox holds the person's entry. This one takes no part in the draw. */
    duplicate: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.month, table.key] }), uniqueIndex().on(table.userId, table.month)],
);

export const draws = pgTable('draws', {
  month: text().primaryKey(),
  drawnAt: instant().notNull(),
  seed: text().notNull(),
  termsFrom: text().notNull(),
  details: text().notNull(),
  detailsTranslations: jsonb().$type<Translations>(),
  prizes: jsonb().$type<Prize[]>().notNull(),
  entries: integer().notNull(),
  unissuedEntries: integer().notNull(),
});

export type Draw = typeof draws.$inferSelect;

export const drawWinners = pgTable(
  'draw_winners',
  {
    month: text().notNull(),
    place: integer().notNull(),
    entryKey: uuid().notNull(),
    prize: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.month, table.place] })],
);

export const vouchers = pgTable(
  'vouchers',
  {
    code: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    month: text().notNull(),
    prize: text().notNull(),
    redeemedAt: instant(),
    redeemedStoreId: uuid().references(() => stores.id),
  },
  (table) => [uniqueIndex().on(table.userId, table.month), index().on(table.month)],
);

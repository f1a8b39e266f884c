import type { Drop } from '@salon/domain/visits/score-drop';
import { bigint, date, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { stores } from '../stores/schema.ts';

/** Rebuilt from the answers every hour. */
export const storeRatings = pgTable('store_ratings', {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id),
  /** One letter for each combination of filters: see rating-letters.ts. */
  letters: text().notNull(),
});

/** Written once and never changed, because two versions of a period could be subtracted. */
export const surveyPeriods = pgTable(
  'survey_periods',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    firstDay: date().notNull(),
    lastDay: date().notNull(),
    answers: integer().notNull(),
    totals: integer().array().notNull(),
    squares: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.lastDay] })],
);

/** A store's recent periods added up, so that the chain's stores can be sorted. Rebuilt every hour. */
export const surveyStandings = pgTable('survey_standings', {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id),
  answers: integer().notNull(),
  totals: integer().array().notNull(),
  drop: jsonb().$type<Drop>(),
});

import type { AgeBand, Gender, Style } from '@salon/domain/people/profile';
import { date, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { stores } from '../stores/schema.ts';

/** An answer holds no ticket and no time of day. Its only link to an account is that account's respondent key. */
export const answers = pgTable(
  'answers',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    /** The chain's day on which it was given. */
    day: date().notNull(),
    respondentKey: uuid().notNull(),
    scores: smallint().array().notNull(),
    scoreTotal: smallint().notNull(),
    gender: text().$type<Gender>(),
    ageBand: text().$type<AgeBand>(),
    style: text().$type<Style>(),
    comment: text(),
  },
  (table) => [index().on(table.storeId, table.day), index().on(table.respondentKey)],
);

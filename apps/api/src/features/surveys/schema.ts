import type { AgeBand, Gender, Style } from '@salon/domain/people/profile';
import { boolean, date, index, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { stores } from '../stores/schema.ts';

/** An answer holds no ticket and no time of day. Its only links to an account are that account's random keys. */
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
    personKey: uuid().notNull(),
    /** Whether its scores count: it is among the person's first of the month at this store, and see leavers.ts. */
    counted: boolean().notNull().default(true),
    /** An operator knows their own answers, so these hide nobody and count towards no floor. */
    byOperator: boolean().notNull().default(false),
    scores: smallint().array().notNull(),
    scoreTotal: smallint().notNull(),
    gender: text().$type<Gender>(),
    ageBand: text().$type<AgeBand>(),
    style: text().$type<Style>(),
    comment: text(),
  },
  (table) => [index().on(table.storeId, table.day), index().on(table.personKey)],
);

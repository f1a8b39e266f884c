import type { Language } from '@salon/domain/people/profile';
import type { Workload } from '@salon/domain/reports/replay';
import type { HourTallies, Tally } from '@salon/domain/reports/tally';
import { date, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { operators } from '../operators/schema.ts';
import { stores } from '../stores/schema.ts';

// The tallies are `json`: they are only ever read whole, and `jsonb` would take twice the room.

/** A store's day, kept for good. */
export const reportDays = pgTable(
  'report_days',
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    date: date().notNull(),
    tally: json().$type<Tally>().notNull(),
    /** The sum of this day and all before it, so that any period is the difference of two rows. */
    tallySoFar: json().$type<Tally>().notNull(),
    hours: json().$type<HourTallies>().notNull(),
    /** For the staffing plan. It goes when the day's places do. */
    workload: json().$type<Workload>(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.date] })],
);

/** The sum of every store's day. */
export const reportChainDays = pgTable('report_chain_days', {
  date: date().primaryKey(),
  tally: json().$type<Tally>().notNull(),
  hours: json().$type<HourTallies>().notNull(),
});

/** How far a store's days have been worked out. */
export const reportMarks = pgTable('report_marks', {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id),
  /** The highest `changedVersion` of the places that have been counted. */
  lineVersion: integer().notNull(),
  /** The latest date among them. */
  date: date().notNull(),
});

export const weeklyMails = pgTable('weekly_mails', {
  operatorId: uuid()
    .primaryKey()
    .references(() => operators.id, { onDelete: 'cascade' }),
  language: text().$type<Language>().notNull(),
  /** The Monday of the last mail, or the last before they asked for it. */
  sentOn: date().notNull(),
});

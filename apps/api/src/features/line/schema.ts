import { type Closure, PLACE_KINDS } from '@salon/domain/line/check-in';
import type { Experience } from '@salon/domain/line/experience';
import { ENDINGS, PLACE_STATES } from '@salon/domain/line/states';
import type { Line, Press } from '@salon/domain/line/store-line';
import type { Tap } from '@salon/domain/line/taps';
import { CHILD_AGE_BANDS } from '@salon/domain/people/profile';
import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { users } from '../accounts/schema.ts';
import { stores } from '../stores/schema.ts';

/** One for each store that has had a device. Locking its row puts that store's changes in one order. */
export const lines = pgTable('lines', {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id),
  version: integer().notNull().default(0),
  changedAt: instant().notNull(),
  day: integer().notNull().default(1),
  date: date().notNull(),
  dayEndsAt: instant().notNull(),
  lastNumbers: jsonb().$type<Line['lastNumbers']>().notNull(),
  /** The id of the counter that holds each series of numbers, from the first. */
  series: jsonb().$type<readonly (string | null)[]>().notNull(),
  /** Whether a counter or a kiosk is paired. */
  issuing: boolean().notNull().default(false),
  stylists: smallint().notNull(),
  paused: boolean().notNull().default(false),
  closure: jsonb().$type<Closure>(),
  /** The last word from a counter. Null while none is paired. */
  contactAt: instant(),
  experience: jsonb().$type<Experience>().notNull(),
  presses: jsonb().$type<readonly Press[]>().notNull(),
});

/** What a place's holder is told only once. */
export type Told = 'leave' | 'next' | 'called_off';

export const places = pgTable(
  'line_tickets',
  {
    barcode: text().primaryKey(),
    storeId: uuid()
      .notNull()
      .references(() => lines.storeId),
    day: integer().notNull(),
    date: date().notNull(),
    dayEndsAt: instant().notNull(),
    number: integer().notNull(),
    party: integer(),
    issuedAt: instant().notNull(),
    promiseLow: integer(),
    promiseHigh: integer(),
    taps: jsonb().$type<readonly Tap[]>().notNull(),
    told: jsonb().$type<readonly Told[]>().notNull(),
    /** Whether a browser has asked to be told about this place. */
    watched: boolean().notNull().default(false),

    // For a place taken in the app.
    checkInId: uuid(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    kind: text({ enum: PLACE_KINDS }),
    childAgeBand: text({ enum: CHILD_AGE_BANDS }),
    travelMinutes: smallint(),
    dueAt: instant(),
    booked: boolean().notNull().default(false),
    replaced: boolean().notNull().default(false),
    /** A miss that its holder was told would not count. */
    excused: boolean().notNull().default(false),

    // These follow from the taps, as of the last write, and are here for queries.
    state: text({ enum: PLACE_STATES }).notNull(),
    ending: text({ enum: ENDINGS }),
    endedAt: instant(),
    turnAt: instant(),
    startedAt: instant(),
    finishedAt: instant(),
    chair: smallint(),
    /** The line's version at that write. */
    changedVersion: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.storeId, table.date, table.number),
    index().on(table.storeId, table.endedAt),
    index().on(table.storeId, table.changedVersion),
    index().on(table.userId, table.issuedAt).where(sql`user_id is not null`),
  ],
);

export type LineRow = typeof lines.$inferSelect;
export type PlaceRow = typeof places.$inferSelect;

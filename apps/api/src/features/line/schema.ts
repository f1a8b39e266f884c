import { DEVICE_KINDS } from '@salon/contract/devices';
import { PLACE_KINDS } from '@salon/domain/line/check-in';
import { PLACE_STATES, type TakenStep } from '@salon/domain/line/place';
import type { Experience } from '@salon/domain/line/wait-estimate';
import { CHILD_AGE_BANDS } from '@salon/domain/people/profile';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { users } from '../accounts/schema.ts';
import { stores } from '../stores/schema.ts';

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    name: text().notNull(),
    kind: text({ enum: DEVICE_KINDS }).notNull(),
    keyHash: text().notNull().unique(),
    pairedAt: instant().notNull(),
    seenAt: instant(),
  },
  (table) => [index().on(table.storeId, table.kind)],
);

/** One for each store that has had a device. Locking its row puts that store's events in one order. */
export const lines = pgTable('lines', {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id),
  version: integer().notNull().default(0),
  day: integer().notNull().default(1),
  dayStartedAt: instant(),
  nextNumber: integer().notNull().default(1),
  stylists: smallint().notNull(),
  paused: boolean().notNull().default(false),
  /** The last word from a counter. Null while none is paired. */
  contactAt: instant(),
  experience: jsonb().$type<Experience>().notNull(),
});

export const lineTickets = pgTable(
  'line_tickets',
  {
    barcode: text().primaryKey(),
    storeId: uuid()
      .notNull()
      .references(() => lines.storeId),
    day: integer().notNull(),
    number: integer().notNull(),
    issuedAt: instant().notNull(),
    steps: jsonb().$type<TakenStep[]>().notNull(),
    /** This and `endedAt` follow from `steps`, and are here for queries. */
    state: text({ enum: PLACE_STATES }).notNull(),
    endedAt: instant(),
    promiseLow: integer(),
    promiseHigh: integer(),

    // The rest is for a place taken by check-in.
    checkInId: uuid(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    kind: text({ enum: PLACE_KINDS }),
    childAgeBand: text({ enum: CHILD_AGE_BANDS }),
    travelMinutes: smallint(),
    toldNext: boolean(),
    missCounts: boolean(),
  },
  (table) => [
    unique().on(table.storeId, table.day, table.number),
    index().on(table.userId, table.issuedAt).where(sql`user_id is not null`),
  ],
);

/** How a day's turns fell against the ranges that were promised. */
export const promiseTallies = pgTable(
  'promise_tallies',
  {
    storeId: uuid()
      .notNull()
      .references(() => lines.storeId),
    date: date().notNull(),
    early: integer().notNull(),
    kept: integer().notNull(),
    late: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.storeId] })],
);

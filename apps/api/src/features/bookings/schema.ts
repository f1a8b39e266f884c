import type { CheckIn, Occupant } from '@salon/contract/queue';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { users } from '../accounts/schema.ts';
import { stores } from '../stores/schema.ts';

/** A promise to join a line for someone. When it joins, its id becomes that of their check-in. */
export const bookings = pgTable(
  'bookings',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    arriveAt: instant().notNull(),
    occupants: jsonb().$type<Occupant[]>().notNull(),
    travelMinutes: smallint().notNull(),
    madeAt: instant().notNull(),
    toldToLeave: boolean().notNull().default(false),
    /** Null while it is still to come. */
    outcome: text().$type<'joined' | NonNullable<CheckIn['dropped']>>(),
  },
  (table) => [
    index().on(table.storeId, table.arriveAt),
    index().on(table.userId),
    index('bookings_coming_index').on(table.arriveAt).where(sql`outcome is null`),
  ],
);

export type BookingRow = typeof bookings.$inferSelect;

import { type OpeningHours, UNLISTED_HOURS } from '@salon/domain/stores/opening-hours';
import { boolean, doublePrecision, integer, jsonb, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';

/** A store is deactivated, never deleted, so that its code is never reused. */
export const stores = pgTable('stores', {
  id: uuid().primaryKey().defaultRandom(),
  code: text().notNull().unique(),
  name: text().notNull(),
  /** The first line. The parts stay apart, because an import may lack any of the others. */
  address: text().notNull(),
  addressLine2: text().notNull().default(''),
  locality: text().notNull().default(''),
  area: text().notNull().default(''),
  postalCode: text().notNull().default(''),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  timeZone: text().notNull(),
  seats: smallint(),
  hours: jsonb().$type<OpeningHours>().notNull().default(UNLISTED_HOURS),
  active: boolean().notNull().default(true),
  version: integer().notNull().default(1),
});

export type StoreRow = typeof stores.$inferSelect;

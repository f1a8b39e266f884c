import { type OpeningHours, UNLISTED_HOURS } from '@salon/domain/stores/opening-hours';
import type { Translations } from '@salon/domain/text/translations';
import { boolean, doublePrecision, integer, jsonb, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';

/** A store is deactivated, never deleted, so that its code is never reused. */
export const stores = pgTable('stores', {
  id: uuid().primaryKey().defaultRandom(),
  code: text().notNull().unique(),
  name: text().notNull(),
  nameTranslations: jsonb().$type<Translations>().notNull().default({}),
  /** The first line. The parts stay apart, because an import may lack any of the others. */
  address: text().notNull(),
  addressLine2: text().notNull().default(''),
  locality: text().notNull().default(''),
  area: text().notNull().default(''),
  postalCode: text().notNull().default(''),
  phone: text().notNull().default(''),
  website: text().notNull().default(''),
  /** Both or neither. */
  lat: doublePrecision(),
  lon: doublePrecision(),
  timeZone: text().notNull(),
  seats: smallint(),
  hours: jsonb().$type<OpeningHours>().notNull().default(UNLISTED_HOURS),
  active: boolean().notNull().default(true),
  /** When the hours, the zone or `active` last changed. A line's day lasts at least an hour beyond it. */
  timesEditedAt: instant(),
  version: integer().notNull().default(1),
});

export type StoreRow = typeof stores.$inferSelect;

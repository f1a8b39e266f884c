import { boolean, doublePrecision, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const stores = pgTable('stores', {
  id: uuid().primaryKey().defaultRandom(),
  code: text().notNull().unique(),
  name: text().notNull(),
  address: text().notNull(),
  lat: doublePrecision().notNull(),
  lon: doublePrecision().notNull(),
  timeZone: text().notNull(),
  active: boolean().notNull().default(true),
});

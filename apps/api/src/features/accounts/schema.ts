import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  authId: text().notNull().unique(),
  email: text().notNull().unique(),
});

import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

/** One row. Left out of backups, with the subscriptions: together they could send alerts in the chain's name. */
export const webPushKeys = pgTable('web_push_keys', {
  only: boolean().primaryKey().default(true),
  publicKey: text().notNull(),
  privateKey: text().notNull(),
});

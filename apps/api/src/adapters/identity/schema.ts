import { randomUUID } from 'node:crypto';
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { JWK } from 'jose';
import { instant } from '../../db/columns.ts';

// The built-in provider's tables, which are empty under FusionAuth.

/** Left out of backups: whoever holds the key can sign in as anyone. */
export const identityKeys = pgTable('identity_keys', {
  kid: text().primaryKey(),
  privateJwk: jsonb().$type<JWK>().notNull(),
});

export const identityAccounts = pgTable('identity_accounts', {
  id: text().primaryKey().$defaultFn(randomUUID),
  email: text().notNull().unique(),
});

export const identitySessions = pgTable(
  'identity_sessions',
  {
    refreshTokenHash: text().primaryKey(),
    accountId: text()
      .notNull()
      .references(() => identityAccounts.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.accountId)],
);

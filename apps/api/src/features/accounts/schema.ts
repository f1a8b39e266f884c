import { randomUUID } from 'node:crypto';
import { AGE_BANDS, GENDERS, LANGUAGES, STYLES } from '@salon/domain/people/profile';
import { CUT_INTERVAL_DAYS } from '@salon/domain/people/reminder';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { JWK } from 'jose';
import { instant } from '../../db/columns.ts';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    authId: text().notNull().unique('users_auth_id_unique'),
    email: text().notNull().unique(),
    /** Marks this account's survey answers. It is never sent anywhere, and is the only link to them. */
    respondentKey: uuid().notNull().defaultRandom(),
    nickname: text(),
    gender: text({ enum: GENDERS }).notNull().default('unstated'),
    ageBand: text({ enum: AGE_BANDS }),
    preferredStyle: text({ enum: STYLES }),
    stationName: text(),
    stationLat: doublePrecision(),
    stationLon: doublePrecision(),
    language: text({ enum: LANGUAGES }).notNull().default('en'),
    timeZone: text(),
    pushToken: text(),
    cutIntervalDays: smallint().notNull().default(CUT_INTERVAL_DAYS.usual),
    reminderOn: boolean().notNull().default(false),
    lastCutAt: instant(),
    reminderDueOn: date(),
    remindAt: instant(),
    reminderScheduledFor: date(),
    remindedFor: date(),
  },
  (table) => [
    index().on(table.remindAt).where(isNotNull(table.remindAt)),
    uniqueIndex().on(table.pushToken).where(isNotNull(table.pushToken)),
  ],
);

export type User = typeof users.$inferSelect;

/** A code that was asked for, with either provider. It stays for an hour, as the count of that address's codes. */
export const challenges = pgTable(
  'challenges',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    /** The provider's part. Null until the code is mailed, and again once it is used. */
    secret: text(),
    guesses: smallint().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.email)],
);

/** What an outside service has yet to forget of a deleted account. */
export const erasures = pgTable(
  'erasures',
  {
    service: text({ enum: ['identity', 'push'] }).notNull(),
    subject: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.service, table.subject] })],
);

// The rest belongs to the built-in identity provider, and is empty under FusionAuth.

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

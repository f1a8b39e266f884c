import { AGE_BANDS, GENDERS, LANGUAGES, STYLES } from '@salon/domain/people/profile';
import { CUT_INTERVAL_DAYS } from '@salon/domain/people/reminder';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    authId: text().notNull().unique('users_auth_id_unique'),
    email: text().notNull().unique(),
    mailbox: text().notNull(),
    /** Shared by the accounts of one mailbox. Like the respondent key, it is random and never sent anywhere. */
    personKey: uuid().notNull().defaultRandom(),
    /** Marks this account's survey answers. */
    respondentKey: uuid().notNull().defaultRandom(),
    /** In the link that turns the reminder off. It opens nothing else. */
    unsubscribeKey: uuid().notNull().defaultRandom().unique('users_unsubscribe_key_unique'),
    /** Goes up when a role is taken away. Sessions from before can never act as an operator again. */
    roleEpoch: integer().notNull().default(0),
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
    /** When a phone last reported the token, so that an older push's failure does not drop it. */
    pushTokenAt: instant(),
    favouriteStores: text().array().notNull().default([]),
    lastVisitedStore: text(),
    lastOpenedResult: text(),
    cutIntervalDays: smallint().notNull().default(CUT_INTERVAL_DAYS.usual),
    reminderOn: boolean().notNull().default(false),
    lastCutAt: instant(),
    reminderDueOn: date(),
    remindAt: instant(),
    reminderScheduledFor: date(),
    remindedFor: date(),
  },
  (table) => [
    index().on(table.mailbox),
    index().on(table.personKey),
    index().on(table.remindAt).where(isNotNull(table.remindAt)),
    uniqueIndex().on(table.pushToken).where(isNotNull(table.pushToken)),
  ],
);

export type User = typeof users.$inferSelect;

/** A code that was asked for, with either provider. It stays for an hour, as the count of that mailbox's codes. */
export const challenges = pgTable(
  'challenges',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull(),
    mailbox: text().notNull(),
    /** A hash of the IP address that asked. */
    client: text().notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    /** A hash of the code. Null until the provider has made one, and again once it is used. */
    secret: text(),
    guesses: smallint().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.mailbox), index().on(table.client)],
);

/** What an outside service has yet to forget of a deleted account, or of an address that never signed in. */
export const erasures = pgTable(
  'erasures',
  {
    service: text({ enum: ['identity', 'push'] }).notNull(),
    subject: text().notNull(),
    /** For an address that asked for a code: it is forgotten after this, unless it has signed in. */
    graceUntil: instant(),
  },
  (table) => [primaryKey({ columns: [table.service, table.subject] })],
);

/**
 * One device's sign-in, with either provider. An ended one is kept, so that it stays over while the provider, which
 * may have been down, would still renew it.
 */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    refreshTokenHash: text().notNull().unique('sessions_refresh_token_hash_unique'),
    /** The account's `roleEpoch` at sign-in. */
    roleEpoch: integer().notNull().default(0),
    usedAt: instant().notNull(),
    endedAt: instant(),
  },
  (table) => [index().on(table.userId)],
);

/** The access tokens handed out, so that they end with their session. */
export const accessTokens = pgTable(
  'access_tokens',
  {
    hash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

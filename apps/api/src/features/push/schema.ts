import type { Subscription } from '@salon/contract/push';
import type { CardLanguage } from '@salon/domain/charts/card-languages';
import type { Language } from '@salon/domain/people/profile';
import { isNotNull } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, smallint, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';
import { sessions, users } from '../accounts/schema.ts';
import type { PlainMail } from '../mail/send-mail.ts';

interface Words {
  title: string;
  body: string;
}

/** The recipient's language picks one at the moment of sending. English serves for one that is missing. */
export type Wording = Record<Language, Words> & Partial<Record<CardLanguage, Words>>;

/** Each has a sender of its own, so that a slow one holds up no other. */
const LANES = ['urgent', 'ordinary', 'mail'] as const;
export type Lane = (typeof LANES)[number];

/** Pushes and mail that have yet to be accepted. A row goes once it is sent or given up. */
export const pushOutbox = pgTable(
  'push_outbox',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** The place whose subscribers get it. */
    barcode: text(),
    wording: jsonb().$type<Wording>(),
    route: text(),
    tag: text(),
    /** The phone has scheduled this for itself. */
    browsersOnly: boolean().notNull().default(false),
    /** Beside a wording, it is sent only if the push reaches no one. */
    mail: jsonb().$type<PlainMail>(),
    lane: text({ enum: LANES }).notNull().default('ordinary'),
    /** One of very many. It goes after the rest of its lane. */
    bulk: boolean().notNull().default(false),
    sendAt: instant().notNull(),
    expiresAt: instant(),
    attempts: smallint().notNull().default(0),
    /** Attempts that got a definite error. Courier replays an error under the same key, so each starts a new one. */
    failures: smallint().notNull().default(0),
    /** The phone and the subscriptions that have it, which a retry leaves out. */
    reached: text().array().notNull().default([]),
  },
  (table) => [
    index().on(table.lane, table.bulk, table.sendAt),
    index().on(table.userId),
    index().on(table.tag).where(isNotNull(table.tag)),
  ],
);

export type OutboxRow = typeof pushOutbox.$inferSelect;

/** One push for many customers. It becomes their outbox rows when its time comes. */
export const pushBroadcasts = pgTable('push_broadcasts', {
  id: uuid().primaryKey().defaultRandom(),
  audience: text().notNull(),
  subject: text().notNull(),
  wording: jsonb().$type<Wording>().notNull(),
  route: text(),
  sendAt: instant().notNull(),
});

/** A browser that listens for a session's account, or for a place in line. Left out of backups. */
export const webPushSubscriptions = pgTable(
  'web_push_subscriptions',
  {
    id: uuid().primaryKey().defaultRandom(),
    endpoint: text().notNull(),
    keys: jsonb().$type<Subscription['keys']>().notNull(),
    sessionId: uuid()
      .unique('web_push_subscriptions_session_id_unique')
      .references(() => sessions.id, { onDelete: 'cascade' }),
    barcode: text(),
    /** For a place. An account has its own. */
    language: text().$type<CardLanguage>(),
    createdAt: instant().notNull(),
  },
  (table) => [unique().on(table.endpoint, table.barcode).nullsNotDistinct(), index().on(table.barcode)],
);

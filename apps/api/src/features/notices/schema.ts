import type { Translations } from '@salon/domain/text/translations';
import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.ts';

export const notices = pgTable('notices', {
  id: uuid().primaryKey().defaultRandom(),
  text: text().notNull(),
  textTranslations: jsonb().$type<Translations>().notNull(),
  /** Null for every store. A code is never changed or reused. */
  storeCodes: text().array(),
  startsAt: instant().notNull(),
  endsAt: instant().notNull(),
});

export type NoticeRow = typeof notices.$inferSelect;

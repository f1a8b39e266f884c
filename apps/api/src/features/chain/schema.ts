import type { ChainSettings } from '@salon/contract/chain';
import type { PriceList } from '@salon/contract/prices';
import { LEGAL_PAGES } from '@salon/domain/chain/legal-pages';
import { LANGUAGES } from '@salon/domain/people/profile';
import { boolean, jsonb, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { bytes } from '../../db/bytes.ts';
import { instant } from '../../db/columns.ts';
import { stores } from '../stores/schema.ts';

/** At most one row. */
export const chain = pgTable('chain', {
  only: boolean().primaryKey().default(true),
  /** Only what an admin has set. */
  settings: jsonb().$type<Partial<ChainSettings>>().notNull().default({}),
  logo: bytes(),
  logoHash: text(),
});

/** What the chain has published in place of a draft. */
export const legalTexts = pgTable(
  'legal_texts',
  {
    page: text({ enum: LEGAL_PAGES }).notNull(),
    language: text({ enum: LANGUAGES }).notNull(),
    text: text().notNull(),
    reviewedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.page, table.language] })],
);

export const priceLists = pgTable(
  'price_lists',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null for the chain's. */
    storeId: uuid().references(() => stores.id),
    prices: jsonb().$type<PriceList>().notNull(),
  },
  (table) => [unique('price_lists_store_id_unique').on(table.storeId).nullsNotDistinct()],
);

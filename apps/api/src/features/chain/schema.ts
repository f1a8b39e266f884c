import type { ChainSettings } from '@salon/contract/chain';
import { boolean, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { bytes } from '../../db/bytes.ts';

/** At most one row. */
export const chain = pgTable('chain', {
  only: boolean().primaryKey().default(true),
  /** Only what an admin has set. */
  settings: jsonb().$type<Partial<ChainSettings>>().notNull().default({}),
  logo: bytes(),
  logoHash: text(),
});

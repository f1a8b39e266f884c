import type { SatisfactionFilters, StoreRating } from '@salon/contract/satisfaction';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { shownToCustomers } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';
import { fromLetter, letterPosition } from './rating-letters.ts';
import { storeRatings } from './schema.ts';

export async function readFaces(db: Db, filters: SatisfactionFilters): Promise<StoreRating[]> {
  const found = await db
    .select({
      storeCode: stores.code,
      letter: sql<string | null>`substr(${storeRatings.letters}, ${letterPosition(filters)}::int, 1)`,
    })
    .from(stores)
    .leftJoin(storeRatings, eq(storeRatings.storeId, stores.id))
    .where(shownToCustomers)
    .orderBy(stores.code);
  return found.map(({ storeCode, letter }) => ({ storeCode, ...fromLetter(letter) }));
}

import { STORES_A_PAGE, type StoreFilter, type StoreRecord } from '@salon/contract/store-records';
import { matching } from '@salon/domain/text/search';
import { and, eq, inArray, isNull, not, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { issuesTickets } from '../line/issued-barcodes.ts';
import { noSuchStore } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';
import { FIELD_COLUMNS } from './write-stores.ts';

// Written out, because Drizzle drops the table's name in a one-table select, and a subquery would read its own `id`.
const hasMachine = issuesTickets(sql`stores.id`);
const isActive = eq(stores.active, true);

const FILTERS: Record<StoreFilter, SQL | undefined> = {
  all: undefined,
  active: isActive,
  inactive: not(isActive),
  unplaced: and(isActive, isNull(stores.lat)),
  pattern_only: and(isActive, not(hasMachine)),
};

function selectRecords(db: Db, codes: string[]): Promise<StoreRecord[]> {
  return db
    .select({ code: stores.code, ...FIELD_COLUMNS, version: stores.version, issuesTickets: hasMachine })
    .from(stores)
    .where(inArray(stores.code, codes))
    .orderBy(stores.code);
}

export async function readRecord(db: Db, code: string): Promise<StoreRecord> {
  const [record] = await selectRecords(db, [code]);
  if (!record) throw noSuchStore(code);
  return record;
}

export async function searchRecords(
  db: Db,
  { search, show, page }: { search: string; show: StoreFilter; page: number },
): Promise<{ stores: StoreRecord[]; total: number }> {
  const { code, name, nameTranslations, address, addressLine2, locality, area, postalCode } = stores;
  const texts = { code, name, address, addressLine2, locality, area, postalCode };
  const shown = await db.select({ texts, nameTranslations }).from(stores).where(FILTERS[show]).orderBy(code);
  const found = matching(shown, search, (store) =>
    Object.values({ ...store.texts, ...store.nameTranslations }).join(' '),
  );
  const codes = found
    .slice((page - 1) * STORES_A_PAGE, page * STORES_A_PAGE)
    .map((store) => store.texts.code);
  return { stores: await selectRecords(db, codes), total: found.length };
}

import { STORES_A_PAGE, type StoreFilter, type StoreRecord } from '@salon/contract/store-records';
import { and, count, eq, not, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { issuesTickets } from '../line/issued-barcodes.ts';
import { noSuchStore } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';

// Written out, because Drizzle drops the table's name in a one-table select, and a subquery would read its own `id`.
const hasMachine = issuesTickets(sql`stores.id`);

const FILTERS: Record<StoreFilter, SQL | undefined> = {
  all: undefined,
  active: eq(stores.active, true),
  inactive: eq(stores.active, false),
  pattern_only: and(eq(stores.active, true), not(hasMachine)),
};

const searchable = sql`lower(normalize(concat_ws(' ', ${stores.code}, ${stores.name}, ${stores.address},
  ${stores.addressLine2}, ${stores.locality}, ${stores.area}, ${stores.postalCode}), nfkc))`;

async function selectRecords(db: Db, condition: SQL | undefined, page = 1): Promise<StoreRecord[]> {
  const found = await db
    .select({ store: stores, issuesTickets: hasMachine })
    .from(stores)
    .where(condition)
    .orderBy(stores.code)
    .limit(STORES_A_PAGE)
    .offset((page - 1) * STORES_A_PAGE);
  return found.map(({ store: { id: _id, timesEditedAt: _at, ...store }, issuesTickets }) => ({
    ...store,
    issuesTickets,
  }));
}

export async function readRecord(db: Db, code: string): Promise<StoreRecord> {
  const [record] = await selectRecords(db, eq(stores.code, code));
  if (!record) throw noSuchStore(code);
  return record;
}

export async function searchRecords(
  db: Db,
  { search, show, page }: { search: string; show: StoreFilter; page: number },
): Promise<{ stores: StoreRecord[]; total: number }> {
  const words = search.normalize('NFKC').split(/\s+/).filter(Boolean);
  const condition = and(
    FILTERS[show],
    ...words.map((word) => sql`strpos(${searchable}, lower(${word})) > 0`),
  );
  const [records, [matches]] = await Promise.all([
    selectRecords(db, condition, page),
    db.select({ total: count() }).from(stores).where(condition),
  ]);
  return { stores: records, total: matches?.total ?? 0 };
}

import type { Reply } from '@salon/contract/endpoint';
import type { listPrices, PriceList } from '@salon/contract/prices';
import { eq, isNull, or } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { lockUntilCommit } from '../../db/raw.ts';
import { transact } from '../../db/transact.ts';
import type { Deps } from '../../runtime/deps.ts';
import { type AuditActor, auditChange } from '../audit/audit.ts';
import { requireActiveStore, requireKnownStore } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';
import { readChain } from './read-chain.ts';
import { priceLists } from './schema.ts';

export const PRICES_TOPIC = 'prices';

export async function hasPrices(db: Db): Promise<boolean> {
  return (await db.$count(priceLists)) > 0;
}

export async function pricesAt(db: Db, storeCode: string): Promise<PriceList | null> {
  const { id } = await requireActiveStore(db, storeCode);
  // Nulls sort last, so the store's own comes first.
  const [list] = await db
    .select()
    .from(priceLists)
    .where(or(eq(priceLists.storeId, id), isNull(priceLists.storeId)))
    .orderBy(priceLists.storeId);
  if (!list) return null;
  const { items, waysToPay, note } = list.prices;
  return items.length > 0 || waysToPay.length > 0 || note ? list.prices : null;
}

export async function allPrices(db: Db): Promise<Reply<typeof listPrices>> {
  const lists = await db
    .select({ store: { storeCode: stores.code, storeName: stores.name }, prices: priceLists.prices })
    .from(priceLists)
    .leftJoin(stores, eq(stores.id, priceLists.storeId))
    .orderBy(stores.code);
  return {
    chain: lists.find(({ store }) => !store)?.prices ?? null,
    stores: lists.flatMap(({ store, prices }) => (store ? [{ ...store, prices }] : [])),
  };
}

/** A null `storeCode` is the chain's list, and null `prices` remove a list. */
export function setPrices(
  deps: Deps,
  actor: AuditActor,
  storeCode: string | null,
  prices: PriceList | null,
): Promise<void> {
  return transact(deps, async (tx, announce) => {
    const storeId = storeCode && (await requireKnownStore(tx, storeCode)).id;
    await lockUntilCommit(tx, PRICES_TOPIC);
    const [old] = await tx
      .delete(priceLists)
      .where(storeId ? eq(priceLists.storeId, storeId) : isNull(priceLists.storeId))
      .returning();
    if (prices) await tx.insert(priceLists).values({ storeId, prices });
    await auditChange(tx, {
      actor,
      action: prices ? 'prices.set' : 'prices.remove',
      subject: storeCode ?? (await readChain(tx)).name,
      storeCodes: storeCode ? [storeCode] : [],
      before: old?.prices,
      after: prices,
      nowMs: deps.clock.now(),
    });
    announce(PRICES_TOPIC);
  });
}

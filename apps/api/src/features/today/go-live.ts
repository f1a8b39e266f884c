import { GO_LIVE_STEPS, type GoLiveStep } from '@salon/contract/today';
import { DEFAULT_CHAIN_NAME } from '@salon/domain/chain/chain';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { CoreDeps } from '../../db/core.ts';
import { hasReviewedLegal } from '../chain/legal/texts.ts';
import { hasPrices } from '../chain/prices.ts';
import { currentChain } from '../chain/read-chain.ts';
import { devices } from '../devices/schema.ts';
import { places } from '../line/schema.ts';
import { operators } from '../operators/schema.ts';
import { reportChainDays } from '../reports/schema.ts';
import { shownToCustomers } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';

export async function stepsDone(deps: CoreDeps): Promise<GoLiveStep[]> {
  const { db } = deps;
  const has = async (table: PgTable, where?: SQL): Promise<boolean> =>
    (await db.select({ one: sql`1` }).from(table).where(where).limit(1)).length > 0;
  const done: Record<GoLiveStep, boolean> = {
    stores: await has(stores, shownToCustomers),
    chain: (await currentChain(deps)).name !== DEFAULT_CHAIN_NAME,
    prices: await hasPrices(db),
    legal: await hasReviewedLegal(db),
    staff: (await db.$count(operators)) > 1,
    counter: await has(devices, eq(devices.kind, 'counter')),
    customer: (await has(places)) || (await has(reportChainDays)),
  };
  return GO_LIVE_STEPS.filter((step) => done[step]);
}

import type { Endpoint } from '@salon/contract/endpoint';
import { searchStoreRecords } from '@salon/contract/store-records';
import { listMyStores, listStores } from '@salon/contract/stores';

/** The reads that any change to a store outdates. */
export const STORE_READS: Endpoint[] = [searchStoreRecords, listMyStores, listStores];

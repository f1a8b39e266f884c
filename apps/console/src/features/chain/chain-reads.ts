import { getChain } from '@salon/contract/chain';
import type { Endpoint } from '@salon/contract/endpoint';
import { getService } from '@salon/contract/service';

/** What a change to the chain's settings makes out of date. */
export const CHAIN_READS: Endpoint[] = [getChain, getService];

import type { Reply } from '@salon/contract/endpoint';
import type { getService } from '@salon/contract/service';
import { createContext, use } from 'react';

type Chain = Reply<typeof getService>;

export const ChainContext = createContext<Chain | undefined>(undefined);

/** The chain's name, look and languages. Undefined until the tablet has first reached the server. */
export function useChain(): Chain | undefined {
  return use(ChainContext);
}

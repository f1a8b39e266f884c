import { listMyStores, type MyStore } from '@salon/contract/stores';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { useRead } from './queries.ts';

/** What a list shows of a store, and what a search looks in. */
export function storeLabel({ code, name }: Pick<MyStore, 'code' | 'name'>): string {
  return `${code} ${name}`;
}

interface MyStores {
  /** Undefined until they have loaded. */
  stores: MyStore[] | undefined;
  error: Error | null;
}

/** The active stores that the operator works for: all of them, for an admin. */
export function useMyStores(): MyStores {
  const { data, error } = useRead(listMyStores, {}, { staleTime: MINUTE_MS });
  return { stores: data?.stores, error };
}

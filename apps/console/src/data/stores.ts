import { listStores, type Store } from '@salon/contract/stores';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { useMemo } from 'react';
import { useRead } from './queries.ts';
import { useOperator } from './session.ts';

/** What a list shows of a store, and what a search looks in. */
export function storeLabel({ code, name }: Pick<Store, 'code' | 'name'>): string {
  return `${code} ${name}`;
}

interface MyStores {
  /** Undefined until they have loaded. */
  stores: Store[] | undefined;
  error: Error | null;
}

/** The active stores that the operator works for: all of them, for an admin. */
export function useMyStores(): MyStores {
  const { role, storeCodes } = useOperator();
  const { data, error } = useRead(listStores, {}, { staleTime: MINUTE_MS });
  const stores = useMemo(
    () => data?.stores.filter(({ code }) => role === 'admin' || storeCodes.includes(code)),
    [data, role, storeCodes],
  );
  return { stores, error };
}

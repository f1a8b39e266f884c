import type { Reply } from '@salon/contract/endpoint';
import { listStores, type Store } from '@salon/contract/stores';
import { MINUTE_MS } from '@salon/domain/time/duration';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../data/queries';

export function useStores(): UseQueryResult<Reply<typeof listStores>> {
  return useApiQuery(listStores, undefined, { staleTime: MINUTE_MS });
}

export function useStore(code: string | null | undefined): Store | undefined {
  const { data } = useStores();
  const wanted = code?.toUpperCase();
  return wanted ? data?.stores.find((store) => store.code === wanted) : undefined;
}

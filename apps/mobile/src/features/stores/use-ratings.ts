import { getSatisfaction, type SatisfactionFilters, type StoreRating } from '@salon/contract/satisfaction';
import { MINUTE_MS } from '@salon/domain/time/duration';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApiQuery } from '../../data/queries';
import { useSettings } from '../../data/settings';

export interface Ratings {
  query: UseQueryResult<unknown>;
  byStore: ReadonlyMap<string, StoreRating>;
}

export function useRatings(filters: SatisfactionFilters = {}, enabled = true): Ratings {
  const query = useApiQuery(getSatisfaction, { query: filters }, { staleTime: MINUTE_MS, enabled });
  const { data } = query;
  const byStore = useMemo(() => new Map(data?.stores.map((rating) => [rating.storeCode, rating])), [data]);
  return { query, byStore };
}

/** Whether people like this customer rate a store well. With an empty profile, nobody is "like" them. */
export function useGoodForYou(): (storeCode: string) => boolean {
  const { gender, ageBand, preferredStyle } = useSettings();
  const filters = {
    gender: gender && gender !== 'unstated' ? gender : undefined,
    ageBand: ageBand ?? undefined,
    style: preferredStyle ?? undefined,
  };
  const hasProfile = Object.values(filters).some(Boolean);
  const { byStore } = useRatings(filters, hasProfile);
  return (storeCode) => hasProfile && Boolean(byStore.get(storeCode)?.goodForYou);
}

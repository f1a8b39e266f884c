import { type LiveWait, listWaits } from '@salon/contract/waits';
import { MINUTE_MS } from '@salon/domain/time/duration';
import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useApiQuery } from '../../data/queries';

export const POLL_MS = MINUTE_MS;

export interface Waits {
  query: UseQueryResult<unknown>;
  byStore: ReadonlyMap<string, LiveWait>;
}

/** Every store's live wait, polled while this screen is in the foreground. */
export function useWaits(): Waits {
  const query = useApiQuery(listWaits, undefined, { refetchInterval: POLL_MS, subscribed: useIsFocused() });
  const { data } = query;
  const byStore = useMemo(() => new Map(data?.waits.map((wait) => [wait.storeCode, wait])), [data]);
  return { query, byStore };
}

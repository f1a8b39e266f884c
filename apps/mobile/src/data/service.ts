import type { Reply } from '@salon/contract/endpoint';
import { getService } from '@salon/contract/service';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { useEffect } from 'react';
import { keepChain } from './chain';
import { noteServerTime } from './clock';
import { useApiQuery } from './queries';

export type Service = Reply<typeof getService>;

/** What this installation offers. Undefined until the server has answered once. */
export function useService(): Service | undefined {
  return useApiQuery(getService, undefined, { staleTime: MINUTE_MS }).data;
}

/** Follows the server's clock and the chain's look: at start, on return to the app, and once a minute. */
export function useServiceSync(): void {
  const { data, dataUpdatedAt } = useApiQuery(getService, undefined, {
    staleTime: 0,
    refetchInterval: MINUTE_MS,
  });
  useEffect(() => {
    if (data) keepChain(data).catch(console.warn);
    // A reply restored from the device tells nothing new about the time.
    if (data && Math.abs(Date.now() - dataUpdatedAt) < 1_000) noteServerTime(Date.parse(data.now));
  }, [data, dataUpdatedAt]);
}

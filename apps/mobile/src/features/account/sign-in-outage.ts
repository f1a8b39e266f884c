import { getService } from '@salon/contract/service';
import { MINUTE_MS, SECOND_MS } from '@salon/domain/time/duration';
import { createListeners } from '@salon/toolkit/listeners';
import { useSyncExternalStore } from 'react';
import { serverNow, useNow } from '../../data/clock';
import { useOnline } from '../../data/online';
import { useApiQuery } from '../../data/queries';

/** Nothing tells the app that sign-in is back, so after this a failure is no longer worth a warning. */
const FAILURE_STANDS_MS = 2 * MINUTE_MS;

const { subscribe, notify } = createListeners();
let failedAtMs = 0;

export function noteSignInOutage(failed: boolean): void {
  failedAtMs = failed ? serverNow() : 0;
  notify();
}

/** Whether our server is out of reach, or answers but has no working sign-in. */
export function useSignInOutage(): 'server' | 'provider' | null {
  const online = useOnline();
  const service = useApiQuery(getService, undefined, { staleTime: MINUTE_MS });
  const failedMsAgo = useNow(10 * SECOND_MS) - useSyncExternalStore(subscribe, () => failedAtMs);
  if (!online || service.failureReason) return 'server';
  return service.data?.signIn === false || failedMsAgo < FAILURE_STANDS_MS ? 'provider' : null;
}

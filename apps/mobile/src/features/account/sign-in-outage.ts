import { useSyncExternalStore } from 'react';
import { useService } from '../../data/service';

const listeners = new Set<() => void>();
let lastTryFailed = false;

export function noteSignInOutage(failed: boolean): void {
  lastTryFailed = failed;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Whether the server has no sign-in, or the last try to reach it failed. */
export function useSignInOutage(): boolean {
  const failed = useSyncExternalStore(subscribe, () => lastTryFailed);
  return useService()?.signIn === false || failed;
}

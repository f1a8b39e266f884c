import { useInterval } from '@mantine/hooks';
import { useReducer } from 'react';

let aheadMs = 0;

export function setServerTime(nowMs: number): void {
  aheadMs = nowMs - Date.now();
}

/** The server's time, whatever this device's clock says. */
export function serverNowMs(): number {
  return Date.now() + aheadMs;
}

/** The server's time, rendering again as it passes. */
export function useServerNow(everyMs: number): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  useInterval(tick, everyMs, { autoInvoke: true });
  return serverNowMs();
}

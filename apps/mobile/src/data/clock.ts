import { MINUTE_MS, SECOND_MS } from '@salon/domain/duration';
import { createListeners } from '@salon/domain/listeners';
import { useEffect, useReducer } from 'react';
import * as v from 'valibot';
import { deviceValue } from './device-value';
import { onForeground } from './online';
import { queryClient } from './query-client';

/** A smaller difference is the network's delay, and following it would make countdowns stutter. */
const TOLERANCE_MS = 2 * SECOND_MS;

const savedOffset = deviceValue('clock-offset', v.number(), 0);
const jumps = createListeners();
let measuredOffsetMs: number | undefined;

export const clockLoaded = savedOffset.loaded;

/** The server's time at a reading of the device's clock. */
export function toServerTime(deviceMs: number): number {
  return deviceMs + (measuredOffsetMs ?? savedOffset.get());
}

/** The device's clock at a time of the server's, for scheduling notifications. */
export function toDeviceTime(serverMs: number): number {
  return serverMs - toServerTime(0);
}

export function serverNow(): number {
  return toServerTime(Date.now());
}

export function noteServerTime(nowMs: number): void {
  const driftMs = Math.abs(nowMs - serverNow());
  if (driftMs < TOLERANCE_MS) return;
  const offsetMs = nowMs - Date.now();
  measuredOffsetMs = offsetMs;
  savedOffset.update(() => offsetMs).catch(console.warn);
  jumps.notify();
  if (driftMs > MINUTE_MS) void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
}

/** Called when the server's clock turns out to stand elsewhere than the app thought. */
export function onClockJump(listener: () => void): () => void {
  return jumps.subscribe(listener);
}

/** The server's time. Renders again every `stepMs`, on return to the app, and when the clock jumps. */
export function useNow(stepMs: number = SECOND_MS): number {
  const [, tick] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, stepMs);
    const stops = [onClockJump(tick), onForeground(tick), () => clearInterval(timer)];
    return () => {
      for (const stop of stops) stop();
    };
  }, [stepMs]);
  return serverNow();
}

import { SECOND_MS } from '@salon/domain/time/duration';
import { createListeners } from '@salon/toolkit/listeners';
import { useEffect, useReducer } from 'react';

/** A smaller difference is the network's delay, and following it would make countdowns stutter. */
const TOLERANCE_MS = 2 * SECOND_MS;

export interface ServerClockOptions {
  /** How far the server was ahead when last heard, for a start with no connection. */
  savedOffsetMs(): number;
  /** The server's clock turned out to stand `driftMs` away from where it was thought to be. */
  onJump(offsetMs: number, driftMs: number): void;
  /** Subscribes to the moments when timers may have slept. */
  onWake?(listener: () => void): () => void;
}

/** The server's time, whatever this device's clock says. */
export interface ServerClock {
  serverNow(): number;
  /** The server's time at a reading of the device's clock. */
  toServerTime(deviceMs: number): number;
  /** The device's clock at a time of the server's, for scheduling notifications. */
  toDeviceTime(serverMs: number): number;
  noteServerTime(nowMs: number): void;
  onClockJump(listener: () => void): () => void;
  /** Renders again every `stepMs`, on waking, and when the clock jumps. */
  useNow(stepMs?: number): number;
}

export function createServerClock({ savedOffsetMs, onJump, onWake }: ServerClockOptions): ServerClock {
  const jumps = createListeners();
  let measuredOffsetMs: number | undefined;
  const toServerTime = (deviceMs: number): number => deviceMs + (measuredOffsetMs ?? savedOffsetMs());
  const serverNow = (): number => toServerTime(Date.now());

  // biome-ignore lint/correctness/noComponentHookFactories: each app makes one clock, as its module loads
  function useNow(stepMs: number = SECOND_MS): number {
    const [, tick] = useReducer((count: number) => count + 1, 0);
    useEffect(() => {
      const timer = setInterval(tick, stepMs);
      const stops = [jumps.subscribe(tick), onWake?.(tick), () => clearInterval(timer)];
      return () => {
        for (const stop of stops) stop?.();
      };
    }, [stepMs]);
    return serverNow();
  }

  return {
    serverNow,
    toServerTime,
    toDeviceTime: (serverMs) => serverMs - toServerTime(0),
    noteServerTime(nowMs) {
      const driftMs = Math.abs(nowMs - serverNow());
      if (driftMs < TOLERANCE_MS) return;
      measuredOffsetMs = nowMs - Date.now();
      jumps.notify();
      onJump(measuredOffsetMs, driftMs);
    },
    onClockJump: jumps.subscribe,
    useNow,
  };
}

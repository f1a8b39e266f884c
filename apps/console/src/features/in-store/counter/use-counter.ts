import type { Call } from '@salon/contract/client';
import type { OwnDevice } from '@salon/contract/devices';
import type { Line } from '@salon/domain/line/store-line';
import type { Stamp } from '@salon/domain/line/taps';
import { SECOND_MS } from '@salon/domain/time/duration';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { serverNow, useNow } from '../../../data/clock.ts';
import { newRequestKey } from '../../../data/request-key.ts';
import { useLine } from '../use-line.ts';
import { type CounterLog, createCounterLog, lineOf, type Saved, type StaffEntries } from './counter-log.ts';

const HEARTBEAT_MS = 30 * SECOND_MS;
const RETRY_MS = 2 * SECOND_MS;

/** Works a press of a button out on the line as it stands at that instant. */
export type Act = (entriesFor: (line: Line, stamp: Stamp) => Partial<StaffEntries> | null) => void;

export interface RunningCounter extends Saved {
  log: CounterLog;
  line: Line | null;
  nowMs: number;
  /** Why the last exchange with the server failed, if it did. */
  failure: unknown;
  act: Act;
  sync: () => Promise<void>;
}

export function useCounter(api: Call, device: OwnDevice): RunningCounter {
  const { id, storeCode } = device;
  const log = useMemo(() => createCounterLog(api, storeCode), [api, storeCode]);
  const saved = useSyncExternalStore(log.subscribe, log.saved);
  const nowMs = useNow(5 * SECOND_MS);
  const [failure, setFailure] = useState<unknown>();
  const sync = useCallback(() => log.sync().then(() => setFailure(undefined), setFailure), [log]);

  const { line: live, lost } = useLine(api, device);
  const liveVersion = lost ? undefined : live?.version;
  const failing = failure !== undefined;
  useEffect(() => {
    if (liveVersion === undefined || liveVersion !== log.saved().snapshot?.version) void sync();
  }, [liveVersion, log, sync]);
  useEffect(() => {
    const timer = setInterval(sync, failing ? RETRY_MS : HEARTBEAT_MS);
    return () => clearInterval(timer);
  }, [failing, sync]);

  const act: Act = (entriesFor) => {
    const atMs = serverNow();
    const line = lineOf(log.saved(), atMs);
    const entries = line && entriesFor(line, { id: newRequestKey(), atMs, device: id });
    if (!entries) return;
    log.add(entries);
    void sync();
  };

  return { ...saved, log, line: lineOf(saved, nowMs), nowMs, failure, act, sync };
}

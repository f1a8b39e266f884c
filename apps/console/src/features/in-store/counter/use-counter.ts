import type { Call } from '@salon/contract/client';
import { type CounterQueue, type CounterTicket, getCounterQueue } from '@salon/contract/counter';
import { type CounterStep, type Place, takeStep, undoStep } from '@salon/domain/line/place';
import { SECOND_MS } from '@salon/domain/time/duration';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { serverNow } from '../../../data/clock.ts';
import { newRequestKey } from '../../../data/request-key.ts';
import { createOutbox, type Tap } from './outbox.ts';

const HEARTBEAT_MS = 30 * SECOND_MS;
const RETRY_MS = 2 * SECOND_MS;

export type ShownTicket = Place & Pick<CounterTicket, 'checkIn'>;

export interface RunningCounter {
  queue: CounterQueue | undefined;
  /** As they will be once every tap has reached the server. */
  tickets: ShownTicket[];
  offline: boolean;
  unsent: number;
  /** The ticket of the latest tap, if the server refused it. */
  refusedNumber: number | undefined;
  tap: (number: number, step: CounterStep, undo: boolean) => void;
  showQueue: (queue: CounterQueue) => void;
}

function withTaps({ number, issuedAt, steps, checkIn }: CounterTicket, taps: Tap[]): ShownTicket {
  const stored: ShownTicket = {
    number,
    checkIn,
    issuedAtMs: Date.parse(issuedAt),
    steps: steps.map(({ step, at }) => ({ step, atMs: Date.parse(at) })),
  };
  return taps
    .filter((tap) => tap.number === number)
    .reduce(
      (ticket, { step, undo, atMs }) =>
        undo ? undoStep(ticket, step) : (takeStep(ticket, step, atMs) ?? ticket),
      stored,
    );
}

/** `liveVersion` is the line's version as its stream last told it. */
export function useCounter(api: Call, storeCode: string, liveVersion = 0): RunningCounter {
  const [queue, setQueue] = useState<CounterQueue>();
  const [offline, setOffline] = useState(false);
  const [refusedNumber, setRefusedNumber] = useState<number>();
  const showQueue = useCallback(
    (next: CounterQueue) => setQueue((shown) => (shown && shown.version > next.version ? shown : next)),
    [],
  );
  const outbox = useMemo(
    () =>
      createOutbox(api, storeCode, {
        onChange: (unsent) => setTaps(unsent),
        onQueue: showQueue,
        onRefused: ({ number }) => setRefusedNumber(number),
      }),
    [api, storeCode, showQueue],
  );
  const [taps, setTaps] = useState<Tap[]>(outbox.unsent);

  const sync = useCallback(async () => {
    try {
      await outbox.flush();
      showQueue(await api(getCounterQueue));
      setOffline(false);
    } catch {
      setOffline(true);
    }
  }, [api, outbox, showQueue]);

  const loaded = queue !== undefined;
  const behind = !queue || queue.version < liveVersion ? liveVersion : null;
  useEffect(() => {
    if (behind !== null) void sync();
  }, [behind, sync]);

  useEffect(() => {
    const timer = setInterval(sync, offline || !loaded ? RETRY_MS : HEARTBEAT_MS);
    return () => clearInterval(timer);
  }, [offline, loaded, sync]);

  return {
    queue,
    tickets: queue?.tickets.map((ticket) => withTaps(ticket, taps)) ?? [],
    offline,
    unsent: taps.length,
    refusedNumber,
    showQueue,
    tap(number, step, undo) {
      setRefusedNumber(undefined);
      outbox.add({ key: newRequestKey(), number, step, undo, atMs: serverNow() });
      outbox.flush().catch(() => setOffline(true));
    },
  };
}

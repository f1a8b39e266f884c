import type { Call } from '@salon/contract/client';
import { type CounterQueue, takeCounterStep, undoCounterStep } from '@salon/contract/counter';
import { isRefusal, isTemporary } from '@salon/contract/errors';
import type { CounterStep } from '@salon/domain/line/place';
import { sharedRun } from '@salon/toolkit/one-at-a-time';

export interface Tap {
  key: string;
  number: number;
  step: CounterStep;
  undo: boolean;
  atMs: number;
}

export interface OutboxEvents {
  onChange: (unsent: Tap[]) => void;
  onQueue: (queue: CounterQueue) => void;
  onRefused: (tap: Tap) => void;
}

export interface Outbox {
  unsent: () => Tap[];
  add: (tap: Tap) => void;
  /** Sends the taps in order. It rejects, and keeps the rest, when one may succeed later. */
  flush: () => Promise<void>;
}

/** A counter's taps are saved before they are sent, so that neither a dropped connection nor a reload loses one. */
export function createOutbox(api: Call, storeCode: string, events: OutboxEvents): Outbox {
  const storageKey = `salon-counter-taps-v1-${storeCode}`;

  function unsent(): Tap[] {
    return JSON.parse(localStorage.getItem(storageKey) ?? '[]') as Tap[];
  }

  function save(taps: Tap[]): void {
    localStorage.setItem(storageKey, JSON.stringify(taps));
    events.onChange(taps);
  }

  async function send(tap: Tap): Promise<void> {
    try {
      const queue = await api(tap.undo ? undoCounterStep : takeCounterStep, {
        params: { number: String(tap.number), step: tap.step },
        query: { at: new Date(tap.atMs).toISOString() },
        idempotencyKey: tap.key,
      });
      events.onQueue(queue);
    } catch (error) {
      if (isTemporary(error) || isRefusal(error, 'unauthenticated')) throw error;
      events.onRefused(tap);
    }
    save(unsent().filter(({ key }) => key !== tap.key));
  }

  async function sendAll(): Promise<void> {
    for (let [tap] = unsent(); tap; [tap] = unsent()) await send(tap);
  }

  return {
    unsent,
    add: (tap) => save([...unsent(), tap]),
    flush: sharedRun(sendAll),
  };
}

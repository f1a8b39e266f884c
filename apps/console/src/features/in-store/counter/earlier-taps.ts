import type { Call } from '@salon/contract/client';
import { takeCounterStep, undoCounterStep } from '@salon/contract/counter';
import { isRefusal, isTemporary } from '@salon/contract/errors';
import type { CounterStep } from '@salon/domain/line/steps';

/** As release 0.1.0 stored them. They name a ticket by its number, so they go by the routes that do. */
interface EarlierTap {
  key: string;
  number: number;
  step: CounterStep;
  undo: boolean;
  atMs: number;
}

const storageKey = (storeCode: string): string => `salon-counter-taps-v1-${storeCode}`;

function earlierTaps(storeCode: string): EarlierTap[] {
  return JSON.parse(localStorage.getItem(storageKey(storeCode)) ?? '[]');
}

/** Sends, in order, the taps that were still waiting in the tablet when it was upgraded. */
export async function sendEarlierTaps(
  api: Call,
  storeCode: string,
  onUnfit: (number: number) => void,
): Promise<void> {
  for (const { key, number, step, undo, atMs } of earlierTaps(storeCode)) {
    try {
      await api(undo ? undoCounterStep : takeCounterStep, {
        params: { number: String(number), step },
        query: { at: new Date(atMs).toISOString() },
        idempotencyKey: key,
      });
    } catch (error) {
      if (isTemporary(error) || isRefusal(error, 'unauthenticated') || isRefusal(error, 'rate_limited'))
        throw error;
      onUnfit(number);
    }
    const rest = earlierTaps(storeCode).filter((tap) => tap.key !== key);
    localStorage.setItem(storageKey(storeCode), JSON.stringify(rest));
  }
  localStorage.removeItem(storageKey(storeCode));
}

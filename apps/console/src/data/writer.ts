import type { Call, CallInput, CallOptions } from '@salon/contract/client';
import type { Endpoint, Reply } from '@salon/contract/endpoint';
import { isRefusal, isTemporary, Refusal, Unreachable } from '@salon/contract/errors';
import { oneAtATime } from '@salon/toolkit/one-at-a-time';
import { newRequestKey } from './request-key.ts';

const RETRY_DELAYS_MS = [300, 1_200];

/** A write was sent and no reply came, so it may or may not have happened. */
export class Unconfirmed extends Unreachable {}

export type Writer<E extends Endpoint> = (input: CallInput<E>) => Promise<Reply<E>>;

/** Two writes with the same intent are one wish, expressed twice. */
export function intentOf(input: unknown): string {
  return JSON.stringify(input ?? {}, (_, value) =>
    value instanceof File ? [value.name, value.size] : value,
  );
}

/**
 * Sends one endpoint's writes. An intent keeps its `Idempotency-Key` until the server has answered it, and is sent
 * again unasked wherever a repeat is harmless.
 */
export function writerOn<E extends Endpoint>(api: Call, endpoint: E, repeatable = false): Writer<E> {
  const call = api as (endpoint: E, input: CallOptions) => Promise<Reply<E>>;
  const inTurn = oneAtATime();
  const unanswered = new Map<string, string>();
  const delaysMs = repeatable || endpoint.idempotent || endpoint.method !== 'POST' ? RETRY_DELAYS_MS : [];

  async function attempt(input: CallOptions, retries = 0): Promise<Reply<E>> {
    const intent = intentOf(input);
    const isRepeat = unanswered.has(intent);
    const idempotencyKey = unanswered.get(intent) ?? newRequestKey();
    const wasOnline = navigator.onLine;
    try {
      const reply = await call(endpoint, { ...(endpoint.idempotent && { idempotencyKey }), ...input });
      unanswered.delete(intent);
      return reply;
    } catch (error) {
      if (isTemporary(error)) unanswered.set(intent, idempotencyKey);
      else unanswered.delete(intent);
      if (isRepeat && endpoint.method === 'DELETE' && isRefusal(error, 'not_found'))
        return undefined as Reply<E>;
      if (!(error instanceof Unreachable) || (!wasOnline && retries === 0)) throw error;
      const delayMs = delaysMs[retries];
      if (delayMs === undefined) throw new Unconfirmed(error.cause);
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      return attempt(input, retries + 1);
    }
  }

  return async (input) => {
    // The server would refuse it too, but only after the browser had begun to send it.
    if ('file' in input && input.file instanceof Blob && input.file.size > (endpoint.upload?.maxBytes ?? 0))
      throw new Refusal('too_large', 'The file is too large');
    // A repeat of an earlier write must not land on top of a later one.
    return inTurn('write', () => attempt(input));
  };
}

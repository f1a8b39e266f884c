import type { Call, CallInput } from '@salon/contract/client';
import type { Endpoint, Reply } from '@salon/contract/endpoint';
import { createWriter } from './writer.ts';

export type Writer<E extends Endpoint> = (input: CallInput<E>) => Promise<Reply<E>>;

/** An endpoint's writer for any client, such as a tablet's, with the endpoint's types. */
export function writerOn<E extends Endpoint>(api: Call, endpoint: E): Writer<E> {
  const call = api as (endpoint: E, input: unknown) => Promise<unknown>;
  return createWriter(endpoint, (input) => call(endpoint, input)) as Writer<E>;
}

import type { CallInput, CallOptions } from '@salon/contract/client';
import type { Endpoint, Reply } from '@salon/contract/endpoint';
import { isRefusal, isTemporary } from '@salon/contract/errors';
import { getOperatorMe } from '@salon/contract/operators';
import { getService } from '@salon/contract/service';
import { MINUTE_MS } from '@salon/domain/time/duration';
import {
  keepPreviousData,
  MutationCache,
  QueryCache,
  QueryClient,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useCallback, useMemo, useRef } from 'react';
import { api } from './api.ts';
import { intentOf, Unconfirmed, writerOn } from './writer.ts';

/** A refusal is the first sign that the operator's role or stores have changed. */
function recheckRole(error: Error): void {
  if (isRefusal(error, 'forbidden'))
    void queryClient.invalidateQueries(
      { queryKey: [getOperatorMe.path], predicate: ({ state }) => state.status === 'success' },
      { cancelRefetch: false },
    );
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: recheckRole }),
  mutationCache: new MutationCache({ onError: recheckRole }),
  defaultOptions: {
    // `always`: offline, a call fails and says so, where the default would wait in silence.
    queries: { networkMode: 'always', retry: (failures, error) => failures < 2 && isTemporary(error) },
    mutations: { networkMode: 'always' },
  },
});

interface ReadOptions {
  enabled?: boolean;
  refetchInterval?: number;
  staleTime?: number;
  refetchOnWindowFocus?: boolean;
  /** Keeps the last reply on screen while another page or search loads. */
  keepPrevious?: boolean;
}

type ReadArguments<E extends Endpoint> =
  CallOptions extends CallInput<E>
    ? [input?: CallInput<E>, options?: ReadOptions]
    : [input: CallInput<E>, options?: ReadOptions];

const call = api as <E extends Endpoint>(endpoint: E, input: unknown) => Promise<Reply<E>>;

export function useRead<E extends Endpoint>(
  endpoint: E,
  ...[input, { keepPrevious, ...options } = {}]: ReadArguments<E>
): UseQueryResult<Reply<E>> {
  return useQuery<Reply<E>>({
    queryKey: [endpoint.path, input ?? {}],
    queryFn: () => call(endpoint, input),
    ...(keepPrevious && { placeholderData: keepPreviousData as never }),
    ...options,
  });
}

/** Reads these endpoints again, whatever their inputs. */
export async function refresh(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(endpoints.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })));
}

interface WriteOptions<E extends Endpoint> {
  /** The reads that this write changes. */
  refresh?: Endpoint[];
  onSuccess?: (reply: Reply<E>, input: CallInput<E>) => void;
  /** Replaces the toast that a failure shows. */
  onError?: (error: Error) => void;
  /** For a POST that takes no `Idempotency-Key`, and yet is harmless to repeat. */
  repeatable?: boolean;
}

/** `mutate` ignores a repeat of the input that it is sending. A write whose reply never comes fails as `Unconfirmed`. */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  { refresh: changed = [], onSuccess, onError, repeatable }: WriteOptions<E> = {},
): UseMutationResult<Reply<E>, Error, CallInput<E>> {
  const write = useMemo(() => writerOn(api, endpoint, repeatable), [endpoint, repeatable]);
  const latest = useRef<CallInput<E>>(undefined);
  const mutation = useMutation({
    mutationFn: write,
    meta: { unhandled: !onError },
    onSuccess: async (reply, input) => {
      await refresh(...changed);
      onSuccess?.(reply, input);
    },
    onError: (error) => {
      // The page then shows whether it happened, or what stood in its way.
      if (error instanceof Unconfirmed || isRefusal(error, 'not_found')) void refresh(...changed);
      onError?.(error);
    },
    onSettled: (_reply, _error, input) => {
      if (latest.current === input) latest.current = undefined;
    },
  });
  const send = mutation.mutate as (input: CallInput<E>, options?: object) => void;
  const mutate = useCallback(
    (input: CallInput<E>, options?: object) => {
      if (latest.current && intentOf(latest.current) === intentOf(input)) return;
      latest.current = input;
      send(input, options);
    },
    [send],
  );
  return { ...mutation, mutate: mutate as typeof mutation.mutate };
}

/** Hears each failure of a write that has no `onError`. */
export function onUnhandledFailure(listener: (error: unknown) => void): () => void {
  return queryClient.getMutationCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'error' && event.mutation.meta?.unhandled)
      listener(event.action.error);
  });
}

/** The chain's zone and what this installation offers; undefined until it has loaded. */
export function useService(): Reply<typeof getService> | undefined {
  return useRead(getService, {}, { staleTime: 10 * MINUTE_MS }).data;
}

import type { CallInput, CallOptions } from '@salon/contract/client';
import type { Endpoint, Reply } from '@salon/contract/endpoint';
import { isTemporary } from '@salon/contract/errors';
import { getService } from '@salon/contract/service';
import {
  keepPreviousData,
  QueryClient,
  type UseMutationResult,
  type UseQueryResult,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { notifyError } from '../ui/notify.ts';
import { api } from './api.ts';

export const queryClient = new QueryClient({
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
  refetchOnReconnect?: boolean;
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
  /** Replaces the notice that a failure shows. */
  onError?: (error: Error) => void;
}

export function useWrite<E extends Endpoint>(
  endpoint: E,
  options: WriteOptions<E> = {},
): UseMutationResult<Reply<E>, Error, CallInput<E>> {
  return useMutation({
    mutationFn: (input: CallInput<E>) => call(endpoint, input),
    onSuccess: async (reply, input) => {
      await refresh(...(options.refresh ?? []));
      options.onSuccess?.(reply, input);
    },
    onError: options.onError ?? notifyError,
  });
}

/** The chain's zone and what this installation offers; undefined until it has loaded. */
export function useService(): Reply<typeof getService> | undefined {
  return useRead(getService, {}, { staleTime: Number.POSITIVE_INFINITY }).data;
}

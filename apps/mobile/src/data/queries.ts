import { type CallInput, pathOf } from '@salon/contract/client';
import type { Endpoint, Reply } from '@salon/contract/endpoint';
import { type UseQueryOptions, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from './api';
import { queryClient } from './query-client';
import { dropAccountReplies, keepReply, keptReply } from './reply-cache';

type Key = readonly [scope: 'public' | 'account', route: string, path: string];

export type ApiQueryOptions<E extends Endpoint> = Omit<UseQueryOptions<Reply<E>>, 'queryKey' | 'queryFn'> & {
  /** False for replies that are useless offline, such as signed links. */
  keep?: boolean;
};

function keyOf(endpoint: Endpoint, input?: object): Key {
  return [endpoint.access === 'public' ? 'public' : 'account', endpoint.path, pathOf(endpoint, input)];
}

async function restore(endpoint: Endpoint, key: Key): Promise<void> {
  if (queryClient.getQueryData(key) !== undefined) return;
  const kept = await keptReply(endpoint, key[2]);
  if (kept && queryClient.getQueryData(key) === undefined)
    queryClient.setQueryData(key, kept.data, { updatedAt: kept.atMs });
}

/** Reads a route. Its last reply is kept on the device, and shown until a newer one arrives. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input?: CallInput<E>,
  { keep = true, ...options }: ApiQueryOptions<E> = {},
): UseQueryResult<Reply<E>> {
  const key = keyOf(endpoint, input);
  const [scope, route, path] = key;
  const restores = keep && options.enabled !== false;
  useEffect(() => {
    if (restores) void restore(endpoint, [scope, route, path]);
  }, [restores, endpoint, scope, route, path]);

  return useQuery<Reply<E>>({
    ...options,
    queryKey: key,
    queryFn: async ({ signal }) => {
      const data = (await api<Endpoint>(endpoint, input)) as Reply<E>;
      // Signing out cancels the query, and its late reply must not be kept.
      if (keep && !signal.aborted) keepReply(endpoint, path, { data, atMs: Date.now() }).catch(console.warn);
      return data;
    },
  });
}

/** After a write: fetches these routes again, with whatever parameters they are on screen. */
export async function refresh(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map((endpoint) => queryClient.invalidateQueries({ queryKey: keyOf(endpoint).slice(0, 2) })),
  );
}

/** At sign-out: forgets every reply that needed the account, in memory and on the device. */
export async function forgetAccountReplies(): Promise<void> {
  await queryClient.cancelQueries({ queryKey: ['account'] });
  await dropAccountReplies();
  for (const query of queryClient.getQueryCache().findAll({ queryKey: ['account'] })) query.reset();
}

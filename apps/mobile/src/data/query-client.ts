import { isTemporary } from '@salon/contract/errors';
import { SECOND_MS } from '@salon/domain/time/duration';
import { QueryClient } from '@tanstack/react-query';
import './online';

const MAX_RETRIES = 4;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A server on this machine or network answers even when the device reports no connection.
      networkMode: 'offlineFirst',
      staleTime: 10 * SECOND_MS,
      // The delay doubles from one second.
      retry: (failures, error) => failures < MAX_RETRIES && isTemporary(error),
    },
    mutations: { networkMode: 'always' },
  },
});

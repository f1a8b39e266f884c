import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../../data/query-client';
import type { AlertPermission } from '../../device/alert';
import { alertPermission, askAlertPermission } from '../../device/notifications';

const KEY = ['alert-permission'];

/** Read again on each return to the app, since it changes in the phone's settings. Undefined until known. */
export function useAlertPermission(): AlertPermission | undefined {
  return useQuery({
    queryKey: KEY,
    queryFn: alertPermission,
    networkMode: 'always',
    staleTime: 0,
    refetchOnWindowFocus: true,
  }).data;
}

export async function requestAlertPermission(): Promise<void> {
  queryClient.setQueryData(KEY, await askAlertPermission());
}

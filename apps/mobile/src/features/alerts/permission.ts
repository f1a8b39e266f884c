import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../../data/query-client';
import type { AlertPermission } from './alert';
import { alertPermission, askAlertPermission } from './notifications';
import { askPushPermission, type PushPermission, pushPermission } from './push';

const KEY = 'permission';

/** Read again on each return to the app, since it changes in the device's settings. Undefined until known. */
function usePermission<T>(name: string, read: () => Promise<T>): T | undefined {
  return useQuery({
    queryKey: [KEY, name],
    queryFn: read,
    networkMode: 'always',
    staleTime: 0,
    refetchOnWindowFocus: true,
  }).data;
}

async function readAgain(): Promise<void> {
  await queryClient.invalidateQueries({ queryKey: [KEY] });
}

/** For the app's own alerts. A browser draws those in the page, and needs none. */
export function useAlertPermission(): AlertPermission | undefined {
  return usePermission('alerts', alertPermission);
}

export function requestAlertPermission(): Promise<void> {
  return askAlertPermission().then(readAgain);
}

/** For the server's pushes. On a phone the two permissions are one. */
export function usePushPermission(): PushPermission | undefined {
  return usePermission('push', pushPermission);
}

export function requestPushPermission(): Promise<void> {
  return askPushPermission().then(readAgain);
}

import type { Subscription } from '@salon/contract/push';
import { HOUR_MS } from '@salon/domain/time/duration';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { queryClient } from '../../data/query-client';
import type { AlertPermission } from './alert';
import { alertPermission, askAlertPermission } from './notifications';

/** On an iPhone, only a web app on the Home Screen can be pushed to. */
export type PushPermission = AlertPermission | 'needs_install' | 'unsupported';

export type PushAddress = { token: string } | { subscription: Subscription };

export const pushPermission: () => Promise<PushPermission> = alertPermission;

export const askPushPermission: () => Promise<PushPermission> = askAlertPermission;

/** Null where the server cannot push. It rejects without a network, or in a build that is not set up for push. */
export async function pushAddress(): Promise<PushAddress | null> {
  const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
  // Each call is a request to Expo, and the account is synced far more often than a token changes.
  const { data: token } = await queryClient.fetchQuery({
    queryKey: ['push-token'],
    queryFn: () => Notifications.getExpoPushTokenAsync({ projectId }),
    staleTime: HOUR_MS,
    networkMode: 'always',
    retry: false,
  });
  return { token };
}

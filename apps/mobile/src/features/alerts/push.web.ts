import { getPushKey, Subscription } from '@salon/contract/push';
import * as v from 'valibot';
import { api } from '../../data/api';
import type { PushAddress, PushPermission } from './push';

export async function pushPermission(): Promise<PushPermission> {
  if (!('PushManager' in window))
    return 'standalone' in navigator && !navigator.standalone ? 'needs_install' : 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Safari asks only from within a tap, so nothing may be awaited before this. */
export async function askPushPermission(): Promise<PushPermission> {
  await Notification.requestPermission();
  return pushPermission();
}

function base64Url(bytes: ArrayBuffer | null): string {
  const text = btoa(String.fromCharCode(...new Uint8Array(bytes ?? new ArrayBuffer(0))));
  return text.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export async function pushAddress(): Promise<PushAddress | null> {
  const { publicKey } = await api(getPushKey);
  if (!publicKey) return null;
  // Without a worker, `ready` would never settle.
  if (!(await navigator.serviceWorker.getRegistration())) throw new Error('No service worker is registered');
  const { pushManager } = await navigator.serviceWorker.ready;
  // A restored server has new keys, and a browser keeps one subscription.
  const known = await pushManager.getSubscription();
  if (known && base64Url(known.options.applicationServerKey) !== publicKey) await known.unsubscribe();
  const subscription = await pushManager.subscribe({
    userVisibleOnly: true,
    applicationServerKey: publicKey,
  });
  return { subscription: v.parse(Subscription, subscription.toJSON()) };
}

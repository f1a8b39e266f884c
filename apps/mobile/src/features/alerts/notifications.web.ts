// A browser cannot schedule a notification, so the app keeps the list, and shows each alert once it is due.
import { DAY_MS, SECOND_MS } from '@salon/domain/time/duration';
import * as v from 'valibot';
import { serverNow, useNow } from '../../data/clock';
import { deviceValue, useDeviceValue } from '../../data/device-value';
import { Alert, type AlertPermission, Tapped } from './alert';

export const NOTIFIES_WHEN_CLOSED: boolean = false;

const SHOWN_FOR_MS = 60 * DAY_MS;

const alerts = deviceValue('notices', v.array(Alert), []);

export async function alertPermission(): Promise<AlertPermission> {
  return 'granted';
}

export const askAlertPermission = alertPermission;

export function scheduleAlert(alert: Alert): Promise<void> {
  return alerts.update((all) => [...all.filter(({ id }) => id !== alert.id), alert]);
}

export function cancelAlert(id: string): Promise<void> {
  return alerts.update((all) => all.filter((alert) => alert.id !== id));
}

export function cancelAlerts(idPrefix: string): Promise<void> {
  return alerts.update((all) => all.filter(({ id }) => !id.startsWith(idPrefix)));
}

/** Reports a tap on a pushed notification, and takes down the app's own alert about the same thing. */
export function watchAlerts(onOpen: (route: string) => void): () => void {
  function settle(route: string): void {
    alerts
      .update((all) => all.filter((alert) => alert.route !== route || alert.atMs > serverNow()))
      .catch(console.warn);
  }
  function onMessage({ data }: MessageEvent): void {
    if (!v.is(Tapped, data)) return;
    settle(data.route);
    onOpen(data.route);
  }
  // The service worker marks the address that it opens.
  if (location.hash === '#push') settle(location.pathname);
  navigator.serviceWorker?.addEventListener('message', onMessage);
  return () => navigator.serviceWorker?.removeEventListener('message', onMessage);
}

/** The newest first. */
export function useDueAlerts(): Alert[] {
  const nowMs = useNow(SECOND_MS);
  return useDeviceValue(alerts)
    .filter(({ atMs }) => atMs <= nowMs && atMs > nowMs - SHOWN_FOR_MS)
    .sort((a, b) => b.atMs - a.atMs);
}

import { type Call, createClient } from '@salon/contract/client';
import type { DeviceKind } from '@salon/contract/endpoint';
import { noteServerTime } from '../../data/clock.ts';
import { keep } from './use-kept-read.ts';

const storageKey = (kind: DeviceKind): string => `salon-${kind}-key-v1`;

export const keptDeviceName = (kind: DeviceKind): string => `${kind}-device`;

export function saveKey(kind: DeviceKind, key: string): void {
  // Another key may be another store's.
  if (key !== savedKey(kind)) keep(keptDeviceName(kind), undefined);
  localStorage.setItem(storageKey(kind), key);
}

export function savedKey(kind: DeviceKind): string | null {
  return localStorage.getItem(storageKey(kind));
}

/** A pairing link carries the key after `#`, which no server or log sees. It leaves the address bar at once. */
export function takeKeyFromLink(kind: DeviceKind): void {
  if (location.hash) saveKey(kind, location.hash.slice(1));
  // The offline copy knows each page by this one address.
  history.replaceState(null, '', `${import.meta.env.BASE_URL}${kind}/${location.search}`);
}

export function deviceApi(key: string, onRevoked: () => void): Call {
  return createClient({
    baseUrl: '',
    token: () => key,
    onServerTime: noteServerTime,
    async renewToken() {
      onRevoked();
      return null;
    },
  });
}

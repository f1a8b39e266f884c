import { type Call, createClient } from '@salon/contract/client';
import type { DeviceKind } from '@salon/contract/endpoint';
import { noteServerTime } from '../../data/clock.ts';

const storageKey = (kind: DeviceKind): string => `salon-${kind}-key-v1`;

export function saveKey(kind: DeviceKind, key: string): void {
  localStorage.setItem(storageKey(kind), key);
}

export function savedKey(kind: DeviceKind): string | null {
  return localStorage.getItem(storageKey(kind));
}

/** A pairing link carries the key after `#`, which no server or log sees. It leaves the address bar at once. */
export function takeKeyFromLink(kind: DeviceKind): void {
  if (!location.hash) return;
  saveKey(kind, location.hash.slice(1));
  history.replaceState(null, '', location.pathname + location.search);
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

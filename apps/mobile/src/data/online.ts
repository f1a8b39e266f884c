import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { watchConnection } from '../device/connection';

watchConnection((online) => onlineManager.setOnline(online));
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription?.remove();
});

/** Whether the device has a network. The server may still be out of reach. */
function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}

export function onReconnect(listener: () => void): () => void {
  return onlineManager.subscribe((online) => online && listener());
}

export function onForeground(listener: () => void): () => void {
  return focusManager.subscribe((focused) => focused && listener());
}

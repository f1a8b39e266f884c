import { followLine } from '@salon/contract/follow-line';
import type { PublicLine } from '@salon/contract/queue';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { API_URL, api } from '../../data/api';
import { onReconnect } from '../../data/online';
import { streamingFetch } from '../../device/streaming-fetch';

export interface FollowedLine {
  line?: PublicLine;
  /** Why the line could not be had, or may be out of date. */
  failure?: unknown;
}

interface Followed {
  state: FollowedLine;
  listeners: Set<() => void>;
  stop: () => void;
}

const NOTHING: FollowedLine = {};
const followed = new Map<string, Followed>();

function follow(storeCode: string): Followed {
  function show(state: FollowedLine): void {
    entry.state = state;
    for (const listener of entry.listeners) listener();
  }

  function connect(): () => void {
    return followLine({
      api,
      baseUrl: API_URL,
      fetch: streamingFetch,
      storeCode,
      inBackground: !focusManager.isFocused(),
      onLine: (line) => show({ line }),
      onLost: (failure) => show({ line: entry.state.line, failure }),
    });
  }

  // A phone that slept or changed networks holds a dead connection, and is not told.
  function reconnect(): void {
    disconnect();
    disconnect = connect();
  }

  let disconnect = connect();
  const stops = [focusManager.subscribe(reconnect), onReconnect(reconnect), () => disconnect()];
  const entry: Followed = {
    state: NOTHING,
    listeners: new Set(),
    stop() {
      for (const stop of stops) stop();
      followed.delete(storeCode);
    },
  };
  followed.set(storeCode, entry);
  return entry;
}

/** A store's line, live. Everything that shows one store shares one connection. */
export function useLine(storeCode: string | undefined): FollowedLine {
  const subscribe = useCallback(
    (listener: () => void) => {
      if (!storeCode) return () => {};
      const entry = followed.get(storeCode) ?? follow(storeCode);
      entry.listeners.add(listener);
      return () => {
        entry.listeners.delete(listener);
        if (entry.listeners.size === 0) entry.stop();
      };
    },
    [storeCode],
  );
  return useSyncExternalStore(subscribe, () => followed.get(storeCode ?? '')?.state ?? NOTHING);
}

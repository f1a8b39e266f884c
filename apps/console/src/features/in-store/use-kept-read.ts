import { MINUTE_MS, SECOND_MS } from '@salon/domain/time/duration';
import { useEffect, useEffectEvent, useState } from 'react';

const REFRESH_MS = MINUTE_MS;
const RETRY_MS = 3 * SECOND_MS;

const storageKey = (name: string): string => `salon-kept-v1-${name}`;

export function kept<T>(name: string): T | undefined {
  return JSON.parse(localStorage.getItem(storageKey(name)) ?? 'null') ?? undefined;
}

export function keep(name: string, value: unknown): void {
  localStorage.setItem(storageKey(name), JSON.stringify(value ?? null));
}

/** The latest reply to a read that is made each minute. It stays on the tablet, for a start with no connection. */
export function useKeptRead<T>(name: string, read: () => Promise<T>): T | undefined {
  const [reply, setReply] = useState(() => kept<T>(name));
  const known = reply !== undefined;
  const refresh = useEffectEvent(() =>
    read().then(
      (fresh) => {
        keep(name, fresh);
        setReply(fresh);
      },
      () => {},
    ),
  );
  useEffect(() => void refresh(), []);
  useEffect(() => {
    const timer = setInterval(refresh, known ? REFRESH_MS : RETRY_MS);
    return () => clearInterval(timer);
  }, [known]);
  return reply;
}

import { useRef } from 'react';
import { v4 as uuid } from 'uuid';

/** Gives the same request the same `Idempotency-Key`, so that trying again after a lost reply does nothing twice. */
export function useRequestKey(): (request: unknown) => string {
  const last = useRef({ text: '', key: '' });
  return (request) => {
    const text = JSON.stringify(request);
    if (last.current.text !== text) last.current = { text, key: uuid() };
    return last.current.key;
  };
}

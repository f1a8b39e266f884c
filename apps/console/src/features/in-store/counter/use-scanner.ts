import { useWindowEvent } from '@mantine/hooks';
import { useRef } from 'react';

/** A scanner types its keys closer together than this, even over Bluetooth. */
const KEY_GAP_MS = 300;
const SHORTEST_SCAN = 4;

/** Hears a hand scanner, which is a keyboard that types what it reads and then Enter or Tab. */
export function useScanner(onScan: (text: string) => void): void {
  const typed = useRef({ text: '', atMs: 0 }).current;
  useWindowEvent('keydown', (event) => {
    if ((event.target as Element).closest('input, textarea')) return;
    if (event.timeStamp - typed.atMs > KEY_GAP_MS) typed.text = '';
    typed.atMs = event.timeStamp;
    const ends = event.key === 'Enter' || event.key === 'Tab';
    // A scan must not press whichever button was tapped last.
    if ((ends && typed.text.length >= SHORTEST_SCAN) || (event.key === ' ' && typed.text.trim()))
      event.preventDefault();
    if (event.key.length === 1) typed.text += event.key;
    if (!ends) return;
    if (typed.text.length >= SHORTEST_SCAN) onScan(typed.text);
    typed.text = '';
  });
}

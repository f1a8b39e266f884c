import { useWindowEvent } from '@mantine/hooks';
import { useRef } from 'react';

/** A longer pause than this ends a scan, so that a stray key does not spoil the next. */
const KEY_GAP_MS = 1_000;
const SHORTEST_SCAN = 4;

/** Hears a hand scanner, which is a keyboard that types what it reads and then Enter or Tab. */
export function useScanner(onScan: (text: string) => void): void {
  const typed = useRef({ text: '', atMs: 0 }).current;
  useWindowEvent('keydown', (event) => {
    const target = event.target as Element;
    if (target.closest('input')) return;
    if (event.timeStamp - typed.atMs > KEY_GAP_MS) typed.text = '';
    typed.atMs = event.timeStamp;
    const ends = event.key === 'Enter' || event.key === 'Tab';
    const isScan = ends && typed.text.length >= SHORTEST_SCAN;
    const shortcut = event.ctrlKey || event.metaKey || (event.key === ' ' && !typed.text);
    const isText = event.key.length === 1 && !shortcut;
    // A scan must not press the button, or change the select box, that was used last.
    if (isScan || isText) event.preventDefault();
    if (isScan) onScan(typed.text);
    typed.text = ends ? '' : typed.text + (isText ? event.key : '');
  });
}

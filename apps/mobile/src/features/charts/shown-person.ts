import { createListeners } from '@salon/toolkit/listeners';
import { useSyncExternalStore } from 'react';

const { subscribe, notify } = createListeners();
let shown: string | null | undefined;

/** Turns the list to a family member's charts or, for null, the owner's. */
export function showChartsOf(personId: string | null): void {
  shown = personId;
  notify();
}

/** Undefined until someone is chosen, or a chart is saved. */
export function useShownPerson(): string | null | undefined {
  return useSyncExternalStore(subscribe, () => shown);
}

import type { StampMonth } from '@salon/contract/stamps';
import * as v from 'valibot';
import { deviceValue } from '../../data/device-value';

/** The latest month whose result this device has played. */
export const lastOpenedMonth = deviceValue('last-opened-result', v.string(), '');

/** The newest revealed result, unless it has been played here already. `months` is newest first. */
export function unopenedResult(months: readonly StampMonth[], lastOpened: string): StampMonth | undefined {
  return months.find(({ month, outcome }) => outcome !== 'pending' && month > lastOpened);
}

export function forgetOpenedResults(): Promise<void> {
  return lastOpenedMonth.update(() => '');
}

import { getMe, updateMe } from '@salon/contract/me';
import type { StampMonth } from '@salon/contract/stamps';
import { useEffect } from 'react';
import * as v from 'valibot';
import { api } from '../../data/api';
import { deviceValue, useDeviceValue, useIsLoaded } from '../../data/device-value';
import { refresh, useApiQuery } from '../../data/queries';
import { failureOf } from '../../ui/states';

/** The latest month whose result this device has played. */
const playedHere = deviceValue('last-opened-result', v.string(), '');

/** The latest month whose result has been played on any device, or '' for none. Undefined until that is known. */
export function useLastOpenedMonth(): string | undefined {
  const here = useDeviceValue(playedHere);
  const loaded = useIsLoaded(playedHere);
  const me = useApiQuery(getMe);
  const anywhere = me.data ? (me.data.lastOpenedResult ?? '') : undefined;

  useEffect(() => {
    if (anywhere === undefined || here <= anywhere) return;
    api(updateMe, { body: { lastOpenedResult: here } }).then(() => refresh(getMe), console.warn);
  }, [here, anywhere]);

  if (!loaded || (anywhere === undefined && !failureOf(me))) return undefined;
  return anywhere !== undefined && anywhere > here ? anywhere : here;
}

export function noteOpened(month: string): void {
  playedHere.update(() => month).catch(console.warn);
}

/** The newest revealed result, unless it has been played or its voucher is spent. `months` is newest first. */
export function unopenedResult(months: readonly StampMonth[], lastOpened: string): StampMonth | undefined {
  const newest = months.find(({ outcome }) => outcome !== 'pending');
  return newest && newest.month > lastOpened && !newest.voucher?.redeemedAt ? newest : undefined;
}

export function forgetOpenedResults(): Promise<void> {
  return playedHere.update(() => '');
}

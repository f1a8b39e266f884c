import * as v from 'valibot';
import { deviceValue, useDeviceValue } from '../../data/device-value';
import { useService } from '../../data/service';

/** How the account reaches this device. `failed` has the permission, and the device could get no address. */
export const pushState = deviceValue('push', v.picklist(['none', 'token', 'subscription', 'failed']), 'none');

export async function notePushState(state: ReturnType<typeof pushState.get>): Promise<void> {
  if (pushState.get() !== state) await pushState.update(() => state);
}

/** Whether the server's pushes come to this very device. Its own alarms stand in where they do not. */
export function usePushArrives(): boolean {
  const state = useDeviceValue(pushState);
  const pushesToPhones = useService()?.push === true;
  return state === 'subscription' || (state === 'token' && pushesToPhones);
}

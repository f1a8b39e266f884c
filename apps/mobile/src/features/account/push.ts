import { forgetPushToken, type Me, updateMe } from '@salon/contract/me';
import { subscribeToPush, unsubscribeFromPush } from '@salon/contract/push';
import { api } from '../../data/api';
import { pushAddress, pushPermission } from '../alerts/push';
import { notePushState, pushState } from '../alerts/push-state';
import { knownPushToken, rememberPushToken } from './session';

/** The server must not count on a push that this device would drop. */
async function withdraw(): Promise<void> {
  const pushToken = knownPushToken();
  if (pushToken) {
    await api(forgetPushToken, { body: { pushToken } });
    await rememberPushToken(undefined);
  }
  if (pushState.get() === 'subscription') await api(unsubscribeFromPush);
  await notePushState('none');
}

/** Gives the account this device's address while it may be pushed to, and takes it back when it may not. */
export async function registerForPush(me: Me): Promise<void> {
  await pushState.loaded;
  if ((await pushPermission()) !== 'granted') return withdraw();
  const address = await pushAddress().catch((error: unknown) => {
    console.error('This device could get no push address', error);
    return 'failed' as const;
  });
  if (address === null) return withdraw();
  // An address that the server has already still works.
  if (address === 'failed') return pushState.get() === 'none' ? notePushState('failed') : undefined;
  if ('subscription' in address) {
    await api(subscribeToPush, { body: address.subscription });
    return notePushState('subscription');
  }
  await rememberPushToken(address.token);
  if (me.pushToken !== address.token) await api(updateMe, { body: { pushToken: address.token } });
  await notePushState('token');
}

import { refreshSession, requestCode, signOut, verifyCode } from '@salon/contract/auth';
import { getMe, updateMe } from '@salon/contract/me';
import { ACCOUNT_FIELDS, EMPTY_SETTINGS } from '../../src/data/settings';
import { signIn } from '../../src/features/account/session';
import { fakeApi } from './fake-api';

const CHALLENGE_ID = '0b0e7d0c-5a4b-4a57-9d6e-6f1f4c1a2b3c';
export const USER = { id: '7c9e6679-7425-40de-944b-e07fc1f90ae7', email: 'customer@example.com' };

/** Gives the fake server an account. The result is its profile, which follows the app's edits. */
export function fakeAccount(profile = {}) {
  const me = {
    ...Object.fromEntries(ACCOUNT_FIELDS.map((field) => [field, EMPTY_SETTINGS[field]])),
    ...{ language: 'en', timeZone: null, pushToken: null },
    ...{ reminderScheduledFor: null, remindAt: null, remindedFor: null },
    ...USER,
    ...profile,
  };
  const tokens = { accessToken: 'access', refreshToken: 'refresh', expiresIn: 3600, user: USER };
  fakeApi.on(requestCode, { challengeId: CHALLENGE_ID });
  fakeApi.on(verifyCode, tokens);
  fakeApi.on(refreshSession, tokens);
  fakeApi.on(signOut, null);
  fakeApi.on(getMe, me);
  fakeApi.on(updateMe, ({ body }) => Object.assign(me, body));
  return me;
}

/** Call it before `openApp`. */
export async function startSignedIn(profile = {}) {
  const me = fakeAccount(profile);
  await signIn(CHALLENGE_ID, '123456');
  return me;
}

import { getMe, updateMe } from '@salon/contract/me';
import { sendCode, signIn } from '../../src/features/account/session';
import { server } from './server';

export const EMAIL = 'customer@example.com';

/** The signed-in customer, on another device. */
export const elsewhere = server.as(EMAIL);

/** The account, as the server has it. */
export const storedProfile = () => elsewhere(getMe);

/** Signs the app in to an account that has `profile`. Call it before `openApp`. */
export async function startSignedIn(profile = undefined) {
  if (profile) elsewhere(updateMe, { body: profile });
  const challengeId = await sendCode(EMAIL);
  await signIn({ challengeId, code: server.codeFor(EMAIL) });
}

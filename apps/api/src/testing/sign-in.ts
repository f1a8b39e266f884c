import { randomUUID } from 'node:crypto';
import { refreshSession, requestCode, verifyCode } from '@salon/contract/auth';
import { type Call, createClient } from '@salon/contract/client';
import { getInbox } from '@salon/contract/demo';
import { addOperator, makeAdmin } from '../features/operators/roles.ts';
import type { Api } from './request.ts';
import type { TestSalon } from './salon.ts';

export interface SignedIn {
  userId: string;
  email: string;
  /** Good for an hour of the server's clock. `renew` replaces it. */
  token: string;
  refreshToken: string;
  renew(): Promise<string>;
  /** Renews the token by itself, so it keeps working when the clock moves on. */
  call: Call;
}

function newAddress(kind: string): string {
  return `${kind}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Through the routes and the demo's inbox, so it also works on a spawned `salon demo`. */
export async function signIn(api: Api, email = newAddress('customer')): Promise<SignedIn> {
  const { challengeId } = await api.call(requestCode, { body: { email } });
  const { messages } = await api.call(getInbox, { query: { to: email } });
  const code = messages.findLast((message) => message.code)?.code ?? 'none mailed';
  const {
    accessToken,
    refreshToken = '',
    user,
  } = await api.call(verifyCode, { body: { challengeId, code } });
  const signedIn: SignedIn = {
    userId: user.id,
    email,
    token: accessToken,
    refreshToken,
    async renew() {
      signedIn.token = (await api.call(refreshSession, { body: { refreshToken } })).accessToken;
      return signedIn.token;
    },
    call: createClient({ baseUrl: api.url, token: () => signedIn.token, renewToken: () => signedIn.renew() }),
  };
  return signedIn;
}

export async function signInAdmin(salon: TestSalon, email = newAddress('admin')): Promise<SignedIn> {
  await makeAdmin(salon.deps, email);
  return signIn(salon, email);
}

export async function signInStaff(salon: TestSalon, storeCodes: string[]): Promise<SignedIn> {
  const email = newAddress('staff');
  await addOperator(salon.deps, 'command line', email, { role: 'staff', storeCodes });
  return signIn(salon, email);
}

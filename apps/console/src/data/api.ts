import { refreshSession } from '@salon/contract/auth';
import { type Call, createClient } from '@salon/contract/client';
import { isRefusal } from '@salon/contract/errors';
import { sharedRun } from '@salon/toolkit/one-at-a-time';
import { noteServerTime } from './clock.ts';

// The access token lives only in memory. The refresh token is in an HttpOnly cookie.
let accessToken: string | null = null;
let sessionEnded = (): void => {};

export function setAccessToken(token: string | null): void {
  accessToken = token;
}

/** Called when the server ends a session that this page was using. */
export function onSessionEnded(listener: () => void): void {
  sessionEnded = listener;
}

async function renew(): Promise<string | null> {
  try {
    ({ accessToken } = await api(refreshSession, { body: { cookie: 'console' } }));
  } catch (error) {
    // An outage signs nobody out.
    if (!isRefusal(error, 'unauthenticated')) throw error;
    const wasSignedIn = accessToken !== null;
    accessToken = null;
    if (wasSignedIn) sessionEnded();
  }
  return accessToken;
}

const renewOnce = sharedRun(renew);

export const api: Call = createClient({
  baseUrl: '',
  token: () => accessToken ?? renewOnce(),
  renewToken: async () => accessToken && renewOnce(),
  onServerTime: noteServerTime,
});

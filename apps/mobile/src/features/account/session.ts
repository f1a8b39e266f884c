import {
  refreshSession,
  requestCode,
  signOut as signOutRoute,
  type Tokens,
  verifyCode,
} from '@salon/contract/auth';
import type { CallInput } from '@salon/contract/client';
import { isRefusal, isTemporary } from '@salon/contract/errors';
import { MINUTE_MS, SECOND_MS } from '@salon/domain/time/duration';
import { createListeners } from '@salon/toolkit/listeners';
import { sharedRun } from '@salon/toolkit/one-at-a-time';
import { useSyncExternalStore } from 'react';
import * as v from 'valibot';
import { api, provideCredentials } from '../../data/api';
import { serverNow } from '../../data/clock';
import { deviceValue } from '../../data/device-value';
import { forgetAccountReplies } from '../../data/queries';
import { EMPTY_SETTINGS, settings } from '../../data/settings';
import { tokenVault } from '../../device/secure-storage';
import { currentLanguage } from '../../strings/language';
import { cancelAlerts } from '../alerts/notifications';
import { noteSignInOutage } from './sign-in-outage';

const Stored = v.object({
  user: v.nullable(v.object({ id: v.string(), email: v.string() })),
  /** The one that the server has for this device. */
  pushToken: v.optional(v.string()),
  /** Signed out here, and the server has yet to hear of it. */
  leaving: v.optional(v.boolean()),
});

export interface Session {
  status: 'loading' | 'signed-out' | 'signed-in';
  user?: Tokens['user'];
}

const stored = deviceValue('session', Stored, { user: null });
const cleanUps: (() => unknown)[] = [];
const { subscribe, notify } = createListeners();
let session: Session = { status: 'loading' };
let access: { token: string; expiresAtMs: number } | undefined;
let farewell: Promise<void> = Promise.resolve();

function follow(): void {
  const { user } = stored.get();
  const unchanged = session.status !== 'loading' && user?.id === session.user?.id;
  if (!stored.isLoaded() || unchanged) return;
  if (session.user) {
    access = undefined;
    forgetAccountReplies().catch(console.warn);
  }
  session = user ? { status: 'signed-in', user } : { status: 'signed-out' };
  notify();
}

// This also hears of a sign-in or sign-out in another browser tab.
stored.subscribe(follow);

export function getSession(): Session {
  return session;
}

export function useSession(): Session {
  return useSyncExternalStore(subscribe, getSession);
}

/** For what features keep of an account. Call it from a module that loads with the app, or it may be missed. */
export function onSignOut(...added: (() => unknown)[]): void {
  cleanUps.push(...added);
}

async function askSignInService<T>(call: Promise<T>): Promise<T> {
  try {
    const reply = await call;
    noteSignInOutage(false);
    return reply;
  } catch (error) {
    noteSignInOutage(isTemporary(error));
    throw error;
  }
}

async function keep({ accessToken, expiresIn, refreshToken }: Tokens): Promise<string> {
  await tokenVault.write(refreshToken);
  access = { token: accessToken, expiresAtMs: serverNow() + expiresIn * SECOND_MS };
  return accessToken;
}

/** Only the server's own "no" ends a session. An outage throws, and the customer stays signed in. */
async function renew(): Promise<string | null> {
  const { user } = session;
  if (!user) return null;
  const body = { cookie: tokenVault.cookie, refreshToken: await tokenVault.read() };
  const tokens = await askSignInService(api(refreshSession, { body })).catch((error: unknown) => {
    if (isRefusal(error, 'unauthenticated')) return null;
    throw error;
  });
  if (session.user !== user) return null;
  if (tokens?.user.id === user.id) return keep(tokens);
  await signOut();
  return null;
}

const renewToken = sharedRun(renew);

provideCredentials({
  renewToken,
  async token() {
    await stored.loaded;
    return access && access.expiresAtMs - MINUTE_MS > serverNow() ? access.token : renewToken();
  },
});

export async function sendCode(email: string): Promise<string> {
  const body = { email, language: currentLanguage() };
  return (await askSignInService(api(requestCode, { body }))).challengeId;
}

export async function signIn(answer: Omit<CallInput<typeof verifyCode>['body'], 'cookie'>): Promise<void> {
  // A sign-out that is still on its way would take the new cookie with it.
  await finishSignOut();
  const body = { ...answer, cookie: tokenVault.cookie };
  const tokens = await askSignInService(api(verifyCode, { body }));
  await keep(tokens);
  await stored.update(() => ({ user: tokens.user }));
}

export function knownPushToken(): string | undefined {
  return stored.get().pushToken;
}

export function rememberPushToken(pushToken: string | undefined): Promise<void> {
  return stored.update((current) => ({ ...current, pushToken }));
}

/** Takes effect at once, also offline. Charts, family and the language stay. */
export async function signOut(): Promise<void> {
  await stored.update((current) => ({ ...current, user: null, leaving: true }));
  await Promise.allSettled([
    cancelAlerts('account.'),
    settings.update(({ language }) => ({ ...EMPTY_SETTINGS, language })),
    ...cleanUps.map(async (cleanUp) => cleanUp()),
  ]);
  void finishSignOut();
}

async function tellServer(): Promise<void> {
  await stored.loaded;
  const { leaving, pushToken } = stored.get();
  if (!leaving) return;
  await api(signOutRoute, {
    body: { cookie: tokenVault.cookie, refreshToken: await tokenVault.read(), pushToken },
  });
  await tokenVault.write(undefined);
  await stored.update(({ user }) => ({ user }));
}

/** Tells the server of a sign-out that it has missed. If it cannot, the next call tries again. */
export function finishSignOut(): Promise<void> {
  farewell = farewell.then(tellServer).catch(() => {});
  return farewell;
}

import { Refusal } from '@salon/contract/errors';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { sha256 } from '../../base/sha256.ts';
import type { Customer } from '../../runtime/actors.ts';
import { type Deps, perServer } from '../../runtime/deps.ts';
import { askProvider } from './provider.ts';
import { accessTokens, sessions, users } from './schema.ts';

/** Announced with the user's id when a session ends or the account is deleted. */
export const SIGNED_OUT = 'signed-out';

export interface TokenHolder extends Customer {
  email: string;
  expiresAtMs: number;
}

const verified = perServer(({ events }) => {
  // The lifetime bounds how long a process that is cut off from the others' news could trust a token.
  const state = {
    holders: new LRUCache<string, TokenHolder>({ max: 10_000, ttl: 5 * MINUTE_MS }),
    signOuts: 0,
  };
  events.on(SIGNED_OUT, (userId) => {
    state.signOuts++;
    for (const [token, holder] of [...state.holders.entries()])
      if (userId === null || holder.userId === userId) state.holders.delete(token);
  });
  return state;
});

export function notSignedIn(): Refusal {
  return new Refusal('unauthenticated', 'The token is not valid. Sign in again');
}

/** Without the signature, which can be rewritten into another that is just as valid. */
export function accessTokenHash(token: string): string {
  return sha256(token.slice(0, token.lastIndexOf('.')));
}

/** Only a sign-in makes an account, so the token of a deleted one leads nowhere. */
export async function authenticateCustomer(deps: Deps, token: string): Promise<TokenHolder> {
  const state = verified(deps);
  const known = state.holders.get(token);
  if (known && known.expiresAtMs > deps.clock.now()) return known;

  const signOutsBefore = state.signOuts;
  const claims = deps.adapters.identity && (await askProvider(deps, (identity) => identity.verify(token)));
  if (!claims) throw notSignedIn();
  const [found] = await deps.db
    .select({ userId: users.id, email: users.email, sessionId: sessions.id, endedAt: sessions.endedAt })
    .from(users)
    .leftJoin(accessTokens, eq(accessTokens.hash, accessTokenHash(token)))
    .leftJoin(sessions, eq(sessions.id, accessTokens.sessionId))
    .where(eq(users.authId, claims.authId));
  if (!found) throw new Refusal('unauthenticated', 'This account was deleted', { reason: 'account_deleted' });
  const { endedAt, ...customer } = found;
  if (endedAt !== null) throw notSignedIn();
  const holder = { ...customer, expiresAtMs: claims.expiresAtMs };
  if (state.signOuts === signOutsBefore) state.holders.set(token, holder);
  return holder;
}

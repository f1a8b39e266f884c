import { Refusal } from '@salon/contract/errors';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { prepared } from '../../db/raw.ts';
import { type Deps, perServer } from '../../runtime/deps.ts';
import { askProvider } from './provider.ts';

/** Announced with the user's id. */
export const ACCOUNT_DELETED = 'account-deleted';

export interface TokenHolder {
  userId: string;
  email: string;
  expiresAtMs: number;
}

export const findByAuthId = prepared<{ authId: string }, { id: string; email: string }>(
  sql`select id, email from users where auth_id = ${sql.placeholder('authId')}`,
);

const verified = perServer(({ events }) => {
  // The lifetime bounds how long a process that is cut off from the others' news could trust a token.
  const state = {
    holders: new LRUCache<string, TokenHolder>({ max: 10_000, ttl: 5 * MINUTE_MS }),
    deletions: 0,
  };
  events.on(ACCOUNT_DELETED, (userId) => {
    state.deletions++;
    for (const [token, holder] of [...state.holders.entries()])
      if (userId === null || holder.userId === userId) state.holders.delete(token);
  });
  return state;
});

export function notSignedIn(): Refusal {
  return new Refusal('unauthenticated', 'The token is not valid. Sign in again');
}

/** Only a sign-in makes an account, so the token of a deleted one leads nowhere. */
export async function authenticateCustomer(deps: Deps, token: string): Promise<TokenHolder> {
  const state = verified(deps);
  const known = state.holders.get(token);
  if (known && known.expiresAtMs > deps.clock.now()) return known;

  const deletionsBefore = state.deletions;
  const claims = deps.adapters.identity && (await askProvider(deps, (identity) => identity.verify(token)));
  if (!claims) throw notSignedIn();
  const [user] = await findByAuthId(deps.db, { authId: claims.authId });
  if (!user) throw notSignedIn();
  const holder = { userId: user.id, email: user.email, expiresAtMs: claims.expiresAtMs };
  if (state.deletions === deletionsBefore) state.holders.set(token, holder);
  return holder;
}

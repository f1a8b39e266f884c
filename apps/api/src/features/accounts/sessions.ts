import type { Tokens } from '@salon/contract/auth';
import { SECOND_MS } from '@salon/domain/time/duration';
import { eq, lt } from 'drizzle-orm';
import { type ProviderTokens, SESSION_LIFETIME_MS } from '../../adapters/identity/identity.ts';
import { identitySessions } from '../../adapters/identity/schema.ts';
import { sha256 } from '../../base/sha256.ts';
import type { Db } from '../../db/database.ts';
import { transact } from '../../db/transact.ts';
import type { Deps } from '../../runtime/deps.ts';
import { accessTokenHash, notSignedIn, SIGNED_OUT } from './authenticate.ts';
import { askProvider } from './provider.ts';
import { dropPushToken } from './push-token.ts';
import { accessTokens, sessions, type User, users } from './schema.ts';

interface Grant {
  user: Pick<User, 'id' | 'email'>;
  tokens: ProviderTokens;
  /** The refresh token that the session has had so far. A provider may replace it at each use. */
  presented: string;
  /** For a session that is not on record yet. */
  roleEpoch: number;
}

/** Records the provider's tokens under their session, and words them for the client. */
export async function grantTokens(
  tx: Db,
  { user: { id, email }, tokens, presented, roleEpoch }: Grant,
  nowMs: number,
): Promise<Tokens> {
  const { accessToken, refreshToken, expiresAtMs } = tokens;
  const [session] = await tx
    .insert(sessions)
    .values({ userId: id, refreshTokenHash: sha256(presented), roleEpoch, usedAt: nowMs })
    .onConflictDoUpdate({
      target: sessions.refreshTokenHash,
      set: { usedAt: nowMs, refreshTokenHash: sha256(refreshToken) },
    })
    .returning();
  if (!session || session.endedAt !== null) throw notSignedIn();
  await tx
    .insert(accessTokens)
    .values({ hash: accessTokenHash(accessToken), sessionId: session.id, expiresAt: expiresAtMs })
    .onConflictDoNothing();
  const expiresIn = Math.floor((expiresAtMs - nowMs) / SECOND_MS);
  return { accessToken, refreshToken, expiresIn, user: { id, email } };
}

export async function renewSession(deps: Deps, presented: string | undefined): Promise<Tokens> {
  const tokens = presented && (await askProvider(deps, (identity) => identity.refresh(presented)));
  if (!tokens) throw notSignedIn();
  return deps.database.transaction(async (tx) => {
    const [user] = await tx.select().from(users).where(eq(users.authId, tokens.authId)).for('key share');
    if (!user) throw notSignedIn();
    // A session that only the provider knows of may be older than any removal of a role.
    return grantTokens(tx, { user, tokens, presented, roleEpoch: 0 }, deps.clock.now());
  });
}

/** Its access tokens and its browser's alerts stop with it. */
export function closeSession(deps: Deps, refreshToken: string): Promise<void> {
  return transact(deps, async (tx, announce) => {
    const [ended] = await tx
      .update(sessions)
      .set({ endedAt: deps.clock.now() })
      .where(eq(sessions.refreshTokenHash, sha256(refreshToken)))
      .returning();
    if (ended) announce(SIGNED_OUT, ended.userId);
  });
}

/** Safe to repeat. Our own records go first, so access and pushes stop even while the provider is down. */
export async function endSession(
  deps: Deps,
  { refreshToken, pushToken }: { refreshToken?: string; pushToken?: string },
): Promise<void> {
  if (pushToken) await dropPushToken(deps.db, eq(users.pushToken, pushToken));
  if (!refreshToken) return;
  await closeSession(deps, refreshToken);
  await askProvider(deps, (identity) => identity.revoke(refreshToken));
}

export async function forgetOldSessions({ db, clock }: Deps): Promise<void> {
  const nowMs = clock.now();
  await db.delete(accessTokens).where(lt(accessTokens.expiresAt, nowMs));
  await db.delete(sessions).where(lt(sessions.usedAt, nowMs - SESSION_LIFETIME_MS));
  await db.delete(identitySessions).where(lt(identitySessions.expiresAt, nowMs));
}

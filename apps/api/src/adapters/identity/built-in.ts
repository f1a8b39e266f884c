import { randomBytes, randomInt } from 'node:crypto';
import { CODE_DIGITS } from '@salon/contract/auth';
import { and, eq, gt } from 'drizzle-orm';
import { sha256 } from '../../base/sha256.ts';
import type { Db } from '../../db/database.ts';
import type { Mailer } from '../mail/mail.ts';
import { type Identity, SESSION_LIFETIME_MS } from './identity.ts';
import { identityAccounts, identitySessions } from './schema.ts';
import { loadSigningKey, type SigningKey } from './signing-key.ts';
import { verifyToken } from './verify-token.ts';

/** Email codes for a chain with no FusionAuth. A refresh token is reusable, so a lost reply ends no session. */
export function builtInIdentity(db: Db, mailer: Mailer, now: () => number): Identity {
  let key: SigningKey | undefined;
  async function signingKey(): Promise<SigningKey> {
    key ??= await loadSigningKey(db);
    return key;
  }

  return {
    newCode: async () => ({ code: String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0') }),

    async signIn(email) {
      const [account] = await db
        .insert(identityAccounts)
        .values({ email })
        .onConflictDoUpdate({ target: identityAccounts.email, set: { email } })
        .returning();
      if (!account) return null;
      const refreshToken = randomBytes(32).toString('base64url');
      await db.insert(identitySessions).values({
        refreshTokenHash: sha256(refreshToken),
        accountId: account.id,
        expiresAt: now() + SESSION_LIFETIME_MS,
      });
      return { ...(await (await signingKey()).sign(account.id, now())), refreshToken };
    },

    async refresh(refreshToken) {
      const { refreshTokenHash, expiresAt } = identitySessions;
      const [session] = await db
        .update(identitySessions)
        .set({ expiresAt: now() + SESSION_LIFETIME_MS })
        .where(and(eq(refreshTokenHash, sha256(refreshToken)), gt(expiresAt, now())))
        .returning();
      return session
        ? { ...(await (await signingKey()).sign(session.accountId, now())), refreshToken }
        : null;
    },

    async revoke(refreshToken) {
      await db.delete(identitySessions).where(eq(identitySessions.refreshTokenHash, sha256(refreshToken)));
    },

    verify: async (accessToken) => verifyToken(accessToken, (await signingKey()).rules, now()),

    async deleteAccount(authId) {
      await db.delete(identityAccounts).where(eq(identityAccounts.id, authId));
    },

    check: () => mailer.check(),
  };
}

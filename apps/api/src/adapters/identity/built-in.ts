import { randomBytes, randomInt } from 'node:crypto';
import { CODE_DIGITS } from '@salon/contract/auth';
import type { Language } from '@salon/domain/people/profile';
import { DAY_MS } from '@salon/domain/time/duration';
import { and, eq, gt } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { identityAccounts, identitySessions } from '../../features/accounts/schema.ts';
import { sha256 } from '../../runtime/sha256.ts';
import type { Mailer } from '../mail/mail.ts';
import { CODE_LIFETIME_MINUTES, type Identity } from './identity.ts';
import { loadSigningKey, type SigningKey } from './signing-key.ts';
import { verifyToken } from './verify-token.ts';

/** Counted from the last use. Customers come back every few months, and should still be signed in. */
const SESSION_LIFETIME_MS = 400 * DAY_MS;

const CODE_MAIL: Record<Language, (code: string) => { subject: string; text: string }> = {
  en: (code) => ({
    subject: `${code} is your sign-in code`,
    text: `Your sign-in code is ${code}.\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this mail.`,
  }),
  ja: (code) => ({
    subject: `ログインコード ${code}`,
    text: `ログインコードは ${code} です。\n\n${CODE_LIFETIME_MINUTES}分以内に1回だけ使えます。お心当たりがない場合は、このメールを破棄してください。`,
  }),
};

/** Email codes for a chain with no FusionAuth. A refresh token is reusable, so a lost reply ends no session. */
export function builtInIdentity(db: Db, mailer: Mailer, now: () => number): Identity {
  let key: SigningKey | undefined;
  async function signingKey(): Promise<SigningKey> {
    key ??= await loadSigningKey(db);
    return key;
  }

  return {
    async sendCode(email, language) {
      const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
      await mailer.send({ to: email, code, ...CODE_MAIL[language](code) });
      return sha256(`${email} ${code}`);
    },

    async redeemCode({ email, secret, code }) {
      if (sha256(`${email} ${code}`) !== secret) return null;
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

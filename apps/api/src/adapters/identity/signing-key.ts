import { randomUUID } from 'node:crypto';
import { HOUR_MS, SECOND_MS } from '@salon/domain/time/duration';
import { eq } from 'drizzle-orm';
import { createLocalJWKSet, exportJWK, generateKeyPair, importJWK, SignJWT } from 'jose';
import type { Db } from '../../db/database.ts';
import type { Claims } from './identity.ts';
import { identityKeys } from './schema.ts';
import type { TokenRules } from './verify-token.ts';

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;
const KID = '1';
const RULES = { algorithm: 'ES256', issuer: 'salon', audience: 'salon-api' };

export interface SigningKey {
  rules: TokenRules;
  sign(authId: string, nowMs: number): Promise<Claims & { accessToken: string }>;
}

/** The first process to ask makes the key. It is in the database, so tokens outlive a restart and suit every process. */
export async function loadSigningKey(db: Db): Promise<SigningKey> {
  const fresh = await generateKeyPair(RULES.algorithm, { extractable: true });
  await db
    .insert(identityKeys)
    .values({ kid: KID, privateJwk: await exportJWK(fresh.privateKey) })
    .onConflictDoNothing();
  const [stored] = await db.select().from(identityKeys).where(eq(identityKeys.kid, KID));
  if (!stored) throw new Error('The signing key is missing');
  const { kty, crv, x, y } = stored.privateJwk;
  const privateKey = await importJWK(stored.privateJwk, RULES.algorithm);

  return {
    rules: { ...RULES, keys: createLocalJWKSet({ keys: [{ kid: KID, kty, crv, x, y }] }) },
    async sign(authId, nowMs) {
      const iat = Math.floor(nowMs / SECOND_MS);
      const exp = iat + ACCESS_TOKEN_LIFETIME_MS / SECOND_MS;
      const accessToken = await new SignJWT({ sub: authId, iss: RULES.issuer, aud: RULES.audience, iat, exp })
        .setProtectedHeader({ alg: RULES.algorithm, kid: KID })
        .setJti(randomUUID())
        .sign(privateKey);
      return { authId, accessToken, expiresAtMs: exp * SECOND_MS };
    },
  };
}

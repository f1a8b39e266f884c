import { SECOND_MS } from '@salon/domain/time/duration';
import { errors, type JWTPayload, type JWTVerifyGetKey, jwtVerify } from 'jose';
import type { Claims } from './identity.ts';

export interface TokenRules {
  algorithm: string;
  issuer: string;
  audience: string;
  keys: JWTVerifyGetKey;
  accepts?: (payload: JWTPayload) => boolean;
}

/** Null for a bad token. Keys that cannot be fetched throw instead, because an outage must sign nobody out. */
export async function verifyToken(token: string, rules: TokenRules, nowMs: number): Promise<Claims | null> {
  let outage: unknown;
  const keys: JWTVerifyGetKey = async (header, input) => {
    try {
      return await rules.keys(header, input);
    } catch (error) {
      const unknownKey =
        error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys;
      if (!unknownKey) outage = error;
      throw error;
    }
  };
  const verified = await jwtVerify(token, keys, {
    algorithms: [rules.algorithm],
    issuer: rules.issuer,
    audience: rules.audience,
    currentDate: new Date(nowMs),
  }).catch(() => null);
  if (outage) throw outage;

  const payload = verified?.payload;
  if (!payload?.sub || !payload.exp || rules.accepts?.(payload) === false) return null;
  return { authId: payload.sub, expiresAtMs: payload.exp * SECOND_MS };
}

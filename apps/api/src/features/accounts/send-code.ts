import { randomUUID } from 'node:crypto';
import { Refusal } from '@salon/contract/errors';
import type { Language } from '@salon/domain/people/profile';
import { HOUR_MS, SECOND_MS } from '@salon/domain/time/duration';
import { and, eq, gt, lt } from 'drizzle-orm';
import { type RateLimit, spend } from '../../db/rate-limit.ts';
import { lockUntilCommit } from '../../db/raw.ts';
import type { Deps } from '../../runtime/deps.ts';
import { askProvider } from './provider.ts';
import { challenges, identitySessions } from './schema.ts';

const CODES_PER_ADDRESS = { hits: 5, windowMs: HOUR_MS };

/** Wide enough for a mobile carrier, which puts many customers behind one address. */
export const CODES_PER_CLIENT: RateLimit = { name: 'codes-per-client', hits: 5_000, windowMs: HOUR_MS };

interface CodeRequest {
  email: string;
  language: Language;
  clientAddress: string;
}

function openChallenge({ database, clock }: Deps, { email, language }: CodeRequest): Promise<string> {
  return database.transaction(async (tx) => {
    await lockUntilCommit(tx, `sign-in ${email}`);
    const windowStartMs = clock.now() - CODES_PER_ADDRESS.windowMs;
    const recent = await tx
      .select({ createdAt: challenges.createdAt })
      .from(challenges)
      .where(and(eq(challenges.email, email), gt(challenges.createdAt, windowStartMs)));
    if (recent.length >= CODES_PER_ADDRESS.hits) {
      const oldestMs = Math.min(...recent.map(({ createdAt }) => createdAt));
      throw new Refusal('rate_limited', `An address may ask for ${CODES_PER_ADDRESS.hits} codes an hour`, {
        retryAfterSeconds: Math.ceil((oldestMs - windowStartMs) / SECOND_MS),
      });
    }
    const id = randomUUID();
    await tx.insert(challenges).values({ id, email, language, createdAt: clock.now() });
    return id;
  });
}

/** Never looks at whether the address has an account. */
export async function sendCode(deps: Deps, request: CodeRequest): Promise<{ challengeId: string }> {
  const { db, clock } = deps;
  await spend(db, CODES_PER_CLIENT, request.clientAddress, clock.now());
  const challengeId = await openChallenge(deps, request);
  const thisChallenge = eq(challenges.id, challengeId);
  try {
    const secret = await askProvider(deps, (identity) => identity.sendCode(request.email, request.language));
    await db.update(challenges).set({ secret }).where(thisChallenge);
    return { challengeId };
  } catch (error) {
    // Tries during an outage must not lock the customer out once it is over.
    await db.delete(challenges).where(thisChallenge);
    throw error;
  }
}

export async function forgetOldSignIns({ db, clock }: Deps): Promise<void> {
  await db.delete(challenges).where(lt(challenges.createdAt, clock.now() - CODES_PER_ADDRESS.windowMs));
  await db.delete(identitySessions).where(lt(identitySessions.expiresAt, clock.now()));
}

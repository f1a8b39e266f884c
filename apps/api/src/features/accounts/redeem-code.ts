import type { Tokens } from '@salon/contract/auth';
import { Refusal } from '@salon/contract/errors';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { and, eq, gt, isNotNull, lt, sql } from 'drizzle-orm';
import { CODE_LIFETIME_MINUTES } from '../../adapters/identity/identity.ts';
import { lockUntilCommit } from '../../db/raw.ts';
import type { Deps } from '../../runtime/deps.ts';
import { findByAuthId } from './authenticate.ts';
import { finishErasureOf } from './erasures.ts';
import { askProvider } from './provider.ts';
import { challenges, users } from './schema.ts';
import { tokensReply } from './sessions.ts';

const MAX_GUESSES = 5;

function wrongCode(): Refusal {
  return new Refusal('unauthenticated', 'The code is wrong, used or expired');
}

/** Exchanges a mailed code for tokens. The first sign-in of an address makes its account. */
export async function redeemCode(deps: Deps, challengeId: string, typed: string): Promise<Tokens> {
  const { db, database, clock } = deps;
  const unused = and(eq(challenges.id, challengeId), isNotNull(challenges.secret));
  const alive = gt(challenges.createdAt, clock.now() - CODE_LIFETIME_MINUTES * MINUTE_MS);

  // The guess is counted before it is checked, so guesses that arrive at once get no more tries.
  const [challenge] = await db
    .update(challenges)
    .set({ guesses: sql`${challenges.guesses} + 1` })
    .where(and(unused, alive, lt(challenges.guesses, MAX_GUESSES)))
    .returning();
  const code = typed.normalize('NFKC').replace(/[\s-]/g, '');
  const tokens = await askProvider(deps, async (identity) =>
    challenge?.secret
      ? identity.redeemCode({ email: challenge.email, secret: challenge.secret, code })
      : null,
  ).catch(async (error: unknown) => {
    if (challenge)
      await db
        .update(challenges)
        .set({ guesses: sql`${challenges.guesses} - 1` })
        .where(unused);
    throw error;
  });
  if (!challenge || !tokens) throw wrongCode();

  // Going on would bring a deleted account's old tokens back to life. The next code starts afresh.
  if (await finishErasureOf(deps, tokens.authId)) throw wrongCode();

  const { email, language } = challenge;
  const { authId } = tokens;
  const user = await database.transaction(async (tx) => {
    await lockUntilCommit(tx, `sign-in ${email}`);
    const [used] = await tx.update(challenges).set({ secret: null }).where(unused).returning();
    if (!used) return undefined;
    const [known] = await findByAuthId(tx, { authId });
    if (known) return known;
    // An address keeps its account when the chain moves to the other provider.
    const [made] = await tx
      .insert(users)
      .values({ authId, email, language })
      .onConflictDoUpdate({ target: users.email, set: { authId } })
      .returning({ id: users.id, email: users.email });
    return made;
  });
  if (!user) throw wrongCode();
  return tokensReply(tokens, user, clock.now());
}

import type { CodeRefusal, Tokens } from '@salon/contract/auth';
import { Refusal } from '@salon/contract/errors';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { and, eq, gt, inArray, isNotNull, sql } from 'drizzle-orm';
import { CODE_LIFETIME_MINUTES } from '../../adapters/identity/identity.ts';
import type { Db } from '../../db/database.ts';
import { lockUntilCommit } from '../../db/raw.ts';
import type { Deps } from '../../runtime/deps.ts';
import { finishErasureOf } from './erasures.ts';
import { askProvider } from './provider.ts';
import { challenges, type User, users } from './schema.ts';
import { codeHash } from './send-code.ts';
import { grantTokens } from './sessions.ts';

const MAX_GUESSES = 5;

/** Below every account's epoch, so that a code which is written down somewhere never opens the console. */
const NEVER_AN_OPERATOR = -1;

const MESSAGES: Record<CodeRefusal, string> = {
  code_wrong: 'The code is wrong',
  too_many_guesses: `The code was typed wrong ${MAX_GUESSES} times. Ask for a new one`,
  code_expired: 'The code is used or expired. Ask for a new one',
};

type Challenge = typeof challenges.$inferSelect;

function refusal(reason: CodeRefusal): Refusal {
  return new Refusal('unauthenticated', MESSAGES[reason], { reason });
}

/** A wrong guess counts against each code that it was compared with. The lock gives guesses that arrive at once no more tries. */
async function guess(tx: Db, ids: string[], code: string, nowMs: number): Promise<Challenge | CodeRefusal> {
  const unexpired = gt(challenges.createdAt, nowMs - CODE_LIFETIME_MINUTES * MINUTE_MS);
  const unused = await tx
    .select()
    .from(challenges)
    .where(and(inArray(challenges.id, ids), isNotNull(challenges.secret), unexpired))
    .orderBy(challenges.id)
    .for('update');
  if (unused.length === 0) return 'code_expired';
  const alive = unused.filter(({ guesses }) => guesses < MAX_GUESSES);
  const right = alive.find(({ email, secret }) => codeHash(email, code) === secret);
  if (right) return right;
  await tx
    .update(challenges)
    .set({ guesses: sql`${challenges.guesses} + 1` })
    .where(
      inArray(
        challenges.id,
        alive.map(({ id }) => id),
      ),
    );
  return alive.some(({ guesses }) => guesses + 1 < MAX_GUESSES) ? 'code_wrong' : 'too_many_guesses';
}

async function accountFor(tx: Db, { email, mailbox, language }: Challenge, authId: string): Promise<User> {
  const [known] = await tx.select().from(users).where(eq(users.authId, authId));
  if (known) return known;
  const [sibling] = await tx.select().from(users).where(eq(users.mailbox, mailbox)).limit(1);
  // An address keeps its account when the chain moves to the other provider.
  const [made] = await tx
    .insert(users)
    .values({ authId, email, mailbox, personKey: sibling?.personKey, language })
    .onConflictDoUpdate({ target: users.email, set: { authId } })
    .returning();
  return made as User;
}

/** Exchanges the code of any of a device's challenges for tokens. The first sign-in of an address makes its account. */
export async function redeemCode(deps: Deps, challengeIds: string[], typed: string): Promise<Tokens> {
  const { database, clock, config } = deps;
  const code = typed.normalize('NFKC').replace(/[\s-]/g, '');
  const challenge = await database.transaction((tx) => guess(tx, challengeIds, code, clock.now()));
  const tokens = await askProvider(deps, async (identity) =>
    typeof challenge === 'string' ? null : identity.signIn(challenge.email, challenge.language),
  );
  if (typeof challenge === 'string') throw refusal(challenge);
  if (!tokens) throw new Refusal('unauthenticated', 'The sign-in provider has locked this account');
  // Going on would bring a deleted account's old tokens back to life. The next code starts afresh.
  if (await finishErasureOf(deps, tokens.authId)) throw refusal('code_expired');

  return database.transaction(async (tx) => {
    await lockUntilCommit(tx, `sign-in ${challenge.mailbox}`);
    const used = await tx
      .update(challenges)
      .set({ secret: null })
      .where(and(inArray(challenges.id, challengeIds), isNotNull(challenges.secret)))
      .returning();
    if (!used.some(({ id }) => id === challenge.id)) throw refusal('code_expired');
    const user = await accountFor(tx, challenge, tokens.authId);
    const roleEpoch = user.email === config.reviewSignIn?.email ? NEVER_AN_OPERATOR : user.roleEpoch;
    return grantTokens(tx, { user, tokens, presented: tokens.refreshToken, roleEpoch }, clock.now());
  });
}

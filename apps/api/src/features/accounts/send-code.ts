import { randomUUID } from 'node:crypto';
import { Refusal } from '@salon/contract/errors';
import { mailboxOf } from '@salon/domain/people/mailbox';
import type { Language } from '@salon/domain/people/profile';
import { HOUR_MS, SECOND_MS } from '@salon/domain/time/duration';
import { and, count, eq, gt, lt, min } from 'drizzle-orm';
import type { Identity } from '../../adapters/identity/identity.ts';
import { sha256 } from '../../base/sha256.ts';
import { lockUntilCommit } from '../../db/raw.ts';
import type { Deps } from '../../runtime/deps.ts';
import { sendMailPatiently } from '../mail/send-mail.ts';
import { CODE_MAIL } from './code-mail.ts';
import { eraseUnlessUsed } from './erasures.ts';
import { askProvider } from './provider.ts';
import { challenges } from './schema.ts';

/** A stranger who uses up the first leaves the owner the second. The third suits a carrier's shared address. */
const CODES_AN_HOUR = { mailboxFromClient: 5, mailbox: 20, client: 5_000 };

interface CodeRequest {
  email: string;
  language: Language;
  clientAddress: string;
}

export function codeHash(email: string, code: string): string {
  return sha256(`${email} ${code}`);
}

/** The challenges are the count, so a refused request uses nothing up. */
function openChallenge(
  { database, clock }: Deps,
  { email, language, clientAddress }: CodeRequest,
): Promise<string> {
  const [mailbox, client] = [mailboxOf(email), sha256(clientAddress)];
  const [forMailbox, fromClient] = [eq(challenges.mailbox, mailbox), eq(challenges.client, client)];
  const limits = [
    [and(forMailbox, fromClient), CODES_AN_HOUR.mailboxFromClient],
    [forMailbox, CODES_AN_HOUR.mailbox],
    [fromClient, CODES_AN_HOUR.client],
  ] as const;
  return database.transaction(async (tx) => {
    await lockUntilCommit(tx, `sign-in ${mailbox}`);
    const windowStartMs = clock.now() - HOUR_MS;
    for (const [counted, limit] of limits) {
      const [recent] = await tx
        .select({ codes: count(), oldestMs: min(challenges.createdAt) })
        .from(challenges)
        .where(and(counted, gt(challenges.createdAt, windowStartMs)));
      if (recent?.oldestMs && recent.codes >= limit)
        throw new Refusal('rate_limited', `${limit} codes were asked for within an hour`, {
          retryAfterSeconds: Math.ceil((recent.oldestMs - windowStartMs) / SECOND_MS),
        });
    }
    const id = randomUUID();
    await tx.insert(challenges).values({ id, email, mailbox, client, language, createdAt: clock.now() });
    return id;
  });
}

async function mailCode(deps: Deps, identity: Identity, { email, language }: CodeRequest): Promise<string> {
  const review = deps.config.reviewSignIn;
  if (email === review?.email) return review.code;
  const { code, mail } = await identity.newCode(email, language, (authId) => eraseUnlessUsed(deps, authId));
  await (mail?.() ?? sendMailPatiently(deps, { to: email, language, code, ...CODE_MAIL[language](code) }));
  return code;
}

/** Never looks at whether the address has an account. */
export async function sendCode(deps: Deps, request: CodeRequest): Promise<{ challengeId: string }> {
  const { db } = deps;
  const challengeId = await openChallenge(deps, request);
  const thisChallenge = eq(challenges.id, challengeId);
  try {
    const code = await askProvider(deps, (identity) => mailCode(deps, identity, request));
    await db
      .update(challenges)
      .set({ secret: codeHash(request.email, code) })
      .where(thisChallenge);
    return { challengeId };
  } catch (error) {
    // Tries during an outage must not lock the customer out once it is over.
    await db.delete(challenges).where(thisChallenge);
    throw error;
  }
}

export async function forgetOldCodes({ db, clock }: Deps): Promise<void> {
  await db.delete(challenges).where(lt(challenges.createdAt, clock.now() - HOUR_MS));
}

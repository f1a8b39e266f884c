import type { Reply } from '@salon/contract/endpoint';
import type { exportMe } from '@salon/contract/me';
import { iso } from '@salon/domain/time/dates';
import { eq } from 'drizzle-orm';
import { transact } from '../../db/transact.ts';
import type { PersonalData } from '../../http/feature.ts';
import type { Deps } from '../../runtime/deps.ts';
import { notSignedIn, SIGNED_OUT } from './authenticate.ts';
import { type Erasure, tryErasure } from './erasures.ts';
import { readProfile } from './profile.ts';
import { challenges, erasures, users } from './schema.ts';

export async function exportAccount(
  { db, clock }: Deps,
  shares: readonly PersonalData[],
  userId: string,
): Promise<Reply<typeof exportMe>> {
  const nowMs = clock.now();
  const profile = await readProfile(db, userId);
  const parts = await Promise.all(shares.map((share) => share.export(db, userId, nowMs)));
  return Object.assign(
    { format: 'salon-personal-data', version: 1, exportedAt: iso(nowMs), profile },
    ...parts,
  );
}

/** Our own records go at once. What the outside services hold is noted in the same transaction, and retried until done. */
export async function deleteAccount(
  deps: Deps,
  shares: readonly PersonalData[],
  userId: string,
): Promise<void> {
  const outside = await transact(deps, async (tx, announce) => {
    for (const share of shares) await share.lockFirst?.(tx, userId, deps.clock.now());
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user) throw notSignedIn();
    for (const share of shares) await share.erase?.(tx, userId, announce, deps);
    await tx.delete(challenges).where(eq(challenges.email, user.email));
    await tx.delete(users).where(eq(users.id, userId));
    announce(SIGNED_OUT, userId);

    const due: Erasure[] = [{ service: 'identity', subject: user.authId }];
    if (deps.adapters.push) due.push({ service: 'push', subject: userId });
    await tx
      .insert(erasures)
      .values(due)
      .onConflictDoUpdate({ target: [erasures.service, erasures.subject], set: { graceUntil: null } });
    return due;
  });
  await Promise.all(outside.map((erasure) => tryErasure(deps, erasure)));
}

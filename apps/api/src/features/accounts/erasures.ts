import { HOUR_MS } from '@salon/domain/time/duration';
import { and, eq, exists, isNotNull, isNull, lte, or, type SQL, sql } from 'drizzle-orm';
import type { Deps } from '../../runtime/deps.ts';
import { erasures, users } from './schema.ts';

export type Erasure = Pick<typeof erasures.$inferSelect, 'service' | 'subject'>;

/** More than the addresses for which one client may ask for codes between two runs. */
const ERASURES_A_RUN = 500;
const AT_ONCE = 50;

function matching({ service, subject }: Erasure): SQL | undefined {
  return and(eq(erasures.service, service), eq(erasures.subject, subject));
}

/** Asks the service to forget the subject. If it cannot, the row stays for the next try. */
export async function tryErasure({ db, adapters, log }: Deps, erasure: Erasure): Promise<void> {
  try {
    if (erasure.service === 'identity') await adapters.identity?.deleteAccount(erasure.subject);
    else await adapters.push?.deleteProfile(erasure.subject);
    if (adapters[erasure.service]) await db.delete(erasures).where(matching(erasure));
  } catch (err) {
    log.warn({ err, service: erasure.service }, 'erasure put off');
  }
}

/** Whether this sign-in account belongs to a deleted customer. If so, it is asked to go now. */
export async function finishErasureOf(deps: Deps, authId: string): Promise<boolean> {
  const [waiting] = await deps.db
    .select()
    .from(erasures)
    .where(and(matching({ service: 'identity', subject: authId }), isNull(erasures.graceUntil)));
  if (waiting) await tryErasure(deps, waiting);
  return waiting !== undefined;
}

/** An account that the provider made only to mail a code goes again, unless its address signs in. */
export async function eraseUnlessUsed({ db, clock }: Deps, authId: string): Promise<void> {
  await db
    .insert(erasures)
    .values({ service: 'identity', subject: authId, graceUntil: clock.now() + HOUR_MS });
}

export async function retryErasures(deps: Deps): Promise<void> {
  const { db, clock } = deps;
  const signedIn = exists(db.select({ id: users.id }).from(users).where(eq(users.authId, erasures.subject)));
  await db.delete(erasures).where(and(isNotNull(erasures.graceUntil), signedIn));
  const waiting = await db
    .select()
    .from(erasures)
    .where(or(isNull(erasures.graceUntil), lte(erasures.graceUntil, clock.now())))
    .orderBy(sql`random()`)
    .limit(ERASURES_A_RUN);
  for (let from = 0; from < waiting.length; from += AT_ONCE)
    await Promise.all(waiting.slice(from, from + AT_ONCE).map((erasure) => tryErasure(deps, erasure)));
}

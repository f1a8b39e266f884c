import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { Deps } from '../../runtime/deps.ts';
import { erasures } from './schema.ts';

export type Erasure = typeof erasures.$inferSelect;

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
    .where(matching({ service: 'identity', subject: authId }));
  if (waiting) await tryErasure(deps, waiting);
  return waiting !== undefined;
}

export async function retryErasures(deps: Deps): Promise<void> {
  const waiting = await deps.db.select().from(erasures).orderBy(sql`random()`).limit(50);
  await Promise.all(waiting.map((erasure) => tryErasure(deps, erasure)));
}

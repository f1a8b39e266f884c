import { iso } from '@salon/domain/time/dates';
import { and, eq, inArray, lte, type SQLWrapper, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import type { Deps } from '../../runtime/deps.ts';
import { users } from '../accounts/schema.ts';
import { pushBroadcasts } from './schema.ts';
import { hasDevice } from './subscriptions.ts';

/** Who a kind of broadcast goes to. */
export interface Audience {
  name: string;
  /** A subquery of account ids. */
  members(db: Db, subject: string): SQLWrapper;
  tag(subject: string): string;
}

/** Writes one row, however large the audience. */
export async function enqueueBroadcast(
  tx: Db,
  audience: Audience,
  broadcast: Omit<typeof pushBroadcasts.$inferInsert, 'audience'>,
): Promise<void> {
  await tx.insert(pushBroadcasts).values({ ...broadcast, audience: audience.name });
}

/** Turns the audience's due broadcasts into a push for each member. */
export function fanOutBroadcasts(deps: Deps, audience: Audience): Promise<void> {
  const reachable = deps.adapters.push?.needsToken === false ? undefined : hasDevice(deps.db, deps);
  return deps.database.transaction(async (tx) => {
    const due = await tx
      .delete(pushBroadcasts)
      .where(and(eq(pushBroadcasts.audience, audience.name), lte(pushBroadcasts.sendAt, deps.clock.now())))
      .returning();
    // Drizzle's INSERT … SELECT would need every column of the outbox spelled out.
    for (const { subject, wording, route, sendAt } of due)
      await tx.execute(sql`
        insert into push_outbox (user_id, wording, route, tag, bulk, send_at)
        select id, ${JSON.stringify(wording)}::text::jsonb, ${route}::text, ${audience.tag(subject)}::text, true,
          ${iso(sendAt)}::timestamptz
        from users where ${and(inArray(users.id, audience.members(tx, subject)), reachable)}`);
  });
}

import { iso } from '@salon/domain/time/dates';
import { and, eq, isNotNull, lte, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import type { Deps } from '../../runtime/deps.ts';
import { users } from '../accounts/schema.ts';
import { AUDIENCES } from './audiences.ts';
import { pushBroadcasts, pushOutbox, type Wording } from './schema.ts';

export type { Wording };

export interface OutgoingPush {
  userId: string;
  wording: Wording;
  /** The screen of the app that a tap opens. */
  route?: string;
  sendAt: number;
  /** Goes out within a second, ahead of everything else. */
  urgent?: boolean;
  /** After this it is dropped unsent. */
  expiresAt?: number;
}

interface SharedPush {
  wording: Wording;
  route?: string | null;
  sendAt: number;
}

async function insertFor(
  tx: Db,
  recipients: SQL,
  { wording, route = null, sendAt }: SharedPush,
): Promise<void> {
  await tx.execute(sql`
    insert into push_outbox (user_id, route, wording, send_at)
    select id, ${route}::text, ${JSON.stringify(wording)}::text::jsonb, ${iso(sendAt)}::timestamptz
    from (${recipients}) as recipients`);
}

/** Call it in the transaction that makes the push true. It is sent afterwards. */
export async function enqueuePush(tx: Db, push: OutgoingPush): Promise<void> {
  await tx.insert(pushOutbox).values(push);
}

/** The same words for a batch of customers, in one statement. */
export async function enqueuePushes(tx: Db, userIds: readonly string[], push: SharedPush): Promise<void> {
  await insertFor(
    tx,
    sql`select json_array_elements_text(${JSON.stringify(userIds)}::text::json)::uuid as id`,
    push,
  );
}

/** Writes one row, however large the audience. */
export async function enqueueBroadcast(
  tx: Db,
  broadcast: SharedPush & { audience: string; subject: string },
): Promise<void> {
  await tx.insert(pushBroadcasts).values(broadcast);
}

export async function fanOutBroadcasts({ database, clock, adapters: { push } }: Deps): Promise<void> {
  await database.transaction(async (tx) => {
    const due = await tx.delete(pushBroadcasts).where(lte(pushBroadcasts.sendAt, clock.now())).returning();
    if (!push) return;
    for (const { audience, subject, ...shared } of due) {
      const members = AUDIENCES[audience];
      if (!members) throw new Error(`There is no audience "${audience}"`);
      const reachable = sql`
        select id from users where id in (select user_id from (${members(subject)}) as members)
          and (push_token is not null or ${!push.needsToken})`;
      await insertFor(tx, reachable, shared);
    }
  });
}

/** Whether a push would reach this customer's phone. */
export async function canPushReach(db: Db, deps: Deps, userId: string): Promise<boolean> {
  if (!deps.adapters.push) return false;
  return (await db.$count(users, and(eq(users.id, userId), isNotNull(users.pushToken)))) > 0;
}

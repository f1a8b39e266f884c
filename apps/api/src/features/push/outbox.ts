import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { builtOnce } from '../../db/typed-statements.ts';
import type { PlainMail } from '../mail/send-mail.ts';
import { pushOutbox, type Wording } from './schema.ts';

// Call these in the transaction that makes the message true. It is sent afterwards.

export { canPushReach } from './subscriptions.ts';
export type { Wording };

export interface OutgoingPush {
  /** It goes to this account's phone and browsers. */
  userId?: string | null;
  /** It goes to the browsers that are subscribed to this place. */
  barcode?: string;
  wording: Wording;
  /** The screen that a tap opens. */
  route?: string;
  /** One of `alertTag`. */
  tag?: string;
  sendAt: number;
  /** Goes out within a second, at night too, and wakes a sleeping phone. */
  urgent?: boolean;
  /** After this it is dropped unsent. */
  expiresAt?: number;
  browsersOnly?: boolean;
}

const insertPush = builtOnce((db, row: typeof pushOutbox.$inferInsert) => db.insert(pushOutbox).values(row));

const deleteTagged = builtOnce((db, { tag }: { tag: string }) =>
  db.delete(pushOutbox).where(eq(pushOutbox.tag, tag)),
);

const deleteOfAccount = builtOnce((db, { tag, userId }: { tag: string; userId?: string | null }) =>
  db
    .delete(pushOutbox)
    .where(and(eq(pushOutbox.tag, tag), userId ? eq(pushOutbox.userId, userId) : isNull(pushOutbox.userId))),
);

/** It replaces a pending push to the same account with the same tag. */
export async function enqueuePush(tx: Db, { urgent, ...push }: OutgoingPush): Promise<void> {
  const { tag, userId } = push;
  if (tag) await deleteOfAccount(tx, { tag, userId });
  await insertPush(tx, { ...push, lane: urgent ? 'urgent' : 'ordinary' });
}

export async function withdrawPush(tx: Db, tag: string): Promise<void> {
  await deleteTagged(tx, { tag });
}

/** The same push for each customer, with a mail for when it reaches none of their devices. */
export async function enqueuePushesOrMail(
  tx: Db,
  push: Pick<OutgoingPush, 'wording' | 'route' | 'sendAt'>,
  recipients: readonly { userId: string; tag: string; mail: PlainMail }[],
): Promise<void> {
  if (recipients.length > 0)
    await tx.insert(pushOutbox).values(recipients.map((own) => ({ ...push, ...own })));
}

/** With `userId`, it is dropped if that account is deleted first. */
export async function enqueueMail(
  tx: Db,
  { userId, ...mail }: PlainMail & { userId?: string },
  sendAt: number,
): Promise<void> {
  await tx.insert(pushOutbox).values({ lane: 'mail', userId, mail, sendAt });
}

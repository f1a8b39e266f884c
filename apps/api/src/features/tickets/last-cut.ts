import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { builtOnce } from '../../db/typed-statements.ts';
import type { Deps } from '../../runtime/deps.ts';
import { recordCut } from '../accounts/record-cut.ts';
import type { User } from '../accounts/schema.ts';
import { stores } from '../stores/schema.ts';
import { type TicketRow, tickets } from './schema.ts';

// Both take the customer's locked row, and the ticket once it is written.

const selectLastStore = builtOnce((db, { userId }: { userId: string }) =>
  db
    .select({ code: stores.code })
    .from(tickets)
    .innerJoin(stores, eq(stores.id, tickets.storeId))
    .where(and(eq(tickets.userId, userId), isNull(tickets.withdrawnAt)))
    .orderBy(desc(tickets.scannedAt))
    .limit(1),
);

async function lastStoreOf(tx: Db, userId: string): Promise<string | null> {
  const [latest] = await selectLastStore(tx, { userId });
  return latest?.code ?? null;
}

/** The ticket's cut becomes the customer's last, unless it was a child's, or was heard of after a later one. */
export async function countCut(tx: Db, deps: Deps, user: User, ticket: TicketRow): Promise<void> {
  const { lastCutAt: known } = user;
  const overtaken = known !== null && known > ticket.scannedAt && known <= deps.clock.now();
  const isLast = !ticket.childAgeBand && !overtaken;
  if (isLast && ticket.previousCutAt !== known)
    await tx.update(tickets).set({ previousCutAt: known }).where(eq(tickets.id, ticket.id));
  const lastVisitedStore = await lastStoreOf(tx, user.id);
  await recordCut(tx, deps, user, { lastVisitedStore, lastCutAt: isLast ? ticket.scannedAt : known });
}

/** The ticket turned out to be no cut of the customer's own, so the one before it is their last again. */
export async function discountCut(tx: Db, deps: Deps, user: User, ticket: TicketRow): Promise<void> {
  const { scannedAt, previousCutAt, childAgeBand } = ticket;
  if (!childAgeBand)
    await tx
      .update(tickets)
      .set({ previousCutAt })
      .where(and(eq(tickets.userId, user.id), eq(tickets.previousCutAt, scannedAt)));
  const wasLast = !childAgeBand && user.lastCutAt === scannedAt;
  const lastVisitedStore = await lastStoreOf(tx, user.id);
  await recordCut(tx, deps, user, { lastVisitedStore, lastCutAt: wasLast ? previousCutAt : user.lastCutAt });
}

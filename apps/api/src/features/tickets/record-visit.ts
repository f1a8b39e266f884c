import type { ChildAgeBand } from '@salon/domain/people/profile';
import { localDate } from '@salon/domain/time/calendar';
import { iso } from '@salon/domain/time/dates';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import type { Deps } from '../../runtime/deps.ts';
import { users } from '../accounts/schema.ts';
import { recordCut } from '../reminders/record-cut.ts';
import { insertTicket, lockCustomer } from './queries.ts';
import { tickets, usedBarcodes } from './schema.ts';

export interface Visit {
  userId: string;
  storeId: string;
  /** Normalised. */
  barcode: string;
  /** Null for the customer's own cut. */
  childAgeBand: ChildAgeBand | null;
}

type Recorded =
  { ticketId: string } | { refused: 'unauthenticated' | 'ticket_already_used' | 'daily_limit_reached' };

/** The one way that a ticket comes to be. A refusal has written nothing. */
export async function recordVisit(
  tx: Db,
  deps: Deps,
  visit: Visit & { issued: boolean },
  nowMs: number,
): Promise<Recorded> {
  if ((await lockCustomer(tx, visit)).length === 0) return { refused: 'unauthenticated' };
  const [ticket] = await insertTicket(tx, {
    ...visit,
    now: iso(nowMs),
    day: localDate(nowMs, deps.config.timeZone),
  });
  if (!ticket?.id) return { refused: ticket?.capped ? 'daily_limit_reached' : 'ticket_already_used' };
  if (!visit.childAgeBand) await recordCut(tx, deps, visit.userId, nowMs);
  return { ticketId: ticket.id };
}

/** A cut that starts from a check-in needs no scan. False at the daily cap, or if its barcode was used already. */
export async function recordStartedCut(tx: Db, deps: Deps, visit: Visit): Promise<boolean> {
  return 'ticketId' in (await recordVisit(tx, deps, { ...visit, issued: true }, deps.clock.now()));
}

/** For a counter's undo. A ticket that has earned its stamp stays. */
export async function withdrawStartedCut(
  tx: Db,
  deps: Deps,
  { userId, barcode }: Pick<Visit, 'userId' | 'barcode'>,
): Promise<void> {
  const [user] = await tx
    .select({ lastCutAt: users.lastCutAt })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  const [ticket] = await tx
    .delete(tickets)
    .where(and(eq(tickets.userId, userId), eq(tickets.barcode, barcode), isNull(tickets.answeredAt)))
    .returning();
  if (!ticket) return;
  await tx.delete(usedBarcodes).where(eq(usedBarcodes.barcode, barcode));
  if (!ticket.childAgeBand && user?.lastCutAt === ticket.scannedAt)
    await recordCut(tx, deps, userId, ticket.previousCutAt);
}

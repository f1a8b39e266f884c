import { and, eq, inArray, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import type { Deps } from '../../runtime/deps.ts';
import { lockPerson } from '../accounts/person.ts';
import { isAtDailyCap } from './daily-cap.ts';
import { countCut, discountCut } from './last-cut.ts';
import { type TicketRow, tickets } from './schema.ts';
import { cancelSurveyAlert, scheduleSurveyAlert } from './survey-alert.ts';

const standing = and(isNull(tickets.answeredAt), isNull(tickets.withdrawnAt));
const withdrawn = and(isNull(tickets.answeredAt), isNotNull(tickets.withdrawnAt));

async function ticketsFor(tx: Db, barcodes: readonly string[], state: SQL | undefined): Promise<TicketRow[]> {
  if (barcodes.length === 0) return [];
  return tx
    .select()
    .from(tickets)
    .where(and(inArray(tickets.barcode, [...barcodes]), state))
    .orderBy(tickets.userId);
}

/** These places had no cut, so a scan of theirs earns nothing. One that has earned its stamp stays. */
export async function withdrawTickets(tx: Db, deps: Deps, barcodes: readonly string[]): Promise<void> {
  for (const { id, userId } of await ticketsFor(tx, barcodes, standing)) {
    const person = await lockPerson(tx, userId);
    const [ticket] = await tx
      .update(tickets)
      .set({ withdrawnAt: deps.clock.now() })
      .where(and(eq(tickets.id, id), standing))
      .returning();
    if (!person || !ticket) continue;
    await discountCut(tx, deps, person.user, ticket);
    await cancelSurveyAlert(tx, id);
  }
}

/** These places are back. A ticket stays withdrawn if others have filled its day's cap meanwhile. */
export async function restoreTickets(tx: Db, deps: Deps, barcodes: readonly string[]): Promise<void> {
  for (const { id, userId, day } of await ticketsFor(tx, barcodes, withdrawn)) {
    const person = await lockPerson(tx, userId);
    if (!person || (await isAtDailyCap(tx, deps, person, day))) continue;
    const [ticket] = await tx
      .update(tickets)
      .set({ withdrawnAt: null })
      .where(and(eq(tickets.id, id), withdrawn))
      .returning();
    if (!ticket) continue;
    await countCut(tx, deps, person.user, ticket);
    await scheduleSurveyAlert(tx, ticket);
  }
}

import type { ChildAgeBand } from '@salon/domain/people/profile';
import { localDate } from '@salon/domain/time/calendar';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { builtOnce } from '../../db/typed-statements.ts';
import type { Deps } from '../../runtime/deps.ts';
import { lockPerson } from '../accounts/person.ts';
import { isAtDailyCap } from './daily-cap.ts';
import { countCut, discountCut } from './last-cut.ts';
import { type TicketRow, tickets, usedBarcodes } from './schema.ts';
import { cancelSurveyAlert, scheduleSurveyAlert } from './survey-alert.ts';

export interface Visit {
  userId: string;
  storeId: string;
  /** Normalised. */
  barcode: string;
  /** Null for the customer's own cut. */
  childAgeBand: ChildAgeBand | null;
}

type Recorded = TicketRow | 'unauthenticated' | 'ticket_already_used' | 'daily_limit_reached';

const claimBarcode = builtOnce((db, row: { barcode: string }) =>
  db.insert(usedBarcodes).values(row).onConflictDoNothing().returning(),
);

const insertTicket = builtOnce((db, row: typeof tickets.$inferInsert) =>
  db.insert(tickets).values(row).returning(),
);

/** The one way that a ticket comes to be. A refusal has written nothing. */
export async function recordVisit(
  tx: Db,
  deps: Deps,
  visit: Visit & Pick<TicketRow, 'issued' | 'fromCheckIn'>,
  atMs: number,
): Promise<Recorded> {
  const person = await lockPerson(tx, visit.userId);
  if (!person) return 'unauthenticated';
  const { barcode } = visit;
  const day = localDate(atMs, deps.config.timeZone);
  if (await isAtDailyCap(tx, deps, person, day)) {
    const used = await tx.$count(usedBarcodes, eq(usedBarcodes.barcode, barcode));
    return used ? 'ticket_already_used' : 'daily_limit_reached';
  }
  const [claimed] = await claimBarcode(tx, { barcode });
  if (!claimed) return 'ticket_already_used';

  const [ticket] = (await insertTicket(tx, {
    ...visit,
    day,
    scannedAt: atMs,
    previousCutAt: person.user.lastCutAt,
  })) as [TicketRow];
  await countCut(tx, deps, person.user, ticket);
  await scheduleSurveyAlert(tx, ticket);
  return ticket;
}

/** A cut that starts from a check-in needs no scan. False at the daily cap, or if its barcode was used already. */
export async function recordStartedCut(
  tx: Db,
  deps: Deps,
  visit: Visit,
  startedAtMs: number,
): Promise<boolean> {
  const recorded = await recordVisit(tx, deps, { ...visit, issued: true, fromCheckIn: true }, startedAtMs);
  return typeof recorded !== 'string';
}

/** For the undo of a Start. A ticket that was scanned, or has earned its stamp, stays. */
export async function withdrawStartedCut(
  tx: Db,
  deps: Deps,
  { userId, barcode }: Pick<Visit, 'userId' | 'barcode'>,
): Promise<void> {
  const person = await lockPerson(tx, userId);
  const [ticket] = await tx
    .delete(tickets)
    .where(
      and(
        eq(tickets.userId, userId),
        eq(tickets.barcode, barcode),
        tickets.fromCheckIn,
        isNull(tickets.answeredAt),
      ),
    )
    .returning();
  if (!person || !ticket) return;
  await tx.delete(usedBarcodes).where(eq(usedBarcodes.barcode, barcode));
  await discountCut(tx, deps, person.user, ticket);
  await cancelSurveyAlert(tx, ticket.id);
}

import type { Ticket, WhoseCut } from '@salon/contract/tickets';
import type { ChildAgeBand } from '@salon/domain/people/profile';
import { eq } from 'drizzle-orm';
import type { Deps } from '../../runtime/deps.ts';
import { type StoreRow, stores } from '../stores/schema.ts';
import { countCut, discountCut } from './last-cut.ts';
import { lockUnansweredTicket } from './lock-ticket.ts';
import { presentTicket } from './present.ts';
import { tickets } from './schema.ts';

export function childAgeBandOf({ forChild, childAgeBand }: WhoseCut): ChildAgeBand | null {
  return (forChild && childAgeBand) || null;
}

export function correctTicket(
  deps: Deps,
  userId: string,
  ticketId: string,
  whose: WhoseCut,
): Promise<Ticket> {
  const childAgeBand = childAgeBandOf(whose);
  return deps.database.transaction(async (tx) => {
    const { person, ticket: before } = await lockUnansweredTicket(tx, userId, ticketId);
    const after = { ...before, childAgeBand };
    await tx.update(tickets).set({ childAgeBand }).where(eq(tickets.id, ticketId));
    if (childAgeBand && !before.childAgeBand) await discountCut(tx, deps, person.user, before);
    if (!childAgeBand && before.childAgeBand) await countCut(tx, deps, person.user, after);
    const [store] = await tx.select().from(stores).where(eq(stores.id, before.storeId));
    return presentTicket(after, store as StoreRow, deps.clock.now());
  });
}

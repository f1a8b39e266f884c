import { Refusal } from '@salon/contract/errors';
import { Id } from '@salon/contract/fields';
import { and, eq } from 'drizzle-orm';
import * as v from 'valibot';
import type { Db } from '../../db/database.ts';
import { builtOnce } from '../../db/typed-statements.ts';
import { lockPerson, type Person } from '../accounts/person.ts';
import { type TicketRow, tickets } from './schema.ts';

const selectOwn = builtOnce((db, { ticketId, userId }: { ticketId: string; userId: string }) =>
  db
    .select()
    .from(tickets)
    .where(and(eq(tickets.id, ticketId), eq(tickets.userId, userId))),
);

/** A customer's own ticket, if it can still be changed. Whatever changes a ticket locks its person first. */
export async function lockUnansweredTicket(
  tx: Db,
  userId: string,
  ticketId: string,
): Promise<{ person: Person; ticket: TicketRow }> {
  const person = await lockPerson(tx, userId);
  const [ticket] = v.is(Id, ticketId) ? await selectOwn(tx, { ticketId, userId }) : [];
  if (!person || !ticket) throw new Refusal('not_found', 'There is no such ticket');
  if (ticket.answeredAt !== null) throw new Refusal('already_answered', 'This survey is already answered');
  if (ticket.withdrawnAt !== null) throw new Refusal('ticket_not_served', 'This ticket had no cut');
  return { person, ticket };
}

import { type IsoDate, localDate } from '@salon/domain/time/calendar';
import { DAY_MS } from '@salon/domain/time/duration';
import { DAILY_TICKET_CAP } from '@salon/domain/visits/ticket';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { addToMark, type Mark, readMark } from '../../db/rate-limit.ts';
import { builtOnce } from '../../db/typed-statements.ts';
import type { Deps } from '../../runtime/deps.ts';
import { lockPerson, type Person } from '../accounts/person.ts';
import { tickets } from './schema.ts';

const selectTaken = builtOnce((db, { userIds, day }: { userIds: string[]; day: IsoDate }) =>
  db
    .select({ id: tickets.id })
    .from(tickets)
    .where(and(sql`${tickets.userId} = any(${userIds})`, eq(tickets.day, day), isNull(tickets.withdrawnAt))),
);

async function takenBy(tx: Db, userIds: string[], day: IsoDate): Promise<number> {
  return (await selectTaken(tx, { userIds, day })).length;
}

function ofDeletedAccounts({ user }: Person, day: IsoDate): Mark {
  return { name: `tickets of ${day}`, subject: user.mailbox };
}

/** It holds for as long as the person is locked. */
export async function isAtDailyCap(tx: Db, { clock }: Deps, person: Person, day: IsoDate): Promise<boolean> {
  const deleted = await readMark(tx, ofDeletedAccounts(person, day), clock.now());
  return deleted + (await takenBy(tx, person.userIds, day)) >= DAILY_TICKET_CAP;
}

/** For an account that is being deleted: today's tickets go on counting against its mailbox. */
export async function keepTodaysCount(tx: Db, { clock, config }: Deps, userId: string): Promise<void> {
  const person = await lockPerson(tx, userId);
  const today = localDate(clock.now(), config.timeZone);
  const taken = await takenBy(tx, [userId], today);
  if (person && taken > 0) await addToMark(tx, ofDeletedAccounts(person, today), taken, clock.now() + DAY_MS);
}

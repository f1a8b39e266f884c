import { Refusal } from '@salon/contract/errors';
import type { CheckIn } from '@salon/contract/queue';
import { iso } from '@salon/domain/time/dates';
import { desc, eq, getTableColumns, inArray, type SQL, sql } from 'drizzle-orm';
import type { Db, Tx } from '../../db/database.ts';
import { lockNamed } from '../../db/raw.ts';
import { builtOnce } from '../../db/typed-statements.ts';
import { accountsOfPerson } from '../accounts/person.ts';
import { users } from '../accounts/schema.ts';
import { stores } from '../stores/schema.ts';
import { type BookingRow, bookings } from './schema.ts';

export type Booking = BookingRow & { storeCode: string; storeName: string };

const BOOKING = { ...getTableColumns(bookings), storeCode: stores.code, storeName: stores.name };
const atStore = eq(stores.id, bookings.storeId);

export function bookingsWhere(db: Db, which: SQL | undefined): Promise<Booking[]> {
  return db.select(BOOKING).from(bookings).innerJoin(stores, atStore).where(which).orderBy(bookings.madeAt);
}

const ofPerson = builtOnce((db, { userId }: { userId: string }) =>
  db
    .select(BOOKING)
    .from(bookings)
    .innerJoin(stores, atStore)
    .where(inArray(bookings.userId, accountsOfPerson(db, userId)))
    .orderBy(desc(bookings.madeAt)),
);

/** Those of all the accounts of this one's mailbox that have not joined a line, newest first. */
export async function unjoinedOfPerson(db: Db, userId: string): Promise<Booking[]> {
  return (await ofPerson(db, { userId })).filter(({ outcome }) => outcome !== 'joined');
}

const lockPersonOf = builtOnce((db, { userId }: { userId: string }) =>
  db
    .select({ locked: lockNamed(sql`'check-in ' || ${users.personKey}`) })
    .from(users)
    .where(eq(users.id, userId)),
);

/** Puts one person's check-ins and bookings in one order, across their accounts. Take it before any line. */
export async function lockCheckIns(tx: Tx, userId: string): Promise<boolean> {
  return (await lockPersonOf(tx, { userId })).length > 0;
}

export function noSuchCheckIn(): Refusal {
  return new Refusal('not_found', 'There is no such check-in');
}

/** A booking that has not joined the line. */
export function presentBooking({
  id,
  storeCode,
  storeName,
  occupants,
  travelMinutes,
  arriveAt,
  outcome,
}: Booking): CheckIn {
  return {
    ...{ id, storeCode, storeName, travelMinutes },
    numbers: [],
    places: [],
    partySize: occupants.length,
    day: 0,
    joinedAt: null,
    arriveAt: iso(arriveAt),
    dueAt: iso(arriveAt),
    dropped: outcome === 'joined' ? null : outcome,
  };
}

import type { getBookableTimes, listComingBookings } from '@salon/contract/bookings';
import type { Reply } from '@salon/contract/endpoint';
import { Refusal } from '@salon/contract/errors';
import {
  BOOKING_AHEAD_MS,
  BOOKING_CHECK_MS,
  roomAt,
  SLOT_MS,
  slotStartOf,
  whyNotBookable,
} from '@salon/domain/line/booking';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS } from '@salon/domain/time/duration';
import { formatMinuteOfDay, readClock } from '@salon/domain/time/zone-clock';
import { and, eq, gte, isNull, lt, ne, or, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import type { Deps } from '../../runtime/deps.ts';
import { readLine } from '../line/load-line.ts';
import { requireAdmission, type StoreLine } from '../line/store-line.ts';
import { type BookingRow, bookings } from './schema.ts';

/** Announced with a store's code when its bookings change. */
export const BOOKINGS_TOPIC = 'bookings';

/** How many people have booked each half hour, by its start. */
async function bookedBySlot(
  db: Db,
  { store }: StoreLine,
  which: SQL | undefined,
): Promise<Map<number, number>> {
  const standing = await db
    .select({ arriveAt: bookings.arriveAt, occupants: bookings.occupants })
    .from(bookings)
    .where(
      and(
        eq(bookings.storeId, store.id),
        or(isNull(bookings.outcome), eq(bookings.outcome, 'joined')),
        which,
      ),
    );
  const people = new Map<number, number>();
  for (const { arriveAt, occupants } of standing) {
    const slot = slotStartOf(store, arriveAt);
    people.set(slot, (people.get(slot) ?? 0) + occupants.length);
  }
  return people;
}

/** Call it with the line locked, so that two people cannot take the last room. */
export async function requireRoom(
  tx: Db,
  line: StoreLine,
  { id, arriveAt, occupants }: Pick<BookingRow, 'id' | 'arriveAt' | 'occupants'>,
  nowMs: number,
): Promise<void> {
  if (arriveAt < nowMs - BOOKING_CHECK_MS || arriveAt > nowMs + BOOKING_AHEAD_MS)
    throw new Refusal('invalid_request', 'arriveAt: Choose a time within the next 7 days', {
      field: 'arriveAt',
    });
  requireAdmission(whyNotBookable(line, arriveAt));
  const slot = slotStartOf(line.store, arriveAt);
  const others = and(
    gte(bookings.arriveAt, slot),
    lt(bookings.arriveAt, slot + SLOT_MS),
    ne(bookings.id, id),
  );
  const booked = (await bookedBySlot(tx, line, others)).get(slot) ?? 0;
  requireAdmission(occupants.length > roomAt(line)(booked) ? 'time_full' : null);
}

export async function bookableTimes(
  { db, clock }: Deps,
  code: string,
  onDate?: string,
): Promise<Reply<typeof getBookableTimes>> {
  const nowMs = clock.now();
  const line = await readLine(db, code, nowMs);
  const firstMs = slotStartOf(line.store, nowMs) + SLOT_MS;
  const booked = await bookedBySlot(db, line, gte(bookings.arriveAt, firstMs));
  const roomWith = roomAt(line);
  const times = [];
  for (let atMs = firstMs; atMs <= nowMs + BOOKING_AHEAD_MS; atMs += SLOT_MS) {
    const { date, minuteOfDay } = readClock(line.store.clock, atMs);
    if ((onDate ?? date) === date && !whyNotBookable(line, atMs))
      times.push({
        date,
        time: formatMinuteOfDay(minuteOfDay),
        at: iso(atMs),
        room: roomWith(booked.get(atMs) ?? 0),
      });
  }
  return { times };
}

export async function comingBookings(
  { db, clock }: Deps,
  storeId: string,
): Promise<Reply<typeof listComingBookings>> {
  const coming = await db
    .select()
    .from(bookings)
    .where(
      and(
        eq(bookings.storeId, storeId),
        isNull(bookings.outcome),
        lt(bookings.arriveAt, clock.now() + DAY_MS),
      ),
    )
    .orderBy(bookings.arriveAt);
  return {
    bookings: coming.map(({ arriveAt, occupants }) => ({
      arriveAt: iso(arriveAt),
      partySize: occupants.length,
    })),
  };
}

import type { CheckIn } from '@salon/contract/queue';
import type { Writing } from '../line/change-line.ts';
import { requireAdmission } from '../line/store-line.ts';
import { holdLine, joinLine, moveFor } from './keep-booking.ts';
import { presentBooking } from './queries.ts';
import { type BookingRow, bookings } from './schema.ts';
import { BOOKINGS_TOPIC, requireRoom } from './slots.ts';

type Wanted = Pick<BookingRow, 'id' | 'userId' | 'occupants' | 'travelMinutes' | 'arriveAt'>;

/** Makes a booking, or moves one. A time that is already within the wait joins the line at once. */
export async function book(writing: Writing, code: string, wanted: Wanted): Promise<CheckIn> {
  const { deps, tx, announce } = writing;
  const line = await holdLine(writing, code);
  const nowMs = deps.clock.now();
  await requireRoom(tx, line, wanted, nowMs);
  const row: BookingRow = {
    ...wanted,
    storeId: line.store.id,
    madeAt: nowMs,
    toldToLeave: false,
    outcome: null,
  };
  await tx.insert(bookings).values(row).onConflictDoUpdate({ target: bookings.id, set: row });
  announce(BOOKINGS_TOPIC, code);

  const booking = { ...row, storeCode: code, storeName: line.store.name };
  const move = await moveFor(writing, line, booking);
  if (move === 'join') return joinLine(writing, booking, false);
  if (move !== 'wait' && move !== 'leave') requireAdmission(move);
  return presentBooking(booking);
}

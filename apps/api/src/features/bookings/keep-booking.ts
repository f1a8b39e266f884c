import type { CheckIn } from '@salon/contract/queue';
import { type BookingMove, bookingMove, SLOT_MS } from '@salon/domain/line/booking';
import { MISS_MEMORY_MS } from '@salon/domain/line/check-in';
import { HOUR_MS } from '@salon/domain/time/duration';
import { tryEach } from '@salon/toolkit/try-each';
import { and, eq, gte, inArray, isNotNull, isNull, lt, or, type SQL } from 'drizzle-orm';
import type { Deps } from '../../runtime/deps.ts';
import { changeLine, type Writing, write } from '../line/change-line.ts';
import { lockLine, readLine } from '../line/load-line.ts';
import { partyIn, presentParty } from '../line/parties.ts';
import { withParty, withPartyHere } from '../line/party-changes.ts';
import { lines } from '../line/schema.ts';
import type { StoreLine } from '../line/store-line.ts';
import { sendAlert } from '../line/tell-holders.ts';
import { stores } from '../stores/schema.ts';
import { type Booking, bookingsWhere, lockCheckIns } from './queries.ts';
import { type BookingRow, bookings } from './schema.ts';
import { BOOKINGS_TOPIC } from './slots.ts';

/** No wait or journey is longer, so no later booking has anything to do yet. */
const LOOK_AHEAD_MS = 4 * HOUR_MS;

export async function updateBooking(
  { tx, announce }: Writing,
  booking: Booking,
  change: Partial<BookingRow>,
): Promise<Booking> {
  await tx.update(bookings).set(change).where(eq(bookings.id, booking.id));
  announce(BOOKINGS_TOPIC, booking.storeCode);
  return { ...booking, ...change };
}

/** The line as it is now, and as it stays until the transaction ends. */
export async function holdLine({ deps, tx }: Writing, code: string): Promise<StoreLine> {
  await lockLine(tx, code, deps.clock.now());
  return readLine(tx, code, deps.clock.now());
}

export async function joinLine(writing: Writing, booking: Booking, here: boolean): Promise<CheckIn> {
  const { id, userId, occupants, travelMinutes, arriveAt, toldToLeave } = booking;
  const party = { id, userId, occupants, travelMinutes, booked: true };
  const line = await changeLine(writing, booking.storeCode, (current, nowMs) => {
    const joined = withParty(
      current,
      { ...party, told: toldToLeave ? ['leave'] : [], dueAtMs: here ? Math.min(arriveAt, nowMs) : arriveAt },
      nowMs,
    );
    return here ? withPartyHere(joined, id, nowMs) : joined;
  });
  await updateBooking(writing, booking, { outcome: 'joined' });
  return presentParty(partyIn(line, id), line.changedAtMs);
}

function moveAmong(
  line: StoreLine,
  booking: Booking,
  coming: readonly Booking[],
  nowMs: number,
): BookingMove {
  const { storeId, arriveAt: arriveAtMs, occupants, travelMinutes, toldToLeave } = booking;
  const together = coming.filter((other) => other.storeId === storeId && other.arriveAt === arriveAtMs);
  const people = together.reduce((sum, other) => sum + other.occupants.length, 0);
  return bookingMove(
    line,
    { arriveAtMs, partySize: occupants.length, people, travelMinutes, toldToLeave },
    nowMs,
  );
}

export async function moveFor(
  { deps, tx }: Writing,
  line: StoreLine,
  booking: Booking,
): Promise<BookingMove> {
  const sameTime = and(eq(bookings.storeId, booking.storeId), eq(bookings.arriveAt, booking.arriveAt));
  return moveAmong(
    line,
    booking,
    await bookingsWhere(tx, and(sameTime, isNull(bookings.outcome))),
    deps.clock.now(),
  );
}

/** Decides again under the person's lock, so that a booking joins once however many processes find it due. */
async function keep(writing: Writing, { id, userId }: Booking): Promise<void> {
  const { deps, tx } = writing;
  await lockCheckIns(tx, userId);
  const [booking] = await bookingsWhere(tx, and(eq(bookings.id, id), isNull(bookings.outcome)));
  if (!booking) return;
  const line = await holdLine(writing, booking.storeCode);
  const move = await moveFor(writing, line, booking);
  if (move === 'wait') return;
  if (move === 'join') return void (await joinLine(writing, booking, false));
  await updateBooking(writing, booking, move === 'leave' ? { toldToLeave: true } : { outcome: move });
  await sendAlert(
    tx,
    line.store,
    { id, userId },
    move === 'leave' ? move : `booking_${move}`,
    deps.clock.now(),
  );
}

async function keepAtStore(deps: Deps, code: string, coming: Booking[]): Promise<void> {
  const line = await readLine(deps.db, code, deps.clock.now());
  const due = coming
    .filter((booking) => moveAmong(line, booking, coming, deps.clock.now()) !== 'wait')
    .sort((a, b) => a.arriveAt - b.arriveAt || a.madeAt - b.madeAt);
  for (const booking of due) await write(deps, code, (writing) => keep(writing, booking));
}

async function keepWhere(deps: Deps, which: SQL | undefined): Promise<void> {
  const coming = await bookingsWhere(deps.db, and(isNull(bookings.outcome), which));
  await tryEach(new Set(coming.map(({ storeCode }) => storeCode)), (storeCode) =>
    keepAtStore(
      deps,
      storeCode,
      coming.filter((booking) => booking.storeCode === storeCode),
    ),
  );
}

/** Joins the bookings that are due, and tells those who should set out or whom their store cannot take. */
export function keepBookings(deps: Deps, code: string | null = null): Promise<void> {
  const nowMs = deps.clock.now();
  const shut = deps.db
    .select({ id: lines.storeId })
    .from(lines)
    .where(or(isNotNull(lines.closure), isNull(lines.contactAt)));
  const mayBeAffected = or(
    lt(bookings.arriveAt, nowMs + LOOK_AHEAD_MS),
    gte(stores.timesEditedAt, bookings.madeAt),
    inArray(bookings.storeId, shut),
  );
  return keepWhere(
    deps,
    and(gte(bookings.arriveAt, nowMs - SLOT_MS), code === null ? mayBeAffected : eq(stores.code, code)),
  );
}

/** A job of its own, which waits while the clock is in doubt: a fast clock would find every booking overdue. */
export function dropOverdueBookings(deps: Deps): Promise<void> {
  return keepWhere(deps, lt(bookings.arriveAt, deps.clock.now() - SLOT_MS));
}

export async function forgetOldBookings({ db, clock }: Deps): Promise<void> {
  await db.delete(bookings).where(lt(bookings.arriveAt, clock.now() - MISS_MEMORY_MS));
}

import type { Reply } from '@salon/contract/endpoint';
import { Refusal } from '@salon/contract/errors';
import type { CheckIn, getLatestCheckIn } from '@salon/contract/queue';
import { whyCheckInClosed } from '@salon/domain/line/admission';
import { iso } from '@salon/domain/time/dates';
import { and, eq } from 'drizzle-orm';
import type { Deps } from '../../runtime/deps.ts';
import { type Writing, write } from '../line/change-line.ts';
import {
  isHeldBy,
  isLive,
  type Party,
  partiesOf,
  partiesOfPerson,
  presentParty,
  suspensionOf,
} from '../line/parties.ts';
import { leaveLine, markPartyHere } from '../line/party-changes.ts';
import { requireAdmission } from '../line/store-line.ts';
import { canPushReach } from '../push/outbox.ts';
import { book } from './book.ts';
import { holdLine, joinLine, updateBooking } from './keep-booking.ts';
import {
  type Booking,
  bookingsWhere,
  lockCheckIns,
  noSuchCheckIn,
  presentBooking,
  unjoinedOfPerson,
} from './queries.ts';
import { bookings } from './schema.ts';

export async function readLatestCheckIn(deps: Deps, userId: string): Promise<Reply<typeof getLatestCheckIn>> {
  const { db, clock } = deps;
  const nowMs = clock.now();
  // Bookings first: one that joins in between is then still found, among the parties.
  const unjoined = (await unjoinedOfPerson(db, userId)).filter((each) => each.userId === userId);
  const persons = await partiesOfPerson(db, userId, nowMs);
  const own = persons.filter(isHeldBy(userId));
  const booking = unjoined.find(({ outcome }) => outcome === null) ?? unjoined[0];
  const party = own.find((each) => isLive(each, nowMs)) ?? own[0];
  const partyIsLatest =
    party &&
    (!booking || isLive(party, nowMs) || (booking.outcome && party.places[0].issuedAtMs >= booking.madeAt));
  const untilMs = suspensionOf(persons, nowMs);
  return {
    checkIn: partyIsLatest ? presentParty(party, nowMs) : booking ? presentBooking(booking) : null,
    reachable: await canPushReach(db, deps, userId),
    suspendedUntil: untilMs === null ? null : iso(untilMs),
  };
}

interface Change<T> {
  joined(writing: Writing, party: Party): Promise<T>;
  booked(writing: Writing, booking: Booking): Promise<T>;
}

function changeOwn<T>(deps: Deps, userId: string, id: string, change: Change<T>): Promise<T> {
  return write(deps, userId, async (writing) => {
    const { tx } = writing;
    await lockCheckIns(tx, userId);
    const party = (await partiesOf(tx, userId, deps.clock.now())).find((each) => each.id === id);
    if (party) return change.joined(writing, party);
    const [booking] = await bookingsWhere(tx, and(eq(bookings.id, id), eq(bookings.userId, userId)));
    if (!booking) throw noSuchCheckIn();
    return change.booked(writing, booking);
  });
}

export function cancelOwn(deps: Deps, userId: string, id: string): Promise<void> {
  return changeOwn(deps, userId, id, {
    joined: leaveLine,
    async booked(writing, booking) {
      if (booking.outcome === null) await updateBooking(writing, booking, { outcome: 'gave_up' });
    },
  });
}

export function arrive(deps: Deps, userId: string, id: string): Promise<CheckIn> {
  return changeOwn(deps, userId, id, {
    joined: async (writing, party) => presentParty(await markPartyHere(writing, party), deps.clock.now()),
    async booked(writing, booking) {
      if (booking.outcome !== null) return presentBooking(booking);
      const line = await holdLine(writing, booking.storeCode);
      requireAdmission(
        whyCheckInClosed(line, { partySize: booking.occupants.length, booked: true }, deps.clock.now()),
      );
      return joinLine(writing, booking, true);
    },
  });
}

export function move(
  deps: Deps,
  userId: string,
  id: string,
  to: { arriveAt: string; travelMinutes?: number },
): Promise<CheckIn> {
  const arriveAt = Date.parse(to.arriveAt);
  const tooLate = new Refusal('conflict', 'Only a booked time that has yet to join the line can be moved');
  return changeOwn(deps, userId, id, {
    async joined(_, party) {
      const { booked, dueAtMs } = party.places[0].fromHome;
      // The repeat of a move that joined the line at once.
      if (booked && dueAtMs === arriveAt) return presentParty(party, deps.clock.now());
      throw tooLate;
    },
    async booked(writing, { outcome, storeCode, occupants, travelMinutes }) {
      if (outcome !== null) throw tooLate;
      return book(writing, storeCode, {
        id,
        userId,
        occupants,
        arriveAt,
        travelMinutes: to.travelMinutes ?? travelMinutes,
      });
    },
  });
}

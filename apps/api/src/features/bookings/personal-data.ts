import { stateOf } from '@salon/domain/line/progress';
import { iso } from '@salon/domain/time/dates';
import { eq } from 'drizzle-orm';
import type { PersonalData } from '../../http/feature.ts';
import { lockLine } from '../line/load-line.ts';
import { partiesOf } from '../line/parties.ts';
import { leaveLine } from '../line/party-changes.ts';
import { places } from '../line/schema.ts';
import { bookingsWhere, lockCheckIns } from './queries.ts';
import { bookings } from './schema.ts';
import { BOOKINGS_TOPIC } from './slots.ts';

export const checkInData: PersonalData = {
  async export(db, userId, nowMs) {
    const parties = await partiesOf(db, userId, nowMs, 0);
    const booked = await bookingsWhere(db, eq(bookings.userId, userId));
    return {
      checkIns: parties.map(({ storeCode, places: own }) => ({
        storeCode,
        joinedAt: iso(own[0].issuedAtMs),
        travelMinutes: own[0].fromHome.travelMinutes,
        places: own.map((place) => ({
          number: place.number,
          kind: place.fromHome.kind,
          childAgeBand: place.holder.childAgeBand,
          state: stateOf(place, nowMs),
        })),
      })),
      bookings: booked.map(({ storeCode, arriveAt, travelMinutes, occupants, outcome }) => ({
        storeCode,
        arriveAt: iso(arriveAt),
        travelMinutes,
        places: occupants,
        outcome,
      })),
    };
  },

  async lockFirst(tx, userId, nowMs) {
    await lockCheckIns(tx, userId);
    // Ended places too, since a counter can undo their last step.
    const codes = new Set((await partiesOf(tx, userId, nowMs)).map(({ storeCode }) => storeCode));
    for (const code of [...codes].sort()) await lockLine(tx, code, nowMs);
  },

  /** Places still in line are given up. What remains says only that someone checked in, for the store's reports. */
  async erase(tx, userId, announce, deps) {
    for (const party of await partiesOf(tx, userId, deps.clock.now()))
      await leaveLine({ deps, tx, announce }, party);
    await tx
      .update(places)
      .set({ userId: null, checkInId: null, kind: 'guest', childAgeBand: null, travelMinutes: 0 })
      .where(eq(places.userId, userId));
    for (const { storeCode } of await bookingsWhere(tx, eq(bookings.userId, userId)))
      announce(BOOKINGS_TOPIC, storeCode);
  },
};

import { stateOf } from '@salon/domain/line/place';
import { iso } from '@salon/domain/time/dates';
import { eq } from 'drizzle-orm';
import type { PersonalData } from '../../runtime/feature.ts';
import { lockLine } from './change-line.ts';
import { leaveLine, lockCheckIns } from './check-in.ts';
import { partiesOf } from './check-in-history.ts';
import { lineTickets } from './schema.ts';

export const checkInData: PersonalData = {
  async export(db, userId, nowMs) {
    const parties = await partiesOf(db, userId, nowMs, 0);
    return {
      checkIns: parties.map(({ storeCode, tickets }) => ({
        storeCode,
        joinedAt: iso(tickets[0].issuedAtMs),
        travelMinutes: tickets[0].remote.travelMinutes,
        places: tickets.map((ticket) => ({
          number: ticket.number,
          kind: ticket.remote.kind,
          childAgeBand: ticket.remote.childAgeBand,
          state: stateOf(ticket),
        })),
      })),
    };
  },

  async lockFirst(tx, userId, nowMs) {
    await lockCheckIns(tx, userId);
    // Ended places too, since a counter can undo their last step.
    const codes = new Set((await partiesOf(tx, userId, nowMs)).map(({ storeCode }) => storeCode));
    for (const code of [...codes].sort()) await lockLine(tx, { code });
  },

  /** Places still in line are given up, and what remains looks like tickets taken in the store. */
  async erase(tx, userId, announce, deps) {
    for (const party of await partiesOf(tx, userId, deps.clock.now()))
      await leaveLine({ deps, tx, announce }, party);
    await tx
      .update(lineTickets)
      .set({
        userId: null,
        checkInId: null,
        kind: null,
        childAgeBand: null,
        travelMinutes: null,
        toldNext: null,
        missCounts: null,
      })
      .where(eq(lineTickets.userId, userId));
  },
};

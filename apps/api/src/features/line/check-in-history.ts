// @ts-nocheck
import type { CheckIn } from '@salon/contract/queue';
import { MISS_MEMORY_MS, suspendedUntil } from '@salon/domain/line/check-in';
import { changedAt, expireHold, isInLine, stateOf, wasCut } from '@salon/domain/line/place';
import { iso } from '@salon/domain/time/dates';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { prepared } from '../../db/raw.ts';
import { TICKET_JSON } from './load-line.ts';
import type { RemotePlace, StoreTicket } from './store-line.ts';

export type RemoteTicket = StoreTicket & { remote: RemotePlace };

/** One check-in: its store, and its places by number. */
export interface Party {
  storeCode: string;
  storeName: string;
  tickets: [RemoteTicket, ...RemoteTicket[]];
}

const selectParties = prepared<{ userId: string; since: string }, Party>(sql`
  select s.code as "storeCode", s.name as "storeName", json_agg(${TICKET_JSON} order by t.number) as tickets
  from line_tickets t join stores s on s.id = t.store_id
  where t.user_id = ${sql.placeholder('userId')} and t.issued_at > ${sql.placeholder('since')}
  group by t.check_in_id, s.id order by min(t.issued_at) desc, min(t.number) desc`);

/** An account's check-ins, newest first: by default, as far back as any rule looks. */
export async function partiesOf(
  db: Db,
  userId: string,
  nowMs: number,
  sinceMs: number = nowMs - MISS_MEMORY_MS,
): Promise<Party[]> {
  const parties = await selectParties(db, { userId, since: iso(sinceMs) });
  return parties.map((party) => ({
    ...party,
    tickets: party.tickets.map((ticket) => expireHold(ticket, nowMs)) as Party['tickets'],
  }));
}

export function isLive({ tickets }: Party): boolean {
  return tickets.some((ticket) => isInLine(stateOf(ticket)));
}

/** A check-in is missed once, and only if nobody of its party came. */
export function suspensionOf(parties: readonly Party[], nowMs: number): number | null {
  const missedAtMs = parties.flatMap((party) => {
    const miss = party.tickets.findLast((ticket) => stateOf(ticket) === 'missed' && ticket.remote.missCounts);
    const came = party.tickets.some((ticket) => wasCut(stateOf(ticket)));
    return miss && !came && !isLive(party) ? [changedAt(miss)] : [];
  });
  return suspendedUntil(missedAtMs, nowMs);
}

export function presentParty({ storeCode, storeName, tickets }: Party): CheckIn {
  const [{ remote, day, issuedAtMs }] = tickets;
  return {
    id: remote.checkInId,
    numbers: tickets.map(({ number }) => number),
    storeCode,
    storeName,
    day,
    travelMinutes: remote.travelMinutes,
    joinedAt: iso(issuedAtMs),
    places: tickets.map((ticket) => ({
      number: ticket.number,
      kind: ticket.remote.kind,
      state: stateOf(ticket),
      promise: ticket.promise,
      // Any earlier, and a check-in from the sofa would be worth a stamp.
      barcode: ticket.remote.kind === 'guest' && wasCut(stateOf(ticket)) ? ticket.barcode : null,
    })),
  };
}

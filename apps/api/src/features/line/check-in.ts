// @ts-nocheck
import { randomUUID } from 'node:crypto';
import type { Reply } from '@salon/contract/endpoint';
import { Refusal } from '@salon/contract/errors';
import type { CheckIn, getLatestCheckIn, Occupant } from '@salon/contract/queue';
import type { ClosedReason } from '@salon/domain/line/check-in';
import { changeTickets } from '@salon/domain/line/line';
import { takeStep } from '@salon/domain/line/place';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS } from '@salon/domain/time/duration';
import type { Tx } from '../../db/database.ts';
import { idempotent } from '../../db/idempotent.ts';
import { lockUntilCommit } from '../../db/raw.ts';
import { transact } from '../../db/transact.ts';
import type { Deps } from '../../runtime/deps.ts';
import { canPushReach } from '../push/outbox.ts';
import { changeLine, type Writing } from './change-line.ts';
import { isLive, type Party, partiesOf, presentParty, suspensionOf } from './check-in-history.ts';
import { addTickets, type RemotePlace, whyClosed } from './store-line.ts';

/** Joining and cancelling without end would use up a store's numbers and flood its screens. */
const MAX_CHECK_INS_A_DAY = 30;

const CLOSED_MESSAGES: Record<ClosedReason, string> = {
  no_counter: 'This store has no counter, and offers no check-in',
  store_closed: 'The store is closed',
  paused: 'The store has paused admissions',
  counter_offline: "The store's counter has not been in contact for 15 minutes",
  past_closing: 'The wait would run past closing time',
  line_full: 'The line is full',
};

export interface CheckInRequest {
  partySize: number;
  places?: Occupant[];
  travelMinutes: number;
}

function requireGoodStanding(parties: readonly Party[], nowMs: number): void {
  if (parties.some(isLive))
    throw new Refusal('already_checked_in', 'This account already has a place in a line');
  const untilMs = suspensionOf(parties, nowMs);
  if (untilMs !== null) {
    const details = { reason: 'missed_too_often', until: iso(untilMs) };
    throw new Refusal(
      'check_in_closed',
      `After three missed turns, check-in is paused until ${details.until}`,
      details,
    );
  }
  if (parties.filter(({ tickets }) => tickets[0].issuedAtMs > nowMs - DAY_MS).length >= MAX_CHECK_INS_A_DAY)
    throw new Refusal('rate_limited', `An account may check in ${MAX_CHECK_INS_A_DAY} times a day`);
}

function placesOf(userId: string, { partySize, places, travelMinutes }: CheckInRequest): RemotePlace[] {
  const checkInId = randomUUID();
  return Array.from({ length: partySize }, (_, index) => {
    const place: Occupant = places?.[index] ?? { kind: index === 0 ? 'own' : 'guest' };
    const childAgeBand = place.kind === 'child' ? place.childAgeBand : null;
    return {
      checkInId,
      userId,
      kind: place.kind,
      childAgeBand,
      travelMinutes,
      toldNext: false,
      missCounts: false,
    };
  });
}

export function lockCheckIns(tx: Tx, userId: string): Promise<unknown> {
  return lockUntilCommit(tx, `check-in ${userId}`);
}

export function checkIn(
  deps: Deps,
  userId: string,
  storeCode: string,
  request: CheckInRequest,
  key: string | undefined,
): Promise<CheckIn> {
  const attempt = {
    key,
    caller: { userId },
    request: ['check in', storeCode, request],
    nowMs: deps.clock.now(),
  };
  return transact(deps, async (tx, announce) => {
    await lockCheckIns(tx, userId);
    return idempotent(tx, attempt, async () => {
      requireGoodStanding(await partiesOf(tx, userId, attempt.nowMs), attempt.nowMs);
      const { store, tickets } = await changeLine({ deps, tx, announce }, storeCode, (line, nowMs) => {
        const reason = whyClosed(line, request.partySize, nowMs);
        if (reason) throw new Refusal('check_in_closed', CLOSED_MESSAGES[reason], { reason });
        return addTickets(line, placesOf(userId, request), nowMs);
      });
      const joined = tickets.slice(-request.partySize) as Party['tickets'];
      return presentParty({ storeCode, storeName: store.name, tickets: joined });
    });
  });
}

export async function readLatestCheckIn(deps: Deps, userId: string): Promise<Reply<typeof getLatestCheckIn>> {
  const nowMs = deps.clock.now();
  const parties = await partiesOf(deps.db, userId, nowMs);
  const latest = parties.find(isLive) ?? parties[0];
  const untilMs = suspensionOf(parties, nowMs);
  return {
    checkIn: latest ? presentParty(latest) : null,
    reachable: await canPushReach(deps.db, deps, userId),
    suspendedUntil: untilMs === null ? null : iso(untilMs),
  };
}

export async function leaveLine(writing: Writing, party: Party): Promise<void> {
  if (!isLive(party)) return;
  const { checkInId } = party.tickets[0].remote;
  await changeLine(writing, party.storeCode, (line, nowMs) =>
    changeTickets(line, (ticket) =>
      ticket.remote?.checkInId === checkInId ? (takeStep(ticket, 'cancel', nowMs) ?? ticket) : ticket,
    ),
  );
}

export function cancelOwnCheckIn(deps: Deps, userId: string, id: string): Promise<void> {
  return transact(deps, async (tx, announce) => {
    const parties = await partiesOf(tx, userId, deps.clock.now());
    const party = parties.find(({ tickets }) => tickets[0].remote.checkInId === id);
    if (!party) throw new Refusal('not_found', 'There is no such check-in');
    await leaveLine({ deps, tx, announce }, party);
  });
}

import { randomUUID } from 'node:crypto';
import { Refusal } from '@salon/contract/errors';
import type { CheckIn, Occupant } from '@salon/contract/queue';
import { whyCheckInClosed } from '@salon/domain/line/admission';
import { LATE_TAPS_MS } from '@salon/domain/line/line-day';
import { joiningWaits } from '@salon/domain/line/line-waits';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { idempotent } from '../../db/idempotent.ts';
import type { Deps } from '../../runtime/deps.ts';
import { changeLine, type Writing, write } from '../line/change-line.ts';
import { isLive, partiesOfPerson, partyIn, presentParty, suspensionOf } from '../line/parties.ts';
import { alreadyCheckedIn, type NewParty, replaceParty, withParty } from '../line/party-changes.ts';
import { requireAdmission } from '../line/store-line.ts';
import { book } from './book.ts';
import { lockCheckIns, unjoinedOfPerson } from './queries.ts';

/** Joining and cancelling without end would use up a store's numbers and flood its screens. */
const MAX_CHECK_INS_A_DAY = 30;

export interface CheckInRequest {
  partySize: number;
  places?: Occupant[];
  travelMinutes: number;
  arriveAt?: string;
}

/** A person has one live check-in or booking, whichever of their accounts took it. */
async function makeWayFor(writing: Writing, userId: string, nowMs: number): Promise<void> {
  const { tx } = writing;
  const parties = await partiesOfPerson(tx, userId, nowMs);
  const booked = await unjoinedOfPerson(tx, userId);
  if (parties.some((party) => isLive(party, nowMs)) || booked.some(({ outcome }) => outcome === null))
    throw alreadyCheckedIn();
  const untilMs = suspensionOf(parties, nowMs);
  if (untilMs !== null) requireAdmission('missed_too_often', { until: iso(untilMs) });
  const madeAtMs = [
    ...parties.map(({ places: [first] }) => first.issuedAtMs),
    ...booked.map(({ madeAt }) => madeAt),
  ];
  if (madeAtMs.filter((atMs) => atMs > nowMs - DAY_MS).length >= MAX_CHECK_INS_A_DAY)
    throw new Refusal('rate_limited', `You can check in ${MAX_CHECK_INS_A_DAY} times a day`);

  for (const party of parties) {
    const [{ replaced, day }] = party.places;
    if (!replaced && nowMs < day.endsAtMs + LATE_TAPS_MS) await replaceParty(writing, party);
  }
}

async function joinNow(
  writing: Writing,
  code: string,
  party: Omit<NewParty, 'dueAtMs' | 'booked'>,
): Promise<CheckIn> {
  const line = await changeLine(writing, code, (current, nowMs) => {
    const dueAtMs = nowMs + party.travelMinutes * MINUTE_MS;
    const partySize = party.occupants.length;
    const waits = joiningWaits(current, partySize, nowMs, dueAtMs);
    requireAdmission(whyCheckInClosed(current, { partySize, waitMinutes: waits.at(-1)?.expected }, nowMs));
    return withParty(current, { dueAtMs, waits, booked: false, ...party }, nowMs);
  });
  return presentParty(partyIn(line, party.id), line.changedAtMs);
}

export function checkIn(
  deps: Deps,
  userId: string,
  code: string,
  request: CheckInRequest,
  key: string | undefined,
): Promise<CheckIn> {
  const { partySize, travelMinutes, arriveAt } = request;
  const occupants =
    request.places ??
    Array.from({ length: partySize }, (_, index): Occupant => ({ kind: index === 0 ? 'own' : 'guest' }));
  const attempt = { key, caller: { userId }, request: ['check in', code, request], nowMs: deps.clock.now() };
  return write(deps, code, async (writing) => {
    if (!(await lockCheckIns(writing.tx, userId)))
      throw new Refusal('unauthenticated', 'This account no longer exists');
    return idempotent(writing.tx, attempt, async () => {
      await makeWayFor(writing, userId, attempt.nowMs);
      const party = { id: randomUUID(), userId, occupants, travelMinutes };
      return arriveAt
        ? book(writing, code, { ...party, arriveAt: Date.parse(arriveAt) })
        : joinNow(writing, code, party);
    });
  });
}

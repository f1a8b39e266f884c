import { Refusal } from '@salon/contract/errors';
import type { Occupant } from '@salon/contract/queue';
import { applyEntries } from '@salon/domain/line/entries';
import { issueTickets, type Joining } from '@salon/domain/line/issue';
import { SERVER_SERIES } from '@salon/domain/line/numbers';
import { progressOf } from '@salon/domain/line/progress';
import { changeLine, type Writing, withBarcodes } from './change-line.ts';
import { isLive, isOfParty, type Party, partyIn } from './parties.ts';
import type { Told } from './schema.ts';
import { changePlaces, newBarcodes, type StoreLine, tapEach } from './store-line.ts';

export interface NewParty extends Pick<Joining, 'waits'> {
  id: string;
  userId: string;
  occupants: readonly Occupant[];
  travelMinutes: number;
  dueAtMs: number;
  booked: boolean;
  told?: readonly Told[];
}

/** Puts a party at the end of the line. */
export function withParty(line: StoreLine, party: NewParty, nowMs: number): StoreLine {
  const { id: checkInId, userId, occupants, travelMinutes, dueAtMs, booked, told, waits } = party;
  const barcodes = newBarcodes(line, occupants.length, nowMs);
  const tickets = issueTickets(line, { barcodes, series: SERVER_SERIES, dueAtMs, waits }, nowMs).map(
    (ticket, index) => {
      const occupant = occupants[index] as Occupant;
      const childAgeBand = occupant.kind === 'child' ? occupant.childAgeBand : null;
      const fromHome = { kind: occupant.kind, travelMinutes, dueAtMs, booked };
      return { ...ticket, fromHome, told, holder: { checkInId, userId, childAgeBand } };
    },
  );
  return applyEntries(line, { tickets }, nowMs);
}

export function withPartyHere(line: StoreLine, id: string, nowMs: number): StoreLine {
  return tapEach(line, (place) => isOfParty(id)(place) && !progressOf(place, nowMs).here, 'arrive', nowMs);
}

async function changeParty(
  writing: Writing,
  party: Party,
  change: (line: StoreLine, nowMs: number) => StoreLine,
): Promise<Party> {
  const whole = withBarcodes(party.places.map(({ barcode }) => barcode));
  return partyIn(await changeLine(writing, party.storeCode, change, whole), party.id);
}

export async function markPartyHere(writing: Writing, party: Party): Promise<Party> {
  const nowMs = writing.deps.clock.now();
  const isNews = isLive(party, nowMs) && party.places.some((place) => !progressOf(place, nowMs).here);
  return isNews ? changeParty(writing, party, (line, atMs) => withPartyHere(line, party.id, atMs)) : party;
}

export async function leaveLine(writing: Writing, party: Party): Promise<void> {
  if (isLive(party, writing.deps.clock.now()))
    await changeParty(writing, party, (line, nowMs) => tapEach(line, isOfParty(party.id), 'cancel', nowMs));
}

export function alreadyCheckedIn(): Refusal {
  return new Refusal('already_checked_in', 'You already have a place in a line, or a booked time');
}

/** Before its holder checks in again: no Undo or late tap may bring this party back as a second place. */
export async function replaceParty(writing: Writing, party: Party): Promise<void> {
  await changeParty(writing, party, (line, nowMs) => {
    if (isLive(partyIn(line, party.id), nowMs)) throw alreadyCheckedIn();
    return changePlaces(line, isOfParty(party.id), { replaced: true });
  });
}

import type { CheckIn } from '@salon/contract/queue';
import { MISS_MEMORY_MS, missCounts, suspendedUntil } from '@salon/domain/line/check-in';
import { progressOf, stateOf } from '@salon/domain/line/progress';
import { isInLine, wasCut } from '@salon/domain/line/states';
import type { FromHome } from '@salon/domain/line/taps';
import { iso } from '@salon/domain/time/dates';
import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { builtOnce } from '../../db/typed-statements.ts';
import { accountsOfPerson } from '../accounts/person.ts';
import { stores } from '../stores/schema.ts';
import { placeFrom } from './rows.ts';
import { places } from './schema.ts';
import type { Holder, StoreLine, StorePlace } from './store-line.ts';

type PartyPlace = StorePlace & { holder: Holder; fromHome: FromHome };

/** One check-in that has joined a line: its store, and its places by number. */
export interface Party {
  id: string;
  storeCode: string;
  storeName: string;
  places: [PartyPlace, ...PartyPlace[]];
}

const ofPerson = builtOnce((db, { userId, since }: { userId: string; since: string }) =>
  db
    .select({ storeCode: stores.code, storeName: stores.name, row: places })
    .from(places)
    .innerJoin(stores, eq(stores.id, places.storeId))
    .where(and(inArray(places.userId, accountsOfPerson(db, userId)), gt(places.issuedAt, sql`${since}`)))
    .orderBy(desc(places.issuedAt), desc(places.number)),
);

/** The parties of all the accounts of this one's mailbox, newest first: by default, as far back as any rule looks. */
export async function partiesOfPerson(
  db: Db,
  userId: string,
  nowMs: number,
  sinceMs: number = nowMs - MISS_MEMORY_MS,
): Promise<Party[]> {
  const found = await ofPerson(db, { userId, since: iso(sinceMs) });
  const parties = new Map<string, Party>();
  for (const { row, ...store } of found) {
    const place = placeFrom(row) as PartyPlace;
    const id = place.holder.checkInId;
    parties.set(id, { id, ...store, places: [place, ...(parties.get(id)?.places ?? [])] });
  }
  return [...parties.values()];
}

export function isHeldBy(userId: string): (party: Party) => boolean {
  return (party) => party.places[0].holder.userId === userId;
}

export async function partiesOf(db: Db, userId: string, nowMs: number, sinceMs?: number): Promise<Party[]> {
  return (await partiesOfPerson(db, userId, nowMs, sinceMs)).filter(isHeldBy(userId));
}

export function isOfParty(id: string): (place: StorePlace) => boolean {
  return ({ holder }) => holder?.checkInId === id;
}

export function partyIn({ store, places: all }: StoreLine, id: string): Party {
  const own = all.filter(isOfParty(id)).sort((a, b) => a.number - b.number);
  return { id, storeCode: store.code, storeName: store.name, places: own as Party['places'] };
}

export function isLive(party: Party, nowMs: number): boolean {
  return party.places.some((place) => isInLine(stateOf(place, nowMs)));
}

/** A check-in is missed once, and only if nobody of its party came. */
export function suspensionOf(parties: readonly Party[], nowMs: number): number | null {
  const missedAtMs = parties.flatMap((party) => {
    if (isLive(party, nowMs) || party.places.some((place) => wasCut(stateOf(place, nowMs)))) return [];
    const misses = party.places.flatMap((place) => {
      const { state, sinceMs, turnAtMs } = progressOf(place, nowMs);
      return state === 'missed' && !place.excused && missCounts(place, turnAtMs ?? sinceMs) ? [sinceMs] : [];
    });
    return misses.slice(-1);
  });
  return suspendedUntil(missedAtMs, nowMs);
}

export function presentParty({ id, storeCode, storeName, places: own }: Party, nowMs: number): CheckIn {
  const [{ fromHome, day, issuedAtMs }] = own;
  return {
    id,
    storeCode,
    storeName,
    numbers: own.map(({ number }) => number),
    partySize: own.length,
    day: day.number,
    travelMinutes: fromHome.travelMinutes,
    joinedAt: iso(issuedAtMs),
    arriveAt: fromHome.booked ? iso(fromHome.dueAtMs) : null,
    dueAt: iso(fromHome.dueAtMs),
    dropped: null,
    places: own.map((place) => {
      const { state, ending } = progressOf(place, nowMs);
      // Any earlier, and a check-in from the sofa would be worth a stamp.
      const barcode = wasCut(state) ? place.barcode : null;
      return {
        number: place.number,
        kind: place.fromHome.kind,
        state,
        ending,
        promise: place.promise,
        barcode,
      };
    }),
  };
}

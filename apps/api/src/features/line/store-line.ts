import { randomInt } from 'node:crypto';
import { type ClosedReason, closedReason, isInContact, type PlaceKind } from '@salon/domain/line/check-in';
import {
  join,
  joiningWaits,
  type Line,
  liveCount,
  MAX_IN_LINE,
  type PromisedPlace,
} from '@salon/domain/line/line';
import type { ChildAgeBand } from '@salon/domain/people/profile';
import { DAY_MINUTES, openStateAt, type StoreTimes } from '@salon/domain/stores/opening-hours';
import { readClock } from '@salon/domain/time/zone-clock';
import { formatBarcode } from '@salon/domain/visits/barcode';

/** Announced with a store's code when its line changes. */
export const LINES_TOPIC = 'lines';

/** What a ticket taken by check-in has beyond one taken in the store. */
export interface RemotePlace {
  checkInId: string;
  userId: string;
  kind: PlaceKind;
  childAgeBand: ChildAgeBand | null;
  travelMinutes: number;
  toldNext: boolean;
  missCounts: boolean;
}

export interface StoreTicket extends PromisedPlace {
  barcode: string;
  day: number;
  remote: RemotePlace | null;
}

export interface StoreLine extends Line<StoreTicket> {
  store: StoreTimes & { id: string; code: string; name: string; active: boolean };
  version: number;
  day: number;
  dayStartedAtMs: number | null;
  paused: boolean;
  contactAtMs: number | null;
}

/** Twelve digits, so that a day's tickets cannot be guessed. */
const BARCODE_NUMBERS = [1e11, 1e12] as const;

/** Adds one ticket for each entry: null for someone in the store. */
export function addTickets(
  line: StoreLine,
  places: readonly (RemotePlace | null)[],
  nowMs: number,
): StoreLine {
  const { date } = readClock(line.store.clock, nowMs);
  const details = places.map((remote) => ({
    barcode: formatBarcode(line.store.code, date, randomInt(...BARCODE_NUMBERS)),
    day: line.day,
    remote,
    ...(!isTended(line, nowMs) && { promise: null }),
  }));
  return { ...join(line, details, nowMs), dayStartedAtMs: line.dayStartedAtMs ?? nowMs };
}

/** Whether a counter is saying who has been served. Without that, the line says nothing about the wait. */
export function isTended(line: StoreLine, nowMs: number): boolean {
  return isInContact(line.contactAtMs, nowMs);
}

/** A request that was under way when the last counter was revoked must not bring it back. */
export function withContact(line: StoreLine, nowMs: number): StoreLine {
  return line.contactAtMs === null ? line : { ...line, contactAtMs: nowMs };
}

export function whyClosed(line: StoreLine, partySize: number, nowMs: number): ClosedReason | null {
  const waitMinutes = joiningWaits(line, partySize, nowMs).at(-1)?.expected ?? 0;
  const hours = openStateAt(line.store, nowMs, 1 + Math.ceil(waitMinutes / DAY_MINUTES));
  return closedReason(
    {
      hasCounter: line.contactAtMs !== null,
      open: line.store.active && hours.state !== 'closed',
      paused: line.paused,
      contactAtMs: line.contactAtMs,
      closesAtMs: hours.state === 'open' ? hours.closesAtMs : null,
      waitMinutes,
      full: liveCount(line) + partySize > MAX_IN_LINE,
    },
    nowMs,
  );
}

import { admissionEndsAt, DAY_MINUTES, hoursOn, openStateAt } from '../stores/opening-hours.ts';
import { MINUTE_MS } from '../time/duration.ts';
import type { ClosedReason } from './check-in.ts';
import { isCutShort } from './line-day.ts';
import { joiningWaits } from './line-waits.ts';
import { progressOf } from './progress.ts';
import { isTended, type Line, type LineStore, liveCount, MAX_IN_LINE, placesIn } from './store-line.ts';

const KIOSK_OPENS_EARLY_MS = 30 * MINUTE_MS;
const ON_THE_WAY_A_SEAT = 4;
const ON_THE_WAY_AT_LEAST = 8;

/** Why the store's hours admit nobody at an instant. `earlyMs` lets people in that long before opening. */
export function whyOutOfHours(store: LineStore, atMs: number, earlyMs = 0): ClosedReason | null {
  const hours = openStateAt(store, atMs, 1);
  if (!store.active) return 'store_closed';
  if (hours.state === 'closed')
    return (hours.opensAtMs ?? Infinity) - atMs <= earlyMs ? null : 'store_closed';
  return atMs >= (admissionEndsAt(store, atMs, 2) ?? Infinity) ? 'past_last_admission' : null;
}

/** Whether the store's record was changed to say that it has closed, over the heads of those in line. */
export function isCalledOff(line: Line, nowMs: number): boolean {
  const { store, day } = line;
  if (!store.active || isCutShort(store, day)) return true;
  if (hoursOn(store.hours, day.date)?.length !== 0) return false;
  return placesIn(line, ['waiting'], nowMs).some(
    ({ issuedAtMs }) => issuedAtMs <= (store.timesEditedAtMs ?? nowMs),
  );
}

function whyDoorsShut(line: Line, nowMs: number, earlyMs: number): ClosedReason | null {
  const outOfHours = whyOutOfHours(line.store, nowMs, earlyMs);
  return outOfHours ?? (line.closure ? 'closed_now' : line.paused ? 'paused' : null);
}

function whyFull(line: Line, partySize: number, nowMs: number): ClosedReason | null {
  return liveCount(line, nowMs) + partySize > MAX_IN_LINE ? 'line_full' : null;
}

/** Staff can issue tickets until the line's day ends, whatever the hours say. */
export function whyCounterClosed(line: Line, partySize: number, nowMs: number): ClosedReason | null {
  return line.store.active ? whyFull(line, partySize, nowMs) : 'store_closed';
}

export function whyKioskClosed(line: Line, partySize: number, nowMs: number): ClosedReason | null {
  return whyDoorsShut(line, nowMs, KIOSK_OPENS_EARLY_MS) ?? whyFull(line, partySize, nowMs);
}

function runsPastClosing(line: Line, waitMinutes: number, nowMs: number): boolean {
  const hours = openStateAt(line.store, nowMs, 1 + Math.ceil(waitMinutes / DAY_MINUTES));
  return hours.state === 'open' && nowMs + waitMinutes * MINUTE_MS > (hours.closesAtMs ?? Infinity);
}

export interface Newcomers {
  partySize: number;
  dueAtMs?: number;
  /** The expected wait of the party's last member, if the caller has worked it out. */
  waitMinutes?: number;
  /** Its half hour's capacity limits a booking, in place of the cap on those who have not arrived. */
  booked?: boolean;
}

export function whyCheckInClosed(line: Line, party: Newcomers, nowMs: number): ClosedReason | null {
  if (line.contactAtMs === null) return 'no_counter';
  const shut = whyDoorsShut(line, nowMs, 0);
  if (shut) return shut;
  if (!isTended(line, nowMs)) return 'counter_offline';
  const { partySize, dueAtMs } = party;
  const waitMinutes =
    party.waitMinutes ?? joiningWaits(line, partySize, nowMs, dueAtMs).at(-1)?.expected ?? 0;
  if (runsPastClosing(line, waitMinutes, nowMs)) return 'past_closing';

  const away = placesIn(line, ['waiting', 'called', 'held'], nowMs).filter(
    (place) => place.fromHome && !progressOf(place, nowMs).here,
  );
  const cap = Math.max(ON_THE_WAY_AT_LEAST, ON_THE_WAY_A_SEAT * line.store.seats);
  return (
    whyFull(line, partySize, nowMs) ??
    (!party.booked && away.length + partySize > cap ? 'too_many_on_the_way' : null)
  );
}

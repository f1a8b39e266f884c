import type { CounterQueue } from '@salon/contract/counter';
import { Refusal } from '@salon/contract/errors';
import { applyEntries, tapOn, unfitTaps } from '@salon/domain/line/entries';
import { LATE_TAPS_MS } from '@salon/domain/line/line-day';
import { stateOf } from '@salon/domain/line/progress';
import type { PlaceState } from '@salon/domain/line/states';
import type { CounterStep } from '@salon/domain/line/steps';
import { dayOf } from '@salon/domain/line/store-line';
import { LAST_TAP, type Place, UNKNOWN_NUMBER } from '@salon/domain/line/taps';
import { utcDate } from '@salon/domain/time/dates';
import { DAY_MS } from '@salon/domain/time/duration';
import { and, eq, gte } from 'drizzle-orm';
import { idempotent } from '../../db/idempotent.ts';
import type { Device } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { changeLine, type OlderPlaces, write } from './change-line.ts';
import { presentQueue } from './counter-queue.ts';
import { readLine } from './load-line.ts';
import { places } from './schema.ts';
import { type StoreLine, stampNow, withContact } from './store-line.ts';

export interface NumberedStep {
  number: number;
  step: CounterStep;
  at: string | undefined;
  undo: boolean;
}

/** Numbers start again each day, so a tap means whoever held the number when it was made. */
function holderOf(line: StoreLine, number: number, atMs: number, nowMs: number): Place | undefined {
  const { date } = dayOf(line, atMs, nowMs);
  return line.places
    .filter(({ day }) => atMs < day.endsAtMs && nowMs < day.endsAtMs + LATE_TAPS_MS)
    .sort((a, b) => a.day.endsAtMs - b.day.endsAtMs)
    .find((place) => place.number === number && (place.day.date === date || place.issuedAtMs <= atMs));
}

function numbered(number: number, atMs: number): OlderPlaces {
  return (recent) =>
    recent.some((row) => row.number === number && row.issuedAt <= atMs && atMs < row.dayEndsAt)
      ? undefined
      : and(eq(places.number, number), gte(places.date, utcDate(atMs - 3 * DAY_MS)));
}

/** With a key, a tap is taken once even if its repeat arrives after another counter's Undo. */
export async function takeStep(
  deps: Deps,
  device: Device,
  request: NumberedStep,
  key: string | undefined,
): Promise<CounterQueue> {
  const { number, step, at, undo } = request;
  const madeAtMs = at ? Math.max(0, Date.parse(at)) : Infinity;
  let changed: StoreLine | undefined;
  let unfitIn: PlaceState | null = null;

  function change(line: StoreLine, nowMs: number): StoreLine {
    const atMs = Math.min(madeAtMs, nowMs);
    const place = holderOf(line, number, atMs, nowMs);
    if (!place || number === UNKNOWN_NUMBER)
      throw new Refusal('not_found', `There is no ticket ${number} in today's line`);
    const tap = {
      ...tapOn(place, step, stampNow(nowMs, device.deviceId)),
      ...(atMs < nowMs && { atMs }),
      ...(undo && { undoes: LAST_TAP }),
    };
    const tapped = applyEntries(withContact(line, nowMs), { taps: [tap] }, nowMs);
    unfitIn = !undo && unfitTaps(tapped, [tap]).length > 0 ? stateOf(place, nowMs) : null;
    return tapped;
  }

  const nowMs = deps.clock.now();
  const state = await write(deps, device.storeCode, (writing) =>
    idempotent(writing.tx, { key, caller: device, request, nowMs }, async () => {
      changed = await changeLine(
        writing,
        device.storeCode,
        change,
        numbered(number, Math.min(madeAtMs, nowMs)),
      );
      return unfitIn;
    }),
  );
  // Refused only now that it is stored: an earlier tap that has yet to be heard may still make it fit.
  if (state) throw new Refusal('conflict', `Ticket ${number} is ${state}`, { state });
  return presentQueue(changed ?? (await readLine(deps.db, device.storeCode, nowMs)), deps.clock.now());
}

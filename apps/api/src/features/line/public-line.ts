import type { PublicLine } from '@salon/contract/queue';
import { isCalledOff, whyCheckInClosed, whyKioskClosed } from '@salon/domain/line/admission';
import { type LineWaits, waitsOf } from '@salon/domain/line/line-waits';
import { onDuty } from '@salon/domain/line/presses';
import { showPlaces } from '@salon/domain/line/shown-line';
import { isTended } from '@salon/domain/line/store-line';
import { admissionEndsAt, openStateAt } from '@salon/domain/stores/opening-hours';
import { iso } from '@salon/domain/time/dates';
import type { Deps } from '../../runtime/deps.ts';
import { readLine } from './load-line.ts';
import type { StoreLine } from './store-line.ts';

function doorTimes({ store }: StoreLine, nowMs: number): Pick<PublicLine, 'opensAt' | 'lastAdmissionAt'> {
  const hours = openStateAt(store, nowMs, 2);
  const opensAtMs = store.active && hours.state === 'closed' ? hours.opensAtMs : null;
  const closesAtMs = hours.state === 'open' ? hours.closesAtMs : null;
  const lastMs = closesAtMs && admissionEndsAt(store, nowMs, 2);
  return {
    opensAt: opensAtMs ? iso(opensAtMs) : null,
    lastAdmissionAt: lastMs && lastMs !== closesAtMs ? iso(lastMs) : null,
  };
}

/** Numbers and waits, and nothing about who holds them. */
export function presentLine(line: StoreLine, waits: LineWaits, nowMs: number): PublicLine {
  const [wait] = isTended(line, nowMs) ? waits.joining : [];
  const shown = showPlaces(line, waits, nowMs);
  return {
    storeCode: line.store.code,
    storeName: line.store.name,
    wait: wait ? { low: wait.low, high: wait.high } : null,
    closed: whyCheckInClosed(line, { partySize: 1, waitMinutes: wait?.expected }, nowMs),
    kioskClosed: whyKioskClosed(line, 1, nowMs),
    ...doorTimes(line, nowMs),
    closure: line.closure,
    calledOff: isCalledOff(line, nowMs),
    version: line.version,
    day: line.day.number,
    asOf: iso(nowMs),
    paused: line.paused,
    stylists: onDuty(line),
    cutting: shown.turns
      .flatMap(({ state, number }) => (state === 'cutting' ? [number] : []))
      .sort((a, b) => a - b),
    ...shown,
  };
}

export async function readPublicLine({ db, clock }: Deps, code: string): Promise<PublicLine> {
  const nowMs = clock.now();
  const line = await readLine(db, code, nowMs);
  return presentLine(line, waitsOf(line, 1, nowMs), nowMs);
}

// The line by ticket numbers, for counters and machines that do not run its rules themselves.
import type { CounterQueue, CounterTicket } from '@salon/contract/counter';
import { onDuty } from '@salon/domain/line/presses';
import { progressOf, standingTaps } from '@salon/domain/line/progress';
import { STEP_RULES, type Step } from '@salon/domain/line/steps';
import { isOnTheWay, placesIn, servingOrder } from '@salon/domain/line/store-line';
import { type Place, UNKNOWN_NUMBER } from '@salon/domain/line/taps';
import { iso } from '@salon/domain/time/dates';
import type { Device } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { changeLine, write } from './change-line.ts';
import { readAsCounter } from './heartbeat.ts';
import { readLine } from './load-line.ts';
import { type StoreLine, withContact } from './store-line.ts';

type ListedStep = CounterTicket['steps'][number];

function listed(step: Step, atMs: number): ListedStep {
  return { step: step === 'not_here' ? 'absent' : step === 'close' ? 'cancel' : step, at: iso(atMs) };
}

/** A ticket's last step gives its state, so what time alone did to it is listed as a step too. */
function stepsOf(place: Place, nowMs: number): ListedStep[] {
  const taps = standingTaps(place);
  const steps = taps.map(({ step, atMs }) => listed(step, atMs));
  const { state, sinceMs } = progressOf(place, nowMs);
  const last = taps.at(-1);
  if (state === (last ? STEP_RULES[last.step].to : 'waiting')) return steps;
  return [
    ...steps,
    { step: state === 'missed' ? 'miss' : state === 'done' ? 'finish' : 'cancel', at: iso(sinceMs) },
  ];
}

export function presentQueue(line: StoreLine, nowMs: number): CounterQueue {
  const order = servingOrder(line, nowMs).sort(
    (a, b) => Number(isOnTheWay(a, nowMs)) - Number(isOnTheWay(b, nowMs)),
  );
  const today = line.places
    .filter(({ day, number }) => day.number === line.day.number && number !== UNKNOWN_NUMBER)
    .sort((a, b) => a.number - b.number);
  const partyOf = (place: Place): number[] =>
    today
      .filter(({ number, party }) => (party ?? number) === (place.party ?? place.number))
      .map(({ number }) => number);
  return {
    version: line.version,
    stylists: onDuty(line),
    paused: line.paused,
    waiting: [...order, ...placesIn(line, ['held'], nowMs)].map(({ number }) => ({ number })),
    tickets: today.map((place) => ({
      number: place.number,
      issuedAt: iso(place.issuedAtMs),
      steps: stepsOf(place, nowMs),
      checkIn: place.fromHome && {
        kind: place.fromHome.kind,
        party: partyOf(place),
        travelMinutes: place.fromHome.travelMinutes,
      },
    })),
  };
}

export async function readCounterQueue(deps: Deps, device: Device): Promise<CounterQueue> {
  if (device.kind === 'counter') return presentQueue(await readAsCounter(deps, device), deps.clock.now());
  const nowMs = deps.clock.now();
  return { ...presentQueue(await readLine(deps.db, device.storeCode, nowMs), nowMs), tickets: [] };
}

export async function changeSettings(
  deps: Deps,
  device: Device,
  { stylists, paused }: { stylists?: number; paused?: boolean },
): Promise<CounterQueue> {
  const changed = await write(deps, device.storeCode, (writing) =>
    changeLine(writing, device.storeCode, (line, nowMs) => ({
      ...withContact(line, nowMs),
      stylists: stylists ?? line.stylists,
      paused: paused ?? line.paused,
    })),
  );
  return presentQueue(changed, deps.clock.now());
}

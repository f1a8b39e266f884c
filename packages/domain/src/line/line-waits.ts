import { estimateWaits } from './estimate-waits.ts';
import { onDuty } from './presses.ts';
import { progressOf } from './progress.ts';
import { type Line, placesIn, readyAt, servingOrder } from './store-line.ts';
import type { Place } from './taps.ts';
import type { WaitEstimate } from './wait-estimate.ts';

export interface LineWaits {
  order: Place[];
  /** One for each place in `order`. */
  waits: WaitEstimate[];
  /** One for each newcomer. */
  joining: WaitEstimate[];
}

/** The one source of every wait that is shown or promised. */
export function waitsOf(line: Line, newcomers: number, nowMs: number, dueAtMs: number = nowMs): LineWaits {
  const order = servingOrder(line, nowMs);
  const readyAtMs = [
    ...order.map((place) => progressOf(place, nowMs).returnedAtMs ?? readyAt(place, nowMs)),
    ...Array<number>(newcomers).fill(Math.max(dueAtMs, nowMs)),
  ];
  const cuts = placesIn(line, ['cutting'], nowMs).map((place) => progressOf(place, nowMs));
  const floor = {
    stylists: Math.max(1, onDuty(line)),
    cutsStartedAtMs: cuts.map(({ sinceMs }) => sinceMs),
    byChairs: line.presses.length > 0 && cuts.every(({ chair }) => chair !== null),
  };
  const all = estimateWaits(readyAtMs, floor, line.experience, nowMs);
  return { order, waits: all.slice(0, order.length), joining: all.slice(order.length) };
}

/** The waits of the next people to join. */
export function joiningWaits(line: Line, people: number, nowMs: number, dueAtMs?: number): WaitEstimate[] {
  return waitsOf(line, people, nowMs, dueAtMs).joining;
}

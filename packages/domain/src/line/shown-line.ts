import { iso } from '../time/dates.ts';
import type { LineWaits } from './line-waits.ts';
import { HOLD_MS, progressOf } from './progress.ts';
import type { ShownPlaces } from './standing.ts';
import { hasEnded } from './states.ts';
import { isOnTheWay, isTended, type Line, readyAt } from './store-line.ts';
import { UNKNOWN_NUMBER } from './taps.ts';

const ENDED_SHOWN = 20;

/** The day's places as anyone may see them. */
export function showPlaces(line: Line, { order, waits }: LineWaits, nowMs: number): ShownPlaces {
  const today = line.places
    .filter(({ day, number }) => day.number === line.day.number && number !== UNKNOWN_NUMBER)
    .map((place) => ({
      number: place.number,
      fromHome: place.fromHome !== null,
      ...progressOf(place, nowMs),
    }))
    .sort((a, b) => a.sinceMs - b.sinceMs || a.number - b.number);
  return {
    turns: today.flatMap(({ number, state, chair, sinceMs, fromHome }) =>
      state === 'called' || state === 'cutting'
        ? [{ number, state, chair, since: iso(sinceMs), fromHome }]
        : [],
    ),
    waiting: order.map((place, index) => {
      const { state, here } = progressOf(place, nowMs);
      const wait = isTended(line, nowMs) ? waits[index] : undefined;
      return {
        number: place.number,
        called: state === 'called',
        wait: wait ? { low: wait.low, high: wait.high } : null,
        fromHome: place.fromHome !== null,
        here,
        dueAt: isOnTheWay(place, nowMs) ? iso(readyAt(place, nowMs)) : null,
      };
    }),
    held: today
      .filter(({ state }) => state === 'held')
      .map(({ number, sinceMs }) => ({ number, until: iso(sinceMs + HOLD_MS) })),
    ended: today
      .filter(({ state }) => hasEnded(state))
      .slice(-ENDED_SHOWN)
      .map(({ number, state, ending }) => ({ number, state, ending })),
  };
}

import type { StoreTimes } from '../stores/opening-hours.ts';
import { type Closure, isInContact } from './check-in.ts';
import type { Experience } from './experience.ts';
import { type LineDay, lineDayAt, revisedEndOf } from './line-day.ts';
import { progressOf, stateOf } from './progress.ts';
import { isInLine, type PlaceState } from './states.ts';
import type { Logged, Place } from './taps.ts';

/** The most that a live count can say. */
export const MAX_IN_LINE = 999;
export const MAX_CHAIRS = 30;
/** For a store that lists no seats. */
export const USUAL_SEATS = 2;

export interface LineStore extends StoreTimes {
  code: string;
  seats: number;
  active: boolean;
  /** When its hours or zone last changed. */
  timesEditedAtMs: number | null;
}

export const CHAIR_ACTIONS = ['next', 'not_here', 'done', 'break'] as const;
export type ChairAction = (typeof CHAIR_ACTIONS)[number];

/** A press of one of a chair's buttons. The taps that it made on places have its id. */
export interface Press extends Logged {
  chair: number;
  action: ChairAction;
}

/** One store's line. It is plain data, the same on the server and on a counter, and a change makes a new one. */
export interface Line {
  store: LineStore;
  day: LineDay;
  /** The day's highest number in each series. */
  lastNumbers: Readonly<Record<string, number>>;
  /** The headcount, for a store that does not use its chairs' buttons. */
  stylists: number;
  paused: boolean;
  closure: Closure | null;
  /** The last word from a counter. Null while none is paired. */
  contactAtMs: number | null;
  experience: Experience;
  /** The latest of the day at each chair. */
  presses: readonly Press[];
  /** Those that have ended may be left out. */
  places: readonly Place[];
}

export function emptyLine(store: LineStore, experience: Experience, nowMs: number): Line {
  return {
    store,
    day: { number: 1, ...lineDayAt(store, nowMs) },
    lastNumbers: {},
    stylists: store.seats,
    paused: false,
    closure: null,
    contactAtMs: null,
    experience,
    presses: [],
    places: [],
  };
}

function withDayEnd<L extends Line>(line: L, endsAtMs: number): L {
  if (endsAtMs === line.day.endsAtMs) return line;
  const day = { ...line.day, endsAtMs };
  const places = line.places.map((place) => (place.day.number === day.number ? { ...place, day } : place));
  return { ...line, day, places };
}

/** The line on the day that `nowMs` falls in. Call it before any other rule. */
export function lineAt<L extends Line>(stored: L, nowMs: number): L {
  const line = withDayEnd(
    stored,
    revisedEndOf(stored.store, stored.day, stored.store.timesEditedAtMs ?? nowMs),
  );
  if (nowMs < line.day.endsAtMs) return line;
  const day = { number: line.day.number + 1, ...lineDayAt(line.store, nowMs) };
  return { ...line, day, lastNumbers: {}, paused: false, closure: null, presses: [] };
}

/** The line's day, or an earlier one for something that a tablet did before that began. */
export function dayOf({ store, day }: Line, atMs: number, nowMs: number): LineDay {
  const then = lineDayAt(store, atMs);
  return then.date < day.date && then.endsAtMs <= nowMs ? { number: day.number - 1, ...then } : day;
}

function inOrderOfJoining(a: Place, b: Place): number {
  return a.issuedAtMs - b.issuedAtMs || a.number - b.number;
}

export function placesIn(line: Line, states: readonly PlaceState[], nowMs: number): Place[] {
  return line.places.filter((place) => states.includes(stateOf(place, nowMs))).sort(inOrderOfJoining);
}

/** Whether a counter is saying who has been served. Without that, the line says nothing about the wait. */
export function isTended(line: Line, nowMs: number): boolean {
  return isInContact(line.contactAtMs, nowMs);
}

export function liveCount(line: Line, nowMs: number): number {
  return line.places.filter((place) => isInLine(stateOf(place, nowMs))).length;
}

/** Those who were called, then those back from a hold as they arrived, then the rest as they joined. */
export function servingOrder(line: Line, nowMs: number): Place[] {
  const returnedAt = (place: Place): number =>
    progressOf(place, nowMs).returnedAtMs ?? Number.MAX_SAFE_INTEGER;
  const waiting = placesIn(line, ['waiting'], nowMs).sort((a, b) => returnedAt(a) - returnedAt(b));
  return [...placesIn(line, ['called'], nowMs), ...waiting];
}

/** When a place can first be called: once its holder is due, or has said that they are here. */
export function readyAt(place: Place, nowMs: number): number {
  const { state, here, sinceMs, turnAtMs } = progressOf(place, nowMs);
  const arrivedAtMs = turnAtMs ?? (here && state === 'waiting' ? sinceMs : Infinity);
  return Math.max(place.issuedAtMs, Math.min(place.fromHome?.dueAtMs ?? 0, arrivedAtMs));
}

/** Others go ahead of such a place, and it keeps its position. */
export function isOnTheWay(place: Place, nowMs: number): boolean {
  const { state, here } = progressOf(place, nowMs);
  return state === 'waiting' && !here && readyAt(place, nowMs) > Math.max(nowMs, place.issuedAtMs);
}

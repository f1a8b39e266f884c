// Small pages use this, so it imports no rule that needs a store's hours.
import { MINUTE_MS } from '../time/duration.ts';
import { minutesUntilLeaving } from './check-in.ts';
import { type Ending, hasEnded, type PlaceState } from './states.ts';
import type { WaitRange } from './wait-estimate.ts';

export interface ShownPlaces {
  turns: {
    number: number;
    state: 'called' | 'cutting';
    chair: number | null;
    since: string;
    fromHome: boolean;
  }[];
  waiting: {
    number: number;
    called: boolean;
    wait: WaitRange | null;
    fromHome: boolean;
    here: boolean;
    dueAt: string | null;
  }[];
  held: { number: number; until: string }[];
  ended: { number: number; state: PlaceState; ending: Ending | null }[];
}

/** As much of the public line as says where a place stands. */
export interface ShownLine extends ShownPlaces {
  day: number;
  asOf: string;
  calledOff: boolean;
}

/** A place as the server last described it. The live line overrules its state. */
export interface KnownPlace {
  day: number;
  number: number;
  state: PlaceState;
  ending: Ending | null;
}

interface Waiting {
  /** Null while the line is not known. */
  ahead: number | null;
  wait: WaitRange | null;
  /** Whether "I'm here" would tell the store anything. */
  away: boolean;
}

/** The one thing to tell the holder of a place. */
export type Standing = { number: number } & (
  | ({ is: 'waiting' | 'next' | 'leave_now' } & Waiting)
  | ({ is: 'leave_at'; atMs: number } & Waiting)
  | { is: 'called' | 'in_chair'; chair: number | null }
  | { is: 'held'; untilMs: number | null }
  | { is: 'cancelled'; ending: Ending | null }
  | { is: 'store_closed' | 'done' | 'missed' }
);

/** Next calls a number and starts its cut in one tap, so a cut this young is still a call. */
export const WALK_TO_CHAIR_MS = 2 * MINUTE_MS;

function byState({ number, state, ending }: Omit<KnownPlace, 'day'>): Standing {
  if (state === 'waiting') return { number, is: state, ahead: null, wait: null, away: false };
  if (state === 'called' || state === 'cutting')
    return { number, is: state === 'called' ? state : 'in_chair', chair: null };
  if (state === 'held') return { number, is: state, untilMs: null };
  return state === 'cancelled' ? { number, is: state, ending } : { number, is: state };
}

function byLine(number: number, line: ShownLine, nowMs: number, travelMinutes: number): Standing | undefined {
  const isOwn = (entry: { number: number }): boolean => entry.number === number;
  const turn = line.turns.find(isOwn);
  if (turn) {
    const walking = turn.chair !== null && nowMs - Date.parse(turn.since) < WALK_TO_CHAIR_MS;
    return { number, is: turn.state === 'called' || walking ? 'called' : 'in_chair', chair: turn.chair };
  }
  const held = line.held.find(isOwn);
  if (held) return { number, is: 'held', untilMs: Date.parse(held.until) };
  const ahead = line.waiting.findIndex(isOwn);
  const entry = line.waiting[ahead];
  if (!entry) {
    const ended = line.ended.find(isOwn);
    return ended && byState(ended);
  }
  if (line.calledOff) return { number, is: 'store_closed' };

  const waiting = { number, ahead, wait: entry.wait, away: !entry.here };
  const first = line.waiting.find(({ called, dueAt }) => !called && dueAt === null);
  if (entry === first) return { ...waiting, is: 'next' };
  if (entry.here || travelMinutes === 0 || !entry.wait) return { ...waiting, is: 'waiting' };
  const atMs = Date.parse(line.asOf) + minutesUntilLeaving(entry.wait, travelMinutes) * MINUTE_MS;
  return atMs <= nowMs ? { ...waiting, is: 'leave_now' } : { ...waiting, is: 'leave_at', atMs };
}

export function standingOf(
  place: KnownPlace,
  line: ShownLine | undefined,
  nowMs: number,
  travelMinutes = 0,
): Standing {
  return (line?.day === place.day && byLine(place.number, line, nowMs, travelMinutes)) || byState(place);
}

/** What a party most needs to hear comes first. */
const URGENCY: readonly Standing['is'][] = [
  'called',
  'held',
  'store_closed',
  'next',
  'leave_now',
  'leave_at',
  'waiting',
  'in_chair',
  'done',
  'missed',
  'cancelled',
];

/** The one message for a party. Nobody is told to set out once one of them is in the store. */
export function partyStanding(
  places: readonly KnownPlace[],
  line: ShownLine | undefined,
  nowMs: number,
  travelMinutes = 0,
): Standing | undefined {
  const came = places.some((place) => ['in_chair', 'done'].includes(standingOf(place, line, nowMs).is));
  return places
    .map((place) => standingOf(place, line, nowMs, came ? 0 : travelMinutes))
    .sort((a, b) => URGENCY.indexOf(a.is) - URGENCY.indexOf(b.is))[0];
}

/** Whether the server must be asked again, since what it last said would be wrong once the line stops showing the place. */
export function isOutdated(place: KnownPlace, line: ShownLine): boolean {
  const shown = line.day === place.day ? byLine(place.number, line, 0, 0) : undefined;
  return shown ? hasEnded(place.state) && shown.is !== place.state : !hasEnded(place.state);
}

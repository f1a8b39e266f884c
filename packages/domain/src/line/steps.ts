import type { Ending, PlaceState } from './states.ts';

/** The steps of `POST /counter/tickets/{number}/{step}`. */
export const COUNTER_STEPS = ['call', 'absent', 'arrive', 'start', 'finish', 'remove'] as const;
/** The steps that staff take, and can undo. */
export const STAFF_STEPS = [...COUNTER_STEPS, 'not_here'] as const;
/** `cancel` is the customer's, and `close` comes with Close now. */
export const STEPS = [...STAFF_STEPS, 'cancel', 'close'] as const;

export type CounterStep = (typeof COUNTER_STEPS)[number];
export type StaffStep = (typeof STAFF_STEPS)[number];
export type Step = (typeof STEPS)[number];

/** How far a place has come. */
export interface Progress {
  state: PlaceState;
  /** When it came into that state. */
  sinceMs: number;
  /** Whether its holder is known to be in the store. */
  here: boolean;
  /** When its holder came back from a hold. */
  returnedAtMs: number | null;
  chair: number | null;
  /** When its turn first came, whether or not its holder was there. */
  turnAtMs: number | null;
  startedAtMs: number | null;
  /** Only from a tap: a cut that time alone ended has none. */
  finishedAtMs: number | null;
  ending: Ending | null;
}

export interface StepRule {
  from: readonly PlaceState[];
  to: PlaceState;
  /** Where the step has already had its effect, so that it is a harmless repeat. */
  settledIn?: readonly PlaceState[];
  /** Whether it brings back a place that was missed through another tablet's hold, which this one may not have heard of. */
  outranksMiss?: boolean;
  sets(was: Progress, atMs: number): Partial<Progress>;
}

const IN_LINE = ['waiting', 'called', 'held'] as const;

function turn(was: Progress, atMs: number): Partial<Progress> {
  return { turnAtMs: was.turnAtMs ?? atMs };
}

function hold(was: Progress, atMs: number): Partial<Progress> {
  return { ...turn(was, atMs), here: false, returnedAtMs: null, chair: null, startedAtMs: null };
}

function cancelling(ending: Ending): StepRule {
  return { from: IN_LINE, to: 'cancelled', sets: () => ({ ending, chair: null }) };
}

export const STEP_RULES: Record<Step, StepRule> = {
  call: {
    from: ['waiting', 'held'],
    to: 'called',
    settledIn: ['cutting', 'done'],
    outranksMiss: true,
    sets: turn,
  },
  absent: { from: ['waiting', 'called'], to: 'held', settledIn: ['missed'], sets: hold },
  not_here: { from: ['called', 'cutting'], to: 'held', settledIn: ['missed'], sets: hold },
  arrive: {
    from: ['waiting', 'held'],
    to: 'waiting',
    settledIn: ['called', 'cutting', 'done'],
    sets: (was, atMs) => ({ here: true, returnedAtMs: was.state === 'held' ? atMs : was.returnedAtMs }),
  },
  start: {
    from: IN_LINE,
    to: 'cutting',
    settledIn: ['done'],
    outranksMiss: true,
    sets: (was, atMs) => ({ ...turn(was, atMs), here: true, startedAtMs: atMs }),
  },
  finish: {
    from: [...IN_LINE, 'cutting'],
    to: 'done',
    outranksMiss: true,
    sets: (_, atMs) => ({ here: true, finishedAtMs: atMs }),
  },
  remove: cancelling('removed'),
  cancel: cancelling('gave_up'),
  close: cancelling('closed_now'),
};

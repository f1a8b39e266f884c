import { MINUTE_MS } from '../time/duration.ts';

/** How long the place of someone who was called and absent is kept. */
export const HOLD_MS = 10 * MINUTE_MS;

export const PLACE_STATES = ['waiting', 'called', 'held', 'cutting', 'done', 'missed', 'cancelled'] as const;
/** The steps that staff take, and can undo. */
export const COUNTER_STEPS = ['call', 'absent', 'arrive', 'start', 'finish', 'remove'] as const;
/** `miss` follows a hold that ran out; `cancel` is the customer's, or the end of the day's. */
export const STEPS = [...COUNTER_STEPS, 'miss', 'cancel'] as const;

export type PlaceState = (typeof PLACE_STATES)[number];
export type CounterStep = (typeof COUNTER_STEPS)[number];
export type Step = (typeof STEPS)[number];

export interface TakenStep {
  step: Step;
  atMs: number;
}

/** A place in a store's line. Its state is that of its last step, so undoing is dropping that step. */
export interface Place {
  number: number;
  issuedAtMs: number;
  steps: readonly TakenStep[];
}

const IN_LINE: readonly PlaceState[] = ['waiting', 'called', 'held'];

const RULES: Record<Step, { from: readonly PlaceState[]; to: PlaceState; settledIn?: PlaceState[] }> = {
  call: { from: ['waiting', 'held'], to: 'called', settledIn: ['cutting', 'done'] },
  absent: { from: ['waiting', 'called'], to: 'held', settledIn: ['missed'] },
  arrive: { from: ['held'], to: 'waiting', settledIn: ['called', 'cutting', 'done'] },
  start: { from: IN_LINE, to: 'cutting', settledIn: ['done'] },
  finish: { from: [...IN_LINE, 'cutting'], to: 'done' },
  remove: { from: IN_LINE, to: 'cancelled' },
  miss: { from: ['held'], to: 'missed' },
  cancel: { from: IN_LINE, to: 'cancelled' },
};

export function stateOf(ticket: Pick<Place, 'steps'>): PlaceState {
  const last = ticket.steps.at(-1);
  return last ? RULES[last.step].to : 'waiting';
}

/** When the ticket came into its present state. */
export function changedAt(ticket: Place): number {
  return ticket.steps.at(-1)?.atMs ?? ticket.issuedAtMs;
}

/** Issued, and not yet started, cancelled or missed. */
export function isInLine(state: PlaceState): boolean {
  return IN_LINE.includes(state);
}

export function wasCut(state: PlaceState): boolean {
  return state === 'cutting' || state === 'done';
}

export function hasEnded(state: PlaceState): boolean {
  return !isInLine(state) && state !== 'cutting';
}

/**
 * The ticket after a step: the same object if the step has already had its effect, and null if it cannot be
 * taken. `atMs` may lie in the past, for a tap that a counter made while it was offline.
 */
export function takeStep<T extends Place>(ticket: T, step: Step, atMs: number): T | null {
  const last = ticket.steps.at(-1);
  const beatsMiss = last?.step === 'miss' && atMs < last.atMs && step !== 'absent';
  const current = beatsMiss ? { ...ticket, steps: ticket.steps.slice(0, -1) } : ticket;
  const state = stateOf(current);
  const { from, to, settledIn } = RULES[step];
  if (state === to || settledIn?.includes(state)) return ticket;
  if (!from.includes(state)) return null;
  return { ...current, steps: [...current.steps, { step, atMs: Math.max(atMs, changedAt(current)) }] };
}

/** The step that the counter's Undo would take back. */
export function undoableStep(ticket: Place): CounterStep | null {
  const last = ticket.steps.at(-1)?.step;
  return COUNTER_STEPS.find((step) => step === last) ?? null;
}

/** Undo names its step, so that repeating it cannot take back a second one. */
export function undoStep<T extends Place>(ticket: T, step: CounterStep): T {
  return undoableStep(ticket) === step ? { ...ticket, steps: ticket.steps.slice(0, -1) } : ticket;
}

export function expireHold<T extends Place>(ticket: T, nowMs: number): T {
  const dueMs = changedAt(ticket) + HOLD_MS;
  return stateOf(ticket) === 'held' && nowMs > dueMs ? (takeStep(ticket, 'miss', dueMs) ?? ticket) : ticket;
}

/** Those who were called, then those back from a hold as they arrived, then the rest by number. */
export function servingOrder<T extends Place>(tickets: readonly T[]): T[] {
  const called: T[] = [];
  const returned: T[] = [];
  const rest: T[] = [];
  for (const ticket of tickets) {
    const last = ticket.steps.at(-1)?.step;
    if (!last) rest.push(ticket);
    else if (last === 'call') called.push(ticket);
    else if (last === 'arrive') returned.push(ticket);
  }
  return [...called, ...returned.sort((a, b) => changedAt(a) - changedAt(b)), ...rest];
}

/** When the ticket's turn first came, whether or not its holder was there. */
export function turnAt(ticket: Place): number | null {
  const first = ticket.steps[0];
  return first && ['call', 'absent', 'start'].includes(first.step) ? first.atMs : null;
}

/** How long the cut took, if staff marked both its start and its end. */
export function cutDurationMs(ticket: Place): number | null {
  const [start, finish] = ticket.steps.slice(-2);
  return start?.step === 'start' && finish?.step === 'finish' ? finish.atMs - start.atMs : null;
}

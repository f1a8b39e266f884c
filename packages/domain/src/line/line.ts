import {
  changedAt,
  cutDurationMs,
  expireHold,
  isInLine,
  type Place,
  servingOrder,
  stateOf,
  takeStep,
  turnAt,
} from './place.ts';
import {
  type Experience,
  estimateWaits,
  type Floor,
  forgetCut,
  isNoWait,
  learnFromPromise,
  type PromiseOutcome,
  paceOf,
  promiseOutcome,
  rememberCut,
  type WaitEstimate,
  type WaitRange,
} from './wait-estimate.ts';

/** The most that a live count can say. */
export const MAX_IN_LINE = 999;
export const MAX_STYLISTS = 30;

export interface PromisedPlace extends Place {
  /** The wait that its holder was told on joining. */
  promise: WaitRange | null;
}

/** One store's line on one day. Changes return a new line, and keep every ticket that they do not touch. */
export interface Line<T extends PromisedPlace = PromisedPlace> {
  nextNumber: number;
  stylists: number;
  experience: Experience;
  /** In the order of their numbers. Tickets that have ended may be left out. */
  tickets: readonly T[];
}

export function liveCount(line: Line): number {
  return line.tickets.filter((ticket) => isInLine(stateOf(ticket))).length;
}

export function floorOf(line: Line, nowMs: number): Floor {
  const cutting = line.tickets.filter((ticket) => stateOf(ticket) === 'cutting');
  return { stylists: line.stylists, cuttingForMs: cutting.map((ticket) => nowMs - changedAt(ticket)) };
}

/** The waits of the next people to join. */
export function joiningWaits(line: Line, people: number, nowMs: number): WaitEstimate[] {
  const ahead = servingOrder(line.tickets).length;
  return estimateWaits(ahead + people, floorOf(line, nowMs), paceOf(line.experience)).slice(ahead);
}

/** Adds a party to the end of the line. `details` holds what the caller keeps with each of its tickets. */
export function join<L extends Line>(
  line: L,
  details: readonly Omit<L['tickets'][number], keyof PromisedPlace>[],
  nowMs: number,
): L {
  const waits = joiningWaits(line, details.length, nowMs);
  const joined = details.map((detail, place) => {
    const wait = waits[place];
    const promise = wait ? { low: wait.low, high: wait.high } : null;
    return { number: line.nextNumber + place, issuedAtMs: nowMs, steps: [], promise, ...detail };
  });
  return { ...line, nextNumber: line.nextNumber + joined.length, tickets: [...line.tickets, ...joined] };
}

export function outcomeOf(ticket: PromisedPlace): PromiseOutcome | null {
  const turnMs = turnAt(ticket);
  return ticket.promise && turnMs !== null
    ? promiseOutcome(ticket.promise, turnMs - ticket.issuedAtMs)
    : null;
}

function learn(experience: Experience, before: PromisedPlace, after: PromisedPlace): Experience {
  const [cutBefore, cutAfter] = [cutDurationMs(before), cutDurationMs(after)];
  if (cutBefore === null && cutAfter !== null) return rememberCut(experience, cutAfter);
  if (cutBefore !== null && cutAfter === null) return forgetCut(experience, cutBefore);
  const outcome = outcomeOf(before) === null ? outcomeOf(after) : null;
  // A free chair is an easy promise. Learning from it would narrow a quiet store's ranges for its busy hours.
  return outcome && after.promise && !isNoWait(after.promise)
    ? learnFromPromise(experience, outcome)
    : experience;
}

/** Changes tickets, and learns from the cuts that ended and the turns that came. */
export function changeTickets<L extends Line>(
  line: L,
  change: (ticket: L['tickets'][number]) => L['tickets'][number],
): L {
  let { experience } = line;
  const tickets = line.tickets.map((before) => {
    const after = change(before);
    if (after !== before) experience = learn(experience, before, after);
    return after;
  });
  return { ...line, experience, tickets };
}

export function expireHolds<L extends Line>(line: L, nowMs: number): L {
  return changeTickets(line, (ticket) => expireHold(ticket, nowMs));
}

/** Cancels whoever still waits and ends forgotten cuts, whose times say nothing about the store's pace. */
export function closeDay<L extends Line>(line: L, atMs: number): L {
  const tickets = line.tickets.map(
    (ticket) => takeStep(ticket, stateOf(ticket) === 'cutting' ? 'finish' : 'cancel', atMs) ?? ticket,
  );
  return { ...line, nextNumber: 1, tickets };
}

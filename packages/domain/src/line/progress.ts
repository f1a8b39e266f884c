import { HOUR_MS, MINUTE_MS } from '../time/duration.ts';
import { isInLine, type PlaceState, wasCut } from './states.ts';
import { type Progress, STAFF_STEPS, STEP_RULES, type StaffStep } from './steps.ts';
import { LAST_TAP, type Place, type Tap, UNKNOWN_NUMBER } from './taps.ts';

/** How long the place of someone who was called and absent is kept. */
export const HOLD_MS = 10 * MINUTE_MS;
/** A cut whose end nobody tapped is taken to be over after this. */
const FORGOTTEN_CUT_MS = 2 * HOUR_MS;

/** One change of a place. Several tablets may each have asked for it, and it stands until all have undone it. */
interface Move {
  taps: [Tap, ...Tap[]];
  before: Progress;
  after: Progress;
}

interface History {
  moves: Move[];
  /** The ids of the taps that fitted nowhere. */
  unfit: string[];
}

function justIssued({ issuedAtMs, fromHome }: Place): Progress {
  return {
    state: 'waiting',
    sinceMs: issuedAtMs,
    here: !fromHome,
    returnedAtMs: null,
    chair: null,
    turnAtMs: null,
    startedAtMs: null,
    finishedAtMs: null,
    ending: null,
  };
}

/** What time alone has done by `atMs`. It is never stored, so a late tap can come before it. */
function lapse(progress: Progress, { day }: Place, atMs: number): Progress {
  const { state, sinceMs } = progress;
  if (state === 'held' && sinceMs + HOLD_MS < Math.min(atMs, day.endsAtMs))
    return { ...progress, state: 'missed', sinceMs: sinceMs + HOLD_MS };
  const overAtMs = Math.min(sinceMs + FORGOTTEN_CUT_MS, day.endsAtMs);
  if (state === 'cutting' && atMs >= overAtMs) return { ...progress, state: 'done', sinceMs: overAtMs };
  if (isInLine(state) && atMs >= day.endsAtMs)
    return { ...progress, state: 'cancelled', sinceMs: day.endsAtMs, ending: 'day_ended', chair: null };
  return progress;
}

function move(taps: Move['taps'], before: Progress): Move {
  const [{ step, chair = before.chair, atMs }] = taps;
  const sinceMs = Math.max(atMs, before.sinceMs);
  const { to: state, sets } = STEP_RULES[step];
  return { taps, before, after: { ...before, state, sinceMs, chair, ...sets(before, sinceMs) } };
}

/** Returns whether the tap fitted. */
function take(moves: Move[], tap: Tap, place: Place): boolean {
  const last = moves.at(-1);
  const now = lapse(last?.after ?? justIssued(place), place, tap.atMs);
  const { from, to, settledIn, outranksMiss } = STEP_RULES[tap.step];
  const inAnotherChair = wasCut(now.state) && (tap.chair ?? now.chair) !== (now.chair ?? tap.chair ?? null);
  if (inAnotherChair || tap.atMs >= place.day.endsAtMs) return false;

  const isOwn = last?.taps.some(({ device }) => device === tap.device);
  if (last?.taps[0].step === tap.step && now.state === to) {
    if (!isOwn) last.taps.push(tap);
    return true;
  }
  const fits = from.includes(now.state) || (now.state === 'missed' && outranksMiss && !isOwn);
  if (fits) moves.push(move([tap], now));
  return fits || now.state === to || (settledIn?.includes(now.state) ?? false);
}

/** Returns whether the undo found its tap still last. */
function takeBack(moves: Move[], undo: Tap, place: Place): boolean {
  const last = moves.at(-1);
  if (last?.taps[0].step !== undo.step || undo.atMs >= place.day.endsAtMs) return false;
  const target =
    undo.undoes === LAST_TAP
      ? (last.taps.find(({ device }) => device === undo.device) ?? last.taps.at(-1))
      : last.taps.find(({ id }) => id === undo.undoes);
  if (!target) return false;

  moves.pop();
  const [first, ...others] = last.taps.filter((tap) => tap !== target);
  const earlier = moves.at(-1);
  if (first) moves.push(move([first, ...others], last.before));
  // A hold that would have run out meanwhile starts again, or the undo would cost its holder the place.
  else if (earlier && lapse(earlier.after, place, undo.atMs).state === 'missed')
    earlier.after = { ...earlier.after, sinceMs: undo.atMs };
  return true;
}

// Every rule asks for every place's state, and a place never changes: a tap makes a new one.
const histories = new WeakMap<Place, History>();

function historyOf(place: Place): History {
  const known = histories.get(place);
  if (known) return known;
  const history: History = { moves: [], unfit: [] };
  for (const tap of place.taps)
    if (!(tap.undoes ? takeBack : take)(history.moves, tap, place)) history.unfit.push(tap.id);
  histories.set(place, history);
  return history;
}

export function progressOf(place: Place, nowMs: number): Progress {
  const progress = lapse(historyOf(place).moves.at(-1)?.after ?? justIssued(place), place, nowMs);
  const mayWait = !place.replaced && place.number !== UNKNOWN_NUMBER;
  return mayWait || !isInLine(progress.state)
    ? progress
    : { ...progress, state: 'cancelled', ending: 'replaced', chair: null };
}

export function stateOf(place: Place, nowMs: number): PlaceState {
  return progressOf(place, nowMs).state;
}

/** Whether one of the place's taps fitted nowhere, and so changed nothing. */
export function isUnfit(place: Place, tapId: string): boolean {
  return historyOf(place).unfit.includes(tapId);
}

/** The taps that stand, one for each change of the place. */
export function standingTaps(place: Place): Tap[] {
  return historyOf(place).moves.map(({ taps }) => taps[0]);
}

/** The tap that the counter's Undo would take back. */
export function undoableTap(place: Place): (Tap & { step: StaffStep }) | null {
  const tap = historyOf(place).moves.at(-1)?.taps.at(-1);
  const step = STAFF_STEPS.find((staffStep) => staffStep === tap?.step);
  // Undoing any other step would put it back in line.
  return tap && step && (!place.replaced || step === 'finish') ? { ...tap, step } : null;
}

import { MINUTE_MS } from '../time/duration.ts';

/** When a place could first be called, when it first was, and when its cut was tapped as started and as finished. */
export interface TurnTimes {
  readyAtMs: number;
  turnAtMs: number;
  startedAtMs: number | null;
  finishedAtMs: number | null;
}

/** From the end of a cut to the start of the next, at a chair that has people waiting. */
export const CHANGEOVER_MINUTES = 1;
/** Outside these, a cut's time is a slip of the finger or a forgotten tap. */
export const SHORTEST_CUT_MS = 2 * MINUTE_MS;
export const LONGEST_CUT_MS = 60 * MINUTE_MS;
/** Taps closer than this are one gesture. */
const AT_ONCE_MS = 0.4 * MINUTE_MS;

export function hadToWait({ readyAtMs, turnAtMs }: TurnTimes): boolean {
  return turnAtMs - readyAtMs > AT_ONCE_MS;
}

export interface CutEnd {
  /**
   * `handover`: with the turn of someone who was waiting, so the time includes the changeover.
   * `late`: with the turn of someone who had just come in, so the chair may have stood empty for much of the time.
   * `prompt`: on its own, and the next to come did not wait. `plain`: on its own, otherwise.
   */
  tapped: 'handover' | 'late' | 'prompt' | 'plain';
  /** Null if the taps do not show how long the cut took. */
  durationMs: number | null;
}

/** What a cut's Finish says, given the turns that came after its own, in order. Null if it has none. */
export function endOfCut(
  { startedAtMs, finishedAtMs }: TurnTimes,
  later: readonly TurnTimes[],
): CutEnd | null {
  if (startedAtMs === null || finishedAtMs === null) return null;
  const tappedMs = finishedAtMs - startedAtMs;
  const durationMs = tappedMs >= SHORTEST_CUT_MS && tappedMs <= LONGEST_CUT_MS ? tappedMs : null;
  const next = later.find(({ turnAtMs }) => turnAtMs > finishedAtMs - AT_ONCE_MS);
  if (!next) return { tapped: 'plain', durationMs };
  if (next.turnAtMs >= finishedAtMs + AT_ONCE_MS)
    return { tapped: hadToWait(next) ? 'plain' : 'prompt', durationMs };
  return hadToWait(next) ? { tapped: 'handover', durationMs } : { tapped: 'late', durationMs: null };
}

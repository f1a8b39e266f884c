// Small pages use this, so it imports nothing.
export const PLACE_STATES = ['waiting', 'called', 'held', 'cutting', 'done', 'missed', 'cancelled'] as const;
export type PlaceState = (typeof PLACE_STATES)[number];

/** Why a place was cancelled. `replaced`: its holder checked in again. */
export const ENDINGS = ['removed', 'gave_up', 'closed_now', 'day_ended', 'replaced'] as const;
export type Ending = (typeof ENDINGS)[number];

/** Issued, and not yet started, cancelled or missed. */
export function isInLine(state: PlaceState): boolean {
  return state === 'waiting' || state === 'called' || state === 'held';
}

export function wasCut(state: PlaceState): boolean {
  return state === 'cutting' || state === 'done';
}

export function hasEnded(state: PlaceState): boolean {
  return !isInLine(state) && state !== 'cutting';
}

/** Known to have had no cut. One left at the day's end may have: staff skip taps, and a store may have only a kiosk. */
export function isUnserved({ state, ending }: { state: PlaceState; ending: Ending | null }): boolean {
  return state === 'missed' || (state === 'cancelled' && ending !== 'day_ended');
}

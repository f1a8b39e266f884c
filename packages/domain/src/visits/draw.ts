import type { Translations } from '../text/translations.ts';
import { addMonths, type IsoMonth, instantAt } from '../time/calendar.ts';

export interface Prize {
  name: string;
  nameTranslations?: Translations;
  count: number;
}

export function monthEndsAtMs(month: IsoMonth, timeZone: string): number {
  return instantAt(`${addMonths(month, 1)}-01`, 0, timeZone);
}

export function prizeCount(prizes: readonly Prize[]): number {
  return prizes.reduce((total, prize) => total + prize.count, 0);
}

export function winnerCount({ entries, prizes }: { entries: number; prizes: readonly Prize[] }): number {
  return Math.min(entries, prizeCount(prizes));
}

/** Prizes go out in the order listed: each takes a run of places, counted from 1. */
export function prizePlaces(prizes: readonly Prize[]): (Prize & { first: number; last: number })[] {
  let last = 0;
  return prizes.map((prize) => {
    const first = last + 1;
    last += prize.count;
    return { ...prize, first, last };
  });
}

/** Opening a result takes both the draw and a later month's stamp, in either order. */
export function revealedAtMs(drawnAtMs: number | null, laterStampAtMs: number | null): number | null {
  return drawnAtMs === null || laterStampAtMs === null ? null : Math.max(drawnAtMs, laterStampAtMs);
}

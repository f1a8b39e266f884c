import type { PublicLine } from '@salon/contract/queue';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { useEffect, useRef } from 'react';
import { useChain } from '../chain.ts';
import { announce } from './sound.ts';

/** An older turn was tapped offline or is back through an Undo, and its customer has long been seated. */
const WORTH_CALLING_MS = MINUTE_MS;

/** Calls each number out once, and again if it is given another chair. */
export function useAnnouncements(line: PublicLine | undefined): void {
  const languages = useChain()?.languages;
  const heard = useRef<PublicLine['turns']>(undefined);
  useEffect(() => {
    const before = heard.current;
    heard.current = line?.turns;
    if (!line || !before || !languages) return;
    const fresh = line.turns.filter(
      ({ number, chair, since }) =>
        Date.parse(line.asOf) - Date.parse(since) < WORTH_CALLING_MS &&
        !before.some((turn) => turn.number === number && turn.chair === chair),
    );
    if (fresh.length > 0) announce(fresh, languages);
  }, [line, languages]);
}

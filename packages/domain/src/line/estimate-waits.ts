import { MINUTE_MS } from '../time/duration.ts';
import type { Experience } from './experience.ts';
import { P, type Pace, paceOf, SHOW_RATE } from './pace.ts';
import type { WaitEstimate } from './wait-estimate.ts';

/** What the counter shows of the floor. Both are hints: staff may have left either as it was. */
export interface Floor {
  stylists: number;
  /** The start of each cut that has not been finished. */
  cutsStartedAtMs: readonly number[];
}

/** A share of a chair, which comes free in so many minutes and again after every turn. */
interface Opening {
  minutes: number;
  share: number;
}

const THIRDS = [1 / 6, 1 / 2, 5 / 6];

function sum(openings: readonly Opening[]): number {
  return openings.reduce((total, { share }) => total + share, 0);
}

function cutOpenings(elapsed: number, untapped: number, pace: Pace): Opening[] {
  const shape = (P.sharp * 1.81) / pace.variation;
  const median = pace.cycleMinutes / Math.sqrt(1 + pace.variation ** 2);
  const lasts = 1 / (1 + (Math.max(0, elapsed) / median) ** shape);
  const share = lasts / (lasts + (1 - lasts) * untapped) / THIRDS.length;
  return THIRDS.map((third) => ({
    minutes: Math.min(2 * median, median * (1 / (lasts * third) - 1) ** (1 / shape) - elapsed),
    share,
  }));
}

export function estimateWaits(
  readyAtMs: readonly number[],
  floor: Floor,
  experience: Experience,
  nowMs: number,
): WaitEstimate[] {
  const stylists = Math.max(1, floor.stylists);
  const pace = paceOf(experience, stylists);
  const settledMs = nowMs - P.settle * MINUTE_MS;
  const lastReadyMs = Math.min(
    experience.turns.at(-1)?.readyAtMs ?? 0,
    experience.turns.at(-1)?.turnAtMs ?? 0,
  );
  const passedBeforeMs = readyAtMs.filter((atMs) => atMs < lastReadyMs).length <= P.ghosts ? lastReadyMs : 0;
  const busy = readyAtMs.some((atMs) => atMs < settledMs && atMs >= passedBeforeMs);
  const untapped = busy
    ? Math.max(pace.untappedWhenBusy, P.idleBreak * pace.untappedWhenIdle)
    : pace.untappedWhenIdle;
  let openings = floor.cutsStartedAtMs.flatMap((atMs) =>
    cutOpenings((nowMs - atMs) / MINUTE_MS, Math.max(P.minUntapped, untapped), pace),
  );
  const ended = experience.turns.flatMap(({ finishedAtMs }) =>
    finishedAtMs !== null && finishedAtMs > settledMs ? [finishedAtMs] : [],
  );
  const since = Math.min(...ended) - 5000;
  const between = Math.max(0, ended.length - floor.cutsStartedAtMs.filter((atMs) => atMs >= since).length);
  const hinted = stylists * pace.chairsPerStylist;
  const seen = sum(openings);
  let free: number;
  const expectedChairs =
    (P.wHint * hinted +
      P.wRecent * pace.recentChairs +
      Math.max(0, 1 - P.wNow - P.wHint - P.wRecent) * pace.usualChairs) /
    Math.max(1 - P.wNow, P.wHint + P.wRecent);
  if (busy) {
    free = Math.min(between, Math.max(0, Math.max(stylists, hinted) - seen));
    const trust = 1 - P.seenTrust * pace.untappedWhenBusy;
    const scale = seen > 0.05 ? trust + ((1 - trust) * expectedChairs) / seen : 1;
    openings = openings.map((each) => ({ ...each, share: each.share * scale }));
  } else {
    const snapped = Math.abs(pace.chairsPerStylist - 1) < P.hintTol ? stylists : hinted;
    free = Math.max(between, Math.max(1, snapped) - seen);
  }
  openings.push({ minutes: busy ? 0.5 : 0, share: free });
  const now = sum(openings);
  const later = P.wNow * now + (1 - P.wNow) * expectedChairs;
  for (const third of THIRDS) openings.push({ minutes: 2 * third * P.back, share: (later - now) / 3 });

  const turn = pace.cycleMinutes * SHOW_RATE;
  const left = readyAtMs.map((atMs, index) => ({ index, due: (atMs - nowMs) / MINUTE_MS }));
  const waits: WaitEstimate[] = [];
  let [freed, minutes] = [0, 0];
  for (let ahead = 0, skip = false; left.length > 0; ahead += skip ? 0 : 1) {
    while (freed < ahead + P.level) {
      const next = openings.reduce((a, b) => (b.minutes < a.minutes ? b : a));
      minutes = next.minutes;
      freed += next.share;
      next.minutes += turn;
    }
    const from = Math.max(
      minutes,
      left.reduce((a, b) => Math.min(a, b.due), Infinity),
    );
    const [place] = left.splice(
      left.findIndex(({ due }) => due <= from),
      1,
    );
    if (!place) break;
    skip = (readyAtMs[place.index] ?? 0) < passedBeforeMs;
    if (from <= 0.5 && free >= ahead + 0.85) {
      waits[place.index] = { expected: 0, low: 0, high: 1 };
      continue;
    }
    const fromCuts =
      ((pace.variation * pace.cycleMinutes) ** 2 * (ahead + P.floorDev * later + 0.5)) / later ** 2;
    const deviation = Math.sqrt(fromCuts + (P.drift * minutes) ** 2);
    const low = Math.max(0, Math.round(Math.max(place.due, minutes - experience.reachBelow * deviation)));
    waits[place.index] = {
      expected: from,
      low,
      high: Math.max(low + 2, Math.round(minutes + experience.reachAbove * deviation)),
    };
  }
  return waits;
}

import { slotOfWeek, type UsualWeek, type WallSample } from './forecast.ts';
import { MAX_WAITING } from './live-wait.ts';

export const OUTLOOK_MINUTES = [30, 60] as const;

/**
 * How a store's count moves on. The outlook is `live + trend * (usual then - usual now) + pull * (usual now - live)`:
 * 0 and 0 repeat the live count, and 1 and 1 give the forecast.
 */
export interface Blend {
  trend: number;
  pull: number;
}

/** For a store with too little history to learn from. */
const REPEAT_LIVE: Blend = { trend: 0, pull: 0 };
const MIN_EXAMPLES = 50;
/** How far from the wanted time a sample may lie and still stand for it. */
const TOLERANCE_MINUTES = 8;

const STEPS = Array.from({ length: 11 }, (_, step) => step / 10);
const BLENDS: Blend[] = STEPS.flatMap((trend) => STEPS.map((pull) => ({ trend, pull })));

interface Situation {
  live: number;
  usualNow: number;
  usualThen: number;
}

function blended({ trend, pull }: Blend, { live, usualNow, usualThen }: Situation): number {
  const expected = live + trend * (usualThen - usualNow) + pull * (usualNow - live);
  return Math.min(MAX_WAITING, Math.max(0, Math.round(expected)));
}

function usualAt(week: UsualWeek, wallMinute: number): number | undefined {
  return week[slotOfWeek(wallMinute)]?.waiting;
}

/** Each sample that has another about `minutes` after it, with that one. The samples are in order of time. */
export function* samplesApart<S extends WallSample>(
  samples: readonly S[],
  minutes: number,
): Generator<[S, S]> {
  let later = 0;
  for (const sample of samples) {
    const gapAt = (index: number): number =>
      (samples[index]?.wallMinute ?? Infinity) - sample.wallMinute - minutes;
    while (gapAt(later + 1) <= -gapAt(later)) later++;
    const outcome = samples[later];
    if (outcome && Math.abs(gapAt(later)) <= TOLERANCE_MINUTES) yield [sample, outcome];
  }
}

/** The blend that would have erred least on this history. Among equals, the one nearest to the live count. */
export function learnBlend(samples: readonly WallSample[], week: UsualWeek, minutes: number): Blend {
  // Short queues repeat a few situations, so each is scored once and weighted.
  const examples = new Map<number, Situation & { outcome: number; times: number }>();
  let count = 0;
  for (const [{ wallMinute, waiting: live }, { waiting: outcome }] of samplesApart(samples, minutes)) {
    const usualNow = usualAt(week, wallMinute);
    const usualThen = usualAt(week, wallMinute + minutes);
    if (usualNow === undefined || usualThen === undefined) continue;
    const key = ((live * 1_000 + usualNow) * 1_000 + usualThen) * 1_000 + outcome;
    const known = examples.get(key);
    if (known) known.times++;
    else examples.set(key, { live, usualNow, usualThen, outcome, times: 1 });
    count++;
  }
  if (count < MIN_EXAMPLES) return REPEAT_LIVE;

  const distinct = [...examples.values()];
  let best = { blend: REPEAT_LIVE, error: Infinity };
  for (const blend of BLENDS) {
    let error = 0;
    for (const example of distinct)
      error += example.times * Math.abs(blended(blend, example) - example.outcome);
    if (error < best.error) best = { blend, error };
  }
  return best.blend;
}

/** The likely count some minutes on: the forecast without a live count, and the live count without a forecast. */
export function outlookAt(
  week: UsualWeek,
  blend: Blend,
  now: { wallMinute: number; live: number | null },
  minutes: number,
): number | null {
  const usualNow = usualAt(week, now.wallMinute);
  const usualThen = usualAt(week, now.wallMinute + minutes);
  if (now.live === null) return usualThen ?? null;
  if (usualNow === undefined || usualThen === undefined) return now.live;
  return blended(blend, { live: now.live, usualNow, usualThen });
}

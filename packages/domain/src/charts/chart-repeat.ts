import { DAY_MS } from '../time/duration.ts';
import { type Chart, listPhotos, type Photos } from './chart.ts';
import { stepAmount } from './cut-amounts.ts';
import { BAND_WIDTH, ZONES } from './cut-request.ts';

/** Without feedback, the day that the chart was made stands for the day of the cut. */
export function cutAtMs(chart: Chart): number {
  return chart.result?.cutAtMs ?? chart.createdAtMs;
}

export function weeksSince(thenMs: number, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - thenMs) / (7 * DAY_MS)));
}

/** A result photo takes its view as "last time", unless "like this" has it. One marked "now" is out of date. */
function carriedPhotos(last: Chart): Photos {
  const photos: Photos = {};
  for (const { view, ...photo } of listPhotos(last.photos)) {
    if (photo.mark !== 'now') photos[view] = photo;
  }
  for (const { view, ...photo } of listPhotos(last.result?.photos ?? {})) {
    if (photos[view]?.mark !== 'likeThis') photos[view] = { ...photo, mark: 'lastTime' };
  }
  return photos;
}

/** Today's chart from the last one: a zone that came out wrong moves one band, and its amount one step. */
export function repeatChart(last: Chart, id: string, nowMs: number): Chart {
  const next: Chart = {
    ...last,
    id,
    amounts: { ...last.amounts },
    versusLastTime: {},
    photos: carriedPhotos(last),
    previousCutAtMs: cutAtMs(last),
    result: null,
    // It heads the list, even if the clock was corrected in between.
    createdAtMs: Math.max(nowMs, last.createdAtMs + 1),
    updatedAtMs: nowMs,
  };
  for (const zone of ZONES) {
    const verdict = last.result?.verdicts[zone];
    if (verdict === undefined || verdict === 'right') continue;
    const direction = verdict === 'tooShort' ? 'longer' : 'shorter';
    const moved = last[zone] + (direction === 'longer' ? -BAND_WIDTH : BAND_WIDTH);
    next[zone] = Math.min(100, Math.max(0, moved));
    next.versusLastTime[zone] = direction;
    const amount = last.amounts[zone];
    if (amount) next.amounts[zone] = stepAmount(amount, direction);
  }
  return next;
}

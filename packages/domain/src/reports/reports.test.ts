import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { daysShapedLike } from './alike-days.ts';
import { figuresOf } from './figures.ts';
import { replay } from './replay.ts';
import { planWeekday, USUAL_TARGET } from './staffing-plan.ts';
import { addTally, sumTallies } from './tally.ts';
import { tallyDay } from './tally-day.ts';

const DAY = { date: '2027-01-05', timeZone: 'UTC', seats: 1, answers: 0 };
const at = (minute) => (minute === null ? null : Date.parse('2027-01-05T10:00Z') + minute * 60_000);
const cut = (joined, started, finished) => ({
  ...{ source: 'store', state: 'done', promise: null, chair: null },
  ...{ joinedAtMs: at(joined), turnAtMs: at(started), startedAtMs: at(started), finishedAtMs: at(finished) },
});

describe('a tally', () => {
  test('gives the true median and longest wait of any days that are added, or taken out again', () => {
    const waits = fc.array(fc.nat(200), { minLength: 1, maxLength: 20 });
    const tallyOf = (minutes) =>
      tallyDay(
        minutes.map((wait) => cut(0, wait, null)),
        DAY,
      ).tally;
    fc.assert(
      fc.property(waits, waits, waits, (a, b, c) => {
        const all = [...a, ...b].sort((x, y) => x - y);
        const sum = addTally(sumTallies([a, c, b].map(tallyOf)), tallyOf(c), -1);
        expect(figuresOf(sum)).toMatchObject({
          issued: all.length,
          medianWaitMinutes: (all[(all.length - 1) >> 1] + all[all.length >> 1]) / 2,
          longestWaitMinutes: all.at(-1),
        });
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  test('does not time a cut whose Finish waited for the next customer to walk in', () => {
    const { tally, workload } = tallyDay([cut(0, 0, 10), cut(5, 10, 50), cut(50, 50, 62)], DAY);
    // The second counts as the others' mean: 33 minutes of 62.
    expect(figuresOf(tally)).toMatchObject({ cutMinutes: 11, chairUsePercent: 53.2 });
    expect(workload).toEqual({ arrivals: [600, 605, 650], chairSeconds: [600, 720], chairs: { 10: 1 } });
  });

  test('has no cut time or chair use where only Start is tapped', () => {
    const { tally } = tallyDay([cut(0, 0, null), cut(5, 12, null)], DAY);
    expect(figuresOf(tally)).toMatchObject({ served: 2, cutMinutes: null, chairUsePercent: null });
  });
});

test('a replay serves in order, brings a stylist in on the hour, and keeps the last ones until the line is empty', () => {
  const day = [630, 630, 635, 700, 715, 715].map((minute) => ({
    minute,
    slot: Number(minute >= 660),
    chairMinutes: 40,
  }));
  const waits = [];
  replay(day, { hours: [10, 11], stylists: [1, 2] }, (minutes) => waits.push(minutes));
  expect(waits).toEqual([0, 30, 35, 0, 0, 25]);
});

describe('a staffing plan', () => {
  const rush = [...Array(16).keys()].map((turn) => 720 + Math.floor(3.7 * turn));
  const day = { arrivals: [610, 650, 690, ...rush, 800, 850, 880], chairSeconds: [], chairs: { 12: 2 } };
  const history = {
    open: [{ opens: 600, closes: 900 }],
    days: Array(8).fill(day),
    otherWeekdays: [],
    chairSeconds: Array(30).fill(720),
    seats: 6,
  };
  const total = ({ hours }) => hours.reduce((sum, { stylists }) => sum + stylists, 0);

  test('puts stylists where the customers are, and says what one more or fewer would do', async () => {
    const plan = await planWeekday(history, USUAL_TARGET);
    const [first, , noon] = plan.hours;
    expect(plan.state).toBe('ready');
    expect(plan.percent).toBeGreaterThanOrEqual(80);
    expect(first).toMatchObject({ hour: 10, stylists: 1, waitWithOneFewer: null });
    expect(noon).toMatchObject({ hour: 12, worked: 2 });
    expect(noon.stylists).toBeGreaterThanOrEqual(3);
    expect(noon.waitWithOneMore).toBeLessThan(noon.wait);
    expect(noon.waitWithOneFewer).toBeGreaterThan(noon.wait);
    expect(total(await planWeekday(history, { percent: 95, minutes: 5 }))).toBeGreaterThan(total(plan));
  });

  test('borrows arrival times only from weekdays that have the same shape', () => {
    const shifted = (minutes) => Array(8).fill({ ...day, arrivals: day.arrivals.map((at) => at + minutes) });
    const [alike, earlier] = [shifted(1), shifted(-90)];
    expect(daysShapedLike(history.days, [earlier, alike])).toEqual([...history.days, ...alike]);
  });

  test.each([
    ['too_few_seats', { seats: 1 }],
    ['too_little_history', { days: [day, day] }],
    ['too_little_history', { chairSeconds: [720] }],
    ['too_little_history', { open: [{ opens: 1_200, closes: 1_320 }] }],
    ['closed', { open: [] }],
    ['ready', { open: null }],
  ])('is %s with %j', async (state, change) => {
    const plan = await planWeekday({ ...history, ...change }, USUAL_TARGET);
    expect(plan.state).toBe(state);
    for (const { stylists } of plan.hours) expect(stylists).toBeLessThanOrEqual(change.seats ?? 6);
  });
});

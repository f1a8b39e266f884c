import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../time/dates.ts';
import { rate } from './satisfaction.ts';
import { findDrop } from './score-drop.ts';
import { addUp, closePeriods } from './survey-periods.ts';

describe('a face', () => {
  test.each([
    [125, 'big_smile', true],
    [105, 'big_smile', true],
    [104, 'smile', true],
    [100, 'smile', true],
    [99, 'smile', false],
    [85, 'smile', false],
    [84, 'neutral', false],
    [65, 'neutral', false],
    [64, 'frown', false],
    [25, 'frown', false],
  ])('for five answers that total %i is %s', (scoreTotal, face, goodForYou) => {
    expect(rate({ answers: 5, people: 5, scoreTotal })).toEqual({ face, goodForYou });
  });

  test('is exact on the line for any number of answers, and needs five people', () => {
    fc.assert(
      fc.property(fc.integer({ min: 5, max: 1e7 }), fc.integer({ min: 0, max: 4 }), (answers, few) => {
        expect(rate({ answers, people: 5, scoreTotal: 21 * answers }).face).toBe('big_smile');
        expect(rate({ answers, people: 5, scoreTotal: 21 * answers - 1 }).face).toBe('smile');
        expect(rate({ answers, people: few, scoreTotal: 25 * answers })).toEqual({
          face: null,
          goodForYou: false,
        });
      }),
      { seed: 1 },
    );
  });
});

/** Week `index` from 5 January 2026, in which each account gave these scores. */
function week(index, people, scores = [4, 4, 4, 4, 4]) {
  const total = scores.reduce((a, b) => a + b);
  const answers = people.length;
  return {
    monday: addDays('2026-01-05', 7 * index),
    people,
    answers,
    totals: scores.map((score) => score * answers),
    squares: total * total * answers,
  };
}
const people = (count) => Array.from({ length: count }, (_, index) => `person ${index}`);

test('periods never overlap, each has five people, and later weeks never change one', () => {
  const histories = fc.array(fc.array(fc.constantFrom(...people(8)), { minLength: 1, maxLength: 7 }), {
    maxLength: 30,
  });
  fc.assert(
    fc.property(histories, fc.nat(30), (history, cut) => {
      const weeks = history.map((people, index) => week(index, people));
      const periods = closePeriods(weeks);
      for (const [index, period] of periods.entries()) {
        const inside = weeks.filter(({ monday }) => monday >= period.firstDay && monday <= period.lastDay);
        expect(new Set(inside.flatMap(({ people }) => people)).size).toBeGreaterThanOrEqual(5);
        expect(period).toMatchObject(addUp(inside));
        expect(period.firstDay).toBe(index === 0 ? '2026-01-05' : addDays(periods[index - 1].lastDay, 1));
      }
      const earlier = closePeriods(weeks.slice(0, cut));
      const rest = weeks.filter(({ monday }) => monday > (earlier.at(-1)?.lastDay ?? ''));
      expect([...earlier, ...closePeriods(rest)]).toEqual(periods);
    }),
    { seed: 1 },
  );
});

describe('a drop', () => {
  const history = (count, ...weeks) =>
    closePeriods(weeks.map((scores, index) => week(index, people(count), scores)));
  const good = [5, 5, 4, 4, 5];
  const slow = [5, 1, 4, 4, 4];

  test('names the week that it began and the question that fell most', () => {
    expect(findDrop(history(20, good, good, good, slow, slow), '2026-01-12')).toMatchObject({
      since: '2026-01-26',
      before: 4.6,
      after: 3.6,
      question: 'speed',
    });
  });

  test('is not a rise, a first period, a fall long ago, or a dip among a few people', () => {
    expect(findDrop(history(20, slow, good), '2026-01-05')).toBeNull();
    expect(findDrop(history(20, slow), '2026-01-05')).toBeNull();
    expect(findDrop(history(20, good, slow), '2026-02-02')).toBeNull();
    expect(findDrop(history(5, good, [4, 4, 4, 4, 4]), '2026-01-05')).toBeNull();
    expect(findDrop(history(50, good, [4, 4, 4, 4, 4]), '2026-01-05')).not.toBeNull();
  });
});

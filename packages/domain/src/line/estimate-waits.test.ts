import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { estimateWaits } from './estimate-waits.ts';
import { learn, NO_EXPERIENCE } from './experience.ts';
import { paceOf } from './pace.ts';

const ms = (minutes) => minutes * 60_000;
const passage = (number, turn, more = {}) => ({
  ...{
    number,
    joinedAtMs: ms(turn - 30),
    readyAtMs: ms(turn - 30),
    turnAtMs: ms(turn),
    startedAtMs: ms(turn),
  },
  ...{ finishedAtMs: null, promise: null, ...more },
});

/** A line that someone leaves every `gap` minutes until minute 1,000, with only Start tapped. */
function startsOnly(gap, stylists) {
  const turns = Array.from({ length: 100 }, (_, index) => passage(index + 1, 1_000 - gap * (99 - index)));
  const experience = turns.reduce((learnt, turn) => learn(learnt, turn, stylists), NO_EXPERIENCE);
  const floor = { stylists, cutsStartedAtMs: turns.map(({ startedAtMs }) => startedAtMs) };
  return {
    turns,
    experience,
    waits: (readyAt) => estimateWaits(readyAt.map(ms), floor, experience, ms(1_000)),
  };
}

describe('a wait', () => {
  test.each([
    [4, 1],
    [4, 6],
    [9, 5],
  ])('follows a line that moves every %i minutes, although the headcount says %i', (gap, stylists) => {
    const tenth = startsOnly(gap, stylists).waits(Array(10).fill(990)).at(-1);
    expect(Math.abs(tenth.expected / (10 * gap) - 1)).toBeLessThan(0.15);
  });

  test('is none only for as many as there are free chairs', () => {
    const waits = estimateWaits([0, 0, 0], { stylists: 3, cutsStartedAtMs: [0] }, NO_EXPERIENCE, 0);
    expect(waits.map(({ high }) => high <= 1)).toEqual([true, true, false]);
  });

  test('is not none when the only idle chair has gone on a break, or a queue at the door has just filled every chair', () => {
    const finished = learn(NO_EXPERIENCE, passage(1, 30, { finishedAtMs: ms(42) }), 2);
    const [afterBreak] = estimateWaits(
      [ms(43)],
      { stylists: 1, cutsStartedAtMs: [ms(42) - 1] },
      finished,
      ms(43),
    );
    expect(afterBreak.expected).toBeGreaterThan(5);

    const opened = [1, 2, 3, 4].reduce(
      (learnt, number) => learn(learnt, passage(number, 30), 4),
      NO_EXPERIENCE,
    );
    const waits = (learnt) =>
      estimateWaits(
        Array(9).fill(ms(31)),
        { stylists: 4, cutsStartedAtMs: Array(4).fill(ms(30)) },
        learnt,
        ms(31),
      );
    expect(waits(opened)).toEqual(waits(NO_EXPERIENCE));
  });

  test('leaves out those who are not yet due, and someone who has been passed over', () => {
    const { waits } = startsOnly(6, 2);
    const alone = waits([990, 1_000]).at(-1);
    const [due, , behindDue] = waits([1_045, 990, 1_000]);
    expect(behindDue).toEqual(alone);
    expect(due.low).toBe(45);
    expect(waits([900, 990, 1_000]).at(-1)).toEqual(alone);
  });

  test('is a range that holds its expected value and never falls along the line, whatever the floor shows', () => {
    const minutes = fc.array(fc.integer({ min: -2_000, max: 5 }), { maxLength: 40 });
    const experiences = fc.constantFrom(
      NO_EXPERIENCE,
      startsOnly(0, 30).experience,
      startsOnly(55, 1).experience,
    );
    fc.assert(
      fc.property(minutes, fc.nat(30), fc.nat(60), experiences, (starts, stylists, people, experience) => {
        const floor = { stylists, cutsStartedAtMs: starts.map((start) => ms(1_000 + start)) };
        const waits = estimateWaits(Array(people).fill(ms(990)), floor, experience, ms(1_000));
        expect(waits).toHaveLength(people);
        for (const [place, { low, expected, high }] of waits.entries()) {
          expect(0 <= low && low <= expected + 0.5 && expected <= high && high < Infinity).toBe(true);
          expect(expected).toBeGreaterThanOrEqual(waits[place - 1]?.expected ?? 0);
        }
      }),
      { seed: 1 },
    );
  });
});

describe('experience', () => {
  test('is unchanged by a repeat, of a recent turn or of an old one', () => {
    const { turns, experience } = startsOnly(5, 2);
    for (const turn of [turns[3], turns[95]]) expect(learn(experience, turn, 7)).toEqual(experience);
  });

  test('takes back an undone Start or Finish', () => {
    const started = learn(NO_EXPERIENCE, passage(1, 30), 1);
    const finished = learn(started, passage(1, 30, { finishedAtMs: ms(60) }), 1);
    expect(paceOf(finished, 1).cycleMinutes).toBeGreaterThan(paceOf(started, 1).cycleMinutes);
    expect(learn(finished, passage(1, 30), 1)).toEqual(started);
    expect(learn(started, passage(1, 30, { turnAtMs: null, startedAtMs: null }), 1)).toEqual(NO_EXPERIENCE);
  });

  test('widens the side on which a promise was missed, and learns nothing from a free chair', () => {
    const told = (promise) => learn(NO_EXPERIENCE, passage(1, 30, { promise }), 1);
    expect(told({ low: 5, high: 10 }).reachAbove).toBeGreaterThan(NO_EXPERIENCE.reachAbove);
    expect(told({ low: 40, high: 50 }).reachBelow).toBeGreaterThan(NO_EXPERIENCE.reachBelow);
    expect(told({ low: 25, high: 35 }).reachAbove).toBeLessThan(NO_EXPERIENCE.reachAbove);
    expect(told({ low: 0, high: 1 }).reachAbove).toBe(NO_EXPERIENCE.reachAbove);
  });
});

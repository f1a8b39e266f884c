import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../time/duration.ts';
import { CARD_LANGUAGES } from './card-languages.ts';
import { PHRASES, say } from './card-phrases.ts';
import { finishingDetails, sayAmount, sayWarnings, sayZone } from './card-wording.ts';
import { blankChart, ChartSchema, listPhotos, PHOTO_VIEWS } from './chart.ts';
import { fitEdit, fitText } from './chart-fields.ts';
import { importChanges, mergeCharts } from './chart-merge.ts';
import { repeatChart, weeksSince } from './chart-repeat.ts';
import { findContradictions } from './cut-contradictions.ts';
import { bandOf, COMFORTS, DETAILS, ZONES } from './cut-request.ts';
import { anyChart, anyRequest } from './fixtures/chart-arbitraries.ts';

const seeded = { seed: 2, numRuns: 200 };
const ID = '00000000-0000-4000-8000-000000000001';
const chart = (fields) => ({ ...blankChart(ID, null, 'en', 0), ...fields });

test('a note holds 200 characters as people count them', () => {
  const family = '👨‍👩‍👧‍👦';
  expect(v.is(ChartSchema, chart({ note: family.repeat(200) }))).toBe(true);
  expect(v.is(ChartSchema, chart({ note: family.repeat(201) }))).toBe(false);
  expect(fitText(family.repeat(201), 200)).toBe(family.repeat(200));
  expect(v.is(ChartSchema, chart({ note: fitText(`a${'\u0301'.repeat(10_000)}`, 200) }))).toBe(true);
});

test.each([
  ['abcde', 'Xabcde', 'abcde'],
  ['abcde', 'abXcde', 'abcde'],
  ['abcde', 'abcdeX', 'abcde'],
  ['abc', 'aWXYZbc', 'aWXbc'],
  ['abcde', 'aXYZde', 'aXYde'],
  ['😀😁😂😃😄', '😅😀😁😂😃😄', '😀😁😂😃😄'],
  ['', 'abcdefg', 'abcde'],
])('in a field of five characters, %s edited to %s gives %s', (before, after, kept) => {
  expect(fitEdit(before, after, 5)).toBe(kept);
});

describe('the card’s words', () => {
  const SCRIPTS = [/[a-z]/i, /[ぁ-ヿ一-鿿]/, /[一-鿿]/, /[一-鿿]/, /[가-힣]/, /[a-z]/i];

  test('every phrase is in all six languages, in their own script, with the same blank', () => {
    const lacking = Object.keys(PHRASES).flatMap((phrase) =>
      CARD_LANGUAGES.filter((_, index) => {
        const words = PHRASES[phrase][index] ?? '';
        const untranslated = index > 0 && words === PHRASES[phrase][0];
        return (
          !SCRIPTS[index].test(words) ||
          untranslated ||
          words.includes('{}') !== PHRASES[phrase][0].includes('{}')
        );
      }).map((language) => `${phrase} in ${language}`),
    );
    expect(lacking).toEqual([]);
    expect(Object.keys(PHRASES)).toEqual(
      expect.arrayContaining([...ZONES, ...COMFORTS, ...Object.entries(DETAILS).flat(2)]),
    );
  });

  test('a slider reads as one of five bands', () => {
    expect([0, 19, 20, 39, 40, 59, 60, 79, 80, 100].map(bandOf)).toEqual([0, 0, 1, 1, 2, 2, 3, 3, 4, 4]);
  });

  test('a length appears only where the customer gave one', () => {
    fc.assert(
      fc.property(anyRequest, fc.constantFrom(...ZONES), (request, zone) => {
        const { instruction } = sayZone(request, zone, request.stylistLanguage);
        expect(/\d/.test(instruction)).toBe(request.amounts[zone]?.mm !== undefined);
      }),
      seeded,
    );
  });

  test.each([
    [{ kind: 'keep' }, 'top', 'en', 'Leave as is'],
    [{ kind: 'take', mm: 20 }, 'top', 'en', 'Take off 2 cm'],
    [{ kind: 'take', mm: 5 }, 'top', 'es', 'Quitar 5 mm'],
    [{ kind: 'leave', mm: 25 }, 'sides', 'en', 'Leave 25 mm'],
    [{ kind: 'leave', mm: 6 }, 'sides', 'ja', '6 mmで刈り上げ'],
    [{ kind: 'leave', mm: 6 }, 'top', 'ja', '6 mm残す'],
  ])('%o on the %s in %s is "%s"', (amount, zone, language, words) => {
    expect(sayAmount(amount, zone, language).replace('\u00a0', ' ')).toBe(words);
  });

  test('what cannot be undone is a warning, and each detail is said once', () => {
    const request = chart({
      amounts: { fringe: { kind: 'keep' }, top: { kind: 'keep' } },
      details: { tools: 'scissorsOnly', sideburns: 'burnsShort' },
      comforts: ['quiet', 'warnClippers'],
    });
    expect(sayWarnings(request, 'en')).toEqual([
      'Do not cut: Fringe, Top',
      'Scissors only',
      'Tell me before using clippers',
      'Quiet, please',
    ]);
    expect(finishingDetails(request).map((detail) => say(detail, 'ja'))).toEqual(['もみあげ短め']);
  });
});

test.each([
  [{}, []],
  [{ dial: 19, sides: 80 }, ['tidyButShort']],
  [{ dial: 20, sides: 100 }, []],
  [{ dial: 0, amounts: { top: { kind: 'take', mm: 50 } } }, ['tidyButShort']],
  [{ dial: 0, sides: 90, amounts: { sides: { kind: 'keep' } } }, ['keptButShort']],
  [{ sides: 0, amounts: { sides: { kind: 'leave', mm: 3 } } }, ['trimButShort']],
  [{ details: { tools: 'scissorsOnly' }, amounts: { back: { kind: 'leave', mm: 6 } } }, ['scissorsButClose']],
  [{ details: { neckline: 'napeTapered' }, amounts: { back: { kind: 'keep' } } }, ['keptButReshaped']],
  [{ details: { ears: 'earsOut' }, amounts: { sides: { kind: 'keep' } } }, ['keptButReshaped']],
  [{ details: { ears: 'earsCovered' }, amounts: { sides: { kind: 'keep' } } }, []],
  [{ details: { ears: 'earsCovered' }, amounts: { sides: { kind: 'leave', mm: 6 } } }, ['closeButLong']],
  [{ dial: 100, fringe: 0, sides: 0, top: 0, back: 0 }, ['bigChangeButNoCut']],
])('contradictions in %j', (fields, kinds) => {
  expect(findContradictions(chart(fields)).map(({ kind }) => kind)).toEqual(kinds);
});

describe('use again', () => {
  test('moves each zone by its feedback, and brings the result photos as "last time"', () => {
    const photo = (file, mark) => ({ file, source: 'camera', mark });
    const last = chart({
      sides: 90,
      top: 95,
      amounts: { sides: { kind: 'leave', mm: 6 }, top: { kind: 'take', mm: 20 }, fringe: { kind: 'keep' } },
      photos: { front: photo('before', 'now'), side: photo('wish', 'likeThis') },
      result: {
        cutAtMs: 5,
        verdicts: { sides: 'tooShort', top: 'tooLong', fringe: 'tooLong', back: 'right' },
        photos: { back: photo('after', 'now') },
      },
    });
    expect(repeatChart(last, 'next', 99)).toEqual({
      ...last,
      id: 'next',
      fringe: 50,
      sides: 70,
      top: 100,
      back: 30,
      amounts: {
        sides: { kind: 'leave', mm: 9 },
        top: { kind: 'take', mm: 30 },
        fringe: { kind: 'take', mm: 5 },
      },
      versusLastTime: { fringe: 'shorter', sides: 'longer', top: 'shorter' },
      photos: { side: photo('wish', 'likeThis'), back: photo('after', 'lastTime') },
      previousCutAtMs: 5,
      result: null,
      createdAtMs: 99,
      updatedAtMs: 99,
    });
  });

  test('gives a valid chart, never moves against the feedback, and leaves the last one alone', () => {
    fc.assert(
      fc.property(anyChart, (last) => {
        const before = structuredClone(last);
        const next = repeatChart(last, ID, 1);
        expect(v.is(ChartSchema, next)).toBe(true);
        expect(last).toEqual(before);
        for (const zone of ZONES) {
          const wanted = { tooShort: -1, tooLong: 1 }[last.result?.verdicts[zone]] ?? 0;
          expect([0, wanted]).toContain(Math.sign(next[zone] - last[zone]));
          if (!last.amounts[zone]) expect(next.amounts[zone]).toBeUndefined();
        }
      }),
      seeded,
    );
  });

  test.each([
    [{ kind: 'take', mm: 5 }, 'tooShort', 'Take off 5 mm'],
    [{ kind: 'leave', mm: 100 }, 'tooShort', 'Leave 10 cm'],
    [{ kind: 'leave', mm: 1.5 }, 'tooLong', 'Leave 1.5 mm'],
    [{ kind: 'take', mm: 200 }, 'tooLong', 'Take off 20 cm'],
  ])('%o has no neighbour for %s, and stays "%s"', (sides, verdict, words) => {
    const result = { cutAtMs: 0, verdicts: { sides: verdict }, photos: {} };
    const next = repeatChart(chart({ sides: 65, amounts: { sides }, result }), ID, 1);
    expect(sayZone(next, 'sides', 'en').instruction.replace('\u00a0', ' ')).toBe(words);
  });

  test('a correction never asks for the opposite, whatever the hair’s length, and "like this" stays', () => {
    const cutOffMm = ({ kind, mm }, hairMm) => ({ keep: 0, take: mm, leave: hairMm - mm })[kind];
    fc.assert(
      fc.property(anyChart, fc.integer({ min: 1, max: 600 }), (last, hairMm) => {
        const next = repeatChart(last, ID, 1);
        for (const zone of ZONES.filter((each) => last.amounts[each])) {
          const wanted = { tooShort: -1, tooLong: 1 }[last.result?.verdicts[zone]] ?? 0;
          const more = cutOffMm(next.amounts[zone], hairMm) - cutOffMm(last.amounts[zone], hairMm);
          expect([0, wanted]).toContain(Math.sign(more));
        }
        const wishes = ({ photos }) => listPhotos(photos).filter(({ mark }) => mark === 'likeThis');
        expect(wishes(next)).toEqual(wishes(last));
      }),
      { ...seeded, numRuns: 500 },
    );
  });

  test('counts whole weeks', () => {
    expect([-1, 6, 7, 41].map((days) => weeksSince(0, days * DAY_MS))).toEqual([0, 0, 1, 5]);
  });
});

test('one chart from two devices has the later request, and loses no feedback or result photo', () => {
  fc.assert(
    fc.property(anyChart, anyChart, (own, other) => {
      const merged = mergeCharts(own, other);
      const later = other.updatedAtMs > own.updatedAtMs ? other : own;
      expect({ ...merged, result: null }).toEqual({ ...later, result: null });
      for (const [part, keys] of Object.entries({ verdicts: ZONES, photos: PHOTO_VIEWS }))
        for (const key of keys) {
          const given = [own, other].flatMap(({ result }) => result?.[part][key] ?? []);
          expect(given.length > 0 ? given : [undefined]).toContain(merged.result?.[part][key]);
        }
      expect(mergeCharts(merged, other)).toEqual(merged);
    }),
    seeded,
  );
});

test('an import joins someone who was entered on both devices, and a second one changes nothing', () => {
  const here = { id: ID, name: 'Haru', lastCutAtMs: 9, updatedAtMs: 1 };
  const there = { id: ID.replace(/1$/, '2'), name: 'haru', lastCutAtMs: 5, updatedAtMs: 2 };
  const imported = { charts: [chart({ personId: there.id })], family: [there] };
  const changes = importChanges({ charts: [], family: [here] }, imported);
  expect(changes).toEqual({
    charts: [chart({ personId: ID })],
    family: [{ ...there, id: ID, lastCutAtMs: 9 }],
  });
  expect(importChanges(changes, imported)).toEqual({ charts: [], family: [] });
  expect(importChanges({ charts: [], family: [here] }, { charts: [], family: [here, there] }).family).toEqual(
    [there],
  );
});

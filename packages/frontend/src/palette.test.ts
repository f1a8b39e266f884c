import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contrast } from './color.ts';
import { PALETTE, paletteFor } from './palette.ts';

const accents = fc
  .integer({ min: 0, max: 0xffffff })
  .map((rgb) => `#${rgb.toString(16).padStart(6, '0').toUpperCase()}`);
const EXTREMES = ['#FFFFFF', '#000000', '#FFFF00', '#0000FF', '#777777', PALETTE.light.accent];

test("contrast is WCAG's", () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54, 2);
  expect(contrast('#FF0000', '#FFFFFF')).toBeCloseTo(4.0, 2);
});

test('whatever the accent, text in it, on it and on its wash can be read in both themes', () => {
  fc.assert(
    fc.property(accents, (chosen) => {
      for (const colors of Object.values(paletteFor(chosen))) {
        const pairs = [
          ...['ground', 'paper', 'accentWash', 'onAccent'].map((ground) => ['accent', ground]),
          ...['ink', 'inkSoft'].map((text) => [text, 'accentWash']),
        ];
        for (const [text, ground] of pairs)
          expect(contrast(colors[text], colors[ground]), `${text} on ${ground}`).toBeGreaterThanOrEqual(4.5);
      }
    }),
    { seed: 19, numRuns: 500, examples: EXTREMES.map((accent) => [accent]) },
  );
});

test('an accent that can be read stays as it was chosen', () => {
  expect(paletteFor('#0B3D91').light.accent).toBe('#0B3D91');
  expect(paletteFor('#FFD400').dark.accent).toBe('#FFD400');
});

import { seededRandom } from '@salon/toolkit/random';
import { placePins } from '../src/features/map/pin-layout';

const MAP = { width: 360, height: 400 };
const WHOLE_MAP = { x: 0, y: 0, ...MAP };
const BUTTONS = { x: 304, y: 12, width: 44, height: 96 };

const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

test('a pin with room stays on its point, and one at an edge moves no further than it must', () => {
  const pin = (x, y) => ({ x, y, width: 60, height: 50 });
  expect(placePins([pin(100, 100), pin(-20, 200), pin(-40, 300)], MAP, [])).toEqual([
    { dx: 0, dy: 0, inView: true },
    { dx: 22, dy: 0, inView: true },
    { dx: -22, dy: 0, inView: false },
  ]);
});

test('every pin ends wholly in view and clear of the rest, or wholly out of view with its point', () => {
  const random = seededRandom(1);
  for (let round = 0; round < 100; round++) {
    const pins = Array.from({ length: 24 }, () => ({
      x: -130 + 540 * random(),
      y: -125 + 600 * random(),
      width: 44 + 48 * random(),
      height: 54,
    }));
    const taken = [BUTTONS];
    for (const [at, { dx, dy, inView }] of placePins(pins, MAP, [BUTTONS]).entries()) {
      const { x, y, width, height } = pins[at];
      const box = { x: x + dx, y: y + dy, width, height };
      expect(inView).toBe(overlap({ x: x + width / 2, y: y + height / 2, width: 0, height: 0 }, WHOLE_MAP));
      expect(overlap(box, WHOLE_MAP)).toBe(inView);
      if (!inView) continue;
      expect(Math.min(box.x, box.y, MAP.width - box.x - width, MAP.height - box.y - height)).toBeGreaterThan(
        0,
      );
      expect(taken.filter((other) => overlap(box, other))).toEqual([]);
      taken.push(box);
    }
  }
});

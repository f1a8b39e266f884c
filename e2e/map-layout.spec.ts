import { listStores } from '@salon/contract/stores';
import { seededRandom } from '@salon/toolkit/random';
import { button, select } from './support/controls.ts';
import { expect, expectAccessible, inspect, screenshot, test } from './support/fixtures.ts';
import { openMap } from './support/map.ts';

/** Pins in view that are cut off by an edge, touch another pin or a control, or are out of the Tab key's reach. */
function spoiltPins() {
  const map = document.querySelector('.maplibregl-map').getBoundingClientRect();
  const overlap = (a, b) => a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  const inView = [...document.querySelectorAll('main button, .maplibregl-ctrl')]
    .map((element) => ({ element, box: element.getBoundingClientRect() }))
    .filter(({ box }) => overlap(box, map));
  return inView
    .filter(({ element }) => element.closest('.maplibregl-marker'))
    .filter(
      ({ element, box }) =>
        element.tabIndex !== 0 ||
        Math.min(box.left - map.left, box.top - map.top, map.right - box.right, map.bottom - box.bottom) <
          0 ||
        inView.some((other) => other.element !== element && overlap(box, other.box)),
    )
    .map(({ element }) => element.ariaLabel);
}

/** The options that are wider than their select box shows. */
function clippedOptions(boxes) {
  const pen = document.createElement('canvas').getContext('2d');
  return boxes.flatMap((box) => {
    const { font, paddingLeft, paddingRight } = getComputedStyle(box);
    pen.font = font;
    const room = box.clientWidth - Number.parseFloat(paddingLeft) - Number.parseFloat(paddingRight);
    return [...box.options].map(({ text }) => text).filter((text) => pen.measureText(text).width > room + 1);
  });
}

test('wherever the map rests, each pin in view is a whole target', async ({ openPhone, demo }) => {
  const page = await openPhone({ reducedMotion: 'reduce', viewport: { width: 360, height: 640 } });
  const random = seededRandom(1);
  const around = (reach) => (2 * random() - 1) * reach;
  const pins = page.locator('.maplibregl-marker').getByRole('button');
  const { stores } = await demo.call(listStores);
  async function storesOnPins() {
    const labels = await pins.evaluateAll((all) => all.map((pin) => pin.ariaLabel));
    return labels.reduce((sum, label) => sum + Number(/^(\d+) stores$/.exec(label)?.[1] ?? 1), 0);
  }
  async function expectWholePins() {
    await page.waitForTimeout(150);
    await expect.poll(() => page.evaluate(spoiltPins)).toEqual([]);
  }

  await openMap(page);
  await pins.first().waitFor();
  for (const [tab, width, height] of [
    ['Stores', 360, 640],
    ['Satisfaction', 360, 640],
    ['Stores', 740, 420],
    ['Satisfaction', 820, 1180],
  ]) {
    await page.setViewportSize({ width, height });
    await page.getByRole('tab', { name: tab }).click();
    await button(page, 'Show all stores').click();
    await expect.poll(storesOnPins).toBe(stores.length);
    await expectWholePins();
    await expectAccessible(page);
    const map = page.getByRole('region', { name: 'Map of stores' });
    for (let move = 0; move < 4; move++) {
      if (move % 2) await map.press('+');
      const box = await map.boundingBox();
      const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x + around(box.width / 3), y + around(box.height / 3), { steps: 2 });
      await page.mouse.up();
      await expectWholePins();
    }
    await inspect(page, `map-${tab}-${width}`);
  }
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP', viewport: { width: 360, height: 640 } });

  test("the map's filters show each option whole, and at 200% they move into a sheet", async ({ page }) => {
    const filters = page.getByRole('combobox');
    await openMap(page);
    await page.getByRole('tab', { name: '満足度' }).click();
    await select(page, '髪型').selectOption('ミディアム');
    expect(await filters.evaluateAll(clippedOptions)).toEqual([]);
    await screenshot(page, 'ja-map-filters');

    await page.setViewportSize({ width: 180, height: 320 });
    await button(page, '絞り込み（1）').click();
    await select(page, '性別').selectOption('女性');
    expect(await filters.evaluateAll(clippedOptions)).toEqual([]);
    await button(page, '完了').click();
    await expect(button(page, '絞り込み（2）')).toBeInViewport({ ratio: 1 });
    await button(page, 'すべての店舗を表示').click();
    await expect(button(page, 'すべての店舗を表示')).toBeInViewport({ ratio: 1 });
    await expect.poll(() => page.evaluate(spoiltPins)).toEqual([]);
    await expectAccessible(page);
  });
});

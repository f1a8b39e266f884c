import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { TOOLS } from '../../scripts/paths.ts';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

declare const axe: typeof import('axe-core');

async function findFaults(page: Page): Promise<string[]> {
  if (await page.evaluate(() => typeof axe === 'undefined')) await page.evaluate(AXE);
  const violations = await page.evaluate(
    async (runOnly) => (await axe.run({ runOnly, resultTypes: ['violations'] })).violations,
    [...WCAG, 'best-practice'],
  );
  return violations
    .filter(
      ({ tags, impact }) =>
        impact === 'serious' || impact === 'critical' || tags.some((tag) => WCAG.includes(tag)),
    )
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
}

/** Fails on any breach of WCAG 2.2 A or AA that axe can see on the page as it stands, and on its other serious faults. */
export async function expectAccessible(page: Page): Promise<void> {
  // A colour caught half way through a fade has the wrong contrast, and a toast may begin to fade while axe runs.
  const watch = await page.waitForFunction(() => {
    const running = (each: Animation): boolean =>
      each.playState === 'running' && each.effect?.getTiming().iterations !== Infinity;
    if (document.getAnimations().some(running)) return null;
    const seen = { fade: false };
    addEventListener('transitionrun', () => Object.assign(seen, { fade: true }), { once: true });
    return seen;
  });
  const found = await findFaults(page);
  if (found.length > 0 && (await watch.jsonValue())?.fade) return expectAccessible(page);
  expect(found).toEqual([]);
}

/**
 * With SCREENSHOTS=1, saves the page to .tools/screenshots in light and dark, and on a phone also at the
 * smallest size. Otherwise it does nothing, so a call costs the suite no time.
 */
export async function screenshot(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize();
  if (!process.env.SCREENSHOTS || !viewport) return;
  const save = async (suffix: string): Promise<void> => {
    await page.waitForTimeout(300);
    await page.screenshot({
      path: join(TOOLS, 'screenshots', `${name}${suffix}.png`),
      animations: 'disabled',
    });
  };
  await save('');
  await page.emulateMedia({ colorScheme: 'dark' });
  await save('-dark');
  await page.emulateMedia({ colorScheme: null });
  if (viewport.width > 500) return;
  await page.setViewportSize({ width: 360, height: 640 });
  await save('-small');
  await page.setViewportSize(viewport);
}

export async function inspect(page: Page, name: string): Promise<void> {
  await expectAccessible(page);
  await screenshot(page, name);
}

import { readdirSync } from 'node:fs';
import { expect, type Locator, type Page } from '@playwright/test';
import { API_PREFIX, type Endpoint } from '@salon/contract/endpoint';

const BETWEEN_TAPS_MS = 200;
const CONTRACT = new URL('../../packages/contract/src/', import.meta.url);

/** Such as `PUT /operator/notices/:id`. */
export function nameOf({ method, path }: Endpoint): string {
  return `${method} ${path}`;
}

/** Every endpoint of the contract that is not a GET. */
export async function contractWrites(): Promise<Endpoint[]> {
  const files = readdirSync(CONTRACT).filter((name) => /^[^.]+\.ts$/.test(name));
  const modules: object[] = await Promise.all(files.map((name) => import(new URL(name, CONTRACT).href)));
  const exported: Partial<Endpoint>[] = modules.flatMap((each) => Object.values(each));
  return [...new Set(exported)].filter((each): each is Endpoint => !!each?.method && each.method !== 'GET');
}

/** Runs in the page. Its animations stand still from when the second tap is due until it has come. */
function awaitSecondTap(gapMs: number): void {
  const onRelease = (act: () => void): void =>
    addEventListener('pointerup', act, { capture: true, once: true });
  onRelease(() => {
    let held: Animation[] = [];
    const timer = setTimeout(() => {
      held = document.getAnimations();
      for (const animation of held) animation.playbackRate = 0;
    }, gapMs);
    onRelease(() => {
      clearTimeout(timer);
      for (const animation of held) animation.playbackRate = 1;
    });
  });
}

/**
 * Two taps on one spot, which a slow machine cannot stretch into two single taps. The console goes by the times that
 * they carry, and the app by an animation.
 */
export async function doubleTap(control: Locator): Promise<void> {
  // A trial click would reach a listener that the page added early, and count as the first tap.
  await expect(control).toBeEnabled();
  await control.hover();
  const page = control.page();
  const box = await control.boundingBox();
  if (!box) throw new Error('The control is not on the screen');
  const spot = {
    x: box.x + box.width / 2,
    y: box.y + box.height / 2,
    button: 'left',
    clickCount: 1,
  } as const;
  const browser = await page.context().newCDPSession(page);
  await page.evaluate(awaitSecondTap, BETWEEN_TAPS_MS);
  const startMs = Date.now();
  for (const afterMs of [0, BETWEEN_TAPS_MS]) {
    await page.waitForTimeout(afterMs);
    for (const type of ['mousePressed', 'mouseReleased'] as const)
      await browser.send('Input.dispatchMouseEvent', {
        type,
        ...spot,
        timestamp: (startMs + afterMs) / 1000,
      });
  }
  await browser.detach();
}

export interface WriteWatch {
  /** The name of each write that has reached the server, in order. */
  sent: string[];
  /** The next such write whose body matches takes effect, and its reply never comes. */
  dropNextReply(endpoint: Endpoint, body?: RegExp): void;
}

export async function watchWrites(page: Page): Promise<WriteWatch> {
  const writes = await contractWrites();
  const sent: string[] = [];
  const toDrop = new Map<string, RegExp>();
  await page.context().route(`**${API_PREFIX}/**`, async (route) => {
    const request = route.request();
    const path = new URL(request.url()).pathname.slice(API_PREFIX.length);
    // Of two that fit, the one with fewer parameters is the more exact.
    const [endpoint] = writes
      .filter(
        (each) =>
          each.method === request.method() &&
          new RegExp(`^${each.path.replace(/:\w+/g, '[^/]+')}$`).test(path),
      )
      .sort((one, other) => one.path.split(':').length - other.path.split(':').length);
    if (!endpoint) return route.fallback();
    sent.push(nameOf(endpoint));
    if (!toDrop.get(nameOf(endpoint))?.test(request.postData() ?? '')) return route.fallback();
    toDrop.delete(nameOf(endpoint));
    await route.fetch();
    await route.abort('connectionreset');
  });
  return {
    sent,
    dropNextReply: (endpoint, body = /^/) => void toDrop.set(nameOf(endpoint), body),
  };
}

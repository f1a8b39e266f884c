import { writeFile } from 'node:fs/promises';
import { type Browser, type BrowserContextOptions, test as base, expect, type Page } from '@playwright/test';
import { type BarcodeFormat, barcodeVideo } from './barcode-video.ts';
import { DESKTOP, launchOptions, PHONE, UNOPTIMISED } from './chromium.ts';
import { DEMO_NOW, type Demo, type DemoOptions, startDemo } from './demo.ts';
import { type DemoCopies, demoCopies } from './demo-copies.ts';
import { watchPages } from './watch-pages.ts';

export { expectAccessible, inspect, screenshot } from './checks.ts';
export { ADMIN_EMAIL, type Demo } from './demo.ts';
export { expect };

type OpenPage = (options?: BrowserContextOptions) => Promise<Page>;

interface Fixtures extends DemoOptions {
  /** Runs the demo on the embedded database, in place of Postgres. */
  embedded: boolean;
  /** This test's own running `salon demo`. `page` is a phone that points at it. */
  demo: Demo;
  /** Page errors, content policy breaches and outside requests. Any left here fails the test. */
  problems: string[];
  /** A desktop browser with its own storage. */
  consolePage: Page;
  /** Another phone with its own storage; options make it a tablet, Japanese, or deny the camera. */
  openPhone: OpenPage;
  /** A phone whose camera sees this barcode. It takes a browser of its own, as the film is a launch flag. */
  openScanner(text: string, format?: BarcodeFormat, options?: BrowserContextOptions): Promise<Page>;
}

async function openPage(browser: Browser, options: BrowserContextOptions, problems: string[]): Promise<Page> {
  const context = await browser.newContext(options);
  watchPages(context, problems);
  return context.newPage();
}

export const test = base.extend<Fixtures, { copies: DemoCopies }>({
  empty: [false, { option: true }],
  now: [DEMO_NOW, { option: true }],
  embedded: [false, { option: true }],

  copies: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const copies = demoCopies();
      await use(copies);
      await copies.remove();
    },
    { scope: 'worker' },
  ],

  demo: [
    async ({ empty, now, embedded, copies }, use, testInfo) => {
      const demo = await startDemo({ empty, now }, embedded ? undefined : await copies.copy({ empty, now }));
      await use(demo);
      await demo.remove();
      if (testInfo.status !== testInfo.expectedStatus)
        await writeFile(testInfo.outputPath('server.log'), demo.output());
    },
    { timeout: 300_000 },
  ],

  baseURL: ({ demo }, use) => use(demo.url),

  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  problems: async ({}, use) => {
    const problems: string[] = [];
    await use(problems);
    expect(problems).toEqual([]);
  },

  context: async ({ context, problems }, use) => {
    watchPages(context, problems);
    await use(context);
  },

  openPhone: async ({ browser, baseURL, problems }, use) => {
    const pages: Page[] = [];
    await use(async (options) => {
      const page = await openPage(browser, { ...PHONE, baseURL, ...options }, problems);
      pages.push(page);
      return page;
    });
    for (const page of pages) await page.context().close();
  },

  consolePage: async ({ openPhone }, use) => use(await openPhone(DESKTOP)),

  openScanner: async ({ playwright, baseURL, problems }, use, testInfo) => {
    const browsers: Browser[] = [];
    await use(async (text, format = 'qrcode', options = {}) => {
      const video = testInfo.outputPath(`barcode-${browsers.length}.mjpeg`);
      await writeFile(video, await barcodeVideo(text, format));
      const browser = await playwright.chromium.launch(
        launchOptions(UNOPTIMISED, `--use-file-for-fake-video-capture=${video}`),
      );
      browsers.push(browser);
      return openPage(browser, { ...PHONE, baseURL, ...options }, problems);
    });
    for (const browser of browsers) await browser.close();
  },
});

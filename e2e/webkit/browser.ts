import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Readable } from 'node:stream';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { Builder, By, type Condition, until, type WebDriver, type WebElement } from 'selenium-webdriver';
import { findProgram } from '../../scripts/find-program.ts';
import { freePort } from '../../scripts/local-postgres.ts';

const WINDOW = fileURLToPath(new URL('window.js', import.meta.url));
const PATIENCE_MS = 30_000;
const DOUBLE_TAP_MS = 600;

/** WebKitGTK, the engine of every browser on an iPhone, on a screen of its own. */
export interface WebKit {
  driver: WebDriver;
  find(locator: By): Promise<WebElement>;
  /** Waits until the page's visible text holds this. */
  sees(text: string): Promise<void>;
  /** Presses the button or link whose name begins with this. */
  press(name: string): Promise<void>;
  close(): Promise<void>;
}

async function startScreen(): Promise<{ screen: ChildProcess; display: string }> {
  const screen = spawn('Xvfb', ['-displayfd', '3', '-screen', '0', '1280x1024x24', '-nolisten', 'tcp'], {
    stdio: ['ignore', 'ignore', 'ignore', 'pipe'],
  });
  const [number] = await once(screen.stdio[3] as Readable, 'data');
  return { screen, display: `:${String(number).trim()}` };
}

/** What the browser stores is kept in the folder `profile`. */
export async function openWebKit(profile: string): Promise<WebKit> {
  const { screen, display } = await startScreen();
  const server = `http://127.0.0.1:${await freePort()}`;
  const service = spawn('WebKitWebDriver', [`--port=${new URL(server).port}`], {
    stdio: ['ignore', 'pipe', 'ignore'],
    // Without a graphics card, compositing is done by the processor and is slow.
    env: {
      ...process.env,
      DISPLAY: display,
      LANG: 'C.UTF-8',
      LANGUAGE: 'en',
      WEBKIT_DISABLE_COMPOSITING_MODE: '1',
    },
  });
  // The browser's processes outlive the driver, and may still write to the profile. The last to end closes this pipe.
  const ended = once(service.stdout.resume(), 'close');
  while (!(await fetch(`${server}/status`).catch(() => null))) await setTimeout(50);
  const driver = await new Builder()
    .usingServer(server)
    .withCapabilities({
      browserName: 'gjs',
      'webkitgtk:browserOptions': { binary: findProgram('gjs'), args: ['-m', WINDOW, profile] },
    })
    .build();

  const shown = (): Promise<string> => driver.executeScript('return document.body.innerText');

  async function waitFor<T>(condition: Condition<T> | (() => Promise<T>), wanted: string): Promise<T> {
    return driver
      .wait(condition, PATIENCE_MS)
      .catch(async () => Promise.reject(new Error(`${wanted} is not on this page:\n${await shown()}`)));
  }

  async function find(locator: By): Promise<WebElement> {
    return waitFor(until.elementLocated(locator), String(locator));
  }

  return {
    driver,
    find,
    async sees(text) {
      await waitFor(async () => (await shown()).includes(text), text);
    },
    async press(name) {
      const control = `(self::button or self::a or @role="button" or @role="link") and not(@disabled or @aria-disabled="true")`;
      const named = `starts-with(@aria-label, "${name}") or starts-with(normalize-space(), "${name}")`;
      const element = await find(
        By.xpath(`//*[${control}][${named}][not(ancestor::*[@aria-hidden="true"])]`),
      );
      await element.click();
      // A second press in the same place would be taken for the end of a double tap.
      await setTimeout(DOUBLE_TAP_MS);
    },
    async close() {
      await driver.quit().finally(() => {
        service.kill();
        screen.kill();
      });
      await ended;
    },
  };
}

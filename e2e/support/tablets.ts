import { expect, type Locator, type Page } from '@playwright/test';
import type { Call } from '@salon/contract/client';
import { issueTicket, type PrintedTicket } from '@salon/contract/counter';
import { pairDevice } from '@salon/contract/devices';
import type { DeviceKind } from '@salon/contract/endpoint';
import { getIssuedTicket } from '@salon/contract/queue';
import { button } from './controls.ts';
import { ADMIN_EMAIL, type Demo } from './demo.ts';
import { importSheet } from './import-sheet.ts';

export const TABLET = { viewport: { width: 1024, height: 768 }, isMobile: false };

export interface TestStore {
  admin: Call;
  /** As a counter that has no screen. */
  machine: Call;
  /** Gives the path that a new device opens. */
  pair(kind: DeviceKind): Promise<string>;
  issue(): Promise<PrintedTicket>;
  stateOf(ticket: { barcode: string }): Promise<string>;
}

const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** Adds a store with three seats to an empty demo. */
export async function openStore(demo: Demo, code = 'S01', hours = '10:00-22:00'): Promise<TestStore> {
  const token = await demo.signIn(ADMIN_EMAIL);
  await importSheet(demo, token, 'stores', [
    ['code', 'name', 'address', 'lat', 'lon', 'Seats', ...WEEKDAYS.map((day) => `${day} hours`)],
    [code, 'Shibuya', '1 Made-up Road', 35.66, 139.7, 3, ...WEEKDAYS.map(() => hours)],
  ]);
  const admin = demo.as(token);
  const keyFor = async (kind: DeviceKind): Promise<string> =>
    (await admin(pairDevice, { params: { code }, body: { name: kind, kind } })).deviceKey;
  const machine = demo.as(await keyFor('counter'));
  return {
    admin,
    machine,
    pair: async (kind) => `/console/${kind}/#${await keyFor(kind)}`,
    issue: () => machine(issueTicket, { body: {} }),
    stateOf: async ({ barcode }) => (await demo.call(getIssuedTicket, { params: { barcode } })).state,
  };
}

/** By keyboard, because two quick clicks on one spot are a double tap. */
export async function press(scope: Page | Locator, name: string): Promise<void> {
  // Unlike a click, a key does not wait for its button to be enabled.
  await expect(button(scope, name)).toBeEnabled();
  await button(scope, name).press('Enter');
}

export async function scan(counter: Page, text: string): Promise<void> {
  await counter.keyboard.type(text);
  await counter.keyboard.press('Enter');
}

export function region(page: Page, name: string): Locator {
  return page.getByRole('region', { name, exact: true });
}

/** The numbers in one of the counter's lists. */
export function listed(counter: Page, name: string): Locator {
  return region(counter, name).locator('.row-number');
}

export function inChair(counter: Page, chair: number): Locator {
  return region(counter, `Chair ${chair}`).locator('.chair-number');
}

export async function offlineCopyReady(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
}

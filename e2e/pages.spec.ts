import { MINUTE_MS } from '@salon/domain/time/duration';
import { startChangingServer } from './support/changing-server.ts';
import { DESKTOP } from './support/chromium.ts';
import { signInConsole } from './support/console.ts';
import { button } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { offlineCopyReady, openStore, press, TABLET } from './support/tablets.ts';

test.use({ empty: true });

test('the app and the console open under a policy that runs no foreign script', async ({
  page,
  consolePage,
  problems,
}) => {
  await page.goto('/forecast');
  await expect(page.getByRole('tab', { name: 'Forecast' })).toBeVisible();
  await consolePage.goto('/console');
  await expect(consolePage.getByRole('button').first()).toBeVisible();
  expect(problems).toEqual([]);

  for (const each of [page, consolePage]) {
    await each.evaluate(() => {
      const script = Object.assign(document.createElement('script'), { text: 'document.title = "injected"' });
      document.head.append(script);
    });
    expect(await each.title()).not.toBe('injected');
  }
  await expect.poll(() => problems.length).toBe(2);
  expect(problems.splice(0).join()).toContain('script-src');
});

const isUpgraded = (page) =>
  page
    .locator('script[src*="/assets/next/"]')
    .count()
    .then(Boolean, () => false);

/**
 * A request that meets the old service worker as it stops starts it again, and Chromium then gives it up to five
 * minutes before the new one takes over. The page's clock cannot skip those.
 */
async function hurryOldWorker(page) {
  if (!(await page.evaluate(async () => Boolean((await navigator.serviceWorker.getRegistration()).waiting))))
    return;
  const browser = await page.context().newCDPSession(page);
  await browser.send('ServiceWorker.enable');
  await browser.send('ServiceWorker.stopAllWorkers');
  await browser.detach();
}

/** Lets minutes pass on the page, for as long as it takes to find the new release, download all of it and reload. */
async function idleUntilUpgraded(page) {
  await expect
    .poll(
      async () => {
        // Either may meet the reload.
        await hurryOldWorker(page).catch(() => {});
        await page.clock.fastForward(MINUTE_MS).catch(() => {});
        return isUpgraded(page);
      },
      // Chromium puts off looking for a new worker for as long as the page keeps making requests.
      { timeout: 90_000, intervals: [1_000, 1_000, 4_000] },
    )
    .toBe(true);
}

test('the console with no offline copy survives a page first opened offline, and one renamed by an upgrade', async ({
  consolePage: page,
  demo,
}) => {
  const server = await startChangingServer(demo.url);
  const open = (path) =>
    page.evaluate((to) => {
      history.pushState(null, '', to);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/console/${path}`);
  await signInConsole(page, demo);
  await page.goto(`${server.url}/console/live-wait`);
  await expect(page.getByRole('heading', { name: 'Live wait' })).toBeVisible();

  await page.context().setOffline(true);
  await open('vouchers');
  await expect(page.getByText('This page could not be shown')).toBeVisible();
  await expect(page.getByRole('navigation')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByLabel('Voucher code')).toBeVisible();

  server.upgrade();
  await open('devices');
  await expect(page.getByRole('heading', { name: 'Devices' })).toBeVisible();
  expect(await isUpgraded(page)).toBe(true);
  server.close();
});

test('a counter and the console take a new release by themselves, losing no tap and nothing typed', async ({
  demo,
  openPhone,
}) => {
  const server = await startChangingServer(demo.url);
  const store = await openStore(demo);
  const ticket = await store.issue();
  const counter = await openPhone({ ...TABLET, serviceWorkers: 'allow' });
  await counter.clock.install();
  await counter.goto(server.url + (await store.pair('counter')));
  await offlineCopyReady(counter);
  const desk = await openPhone({ ...DESKTOP, serviceWorkers: 'allow' });
  await desk.clock.install();
  await signInConsole(desk, demo);
  await desk.goto(`${server.url}/console/vouchers`);
  await offlineCopyReady(desk);
  await desk.getByLabel('Voucher code').fill('half a code');

  await counter.context().route('**/counter/sync', (route) => route.abort());
  await press(counter.getByRole('region', { name: 'Chair 1' }), 'Next');
  server.upgrade();
  const looked = desk.waitForResponse('**/console/vouchers');
  await desk.clock.fastForward(10 * MINUTE_MS);
  await looked;
  await idleUntilUpgraded(counter);
  await expect(counter.getByText('1 tap will be sent')).toBeVisible();
  await counter.context().unrouteAll();
  await expect.poll(() => store.stateOf(ticket)).toBe('cutting');

  // The new release is on the tablet whole.
  await counter.context().setOffline(true);
  await counter.reload();
  await expect(button(counter, 'New ticket')).toBeVisible();
  expect(await isUpgraded(counter)).toBe(true);

  await expect(desk.getByLabel('Voucher code')).toHaveValue('half a code');
  await desk.getByLabel('Voucher code').clear();
  await idleUntilUpgraded(desk);
  server.close();
});

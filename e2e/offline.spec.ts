import { expect, test } from './support/fixtures.ts';

test.use({ empty: true, serviceWorkers: 'allow' });

const hasWaitingRelease = async () => Boolean((await navigator.serviceWorker.ready).waiting);

test("the installed app opens every tab offline, leaves the server's pages alone, and updates at its next start", async ({
  page,
  context,
}) => {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const devtools = await context.newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  for (const path of ['/api/v1/openapi.json', '/console/'])
    expect((await page.goto(path)).fromServiceWorker()).toBe(false);
  // A console cut off while loading reloads once it is online, as the emulation tells a page that is being left.
  await expect(page.getByLabel('Email')).toBeVisible();

  await context.setOffline(true);
  await page.goto('/forecast?store=S01');
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
  for (const name of ['Survey', 'Map', 'Me', 'Chart']) {
    await page.getByRole('tab', { name, exact: true }).click();
    await expect(page.getByRole('main')).toContainText(name);
  }
  await expect(page.getByText('No charts yet')).toBeVisible();
  await context.setOffline(false);

  // The worker under another address is, to the browser, a new release.
  await page.evaluate(() => navigator.serviceWorker.register('/sw.js?next'));
  await expect.poll(() => page.evaluate(hasWaitingRelease)).toBe(true);
  const activeRelease = () => page.evaluate(() => navigator.serviceWorker.controller.scriptURL).catch(String);
  expect(await activeRelease()).toMatch(/sw\.js$/);
  await page.reload();
  await expect.poll(activeRelease).toMatch(/sw\.js\?next$/);
  await expect(page.getByText('No charts yet')).toBeVisible();
});

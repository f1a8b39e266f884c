import { readFile } from 'node:fs/promises';
import { signInConsole } from './support/console.ts';
import { ADMIN_EMAIL, expect, inspect, test } from './support/fixtures.ts';

test('head office goes from Today to a report, its CSV and a staffing plan', async ({
  consolePage: page,
  demo,
}) => {
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  await signInConsole(page, demo, ADMIN_EMAIL);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Today');
  await expect(page.getByRole('row', { name: /D03 Ikebukuro.*New message/ })).toBeVisible();
  await expect(page.getByRole('row', { name: /D37 Machida.*Count out of date/ })).toBeVisible();
  await inspect(page, 'console-today');

  await page.getByRole('row', { name: /D03/ }).getByRole('link').click();
  await expect(page.getByRole('table', { name: 'By day' }).getByRole('row')).toHaveCount(8);
  await button('All stores').click();
  await page.getByLabel('Period', { exact: true }).selectOption('Last 4 weeks');
  await expect(page.getByText('1–20 of 28')).toBeVisible();
  await button(/^Median wait .* before: \d/).click();
  await expect(page.getByRole('img', { name: 'Chart: Median wait' })).toBeVisible();
  await inspect(page, 'console-reports');

  await button(/^By store/).click();
  await expect(page.getByText('1–20 of 30')).toBeVisible();
  const [download] = await Promise.all([page.waitForEvent('download'), button('Export CSV').click()]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/\r\nD01,Shibuya,\d{3,},/);
  await page.getByLabel('To', { exact: true }).fill('2020-01-01');
  await expect(page.getByText('Choose a last day on or after the first')).toBeVisible();

  const mail = page.getByRole('checkbox', { name: /Mail me/ });
  await Promise.all([page.waitForResponse((reply) => reply.request().method() === 'PUT'), mail.click()]);
  await page.reload();
  await expect(mail).toBeChecked();

  await page.getByRole('tab', { name: 'Staffing plan' }).click();
  await expect(page.getByRole('row', { name: 'Sun Closed' })).toBeVisible();
  await button('Wed').click();
  await expect(page.getByRole('table', { name: 'Wednesday' }).getByRole('row')).toHaveCount(13);
  await inspect(page, 'console-staffing');
  await page.goto('/console/staffing?store=D40');
  await expect(page.getByText('Too little history for a plan')).toBeVisible();
});

test.describe('an empty installation', () => {
  test.use({ empty: true });

  test('opens on the steps to going live', async ({ consolePage: page, demo }) => {
    await signInConsole(page, demo, ADMIN_EMAIL);
    await expect(page.getByText('0 of 7 done')).toBeVisible();
    await inspect(page, 'console-go-live');
    await page.getByRole('link', { name: 'Add or import your stores' }).click();
    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Stores');

    // Nothing fails in a demo, and its clock is meant to leap, so the replies are made to say otherwise.
    let clockLeap = { from: '2027-03-01T00:00:00Z', to: '2027-03-10T02:00:00Z' };
    const alter = (path, change) =>
      page.route(`**/api/v1${path}`, async (route) =>
        route.fulfill({ json: change(await (await route.fetch()).json()) }),
      );
    await alter('/service', (service) => ({ ...service, demo: false }));
    await alter('/operator/today', ({ stores, installation }) => ({
      stores,
      installation: { ...installation, failingJobs: ['draws'], failingServices: ['mail'], clockLeap },
    }));
    await page.goto('/console/today');
    await expect(page.getByRole('alert')).toHaveText([/draws/, /^Mail is not/, /from 1 Mar 2027, 09:00 to/]);
    await inspect(page, 'console-today-faults');
    clockLeap = null;
    const confirmed = page.waitForResponse('**/operator/clock/confirmation');
    await page.getByRole('button', { name: 'The clock is right' }).click();
    expect((await confirmed).ok()).toBe(true);
    await expect(page.getByRole('alert')).toHaveCount(2);
  });
});

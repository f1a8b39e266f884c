import { expect, test } from './support/fixtures.ts';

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

import { getCurrentDraw, runDraw, setDrawTerms } from '@salon/contract/draws';
import { getStamps } from '@salon/contract/stamps';
import { formatVoucherCode } from '@salon/domain/visits/voucher';
import { signIn } from '../apps/api/src/testing/sign-in.ts';
import { signInConsole } from './support/console.ts';
import { ADMIN_EMAIL, expect, expectAccessible, screenshot, test } from './support/fixtures.ts';
import { earnStamps, openStore } from './support/visits.ts';
import { doubleTap } from './support/writes.ts';

test.use({ empty: true });

test('an admin sets prizes, runs an undrawn month, recomputes it and redeems its voucher', async ({
  demo,
  consolePage: page,
}) => {
  await openStore(demo);
  const customers = [await signIn(demo), await signIn(demo), await signIn(demo)];
  await earnStamps(demo, customers);
  await demo.moveClockTo('2027-04-02T11:00:00+09:00');
  await earnStamps(demo, customers);

  const admin = await signIn(demo, ADMIN_EMAIL);
  await admin.call(setDrawTerms, { params: { month: '2027-02' }, body: { details: '', prizes: [] } });
  await page.setViewportSize({ width: 820, height: 1100 });
  await signInConsole(page, demo, ADMIN_EMAIL, 'draws');
  const march = page.getByRole('row').filter({ has: page.getByRole('cell', { name: /^March 2027/ }) });
  const dialog = page.getByRole('dialog');
  await expect(page.getByRole('row', { name: /^February 2027/ })).toContainText('No entries');
  await expect(march.getByRole('button', { name: 'Edit prizes' })).toBeInViewport({ ratio: 1 });
  await expect(march.getByRole('button', { name: 'Run draw' })).toBeDisabled();

  await march.getByRole('button', { name: 'Edit prizes' }).click();
  await dialog.getByLabel('Details', { exact: true }).fill('Our spring draw');
  await dialog.getByRole('button', { name: 'Add a prize' }).click();
  await dialog.getByLabel('Prize 1', { exact: true }).fill('Gift voucher');
  await dialog.getByLabel('Prize 1 (日本語)').fill('ギフト券');
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(dialog.getByLabel('Prize 2', { exact: true })).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await screenshot(page, 'console-prizes');
  await dialog.getByLabel('Prize 2', { exact: true }).fill('Comb');
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(dialog).toBeHidden();
  await expect(page.getByText('Over and not drawn yet: March 2027.')).toBeVisible();
  expect(await demo.call(getCurrentDraw)).toMatchObject({
    month: '2027-04',
    details: 'Our spring draw',
    prizes: [{ nameTranslations: { ja: 'ギフト券' } }, { name: 'Comb' }],
  });
  await expectAccessible(page);
  await screenshot(page, 'console-draws');

  await march.getByRole('button', { name: 'Run draw' }).click();
  await expect(dialog).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'console-run-draw');
  await dialog.getByRole('button', { name: 'Run draw' }).click();
  await expect(march.getByRole('cell')).toHaveText([
    /^March 2027Drawn$/,
    'Gift voucher ×1Comb ×1Result',
    '33 unverified',
    '20 redeemed',
  ]);
  await march.getByRole('button', { name: 'Result' }).click();
  await dialog.getByRole('button', { name: 'Recompute' }).click();
  await expect(dialog.getByText('Recomputed: the same 2 winners')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'console-draw-result');

  await page.keyboard.press('Escape');
  await page
    .getByRole('row', { name: /^April 2027/ })
    .getByRole('button', { name: 'Edit prizes' })
    .click();
  await demo.moveClockTo('2027-05-01T11:00:00+09:00');
  await admin.call(runDraw, { params: { month: '2027-04' } });
  await dialog.getByLabel('Prize 2', { exact: true }).fill('Brush');
  await dialog.getByRole('button', { name: 'Save' }).click();
  await expect(dialog.getByText('Not saved. This month has been drawn meanwhile')).toBeVisible();
  await screenshot(page, 'console-prizes-drawn');
  page.on('dialog', (leaving) => leaving.accept());

  const results = await Promise.all(customers.map(async ({ call }) => (await call(getStamps)).months.at(-1)));
  const code = formatVoucherCode(String(results.find((result) => result?.prize === 'Comb')?.voucher?.code));
  await page.goto('/console/vouchers');
  const redeem = async (typed: string) => {
    await page.getByLabel('Voucher code').fill(typed);
    await page.keyboard.press('Enter');
  };
  await redeem('0000-0000-0000-0000');
  await expect(page.getByText('No voucher has this code')).toBeVisible();

  // The first reply is lost after the server has redeemed it.
  await page.route('**/redeem', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByLabel('Voucher code').fill(code.toLowerCase());
  await doubleTap(page.getByRole('button', { name: 'Redeem', exact: true }));
  await expect(page.getByRole('status').filter({ hasText: 'Hand over' })).toContainText('Comb');
  await expectAccessible(page);
  await screenshot(page, 'console-voucher');
  await redeem(code);
  await expect(page.getByText('This voucher was already redeemed.')).toBeVisible();
  await expect(page.getByText('Comb, handed over on ')).toBeVisible();
});

import type { Page } from '@playwright/test';
import { setDrawTerms } from '@salon/contract/draws';
import { exportMe } from '@salon/contract/me';
import { getStamps } from '@salon/contract/stamps';
import { answerSurvey, listTickets, scanTicket } from '@salon/contract/tickets';
import { HOUR_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { signIn } from '../apps/api/src/testing/sign-in.ts';
import { button } from './support/controls.ts';
import { expect, expectAccessible, inspect, screenshot, test } from './support/fixtures.ts';
import { signInApp } from './support/sign-in.ts';
import { earnStamps, openStore, scanAtS01 } from './support/visits.ts';
import { watchWrites } from './support/writes.ts';

const EMAIL = 'customer@example.com';
const BARCODE = 'S01-20270310-7';

async function answerAll(page: Page) {
  await button(page, 'Start survey').click();
  for (let question = 0; question < 5; question++) await button(page, /, 5 of 5$/).click();
  await button(page, 'Submit').click();
}

/** Collects each element's transforms. One that jumps has a start and an end, and one that moves has more. */
function watchPoses() {
  const poses = new Map();
  new MutationObserver((changes) => {
    for (const { target } of changes)
      poses.set(target, (poses.get(target) ?? new Set()).add(target.style.transform));
  }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
  return poses;
}

test.describe('in a chain of one store', () => {
  test.use({ empty: true });

  test('acceptance 6: a scanned ticket waits, and after 60 minutes its survey opens with a notification', async ({
    demo,
    openScanner,
  }) => {
    await openStore(demo);
    const page = await openScanner('S01-20270310-007', 'code128');
    await signInApp(page, demo, EMAIL);
    await page.getByRole('tab', { name: 'Survey' }).click();
    await expect(page.getByText('0 stamps this month')).toBeVisible();
    await expect(page.getByText(/draw/i), 'with no prizes, no draw is advertised').toHaveCount(0);
    await button(page, 'Scan ticket').click();
    await expect(page.getByText(BARCODE)).toBeVisible();
    await inspect(page, 'scan-who');
    await button(page, 'For me').click();

    // The browser's own clock is months away from the server's.
    const card = page.getByRole('group', { name: BARCODE });
    await expect(card).toContainText('Waiting');
    await expect(card.getByRole('timer')).toContainText(/(60:00|59:\d\d)/);
    await inspect(page, 'survey-home-waiting');

    const customer = await signIn(demo, EMAIL);
    const [ticket] = (await customer.call(listTickets)).tickets;
    const notice = button(page, /^How was your cut\?/);
    await demo.moveClockTo(Date.parse(String(ticket?.scannedAt)) + 58 * MINUTE_MS);
    await page.reload();
    await expect(card.getByRole('timer')).toContainText(/0[12]:\d\d/);
    await expect(notice).toBeHidden();

    await demo.moveClockTo(Date.parse(String(ticket?.scannedAt)) + HOUR_MS);
    await page.reload();
    await expect(card.getByRole('button', { name: 'Start survey' })).toBeVisible();
    await inspect(page, 'survey-home-open');
    await notice.click();
    await expect(page.getByRole('heading', { name: 'How did the cut turn out?' })).toBeVisible();
  });

  test('acceptance 7: the same barcode again says "Ticket already used"', async ({ demo, openScanner }) => {
    await openStore(demo);
    const page = await openScanner(`https://cuts.example/t/${BARCODE}`, 'qrcode');
    await signInApp(page, demo, EMAIL);
    await page.getByRole('tab', { name: 'Survey' }).click();
    await button(page, 'Scan ticket').click();
    await button(page, 'For me').click();
    await expect(page.getByRole('group', { name: BARCODE })).toBeVisible();

    await button(page, 'Scan ticket').click();
    await button(page, 'For me').click();
    await expect(page.getByRole('alert')).toHaveText('Ticket already used');
    await inspect(page, 'scan-refused');
  });

  test('acceptance 8: five answers make the ticket answered and put a stamp on this month', {
    tag: '@devices',
  }, async ({ demo, page }) => {
    await openStore(demo);
    const customer = await signIn(demo, EMAIL);
    await scanAtS01(demo, customer);
    await demo.advanceClock(HOUR_MS);
    await signInApp(page, demo, EMAIL);
    await page.getByRole('tab', { name: 'Survey' }).click();
    await button(page, 'Scan ticket').click();
    await expect(page.locator('video')).toBeAttached();
    await inspect(page, 'scan-camera');
    await button(page, 'Back').click();
    await button(page, 'Start survey').click();

    await button(page, 'Awful, 1 of 5').click();
    await button(page, 'Previous question').click();
    await expect(button(page, 'Awful, 1 of 5')).toHaveAttribute('aria-pressed', 'true');
    const faces = ['Great, 5 of 5', 'Good, 4 of 5', 'Okay, 3 of 5', 'Poor, 2 of 5', 'Surely, 5 of 5'];
    for (const [index, face] of faces.entries()) {
      await screenshot(page, `survey-question-${index + 1}`);
      if (index === 2) await expectAccessible(page);
      await button(page, face).click();
    }
    await page.getByLabel('Comment (optional)').fill('Quick and tidy');
    await inspect(page, 'survey-comment');
    await page.reload();
    await expect(page.getByLabel('Comment (optional)')).toHaveValue('Quick and tidy');
    await button(page, 'Submit').click();

    await expect(page.getByRole('heading', { name: 'March 2027' })).toBeVisible();
    await expect(page.getByRole('img', { name: /^Stamp from Kanda West Exit/ })).toHaveCount(1);
    await inspect(page, 'stamp-sheet');
    await button(page, 'Back').click();
    await expect(page.getByText('Answered', { exact: true })).toBeVisible();
    expect(await customer.call(exportMe)).toMatchObject({
      answers: [{ scores: [5, 4, 3, 2, 5], comment: 'Quick and tidy' }],
    });
  });

  test('acceptance 9: a drawn month is pending until a stamp in the next shows it won or lost', async ({
    demo,
    openPhone,
  }) => {
    const admin = await openStore(demo);
    const prizes = [{ name: 'Gift voucher', count: 1 }];
    await admin.call(setDrawTerms, {
      params: { month: '2027-03' },
      body: { details: 'Spring draw', prizes },
    });
    const customers = [await signIn(demo), await signIn(demo)];
    await earnStamps(demo, customers);
    await demo.moveClockTo('2027-04-01T11:00:00+09:00');
    for (const customer of customers) await scanAtS01(demo, customer);
    await demo.advanceClock(HOUR_MS);

    const outcomes = [];
    for (const customer of customers) {
      const page = await openPhone();
      await signInApp(page, demo, customer.email);
      await page.getByRole('tab', { name: 'Survey' }).click();
      await expect(page.getByText('Your scores have no effect on the draw')).toBeVisible();
      await page.getByRole('link', { name: /^Stamp sheet/ }).click();
      await expect(page.getByText('Pending', { exact: true })).toBeVisible();
      await expect(page.getByText('Your next stamp opens the result.')).toBeVisible();
      await screenshot(page, 'stamp-sheet-pending');
      await button(page, 'Back').click();
      await answerAll(page);

      const badge = page.getByText(/^(Won|Lost)$/);
      await expect(badge).toBeVisible();
      const march = (await customer.call(getStamps)).months[1];
      await expect(badge).toHaveText(march?.outcome === 'won' ? 'Won' : 'Lost');
      await expect(
        page.getByRole('status').filter({ hasText: /You won!Gift voucher|Not this time/ }),
      ).toBeVisible();
      await expect(page.getByRole('img', { name: 'QR code of the voucher' })).toHaveCount(
        march?.voucher ? 1 : 0,
      );
      await screenshot(page, `reveal-${march?.outcome}`);
      outcomes.push(await badge.textContent());
    }
    expect(outcomes.sort()).toEqual(['Lost', 'Won']);
  });

  test('the survey and the stamp move, unless the system asks for reduced motion', async ({
    demo,
    openPhone,
  }) => {
    await openStore(demo);
    const customers = { 'no-preference': await signIn(demo), reduce: await signIn(demo) };
    for (const customer of Object.values(customers)) await scanAtS01(demo, customer);
    await demo.advanceClock(HOUR_MS);

    const moves = {};
    for (const [reducedMotion, { email }] of Object.entries(customers)) {
      const page = await openPhone({ reducedMotion });
      await signInApp(page, demo, email);
      await page.getByRole('tab', { name: 'Survey' }).click();
      const poses = await page.evaluateHandle(watchPoses);
      await answerAll(page);
      await expect(page.getByRole('img', { name: /^Stamp from/ })).toBeVisible();
      await page.waitForTimeout(700);
      moves[reducedMotion] = await poses.evaluate((all) => [...all.values()].some(({ size }) => size > 2));
    }
    expect(moves).toEqual({ 'no-preference': true, reduce: false });
  });

  test("a child's scan and an answer survive no connection, a lost reply and a restart", async ({
    demo,
    openScanner,
  }) => {
    await openStore(demo);
    const customer = await signIn(demo, EMAIL);
    const page = await openScanner(BARCODE, 'code39');
    const requests: string[] = [];
    page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));
    await signInApp(page, demo, EMAIL);
    await page.goto('/family');
    await button(page, 'Add a person').click();
    await page.getByLabel('Name', { exact: true }).fill('Haruki');
    await page.getByLabel('Age band').selectOption({ label: '10s' });
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toBeHidden();

    await page.goto('/survey');
    await button(page, 'Scan ticket').click();
    await button(page, 'For a child').click();
    await button(page, 'Haruki').click();
    await inspect(page, 'scan-child');
    await page.context().setOffline(true);
    await button(page, 'Add ticket').click();
    await expect(page.getByText(`${BARCODE} is saved`)).toBeVisible();
    await screenshot(page, 'survey-home-offline');

    const writes = await watchWrites(page);
    writes.dropNextReply(scanTicket);
    await page.context().setOffline(false);
    await expect.poll(async () => (await customer.call(listTickets)).tickets.length).toBe(1);
    await page.reload();
    await expect(page.getByRole('group', { name: BARCODE })).toContainText('For Haruki');
    await expect(page.getByText(/is saved|already used/)).toBeHidden();

    await button(page, 'Skip an hour').click();
    writes.dropNextReply(answerSurvey);
    await answerAll(page);
    await expect(page).toHaveURL(/\/survey$/);
    await page.reload();
    await expect(page.getByText('1 stamp this month')).toBeVisible();
    await expect(page.getByText('not accepted')).toBeHidden();

    expect(await customer.call(exportMe)).toMatchObject({
      profile: { lastCutAt: null },
      tickets: [{ state: 'answered', childAgeBand: '10s' }],
      answers: [{ ageBand: '10s', gender: null }],
    });
    expect(requests.join()).not.toContain('Haruki');
  });
});

test("the demo's panel leads a Japanese visitor from sign-in to a won voucher", { tag: '@devices' }, async ({
  openPhone,
}) => {
  const page = await openPhone({ locale: 'ja-JP', permissions: [] });
  await page.goto('/survey');
  await expect(page.getByText('ヘアワックス')).toBeVisible();
  await inspect(page, 'ja-survey-home-signed-out');
  await button(page, 'ログイン').click();
  await page.getByLabel('メールアドレス').fill(EMAIL);
  await page.keyboard.press('Enter');
  await button(page, '入力する').click();
  await inspect(page, 'ja-demo-code');
  await button(page, 'ログイン').click();

  await button(page, 'チケットを読み取る').click();
  await expect(page.getByRole('link', { name: '設定' })).toBeVisible();
  await page.getByLabel('バーコード', { exact: true }).fill('D31-20270230-1');
  await button(page, '次へ').click();
  await expect(page.getByText('来店チケットのバーコードではありません')).toBeVisible();
  await inspect(page, 'ja-scan-denied');
  await button(page, '戻る').click();

  await button(page, 'デモ用チケットを受け取る').click();
  await button(page, '自分のカット').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await button(page, '1時間後へ').click();
  await button(page, 'アンケートに答える').click();
  await screenshot(page, 'ja-survey-question');
  for (let question = 0; question < 5; question++) await button(page, /5段階中4/).click();
  await button(page, '送信する').click();
  await expect(page.getByText('当選しました！')).toBeVisible();
  await expect(page.getByText('落選', { exact: true })).toBeVisible();
  await screenshot(page, 'ja-reveal');

  await page.reload();
  await expect(page.getByRole('img', { name: '引換券のQRコード' })).toBeVisible();
  await expect(page.getByText('結果を開いています…')).toBeHidden();
  await inspect(page, 'ja-voucher');

  await button(page, '戻る').click();
  await button(page, '1か月後へ').click();
  await expect(page.getByText('2027年4月の抽選')).toBeVisible();
  await page.getByRole('link', { name: /^スタンプ台紙/ }).click();
  await expect(page.getByText('次のスタンプで結果が開きます。')).toBeVisible();
});

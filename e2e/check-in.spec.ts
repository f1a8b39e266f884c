import type { Page } from '@playwright/test';
import { pressChairButton } from '@salon/contract/counter';
import { getLatestCheckIn } from '@salon/contract/queue';
import { HOUR_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { button, select } from './support/controls.ts';
import { expect, inspect, screenshot, test } from './support/fixtures.ts';
import { signInApp } from './support/sign-in.ts';

const EMAIL = 'regular@example.com';

const slip = (page: Page) => page.getByRole('group', { name: /^(My store|マイ店舗)$/ });

/** Counts the taps and choices that the page itself sees, from its opening. */
function countTaps() {
  window.taps = 0;
  for (const type of ['click', 'change']) addEventListener(type, () => window.taps++, true);
}

test('a newcomer finds a store and signs in on the way, and next time joins with a child in two taps', async ({
  page,
  demo,
}) => {
  const counter = demo.as('dev_demo-counter');
  const next = () => counter(pressChairButton, { params: { chair: '1', action: 'next' } });
  await page.goto('/family');
  await button(page, 'Add a person').click();
  await page.getByLabel('Name', { exact: true }).fill('Haru');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goto('/chart/new');
  await button(page, 'Save').click();

  await test.step('the first visit', async () => {
    await expect(slip(page)).toContainText('Stub & Snip');
    await inspect(page, 'home-newcomer');
    await button(page, 'Find a store').click();
    await inspect(page, 'store-list');
    await page.getByRole('textbox', { name: 'Search stores' }).or(page.getByRole('searchbox')).fill('meguro');
    await page.getByRole('link', { name: /^Meguro.*\d+–\d+ min/ }).click();
    await expect(page.getByText('¥1,400')).toBeVisible();
    await inspect(page, 'store-page');
    await button(page, 'Check in').click();
    await button(page, 'Sign in').click();
    await expect(page.getByRole('link', { name: 'Privacy notice' })).toHaveAttribute(
      'href',
      /\/legal\/privacy\?lang=en$/,
    );
    await page.getByLabel('Email').fill(EMAIL);
    await button(page, 'Send code').click();
    await page.getByRole('textbox', { name: 'Code' }).waitFor();
    await page.reload();
    await page.getByRole('textbox', { name: 'Code' }).fill(await demo.codeFor(EMAIL));
    await page.keyboard.press('Enter');
    await select(page, 'Travel time').selectOption({ label: '5 min' });
    await select(page, 'People').selectOption({ label: '2 people' });
    await select(page, 'Person 2').selectOption({ label: 'Haru' });
    await inspect(page, 'check-in');
    await button(page, 'Join the line').click();
    await expect(page.getByRole('group', { name: 'Ahead of you: 3' })).toBeVisible();
    await inspect(page, 'place-in-line');
    await button(page, 'Cancel check-in').click();
    await button(page, 'Give up my place').click();
    await expect(button(page, 'Find a store')).toBeVisible();
  });

  await test.step('the next takes two taps from opening the app', async () => {
    await page.addInitScript(countTaps);
    await page.goto('/');
    await expect(slip(page)).toContainText(/Meguro\d+–\d+ min/);
    await inspect(page, 'home-my-store');
    await button(page, 'Check in').click();
    await button(page, 'Join the line').click();
    await expect(page.getByText('6, 7')).toBeVisible();
    expect(await page.evaluate(() => window.taps)).toBe(2);
    const { checkIn } = await demo.as(await demo.signIn(EMAIL))(getLatestCheckIn);
    expect(checkIn).toMatchObject({ travelMinutes: 5, places: [{ kind: 'own' }, { kind: 'child' }] });
  });

  await test.step('the first screen follows the place to the chair, and on to both surveys', async () => {
    await button(page, 'Back').click();
    await expect(slip(page).getByRole('link', { name: 'Directions' })).toBeVisible();
    await inspect(page, 'home-my-place');
    await button(page, "I'm here").click();
    await expect(slip(page)).toContainText('In line');
    for (let turn = 0; turn < 4; turn++) await next();
    await expect(slip(page)).toContainText("6It's your turn");
    await expect(slip(page)).toContainText('Go to chair 1');
    await screenshot(page, 'home-called');
    await button(page, 'Cut card').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    for (let turn = 0; turn < 2; turn++) await next();

    await demo.advanceClock(HOUR_MS + MINUTE_MS);
    await page.reload();
    await page.getByRole('link', { name: '2 surveys are open' }).click();
    for (const whose of ['For me', 'For Haru']) {
      await expect(page.getByText(whose, { exact: true })).toBeVisible();
      await screenshot(page, 'survey-in-a-row');
      for (let question = 1; question <= 5; question++) await button(page, /, 5 of 5$/).click();
      await button(page, 'Submit').click();
    }
    await expect(page.getByRole('img', { name: /^Stamp from Meguro/ })).toHaveCount(2);
  });
});

test('in Japanese, a bar of the forecast leads to a booking, which can be moved', async ({
  openPhone,
  demo,
}) => {
  const page = await openPhone({ locale: 'ja-JP' });
  await signInApp(page, demo, EMAIL);
  await page.goto('/store/D03');
  await button(page, 'お気に入りに追加').click();
  await inspect(page, 'ja-store-page');
  await button(page, '戻る').click();
  await expect(slip(page)).toContainText('スタブ＆スニップ');
  await inspect(page, 'ja-home-my-store');

  await page.getByRole('tab', { name: '混雑予報' }).click();
  await expect(select(page, '店舗')).toHaveValue('D03');
  await page.getByRole('img', { name: /^16:30/ }).click();
  await inspect(page, 'ja-forecast-book');
  await button(page, '16:30に予約する').click();
  await expect(page.getByText('約85%の方')).toBeVisible();
  await inspect(page, 'ja-book');
  await button(page, '16:30に予約する').click();
  await expect(page.getByRole('status').first()).toHaveText('16:20ごろに出発してください');
  await inspect(page, 'ja-booking');

  await page.getByRole('link', { name: '時間を変更' }).click();
  await select(page, '時刻').selectOption('17:00');
  await button(page, '17:00に変更する').click();
  await expect(page.getByRole('status').first()).toHaveText('16:50ごろに出発してください');
  await page.goto('/');
  await expect(slip(page)).toContainText('17:00');
  await inspect(page, 'ja-home-booked');
});

import type { Locator, Page } from '@playwright/test';
import { readAuditLog } from '@salon/contract/audit';
import { refreshSession, requestCode, signOut, verifyCode } from '@salon/contract/auth';
import { removeLogo, updateChain, uploadLogo } from '@salon/contract/chain';
import { closeStoreNow, reopenStore } from '@salon/contract/counter';
import { updateCutModel, uploadCutModel } from '@salon/contract/cut-models';
import { pairDevice, revokeDevice } from '@salon/contract/devices';
import { recomputeDraw, runDraw, setDrawTerms } from '@salon/contract/draws';
import type { Endpoint } from '@salon/contract/endpoint';
import { confirmClock } from '@salon/contract/health';
import { importStores, importWaits } from '@salon/contract/imports';
import { publishLegalText, resetLegalText } from '@salon/contract/legal';
import { markMessage, sendMessage } from '@salon/contract/messages';
import { postNotice, removeNotice, updateNotice } from '@salon/contract/notices';
import { inviteOperator, removeOperator, updateOperator } from '@salon/contract/operators';
import { removeStorePrices, setChainPrices, setStorePrices } from '@salon/contract/prices';
import { getWeeklyMail, setWeeklyMail } from '@salon/contract/reports';
import { getStamps } from '@salon/contract/stamps';
import { addStore, editStore, setSpecialHours } from '@salon/contract/store-records';
import { redeemVoucher } from '@salon/contract/vouchers';
import { enterWait } from '@salon/contract/waits';
import { SMALL_PHOTO } from '../apps/api/src/testing/models.ts';
import { signIn } from '../apps/api/src/testing/sign-in.ts';
import { chooseFiles } from './support/console.ts';
import { button } from './support/controls.ts';
import { ADMIN_EMAIL, type Demo, expect, test } from './support/fixtures.ts';
import { earnStamps, openStore } from './support/visits.ts';
import { contractWrites, doubleTap, nameOf, watchWrites } from './support/writes.ts';

test.use({ empty: true });

/** Its button shows only after a leap of the server's clock, which a demo's is never taken for. reports.spec.ts presses it. */
const OUT_OF_REACH: Endpoint[] = [confirmClock];
const NOT_AUDITED: Endpoint[] = [requestCode, verifyCode, signOut, recomputeDraw];

interface Trouble {
  tap(control: Locator): Promise<void>;
  dropsReplies: boolean;
}

/** Makes every write that the console has. Each must happen once, show its result, and show no error. */
async function makeEveryWrite(page: Page, demo: Demo, { tap, dropsReplies }: Trouble): Promise<void> {
  const admin = await openStore(demo);
  const customer = await signIn(demo);
  await earnStamps(demo, [customer]);
  await demo.moveClockTo('2027-04-02T11:00:00+09:00');
  await earnStamps(demo, [customer]);
  for (const text of ['First message', 'Second message'])
    await customer.call(sendMessage, { params: { code: 'S01' }, body: { text } });

  const watch = await watchWrites(page);
  const made = new Set(OUT_OF_REACH.map(nameOf));
  const dialog = page.getByRole('dialog');
  const field = (name: string) => page.getByLabel(name, { exact: true });
  const text = (words: string | RegExp) => page.getByRole('main').getByText(words);
  const open = (path: string) => page.goto(`/console/${path}`);
  const latestEntries = async () => (await admin.call(readAuditLog)).entries;

  async function write(endpoint: Endpoint, act: Locator | (() => Promise<void>), result: Locator) {
    await test.step(nameOf(endpoint), async () => {
      const [last] = await latestEntries();
      const sentBefore = watch.sent.length;
      if (dropsReplies) watch.dropNextReply(endpoint);
      await (typeof act === 'function' ? act() : tap(act));
      await expect(result).toBeVisible();
      const sent = watch.sent.slice(sentBefore).filter((name) => name !== nameOf(refreshSession));
      expect(dropsReplies ? [...new Set(sent)] : sent).toEqual([nameOf(endpoint)]);
      const added = (await latestEntries()).filter(({ id }) => id > last.id);
      // Entering a count again is an event of its own, which makes it fresh.
      const changes = added.filter(({ changeCount }) => endpoint !== enterWait || changeCount > 0);
      expect(changes).toHaveLength(NOT_AUDITED.includes(endpoint) ? 0 : 1);
      await expect(
        page.getByText(/No answer|could not be reached|went wrong|not found|Not added/),
      ).toHaveCount(0);
      made.add(nameOf(endpoint));
    });
  }

  /** For a write that cannot be repeated unasked: the page says that it has no answer, and a second tap works. */
  async function tapUntilAnswered(control: Locator): Promise<void> {
    await tap(control);
    if (!dropsReplies) return;
    await expect(page.getByText('No answer came from the server')).toBeVisible();
    await tap(control);
  }

  await open('stores');
  await field('Email').fill(ADMIN_EMAIL);
  await write(requestCode, () => tapUntilAnswered(button(page, 'Send code')), field('Code'));
  await field('Code').fill(await demo.codeFor(ADMIN_EMAIL));
  await write(verifyCode, button(page, 'Sign in'), button(page, 'Add store'));

  await tap(button(page, 'Add store'));
  const store = {
    'Store code': 'S02',
    Name: 'Ueno',
    Address: '7-1 Ueno',
    Latitude: '35.7',
    Longitude: '139.8',
  };
  for (const [name, value] of Object.entries(store)) await field(name).fill(value);
  await write(addStore, button(dialog, 'Save'), button(page, 'Deactivate Ueno'));
  await tap(button(page, 'Deactivate Ueno'));
  await write(editStore, button(dialog, 'Deactivate'), button(page, 'Reactivate Ueno'));
  await write(editStore, button(page, 'Reactivate Ueno'), button(page, 'Deactivate Ueno'));

  for (const [endpoint, kind, sheet] of [
    [importStores, 'Stores', 'code,name,address,lat,lon\nS03,Nakano,5-52 Nakano,35.7,139.6'],
    [importWaits, 'Wait history', 'store,at,waiting\nS01,2027-03-03 10:30,1'],
  ] as const) {
    await open('stores');
    await tap(button(page, 'Import'));
    await field('The file holds').selectOption(kind);
    await dialog
      .locator('[type=file]')
      .setInputFiles({ name: 'a.csv', mimeType: 'text/csv', buffer: Buffer.from(sheet) });
    await expect(button(dialog, 'Import')).toBeEnabled();
    await write(endpoint, button(dialog, 'Import'), page.getByText('Imported: 1 new'));
  }

  await open('special-hours');
  await tap(button(page, 'Add special hours'));
  await field('All stores').check();
  await field('Date').fill('2027-05-03');
  await write(setSpecialHours, button(dialog, 'Save'), text('Mon 3 May'));
  await tap(button(page, /^Remove/));
  await write(setSpecialHours, button(dialog, 'Remove'), text('No special hours to come'));

  await open('devices/S01');
  await tap(button(page, 'Pair a device'));
  await field('Name').fill('Front desk');
  await write(pairDevice, button(dialog, 'Pair'), field('Device key'));
  await tap(button(dialog, 'Done'));

  await open('live-wait');
  await tap(page.getByRole('tab', { name: /^Out of date/ }));
  await write(
    enterWait,
    button(page, '3 waiting at Nakano'),
    page.getByRole('tab', { name: 'Out of date (1)' }),
  );
  await tap(page.getByRole('tab', { name: /^All stores/ }));
  await tap(button(page, /^Close now or reopen/));
  await write(closeStoreNow, button(dialog, 'Close the store'), page.getByRole('alert'));
  await tap(button(page, /^Close now or reopen/));
  await write(reopenStore, button(dialog, 'Reopen'), page.getByText('The store is open again'));

  await open('devices/S01');
  await tap(button(page, 'Revoke Front desk'));
  await write(revokeDevice, button(dialog, 'Revoke'), text('No device is paired'));

  await open('draws');
  const march = page.getByRole('row', { name: /^March 2027/ });
  await tap(button(march, 'Edit prizes'));
  await field('Prize 1').fill('Comb');
  await write(setDrawTerms, button(dialog, 'Save'), march.getByText('Comb'));
  await tap(button(march, 'Run draw'));
  await write(runDraw, button(dialog, 'Run draw'), button(march, 'Result'));
  await tap(button(march, 'Result'));
  await write(recomputeDraw, button(dialog, 'Recompute'), dialog.getByText('Recomputed: the same'));

  await open('vouchers');
  const { months } = await customer.call(getStamps);
  await field('Voucher code').fill(months.find(({ voucher }) => voucher).voucher.code);
  await write(redeemVoucher, button(page, 'Redeem'), text(/Hand over.*Comb/));

  await open('operators');
  await tap(button(page, 'Invite'));
  await field('Email').fill('new@example.com');
  await field('Role').selectOption('Admin');
  await write(inviteOperator, button(dialog, 'Invite'), page.getByText('Invited new@example.com'));
  await tap(button(page, 'Edit new@example.com'));
  await field('Role').selectOption('Staff');
  await dialog.getByPlaceholder('Name or code').fill('S0');
  await tap(page.getByRole('option', { name: /^S02/ }));
  await page.keyboard.press('Tab');
  await write(updateOperator, button(dialog, 'Save'), page.getByRole('row', { name: /Staff S02 \d/ }));
  await tap(button(page, 'Remove new@example.com'));
  await write(removeOperator, button(dialog, 'Remove'), page.getByText('Removed new@example.com'));

  await open('cut-models');
  for (const name of ['one.jpg', 'two.jpg']) {
    const upload = () => chooseFiles(button(page, 'Upload images'), [{ name, buffer: SMALL_PHOTO }]);
    await write(uploadCutModel, upload, page.getByRole('group', { name }));
  }
  await write(updateCutModel, button(page, 'Retire').first(), page.getByText('Retired two.jpg'));

  await open('messages');
  await write(
    markMessage,
    button(page, 'Mark as dealt with').first(),
    page.getByText('Marked as dealt with'),
  );

  await open('notices');
  await tap(button(page, 'New notice'));
  await field('Text').fill('Closed on Monday');
  await field('Where').selectOption('All stores');
  await write(postNotice, button(dialog, 'Post'), page.getByText('Posted'));
  await tap(button(page, 'Edit'));
  await dialog.getByRole('textbox').first().fill('Closed on Tuesday');
  await write(updateNotice, button(dialog, 'Save'), page.getByText('Saved'));
  await tap(button(page, 'Take down'));
  await write(removeNotice, button(dialog, 'Take down'), text('No notices'));

  await open('prices');
  await tap(button(page, 'Set prices'));
  await field('Item 1').fill('Cut');
  await field('Price 1').fill('1400');
  await write(setChainPrices, button(dialog, 'Save'), text('¥1,400'));
  await page.getByPlaceholder('Name or code').fill('S02');
  await tap(page.getByRole('option', { name: /^S02/ }));
  await write(setStorePrices, button(dialog, 'Save'), button(page, 'Edit S02'));
  await tap(button(page, "Use the chain's"));
  await write(removeStorePrices, button(dialog, "Use the chain's"), text('Every store has'));

  await open('reports');
  const weeklyMail = page.getByRole('checkbox', { name: /^Mail me last week/, disabled: false });
  // The box is ticked before the server has answered, and read again afterwards.
  async function tickWeeklyMail(): Promise<void> {
    await weeklyMail.waitFor();
    const readAgain = page.waitForResponse(
      (reply) => reply.url().endsWith(getWeeklyMail.path) && reply.request().method() === 'GET',
    );
    await tap(weeklyMail);
    await readAgain;
  }
  await write(setWeeklyMail, tickWeeklyMail, weeklyMail.and(page.locator(':checked')));

  await open('legal');
  await tap(button(page, 'Review').first());
  await write(publishLegalText, button(dialog, 'Publish'), text(/^Published/));
  await tap(button(page, 'Back to the draft'));
  await write(resetLegalText, button(dialog, 'Back to the draft'), button(page, 'Review').nth(7));

  await open('chain');
  await field('Name').fill('Quick Cuts');
  await write(updateChain, button(page, 'Save'), page.getByText('Saved'));
  await write(updateChain, button(page, 'Use the free map'), button(page, 'Stop using the free map'));
  const upload = () => chooseFiles(button(page, 'Upload logo'), [{ name: 'logo.jpg', buffer: SMALL_PHOTO }]);
  await write(uploadLogo, upload, button(page, 'Remove logo'));
  await tap(button(page, 'Remove logo'));
  await write(
    removeLogo,
    button(dialog, 'Remove logo'),
    page.getByRole('navigation').locator('.lucide-ticket'),
  );

  await write(signOut, button(page, 'Sign out'), field('Email'));

  const operatorWrites = (await contractWrites()).filter(({ path }) => path.startsWith('/operator/'));
  expect(operatorWrites.map(nameOf).filter((name) => !made.has(name))).toEqual([]);
}

test('every button that writes takes a double tap once', ({ consolePage, demo }) =>
  makeEveryWrite(consolePage, demo, { tap: doubleTap, dropsReplies: false }));

test('every write survives the loss of its reply', ({ consolePage, demo }) =>
  makeEveryWrite(consolePage, demo, { tap: (control) => control.click(), dropsReplies: true }));

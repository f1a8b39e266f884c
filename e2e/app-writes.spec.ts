import { requestCode, signOut, verifyCode } from '@salon/contract/auth';
import { moveBooking } from '@salon/contract/bookings';
import { issueTicket } from '@salon/contract/counter';
import { pairDevice } from '@salon/contract/devices';
import { deleteMe, exportMe, getMe, updateMe } from '@salon/contract/me';
import { listMessages, sendMessage } from '@salon/contract/messages';
import { arriveAtStore, cancelCheckIn, createCheckIn, getLine } from '@salon/contract/queue';
import { answerSurvey, correctTicket, scanTicket } from '@salon/contract/tickets';
import { HOUR_MS } from '@salon/domain/time/duration';
import { signIn } from '../apps/api/src/testing/sign-in.ts';
import { button, select } from './support/controls.ts';
import { expect, test } from './support/fixtures.ts';
import { signInApp } from './support/sign-in.ts';
import { openStore } from './support/visits.ts';
import { contractWrites, doubleTap, nameOf, watchWrites } from './support/writes.ts';

const EMAIL = 'customer@example.com';
const params = { code: 'S01' };

/** The app makes these by itself, again at each start until they are heard, and no button stands for them. */
const BACKGROUND = ['PUT /me/push-subscription', 'DELETE /me/push-subscription', 'DELETE /me/push-token'];

test.use({ empty: true });

for (const mishap of ['is tapped twice', 'loses its reply'])
  test(`every write of the app happens once, and is said to, when it ${mishap}`, async ({ page, demo }) => {
    const admin = await openStore(demo);
    const { deviceKey } = await admin.call(pairDevice, { params, body: { name: 'Counter' } });
    const customer = await signIn(demo, EMAIL);
    const watch = await watchWrites(page);
    const tried = new Set<string>();
    const inDialog = (name: string) => button(page.getByRole('dialog'), name);
    const twice = mishap === 'is tapped twice';

    /** `shown` is what the screen must come to say. */
    async function write(endpoint, control, shown) {
      const sent = () => watch.sent.filter((name) => name === nameOf(endpoint)).length;
      const before = sent();
      tried.add(nameOf(endpoint));
      if (!twice) watch.dropNextReply(endpoint);
      await (twice ? doubleTap(control) : control.click());
      await expect.poll(sent).toBeGreaterThan(before);
      await expect(shown).toBeVisible();
      if (twice) expect(sent(), nameOf(endpoint)).toBe(before + 1);
    }

    await test.step('sign-in', async () => {
      const code = page.getByRole('textbox', { name: 'Code' });
      await page.goto('/sign-in');
      await page.getByLabel('Email').fill(EMAIL);
      // With no reply the app has no challenge and no token, so all that it can do is to say so.
      await write(requestCode, button(page, 'Send code'), twice ? code : page.getByRole('alert'));
      if (!twice) await button(page, 'Send code').click();
      await code.waitFor();
      await code.fill(await demo.codeFor(EMAIL));
      await write(
        verifyCode,
        button(page, 'Sign in'),
        twice ? page.getByText('Signed in as') : page.getByRole('alert'),
      );
      if (twice) return;
      await page.getByRole('link', { name: 'Send a new code' }).click();
      await expect(page.getByText('A new code is on its way')).toBeVisible();
      await code.fill(await demo.codeFor(EMAIL));
      await button(page, 'Sign in').click();
    });

    await test.step('settings and the store page', async () => {
      await expect.poll(async () => (await customer.call(getMe)).timeZone).toBe('Asia/Tokyo');
      await write(
        updateMe,
        page.getByRole('switch', { name: 'Reminder' }),
        page.getByRole('switch', { checked: true }),
      );
      await page.goto('/store/S01');
      await write(updateMe, button(page, 'Add to favourites'), button(page, 'Remove from favourites'));
      await page.getByRole('link', { name: /^I'd like a reply/ }).click();
      await page.getByRole('textbox', { name: 'Message' }).fill('Do you cut beards?');
      await write(sendMessage, button(page, 'Send'), page.getByText('Your message has been sent'));
      expect(await customer.call(getMe)).toMatchObject({ reminderOn: true, favouriteStores: ['S01'] });
      expect((await admin.call(listMessages)).total).toBe(1);
    });

    await test.step('a booking and a place', async () => {
      await page.goto('/book/S01?date=2027-03-10&time=15:00');
      await write(createCheckIn, button(page, 'Book 15:00'), page.getByText('Leave at about 14:50'));
      await page.getByRole('link', { name: 'Change the time' }).click();
      await select(page, 'Time').selectOption('16:00');
      await write(moveBooking, button(page, 'Move to 16:00'), page.getByText('Leave at about 15:50'));
      await button(page, 'Cancel booking').click();
      await write(cancelCheckIn, inDialog('Cancel booking'), page.getByText('Booking cancelled'));

      await page.goto('/check-in/S01');
      await write(createCheckIn, button(page, 'Join the line'), button(page, "I'm here"));
      await write(arriveAtStore, button(page, "I'm here"), page.getByText("You're next").last());
      expect((await demo.call(getLine, { params })).waiting).toMatchObject([{ number: 1, here: true }]);
      await button(page, 'Cancel check-in').click();
      await write(cancelCheckIn, inDialog('Give up my place'), page.getByText('Cancelled', { exact: true }));
    });

    await test.step('a ticket and its survey', async () => {
      const { barcode } = await demo.as(deviceKey)(issueTicket);
      // What waits on the device is sent again every 15 seconds, and at each start.
      const afterRestart = async (shown) => {
        if (!twice) await page.reload();
        await expect(shown).toBeVisible();
      };
      await page.goto(`/survey/scan?barcode=${barcode}`);
      await write(scanTicket, button(page, 'For me'), button(page, 'Scan ticket'));
      await afterRestart(page.getByRole('timer'));
      await button(page, 'Change who it is for').click();
      await inDialog('For a child').click();
      await write(correctTicket, inDialog('Save'), page.getByRole('timer'));
      await afterRestart(page.getByText('For a child · Under 10'));

      await demo.advanceClock(HOUR_MS + 1_000);
      await page.reload();
      await button(page, 'Start survey').click();
      for (const question of [1, 2, 3, 4, 5]) {
        await expect(page.getByText(`Question ${question} of 5`)).toBeVisible();
        const face = button(page, new RegExp(`^\\w[\\w ]*, ${question} of 5$`));
        await (twice ? doubleTap(face) : face.click());
      }
      await write(answerSurvey, button(page, 'Submit'), page.getByText(/^(Stamp sheet)$/).last());
      await page.goto('/survey');
      await expect(page.getByText('1 stamp this month')).toBeVisible();
      await expect(page.getByRole('alert')).toHaveCount(0);
      expect(await customer.call(exportMe)).toMatchObject({
        tickets: [{ forChild: true }],
        answers: [{ scores: [1, 2, 3, 4, 5] }],
      });
    });

    await page.goto('/me');
    await button(page, 'Sign out').click();
    await write(signOut, inDialog('Sign out'), button(page, 'Sign in'));
    await signInApp(page, demo, EMAIL);
    await button(page, 'Delete account').click();
    await write(deleteMe, inDialog('Delete account'), page.getByText('Your account has been deleted.'));

    const untried = (await contractWrites())
      .filter(({ access, path }) => access === 'customer' && !path.startsWith('/demo/'))
      .map(nameOf)
      .filter((name) => !tried.has(name));
    expect(untried.sort()).toEqual([...BACKGROUND].sort());
  });

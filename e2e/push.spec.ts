import { createECDH, randomBytes } from 'node:crypto';
import { updateMe } from '@salon/contract/me';
import { subscribeToPush } from '@salon/contract/push';
import { DAY_MS } from '@salon/domain/time/duration';
import { expect, inspect, test } from './support/fixtures.ts';
import { signInApp } from './support/sign-in.ts';

test.use({ empty: true, serviceWorkers: 'allow' });

const publicKey = () => createECDH('prime256v1').generateKeys('base64url');

/** The demo has no key, since it sends nothing outside. */
async function withPushKey(page) {
  const key = publicKey();
  await page.context().route('**/push/key', (route) => route.fulfill({ json: { publicKey: key } }));
  return key;
}

test('a browser subscribes when asked to, and its worker shows a push once however often it comes', {
  tag: '@devices',
}, async ({ page, context, demo }) => {
  const key = await withPushKey(page);
  const subscription = {
    endpoint: 'https://fcm.googleapis.com/fcm/send/made-up',
    keys: { p256dh: publicKey(), auth: randomBytes(16).toString('base64url') },
  };
  // A real subscription is made by the browser's maker, over the internet.
  await context.addInitScript((made) => {
    PushManager.prototype.subscribe = async (options) => {
      window.subscribedWith = options;
      return { toJSON: () => made };
    };
  }, subscription);
  await context.route(`**${subscribeToPush.path}`, (route) => route.fulfill({ status: 204 }));
  await context.clearPermissions();
  await signInApp(page, demo, 'customer@example.com');
  const offer = page.getByRole('link', { name: 'Turn on alerts' });
  await expect(offer).toBeVisible();
  await inspect(page, 'me-push-offer');

  const sent = context.waitForEvent('request', (request) => request.url().endsWith(subscribeToPush.path));
  await context.grantPermissions(['notifications']);
  await offer.click();
  expect((await sent).postDataJSON()).toEqual(subscription);
  expect(await page.evaluate(() => window.subscribedWith)).toEqual({
    userVisibleOnly: true,
    applicationServerKey: key,
  });
  await expect(offer).toBeHidden();

  const browser = await context.newCDPSession(page);
  const registered = new Promise((resolve) =>
    browser.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({ registrations: [first] }) => first && resolve(first),
    ),
  );
  await browser.send('ServiceWorker.enable');
  const { registrationId } = await registered;
  const shown = () =>
    page.evaluate(async () =>
      (await (await navigator.serviceWorker.ready).getNotifications()).map(({ body, data }) => [
        body,
        data.route,
      ]),
    );
  // Chromium forgets a notification that is listed while it is still being put up.
  const [worker] = context.serviceWorkers();
  await worker.evaluate(() => {
    const show = registration.showNotification.bind(registration);
    registration.showNotification = async (title, options) => {
      await show(title, options);
      self.putUp = options.body;
    };
  });
  for (const body of ['First', 'Again']) {
    const data = JSON.stringify({ title: 'Leave now', body, route: '/line', tag: 'leave.1' });
    await browser.send('ServiceWorker.deliverPushMessage', { origin: demo.url, registrationId, data });
    await expect.poll(() => worker.evaluate(() => self.putUp)).toBe(body);
    await expect.poll(shown).toEqual([[body, '/line']]);
  }

  await worker.evaluate(async () => {
    // Only a real tap may move the focus.
    WindowClient.prototype.focus = async () => {};
    const [notification] = await registration.getNotifications();
    const tap = new NotificationEvent('notificationclick', { notification });
    tap.waitUntil = () => {};
    dispatchEvent(tap);
  });
  await expect(page.getByRole('heading', { name: 'Place in line' })).toBeVisible();
});

test("an iPhone's browser is told that alerts need the installed app", { tag: '@devices' }, async ({
  page,
  demo,
}) => {
  await withPushKey(page);
  await page.addInitScript(() => {
    delete window.PushManager;
    navigator.standalone = false;
  });
  await signInApp(page, demo, 'customer@example.com');
  await expect(page.getByText('On an iPhone, alerts need the installed app')).toBeVisible();
});

test('a reminder that was opened from its push is not shown again in the page', { tag: '@devices' }, async ({
  page,
  context,
  demo,
}) => {
  const lastCutAt = new Date((await demo.nowMs()) - 30 * DAY_MS).toISOString();
  await demo.as(await demo.signIn('customer@example.com'))(updateMe, { body: { lastCutAt } });
  await signInApp(page, demo, 'customer@example.com');
  await expect(page.getByRole('combobox', { name: 'Last cut' })).toHaveValue('2027-02-08');
  await page.getByRole('switch', { name: 'Reminder' }).click();
  const banner = page.getByRole('button', { name: /^Time for a cut/ });
  await expect(banner).toBeVisible();
  await (await context.newPage()).goto('/forecast#push');
  await expect(banner).toBeHidden();
});

import { requestCode, verifyCode } from '@salon/contract/auth';
import { getMe, updateMe } from '@salon/contract/me';
import { getPushKey, subscribeToPush } from '@salon/contract/push';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS, MINUTE_MS } from '@salon/domain/time/duration';
import sharp from 'sharp';
import { afterAll, afterEach, expect, onTestFinished, test } from 'vitest';
import { smtpMailer } from '../../adapters/mail/smtp.ts';
import { webPush } from '../../adapters/push/web-push.ts';
import { startPushService } from '../../testing/push-service.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signIn, signInAdmin } from '../../testing/sign-in.ts';
import { startSmtpServer } from '../../testing/smtp-server.ts';
import { outcomeOf } from '../../testing/visits.ts';
import { failingDeliveries } from '../push/failing.ts';
import { enqueueMail } from '../push/outbox.ts';
import { pushOutbox } from '../push/schema.ts';

const [smtp, service] = [await startSmtpServer({ maxClients: 10 }), await startPushService()];
afterAll(() => Promise.all([smtp.stop(), service.stop()]));
afterEach(() => Object.assign(smtp, { fault: null, acknowledged: null }));
const salon = await salonForFile({
  now: '2027-01-05T09:30:00+09:00',
  adapters: ({ db }) => ({ push: null, webPush: webPush(db, service.settings) }),
});
const { db, adapters } = salon.deps;
const admin = await signInAdmin(salon);
const [unreachable, reachable, lapsed] = [await signIn(salon), await signIn(salon), await signIn(salon)];
const from = 'salon@example.com';
adapters.mailer = smtpMailer({ url: smtp.url, from });

const askForCode = (email: string) => salon.call(requestCode, { body: { email } });

test("mail carries the chain's name, logo and colour, and text stays text", async () => {
  const name = 'Cut <b>& Go</b>';
  const body = { name, nameTranslations: { ja: 'カット＆ゴー' }, accent: '#0055AA' };
  expect((await salon.request('PATCH', '/operator/chain', { token: admin.token, body })).status).toBe(200);
  const logo = await sharp({ create: { width: 300, height: 300, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  await salon.request('PUT', '/operator/chain/logo', { token: admin.token, body: logo });

  const text = '<script>alert(1)</script>\nhttps://elsewhere.example/';
  const subject = 'Hello\r\nBcc: other@example.com';
  await enqueueMail(
    db,
    { to: 'staff@example.com', subject, text, replyTo: 'kei@example.com' },
    salon.clock.now(),
  );
  await salon.runJob('push');
  const [mail] = smtp.mailsTo('staff@example.com');
  expect(mail).toMatchObject({ from: { name, address: from }, replyTo: [{ address: 'kei@example.com' }] });
  expect([mail?.text?.trim(), mail?.bcc]).toEqual([`${text}\n\n${name}`, undefined]);
  expect(mail?.html).toMatch(/solid #0055AA/i);
  expect(mail?.html).not.toMatch(/<script|<b>|<a /);
  const source = String(/<img src="([^"]+)"/.exec(String(mail?.html))?.[1]);
  expect((await fetch(source)).headers.get('content-type')).toBe('image/png');

  await salon.call(requestCode, { body: { email: 'aoi@example.com', language: 'ja' } });
  expect(smtp.mailsTo('aoi@example.com')).toMatchObject([{ from: { name: 'カット＆ゴー' } }]);
});

test('a reminder that no push can carry is mailed, and one click turns it off', async () => {
  const publicKey = String((await salon.call(getPushKey)).publicKey);
  for (const customer of [unreachable, reachable, lapsed]) {
    const lastCutAt = iso(salon.clock.now() - 30 * DAY_MS);
    await customer.call(updateMe, { body: { reminderOn: true, lastCutAt } });
    if (customer === unreachable) continue;
    const browser = service.subscribe(publicKey);
    if (customer === lapsed) browser.script = [410];
    await customer.call(subscribeToPush, { body: browser.subscription });
  }
  salon.clock.advance(30 * MINUTE_MS);
  for (const job of ['reminders', 'push']) await salon.runJob(job);
  expect([unreachable, reachable, lapsed].map(({ email }) => smtp.mailsTo(email).length)).toEqual([1, 0, 1]);

  const [mail] = smtp.mailsTo(unreachable.email);
  const header = (key: string) => String(mail?.headers.find((each) => each.key === key)?.value);
  expect([mail?.subject, header('list-unsubscribe-post')]).toEqual([
    'Time for a cut',
    'List-Unsubscribe=One-Click',
  ]);
  const link = header('list-unsubscribe').slice(1, -1);
  expect(mail?.html).toContain(`<a href="${link}"`);

  const isOn = async ({ call }) => (await call(getMe)).reminderOn;
  expect(await (await fetch(link)).text()).toContain('<form method="post">');
  expect(await isOn(unreachable)).toBe(true);
  const clicked = await fetch(link, {
    method: 'POST',
    body: new URLSearchParams(header('list-unsubscribe-post')),
  });
  expect(await clicked.text()).toContain('Your cut reminder is off');
  expect([await isOn(unreachable), await isOn(lapsed)]).toEqual([false, true]);
});

test('mail waits out a server that is down, and is dropped for an address that does not exist', async () => {
  smtp.fault = 'refuse';
  for (const to of ['later@example.com', 'nobody@example.com'])
    await enqueueMail(db, { to, subject: 'Hello', text: 'Hello' }, salon.clock.now());
  for (const _ of [1, 2]) {
    await salon.runJob('push');
    salon.clock.advance(MINUTE_MS);
  }
  expect(await failingDeliveries(db)).toEqual(['mail']);

  smtp.fault = null;
  salon.clock.advance(10 * MINUTE_MS);
  await salon.runJob('push');
  expect([smtp.mailsTo('later@example.com').length, await db.$count(pushOutbox)]).toEqual([1, 0]);
  expect(salon.logLines.join()).not.toContain('@example.com');
});

test('50 sign-ins at once all get through a server that takes 10 connections', async () => {
  const emails = Array.from({ length: 50 }, (_, index) => `rush-${index}@example.com`);
  await Promise.all(emails.map(askForCode));
  await expect
    .poll(() => emails.filter((email) => smtp.mailsTo(email).length !== 1), { timeout: 30_000 })
    .toEqual([]);
});

test('a code that the server is slow to acknowledge works, and counts towards the limit', async () => {
  const email = 'patient@example.com';
  let acknowledge = () => {};
  smtp.acknowledged = new Promise((resolve) => {
    acknowledge = resolve;
  });
  const asked = await Promise.all(Array.from({ length: 5 }, () => askForCode(email)));
  expect(await outcomeOf(askForCode(email))).toBe('rate_limited');
  const [challengeId = '', ...earlierChallengeIds] = asked.map((each) => each.challengeId);
  const body = { challengeId, earlierChallengeIds, code: smtp.lastCode(email) };
  expect((await salon.call(verifyCode, { body })).user.email).toBe(email);

  // The connections break before any acknowledgement, so the three mails that they carried go again.
  Object.assign(smtp, { acknowledged: null, fault: 'refuse' }).fault = null;
  await expect.poll(() => smtp.mailsTo(email).length, { timeout: 30_000 }).toBe(3 + 5);
  acknowledge();
});

test('when the server hangs, codes that queue behind the first are refused too', async () => {
  const { mailer } = adapters;
  adapters.mailer = smtpMailer({ url: smtp.url, from, timeoutMs: 1_000 });
  onTestFinished(() => {
    adapters.mailer.close();
    adapters.mailer = mailer;
  });
  smtp.fault = 'hang';
  const asked = Array.from({ length: 21 }, (_, index) => outcomeOf(askForCode(`queue-${index}@example.com`)));
  expect(new Set(await Promise.all(asked))).toEqual(new Set(['unavailable']));
  smtp.fault = null;
  await askForCode('queue-0@example.com');
  expect(smtp.mailsTo('queue-0@example.com')).toHaveLength(1);
});

test('a server that offers no TLS gets nothing, unless its address is a loopback one', async () => {
  // This name reaches the same server, without being a loopback address.
  const mailer = smtpMailer({ url: smtp.url.replace('127.0.0.1', '0.0.0.0'), from });
  await expect(mailer.send({ to: 'plain@example.com', subject: 'Code', text: '123456' })).rejects.toThrow(
    'ETLS',
  );
  expect(smtp.mailsTo('plain@example.com')).toEqual([]);
  mailer.close();
});

import { readAuditLog } from '@salon/contract/audit';
import { getInbox } from '@salon/contract/demo';
import { deleteMe, exportMe } from '@salon/contract/me';
import { listMessages, markMessage, sendMessage } from '@salon/contract/messages';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS } from '@salon/domain/time/duration';
import { expect, onTestFinished, test, vi } from 'vitest';
import { salonForFile } from '../../testing/salon.ts';
import { signIn, signInAdmin, signInStaff } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';
import { pushOutbox } from '../push/schema.ts';
import { openMessagesByStore } from './queries.ts';

const salon = await salonForFile();
for (const code of ['S01', 'S02', 'S03']) await makeStore(salon.deps, code);
const admin = await signInAdmin(salon);
const staff = await signInStaff(salon, ['S01']);
const otherStaff = await signInStaff(salon, ['S02']);

const send = (customer, code, text, idempotencyKey?) =>
  customer.call(sendMessage, { params: { code }, body: { text }, idempotencyKey });
const inbox = async (operator, state = 'open') =>
  (await operator.call(listMessages, { query: { state } })).messages;

async function mailTo({ email }, words) {
  await salon.runJob('push');
  const { messages } = await salon.call(getInbox, { query: { to: email } });
  return messages.filter(({ text }) => text.includes(words));
}

test("a message reaches its store's staff once, at once, and is dealt with there", async () => {
  const customer = await signIn(salon);
  const [{ id }] = await Promise.all([1, 2].map(() => send(customer, 'S01', 'His ear was nicked', 'key')));
  expect(await inbox(staff)).toMatchObject([
    { id, email: customer.email, text: 'His ear was nicked', dealtWith: null },
  ]);
  expect(await inbox(otherStaff)).toEqual([]);
  expect(await mailTo(staff, '> His ear was nicked')).toHaveLength(1);
  expect([await mailTo(admin, 'nicked'), await mailTo(otherStaff, 'nicked')]).toEqual([[], []]);
  expect(await openMessagesByStore(salon.deps.db, { role: 'admin', storeCodes: [] })).toEqual([
    { storeCode: 'S01', count: 1, oldestAt: iso(salon.clock.now()) },
  ]);

  const done = { params: { id }, body: { dealtWith: true } };
  await expect(otherStaff.call(markMessage, done)).rejects.toMatchObject({ code: 'not_found' });
  await staff.call(markMessage, done);
  await admin.call(markMessage, done);
  expect(await inbox(admin)).toEqual([]);
  expect(await inbox(admin, 'dealt_with')).toMatchObject([{ dealtWith: { by: staff.email } }]);
  const { entries } = await admin.call(readAuditLog, { query: { search: 'message' } });
  expect(entries).toHaveLength(1);
  expect(JSON.stringify(entries)).not.toMatch(/nicked|customer-/);
});

test('the admins hear for a store with no staff', async () => {
  await send(await signIn(salon), 'S03', 'A lost scarf');
  expect(await mailTo(admin, 'A lost scarf')).toHaveLength(1);
});

test('one mailbox sends three a day, under however many addresses', async () => {
  const accounts = [await signIn(salon, 'busy@example.com'), await signIn(salon, 'busy+2@example.com')];
  const tries = await Promise.allSettled(
    [...accounts, ...accounts].map((each) => send(each, 'S02', 'Hello')),
  );
  expect(tries.map((each) => each.reason?.code ?? 'sent').sort()).toEqual([
    'rate_limited',
    'sent',
    'sent',
    'sent',
  ]);
  salon.clock.advance(DAY_MS);
  await send(accounts[0], 'S02', 'Hello');
  expect(await inbox(otherStaff)).toHaveLength(4);
});

test("a message is in its writer's download, and goes with their account, unsent mail too", async () => {
  const customer = await signIn(salon);
  // A mail server that is down keeps the mail unsent, whenever the sender looks.
  const down = vi.spyOn(salon.deps.adapters.mailer, 'send').mockRejectedValue(new Error('Down'));
  onTestFinished(() => down.mockRestore());
  const unsent = async () => JSON.stringify(await salon.deps.db.select().from(pushOutbox));
  await send(customer, 'S01', 'Forget this');
  await salon.runJob('push');
  expect(await unsent()).toContain('Forget this');
  expect((await customer.call(exportMe)).messages).toEqual([
    { storeCode: 'S01', text: 'Forget this', sentAt: iso(salon.clock.now()) },
  ]);
  await customer.call(deleteMe);
  expect(await inbox(staff)).toEqual([]);
  expect(await unsent()).not.toContain('Forget this');
});

test('a year after it was dealt with a message is deleted, and an open one never', async () => {
  const open = await inbox(admin);
  salon.clock.advance(366 * DAY_MS);
  await salon.runJob('forget-old-messages');
  expect([await inbox(admin), await inbox(admin, 'dealt_with')]).toEqual([open, []]);
});

import { requestCode } from '@salon/contract/auth';
import { getInbox } from '@salon/contract/demo';
import { deleteMe, updateMe } from '@salon/contract/me';
import { getOperatorMe, removeOperator } from '@salon/contract/operators';
import { DAY_MS } from '@salon/domain/duration';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { iso } from '../../db/columns.ts';
import { salonForFile, startSalon } from '../../testing/salon.ts';
import { signIn, signInAdmin } from '../../testing/sign-in.ts';
import { operators } from '../operators/schema.ts';
import { sendDuePushes } from '../push/sender.ts';
import { sendDueReminders } from '../reminders/send-reminders.ts';
import { challenges } from './schema.ts';

const one = await salonForFile();
const two = await startSalon({ beside: one });
afterAll(two.stop);

async function atOnce(times: number, path: string, body: object) {
  const sent = Array.from({ length: times }, (_, at) => (at % 2 ? one : two).request('POST', path, { body }));
  return (await Promise.all(sent)).map(({ status }) => status).sort();
}

async function challenge(email: string) {
  const { challengeId } = await one.call(requestCode, { body: { email } });
  return { challengeId, code: (await one.call(getInbox, { query: { to: email } })).messages[0]?.code };
}

test('20 requests at once get 5 codes', async () => {
  expect(await atOnce(20, '/auth/code', { email: 'rush@example.com' })).toEqual([
    ...Array(5).fill(200),
    ...Array(15).fill(429),
  ]);
});

test('20 guesses at once get 5 tries', async () => {
  const body = await challenge('guessed@example.com');
  await atOnce(20, '/auth/verify', { ...body, code: 'wrong' });
  expect(
    await one.deps.db.select().from(challenges).where(eq(challenges.id, body.challengeId)),
  ).toMatchObject([{ guesses: 5 }]);
  expect(await atOnce(1, '/auth/verify', body)).toEqual([401]);
});

test('a code sent five times at once works once', async () => {
  expect(await atOnce(5, '/auth/verify', await challenge('twice@example.com'))).toEqual([
    200, 401, 401, 401, 401,
  ]);
});

test("a deleted account's token is refused by a process that had verified it", async () => {
  const { token, call } = await signIn(one);
  // A customer gets 403 here, and the route itself never looks at their row.
  const status = async () => (await two.request('GET', '/operator/me', { token })).status;
  expect(await status()).toBe(403);
  await call(deleteMe);
  await expect.poll(status, { timeout: 10_000 }).toBe(401);
});

test('two admins who remove each other leave one, and the other is refused by both processes', async () => {
  const [a, b] = [await signInAdmin(one), await signInAdmin(two)];
  const [idOfA, idOfB] = [(await a.call(getOperatorMe)).id, (await b.call(getOperatorMe)).id];
  await Promise.allSettled([
    a.call(removeOperator, { params: { id: idOfB } }),
    b.call(removeOperator, { params: { id: idOfA } }),
  ]);
  const left = await one.deps.db.select().from(operators);
  expect(left).toHaveLength(1);
  const { token } = left[0]?.id === idOfA ? b : a;
  for (const server of [one, two])
    expect((await server.request('GET', '/operator/me', { token })).status).toBe(403);
});

test('two processes that send at once deliver each reminder once', async () => {
  const customers = await Promise.all(Array.from({ length: 10 }, () => signIn(one)));
  const body = { reminderOn: true, lastCutAt: iso(one.clock.now()) };
  await Promise.all(customers.map(({ call }) => call(updateMe, { body })));
  one.clock.advance(30 * DAY_MS);
  for (const send of [sendDueReminders, sendDuePushes]) await Promise.all([send(one.deps), send(two.deps)]);
  for (const { email } of customers) {
    const { messages } = await one.call(getInbox, { query: { to: email } });
    expect(messages.map(({ channel }) => channel)).toEqual(['email', 'push']);
  }
});

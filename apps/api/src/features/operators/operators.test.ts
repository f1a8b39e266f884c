import { getInbox } from '@salon/contract/demo';
import { pairDevice } from '@salon/contract/devices';
import { getMe } from '@salon/contract/me';
import {
  getOperatorMe,
  inviteOperator,
  listOperators,
  removeOperator,
  updateOperator,
} from '@salon/contract/operators';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { salonForFile } from '../../testing/salon.ts';
import { signIn, signInAdmin, signInStaff } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';
import { auditLog } from '../audit/schema.ts';

const salon = await salonForFile();
for (const code of ['S01', 'S02']) await makeStore(salon.deps, code);
const admin = await signInAdmin(salon, 'admin@example.com');

test('an operator is invited, changed and removed: each holds at once and is audited', async () => {
  const email = 'staff@example.com';
  const staff = await signIn(salon, email);
  await expect(staff.call(getOperatorMe)).rejects.toMatchObject({ code: 'forbidden' });

  const { id, mailed } = await admin.call(inviteOperator, {
    body: { email: 'Staff@Example.com', role: 'staff', storeCodes: ['s02', 'S02'] },
  });
  expect(mailed).toBe(true);
  expect((await salon.call(getInbox, { query: { to: email } })).messages.at(-1)?.text).toContain(
    `${salon.url}/console/`,
  );
  expect(await staff.call(getOperatorMe)).toMatchObject({ id, email, role: 'staff', storeCodes: ['S02'] });
  await expect(staff.call(listOperators)).rejects.toMatchObject({ code: 'forbidden' });

  const changed = await admin.call(updateOperator, {
    params: { id },
    body: { role: 'admin', storeCodes: ['S01'] },
  });
  expect(changed).toMatchObject({ role: 'admin', storeCodes: [] });
  expect((await staff.call(listOperators)).operators).toEqual([await admin.call(getOperatorMe), changed]);

  await admin.call(removeOperator, { params: { id } });
  await expect(staff.call(getOperatorMe)).rejects.toMatchObject({ code: 'forbidden' });
  expect((await staff.call(getMe)).email).toBe(email);
  await expect(admin.call(removeOperator, { params: { id } })).rejects.toMatchObject({ code: 'not_found' });

  const log = await salon.deps.db
    .select()
    .from(auditLog)
    .where(eq(auditLog.subject, email))
    .orderBy(auditLog.id);
  expect(log.map(({ actor, action }) => `${actor} ${action}`)).toEqual(
    ['invite', 'update', 'remove'].map((verb) => `admin@example.com operator.${verb}`),
  );
  expect(JSON.stringify(log[1]?.changes)).toMatch(/staff.*admin|admin.*staff/);
});

test('a new invitation revives no session from before a removal', async () => {
  const body = { email: 'again@example.com', role: 'staff', storeCodes: ['S01'] } as const;
  const { id } = await admin.call(inviteOperator, { body });
  const old = await signIn(salon, body.email);
  await admin.call(removeOperator, { params: { id } });
  const invited = await admin.call(inviteOperator, { body, idempotencyKey: 'lost reply' });
  expect(await admin.call(inviteOperator, { body, idempotencyKey: 'lost reply' })).toEqual(invited);
  const { messages } = await salon.call(getInbox, { query: { to: body.email } });
  expect(messages.filter(({ code }) => !code)).toHaveLength(2);

  await old.renew();
  await expect(old.call(getOperatorMe)).rejects.toMatchObject({
    code: 'forbidden',
    details: { reason: 'sign_in_again' },
  });
  expect((await (await signIn(salon, body.email)).call(getOperatorMe)).role).toBe('staff');
});

test.each([
  [undefined, 401],
  ['keep', 200],
] as const)('with devices=%s, the counter of a removed operator gets %i', async (devices, status) => {
  const staff = await signInStaff(salon, ['S01']);
  const pair = ({ call }) => call(pairDevice, { params: { code: 'S01' }, body: { name: 'Front' } });
  const keys = [(await pair(staff)).deviceKey, (await pair(admin)).deviceKey];
  await admin.call(removeOperator, {
    params: { id: (await staff.call(getOperatorMe)).id },
    query: { devices },
  });
  const replies = await Promise.all(keys.map((token) => salon.request('GET', '/counter/queue', { token })));
  expect(replies.map((reply) => reply.status)).toEqual([status, 200]);
});

test.each([
  [{ email: 'new@example.com', role: 'staff' }, 'invalid_request'],
  [{ email: 'new@example.com', role: 'staff', storeCodes: ['S01', 'S99'] }, 'store_unknown'],
  [{ email: 'admin@example.com', role: 'staff', storeCodes: ['S01'] }, 'conflict'],
])('inviting %j is %s, and changes nothing', async (body, code) => {
  const before = await admin.call(listOperators);
  const { json } = await salon.request('POST', '/operator/operators', { token: admin.token, body });
  expect(json.error.code).toBe(code);
  expect(await admin.call(listOperators)).toEqual(before);
});

test('the last admin can be neither removed nor demoted', async () => {
  const params = { id: (await admin.call(getOperatorMe)).id };
  const refusal = { code: 'conflict', details: { reason: 'last_admin' } };
  await expect(admin.call(removeOperator, { params })).rejects.toMatchObject(refusal);
  await expect(
    admin.call(updateOperator, { params, body: { role: 'staff', storeCodes: ['S01'] } }),
  ).rejects.toMatchObject(refusal);
  expect((await admin.call(getOperatorMe)).role).toBe('admin');
});

test('a role holds when its invitation cannot be mailed', async () => {
  const { adapters } = salon.deps;
  const { mailer } = adapters;
  adapters.mailer = null;
  const body = { email: 'second@example.com', role: 'admin' } as const;
  expect((await admin.call(inviteOperator, { body })).mailed).toBe(false);
  adapters.mailer = mailer;
  expect((await (await signIn(salon, body.email)).call(getOperatorMe)).role).toBe('admin');
});

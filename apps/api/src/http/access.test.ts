import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { describedRoutes, probe } from '../testing/described-routes.ts';
import { salonForFile } from '../testing/salon.ts';
import { smallChain } from '../testing/small-chain.ts';

const salon = await salonForFile();
const chain = await smallChain(salon);
const routes = await describedRoutes(salon);

const tokens = {
  stranger: undefined,
  forger: `${chain.admin.token.slice(0, -8)}AAAAAAAA`,
  otherCustomer: chain.otherCustomer.token,
  otherStaff: chain.otherStaff.token,
  staff: chain.staff.token,
  admin: chain.admin.token,
  counter: chain.devices.counter.deviceKey,
  kiosk: chain.devices.kiosk.deviceKey,
  board: chain.devices.board.deviceKey,
};

// An operator also has a customer's account.
const ADMITTED = {
  public: Object.keys(tokens),
  customer: ['otherCustomer', 'otherStaff', 'staff', 'admin'],
  operator: ['otherStaff', 'staff', 'admin'],
  'operator-or-counter': ['otherStaff', 'staff', 'admin', 'counter'],
  'store-operator': ['staff', 'admin'],
  admin: ['admin'],
};

/** Written apart from the contract, so that opening a route by mistake fails here. */
const PUBLIC = [
  /^POST \/auth\/(code|verify|refresh|sign-out)$/,
  /^GET \/(service|openapi\.json|stores|waits|satisfaction|stations|draw|cut-models|notices|push\/key)$/,
  /^GET \/stores\/\{code\}\/(forecast|outlook|line|line\/events|prices|bookable-times)$/,
  /^GET \/chain\/(logo|icons\/\{name\})$/,
  /^(DELETE \/line-tickets\/\{barcode\}|PUT \/line-tickets\/\{barcode\}\/push-subscription)$/,
  /^(GET|POST) \/reminders\/unsubscribe\/\{key\}$/,
  /^GET \/(cut-models\/\{id\}\/image|line-tickets\/\{barcode\}|import-progress\/\{id\})$/,
  /^(GET|POST) \/demo\/(inbox|clock|devices)$/,
];
const STAFF_WRITES =
  /\/(wait|devices|notices|special-hours|closure|redeem|(devices|notices|messages)\/\{id\})$/;

function pathFor({ path }) {
  const values = {
    id: { tickets: chain.ticketId, 'check-ins': chain.checkInId }[path.split('/')[1]] ?? randomUUID(),
    code: 'MINE',
    barcode: chain.barcode,
    month: '2026-12',
    lastDay: '2027-01-03',
    number: '999',
    step: 'call',
    chair: '1',
    action: 'done',
    page: 'privacy',
    language: 'en',
    name: 'icon-192.png',
    key: randomUUID(),
  };
  return path.replace(
    /\{(\w+)\}/g,
    (_, name) => values[name] ?? expect.unreachable(`no sample for {${name}}`),
  );
}

const nameOf = (route) => `${route.method} ${route.path}`;
// This one ends its callers' accounts, so it comes last.
const deletesAccount = (route) => nameOf(route) === 'DELETE /me';

test('staff see nothing of another store in any list', async () => {
  const lists = routes.filter((route) => route.method === 'GET' && route['x-access'] === 'operator');
  const seenBy = async (token) =>
    (await Promise.all(lists.map((route) => probe(salon, 'GET', { path: pathFor(route), token }))))
      .map(({ text }) => text)
      .join();
  expect(await seenBy(tokens.staff)).toContain('MINE');
  expect(await seenBy(tokens.otherStaff)).not.toContain('MINE');
});

test("staff cannot reach another store's device through their own store", async () => {
  const path = `/operator/stores/OTHER/devices/${chain.devices.board.id}`;
  expect((await salon.request('DELETE', path, { token: tokens.otherStaff })).status).toBe(404);
});

test("a customer sees nothing of another's in any read, and cannot change it", async () => {
  const reads = routes.filter((route) => route.method === 'GET' && route['x-access'] === 'customer');
  const secrets = [chain.ticketId, chain.checkInId, chain.customer.email, chain.barcode];
  async function seenBy(token) {
    const replies = await Promise.all(
      reads.map((route) => probe(salon, 'GET', { path: pathFor(route), token })),
    );
    return secrets.filter((secret) => replies.some(({ text }) => text.includes(secret)));
  }
  expect(await seenBy(chain.customer.token)).toEqual(secrets);
  expect(await seenBy(tokens.otherCustomer)).toEqual([]);

  const owned = routes.filter((route) => route['x-access'] === 'customer' && route.path.includes('{id}'));
  expect(owned.length).toBeGreaterThan(1);
  for (const route of owned) {
    const fields = { scores: [5, 5, 5, 5, 5], forChild: false, arriveAt: '2027-01-06T11:00:00+09:00' };
    const body = route.requestBody && JSON.stringify(fields);
    const statusFor = async (token) =>
      (await probe(salon, route.method, { path: pathFor(route), token, body })).status;
    expect([await statusFor(tokens.otherCustomer), await statusFor(tokens.admin)], nameOf(route)).toEqual([
      404, 404,
    ]);
    // The owner may be refused for the record's state, which shows that it was found.
    expect([200, 204, 409], nameOf(route)).toContain(await statusFor(chain.customer.token));
  }
});

test('a customer cannot set the fields that are not theirs to set', async () => {
  const { token, userId, email } = chain.otherCustomer;
  const body = {
    nickname: 'N',
    id: chain.customer.userId,
    email: chain.admin.email,
    authId: 'x',
    role: 'admin',
  };
  expect((await salon.request('PATCH', '/me', { token, body })).json).toMatchObject({
    nickname: 'N',
    id: userId,
    email,
  });
  expect((await salon.request('GET', '/operator/me', { token })).status).toBe(403);
});

describe('every described route states a rule, and keeps it', () => {
  test.each(routes.toSorted((a, b) => deletesAccount(a) - deletesAccount(b)))(
    '$method $path',
    async (route) => {
      const access = route['x-access'];
      const admitted = Array.isArray(access) ? access : ADMITTED[access];
      expect(admitted, 'the route states no rule').toBeDefined();
      expect(access === 'public').toBe(PUBLIC.some((pattern) => pattern.test(nameOf(route))));
      if (route.path.startsWith('/operator/')) expect(admitted).not.toContain('otherCustomer');
      if (route.path.startsWith('/operator/stores/{code}')) expect(admitted).not.toContain('otherStaff');
      if (route.path.startsWith('/operator/') && route.method !== 'GET' && !STAFF_WRITES.test(route.path))
        expect(access).toBe('admin');

      const letIn = [];
      for (const [caller, token] of Object.entries(tokens)) {
        const { status } = await probe(salon, route.method, { path: pathFor(route), token });
        expect(status, caller).toBeLessThan(500);
        // With no refresh token, the refusal is about the session and not about who asks.
        if (![401, 403].includes(status) || nameOf(route) === 'POST /auth/refresh') letIn.push(caller);
        else if (['stranger', 'forger'].includes(caller)) expect(status, caller).toBe(401);
      }
      expect(letIn.toSorted()).toEqual(admitted.toSorted());
    },
  );
});

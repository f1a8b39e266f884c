import { requestCode } from '@salon/contract/auth';
import { getInbox } from '@salon/contract/demo';
import { forgetPushToken, getMe, updateMe } from '@salon/contract/me';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { describe, expect, onTestFinished, test } from 'vitest';
import { identitySessions } from '../../adapters/identity/schema.ts';
import { addressList } from '../../base/address-list.ts';
import { sha256 } from '../../base/sha256.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signIn } from '../../testing/sign-in.ts';
import { makeAdmin } from '../operators/roles.ts';
import { accessTokens, challenges, sessions } from './schema.ts';

const reviewSignIn = { email: 'review@example.com', code: '246810' };
const salon = await salonForFile({
  config: { publicUrl: 'https://salon.example', trustedProxies: addressList(['127.0.0.1']), reviewSignIn },
});
const { db } = salon.deps;
const post = (path: string, body: object, headers = {}) => salon.request('POST', path, { body, headers });

describe('limits', () => {
  test('a mailbox gets 5 codes an hour, and is told how long to wait', async () => {
    let tag = 0;
    const ask = () => post('/auth/code', { email: `eager+${tag++}@example.com` });
    for (let sent = 0; sent < 5; sent++) {
      expect((await ask()).status).toBe(200);
      salon.clock.advance(MINUTE_MS);
    }
    const refused = await ask();
    expect([refused.json.error.code, refused.headers.get('retry-after')]).toEqual(['rate_limited', '3300']);
    expect((await post('/auth/code', { email: 'neighbour@example.com' })).status).toBe(200);
    salon.clock.advance(55 * MINUTE_MS);
    expect([(await ask()).status, (await ask()).status]).toEqual([200, 429]);
  });

  const askFrom = async (address: string, email: string) =>
    (await post('/auth/code', { email }, { 'x-forwarded-for': address })).status;

  test("a stranger's requests leave the owner theirs, up to 20 codes from everywhere", async () => {
    const accepted = [];
    for (const host of [1, 2, 3, 4, 5]) {
      const statuses = await Promise.all(
        Array.from({ length: 7 }, () => askFrom(`192.0.2.${host}`, 'owner@example.com')),
      );
      accepted.push(statuses.filter((status) => status === 200).length);
    }
    expect(accepted).toEqual([5, 5, 5, 5, 0]);
  });

  test('one IP address has room for thousands of customers, which refused requests do not use up', async () => {
    const carrier = '192.0.2.99';
    const other = { email: 'other', mailbox: 'other', client: sha256(carrier), language: 'en' } as const;
    await db.insert(challenges).values(Array(4_994).fill({ ...other, createdAt: salon.clock.now() }));
    for (let sent = 0; sent < 10; sent++) await askFrom(carrier, 'pest@example.com');
    expect([await askFrom(carrier, 'last@example.com'), await askFrom(carrier, 'over@example.com')]).toEqual([
      200, 429,
    ]);
    salon.clock.advance(HOUR_MS);
  });

  test.each(['', 'nobody', 'a@example.com\r\nBcc: b@example.com', 'a@example.com, b@example.com'])(
    '%j is not an address',
    async (email) => expect((await post('/auth/code', { email })).status).toBe(400),
  );
});

describe('the cookie', () => {
  async function verify(email: string, cookie: string, headers = {}) {
    const { challengeId } = await salon.call(requestCode, { body: { email } });
    const code = (await salon.call(getInbox, { query: { to: email } })).messages.at(-1)?.code;
    const reply = await post('/auth/verify', { challengeId, code, cookie }, headers);
    const setCookie = reply.headers.get('set-cookie') ?? '';
    return { ...reply, setCookie, pair: setCookie.split(';')[0] ?? '' };
  }

  test('holds the refresh token out of reach of scripts, one for the app and one for the console', async () => {
    const app = await verify('customer@example.com', 'app');
    const operator = await verify('operator@example.com', 'console');
    expect(app.json).not.toHaveProperty('refreshToken');
    expect(app.setCookie).toMatch(
      /^salon_app=\S+; Max-Age=34560000; Path=\/api\/v1\/auth; HttpOnly; Secure; SameSite=Strict$/,
    );

    const jar = { cookie: `${app.pair}; ${operator.pair}` };
    const who = async (cookie: string) => (await post('/auth/refresh', { cookie }, jar)).json.user?.email;
    expect([await who('app'), await who('console')]).toEqual([
      'customer@example.com',
      'operator@example.com',
    ]);
    expect((await post('/auth/refresh', { cookie: 'app' }, jar)).text).not.toContain(app.pair.split('=')[1]);

    const out = await post('/auth/sign-out', { cookie: 'console' }, jar);
    expect(out.headers.get('set-cookie')).toMatch(/^salon_console=; Max-Age=0/);
    expect([await who('app'), await who('console')]).toEqual(['customer@example.com', undefined]);
  });

  test('takes with it the session that it replaces', async () => {
    const first = await verify('first@example.com', 'console');
    await verify('second@example.com', 'console', { cookie: first.pair });
    expect((await salon.request('GET', '/me', { token: first.json.accessToken })).status).toBe(401);
  });

  test('is Secure behind HTTPS with no public address set, and not on plain HTTP', async () => {
    const { config } = salon.deps;
    const { publicUrl } = config;
    config.publicUrl = salon.url;
    onTestFinished(() => void Object.assign(config, { publicUrl }));
    const isSecure = async (headers: object) =>
      /Secure/.test((await verify('proxy@example.com', 'app', headers)).setCookie);
    expect(await isSecure({ origin: salon.url })).toBe(false);
    expect(await isSecure({ origin: 'https://salon.example', 'sec-fetch-site': 'same-origin' })).toBe(true);
    expect(await isSecure({ 'x-forwarded-proto': 'https' })).toBe(true);
  });

  test('CSRF: another site can neither use it nor set it, and it opens no other route', async () => {
    const { pair: cookie } = await verify('target@example.com', 'app');
    const foreign = [
      { 'sec-fetch-site': 'cross-site' },
      { 'sec-fetch-site': 'same-site', origin: 'https://blog.salon.example' },
      { origin: 'https://elsewhere.example' },
      { origin: 'null' },
      { 'content-type': 'text/plain' },
    ];
    for (const headers of foreign)
      for (const path of ['/auth/refresh', '/auth/sign-out'])
        expect((await post(path, { cookie: 'app' }, { cookie, ...headers })).status).toBe(403);
    expect(await verify('target@example.com', 'app', foreign[0])).toMatchObject({
      status: 403,
      setCookie: '',
    });
    expect((await salon.request('GET', '/me', { headers: { cookie } })).status).toBe(401);

    for (const own of [
      { 'sec-fetch-site': 'same-origin' },
      { origin: salon.url },
      { origin: 'https://salon.example' },
    ])
      expect((await post('/auth/refresh', { cookie: 'app' }, { cookie, ...own })).status).toBe(200);
  });
});

test("an app store's reviewer signs in with the set code and no mail, and is never an operator", async () => {
  const { email, code } = reviewSignIn;
  await makeAdmin(salon.deps, email);
  async function verify(email: string) {
    const { challengeId } = await salon.call(requestCode, { body: { email } });
    return (await post('/auth/verify', { challengeId, code })).json;
  }
  const { accessToken: token } = await verify(email);
  expect((await salon.call(getInbox, { query: { to: email } })).messages).toEqual([]);
  expect((await salon.request('GET', '/me', { token })).status).toBe(200);
  expect((await salon.request('GET', '/operator/me', { token })).status).toBe(403);
  expect((await verify('review+other@example.com')).error.code).toBe('unauthenticated');
});

describe('the profile', () => {
  test('starts empty, and shows nothing that links to survey answers', async () => {
    const { call, userId, email } = await signIn(salon);
    expect(await call(getMe)).toEqual({
      ...{ id: userId, authId: expect.any(String), email, nickname: null },
      ...{ gender: 'unstated', ageBand: null, preferredStyle: null, language: 'en' },
      ...{ stationName: null, stationLat: null, stationLon: null, timeZone: null, pushToken: null },
      ...{ cutIntervalDays: 30, reminderOn: false, lastCutAt: null },
      ...{ favouriteStores: [], lastVisitedStore: null, lastOpenedResult: null },
      ...{ remindAt: null, remindedFor: null, reminderScheduledFor: null },
    });
  });

  test('changes the fields given, clears those that are null, and takes no others', async () => {
    const { call, token, userId, email } = await signIn(salon);
    const station = { stationName: '渋谷', stationLat: 35.658, stationLon: 139.701 };
    const body = {
      nickname: '👩‍👩‍👧'.repeat(40),
      ageBand: '70+',
      cutIntervalDays: 120,
      favouriteStores: ['S02', 'S01'],
      lastOpenedResult: '2026-12',
      ...station,
    } as const;
    expect(await call(updateMe, { body })).toMatchObject(body);
    await salon.request('PATCH', '/me', {
      token,
      body: { nickname: null, lastCutAt: '2027-01-02T09:00:00+09:00', email: 'admin@demo.example', id: 'x' },
    });
    const expected = { ...body, nickname: null, lastCutAt: '2027-01-02T00:00:00.000Z', email, id: userId };
    expect(await call(getMe)).toMatchObject(expected);
    expect(await call(updateMe, { body: { lastOpenedResult: '2026-11' } })).toMatchObject(expected);
    expect(await call(updateMe, { body: {} })).toMatchObject(expected);
  });

  test('refuses a bad value by name, and stores none of the request', async () => {
    const { call, token } = await signIn(salon);
    const bad = [
      { cutIntervalDays: 13 },
      { cutIntervalDays: 121 },
      { cutIntervalDays: 30.5 },
      { gender: null },
      { ageBand: '25' },
      { stationLat: 35 },
      { stationLat: 91, stationLon: 0 },
      { timeZone: '+09:00' },
      { timeZone: '' },
      { lastCutAt: '2027-02-30T10:00:00Z' },
      { lastCutAt: '1970-01-01T00:00:00Z' },
      { lastCutAt: iso(salon.clock.now() + 2 * DAY_MS) },
      { pushToken: 'two words' },
    ];
    for (const fields of bad) {
      const { json } = await salon.request('PATCH', '/me', { token, body: { nickname: 'Kei', ...fields } });
      expect(json.error).toMatchObject({
        code: 'invalid_request',
        details: { field: Object.keys(fields)[0] },
      });
    }
    expect((await call(getMe)).nickname).toBeNull();
  });

  test("a phone's push token belongs to one account, and goes at sign-out", async () => {
    const [first, second] = [await signIn(salon), await signIn(salon)];
    const pushToken = 'ExponentPushToken[shared]';
    for (const { call } of [first, second]) await call(updateMe, { body: { pushToken } });
    expect((await first.call(getMe)).pushToken).toBeNull();

    await post('/auth/sign-out', { pushToken: 'ExponentPushToken[older-phone]' });
    expect((await second.call(getMe)).pushToken).toBe(pushToken);
    const elsewhere = await signIn(salon, second.email);
    await post('/auth/sign-out', { refreshToken: second.refreshToken, pushToken });
    expect((await elsewhere.call(getMe)).pushToken).toBeNull();
  });

  test("a phone that may no longer show alerts drops its own token, and no other phone's", async () => {
    const { call } = await signIn(salon);
    await call(updateMe, { body: { pushToken: 'newer' } });
    await call(forgetPushToken, { body: { pushToken: 'older' } });
    expect((await call(getMe)).pushToken).toBe('newer');
    await call(forgetPushToken, { body: { pushToken: 'newer' } });
    expect((await call(getMe)).pushToken).toBeNull();
  });
});

test('a session ends after 400 days without use, and old sign-ins are forgotten', async () => {
  const [idle, regular] = [await signIn(salon), await signIn(salon)];
  for (const _ of [1, 2]) {
    salon.clock.advance(201 * DAY_MS);
    await regular.renew();
  }
  await expect(idle.renew()).rejects.toMatchObject({ code: 'unauthenticated' });
  await salon.runJob('forget-old-sign-ins');
  expect([
    await db.$count(challenges),
    await db.$count(identitySessions),
    await db.$count(sessions),
    await db.$count(accessTokens),
  ]).toEqual([0, 1, 1, 1]);
});

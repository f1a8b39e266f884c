import { refreshSession, requestCode, signOut, verifyCode } from '@salon/contract/auth';
import { deleteMe, getMe } from '@salon/contract/me';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@salon/domain/time/duration';
import { isNull } from 'drizzle-orm';
import {
  decodeJwt,
  decodeProtectedHeader,
  generateKeyPair,
  importJWK,
  type JWTPayload,
  SignJWT,
  UnsecuredJWT,
} from 'jose';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { builtInIdentity } from '../../adapters/identity/built-in.ts';
import { fusionAuthIdentity } from '../../adapters/identity/fusionauth.ts';
import { identityAccounts, identityKeys } from '../../adapters/identity/schema.ts';
import { smtpMailer } from '../../adapters/mail/smtp.ts';
import { startFusionAuthDouble } from '../../testing/fusionauth-double.ts';
import { salonForFile } from '../../testing/salon.ts';
import { FAULTS } from '../../testing/service-double.ts';
import { startSmtpServer } from '../../testing/smtp-server.ts';
import { erasures } from './schema.ts';

const timeoutMs = 1_500;
const salon = await salonForFile();
const { db, adapters } = salon.deps;
const now = salon.clock.now;
const smtp = await startSmtpServer();
const fusionAuth = await startFusionAuthDouble(now);
afterAll(() => Promise.all([smtp.stop(), fusionAuth.stop()]));
afterEach(() => {
  smtp.fault = null;
  fusionAuth.fault = null;
});

adapters.mailer = smtpMailer({ url: smtp.url, from: 'salon@example.com', timeoutMs });
const builtIn = {
  name: 'built-in, over SMTP',
  service: smtp,
  identity: builtInIdentity(db, adapters.mailer, now),
  async sign(claims: JWTPayload) {
    const [key] = await db.select().from(identityKeys);
    return new SignJWT(claims)
      .setProtectedHeader({ alg: 'ES256', kid: key?.kid })
      .sign(await importJWK(key?.privateJwk ?? {}, 'ES256'));
  },
  addresses: async () => (await db.select().from(identityAccounts)).map(({ email }) => email),
};
const hosted = {
  name: 'FusionAuth',
  service: fusionAuth,
  identity: fusionAuthIdentity({ ...fusionAuth.settings, timeoutMs }, now),
  sign: fusionAuth.sign,
  addresses: async () => [...fusionAuth.users.values()].map(({ email }) => email),
};

let provider: typeof builtIn | typeof hosted = builtIn;
function use(chosen: typeof provider) {
  provider = chosen;
  adapters.identity = chosen.identity;
}

let count = 0;
const newAddress = () => `person-${++count}@example.com`;

async function challenge(email = newAddress()) {
  const { challengeId } = await salon.call(requestCode, { body: { email } });
  return { challengeId, code: provider.service.lastCode(email) };
}
const signIn = async (email?: string) => salon.call(verifyCode, { body: await challenge(email) });
const post = (path: string, body: object) => salon.request('POST', path, { body });
const statusOfMe = async (token: string) => (await salon.request('GET', '/me', { token })).status;
const otherThan = (code: string) => (code === '111111' ? '222222' : '111111');

describe.each([builtIn, hosted])('$name', (tested) => {
  beforeAll(() => use(tested));

  test('a 6-digit code signs in once, and an address keeps its account however it is typed', async () => {
    const email = newAddress();
    const body = await challenge(email);
    expect(body.code).toMatch(/^\d{6}$/);
    const first = await salon.call(verifyCode, { body });
    expect(await salon.as(first.accessToken)(getMe)).toMatchObject({ id: first.user.id, email });
    expect((await post('/auth/verify', body)).json.error.code).toBe('unauthenticated');

    const { challengeId } = await salon.call(requestCode, { body: { email: ` ${email.toUpperCase()} ` } });
    const fullWidth = [...tested.service.lastCode(email)].map(
      (digit) => '０１２３４５６７８９'[Number(digit)],
    );
    const again = await salon.call(verifyCode, { body: { challengeId, code: fullWidth.join(' ') } });
    expect(again.user).toEqual(first.user);
  });

  test('known and unknown addresses get the same reply', async () => {
    const { user } = await signIn();
    for (const email of [user.email, newAddress()]) {
      const { status, json } = await post('/auth/code', { email });
      expect({ status, json }).toEqual({ status: 200, json: { challengeId: expect.any(String) } });
    }
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong guesses, the right code gets %i', async (guesses, status) => {
    const body = await challenge();
    for (let guess = 1; guess <= guesses; guess++)
      expect((await post('/auth/verify', { ...body, code: otherThan(body.code) })).json.error).toMatchObject({
        code: 'unauthenticated',
        details: { reason: guess < 5 ? 'code_wrong' : 'too_many_guesses' },
      });
    expect((await post('/auth/verify', body)).status).toBe(status);
  });

  test("a device's first code outlives its second and a stranger's, and signing in uses up both of its own", async () => {
    const email = newAddress();
    const [first, second, strangers] = [
      await challenge(email),
      await challenge(email),
      await challenge(email),
    ];
    expect((await post('/auth/verify', { ...strangers, code: first.code })).status).toBe(401);
    const body = { ...second, earlierChallengeIds: [first.challengeId] };
    expect((await post('/auth/verify', { ...body, code: first.code })).status).toBe(200);
    expect((await post('/auth/verify', body)).json.error.details.reason).toBe('code_expired');
  });

  test('a code lasts 10 minutes', async () => {
    const [early, late] = [await challenge(), await challenge()];
    salon.clock.advance(10 * MINUTE_MS - 1);
    expect((await post('/auth/verify', early)).status).toBe(200);
    salon.clock.advance(1);
    expect((await post('/auth/verify', late)).status).toBe(401);
  });

  test('an access token lasts an hour, and the session goes on for months until sign-out', async () => {
    const { accessToken, refreshToken, user } = await signIn();
    salon.clock.advance(HOUR_MS - MINUTE_MS);
    expect(await statusOfMe(accessToken)).toBe(200);
    salon.clock.advance(MINUTE_MS);
    expect(await statusOfMe(accessToken)).toBe(401);

    salon.clock.advance(200 * DAY_MS);
    const renewed = await salon.call(refreshSession, { body: { refreshToken } });
    expect(renewed).toMatchObject({ user, expiresIn: expect.closeTo(3600, -1) });
    expect(await statusOfMe(renewed.accessToken)).toBe(200);

    const body = { refreshToken: renewed.refreshToken };
    await salon.call(signOut, { body });
    await salon.call(signOut, { body });
    expect((await post('/auth/refresh', body)).status).toBe(401);
    expect(await statusOfMe(renewed.accessToken)).toBe(401);
  });

  test('a token is refused for a wrong issuer, audience, algorithm or key', async () => {
    const { accessToken } = await signIn();
    const claims = decodeJwt(accessToken);
    const { alg, kid } = decodeProtectedHeader(accessToken);
    const signed = (algorithm: string, key: CryptoKey | Uint8Array) =>
      new SignJWT(claims).setProtectedHeader({ alg: algorithm, kid }).sign(key);
    expect(await statusOfMe(await tested.sign(claims))).toBe(200);

    const bad = {
      issuer: await tested.sign({ ...claims, iss: 'someone.example' }),
      audience: await tested.sign({ ...claims, aud: 'another-application' }),
      endless: await tested.sign({ ...claims, exp: undefined }),
      stranger: await tested.sign({ ...claims, sub: 'nobody' }),
      unsigned: new UnsecuredJWT(claims).encode(),
      hmac: await signed('HS256', new Uint8Array(32)),
      otherKey: await signed(String(alg), (await generateKeyPair(String(alg))).privateKey),
      garbled: 'a.b.c',
    };
    for (const [kind, token] of Object.entries(bad)) expect(await statusOfMe(token), kind).toBe(401);
  });

  test('deletion removes the sign-in account, and old tokens open no later account', async () => {
    const { accessToken, refreshToken, user } = await signIn();
    expect(await tested.addresses()).toContain(user.email);
    await salon.as(accessToken)(deleteMe);
    expect(await tested.addresses()).not.toContain(user.email);

    expect((await signIn(user.email)).user.id).not.toBe(user.id);
    expect((await salon.request('DELETE', '/me', { token: accessToken })).json.error).toMatchObject({
      code: 'unauthenticated',
      details: { reason: 'account_deleted' },
    });
    expect((await post('/auth/refresh', { refreshToken })).status).toBe(401);
  });

  test.each(FAULTS)(
    'a service that meets "%s" stops sign-in alone, and it recovers unaided',
    async (fault) => {
      const { accessToken } = await signIn();
      const email = newAddress();
      salon.clock.advance(30 * MINUTE_MS);
      tested.service.fault = fault;
      const tries = await Promise.all(Array.from({ length: 5 }, () => post('/auth/code', { email })));
      expect(tries.map(({ json }) => json.error.code)).toEqual(Array(5).fill('unavailable'));
      expect(await statusOfMe(accessToken)).toBe(200);
      expect((await salon.request('GET', '/stores')).status).toBe(200);

      tested.service.fault = null;
      expect((await signIn(email)).user.email).toBe(email);
    },
  );

  test('no log line holds an address, a code or a token', async () => {
    const body = await challenge();
    const { accessToken, refreshToken } = await salon.call(verifyCode, { body });
    const log = salon.logLines.join('');
    expect(log).toContain('sign-in provider failed');
    for (const secret of ['@example.com', accessToken, refreshToken]) expect(log).not.toContain(secret);
    expect(log).not.toMatch(new RegExp(`(?<![\\w-])${body.code}(?![\\w-])`));
  });

  test('the check passes, and fails while the service is down', async () => {
    await tested.identity.check();
    tested.service.fault = 'rubbish';
    await expect(tested.identity.check()).rejects.toThrow();
  });
});

describe('FusionAuth alone', () => {
  beforeAll(() => use(hosted));

  test.each(FAULTS)('"%s" is a 503 that ends no session and costs no guess', async (fault) => {
    const { accessToken, refreshToken } = await signIn();
    const body = await challenge();
    adapters.identity = fusionAuthIdentity({ ...fusionAuth.settings, timeoutMs }, now);
    fusionAuth.fault = fault;
    const replies = await Promise.all([
      post('/auth/refresh', { refreshToken }),
      // A process that has just started has no keys yet.
      salon.request('GET', '/me', { token: accessToken }),
      ...Array.from({ length: 5 }, () => post('/auth/verify', body)),
    ]);
    expect(replies.map(({ status }) => status)).toEqual(Array(7).fill(503));

    fusionAuth.fault = null;
    expect(await statusOfMe(accessToken)).toBe(200);
    expect((await post('/auth/refresh', { refreshToken })).status).toBe(200);
    expect((await post('/auth/verify', body)).status).toBe(200);
  });

  test('a user of another application is registered, and a token without the application is refused', async () => {
    const [id, email] = [crypto.randomUUID(), newAddress()];
    fusionAuth.users.set(id, { id, email, active: true, registrations: [] });
    expect(await statusOfMe((await signIn(email)).accessToken)).toBe(200);
    expect(await statusOfMe(await fusionAuth.sign({ sub: id, applicationId: undefined }))).toBe(401);
  });

  test('a deletion during an outage holds at once, and reaches FusionAuth later', async () => {
    const [waited, returned] = [await signIn(), await signIn()];
    fusionAuth.fault = 'refuse';
    for (const { accessToken } of [waited, returned]) await salon.as(accessToken)(deleteMe);
    expect(await statusOfMe(waited.accessToken)).toBe(401);

    fusionAuth.fault = null;
    expect((await post('/auth/refresh', { refreshToken: waited.refreshToken })).status).toBe(401);
    // Someone who comes back before the retry gets a new account with their second code.
    expect((await post('/auth/verify', await challenge(returned.user.email))).status).toBe(401);
    const { accessToken } = await signIn(returned.user.email);

    await salon.runJob('retry-erasures');
    expect(await hosted.addresses()).not.toContain(waited.user.email);
    expect(await hosted.addresses()).toContain(returned.user.email);
    expect([await statusOfMe(returned.accessToken), await statusOfMe(accessToken)]).toEqual([401, 200]);
    expect(await db.$count(erasures, isNull(erasures.graceUntil))).toBe(0);
  });

  test('a sign-out during an outage holds, though FusionAuth would still renew the session', async () => {
    const { accessToken, refreshToken } = await signIn();
    fusionAuth.fault = 'refuse';
    expect((await post('/auth/sign-out', { refreshToken })).status).toBe(503);
    fusionAuth.fault = null;
    expect([await statusOfMe(accessToken), (await post('/auth/refresh', { refreshToken })).status]).toEqual([
      401, 401,
    ]);
    await salon.call(signOut, { body: { refreshToken } });
    expect(await hosted.identity.refresh(refreshToken)).toBeNull();
  });

  test("an address that never signs in is removed after an hour, unless it is another application's user", async () => {
    const [idle, id, foreign] = [newAddress(), crypto.randomUUID(), newAddress()];
    fusionAuth.users.set(id, { id, email: foreign, active: true, registrations: [] });
    for (const email of [idle, foreign]) await challenge(email);
    const { user } = await signIn();
    async function remainingAfter(ms: number) {
      salon.clock.advance(ms);
      await salon.runJob('retry-erasures');
      const addresses = await hosted.addresses();
      return [idle, foreign, user.email].filter((email) => addresses.includes(email));
    }
    expect(await remainingAfter(HOUR_MS - 1)).toEqual([idle, foreign, user.email]);
    expect(await remainingAfter(1)).toEqual([foreign, user.email]);
  });

  test('customers keep their accounts when a chain moves to it', async () => {
    use(builtIn);
    const before = await signIn();
    use(hosted);
    expect((await signIn(before.user.email)).user).toEqual(before.user);
  });
});

test("the built-in mail is in the customer's language", async () => {
  use(builtIn);
  const email = newAddress();
  await salon.call(requestCode, { body: { email, language: 'ja' } });
  expect(smtp.mailsTo(email).map(({ text }) => text)).toEqual([
    expect.stringMatching(/^ログインコードは \d{6} です/),
  ]);
});

test('with no provider, sign-in is a 503', async () => {
  adapters.identity = null;
  expect((await post('/auth/code', { email: newAddress() })).json.error.code).toBe('unavailable');
  expect((await post('/auth/verify', { challengeId: crypto.randomUUID(), code: '123456' })).status).toBe(503);
});

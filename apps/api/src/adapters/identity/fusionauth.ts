import { randomBytes } from 'node:crypto';
import type { Language } from '@salon/domain/people/profile';
import { MINUTE_MS, SECOND_MS } from '@salon/domain/time/duration';
import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';
import * as v from 'valibot';
import type { Claims, Identity, ProviderTokens } from './identity.ts';
import { verifyToken } from './verify-token.ts';

export interface FusionAuthSettings {
  url: string;
  apiKey: string;
  applicationId: string;
  /** The tenant's issuer, which is free text and not the server's address. */
  issuer: string;
  tenantId?: string | undefined;
  /** For all the calls of one step together. Below the apps' 8 seconds, so that they get our 503. */
  timeoutMs?: number;
}

const KEYS_PATH = '/.well-known/jwks.json';
const KEYS_FRESH_MS = 10 * MINUTE_MS;

/** An account that is blocked, expired or locked. */
const LOGIN_REFUSED = [409, 410, 423];

const FoundUser = v.object({
  user: v.object({
    id: v.string(),
    registrations: v.optional(v.array(v.object({ applicationId: v.string() })), []),
  }),
});
const Keys = v.object({ keys: v.array(v.object({ kty: v.string() })) });
const Started = v.object({ code: v.string(), oneTimeCode: v.string() });
const Issued = v.object({ token: v.string(), refreshToken: v.string() });
const Errors = v.union([
  v.object({ fieldErrors: v.object({}) }),
  v.object({ generalErrors: v.array(v.any()) }),
]);

interface Answer {
  call: string;
  status: number;
  /** Undefined for an empty body. */
  json: unknown;
}

/** Only 200 is success: FusionAuth uses 202 to 242 for sign-ins that are not complete. */
function read<S extends v.GenericSchema>(answer: Answer, schema: S): v.InferOutput<S> {
  const parsed = v.safeParse(schema, answer.json);
  if (answer.status === 200 && parsed.success) return parsed.output;
  throw new Error(`FusionAuth gave an unusable reply (${answer.status}) to ${answer.call}`);
}

function isRejection(answer: Answer): boolean {
  return answer.status === 400 && v.is(Errors, answer.json);
}

export function fusionAuthIdentity(settings: FusionAuthSettings, now: () => number): Identity {
  const { applicationId, timeoutMs = 6 * SECOND_MS } = settings;
  const base = settings.url.replace(/\/+$/, '');
  const deadline = (): AbortSignal => AbortSignal.timeout(timeoutMs);

  async function call(signal: AbortSignal, method: string, path: string, body?: object): Promise<Answer> {
    const name = `${method} ${path.replace(/\?.*/, '')}`;
    const response = await fetch(base + path, {
      method,
      signal,
      headers: {
        authorization: settings.apiKey,
        ...(body && { 'content-type': 'application/json' }),
        ...(settings.tenantId && { 'x-fusionauth-tenantid': settings.tenantId }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    try {
      return { call: name, status: response.status, json: text ? JSON.parse(text) : undefined };
    } catch {
      throw new Error(`FusionAuth's reply (${response.status}) to ${name} is not JSON`);
    }
  }

  // Known keys never lapse and are renewed in the background, so that an outage stops no one who has a token.
  const remoteKeys = createRemoteJWKSet(new URL(base + KEYS_PATH), {
    cacheMaxAge: Number.POSITIVE_INFINITY,
    timeoutDuration: timeoutMs,
  });
  let keysAskedAtMs = now();
  const keys: JWTVerifyGetKey = (header, token) => {
    if (now() - keysAskedAtMs > KEYS_FRESH_MS) {
      keysAskedAtMs = now();
      remoteKeys.reload().catch(() => undefined);
    }
    return remoteKeys(header, token);
  };

  function verify(accessToken: string): Promise<Claims | null> {
    return verifyToken(
      accessToken,
      {
        algorithm: 'RS256',
        issuer: settings.issuer,
        audience: applicationId,
        keys,
        // A user who is not registered for the application also gets a token, without this claim.
        accepts: (payload) => payload.applicationId === applicationId,
      },
      now(),
    );
  }

  async function tokensFrom(answer: Answer): Promise<ProviderTokens> {
    const { token, refreshToken } = read(answer, Issued);
    const claims = await verify(token);
    if (!claims) throw new Error("FusionAuth's token fails verification: check its RS256 key and issuer");
    return { ...claims, accessToken: token, refreshToken };
  }

  function findUser(signal: AbortSignal, email: string): Promise<Answer> {
    return call(signal, 'GET', `/api/user?email=${encodeURIComponent(email)}`);
  }

  /** Resolves to the user's id if it had to make the user. The reply's tokens prove nothing, and are dropped. */
  async function register(signal: AbortSignal, email: string, language: Language): Promise<string | null> {
    const found = await findUser(signal, email);
    const user = found.status === 404 ? null : read(found, FoundUser).user;
    if (user?.registrations.some((each) => each.applicationId === applicationId)) return null;

    const registration = { applicationId };
    const answer = user
      ? await call(signal, 'POST', `/api/user/registration/${user.id}`, { registration })
      : await call(signal, 'POST', '/api/user/registration', {
          user: { email, password: `aA1!${randomBytes(24).toString('hex')}`, preferredLanguages: [language] },
          registration,
          skipVerification: true,
          skipRegistrationVerification: true,
        });
    const lostRace = isRejection(answer) && JSON.stringify(answer.json).includes('[duplicate]');
    if (lostRace) return null;
    if (!user) return read(answer, FoundUser).user.id;
    read(answer, v.object({}));
    return null;
  }

  async function start(signal: AbortSignal, email: string): Promise<v.InferOutput<typeof Started>> {
    const request = { applicationId, loginId: email, loginStrategy: 'FormField' };
    return read(await call(signal, 'POST', '/api/passwordless/start', request), Started);
  }

  return {
    verify,

    async newCode(email, language, onRegistered) {
      const signal = deadline();
      const madeId = await register(signal, email, language);
      if (madeId) await onRegistered(madeId);
      const { code, oneTimeCode } = await start(signal, email);
      return {
        code: oneTimeCode,
        mail: async () => read(await call(signal, 'POST', '/api/passwordless/send', { code }), v.undefined()),
      };
    },

    // Each start cancels the address's earlier codes, a stranger's start too. So the login uses a start of its own.
    async signIn(email, language) {
      const signal = deadline();
      await register(signal, email, language);
      const login = { applicationId, ...(await start(signal, email)) };
      const answer = await call(signal, 'POST', '/api/passwordless/login', login);
      return LOGIN_REFUSED.includes(answer.status) ? null : tokensFrom(answer);
    },

    async refresh(refreshToken) {
      const answer = await call(deadline(), 'POST', '/api/jwt/refresh', { refreshToken });
      return isRejection(answer) ? null : tokensFrom(answer);
    },

    async revoke(refreshToken) {
      read(await call(deadline(), 'POST', '/api/logout', { refreshToken }), v.undefined());
    },

    // A plain delete would leave the address on FusionAuth, in a disabled user.
    async deleteAccount(authId) {
      const answer = await call(
        deadline(),
        'DELETE',
        `/api/user/${encodeURIComponent(authId)}?hardDelete=true`,
      );
      if (answer.status !== 404) read(answer, v.undefined());
    },

    async check() {
      const answer = await findUser(deadline(), 'nobody@example.invalid');
      if (answer.status === 401) throw new Error('FusionAuth refuses FUSIONAUTH_API_KEY');
      if (answer.status !== 404) read(answer, FoundUser);
      const published = read(await call(deadline(), 'GET', KEYS_PATH), Keys);
      if (!published.keys.some((key) => key.kty === 'RSA'))
        throw new Error(
          'FusionAuth publishes no RSA key: create an RS256 key and assign it to the application',
        );
    },
  };
}

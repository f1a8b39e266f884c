// Written from FusionAuth's documentation. It shows that we handle what is documented, not what a real server does.
import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { exportJWK, generateKeyPair, type JWTPayload, SignJWT } from 'jose';
import type { FusionAuthSettings } from '../adapters/identity/fusionauth.ts';
import {
  type DoubleReply,
  type DoubleRequest,
  type ServiceDouble,
  startServiceDouble,
} from './service-double.ts';

interface Start {
  code: string;
  oneTimeCode?: string;
  expiresAtMs: number;
}

interface User {
  id: string;
  email: string;
  active: boolean;
  registrations: { applicationId: string }[];
}

export interface FusionAuthDouble extends ServiceDouble {
  settings: FusionAuthSettings;
  users: Map<string, User>;
  lastCode(email: string): string;
  /** A token signed with the published key, whose claims are right but for those given. */
  sign(claims: JWTPayload): Promise<string>;
}

const CODE_LIFETIME_MS = 600_000;

function fieldError(field: string, kind: string): DoubleReply {
  return [400, { fieldErrors: { [field]: [{ code: `[${kind}]${field}`, message: kind }] } }];
}

export async function startFusionAuthDouble(now: () => number): Promise<FusionAuthDouble> {
  const apiKey = randomUUID();
  const applicationId = randomUUID();
  const issuer = 'salon.example';
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const jwks = { keys: [{ ...(await exportJWK(publicKey)), kid: 'k1', use: 'sig' }] };
  const users = new Map<string, User>();
  const pending = new Map<string, Start>();
  const sessions = new Map<string, string>();
  const mailed = new Map<string, string>();

  const byEmail = (email: unknown): User | undefined =>
    [...users.values()].find((user) => user.email === String(email).toLowerCase());
  const startOf = (code: string): [string, Start] | undefined =>
    [...pending].find(([, start]) => start.code === code);

  function sign(claims: JWTPayload): Promise<string> {
    const iat = Math.floor(now() / 1000);
    const usual = { iss: issuer, aud: applicationId, applicationId, iat, exp: iat + 3600, jti: randomUUID() };
    return new SignJWT({ ...usual, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: 'k1' })
      .sign(privateKey);
  }

  async function signIn(user: User): Promise<DoubleReply> {
    if (!user.registrations.some((each) => each.applicationId === applicationId))
      return [202, { user, token: await sign({ sub: user.id, applicationId: undefined }) }];
    const refreshToken = randomBytes(32).toString('base64url');
    sessions.set(refreshToken, user.id);
    return [200, { user, refreshToken, token: await sign({ sub: user.id }) }];
  }

  async function withoutKey({ method, url, body }: DoubleRequest): Promise<DoubleReply | undefined> {
    switch (`${method} ${url.pathname}`) {
      case 'GET /.well-known/jwks.json':
        return [200, jwks];
      case 'POST /api/passwordless/send': {
        const [userId = '', start] = startOf(body.code) ?? [];
        const user = users.get(userId);
        if (!user || !start) return fieldError('code', 'invalid');
        mailed.set(user.email, start.oneTimeCode ?? 'a link');
        return [200];
      }
      case 'POST /api/passwordless/login': {
        const [userId = '', start] = startOf(body.code) ?? [];
        const user = users.get(userId);
        if (!user || !start || start.oneTimeCode !== body.oneTimeCode || start.expiresAtMs < now())
          return [404];
        pending.delete(userId);
        return signIn(user);
      }
      case 'POST /api/logout':
        sessions.delete(body.refreshToken);
        return [200];
      case 'POST /api/jwt/refresh': {
        const user = users.get(sessions.get(body.refreshToken) ?? '');
        if (!user?.active) return fieldError('refreshToken', 'invalid');
        return [200, { token: await sign({ sub: user.id }), refreshToken: body.refreshToken }];
      }
    }
  }

  async function withKey({ method, url, body }: DoubleRequest): Promise<DoubleReply> {
    const named = users.get(url.pathname.slice(-36));
    switch (`${method} ${url.pathname.replace(/[\da-f-]{36}$/, ':id')}`) {
      case 'GET /api/user': {
        const user = byEmail(url.searchParams.get('email'));
        return user ? [200, { user }] : [404];
      }
      case 'POST /api/user/registration': {
        if (byEmail(body.user.email)) return fieldError('user.email', 'duplicate');
        const user = {
          id: randomUUID(),
          email: body.user.email,
          active: true,
          registrations: [body.registration],
        };
        users.set(user.id, user);
        return signIn(user);
      }
      case 'POST /api/user/registration/:id':
        named?.registrations.push(body.registration);
        return named ? [200, { registration: body.registration }] : [404];
      case 'POST /api/passwordless/start': {
        const user = byEmail(body.loginId);
        if (!user || body.applicationId !== applicationId) return [404];
        const code = randomBytes(32).toString('base64url');
        const oneTimeCode = body.loginStrategy === 'FormField' ? String(randomInt(1e5, 1e6)) : undefined;
        pending.set(user.id, { code, oneTimeCode, expiresAtMs: now() + CODE_LIFETIME_MS });
        return [200, { code, oneTimeCode }];
      }
      case 'DELETE /api/user/:id':
        if (!named) return [404];
        named.active = false;
        if (url.searchParams.get('hardDelete') === 'true') users.delete(named.id);
        return [200];
      default:
        return [404];
    }
  }

  const double = await startServiceDouble(
    async (request) =>
      (await withoutKey(request)) ?? (request.headers.authorization === apiKey ? withKey(request) : [401]),
  );
  return Object.assign(double, {
    settings: { url: double.url, apiKey, applicationId, issuer },
    users,
    sign,
    lastCode: (email: string) => mailed.get(email) ?? 'none mailed',
  });
}

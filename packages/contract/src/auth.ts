import { LANGUAGES } from '@salon/domain/people/profile';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Email, Id } from './fields.ts';
import { PushToken } from './me.ts';

export const CODE_DIGITS = 6;

/** As many as a mailbox may ask for in an hour. */
const MAX_EARLIER_CHALLENGES = 20;

/** `details.reason` of the 401 for a code. Only after `code_wrong` is it worth typing again. */
export type CodeRefusal = 'code_wrong' | 'too_many_guesses' | 'code_expired';

/**
 * A browser names the cookie that holds its refresh token, so that the app and the console,
 * which share an origin, can be signed in as different people. A phone leaves it out and keeps the token itself.
 */
const Cookie = v.optional(v.picklist(['app', 'console']));

export type SessionCookie = NonNullable<v.InferOutput<typeof Cookie>>;

const RefreshToken = v.optional(v.pipe(v.string(), v.regex(/^[!-~]{1,2048}$/)));

const Tokens = v.object({
  accessToken: v.string(),
  /** Seconds for which the access token is good. */
  expiresIn: v.number(),
  /** Absent when it went into a cookie. */
  refreshToken: v.optional(v.string()),
  user: v.object({ id: Id, email: v.string() }),
});

export type Tokens = v.InferOutput<typeof Tokens>;

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  summary: 'Mail a sign-in code. Known and unknown addresses get the same reply',
  access: 'public',
  body: v.object({ email: Email, language: v.optional(v.picklist(LANGUAGES), 'en') }),
  reply: v.object({ challengeId: Id }),
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Exchange a mailed code for tokens. The first sign-in makes the account',
  access: 'public',
  body: v.object({
    challengeId: Id,
    /** This device's earlier requests for the same address, whose codes work too. */
    earlierChallengeIds: v.optional(v.pipe(v.array(Id), v.maxLength(MAX_EARLIER_CHALLENGES)), []),
    code: v.pipe(v.string(), v.maxLength(64)),
    cookie: Cookie,
  }),
  reply: Tokens,
});

export const refreshSession = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Get a new access token. Only a 401 means that the session is over',
  access: 'public',
  body: v.object({ refreshToken: RefreshToken, cookie: Cookie }),
  reply: Tokens,
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: "End a session and its access tokens at once, and forget the device's push token",
  access: 'public',
  body: v.object({ refreshToken: RefreshToken, cookie: Cookie, pushToken: v.optional(PushToken) }),
});

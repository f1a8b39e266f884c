import type { SessionCookie, Tokens } from '@salon/contract/auth';
import { API_PREFIX } from '@salon/contract/endpoint';
import { Refusal } from '@salon/contract/errors';
import { DAY_MS, SECOND_MS } from '@salon/domain/time/duration';
import type { Context } from 'hono';
import { generateCookie, getCookie } from 'hono/cookie';
import type { HttpEnv } from '../../http/route.ts';

/** Counted from the last use. 400 days is the most that a browser allows. */
const LIFETIME_DAYS: Record<SessionCookie, number> = { app: 400, console: 30 };

/** Where a client keeps its refresh token: a browser in a cookie, a phone by itself. */
export interface TokenKeeper {
  refreshToken: string | undefined;
  /** The reply for this client. */
  handOver(tokens: Tokens): Tokens;
  clear(): void;
}

/** SameSite alone would let in a sibling domain, and would not stop another site from signing a browser in. */
function requireOwnPage(c: Context<HttpEnv>, publicUrl: string): void {
  const site = c.req.header('sec-fetch-site');
  const origin = c.req.header('origin');
  // Browsers leave Sec-Fetch-Site out on plain HTTP.
  const ownOrigin =
    !origin || origin === publicUrl || origin.replace(/^https?:\/\//, '') === c.req.header('host');
  // Another site can send JSON only after a preflight.
  const isJson = c.req.header('content-type')?.startsWith('application/json');
  if (!isJson || !(site ? site === 'same-origin' : ownOrigin))
    throw new Refusal('forbidden', "Only this server's own pages may use its session cookie");
}

export function tokenKeeper(
  c: Context<HttpEnv>,
  publicUrl: string,
  { cookie, refreshToken }: { cookie?: SessionCookie; refreshToken?: string },
): TokenKeeper {
  if (!cookie) return { refreshToken, handOver: (tokens) => tokens, clear: () => undefined };
  requireOwnPage(c, publicUrl);

  const name = `salon_${cookie}`;
  // Behind a proxy that ends TLS, only the request can tell that the page is on HTTPS.
  const secure = [publicUrl, c.req.header('origin'), c.req.header('x-forwarded-proto')].some((sign) =>
    sign?.startsWith('https'),
  );
  const write = (value: string, days: number): void => {
    const header = generateCookie(name, value, {
      httpOnly: true,
      sameSite: 'Strict',
      secure,
      path: `${API_PREFIX}/auth`,
      maxAge: (days * DAY_MS) / SECOND_MS,
    });
    c.env.outgoing.setHeader('set-cookie', header);
  };
  return {
    refreshToken: getCookie(c, name),
    handOver({ refreshToken: kept = '', ...tokens }) {
      write(kept, LIFETIME_DAYS[cookie]);
      return tokens;
    },
    clear: () => write('', 0),
  };
}

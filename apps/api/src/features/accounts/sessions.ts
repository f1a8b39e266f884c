import type { Tokens } from '@salon/contract/auth';
import { SECOND_MS } from '@salon/domain/time/duration';
import { eq } from 'drizzle-orm';
import type { ProviderTokens } from '../../adapters/identity/identity.ts';
import type { Deps } from '../../runtime/deps.ts';
import { findByAuthId, notSignedIn } from './authenticate.ts';
import { askProvider } from './provider.ts';
import { users } from './schema.ts';

export function tokensReply(tokens: ProviderTokens, user: Tokens['user'], nowMs: number): Tokens {
  const { accessToken, refreshToken, expiresAtMs } = tokens;
  return { accessToken, refreshToken, expiresIn: Math.floor((expiresAtMs - nowMs) / SECOND_MS), user };
}

export async function renewSession(deps: Deps, refreshToken: string | undefined): Promise<Tokens> {
  const tokens = refreshToken && (await askProvider(deps, (identity) => identity.refresh(refreshToken)));
  if (!tokens) throw notSignedIn();
  const [user] = await findByAuthId(deps.db, { authId: tokens.authId });
  if (!user) throw notSignedIn();
  return tokensReply(tokens, user, deps.clock.now());
}

/** Safe to repeat. The push token goes first, so pushes stop even while the provider is down. */
export async function endSession(
  deps: Deps,
  { refreshToken, pushToken }: { refreshToken?: string; pushToken?: string },
): Promise<void> {
  if (pushToken)
    await deps.db
      .update(users)
      .set({ pushToken: null, reminderScheduledFor: null })
      .where(eq(users.pushToken, pushToken));
  if (refreshToken) await askProvider(deps, (identity) => identity.revoke(refreshToken));
}

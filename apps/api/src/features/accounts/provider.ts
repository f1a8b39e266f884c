import { Refusal } from '@salon/contract/errors';
import type { Identity } from '../../adapters/identity/identity.ts';
import type { Deps } from '../../runtime/deps.ts';

/** Whatever goes wrong with the provider is a 503, so that no app takes it for a reason to sign out. */
export async function askProvider<T>(deps: Deps, ask: (identity: Identity) => Promise<T>): Promise<T> {
  const { identity } = deps.adapters;
  if (!identity) throw new Refusal('unavailable', 'Sign-in is not set up on this server');
  try {
    return await ask(identity);
  } catch (err) {
    deps.log.warn({ err }, 'sign-in provider failed');
    throw new Refusal('unavailable', 'Sign-in unavailable, try later');
  }
}

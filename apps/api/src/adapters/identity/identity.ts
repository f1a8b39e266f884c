import type { Language } from '@salon/domain/people/profile';
import { DAY_MS } from '@salon/domain/time/duration';

export const CODE_LIFETIME_MINUTES = 10;

/** Counted from the last use. Customers come back every few months, and should still be signed in. */
export const SESSION_LIFETIME_MS = 400 * DAY_MS;

/** What a verified access token says. */
export interface Claims {
  authId: string;
  expiresAtMs: number;
}

export interface ProviderTokens extends Claims {
  accessToken: string;
  refreshToken: string;
}

export interface NewCode {
  code: string;
  /** Absent when the provider leaves the mail to us. */
  mail?(): Promise<void>;
}

/**
 * A provider of email-code sign-in. Null always means a definite "no"; an outage throws.
 * Codes are checked by us, so their limits are the same for every provider.
 */
export interface Identity {
  /** `onRegistered` hears of an account that the provider had to make just to send the code. */
  newCode(
    email: string,
    language: Language,
    onRegistered: (authId: string) => Promise<unknown>,
  ): Promise<NewCode>;
  /** For an address whose holder has just proved that it is theirs. */
  signIn(email: string, language: Language): Promise<ProviderTokens | null>;
  refresh(refreshToken: string): Promise<ProviderTokens | null>;
  revoke(refreshToken: string): Promise<void>;
  verify(accessToken: string): Promise<Claims | null>;
  /** Removes the account and its sessions. An account that is already gone is no fault. */
  deleteAccount(authId: string): Promise<void>;
  /** Throws, saying what to fix, unless the provider is usable. */
  check(): Promise<void>;
}

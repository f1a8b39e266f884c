import type { Language } from '@salon/domain/people/profile';

export const CODE_LIFETIME_MINUTES = 10;

/** What a verified access token says. */
export interface Claims {
  authId: string;
  expiresAtMs: number;
}

export interface ProviderTokens extends Claims {
  accessToken: string;
  refreshToken: string;
}

/**
 * A provider of email-code sign-in. Null always means a definite "no"; an outage throws.
 * Limits on codes and guesses are ours, and the same for every provider.
 */
export interface Identity {
  /** Mails a code, and returns what `redeemCode` needs to check it. That value never leaves the server. */
  sendCode(email: string, language: Language): Promise<string>;
  redeemCode(attempt: { email: string; secret: string; code: string }): Promise<ProviderTokens | null>;
  refresh(refreshToken: string): Promise<ProviderTokens | null>;
  revoke(refreshToken: string): Promise<void>;
  verify(accessToken: string): Promise<Claims | null>;
  /** Removes the account and its sessions. An account that is already gone is no fault. */
  deleteAccount(authId: string): Promise<void>;
  /** Throws, saying what to fix, unless the provider is usable. */
  check(): Promise<void>;
}

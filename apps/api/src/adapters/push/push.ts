import type { PushPayload } from '@salon/contract/push';

export interface Recipient {
  userId: string;
  email: string;
  pushToken: string | null;
}

export interface PushMessage extends PushPayload {
  /** A repeat with the same key is delivered once. */
  idempotencyKey: string;
  /** It wakes a sleeping phone. */
  urgent: boolean;
  /** After this the message is of no use, and a phone that was off should not show it. */
  lifetimeSeconds: number | null;
}

/** `failed` is a definite "not now", and `rejected` a definite "never". When the outcome is unknown, `send` throws. */
export type PushOutcome = 'accepted' | 'failed' | 'rejected';

export interface Push {
  /** Whether a customer with no push token gets nothing. */
  readonly needsToken: boolean;
  send(to: Recipient, message: PushMessage): Promise<PushOutcome>;
  /** The pushes sent since then that found the app gone from its phone. */
  unregisteredSince(atMs: number): Promise<{ userId: string; sentAtMs: number }[]>;
  deleteProfile(userId: string): Promise<void>;
  /** Throws, saying what to fix, unless the service is usable. */
  check(): Promise<void>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  /** Shown beside the sender's address. */
  fromName?: string;
  replyTo?: string;
  /** Takes a POST that stops mail of this kind (RFC 8058). */
  unsubscribeUrl?: string;
  /** The sign-in code that the text holds, for a mailer that shows it on a screen. */
  code?: string;
}

/** The mail server will never take mail for this address. */
export class UnknownRecipient extends Error {}

export interface Mailer {
  /** Mail with a code has connections of its own, so it never waits behind other mail. */
  send(mail: Mail): Promise<void>;
  /** Throws, saying what to fix, unless mail can be sent. */
  check(): Promise<void>;
  close(): void;
}

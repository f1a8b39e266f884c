export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The sign-in code that the text holds, for a mailer that shows it on a screen. */
  code?: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Throws, saying what to fix, unless mail can be sent. */
  check(): Promise<void>;
}

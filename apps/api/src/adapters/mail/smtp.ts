import { SECOND_MS } from '@salon/domain/time/duration';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mail.ts';

export interface SmtpSettings {
  url: string;
  from: string;
  /** For each step of the conversation. Below the apps' 8 seconds, so that they get our 503. */
  timeoutMs?: number;
}

export function smtpMailer({ url, from, timeoutMs = 5 * SECOND_MS }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        // The server's own words often quote the address, which must stay out of the logs.
        const { code, responseCode } = error as { code?: string; responseCode?: number };
        throw new Error(`The SMTP server did not take the mail (${[code, responseCode].join(' ').trim()})`);
      }
    },
    async check() {
      await transport.verify();
    },
  };
}

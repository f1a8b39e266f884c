import { MINUTE_MS, SECOND_MS } from '@salon/domain/time/duration';
import { createTransport, type Transporter } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import { type Mailer, UnknownRecipient } from './mail.ts';

export interface SmtpSettings {
  url: string;
  from: string;
  /** To connect, and to be greeted. Below the apps' 8 seconds, so that they get our 503. */
  timeoutMs?: number;
}

/** Mail servers take few connections from one client, and a chain may run several processes. */
const CONNECTIONS = { codes: 3, others: 1 };
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export function smtpMailer({ url, from, timeoutMs = 5 * SECOND_MS }: SmtpSettings): Mailer {
  const pool = (maxConnections: number): Transporter =>
    createTransport({
      url,
      pool: true,
      maxConnections,
      // A mail whose connection broke may have arrived. Whether to send it again is the caller's to say.
      maxRequeues: 0,
      // Codes and the password must not cross a network in the clear.
      requireTLS: !LOOPBACK.test(new URL(url).hostname),
      dnsTimeout: timeoutMs,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: MINUTE_MS,
    });
  const pools = { codes: pool(CONNECTIONS.codes), others: pool(CONNECTIONS.others) };
  const [sender] = addressparser(from, { flatten: true });

  return {
    async send({ to, subject, text, html, fromName = '', replyTo, unsubscribeUrl, code }) {
      const kind = code ? 'codes' : 'others';
      const used = pools[kind];
      try {
        await used.sendMail({
          from: { name: sender?.name || fromName, address: sender?.address ?? from },
          to: { name: '', address: to },
          replyTo: replyTo && { name: '', address: replyTo },
          subject,
          text,
          html,
          ...(unsubscribeUrl && {
            list: { unsubscribe: unsubscribeUrl },
            headers: { 'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click' },
          }),
        });
      } catch (error) {
        const { code, command, responseCode } = error as {
          code?: string;
          command?: string;
          responseCode?: number;
        };
        // Mail that queues behind a hung server fails now, while its senders can still be told.
        if (code === 'ETIMEDOUT' && used === pools[kind]) {
          pools[kind] = pool(CONNECTIONS[kind]);
          used.close();
        }
        // The server's own words often quote the address, which must stay out of the logs.
        const Failure = command === 'RCPT TO' && Number(responseCode) >= 500 ? UnknownRecipient : Error;
        throw new Failure(`The SMTP server did not take the mail (${[code, responseCode].join(' ').trim()})`);
      }
    },
    async check() {
      await pools.codes.verify();
    },
    close() {
      for (const each of Object.values(pools)) each.close();
    },
  };
}

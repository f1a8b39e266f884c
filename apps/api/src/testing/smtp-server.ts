import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import type { Fault } from './service-double.ts';

export interface TestSmtpServer {
  url: string;
  /** Setting one also breaks the connections that are open. */
  fault: Fault | null;
  /** Mail is taken at once, and acknowledged when this resolves. */
  acknowledged: Promise<void> | null;
  /** Oldest first. `secure` says whether it came over TLS. */
  mailsTo(email: string): (Email & { secure: boolean })[];
  lastCode(email: string): string;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback. With a certificate among its options, it offers STARTTLS. */
export async function startSmtpServer(options: SMTPServerOptions = {}): Promise<TestSmtpServer> {
  const mails: { to: string[]; mail: Email & { secure: boolean } }[] = [];
  const sockets = new Set<Socket>();
  let fault: Fault | null = null;
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: options.cert ? [] : ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, accept) {
      if (fault !== 'hang') accept();
    },
    onRcptTo({ address }, _session, accept) {
      const notToday = Object.assign(new Error(`No mail for ${address} today`), { responseCode: 451 });
      accept(
        fault === 'refuse' ? notToday : address.startsWith('nobody@') ? new Error('No such user') : undefined,
      );
    },
    async onData(stream, { envelope, secure }, accept) {
      const mail = { ...(await PostalMime.parse(await buffer(stream))), secure };
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), mail });
      await smtp.acknowledged;
      accept();
    },
    ...options,
  });
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  listener.prependListener('connection', (socket: Socket) => {
    sockets.add(socket.on('close', () => sockets.delete(socket)));
    if (fault === 'rubbish') socket.write('<html>Under maintenance</html>\r\n');
  });
  await once(listener, 'listening');

  const smtp: TestSmtpServer = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    get fault() {
      return fault;
    },
    set fault(next) {
      fault = next;
      if (next) for (const socket of sockets) socket.destroy();
    },
    acknowledged: null,
    mailsTo: (email) => mails.filter(({ to }) => to.includes(email)).map(({ mail }) => mail),
    lastCode: (email) => /\d{6}/.exec(smtp.mailsTo(email).at(-1)?.text ?? '')?.[0] ?? 'none mailed',
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  return smtp;
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import type { Fault } from './service-double.ts';

export interface TestSmtpServer {
  url: string;
  fault: Fault | null;
  /** Each mail's decoded text, oldest first. */
  textsTo(email: string): string[];
  lastCode(email: string): string;
  stop(): Promise<void>;
}

function textOf(mime: string): string {
  const split = mime.indexOf('\r\n\r\n');
  const body = mime.slice(split + 4);
  return /encoding: base64/i.test(mime.slice(0, split))
    ? Buffer.from(body, 'base64').toString()
    : body.replaceAll('=\r\n', '');
}

/** A real SMTP server on loopback. */
export async function startSmtpServer(): Promise<TestSmtpServer> {
  const mails: { to: string[]; text: string }[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect(_session, accept) {
      if (smtp.fault !== 'hang') accept();
    },
    onRcptTo({ address }, _session, accept) {
      accept(smtp.fault === 'refuse' ? new Error(`No mail for ${address} today`) : undefined);
    },
    async onData(stream, { envelope }, accept) {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), text: textOf(await text(stream)) });
      accept();
    },
  });
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  listener.prependListener('connection', (socket) => {
    if (smtp.fault === 'rubbish') socket.write('<html>Under maintenance</html>\r\n');
  });
  await once(listener, 'listening');

  const smtp: TestSmtpServer = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    fault: null,
    textsTo: (email) => mails.filter(({ to }) => to.includes(email)).map((mail) => mail.text),
    lastCode: (email) => /\d{6}/.exec(smtp.textsTo(email).at(-1) ?? '')?.[0] ?? 'none mailed',
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
  return smtp;
}

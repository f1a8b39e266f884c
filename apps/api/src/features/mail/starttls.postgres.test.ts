import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { requestCode, verifyCode } from '@salon/contract/auth';
import { getOperatorMe, inviteOperator } from '@salon/contract/operators';
import { getPushKey } from '@salon/contract/push';
import { generate } from 'selfsigned';
import { expect, onTestFinished, test } from 'vitest';
import { testLocation } from '../../testing/location.ts';
import { runSalon, spawnSalon } from '../../testing/salon-process.ts';
import { startSmtpServer } from '../../testing/smtp-server.ts';

test('an admin signs in and invites another, through a mail server with STARTTLS and a password', async () => {
  const { dataDir, url, remove } = await testLocation();
  onTestFinished(remove);
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'Test mail server' }], {
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const authority = join(dataDir, 'mail.pem');
  writeFileSync(authority, cert);
  const smtp = await startSmtpServer({
    cert,
    key,
    authOptional: false,
    onAuth: ({ username, password }, _session, done) =>
      done(null, password === 'p@ss' ? { user: username } : {}),
  });
  onTestFinished(smtp.stop);

  const env = {
    SALON_TIME_ZONE: 'Asia/Tokyo',
    DATABASE_URL: url,
    SMTP_URL: smtp.url.replace('//', '//salon:p%40ss@'),
    MAIL_FROM: 'Head office <hello@salon.example>',
    NODE_EXTRA_CA_CERTS: authority,
  };
  await runSalon(['admin', 'add', 'owner@example.com', '--data', dataDir], env);
  const salon = await spawnSalon(['serve', '--data', dataDir], env);
  onTestFinished(async () => void (await salon.stop()));
  async function signIn(email: string) {
    const { challengeId } = await salon.call(requestCode, { body: { email } });
    const body = { challengeId, code: smtp.lastCode(email) };
    return salon.as((await salon.call(verifyCode, { body })).accessToken);
  }

  const body = { email: 'second@example.com', role: 'admin', language: 'ja' } as const;
  const owner = await signIn('owner@example.com');
  expect(await owner(inviteOperator, { body })).toMatchObject({ mailed: true });
  expect(await (await signIn(body.email))(getOperatorMe)).toMatchObject({ role: 'admin' });
  const sent = { secure: true, from: { name: 'Head office', address: 'hello@salon.example' } };
  expect(smtp.mailsTo(body.email)).toMatchObject([
    {
      ...sent,
      subject: '管理コンソールへのご招待',
      html: expect.stringContaining(`href="${salon.url}/console/"`),
    },
    { ...sent, subject: expect.stringContaining('is your sign-in code') },
  ]);
  expect((await salon.call(getPushKey)).publicKey, 'browsers need no setting').toHaveLength(87);
  expect((await salon.stop()).status).toBe(0);
}, 180_000);

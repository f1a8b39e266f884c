import { refreshSession, requestCode, verifyCode } from '@salon/contract/auth';
import { getOperatorMe } from '@salon/contract/operators';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { runSalon, spawnSalon } from '../testing/salon-process.ts';
import { scratchDatabase, scratchFolder } from '../testing/scratch.ts';
import { startSmtpServer } from '../testing/smtp-server.ts';

const [database, folder, smtp] = [await scratchDatabase(), scratchFolder(), await startSmtpServer()];
afterAll(() => Promise.all([database.drop(), folder.remove(), smtp.stop()]));
const data = ['--data', folder.path];
const env = { DATABASE_URL: database.url, SALON_TIME_ZONE: 'Asia/Tokyo' };

async function serve(settings = {}) {
  const server = await spawnSalon(['serve', ...data], { ...env, ...settings });
  onTestFinished(async () => void (await server.stop()));
  return server;
}

test('with no provider, serve says so and sign-in is a 503', async () => {
  const server = await serve();
  expect((await server.request('POST', '/auth/code', { body: { email: 'a@example.com' } })).status).toBe(503);
  expect(server.output()).toContain('SMTP_URL');
});

test('an admin added by command signs in by mail, and stays signed in across a restart', async () => {
  const email = 'owner@example.com';
  expect(await runSalon(['admin', 'add', 'Owner@Example.com', ...data], env)).toEqual({
    status: 0,
    output: expect.stringContaining(`${email} is now an admin`),
  });

  const first = await serve({ SMTP_URL: smtp.url });
  const { challengeId } = await first.call(requestCode, { body: { email } });
  const body = { challengeId, code: smtp.lastCode(email) };
  const { accessToken, refreshToken } = await first.call(verifyCode, { body });
  expect((await first.stop()).output).not.toContain(email);

  const second = await serve({ SMTP_URL: smtp.url });
  expect(await second.as(accessToken)(getOperatorMe)).toMatchObject({ email, role: 'admin' });
  expect((await second.call(refreshSession, { body: { refreshToken } })).user.email).toBe(email);
});

test('admin add refuses what is not an address', async () => {
  expect(await runSalon(['admin', 'add', 'owner', ...data], env)).toEqual({
    status: 1,
    output: '"owner" is not an email address.\n',
  });
});

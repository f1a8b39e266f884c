import { getMe } from '@salon/contract/me';
import { getOperatorMe } from '@salon/contract/operators';
import { expect, test } from 'vitest';
import { salonForFile } from '../../testing/salon.ts';
import { signIn, signInAdmin } from '../../testing/sign-in.ts';

const salon = await salonForFile();
test('smoke', async () => {
  expect(await (await signIn(salon)).call(getMe)).toMatchObject({ ageBand: null });
  expect(await (await signInAdmin(salon)).call(getOperatorMe)).toMatchObject({
    role: 'admin',
    storeCodes: [],
  });
  await salon.runJob('reminders');
  await salon.runJob('push');
});

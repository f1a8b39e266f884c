import { readAuditLog } from '@salon/contract/audit';
import { expect, test } from 'vitest';
import { salonForFile } from '../../testing/salon.ts';
import { signInAdmin } from '../../testing/sign-in.ts';
import { audit } from './audit.ts';

const salon = await salonForFile();
const admin = await signInAdmin(salon);
const record = (subject) =>
  audit(salon.deps.db, { actor: 'command line', action: 'store.update', subject, nowMs: salon.clock.now() });

test('pages run from the newest with no gap or repeat, whatever is added meanwhile', async () => {
  const subjects = Array.from({ length: 45 }, (_, index) => `S${index}`);
  for (const subject of subjects) await record(subject);
  const seen = [];
  let before: number | undefined;
  do {
    const { entries, older } = await admin.call(readAuditLog, { query: { search: 'STORE.', before } });
    seen.push(...entries.map(({ subject }) => subject));
    before = older ?? undefined;
    await record('later');
  } while (before);
  expect(seen).toEqual(subjects.toReversed());
});

test('a search is plain text', async () => {
  await record('100%');
  const { entries } = await admin.call(readAuditLog, { query: { search: '%' } });
  expect(entries).toMatchObject([{ subject: '100%', actor: 'command line', at: '2027-01-05T02:00:00.000Z' }]);
});

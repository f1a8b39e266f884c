import { getAuditEntry, readAuditLog } from '@salon/contract/audit';
import { expect, test } from 'vitest';
import { salonForFile } from '../../testing/salon.ts';
import { signInAdmin } from '../../testing/sign-in.ts';
import { makeStore } from '../../testing/stores.ts';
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

test('an entry keeps each value that changed, old and new, and a list gives the first few', async () => {
  const codes = Array.from({ length: 12 }, (_, index) => `M${index}`);
  const stores = (seats) => Object.fromEntries(codes.map((code) => [code, { name: 'Same', seats }]));
  const entry = { actor: 'command line', action: 'stores.import', subject: 'many', nowMs: salon.clock.now() };
  await audit(salon.deps.db, { ...entry, storeCodes: codes, before: stores(2), after: stores(3) });
  const [listed] = (await admin.call(readAuditLog)).entries;
  expect(listed).toMatchObject({ storeCodes: codes, changeCount: 12, changes: { length: 10 } });
  const { changes } = await admin.call(getAuditEntry, { params: { number: listed.id } });
  expect(changes).toEqual(codes.map((code) => ({ field: `${code}.seats`, from: 2, to: 3 })));
});

test("a search finds the words on the screen and a store's name, in either language", async () => {
  await makeStore(salon.deps, 'UENO', { name: 'Park Side', nameTranslations: { ja: 'パークサイド' } });
  const entry = { actor: 'scheduled job', nowMs: salon.clock.now() };
  await audit(salon.deps.db, { ...entry, action: 'store.deactivate', subject: 'one', storeCodes: ['UENO'] });
  await audit(salon.deps.db, {
    ...entry,
    action: 'stores.import',
    subject: 'two',
    storeCodes: ['OTHER', 'UENO'],
    before: { OTHER: { lat: 35.125 } },
    after: { OTHER: { lat: 36.875 } },
  });
  const expected = {
    'Deactivated a store': ['one'],
    店舗を休止: ['one'],
    'park side': ['two', 'one'],
    ぱーくさいど: ['two', 'one'],
    'ＰＡＲＫ imported': ['two'],
    '定期処理 latitude': ['two'],
    '35.125': ['two'],
    'park invited': [],
  };
  for (const [search, subjects] of Object.entries(expected)) {
    const { entries } = await admin.call(readAuditLog, { query: { search } });
    expect(
      entries.map(({ subject }) => subject),
      search,
    ).toEqual(subjects);
  }
});

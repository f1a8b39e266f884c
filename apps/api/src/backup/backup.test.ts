import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gunzip, gunzipSync } from 'node:zlib';
import { seededRandom } from '@salon/toolkit/random';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { knownMigrations } from '../db/migrate.ts';
import { connect } from '../db/open.ts';
import { rows } from '../db/raw.ts';
import { deliver } from '../demo/inbox.ts';
import { testLocation } from '../testing/location.ts';
import { salonForFile } from '../testing/salon.ts';
import { runSalon } from '../testing/salon-process.ts';
import { scratchFolder } from '../testing/scratch.ts';
import { signIn } from '../testing/sign-in.ts';
import { makeStore } from '../testing/stores.ts';
import { tableContents } from '../testing/table-contents.ts';
import { readArchive, writeArchive } from './archive.ts';
import { backUp } from './back-up.ts';
import { SECRETS } from './format.ts';
import { restore } from './restore.ts';

const salon = await salonForFile();
const folder = scratchFolder();
const target = await testLocation();
afterAll(() => Promise.all([folder.remove(), target.remove()]));

const store = await makeStore(salon.deps, 'S01', { name: '渋谷\t"1"\\N\n\\.\r\n💈' });
await signIn(salon);
// Enough rows for several slices.
await salon.deps.db.execute(sql`
  insert into audit_log (at, actor, action, subject)
  select now(), 'someone', 'test', repeat(md5(n::text), 50) from generate_series(1, 3000) n`);
const mediaDir = join(salon.location.dataDir, 'media');
mkdirSync(join(mediaDir, 'models'), { recursive: true });
writeFileSync(join(mediaDir, 'models/one.jpg'), 'picture');

const file = join(folder.path, 'backup');
const original = await tableContents(salon.deps.db);
await backUp(salon.deps.database, { file, mediaDir, onProgress() {} });

const restoredMedia = join(target.dataDir, 'media');
const restoreFrom = (from, known) =>
  restore(() => connect(target), { file: from, mediaDir: restoredMedia, onProgress() {} }, known);

async function inTarget(work) {
  const database = await connect(target);
  return work(database.db).finally(() => database.close());
}

async function rewritten(change) {
  const path = join(folder.path, 'rewritten');
  await writeArchive(
    path,
    (async function* () {
      for await (const entry of readArchive(file)) yield* change(entry);
    })(),
  );
  return path;
}

test('only its owner can read a backup', () => {
  expect(statSync(file).mode & 0o777).toBe(0o600);
});

test('a damaged backup is refused before the database is even opened', async () => {
  const bytes = readFileSync(file);
  const random = seededRandom(7);
  const damaged = [
    Buffer.alloc(0),
    Buffer.from('code,name'),
    bytes.subarray(0, -1),
    bytes.subarray(0, bytes.length >> 1),
  ];
  for (let count = 0; count < 10; count++) {
    const flipped = Buffer.from(bytes);
    flipped[10 + Math.floor(random() * (bytes.length - 10))] ^= 0x10;
    // In repetitive rows, a changed back-reference can point at the same bytes, and then nothing is lost.
    const unpacked = await promisify(gunzip)(flipped).catch(() => undefined);
    if (!unpacked?.equals(gunzipSync(bytes))) damaged.push(flipped);
  }
  const path = join(folder.path, 'damaged');
  const attempt = (from) => restore(() => expect.unreachable(), { file: from, mediaDir: restoredMedia });
  for (const each of damaged) {
    writeFileSync(path, each);
    await expect(attempt(path)).rejects.toThrow(/damaged or is not a salon backup/);
  }
  await expect(attempt(await rewritten((entry) => (entry.path === 'end' ? [] : [entry])))).rejects.toThrow(
    'cut short',
  );
  const escaping = await rewritten((entry) => [{ ...entry, path: entry.path.replace('models', '..') }]);
  await expect(attempt(escaping)).rejects.toThrow('does not belong');
  const later = await rewritten(({ path, bytes }) => [
    {
      path,
      bytes:
        path === 'manifest.json' ? Buffer.from(`${bytes}`.replace('"migrations": [', '$&"new",')) : bytes,
    },
  ]);
  await expect(attempt(later)).rejects.toThrow('later version');
});

test('a restore that fails at its last step leaves no row and no file', async () => {
  const before = await inTarget(tableContents);
  const failing = [...knownMigrations(), { hash: 'next', sql: ['select 1 / 0'] }];
  await expect(restoreFrom(file, failing)).rejects.toThrow();
  expect(await inTarget(tableContents)).toEqual(before);
  expect(existsSync(join(restoredMedia, 'models/one.jpg'))).toBe(false);
});

test('a backup opens whole in a later version, with its keys, indexes and sequences', async () => {
  const later = [
    ...knownMigrations(),
    { hash: 'next', sql: ['create view store_names as select name from stores'] },
  ];
  await restoreFrom(file, later);
  const structure = (db) =>
    rows(
      db,
      sql`select indexdef as text from pg_indexes where schemaname = 'public' union all
          select conname || pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace
          union all select relname from pg_class where relrowsecurity order by 1`,
    );
  await inTarget(async (db) => {
    const secrets = Object.fromEntries(SECRETS.map((table) => [table, expect.stringMatching(/^0 rows/)]));
    expect(original.identity_keys).toMatch(/^1 rows/);
    expect(await tableContents(db)).toEqual({ ...original, ...secrets });
    expect(await structure(db)).toEqual(await structure(salon.deps.db));
    expect(await rows(db, sql`select name from store_names`)).toEqual([{ name: store.name }]);
    await deliver({ db, clock: salon.clock }, 'a@b.example', { channel: 'email', text: 'takes a fresh id' });
    await db.execute(sql`delete from salon_meta.migrations where hash = 'next'`);
  });
  expect(readdirSync(restoredMedia, { recursive: true })).toEqual(['models', 'models/one.jpg']);
  expect(readFileSync(join(restoredMedia, 'models/one.jpg'), 'utf8')).toBe('picture');
});

test('restore refuses to overwrite data', async () => {
  await expect(restoreFrom(file)).rejects.toThrow('already holds data');
});

test('the command overwrites no file, unless it is empty', async () => {
  const path = join(folder.path, 'taken');
  const attempt = async (content) => {
    writeFileSync(path, content);
    return (await runSalon(['backup', path, '--data', folder.path])).output;
  };
  expect(await attempt('earlier')).toContain('already exists');
  expect(await attempt('')).toContain('holds no database');
});

import { fstatSync, fsyncSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { testLocation } from '../testing/location.ts';
import { connect } from './open.ts';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

test('a commit syncs the write-ahead log before it is acknowledged', async () => {
  const location = await testLocation();
  const database = await connect(location);
  onTestFinished(() => database.close().then(location.remove));
  await database.db.execute(sql`create table notes (n int)`);

  const synced = [];
  const realSync = fsyncSync.getMockImplementation();
  fsyncSync.mockImplementation((fd) => {
    realSync(fd);
    synced.push(fstatSync(fd).ino);
  });
  const log = join(location.dataDir, 'database/pg_wal');
  const logFiles = readdirSync(log).map((name) => statSync(join(log, name)).ino);

  for (let n = 0; n < 20; n++) {
    await database.transaction(async (tx) => {
      await tx.execute(sql`insert into notes values (${n})`);
      synced.length = 0;
    });
    expect(synced.filter((file) => logFiles.includes(file))).not.toEqual([]);
  }
});

import { fstatSync, fsyncSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startEngine } from '../apps/api/src/db/embedded-engine.ts';
import { scratchFolder } from '../apps/api/src/testing/scratch.ts';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

test('a commit syncs the write-ahead log before it is acknowledged', async () => {
  const folder = scratchFolder();
  // In this thread, where the spy is.
  const engine = await startEngine(join(folder.path, 'database'));
  onTestFinished(() => engine.close().then(folder.remove));
  await engine.exec('create table notes (n int)');

  const synced = [];
  const realSync = fsyncSync.getMockImplementation();
  fsyncSync.mockImplementation((fd) => {
    realSync(fd);
    synced.push(fstatSync(fd).ino);
  });
  const log = join(folder.path, 'database/pg_wal');
  const logFiles = readdirSync(log).map((name) => statSync(join(log, name)).ino);

  for (let n = 0; n < 20; n++) {
    await engine.exec(`begin; insert into notes values (${n})`);
    synced.length = 0;
    await engine.exec('commit');
    expect(synced.filter((file) => logFiles.includes(file))).not.toEqual([]);
  }
});

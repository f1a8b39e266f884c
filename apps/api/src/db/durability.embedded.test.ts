import { fstatSync, fsyncSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { testLocation } from '../testing/location.ts';
import { startEngine } from './embedded-engine.ts';

vi.mock('node:fs', async (original) => {
  const fs = await original();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

test('a commit syncs the write-ahead log before it is acknowledged', async () => {
  const location = await testLocation();
  // In this thread, where the spy is.
  const engine = await startEngine(join(location.dataDir, 'database'));
  onTestFinished(() => engine.close().then(location.remove));
  await engine.exec('create table notes (n int)');

  const synced = [];
  const realSync = fsyncSync.getMockImplementation();
  fsyncSync.mockImplementation((fd) => {
    realSync(fd);
    synced.push(fstatSync(fd).ino);
  });
  const log = join(location.dataDir, 'database/pg_wal');
  const logFiles = readdirSync(log).map((name) => statSync(join(log, name)).ino);

  for (let n = 0; n < 20; n++) {
    await engine.exec(`begin; insert into notes values (${n})`);
    synced.length = 0;
    await engine.exec('commit');
    expect(synced.filter((file) => logFiles.includes(file))).not.toEqual([]);
  }
});

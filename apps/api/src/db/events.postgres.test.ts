import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { salonForFile, startSalon } from '../testing/salon.ts';
import { transact } from './transact.ts';

const writer = await salonForFile();
const reader = await startSalon({ beside: writer });
afterAll(reader.stop);

function hear(salon, topic) {
  const keys = [];
  salon.deps.events.on(topic, (key) => keys.push(key));
  return keys;
}
const patiently = { timeout: 20_000 };

test('a commit is heard once by each process, and a rollback by none', async () => {
  const [own, other] = [hear(writer, 'a'), hear(reader, 'a')];
  const failed = transact(writer.deps, async (_, announce) => {
    announce('a', 'undone');
    throw new Error('refused');
  });
  await expect(failed).rejects.toThrow('refused');
  await transact(writer.deps, async (_, announce) => announce('a', 'done'));
  expect(own).toEqual(['done']);
  await expect.poll(() => other, patiently).toEqual(['done']);
  expect(own).toEqual(['done']);
});

test('more changes than one notification holds arrive as "anything"', async () => {
  const keys = hear(reader, 'b');
  await transact(writer.deps, async (_, announce) => {
    for (let store = 0; store < 6_000; store++) announce('b', `S${store}`);
  });
  await expect.poll(() => keys, patiently).toEqual([null]);
});

test('after a lost connection, a process assumes that anything changed, and hears again', async () => {
  const keys = hear(reader, 'c');
  await writer.deps.db.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'`,
  );
  await expect.poll(() => keys, patiently).toEqual([null]);
  await transact(writer.deps, async (_, announce) => announce('c', 'later'));
  await expect.poll(() => keys, patiently).toEqual([null, 'later']);
});

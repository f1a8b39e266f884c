import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';
import { spawnSalon } from '../testing/salon-process.ts';
import { scratchDatabase, scratchFolder } from '../testing/scratch.ts';

test('whichever connection to Postgres fails, a start ends or becomes ready, and never hangs', async () => {
  const [database, folder] = [await scratchDatabase(), scratchFolder()];
  const { hostname, port } = new URL(database.url);
  let connections = 0;
  let doomed = 0;
  const relay = createServer((client) => {
    if (++connections === doomed) client.destroy();
    else pipeline(client, connect(Number(port || 5432), hostname), client, () => {});
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(async () => {
    relay.close();
    folder.remove();
    await database.drop();
  });
  const relayed = Object.assign(new URL(database.url), { host: `127.0.0.1:${relay.address().port}` });

  async function start() {
    connections = 0;
    const env = { DATABASE_URL: relayed.href, SALON_TIME_ZONE: 'Asia/Tokyo' };
    await (await spawnSalon(['serve', '--data', folder.path], env)).stop('SIGKILL');
  }

  await start();
  const failures = [];
  for (const last = connections; ++doomed <= last; ) await start().catch((error) => failures.push(error));
  expect(failures).not.toEqual([]);
  for (const { message } of failures) expect(message).toContain('ended before it was ready');
});

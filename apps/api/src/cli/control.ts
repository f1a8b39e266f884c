// Only one process can open the embedded database, so a command asks the running server to work for it. The way in is
// a port on loopback and a secret, both in a file that only the data folder's owner can read.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, get, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { oneAtATime } from '@salon/toolkit/one-at-a-time';
import { backUp } from '../backup/back-up.ts';
import { sha256 } from '../base/sha256.ts';
import { UserError } from '../base/user-error.ts';
import { driverError } from '../db/errors.ts';
import { isFolderInUse } from '../db/folder-lock.ts';
import { type DatabaseLocation, hasEmbeddedData } from '../db/location.ts';
import { trustClock } from '../features/installation/confirm.ts';
import { readHealth } from '../jobs/health.ts';
import type { Deps, Stop } from '../runtime/deps.ts';

const CONTROL_FILE = 'control';
export const TOTALS_HEADER = 'x-totals';

const TASKS = {
  // By way of a file, so that a slow reader does not keep the database's only connection.
  async backup({ database, config: { dataDir } }, response): Promise<void> {
    const file = join(dataDir, '.backup');
    try {
      const totals = await backUp(database, { file, mediaDir: join(dataDir, 'media'), onProgress() {} });
      await pipeline(createReadStream(file), response.setHeader(TOTALS_HEADER, JSON.stringify(totals)));
    } finally {
      await rm(file, { force: true });
    }
  },
  health: async ({ db }, response) => response.end(JSON.stringify(await readHealth(db))),
  clock: async (deps, response) => response.end(JSON.stringify(await trustClock(deps, 'command line'))),
} satisfies Record<string, (deps: Deps, response: ServerResponse) => Promise<unknown>>;

export async function openControl(deps: Deps): Promise<Stop> {
  const secret = randomUUID();
  const tasks = new Map(Object.entries(TASKS).map(([name, task]) => [sha256(`/${secret}/${name}`), task]));
  const inTurn = oneAtATime();
  const server = createServer(({ url = '' }, response) => {
    const task = tasks.get(sha256(url));
    if (!task) return void response.writeHead(404).end('This is not the server of that folder');
    inTurn<unknown>(url, () => task(deps, response)).catch((error: unknown) =>
      response.headersSent ? response.destroy() : response.writeHead(500).end(driverError(error).message),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const file = join(deps.config.dataDir, CONTROL_FILE);
  await writeFile(file, `http://127.0.0.1:${(server.address() as AddressInfo).port}/${secret}`, {
    mode: 0o600,
  });
  return async () => {
    await rm(file, { force: true });
    await once(server.close(), 'close');
  };
}

/** The reply of the server that has this embedded database open, or null if none has. */
export async function askRunningServer(
  { dataDir, url }: DatabaseLocation,
  task: keyof typeof TASKS,
): Promise<IncomingMessage | null> {
  if (url || !hasEmbeddedData(dataDir) || !isFolderInUse(dataDir)) return null;
  const address = await readFile(join(dataDir, CONTROL_FILE), 'utf8').catch(() => null);
  if (!address) return null;
  const [response] = (await once(get(`${address}/${task}`, { agent: false }), 'response').catch(() => {
    throw new UserError(
      `The process that has ${dataDir} open does not answer. Run this on the same machine or container.`,
    );
  })) as [IncomingMessage];
  if (response.statusCode !== 200) throw new UserError(`The running server failed: ${await text(response)}`);
  return response;
}

import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { findProgram } from './find-program.ts';
import { runCommand } from './run-command.ts';

export interface LocalPostgres {
  url: string;
  /** Ends every server process at once, as a crash would, then starts it through recovery. */
  crashAndRestart(): Promise<void>;
  /** Stops it and deletes its data. This also happens when the script exits. */
  remove(): void;
}

/** Postgres refuses to run as root, so root runs it as `nobody`. */
const USER = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A throwaway Postgres server on loopback. */
export async function startPostgres(settings: Record<string, string> = {}): Promise<LocalPostgres> {
  const initdb = findProgram('initdb');
  if (!initdb) throw new Error('PostgreSQL is not installed. `npm test` installs it, or says how to.');
  const pgCtl = join(dirname(initdb), 'pg_ctl');
  const folder = mkdtempSync(join(tmpdir(), 'salon-postgres-'));
  if (USER) chownSync(folder, USER.uid, USER.gid);
  const options = { cwd: folder, env: { LC_ALL: 'C' }, ...USER };
  const port = await freePort();
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: "''",
    max_connections: 300,
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);
  const start = [pgCtl, 'start', '--wait', '-D', 'data', '-l', 'log', '-o', flags.join(' ')];
  const stop = ['stop', '--wait', '-D', 'data', '-m', 'immediate'];

  function remove(): void {
    process.off('exit', remove);
    try {
      execFileSync(pgCtl, stop, { ...options, stdio: 'ignore' });
    } finally {
      rmSync(folder, { recursive: true, force: true });
    }
  }

  await runCommand(
    [initdb, '-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync'],
    options,
  );
  await runCommand(start, options);
  process.on('exit', remove);
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async crashAndRestart() {
      await runCommand([pgCtl, ...stop], options);
      await runCommand(start, options);
    },
    remove,
  };
}

import type { DatabaseLocation } from '../db/location.ts';
import { type Assemble, openServer } from './open-server.ts';
import type { ServerOptions } from './options.ts';

const LOG_FLUSH_MS = 2_000;

function toldToStop(): Promise<unknown> {
  return new Promise((resolve) => {
    // A terminal and a wrapper such as npm may each send the signal, and the second must not cut the shutdown short.
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
    // npx passes its signal only to the shell between us, which dies of it.
    const parent = process.ppid;
    if (process.env.npm_command === 'exec')
      setInterval(() => process.ppid !== parent && resolve(null), 200).unref();
  });
}

/** Keeps the process serving until SIGTERM or SIGINT. */
export async function runServer(
  options: ServerOptions,
  location: DatabaseLocation,
  assemble: Assemble,
): Promise<void> {
  const { url, stop } = await openServer(options, location, async (database, listeningUrl) => {
    const assembled = await assemble(database, listeningUrl);
    // Before the first job or request.
    process.on('unhandledRejection', (err) => assembled.deps.log.error({ err }, 'unhandled rejection'));
    return assembled;
  });
  const stopping = toldToStop();
  console.log(`Ready: ${url}`);
  await stopping;
  await stop();
  // Lines that a stalled reader never takes would keep the process alive.
  setTimeout(() => process.exit(), LOG_FLUSH_MS).unref();
}

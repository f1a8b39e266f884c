import type { Database } from '../db/database.ts';
import type { DatabaseLocation } from '../db/location.ts';
import { connect } from '../db/open.ts';
import type { Feature } from '../http/feature.ts';
import { openPort } from '../http/port.ts';
import { startServer } from '../http/server.ts';
import { startScheduler } from '../jobs/scheduler.ts';
import type { Deps } from '../runtime/deps.ts';
import { openControl } from './control.ts';
import type { ServerOptions } from './options.ts';

export type Assemble = (
  database: Database,
  listeningUrl: string,
) => Promise<{ deps: Deps; features: readonly Feature[] }>;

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

/** What `serve` and `demo` share: runs until SIGTERM or SIGINT, then finishes what is under way. */
export async function runServer(
  options: ServerOptions,
  location: DatabaseLocation,
  assemble: Assemble,
): Promise<void> {
  const database = await connect(location);
  try {
    const port = await openPort(options);
    const { deps, features } = await assemble(database, port.url);
    process.on('unhandledRejection', (err) => deps.log.error({ err }, 'unhandled rejection'));
    const stopJobs = await startScheduler(
      deps,
      features.flatMap((feature) => feature.jobs ?? []),
    );
    const stopServer = await startServer(deps, features, port);
    const closeControl = location.url ? undefined : await openControl(deps);

    const stopping = toldToStop();
    console.log(`Ready: ${port.url}`);
    await stopping;
    await Promise.all([stopServer(), stopJobs(), closeControl?.()]);
  } finally {
    await database.close();
  }
  // Lines that a stalled reader never takes would keep the process alive.
  setTimeout(() => process.exit(), LOG_FLUSH_MS).unref();
}

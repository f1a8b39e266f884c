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

export interface OpenServer {
  url: string;
  /** Finishes what is under way, then closes the database. */
  stop(): Promise<void>;
}

/** What `serve` and `demo` share: the database, the jobs and the port. */
export async function openServer(
  options: ServerOptions,
  location: DatabaseLocation,
  assemble: Assemble,
): Promise<OpenServer> {
  const database = await connect(location);
  try {
    const port = await openPort(options);
    const { deps, features } = await assemble(database, port.url);
    const stopJobs = await startScheduler(
      deps,
      features.flatMap((feature) => feature.jobs ?? []),
    );
    const stopServer = await startServer(deps, features, port);
    const closeControl = location.url ? undefined : await openControl(deps);
    return {
      url: port.url,
      async stop(): Promise<void> {
        await Promise.all([stopServer(), stopJobs(), closeControl?.()]).finally(() => database.close());
      },
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}

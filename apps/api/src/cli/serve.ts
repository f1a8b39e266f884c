import { createAdapters } from '../adapters/index.ts';
import { realConfig } from '../base/config.ts';
import { readSettings } from '../base/settings.ts';
import { startCore } from '../db/core.ts';
import { locate, markAsMoved } from '../db/location.ts';
import { claim, describeOpened } from '../db/open.ts';
import { features } from '../features/index.ts';
import { createLog } from '../runtime/log.ts';
import type { ServerOptions } from './options.ts';
import { runServer } from './run-server.ts';

export async function serve(options: ServerOptions): Promise<void> {
  const settings = readSettings(process.env);
  const location = { ...locate(options.data, settings.DATABASE_URL), poolSize: settings.DATABASE_POOL_SIZE };
  await runServer(options, location, async (database, listeningUrl) => {
    const config = realConfig(settings, options.data, listeningUrl);
    const { isNew } = await claim(database, config);
    if (!isNew) markAsMoved(location);
    const core = await startCore(database, createLog(settings.LOG_LEVEL));
    core.log[isNew ? 'warn' : 'info'](describeOpened(location, isNew));
    return { deps: { ...core, config, adapters: await createAdapters(core, config, settings) }, features };
  });
}

import { createAdapters } from '../adapters/index.ts';
import { claim, locate } from '../db/open.ts';
import { features } from '../features/index.ts';
import { startCore } from '../runtime/core.ts';
import { createLog } from '../runtime/log.ts';
import { realConfig } from '../runtime/real-config.ts';
import { readSettings } from '../runtime/settings.ts';
import type { ServerOptions } from './options.ts';
import { runServer } from './run-server.ts';

export async function serve(options: ServerOptions): Promise<void> {
  const settings = readSettings(process.env);
  const { url } = locate(options.data, settings.DATABASE_URL);
  await runServer(options, url, async (database, listeningUrl) => {
    const config = realConfig(settings, options.data, listeningUrl);
    await claim(database, config);
    const core = await startCore(database, createLog(settings.LOG_LEVEL));
    return { deps: { ...core, config, adapters: await createAdapters(core, config, settings) }, features };
  });
}

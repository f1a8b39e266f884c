import { createAdapters } from '../adapters/index.ts';
import { claim } from '../db/open.ts';
import { features } from '../features/index.ts';
import { startCore } from '../runtime/core.ts';
import type { Config } from '../runtime/deps.ts';
import { createLog } from '../runtime/log.ts';
import { readSettings } from '../runtime/settings.ts';
import type { ServerOptions } from './options.ts';
import { runServer } from './run-server.ts';

export async function serve(options: ServerOptions): Promise<void> {
  const settings = readSettings(process.env);
  await runServer(options, settings.DATABASE_URL, async (database, listeningUrl) => {
    const config: Config = {
      kind: 'real',
      timeZone: settings.SALON_TIME_ZONE,
      publicUrl: new URL(settings.PUBLIC_URL ?? listeningUrl).origin,
      dataDir: options.data,
      mapStyleUrl: settings.MAP_STYLE_URL ?? null,
      mapOrigins: settings.MAP_ORIGINS,
      trustedProxies: settings.TRUSTED_PROXIES,
      metricsToken: settings.METRICS_TOKEN,
    };
    await claim(database, config);
    const core = await startCore(database, createLog(settings.LOG_LEVEL));
    return { deps: { ...core, config, adapters: await createAdapters(core, config, settings) }, features };
  });
}

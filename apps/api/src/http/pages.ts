import { join } from 'node:path';
import { FREE_MAP_STYLE_URL } from '@salon/domain/chain/chain';
import type { Hono } from 'hono';
import { PACKAGE_ROOT } from '../base/package-root.ts';
import type { Deps } from '../runtime/deps.ts';
import type { HttpEnv } from './route.ts';
import { serveWebFiles } from './web-files.ts';

/** The console, the ticket's page and the customer app. Mount them last: the app answers every path that is left. */
export function mountPages(app: Hono<HttpEnv>, { config, adapters }: Deps): void {
  const images = adapters.media.bucket ? [adapters.media.bucket.origin] : [];
  // The free map is chosen in the console, while the server runs.
  const map = config.mapStyleUrl ? [config.mapStyleUrl, ...(config.mapOrigins ?? [])] : [FREE_MAP_STYLE_URL];
  const site = (base: string, name: string, outsideOrigins: string[]): void => {
    app.get(`${base}/*`, serveWebFiles({ base, folder: join(PACKAGE_ROOT, 'dist', name), outsideOrigins }));
  };
  const outside = [...images, ...map.map((url) => new URL(url).origin)];
  site('/console', 'console', outside);
  site('/t', 'console/ticket', []);
  site('', 'app', outside);
}

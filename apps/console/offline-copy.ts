import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Writes the service worker that keeps the tablets' pages and the console's scripts on the device. */
export async function writeOfflineCopy(folder: string, tabletPages: readonly string[]): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['index.html', 'assets/*'],
    // The stores' map is as large as all the rest, and of no use offline.
    globIgnores: ['assets/{StoreMap,maplibre}*'],
    dontCacheBustURLsMatching: /^assets\//,
    // A tablet never waits for a network that may be half dead.
    templatedURLs: Object.fromEntries(tabletPages.map((page) => [`${page}/`, [`${page}/index.html`]])),
    ignoreURLParametersMatching: [/./],
    // The console asks the server first, as its content policy follows the server's settings.
    directoryIndex: '',
    runtimeCaching: [
      {
        urlPattern: ({ request }) => request.mode === 'navigate',
        handler: 'NetworkOnly',
        options: { precacheFallback: { fallbackURL: 'index.html' } },
      },
    ],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  // A file that is left out, for its size say, would be missing offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';
import { APP_DIR } from './expo.mjs';

/**
 * The app's own addresses. The API, the console and every other page of the server go to the network.
 * So does a ticket's page, `/t/`, which only a phone build opens in the app.
 * @returns {RegExp}
 */
function appAddresses() {
  const routes = join(APP_DIR, 'src/app');
  const firstSegments = [...readdirSync(routes), ...readdirSync(join(routes, '(tabs)'))]
    .map((name) => name.replace(/\.tsx$/, ''))
    .filter((name) => /^[a-z]/.test(name) && name !== 't');
  return new RegExp(`^/((${[...new Set(firstSegments)].join('|')})(/[^?]*)?)?(\\?|$)`);
}

/**
 * @param {string} dist
 * @returns {Promise<void>}
 */
export async function writeServiceWorker(dist) {
  const { warnings } = await generateSW({
    swDest: join(dist, 'sw.js'),
    globDirectory: dist,
    globPatterns: ['**/*.{html,js,mjs,css,wasm,png}'],
    dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
    importScripts: ['/push-worker.js'],
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [appAddresses()],
    runtimeCaching: [
      {
        urlPattern: ({ url, sameOrigin }) => sameOrigin && url.pathname.startsWith('/coast/'),
        handler: 'StaleWhileRevalidate',
        options: { cacheName: 'coast' },
      },
    ],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  // A file that is left out, for its size say, would be missing offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

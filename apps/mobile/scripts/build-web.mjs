// The complete web app, in dist/. Arguments go to `expo export`.
import { copyFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { writeCoastlines } from './coastlines.mjs';
import { APP_DIR, expoExport, resolve } from './expo.mjs';
import { addFirstScripts } from './first-scripts.mjs';
import { writeServiceWorker } from './service-worker.mjs';

const dist = join(APP_DIR, 'dist');

expoExport(['--platform', 'web', '--output-dir', dist, ...process.argv.slice(2)], {
  // The web app always talks to the server that serves it.
  EXPO_PUBLIC_API_URL: '',
  EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1',
  EXPO_UNSTABLE_TREE_SHAKING: '1',
});

// Files that are fetched as their libraries ship them, and from our server rather than a CDN.
for (const file of [
  'zxing-wasm/reader/zxing_reader.wasm',
  'maplibre-gl/dist/maplibre-gl.mjs',
  'maplibre-gl/dist/maplibre-gl-worker.mjs',
  'maplibre-gl/dist/maplibre-gl.css',
])
  copyFileSync(resolve(file), join(dist, basename(file)));

addFirstScripts(dist);
writeCoastlines(join(dist, 'coast'));
await writeServiceWorker(dist);

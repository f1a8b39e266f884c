import { createHash } from 'node:crypto';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { readAhead } from './read-ahead.mjs';
import { splitCommon } from './split-common.mjs';

const FOLDER = '/_expo/static/js/web';
const SCRIPT_PATH = new RegExp(`${FOLDER}/[^"]+\\.js`, 'g');

/**
 * Runs in the page. Wraps Expo's script loader so that `shared` comes first, and loads `screens` at the first touch
 * or key, or 5 seconds after the start once they are on the device.
 * @param {string} shared
 * @param {string[]} screens
 * @returns {void}
 */
function loadLater(shared, screens) {
  /** @type {(path: string) => Promise<void>} */
  let load;
  Object.defineProperty(window, '__loadBundleAsync', {
    get: () => load,
    set(loadScript) {
      load = (path) => loadScript(shared).then(() => loadScript(path));
      const loadScreens = () => Promise.allSettled(screens.map(load));
      for (const type of ['pointerdown', 'keydown'])
        addEventListener(type, loadScreens, { capture: true, once: true });
      if (navigator.serviceWorker?.controller) setTimeout(loadScreens, 5000);
    },
  });
}

/**
 * The page gets one script, with the first screen and nothing else. The other screens' follow before they are opened,
 * since React holds a screen back for 300 ms if its script was missing when it first rendered.
 * @param {string} dist
 * @returns {void}
 */
export function arrangeScripts(dist) {
  /** @type {(path: string) => string} */
  const read = (path) => readFileSync(join(dist, path), 'utf8');
  /** @type {(name: string, script: string) => string} */
  function write(name, script) {
    const path = `${FOLDER}/${name}-${createHash('sha256').update(script).digest('hex').slice(0, 32)}.js`;
    writeFileSync(join(dist, path), script);
    return path;
  }

  const html = read('index.html');
  const [runtime, common, entry] = html.match(SCRIPT_PATH) ?? [];
  if (!runtime || !common?.includes('__common') || !entry)
    throw new Error("Expo's page has other scripts than expected");
  const screens = [...new Set(read(entry).match(SCRIPT_PATH))];
  const first = screens.filter((path) => /^(_layout|index)-/.test(basename(path)));
  const others = screens.filter((path) => !first.includes(path));
  const { now, later } = splitCommon(read(common), [entry, ...first].map(read));
  const start = [read(runtime), now, ...first.map(read), read(entry)].join('\n');
  for (const path of [runtime, common, entry, ...first]) rmSync(join(dist, path));

  const loader = `<script>(${loadLater})(...${JSON.stringify([write('shared', later), others])});(${readAhead})()</script>`;
  const scripts = `${loader}<script src="${write('start', start)}" defer></script>`;
  writeFileSync(
    join(dist, 'index.html'),
    html.replace(/(<script src=[^>]+><\/script>\s*)+/, () => scripts),
  );
}

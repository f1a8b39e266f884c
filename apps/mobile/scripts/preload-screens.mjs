import { readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const SCRIPT_PATH = /\/_expo\/static\/js\/web\/[^"]+\.js/g;

/** Runs in the page: at the first touch or key, fetches the other screens. */
function loadAtFirstUse(paths) {
  const used = new AbortController();
  const load = () => {
    used.abort();
    for (const src of paths) document.head.append(Object.assign(document.createElement('script'), { src }));
  };
  for (const type of ['pointerdown', 'keydown'])
    addEventListener(type, load, { capture: true, signal: used.signal });
}

/**
 * React holds a screen back for 300 ms if its script was missing when it first rendered.
 * So the first screen's scripts come with the page, and the other screens' before they are opened.
 */
export function preloadScreens(dist) {
  const page = join(dist, 'index.html');
  const html = readFileSync(page, 'utf8');
  const entry = html.match(SCRIPT_PATH).at(-1);
  const screens = [...new Set(readFileSync(join(dist, entry), 'utf8').match(SCRIPT_PATH))];
  const first = screens.filter((path) => /^(_layout|index)-/.test(basename(path)));
  const others = screens.filter((path) => !first.includes(path));
  if (first.length === 0) throw new Error(`${entry} names no layout's script`);

  const tag = (path) => `<script src="${path}" defer></script>`;
  const scripts = `${[...first, entry].map(tag).join('')}<script>(${loadAtFirstUse})(${JSON.stringify(others)})</script>`;
  writeFileSync(
    page,
    html.replace(tag(entry), () => scripts),
  );
}

import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Has the page load the scripts of the layouts and the first tab before the app starts.
 * React holds a screen back for 300 ms if its script was missing when it first rendered.
 * @param {string} dist
 * @returns {void}
 */
export function addFirstScripts(dist) {
  const page = join(dist, 'index.html');
  const html = readFileSync(page, 'utf8');
  const [entryTag, entry] = /<script src="([^"]+\/entry-\w+\.js)"/.exec(html) ?? [];
  // The entry script names each route's.
  const first =
    entry && readFileSync(join(dist, entry), 'utf8').match(/\/_expo\/[\w/]+\/(_layout|index)-\w+\.js/g);
  if (!entryTag || !first) throw new Error("Expo's page has other scripts than expected");
  const tags = [...new Set(first)].map((path) => `<script src="${path}" defer></script>`);
  writeFileSync(page, html.replace(entryTag, tags.join('') + entryTag));
}

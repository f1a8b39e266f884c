import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = '/_expo/static/js/web';

/**
 * Has the page load the scripts of the layouts and the first tab before the app starts.
 * React holds a screen back for 300 ms if its script was missing when it first rendered.
 * @param {string} dist
 * @returns {void}
 */
export function addFirstScripts(dist) {
  const page = join(dist, 'index.html');
  const html = readFileSync(page, 'utf8');
  const tags = readdirSync(join(dist, FOLDER))
    .filter((file) => /^(_layout|index)-.*\.js$/.test(file))
    .map((file) => `<script src="${FOLDER}/${file}" defer></script>`);
  const entryAt = html.indexOf(`<script src="${FOLDER}/entry-`);
  if (entryAt < 0 || tags.length === 0) throw new Error("Expo's page has other scripts than expected");
  writeFileSync(page, html.slice(0, entryAt) + tags.join('') + html.slice(entryAt));
}

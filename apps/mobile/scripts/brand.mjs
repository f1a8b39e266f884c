// Gives the phone app a chain's name, colour and logo: node apps/mobile/scripts/brand.mjs https://SERVER
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { APP_DIR } from './expo.mjs';

const [server = ''] = process.argv.slice(2);

/**
 * @param {string} path
 * @returns {Promise<Buffer>}
 */
async function read(path) {
  const response = await fetch(new URL(`/api/v1${path}`, server));
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

try {
  const { name, nameTranslations, accent, languages } = JSON.parse(String(await read('/service')));
  const files = {
    'brand.json': `${JSON.stringify({ name, nameTranslations, accent, languages }, null, 2)}\n`,
    'icon.png': await read('/chain/icons/icon-1024.png'),
    'adaptive-icon.png': await read('/chain/icons/adaptive-1024.png'),
  };
  for (const [file, content] of Object.entries(files)) writeFileSync(join(APP_DIR, 'assets', file), content);
  console.log(`The phone app is now ${name}. Commit apps/mobile/assets before you build it.`);
} catch (error) {
  console.error(`Give the address of the chain's running server, such as https://salon.example. ${error}`);
  process.exitCode = 1;
}

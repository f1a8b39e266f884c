// Bundles for iOS and Android, which fails on any import that only the web accepts, or syntax that Hermes does not.
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { APP_DIR, expoExport, resolve } from './expo.mjs';

const output = join(APP_DIR, '.expo/native');
const platforms = ['ios', 'android'];

expoExport([
  ...platforms.flatMap((platform) => ['-p', platform]),
  '--output-dir',
  output,
  // Expo would have Hermes optimise, which takes five times as long as compiling.
  '--no-bytecode',
  '--no-minify',
  ...process.argv.slice(2),
]);

// Hermes's compiler has no build for Linux on Arm.
if (process.platform === 'darwin' || process.arch === 'x64') {
  const hermes = resolve(
    `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
  );
  for (const folder of platforms.map((platform) => join(output, '_expo/static/js', platform)))
    for (const bundle of readdirSync(folder))
      execFileSync(hermes, ['-O0', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle], { cwd: folder });
}

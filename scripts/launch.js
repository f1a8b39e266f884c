// The way into every npm script. It is plain JavaScript because it runs before anything is installed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));

/**
 * Runs a program to its end, hands it our signals, and exits if it fails or we were told to stop.
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').StdioOptions} stdio
 * @returns {Promise<void>}
 */
async function run(program, args, stdio) {
  const child = spawn(program, args, { cwd: root, stdio });
  let stopping = false;
  /** @param {NodeJS.Signals} signal */
  const forward = (signal) => {
    stopping = true;
    child.kill(signal);
  };
  process.on('SIGINT', forward).on('SIGTERM', forward);
  const [code] = await once(child, 'exit');
  process.off('SIGINT', forward).off('SIGTERM', forward);
  if (code !== 0 || stopping) process.exit(code ?? 1);
}

/**
 * @param {string} lockFile
 * @returns {Record<string, {version?: string, optional?: boolean}>}
 */
function packagesIn(lockFile) {
  const path = join(root, lockFile);
  return existsSync(path) ? JSON.parse(readFileSync(path, 'utf8')).packages : {};
}

/** @returns {boolean} */
function isInstalled() {
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(
    ([path, { version, optional }]) =>
      !path.includes('node_modules/') || optional || installed[path]?.version === version,
  );
}

// Standard output is left to the command itself, so that it can be piped.
/** @type {import('node:child_process').StdioOptions} */
const TO_STDERR = ['ignore', 2, 2];

const [task = '', ...args] = process.argv.slice(2);

if (!isInstalled()) {
  console.error('Installing dependencies (about a minute, the first time only)');
  const install = existsSync(join(root, 'node_modules')) ? ['install', '--no-save'] : ['ci'];
  const flags = ['--include=dev', '--ignore-scripts', '--no-audit', '--no-fund', '--loglevel=error'];
  const progress = setInterval(
    () => console.error(`Still installing (${Math.round(process.uptime())} s)`),
    10_000,
  );
  await run('npm', [...install, ...flags], TO_STDERR);
  clearInterval(progress);
}

if (task === 'salon') {
  const servesPages = args[0] === 'demo' || args[0] === 'serve';
  const build = ['--import', 'tsx', 'scripts/build.ts', ...(servesPages ? [] : ['server'])];
  await run(process.execPath, build, TO_STDERR);
  // The server takes over this process, so signals and the exit code need no relay.
  const program = join(root, 'dist/server/salon.js');
  process.argv = [process.execPath, program, ...args];
  await import(pathToFileURL(program).href);
} else {
  await run(process.execPath, ['--import', 'tsx', task, ...args], 'inherit');
}

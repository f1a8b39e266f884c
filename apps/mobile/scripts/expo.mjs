import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const APP_DIR = fileURLToPath(new URL('..', import.meta.url));
export const resolve = createRequire(import.meta.url).resolve;

/**
 * Runs `expo export`, with no call to Expo's servers.
 * @param {string[]} args
 * @param {NodeJS.ProcessEnv} env
 * @returns {void}
 */
export function expoExport(args, env = {}) {
  // Babel's trees die young, and room for them saves a twelfth of the time.
  execFileSync(process.execPath, ['--max-semi-space-size=128', resolve('expo/bin/cli'), 'export', ...args], {
    cwd: APP_DIR,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
  });
}

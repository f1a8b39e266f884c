// Bundles for iOS and Android, which fails on any import that only the web accepts.
import { expoExport } from './expo.mjs';

// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
expoExport([
  '-p',
  'ios',
  '-p',
  'android',
  '--output-dir',
  '.expo/native',
  ...bytecode,
  ...process.argv.slice(2),
]);

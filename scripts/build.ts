import { build, isTarget, TARGET_NAMES } from './build/targets.ts';
import { exitOnSignals } from './run-command.ts';

exitOnSignals();
const names = process.argv.slice(2);
try {
  if (!names.every(isTarget)) throw new Error(`What can be built: ${TARGET_NAMES.join(', ')}`);
  await build(names.length > 0 ? names : TARGET_NAMES);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}

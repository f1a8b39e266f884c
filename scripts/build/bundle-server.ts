import { build } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };
import { ROOT } from '../paths.ts';

/**
 * An installed package gets only the root's dependencies. Those are the ones that carry binaries or load
 * files of their own, and everything else goes into the bundle.
 */
export async function bundleServer(folder: string): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: {
      salon: 'apps/api/src/cli/main.ts',
      // Browser tests load it by this name.
      demo: 'apps/api/src/cli/demo.ts',
      'embedded-thread': 'apps/api/src/db/embedded-thread.ts',
      'sample-thread': 'apps/api/src/features/imports/sample-thread.ts',
      'workbook-thread': 'apps/api/src/features/imports/workbook-thread.ts',
    },
    outdir: folder,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    charset: 'utf8',
    external: Object.keys(manifest.dependencies),
    // Bundled CommonJS packages still require Node's own modules.
    banner: {
      js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
    },
    logLevel: 'error',
  });
}

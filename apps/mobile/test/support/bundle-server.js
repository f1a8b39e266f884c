// Jest's global set-up. One bundle loads in each test file far sooner than the server's source would.
const { join } = require('node:path');
const { build } = require('esbuild');
const manifest = require('../../../../package.json');

module.exports = () =>
  build({
    entryPoints: [join(__dirname, 'server-thread.ts')],
    outdir: join(__dirname, '../../../../.tools/native-server'),
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    external: [...Object.keys(manifest.dependencies), 'synckit', 'vitest'],
    banner: {
      js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
    },
    logLevel: 'error',
  });

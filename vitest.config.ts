import { defineConfig } from 'vitest/config';
import { PROGRAM } from './scripts/paths.ts';

// Loading the server anew for each file would take a third of the run. So no test here can mock a module.
const api = {
  include: ['apps/api/src/**/*.test.ts'],
  isolate: false,
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'rules',
          include: ['packages/*/src/**/*.test.ts', 'apps/console/src/**/*.test.ts'],
          isolate: false,
          unstubGlobals: true,
          testTimeout: 30_000,
        },
      },
      {
        test: {
          ...api,
          name: 'pglite',
          // Races and several processes need a real server.
          exclude: ['**/*.postgres.test.ts'],
          globalSetup: 'apps/api/src/testing/pglite-template.ts',
          setupFiles: 'apps/api/src/testing/keep-pglite-compiled.ts',
        },
      },
      {
        test: {
          ...api,
          name: 'postgres',
          globalSetup: 'apps/api/src/testing/postgres-template.ts',
        },
      },
      {
        test: {
          name: 'webkit',
          include: ['e2e/webkit/*.test.ts'],
          server: { deps: { external: [/\/dist\//] } },
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
      {
        test: {
          // The built program and the packed package, as separate processes.
          name: 'system',
          include: ['system/**/*.test.ts'],
          env: { SALON_PROGRAM: PROGRAM },
          isolate: false,
          unstubEnvs: true,
          setupFiles: 'apps/api/src/testing/keep-pglite-compiled.ts',
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});

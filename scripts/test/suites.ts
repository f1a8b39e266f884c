import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { TARGET_NAMES, type TargetName } from '../build/targets.ts';
import { PROGRAM, ROOT, TOOLS } from '../paths.ts';
import type { ProgramName } from '../programs.ts';

export const REPORTS = join(TOOLS, 'reports');

export interface Suite {
  name: string;
  commands: string[][];
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** It does not run without these. */
  needs?: ProgramName[];
  /** It skips some tests without these. */
  uses?: ProgramName[];
  /** It only takes longer without these. */
  prefers?: ProgramName[];
  builds?: readonly TargetName[];
  /** It has no tests for a filter to choose among. */
  unfiltered?: true;
  /** It has no time limits, so it can run at the lowest priority, whenever the others leave a core idle. */
  patient?: true;
}

/** Where a suite's runner writes its counts. A suite that writes none counts each command as one check. */
export function reportOf(name: string): string {
  return join(REPORTS, `${name}.json`);
}

/** Suites already run side by side, so each takes a part of the machine. */
const WORKERS = Math.min(4, Math.max(1, availableParallelism() >> 1));
const MOBILE = join(ROOT, 'apps/mobile');

function vitest(name: string, more: Partial<Suite> = {}): Suite {
  const reporters = ['--reporter=default', '--reporter=json', `--outputFile.json=${reportOf(name)}`];
  return {
    name,
    commands: [['npx', 'vitest', 'run', `--project=${name}`, `--maxWorkers=${WORKERS}`, ...reporters]],
    ...more,
  };
}

/** For tests that start `salon`: the bundle starts in a fraction of the source's time. */
const ON_BUILT_PROGRAM: Partial<Suite> = { builds: ['server'], env: { SALON_PROGRAM: PROGRAM } };

/** Those that often wait run beside the browser, which can use two cores. Then longest first, to finish together. */
export const SUITES: Suite[] = [
  {
    name: 'browser',
    commands: [['npx', 'playwright', 'test', `--workers=${Math.max(2, WORKERS)}`, '--reporter=list,json']],
    env: { PLAYWRIGHT_JSON_OUTPUT_NAME: reportOf('browser') },
    needs: ['Chromium', 'Japanese fonts', 'PostgreSQL'],
    prefers: ['Headless shell'],
    builds: TARGET_NAMES,
  },
  vitest('postgres', { ...ON_BUILT_PROGRAM, needs: ['PostgreSQL'], uses: ['SeaweedFS'] }),
  vitest('system', { needs: ['PostgreSQL'], builds: TARGET_NAMES }),
  vitest('pglite', ON_BUILT_PROGRAM),
  {
    name: 'native',
    commands: [['npx', 'jest', `--maxWorkers=${WORKERS}`, '--json', `--outputFile=${reportOf('native')}`]],
    cwd: MOBILE,
    needs: ['PostgreSQL'],
  },
  {
    name: 'exports',
    commands: [['npm', 'run', 'export:native', '--', '--max-workers', String(WORKERS)]],
    cwd: MOBILE,
    unfiltered: true,
    patient: true,
  },
  vitest('webkit', { needs: ['WebKit', 'PostgreSQL'], builds: TARGET_NAMES }),
  vitest('rules'),
  {
    name: 'types',
    commands: ['.', 'apps/mobile', 'apps/console', 'tsconfig.tools.json'].map((path) => [
      'npx',
      'tsc',
      '-p',
      path,
    ]),
    unfiltered: true,
    patient: true,
  },
  { name: 'lint', commands: [['npx', 'biome', 'check', '.']], unfiltered: true, patient: true },
];

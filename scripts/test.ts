import { mkdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { delimiter, dirname } from 'node:path';
import { build, type TargetName } from './build/targets.ts';
import { findProgram } from './find-program.ts';
import { startPostgres } from './local-postgres.ts';
import { type ProgramName, provide } from './programs.ts';
import { exitOnSignals } from './run-command.ts';
import { runSuite, type SuiteResult } from './test/run-suite.ts';
import { REPORTS, SUITES, type Suite } from './test/suites.ts';

// npm test [-- SUITE... [FILTER...]]: whatever is not a suite's name goes on to the suites' runners.
const args = process.argv.slice(2);
const named = SUITES.filter((suite) => args.includes(suite.name));
const filters = args.filter((arg) => !named.some((suite) => suite.name === arg));
if (named.length === 0 && filters.length > 0) {
  console.error(`Name a suite first: ${SUITES.map((suite) => suite.name).join(', ')}`);
  process.exit(2);
}
const chosen = named.length > 0 ? named : SUITES;
const startedAt = Date.now();
exitOnSignals();
mkdirSync(REPORTS, { recursive: true });

const programsOf = (suite: Suite): ProgramName[] => [...(suite.needs ?? []), ...(suite.uses ?? [])];
const wanted = new Set(chosen.flatMap(programsOf));
const missing = new Map<ProgramName, string>();
for (const name of wanted) {
  const advice = await provide(name);
  if (advice) missing.set(name, advice);
}
for (const name of chosen.flatMap((suite) => suite.prefers ?? [])) await provide(name);

const programFolders = ['initdb', 'weed'].flatMap((name) => findProgram(name) ?? []).map(dirname);
const env: NodeJS.ProcessEnv = {
  PATH: [process.env.PATH, ...programFolders].join(delimiter),
  NO_COLOR: '1',
  // A test's server is too short-lived to repay optimising most of the embedded database.
  SALON_NODE_FLAGS: '--wasm-tiering-budget=1000000000',
};
if (wanted.has('PostgreSQL') && !missing.has('PostgreSQL') && !process.env.TEST_DATABASE_URL)
  // Tests of durability start a server of their own.
  env.TEST_DATABASE_URL = (
    await startPostgres({
      fsync: 'off',
      full_page_writes: 'off',
      autovacuum: 'off',
      wal_level: 'minimal',
      max_wal_senders: '0',
    })
  ).url;

const builds = new Map<TargetName, Promise<void>>();

function buildOnce(name: TargetName): Promise<void> {
  const building = builds.get(name) ?? build([name]);
  builds.set(name, building);
  return building;
}

async function buildAndRun(suite: Suite): Promise<SuiteResult> {
  try {
    await Promise.all((suite.builds ?? []).map(buildOnce));
    console.log(`Running ${suite.name}`);
    return await runSuite(suite, env, filters);
  } catch (error) {
    return { name: suite.name, passed: 0, failed: 1, seconds: 0, output: String(error) };
  }
}

function describe({ name, passed, failed, seconds }: SuiteResult): string {
  const verdict = failed > 0 ? `FAILED ${failed} of ${passed + failed}` : `ok, ${passed} checks`;
  return `${name.padEnd(9)}${`${Math.round(seconds)} s`.padStart(6)}  ${verdict}`;
}

const results: SuiteResult[] = [];

async function runAll(waiting: Suite[], atOnce: number): Promise<void> {
  await Promise.all(
    Array.from({ length: atOnce }, async () => {
      for (let suite = waiting.shift(); suite; suite = waiting.shift()) {
        const result = await buildAndRun(suite);
        results.push(result);
        if (result.failed > 0) console.log(result.output);
        console.log(describe(result));
      }
    }),
  );
}

const runnable = chosen.filter((suite) => !suite.needs?.some((name) => missing.has(name)));
const patient = runnable.filter((suite) => suite.patient);
const timed = runnable.filter((suite) => !suite.patient);
// More suites at once than cores would slow one another by more than they fill each other's waits.
await Promise.all([runAll(timed, Math.min(4, availableParallelism())), runAll(patient, 1)]);

console.log(`\n${results.map(describe).join('\n')}`);
for (const [name, advice] of missing) {
  const suites = chosen.filter((suite) => programsOf(suite).includes(name)).map((suite) => suite.name);
  console.log(`NOT RUN, or not whole: ${suites.join(', ')}. ${advice}`);
}
const passed = results.reduce((sum, result) => sum + result.passed, 0);
const failed = results.reduce(
  (sum, result) => sum + result.failed,
  process.env.CI === 'true' ? missing.size : 0,
);
console.log(`${Math.round((Date.now() - startedAt) / 1000)} s in all. Full output is in .tools/reports.\n`);
console.log(`${passed} passed, ${failed} failed`);
process.exit(failed > 0 ? 1 : 0);

import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { tryCommand } from '../run-command.ts';
import { REPORTS, reportOf, type Suite } from './suites.ts';

export interface Counts {
  passed: number;
  failed: number;
}

export interface SuiteResult extends Counts {
  name: string;
  seconds: number;
  output: string;
}

/** Jest and Vitest share one report format; Playwright's has `stats`. */
function readCounts(path: string): Counts {
  const { stats, numPassedTests, numFailedTests } = JSON.parse(readFileSync(path, 'utf8'));
  return stats
    ? { passed: stats.expected, failed: stats.unexpected + stats.flaky }
    : { passed: numPassedTests, failed: numFailedTests };
}

export async function runSuite(
  suite: Suite,
  env: NodeJS.ProcessEnv,
  filters: string[],
): Promise<SuiteResult> {
  const report = reportOf(suite.name);
  rmSync(report, { force: true });
  const startedAt = Date.now();
  const commands = { passed: 0, failed: 0 };
  let output = '';
  for (const command of suite.commands) {
    const priority = suite.patient ? ['nice', '-n', '19'] : [];
    const result = await tryCommand([...priority, ...command, ...(suite.unfiltered ? [] : filters)], {
      cwd: suite.cwd,
      env: { ...env, ...suite.env },
    });
    commands[result.ok ? 'passed' : 'failed']++;
    output += result.output;
  }
  writeFileSync(join(REPORTS, `${suite.name}.log`), output);
  const tests = existsSync(report) ? readCounts(report) : commands;
  return {
    name: suite.name,
    passed: tests.passed,
    // A runner can fail with no failed test, as when a file does not load.
    failed: Math.max(tests.failed, commands.failed),
    seconds: (Date.now() - startedAt) / 1000,
    output,
  };
}

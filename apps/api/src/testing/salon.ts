import { afterAll } from 'vitest';
import type { Adapters } from '../adapters/index.ts';
import type { Config } from '../base/config.ts';
import type { CoreDeps } from '../db/core.ts';
import { startCore } from '../db/core.ts';
import { connect, type DatabaseLocation } from '../db/open.ts';
import { demoAdapters } from '../demo/adapters.ts';
import type { DemoClock } from '../demo/clock.ts';
import { DEMO_TIME_ZONE, demoFeatures } from '../demo/demo.ts';
import { demoParts } from '../demo/parts.ts';
import type { Feature } from '../http/feature.ts';
import { openPort } from '../http/port.ts';
import { startServer } from '../http/server.ts';
import { runJob } from '../jobs/job.ts';
import type { Deps } from '../runtime/deps.ts';
import { createLog } from '../runtime/log.ts';
import { type TestLocation, testLocation } from './location.ts';
import { type Api, apiAt } from './request.ts';

/** It stands still until it is moved. Only move it forward: caches expire by it. */
export interface TestClock extends DemoClock {
  set(instant: string | number): void;
  advance(ms: number): void;
}

export interface SalonOptions {
  now?: string;
  config?: Partial<Config>;
  /** In place of the demo's, which send mail and pushes to its inbox. */
  adapters?(core: CoreDeps, config: Config): Partial<Adapters> | Promise<Partial<Adapters>>;
  features?: readonly Feature[];
  /** A second server on the same Postgres database and clock, with caches of its own. */
  beside?: TestSalon;
  /** A migrated database, for a test that Vitest does not run. */
  location?: TestLocation;
}

export interface TestSalon extends Api {
  deps: Deps;
  clock: TestClock;
  location: DatabaseLocation;
  logLines: string[];
  /** No scheduler runs: a job runs when a test says so. */
  runJob(name: string): Promise<void>;
  stop(): Promise<void>;
}

function testClock(start: string): TestClock {
  let nowMs = Date.parse(start);
  const set = (instant: string | number): void => {
    nowMs = new Date(instant).getTime();
  };
  return {
    now: () => nowMs,
    set,
    advance: (ms) => set(nowMs + ms),
    advanceTo: async (atMs) => set(Math.max(nowMs, atMs)),
  };
}

/** The whole server in this process, over real HTTP and a database of its own. It starts on a Tuesday at 11:00. */
export async function startSalon(options: SalonOptions = {}): Promise<TestSalon> {
  const location = options.beside
    ? { ...options.beside.location, remove: async () => {} }
    : (options.location ?? (await testLocation()));
  const clock = options.beside?.clock ?? testClock(options.now ?? '2027-01-05T11:00:00+09:00');
  const logLines: string[] = [];
  const log = createLog('info', {
    write(line) {
      logLines.push(line);
      if (line.startsWith('{"level":50')) console.error(line);
    },
  });
  const port = await openPort({ host: '127.0.0.1', port: 0 });
  const core = await startCore(await connect(location), log, clock);
  const config: Config = {
    kind: 'demo',
    timeZone: DEMO_TIME_ZONE,
    publicUrl: port.url,
    dataDir: location.dataDir,
    mapStyleUrl: null,
    ...options.config,
  };
  const adapters = { ...(await demoAdapters(core, config)), ...(await options.adapters?.(core, config)) };
  const deps = { ...core, config, adapters };
  const features = [
    ...demoFeatures(
      clock,
      demoParts.filter((part) => part.evenWhenEmpty),
    ),
    ...(options.features ?? []),
  ];
  const stopServer = await startServer(deps, features, port);

  return {
    ...apiAt(port.url),
    deps,
    clock,
    location,
    logLines,
    async runJob(name): Promise<void> {
      const job = features
        .flatMap((feature) => feature.jobs ?? [])
        .find((candidate) => candidate.name === name);
      if (!job) throw new Error(`There is no job named ${name}`);
      await runJob(deps, job);
    },
    async stop(): Promise<void> {
      await stopServer();
      await core.database.close();
      await location.remove();
    },
  };
}

/** For the top of a test file: `const salon = await salonForFile()`. */
export async function salonForFile(options?: SalonOptions): Promise<TestSalon> {
  const salon = await startSalon(options);
  afterAll(salon.stop);
  return salon;
}

import { Counter, collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { perServer } from './deps.ts';

export interface Metrics {
  registry: Registry;
  requests: Histogram<'method' | 'route' | 'status'>;
  jobRuns: Counter<'name' | 'outcome'>;
  faults: Gauge<'kind'>;
  /** A plain number, as it is raised on the fastest path. */
  cachedReads: number;
}

export const metricsOf = perServer((): Metrics => {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry, eventLoopMonitoringPrecision: 50 });
  new Counter({
    name: 'salon_cached_reads_total',
    help: 'Public reads answered from memory. These are not logged or timed',
    registers,
    collect(): void {
      this.inc(metrics.cachedReads);
      metrics.cachedReads = 0;
    },
  });
  const metrics: Metrics = {
    registry,
    cachedReads: 0,
    requests: new Histogram({
      name: 'salon_request_duration_seconds',
      help: 'Time to answer every other request',
      labelNames: ['method', 'route', 'status'],
      buckets: [0.005, 0.025, 0.1, 0.5, 2, 8],
      registers,
    }),
    faults: new Gauge({
      name: 'salon_faults',
      help: 'What needs a person: overdue and failing jobs, a database that is down or read-only, a leap of the clock',
      labelNames: ['kind'],
      registers,
    }),
    jobRuns: new Counter({
      name: 'salon_job_runs_total',
      help: 'Runs of each periodic job in this process',
      labelNames: ['name', 'outcome'],
      registers,
    }),
  };
  return metrics;
});

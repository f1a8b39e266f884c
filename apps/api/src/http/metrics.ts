import { Counter, collectDefaultMetrics, Histogram, Registry } from 'prom-client';
import { perServer } from '../runtime/deps.ts';

export interface Metrics {
  registry: Registry;
  requests: Histogram<'method' | 'route' | 'status'>;
  jobRuns: Counter<'name' | 'outcome'>;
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
    jobRuns: new Counter({
      name: 'salon_job_runs_total',
      help: 'Runs of each periodic job in this process',
      labelNames: ['name', 'outcome'],
      registers,
    }),
  };
  return metrics;
});

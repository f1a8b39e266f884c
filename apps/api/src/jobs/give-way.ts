import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

const PROBE_MS = 2;
const BUSY_SHARE = 0.5;
/** Long enough that under one request in a hundred waits behind a step. */
const MAX_REST_PER_WORK = 20;

/**
 * For a job between steps that block the event loop, as the embedded database's statements do. It rests for as long
 * as requests keep the loop busy, within a bound, and on a quiet server hardly at all.
 */
export async function giveWay(stepMs: number): Promise<void> {
  const deadline = performance.now() + stepMs * MAX_REST_PER_WORK;
  let busy = true;
  while (busy && performance.now() < deadline) {
    const before = performance.eventLoopUtilization();
    await sleep(PROBE_MS);
    busy = performance.eventLoopUtilization(before).utilization > BUSY_SHARE;
  }
}

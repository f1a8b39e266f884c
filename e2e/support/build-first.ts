import { build, isTarget, TARGET_NAMES } from '../../scripts/build/targets.ts';

/** `E2E_BUILD=server,console` leaves the other targets as they are. */
export default async function buildFirst(): Promise<void> {
  await build(process.env.E2E_BUILD?.split(',').filter(isTarget) ?? TARGET_NAMES);
  process.env.E2E_STARTED_MS = String(Date.now());
}

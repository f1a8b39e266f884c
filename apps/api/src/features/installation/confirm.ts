import { iso } from '@salon/domain/time/dates';
import type { CoreDeps } from '../../db/core.ts';
import { installation } from '../../db/schema.ts';
import { readClock, saveClock } from '../../jobs/clock-watch.ts';
import { type AuditActor, audit } from '../audit/audit.ts';

/** Whether there was a leap to confirm. */
export function trustClock({ database, clock }: CoreDeps, actor: AuditActor): Promise<boolean> {
  return database.transaction(async (tx) => {
    const machineMs = Date.now();
    const { trustedAt, leapAt } = await readClock(tx, machineMs);
    if (leapAt === null) return false;
    await saveClock(tx, { trustedAt: machineMs, leapAt: null });
    const change = { before: { time: iso(trustedAt) }, after: { time: iso(machineMs) } };
    await audit(tx, { actor, action: 'clock.confirm', subject: 'server', ...change, nowMs: clock.now() });
    return true;
  });
}

export function changeTimeZone(
  { database, clock }: CoreDeps,
  from: string | null,
  to: string,
): Promise<void> {
  return database.transaction(async (tx) => {
    await tx.update(installation).set({ timeZone: to });
    const change = { before: { timeZone: from }, after: { timeZone: to } };
    await audit(tx, {
      actor: 'command line',
      action: 'time_zone.confirm',
      subject: to,
      ...change,
      nowMs: clock.now(),
    });
  });
}

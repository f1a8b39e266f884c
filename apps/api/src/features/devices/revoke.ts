import { Refusal } from '@salon/contract/errors';
import { liveCount } from '@salon/domain/line/store-line';
import { and, eq } from 'drizzle-orm';
import type { Operator } from '../../runtime/actors.ts';
import { audit } from '../audit/audit.ts';
import { changeLine, type Writing } from '../line/change-line.ts';
import { lockLine } from '../line/load-line.ts';
import { stores } from '../stores/schema.ts';
import { setLiveWait } from '../waits/set-live-wait.ts';
import { isIssuing } from './pairing.ts';
import { devices } from './schema.ts';

export async function revoke(
  writing: Writing,
  actor: Operator,
  storeCode: string,
  id: string,
): Promise<void> {
  const { deps, tx, announce } = writing;
  const nowMs = deps.clock.now();
  // Holding the line makes the list of what remains final.
  const { store, contactAtMs } = await lockLine(tx, storeCode, nowMs);
  const atStore = eq(devices.storeId, store.id);
  const [device] = await tx
    .delete(devices)
    .where(and(atStore, eq(devices.id, id)))
    .returning({ name: devices.name, kind: devices.kind });
  if (!device) throw new Refusal('not_found', 'This store has no such device');
  const change = { subject: storeCode, storeCodes: [storeCode], before: device, after: null };
  await audit(tx, { actor, action: 'device.revoke', ...change, nowMs });

  const remaining = await tx.select({ kind: devices.kind }).from(devices).where(atStore);
  const hasCounter = remaining.some(({ kind }) => kind === 'counter');
  const line = await changeLine(writing, storeCode, (current) => ({
    ...current,
    series: current.series.map((holder) => (holder === id ? null : holder)),
    issuing: remaining.some(isIssuing),
    ...(!hasCounter && { contactAtMs: null, paused: false }),
  }));
  if (!hasCounter && contactAtMs !== null)
    await setLiveWait(tx, announce, {
      storeId: store.id,
      storeCode,
      waiting: liveCount(line, nowMs),
      atMs: contactAtMs,
    });
}

/** For when an operator is removed. Returns how many there were. */
export async function revokeDevicesPairedBy(
  writing: Writing,
  actor: Operator,
  email: string,
): Promise<number> {
  const paired = await writing.tx
    .select({ id: devices.id, code: stores.code })
    .from(devices)
    .innerJoin(stores, eq(stores.id, devices.storeId))
    .where(eq(devices.pairedBy, email))
    .orderBy(stores.code);
  for (const { id, code } of paired) await revoke(writing, actor, code, id);
  return paired.length;
}

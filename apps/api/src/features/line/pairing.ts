import { randomUUID } from 'node:crypto';
import type { DeviceKind } from '@salon/contract/endpoint';
import { Refusal } from '@salon/contract/errors';
import { liveCount, MAX_STYLISTS } from '@salon/domain/line/line';
import { NO_EXPERIENCE } from '@salon/domain/line/wait-estimate';
import { and, eq } from 'drizzle-orm';
import { transact } from '../../db/transact.ts';
import type { Operator } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { audit } from '../audit/audit.ts';
import { requireActiveStore } from '../stores/find-store.ts';
import { setLiveWait } from '../waits/set-live-wait.ts';
import { changeLine, type Writing } from './change-line.ts';
import { hashDeviceKey, newDeviceKey } from './device-keys.ts';
import { devices, lines } from './schema.ts';

/** Until a counter says otherwise, at a store that lists no seats. */
const USUAL_STYLISTS = 2;
const MAX_DEVICES_A_STORE = 100;

export interface NewDevice {
  name: string;
  kind: DeviceKind;
}

/** The page that a tablet opens to become this device. */
export function deviceUrl({ config }: Deps, kind: DeviceKind, key: string): string {
  return `${config.publicUrl}/console/${kind}/#${key}`;
}

/** Returns the device's id. Pairing a counter counts as contact from it. */
export async function addDevice(
  writing: Writing,
  storeCode: string,
  device: NewDevice,
  key: string,
): Promise<string> {
  const { deps, tx } = writing;
  const { id: storeId, seats } = await requireActiveStore(tx, storeCode);
  if ((await tx.$count(devices, eq(devices.storeId, storeId))) >= MAX_DEVICES_A_STORE)
    throw new Refusal('conflict', `A store has at most ${MAX_DEVICES_A_STORE} devices. Revoke one first`);
  const stylists = Math.min(seats || USUAL_STYLISTS, MAX_STYLISTS);
  await tx.insert(lines).values({ storeId, stylists, experience: NO_EXPERIENCE }).onConflictDoNothing();
  if (device.kind === 'counter')
    await changeLine(writing, storeCode, (line, nowMs) => ({ ...line, contactAtMs: nowMs }));
  const id = randomUUID();
  await tx
    .insert(devices)
    .values({ ...device, id, storeId, keyHash: hashDeviceKey(key), pairedAt: deps.clock.now() });
  return id;
}

export function pair(
  deps: Deps,
  actor: Operator,
  storeCode: string,
  device: NewDevice,
): Promise<{ id: string; deviceKey: string; url: string }> {
  return transact(deps, async (tx, announce) => {
    const deviceKey = newDeviceKey();
    const id = await addDevice({ deps, tx, announce }, storeCode, device, deviceKey);
    await audit(tx, {
      actor,
      action: 'device.pair',
      subject: storeCode,
      details: { ...device },
      nowMs: deps.clock.now(),
    });
    return { id, deviceKey, url: deviceUrl(deps, device.kind, deviceKey) };
  });
}

export function revoke(deps: Deps, actor: Operator, storeCode: string, id: string): Promise<void> {
  return transact(deps, async (tx, announce) => {
    const writing = { deps, tx, announce };
    // Holding the line makes the count of counters below final.
    const line = await changeLine(writing, storeCode, (unchanged) => unchanged);
    const atStore = eq(devices.storeId, line.store.id);
    const [device] = await tx
      .delete(devices)
      .where(and(atStore, eq(devices.id, id)))
      .returning({ name: devices.name, kind: devices.kind });
    if (!device) throw new Refusal('not_found', 'This store has no such device');
    await audit(tx, {
      actor,
      action: 'device.revoke',
      subject: storeCode,
      details: device,
      nowMs: deps.clock.now(),
    });

    if (
      line.contactAtMs === null ||
      (await tx.$count(devices, and(atStore, eq(devices.kind, 'counter')))) > 0
    )
      return;
    await changeLine(writing, storeCode, (current) => ({ ...current, contactAtMs: null, paused: false }));
    await setLiveWait(tx, announce, {
      storeId: line.store.id,
      waiting: liveCount(line),
      atMs: line.contactAtMs,
    });
  });
}

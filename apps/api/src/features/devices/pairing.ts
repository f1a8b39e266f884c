import { randomUUID } from 'node:crypto';
import { ISSUING_KINDS } from '@salon/contract/devices';
import type { DeviceKind } from '@salon/contract/endpoint';
import { Refusal } from '@salon/contract/errors';
import { MAX_SERIES } from '@salon/domain/line/numbers';
import { eq } from 'drizzle-orm';
import { sha256 } from '../../base/sha256.ts';
import { idempotent } from '../../db/idempotent.ts';
import type { Operator } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { audit } from '../audit/audit.ts';
import { changeLine, type Writing, write } from '../line/change-line.ts';
import { requireActiveStore } from '../stores/find-store.ts';
import { deviceKeyFrom, hashDeviceKey, newSecret } from './device-keys.ts';
import { devices } from './schema.ts';

/** So that every counter can have a series of numbers. */
const MAX_DEVICES_A_STORE = MAX_SERIES;

export interface NewDevice {
  name: string;
  kind: DeviceKind;
  pairedBy?: string;
}

export function isIssuing(device: { kind: DeviceKind }): boolean {
  return ISSUING_KINDS.some((kind) => kind === device.kind);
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
  const { id: storeId } = await requireActiveStore(tx, storeCode);
  const atStore = eq(devices.storeId, storeId);
  await changeLine(writing, storeCode, (line, nowMs) => ({
    ...line,
    issuing: line.issuing || isIssuing(device),
    contactAtMs: device.kind === 'counter' ? nowMs : line.contactAtMs,
  }));
  if ((await tx.$count(devices, atStore)) >= MAX_DEVICES_A_STORE)
    throw new Refusal('conflict', `A store has at most ${MAX_DEVICES_A_STORE} devices. Revoke one first`);
  const id = randomUUID();
  await tx
    .insert(devices)
    .values({ ...device, id, storeId, keyHash: hashDeviceKey(key), pairedAt: deps.clock.now() });
  return id;
}

/**
 * A repeat must get the same key, yet no key may be stored. So the key is made from a stored secret and the
 * `Idempotency-Key`, of which only a hash is kept.
 */
export function pair(
  deps: Deps,
  actor: Operator,
  storeCode: string,
  device: NewDevice,
  idempotencyKey: string | undefined,
): Promise<{ id: string; deviceKey: string; url: string }> {
  const nowMs = deps.clock.now();
  const held = idempotencyKey ?? newSecret();
  const key = idempotencyKey && sha256(idempotencyKey);
  return write(deps, storeCode, async (writing) => {
    const { tx } = writing;
    const attempt = { key, caller: actor, request: ['pair', storeCode, device], nowMs };
    const { id, kept } = await idempotent(tx, attempt, async () => {
      const kept = newSecret();
      const paired = { ...device, pairedBy: actor.email };
      const id = await addDevice(writing, storeCode, paired, deviceKeyFrom(kept, held));
      const change = { subject: storeCode, storeCodes: [storeCode], before: null, after: device };
      await audit(tx, { actor, action: 'device.pair', ...change, nowMs });
      return { id, kept };
    });
    const deviceKey = deviceKeyFrom(kept, held);
    return { id, deviceKey, url: deviceUrl(deps, device.kind, deviceKey) };
  });
}

import { createHmac, randomBytes } from 'node:crypto';
import { Refusal } from '@salon/contract/errors';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { eq } from 'drizzle-orm';
import { sha256 } from '../../base/sha256.ts';
import { builtOnce } from '../../db/typed-statements.ts';
import { DEVICE_KEY_PREFIX, type Device } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { stores } from '../stores/schema.ts';
import { devices } from './schema.ts';

export function newSecret(): string {
  return randomBytes(24).toString('base64url');
}

/** A key that can be made again from both of its secrets, and from neither alone. */
export function deviceKeyFrom(kept: string, held: string = newSecret()): string {
  return DEVICE_KEY_PREFIX + createHmac('sha256', kept).update(held).digest('base64url').slice(0, 32);
}

/** Only this is stored. A key is random enough to need no salt or slow hash. */
export function hashDeviceKey(key: string): string {
  return sha256(key);
}

const byKeyHash = builtOnce((db, { keyHash }: { keyHash: string }) =>
  db
    .select({
      deviceId: devices.id,
      name: devices.name,
      kind: devices.kind,
      storeId: stores.id,
      storeCode: stores.code,
      seenAt: devices.seenAt,
    })
    .from(devices)
    .innerJoin(stores, eq(stores.id, devices.storeId))
    .where(eq(devices.keyHash, keyHash)),
);

export async function authenticateDevice({ db, clock }: Deps, key: string): Promise<Device> {
  const [found] = await byKeyHash(db, { keyHash: hashDeviceKey(key) });
  if (!found) throw new Refusal('unauthenticated', 'This is not the key of a paired device');
  const { seenAt, ...device } = found;
  const nowMs = clock.now();
  if (Math.abs(nowMs - (seenAt ?? 0)) > MINUTE_MS)
    await db.update(devices).set({ seenAt: nowMs }).where(eq(devices.id, device.deviceId));
  return device;
}

import { randomBytes } from 'node:crypto';
import { Refusal } from '@salon/contract/errors';
import { iso } from '@salon/domain/time/dates';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { sql } from 'drizzle-orm';
import { prepared } from '../../db/raw.ts';
import { DEVICE_KEY_PREFIX, type Device } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { sha256 } from '../../runtime/sha256.ts';

export function newDeviceKey(): string {
  return DEVICE_KEY_PREFIX + randomBytes(24).toString('base64url');
}

/** Only this is stored. A key is random enough to need no salt or slow hash. */
export function hashDeviceKey(key: string): string {
  return sha256(key);
}

const value = sql.placeholder;

const findAndNote = prepared<{ keyHash: string; now: string; recently: string }, Device>(sql`
  with seen as (
    update devices set seen_at = ${value('now')}
    where key_hash = ${value('keyHash')} and (seen_at is null or seen_at < ${value('recently')}))
  select d.id as "deviceId", d.name, d.kind, s.id as "storeId", s.code as "storeCode"
  from devices d join stores s on s.id = d.store_id where d.key_hash = ${value('keyHash')}`);

export async function authenticateDevice({ db, clock }: Deps, key: string): Promise<Device> {
  const nowMs = clock.now();
  const [device] = await findAndNote(db, {
    keyHash: hashDeviceKey(key),
    now: iso(nowMs),
    recently: iso(nowMs - MINUTE_MS),
  });
  if (!device) throw new Refusal('unauthenticated', 'This is not the key of a paired device');
  return device;
}

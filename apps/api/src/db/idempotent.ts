import { Refusal } from '@salon/contract/errors';
import { iso } from '@salon/domain/time/dates';
import { sql } from 'drizzle-orm';
import { sha256 } from '../base/sha256.ts';
import type { Tx } from './database.ts';
import { prepared } from './raw.ts';

export interface Attempt {
  /** The `Idempotency-Key`. With none, the work simply runs. */
  key: string | undefined;
  /** Keys are private to their caller. A customer's go when the account does. */
  caller: { userId: string } | { deviceId: string } | { email: string };
  /** What was asked, route included: a key may not be used again for something else. */
  request: unknown;
  nowMs: number;
}

interface Identity {
  callerId: string;
  key: string;
}

const value = sql.placeholder;
const thisKey = sql`caller_id = ${value('callerId')} and key = ${value('key')}`;

const reserve = prepared<Identity & { userId: string | null; requestHash: string; now: string }, object>(sql`
  insert into idempotency_keys (caller_id, key, user_id, request_hash, created_at)
  values (${value('callerId')}, ${value('key')}, ${value('userId')}, ${value('requestHash')}, ${value('now')})
  on conflict do nothing returning 1`);

const keepReply = prepared<Identity & { reply: string }>(
  sql`update idempotency_keys set reply = ${value('reply')}::text::json where ${thisKey}`,
);

const readFirst = prepared<Identity, { requestHash: string; reply: unknown }>(
  sql`select request_hash as "requestHash", reply from idempotency_keys where ${thisKey}`,
);

/**
 * Runs `work` once for a key, and gives a repeat the first reply. The key's row is written first, so a repeat that
 * arrives early waits on it. A refusal rolls the row back, and so uses nothing up.
 */
export async function idempotent<T>(
  tx: Tx,
  { key, caller, request, nowMs }: Attempt,
  work: () => Promise<T>,
): Promise<T> {
  if (key === undefined) return work();
  const userId = 'userId' in caller ? caller.userId : null;
  const callerId = 'userId' in caller ? caller.userId : 'deviceId' in caller ? caller.deviceId : caller.email;
  const requestHash = sha256(JSON.stringify(request));

  const reserved = await reserve(tx, { callerId, key, userId, requestHash, now: iso(nowMs) });
  if (reserved.length > 0) {
    const reply = await work();
    if (reply != null) await keepReply(tx, { callerId, key, reply: JSON.stringify(reply) });
    return reply;
  }
  const [first] = await readFirst(tx, { callerId, key });
  if (first?.requestHash !== requestHash) {
    throw new Refusal('invalid_request', 'This Idempotency-Key was already used for a different request');
  }
  return (first.reply ?? undefined) as T;
}

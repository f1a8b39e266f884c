import { gte } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { pushOutbox } from './schema.ts';

/** The services that have failed to take a message, also when it was tried again. */
export async function failingDeliveries(db: Db): Promise<('mail' | 'push')[]> {
  const lanes = await db
    .selectDistinct({ lane: pushOutbox.lane })
    .from(pushOutbox)
    .where(gte(pushOutbox.attempts, 2));
  return [...new Set(lanes.map(({ lane }) => (lane === 'mail' ? 'mail' : 'push')))];
}

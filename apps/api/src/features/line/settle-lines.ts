import { tryEach } from '@salon/toolkit/try-each';
import { and, eq, exists, isNull } from 'drizzle-orm';
import type { Deps } from '../../runtime/deps.ts';
import { stores } from '../stores/schema.ts';
import { changeLine, write } from './change-line.ts';
import { places } from './schema.ts';

/**
 * Stores and tells what time or an edit of hours has done, at each store with someone in it, or at one: holds that ran
 * out, days that ended, and who should now set out.
 */
export async function settleLines(deps: Deps, code: string | null = null): Promise<void> {
  const { db } = deps;
  const open = db
    .select({ number: places.number })
    .from(places)
    .where(and(eq(places.storeId, stores.id), isNull(places.endedAt)));
  const busy = await db
    .select({ code: stores.code })
    .from(stores)
    .where(and(exists(open), code === null ? undefined : eq(stores.code, code)));
  await tryEach(busy, (store) =>
    write(deps, store.code, (writing) => changeLine(writing, store.code, (line) => line)),
  );
}

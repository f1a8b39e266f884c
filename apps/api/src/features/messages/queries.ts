import type { Reply } from '@salon/contract/endpoint';
import { type listMessages, MESSAGES_A_PAGE } from '@salon/contract/messages';
import { iso } from '@salon/domain/time/dates';
import { and, count, desc, eq, inArray, isNotNull, isNull, min, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import type { Operator } from '../../runtime/actors.ts';
import { users } from '../accounts/schema.ts';
import { stores } from '../stores/schema.ts';
import { messages } from './schema.ts';

const atItsStore = eq(stores.id, messages.storeId);

/** A store that has been deactivated still owes its replies. */
export function toStoresOf({ role, storeCodes }: Operator): SQL | undefined {
  return role === 'admin' ? undefined : inArray(stores.code, [...storeCodes]);
}

export async function openMessagesByStore(
  db: Db,
  operator: Operator,
): Promise<{ storeCode: string; count: number; oldestAt: string }[]> {
  const rows = await db
    .select({ storeCode: stores.code, count: count(), oldestAtMs: min(messages.sentAt) })
    .from(messages)
    .innerJoin(stores, atItsStore)
    .where(and(isNull(messages.dealtWithAt), toStoresOf(operator)))
    .groupBy(stores.code);
  return rows.map(({ oldestAtMs, ...row }) => ({ ...row, oldestAt: iso(oldestAtMs ?? 0) }));
}

export async function readInbox(
  db: Db,
  operator: Operator,
  { state, page }: { state: 'open' | 'dealt_with'; page: number },
): Promise<Reply<typeof listMessages>> {
  const isOpen = state === 'open';
  const wanted = and((isOpen ? isNull : isNotNull)(messages.dealtWithAt), toStoresOf(operator));
  const [all] = await db
    .select({ total: count() })
    .from(messages)
    .innerJoin(stores, atItsStore)
    .where(wanted);
  const rows = await db
    .select({ message: messages, storeCode: stores.code, storeName: stores.name, email: users.email })
    .from(messages)
    .innerJoin(stores, atItsStore)
    .innerJoin(users, eq(users.id, messages.userId))
    .where(wanted)
    .orderBy(isOpen ? messages.sentAt : desc(messages.dealtWithAt), messages.id)
    .limit(MESSAGES_A_PAGE)
    .offset((page - 1) * MESSAGES_A_PAGE);
  return {
    total: all?.total ?? 0,
    messages: rows.map(({ message: { id, text, sentAt, dealtWithAt, dealtWithBy }, ...row }) => ({
      id,
      ...row,
      text,
      sentAt: iso(sentAt),
      dealtWith: dealtWithAt && dealtWithBy ? { at: iso(dealtWithAt), by: dealtWithBy } : null,
    })),
  };
}

export async function messagesFrom(db: Db, userId: string): Promise<object[]> {
  const rows = await db
    .select({ storeCode: stores.code, text: messages.text, sentAt: messages.sentAt })
    .from(messages)
    .innerJoin(stores, atItsStore)
    .where(eq(messages.userId, userId))
    .orderBy(messages.sentAt);
  return rows.map((row) => ({ ...row, sentAt: iso(row.sentAt) }));
}

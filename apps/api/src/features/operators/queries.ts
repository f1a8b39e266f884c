import type { Operator } from '@salon/contract/operators';
import type { Language } from '@salon/domain/people/profile';
import { iso } from '@salon/domain/time/dates';
import { eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { users } from '../accounts/schema.ts';
import { stores } from '../stores/schema.ts';
import { operatorStores, operators } from './schema.ts';

async function operatorsWhere(db: Db, where?: SQL): Promise<Operator[]> {
  const codes = db
    .select({ code: stores.code })
    .from(operatorStores)
    .innerJoin(stores, eq(stores.id, operatorStores.storeId))
    .where(eq(operatorStores.operatorId, operators.id))
    .orderBy(stores.code);
  const { id, email, role, invitedAt } = operators;
  const found = await db
    .select({ id, email, role, invitedAt, storeCodes: sql<string[]>`array${codes}` })
    .from(operators)
    .where(where)
    .orderBy(email);
  return found.map((operator) => ({ ...operator, invitedAt: iso(operator.invitedAt) }));
}

export async function findOperator(db: Db, email: string): Promise<Operator | undefined> {
  return (await operatorsWhere(db, eq(operators.email, email)))[0];
}

export async function findOperatorById(db: Db, id: string): Promise<Operator | undefined> {
  return (await operatorsWhere(db, eq(operators.id, id)))[0];
}

export function allOperators(db: Db): Promise<Operator[]> {
  return operatorsWhere(db);
}

/** Whom to mail: the store's staff, or with no store the admins. The language is null until they have signed in. */
export function operatorsOfStore(
  db: Db,
  storeId: string | null,
): Promise<{ email: string; language: Language | null }[]> {
  const staffOf = (id: string): SQL =>
    inArray(
      operators.id,
      db.select({ id: operatorStores.operatorId }).from(operatorStores).where(eq(operatorStores.storeId, id)),
    );
  return db
    .select({ email: operators.email, language: users.language })
    .from(operators)
    .leftJoin(users, eq(users.email, operators.email))
    .where(storeId === null ? eq(operators.role, 'admin') : staffOf(storeId))
    .orderBy(operators.email);
}

import type { Operator } from '@salon/contract/operators';
import { iso } from '@salon/domain/time/dates';
import { sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { prepared, rows } from '../../db/raw.ts';

const OPERATORS = sql`
  select id, email, role, invited_at as "invitedAt",
    array(select code from operator_stores join stores on stores.id = store_id
          where operator_id = operators.id order by code) as "storeCodes"
  from operators`;

const byEmail = prepared<{ email: string }, Operator>(
  sql`${OPERATORS} where email = ${sql.placeholder('email')}`,
);

function fromRow(row: Operator): Operator {
  return { ...row, invitedAt: iso(Date.parse(row.invitedAt)) };
}

export async function findOperator(db: Db, email: string): Promise<Operator | undefined> {
  return (await byEmail(db, { email })).map(fromRow)[0];
}

export async function allOperators(db: Db): Promise<Operator[]> {
  return (await rows<Operator>(db, sql`${OPERATORS} order by email`)).map(fromRow);
}

import { eq, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/database.ts';
import { builtOnce } from '../../db/typed-statements.ts';
import { type User, users } from './schema.ts';

/** One mailbox, with every account that it has. */
export interface Person {
  personKey: string;
  userIds: string[];
  /** The account that was asked for. */
  user: User;
}

const asked = alias(users, 'asked');

function personKeyOf(db: Db, userId: string): SQLWrapper {
  return db.select({ personKey: asked.personKey }).from(asked).where(eq(asked.id, userId));
}

/** A subquery: the ids of this account and the others of its mailbox. */
export function accountsOfPerson(db: Db, userId: string): SQLWrapper {
  return db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.personKey, personKeyOf(db, userId)));
}

const lockAccounts = builtOnce((db, { userId }: { userId: string }) =>
  db
    .select()
    .from(users)
    .where(eq(users.personKey, personKeyOf(db, userId)))
    .orderBy(users.id)
    .for('no key update'),
);

/** Makes whatever counts once for a person happen one at a time. Undefined for a deleted account. */
export async function lockPerson(tx: Db, userId: string): Promise<Person | undefined> {
  const accounts = await lockAccounts(tx, { userId });
  const user = accounts.find(({ id }) => id === userId);
  return user && { user, personKey: user.personKey, userIds: accounts.map(({ id }) => id) };
}

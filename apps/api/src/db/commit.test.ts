import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { salonForFile } from '../testing/salon.ts';
import { driverError } from './errors.ts';
import { prepared } from './raw.ts';

const { database, db } = (await salonForFile()).deps;
await db.execute(sql`create table marks (mark int primary key)`);
const add = prepared(sql`insert into marks values (${sql.placeholder('mark')})`);
const list = prepared(sql`select mark from marks order by mark`);
const DUPLICATE = '23505';

test('a statement that is not awaited runs in its turn, and commits', async () => {
  const seen = await database.transaction(async (tx) => {
    tx.unawaited(add(tx, { mark: 1 }));
    const marks = await list(tx, {});
    tx.unawaited(add(tx, { mark: 2 }));
    return marks;
  });
  expect([seen, await list(db, {})]).toEqual([[{ mark: 1 }], [{ mark: 1 }, { mark: 2 }]]);
});

test.each([
  ['the commit', async () => {}],
  ['a statement not yet prepared', (tx) => prepared(sql`select 1`)(tx, {})],
])('its failure, followed by %s, is the error of the transaction, and nothing is kept', async (_, next) => {
  const error = await database
    .transaction(async (tx) => {
      await add(tx, { mark: 3 });
      tx.unawaited(add(tx, { mark: 3 }));
      await next(tx);
    })
    .catch(driverError);
  expect(error.code).toBe(DUPLICATE);
  expect(await database.transaction((tx) => list(tx, {}))).not.toContainEqual({ mark: 3 });
});

test('a value that the driver or the database refuses keeps the transaction from committing', async () => {
  const refused = database.transaction(async (tx) => {
    await add(tx, { mark: 4 });
    tx.unawaited(prepared(sql`select ${sql.placeholder('flag')}::boolean`)(tx, { flag: 'perhaps' }));
  });
  await expect(refused).rejects.toThrow(/boolean/);
  expect(await list(db, {})).not.toContainEqual({ mark: 4 });
});

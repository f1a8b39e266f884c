import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { startScheduler } from '../jobs/scheduler.ts';
import { queryOnce, scratchDatabase } from '../testing/scratch.ts';
import { knownMigrations, migrate, publicRelations } from './migrate.ts';
import { claim } from './open.ts';
import { openPostgres } from './postgres.ts';
import { rows } from './raw.ts';

async function emptyDatabase(connections = 1) {
  const { url, drop } = await scratchDatabase();
  const databases = Array.from({ length: connections }, () => openPostgres(url));
  onTestFinished(() => Promise.all(databases.map((database) => database.close())).then(drop));
  return { url, databases, database: databases[0] };
}

test('five processes that start at once migrate once', async () => {
  const { databases, database } = await emptyDatabase(5);
  await Promise.all(databases.map((each) => claim(each, { kind: 'real', timeZone: 'Asia/Tokyo' })));
  expect(await rows(database.db, sql`select 1 from salon_meta.migrations`)).toHaveLength(
    knownMigrations().length,
  );
});

test('a later migration keeps the rows, and the older version then refuses the database', async () => {
  const { database } = await emptyDatabase();
  await claim(database, { timeZone: 'Europe/Zurich' });
  const next = { hash: 'next', sql: ['alter table installation add column motto text'] };
  await database.transaction((tx) => migrate(tx, [...knownMigrations(), next]));
  expect(await rows(database.db, sql`select time_zone, motto from installation`)).toEqual([
    { time_zone: 'Europe/Zurich', motto: null },
  ]);
  await expect(claim(database, {})).rejects.toThrow('later version');
});

test("the demo refuses a database with someone else's tables, and leaves it as it was", async () => {
  const { database } = await emptyDatabase();
  await database.db.execute(sql`create table payroll (n int)`);
  await expect(claim(database, { kind: 'demo' })).rejects.toThrow('real data');
  expect(await publicRelations(database.db)).toEqual([{ name: 'payroll', isTable: true }]);
});

test("Supabase's anon and authenticated roles can read and write nothing", async () => {
  const { url, database } = await emptyDatabase();
  for (const role of ['anon', 'authenticated']) {
    await queryOnce(
      url,
      `do $$ begin create role ${role} nologin; exception when duplicate_object or unique_violation then null; end $$;
       grant usage on schema public to ${role};
       alter default privileges in schema public grant all on tables to ${role};
       alter default privileges in schema public grant all on sequences to ${role};
       alter default privileges in schema public grant all on functions to ${role}`,
    );
  }
  await database.db.execute(sql`create table left_open (n int)`);
  await claim(database, { kind: 'real', timeZone: 'UTC' });
  await (
    await startScheduler({ database, db: database.db, config: { timeZone: 'UTC' }, log: console }, [])
  )();

  const relations = await rows(
    database.db,
    sql`select oid::regclass::text as name, relkind = 'S' as "isSequence" from pg_class where relkind in ('r', 'p', 'v', 'm', 'S')
        and relnamespace::regnamespace::text not in ('pg_catalog', 'information_schema')`,
  );
  expect(relations.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['users', 'salon_meta.migrations', 'bullmq.job']),
  );
  const allowed = new Set();
  for (const role of ['anon', 'authenticated']) {
    for (const { name, isSequence } of relations) {
      const attempts = isSequence
        ? [`select nextval('${name}')`]
        : [
            `select * from ${name}`,
            `insert into ${name} default values`,
            `delete from ${name}`,
            `truncate ${name} cascade`,
          ];
      for (const attempt of attempts) {
        const code = await database
          .transaction((tx) => tx.execute(sql.raw(`set local role ${role}; ${attempt}`)))
          .catch((error) => error.cause.code);
        if (code !== '42501') allowed.add(name);
      }
    }
  }
  // The table that is not ours shows that the default grants were in force, and is left alone.
  expect([...allowed]).toEqual(['left_open']);
  expect(
    await rows(database.db, sql`select proname from pg_proc where pronamespace = 'public'::regnamespace`),
  ).toEqual([]);
  expect(
    await rows(
      database.db,
      sql`select tablename from pg_tables where schemaname = 'public' and not rowsecurity`,
    ),
  ).toEqual([{ tablename: 'left_open' }]);
});

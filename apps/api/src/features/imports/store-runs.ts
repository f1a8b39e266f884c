import { iso } from '@salon/domain/time/dates';
import { type SQL, sql } from 'drizzle-orm';
import type { Db, Tx } from '../../db/database.ts';
import { rows } from '../../db/raw.ts';
import type { Run } from './sample-run.ts';

export interface Outcome {
  added: number;
  replaced: number;
}

/** A dry run writes to a table of its own, so that it meets a file's repeats as the real run will. */
export type Target = 'wait_samples' | 'dry_run_samples';

export async function startDryRun(tx: Tx): Promise<Target> {
  await tx.execute(
    sql`create temporary table dry_run_samples (like wait_samples, primary key (store_id, at)) on commit drop`,
  );
  return 'dry_run_samples';
}

/** The same look-up in each table that may hold a sample, the one being written first. */
function inEach(target: Target, lookUp: (table: SQL) => SQL): SQL[] {
  return [...new Set([target, 'wait_samples'])].map((table) => lookUp(sql.raw(table)));
}

/** An array literal of ids, instants or numbers, none of which needs quoting. */
function literal(values: readonly string[]): string {
  return `{${values.join()}}`;
}

/** In COPY's text format. It is written here because the reading thread is the slower of the two. */
function copyLines({ store, instants, waitings }: Run): string {
  const counts = waitings.split(',');
  return instants
    .split(',')
    .map((at, index) => `${store.id}\t${at}\t${counts[index]}\n`)
    .join('');
}

/** The stores that already have a sample somewhere in their run's span of time. */
async function storesOverlapping(db: Db, target: Target, runs: Run[]): Promise<Set<string>> {
  const firstStored = inEach(
    target,
    (table) => sql`(select min(at) from ${table} where store_id = run.id and at >= run.first_at)`,
  );
  const found = await rows<{ id: string }>(
    db,
    sql`select id from unnest(
          ${literal(runs.map(({ store }) => store.id))}::uuid[],
          ${literal(runs.map(({ firstMs }) => iso(firstMs)))}::timestamptz[],
          ${literal(runs.map(({ lastMs }) => iso(lastMs)))}::timestamptz[]
        ) as run (id, first_at, last_at)
        where least(${sql.join(firstStored, sql`, `)}) <= run.last_at`,
  );
  return new Set(found.map(({ id }) => id));
}

/** Compares before it writes, so that a sample that is already stored costs one look and no write. */
async function merge(db: Db, target: Target, runs: Run[]): Promise<Outcome> {
  const stored = inEach(
    target,
    (table) => sql`(select waiting from ${table} where store_id = incoming.store_id and at = incoming.at)`,
  );
  const [outcome] = await rows<Outcome>(
    db,
    sql`with compared as materialized (
          select *, coalesce(${sql.join(stored, sql`, `)}) as stored
          from unnest(
            ${literal(runs.map(({ store, count }) => Array(count).fill(store.id).join()))}::uuid[],
            ${literal(runs.map(({ instants }) => instants))}::timestamptz[],
            ${literal(runs.map(({ waitings }) => waitings))}::smallint[]
          ) as incoming (store_id, at, waiting)
        ), written as (
          insert into ${sql.raw(target)} (store_id, at, waiting)
          select store_id, at, waiting from compared where stored is distinct from waiting
          on conflict (store_id, at) do update set waiting = excluded.waiting
        )
        select count(*) filter (where stored is null)::int as added,
               count(*) filter (where stored <> waiting)::int as replaced
        from compared`,
  );
  return outcome ?? { added: 0, replaced: 0 };
}

/** Runs that can meet no stored sample go by COPY. From `liveFromMs` on, the sampling job may be writing too. */
export async function storeRuns(tx: Tx, target: Target, runs: Run[], liveFromMs: number): Promise<Outcome> {
  const overlapping = await storesOverlapping(tx, target, runs);
  const mayCollide = ({ store, lastMs }: Run): boolean => overlapping.has(store.id) || lastMs >= liveFromMs;
  const [colliding, clear] = [runs.filter(mayCollide), runs.filter((run) => !mayCollide(run))];

  if (clear.length > 0) await tx.copyIn(`${target} (store_id, at, waiting)`, [clear.map(copyLines).join('')]);
  const { added, replaced } =
    colliding.length > 0 ? await merge(tx, target, colliding) : { added: 0, replaced: 0 };
  return { added: clear.reduce((sum, { count }) => sum + count, added), replaced };
}

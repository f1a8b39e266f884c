import { iso } from '@salon/domain/time/dates';
import { sql } from 'drizzle-orm';
import type { Db, Tx } from '../../db/database.ts';
import { rows } from '../../db/raw.ts';
import type { Run } from './sample-run.ts';

export interface Outcome {
  added: number;
  replaced: number;
}

/** An array literal of ids, instants or numbers, none of which needs quoting. */
function literal(values: readonly string[]): string {
  return `{${values.join()}}`;
}

/** The stores that already have a sample somewhere in their run's span of time. */
async function storesOverlapping(db: Db, runs: Run[]): Promise<Set<string>> {
  const found = await rows<{ id: string }>(
    db,
    sql`select id from unnest(
          ${literal(runs.map(({ store }) => store.id))}::uuid[],
          ${literal(runs.map(({ firstMs }) => iso(firstMs)))}::timestamptz[],
          ${literal(runs.map(({ lastMs }) => iso(lastMs)))}::timestamptz[]
        ) as run (id, first_at, last_at)
        where (select min(at) from wait_samples where store_id = run.id and at >= run.first_at) <= run.last_at`,
  );
  return new Set(found.map(({ id }) => id));
}

/** Compares before it writes, so that a sample that is already stored costs one look and no write. */
async function merge(db: Db, runs: Run[], write: boolean): Promise<Outcome> {
  const [outcome] = await rows<Outcome>(
    db,
    sql`with compared as materialized (
          select *, (select waiting from wait_samples where store_id = incoming.store_id and at = incoming.at) as stored
          from unnest(
            ${literal(runs.map(({ store, count }) => Array(count).fill(store.id).join()))}::uuid[],
            ${literal(runs.map(({ instants }) => instants))}::timestamptz[],
            ${literal(runs.map(({ waitings }) => waitings))}::smallint[]
          ) as incoming (store_id, at, waiting)
        ), written as (
          insert into wait_samples (store_id, at, waiting)
          select store_id, at, waiting from compared where ${write} and stored is distinct from waiting
          on conflict (store_id, at) do update set waiting = excluded.waiting
        )
        select count(*) filter (where stored is null)::int as added,
               count(*) filter (where stored <> waiting)::int as replaced
        from compared`,
  );
  return outcome ?? { added: 0, replaced: 0 };
}

/**
 * Stores runs through `tx`, or with no `tx` only counts what that would change.
 * Runs that can meet no stored sample go by COPY. From `liveFromMs` on, the sampling job may be writing too.
 */
export async function storeRuns(db: Db, tx: Tx | null, runs: Run[], liveFromMs: number): Promise<Outcome> {
  const overlapping = await storesOverlapping(db, runs);
  const mayCollide = ({ store, lastMs }: Run): boolean => overlapping.has(store.id) || lastMs >= liveFromMs;
  const [colliding, clear] = [runs.filter(mayCollide), runs.filter((run) => !mayCollide(run))];

  if (clear.length > 0)
    await tx?.copyIn('wait_samples (store_id, at, waiting)', [clear.map(({ lines }) => lines).join('')]);
  const { added, replaced } =
    colliding.length > 0 ? await merge(db, colliding, tx !== null) : { added: 0, replaced: 0 };
  return { added: clear.reduce((sum, { count }) => sum + count, added), replaced };
}

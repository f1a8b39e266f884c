import { iso } from '@salon/domain/dates';
import { sql } from 'drizzle-orm';
import type { Db, Tx } from '../../db/database.ts';
import { rows } from '../../db/raw.ts';

interface Entry {
  atMs: number;
  waiting: number;
  /** Made as each row is read, so that sending a batch never holds the event loop for long. */
  at: string;
}

/** One store's samples in order of time, one for each instant. */
interface Run {
  storeId: string;
  entries: Entry[];
  first: Entry;
  last: Entry;
}

export interface Outcome {
  added: number;
  replaced: number;
}

/** Some thousands of samples, by store id, in the file's order. */
export type SampleBatch = Map<string, Entry[]>;

export function addToBatch(batch: SampleBatch, storeId: string, atMs: number, waiting: number): void {
  const entry = { atMs, waiting, at: iso(atMs) };
  const entries = batch.get(storeId);
  if (entries) entries.push(entry);
  else batch.set(storeId, [entry]);
}

function runsOf(batch: SampleBatch): Run[] {
  return [...batch].flatMap(([storeId, inFileOrder]) => {
    // The sort is stable, so of two rows for one instant the later one is kept.
    const entries = inFileOrder
      .sort((a, b) => a.atMs - b.atMs)
      .filter(({ atMs }, index, sorted) => atMs !== sorted[index + 1]?.atMs);
    const [first, last] = [entries[0], entries.at(-1)];
    return first && last ? [{ storeId, entries, first, last }] : [];
  });
}

/** An array literal of ids, instants or numbers, none of which needs quoting. */
function literal(values: readonly (string | number)[]): string {
  return `{${values.join()}}`;
}

/** The stores that already have a sample somewhere in their run's span of time. */
async function storesOverlapping(db: Db, runs: Run[]): Promise<Set<string>> {
  const found = await rows<{ id: string }>(
    db,
    sql`select id from unnest(
          ${literal(runs.map(({ storeId }) => storeId))}::uuid[],
          ${literal(runs.map(({ first }) => first.at))}::timestamptz[],
          ${literal(runs.map(({ last }) => last.at))}::timestamptz[]
        ) as run (id, first_at, last_at)
        where (select min(at) from wait_samples where store_id = run.id and at >= run.first_at) <= run.last_at`,
  );
  return new Set(found.map(({ id }) => id));
}

/** Compares before it writes, so that a sample that is already stored costs one look and no write. */
async function merge(db: Db, runs: Run[], write: boolean): Promise<Outcome> {
  const entries = runs.flatMap((run) => run.entries);
  const [outcome] = await rows<Outcome>(
    db,
    sql`with compared as materialized (
          select *, (select waiting from wait_samples where store_id = incoming.store_id and at = incoming.at) as stored
          from unnest(
            ${literal(runs.flatMap((run) => run.entries.map(() => run.storeId)))}::uuid[],
            ${literal(entries.map(({ at }) => at))}::timestamptz[],
            ${literal(entries.map(({ waiting }) => waiting))}::smallint[]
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

function copyLines({ storeId, entries }: Run): string {
  return entries.map(({ at, waiting }) => `${storeId}\t${at}\t${waiting}\n`).join('');
}

/**
 * Stores a batch through `tx`, or with no `tx` only counts what that would change.
 * Runs that can meet no stored sample go by COPY. From `liveFromMs` on, the sampling job may be writing too.
 */
export async function storeBatch(
  db: Db,
  tx: Tx | null,
  batch: SampleBatch,
  liveFromMs: number,
): Promise<Outcome> {
  const runs = runsOf(batch);
  const overlapping = await storesOverlapping(db, runs);
  const mayCollide = ({ storeId, last }: Run): boolean => overlapping.has(storeId) || last.atMs >= liveFromMs;
  const [colliding, clear] = [runs.filter(mayCollide), runs.filter((run) => !mayCollide(run))];

  if (clear.length > 0)
    await tx?.copyIn('wait_samples (store_id, at, waiting)', [clear.map(copyLines).join('')]);
  const { added, replaced } =
    colliding.length > 0 ? await merge(db, colliding, tx !== null) : { added: 0, replaced: 0 };
  return { added: clear.reduce((sum, { entries }) => sum + entries.length, added), replaced };
}

import { type PlaceRecord, tallyDay } from '@salon/domain/reports/tally-day';
import { groupBy } from '@salon/toolkit/group-by';
import { oneAtATime } from '@salon/toolkit/one-at-a-time';
import { and, count, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { CoreDeps } from '../../db/core.ts';
import type { Db, Tx } from '../../db/database.ts';
import { perServer } from '../../runtime/deps.ts';
import { places } from '../line/schema.ts';
import { stores } from '../stores/schema.ts';
import { answers } from '../surveys/schema.ts';
import { type ChangedDay, changedDays } from './changed-days.ts';
import { lockReports, type StoreDayTally, saveDays } from './save-days.ts';
import { reportDays, reportMarks } from './schema.ts';

/** Few enough that a transaction takes milliseconds. A store's days are never split, as its mark covers them all. */
const DAYS_AT_ONCE = 10;

type StoreDate = Pick<ChangedDay, 'storeId' | 'date'>;

function keyOf({ storeId, date }: StoreDate): string {
  return `${storeId} ${date}`;
}

function among(days: readonly StoreDate[], storeId: PgColumn, date: PgColumn): SQL | undefined {
  const byStore = [...groupBy(days, (day) => day.storeId)];
  return or(
    ...byStore.map(([id, own]) =>
      and(
        eq(storeId, id),
        inArray(
          date,
          own.map((day) => day.date),
        ),
      ),
    ),
  );
}

/** How many surveys were answered on each of these days. */
export async function countAnswers(db: Db, days: readonly StoreDate[]): Promise<(day: StoreDate) => number> {
  const counted = await db
    .select({ storeId: answers.storeId, date: answers.day, answers: count() })
    .from(answers)
    .where(among(days, answers.storeId, answers.day))
    .groupBy(answers.storeId, answers.day);
  const counts = new Map(counted.map((day) => [keyOf(day), day.answers]));
  return (day) => counts.get(keyOf(day)) ?? 0;
}

async function placesOn(tx: Tx, days: readonly StoreDate[]): Promise<Map<string, PlaceRecord[]>> {
  const { storeId, date, state, chair, promiseLow, promiseHigh, dueAt, booked } = places;
  const found = await tx
    .select({
      ...{ storeId, date, state, chair, promiseLow, promiseHigh, dueAt, booked },
      joinedAtMs: places.issuedAt,
      turnAtMs: places.turnAt,
      startedAtMs: places.startedAt,
      finishedAtMs: places.finishedAt,
    })
    .from(places)
    .where(among(days, storeId, date));
  const records = found.map(({ promiseLow: low, promiseHigh: high, ...place }) => ({
    ...place,
    source: place.booked ? 'booking' : place.dueAt === null ? 'store' : 'check_in',
    promise: low === null || high === null ? null : { low, high },
  })) satisfies PlaceRecord[];
  return groupBy(records, keyOf);
}

async function tallyDays(tx: Tx, days: readonly ChangedDay[]): Promise<StoreDayTally[]> {
  const placesBy = await placesOn(tx, days);
  const answersOn = await countAnswers(tx, days);
  const found = await tx
    .select({ id: stores.id, timeZone: stores.timeZone, seats: stores.seats })
    .from(stores)
    .where(inArray(stores.id, [...new Set(days.map(({ storeId }) => storeId))]));
  const placeless = days.filter((day) => !placesBy.has(keyOf(day)));
  const stored =
    placeless.length > 0
      ? await tx
          .select()
          .from(reportDays)
          .where(among(placeless, reportDays.storeId, reportDays.date))
      : [];

  return found.flatMap(({ id, ...store }) =>
    days
      .filter(({ storeId }) => storeId === id)
      .map(({ storeId, date }) => {
        const answered = answersOn({ storeId, date });
        // Figures outlive their places, and an answer must not wipe them.
        const known = stored.find((day) => day.storeId === storeId && day.date === date);
        if (known) return { ...known, tally: { ...known.tally, answers: answered } };
        const records = placesBy.get(keyOf({ storeId, date })) ?? [];
        return { storeId, date, ...tallyDay(records, { ...store, date, answers: answered }) };
      }),
  );
}

async function mark(tx: Tx, days: readonly ChangedDay[]): Promise<void> {
  const withPlaces = days.filter(({ lineVersion }) => lineVersion !== null);
  const marks = [...groupBy(withPlaces, ({ storeId }) => storeId)].map(([storeId, own]) => ({
    storeId,
    lineVersion: Math.max(...own.map(({ lineVersion }) => lineVersion ?? 0)),
    date:
      own
        .map(({ date }) => date)
        .sort()
        .at(-1) ?? '',
  }));
  if (marks.length === 0) return;
  await tx
    .insert(reportMarks)
    .values(marks)
    .onConflictDoUpdate({
      target: reportMarks.storeId,
      set: { lineVersion: sql`excluded.line_version`, date: sql`excluded.date` },
    });
}

const turnsOf = perServer<ReturnType<typeof oneAtATime>, CoreDeps>(oneAtATime);

/** Brings the figures of the stores in `scope`, a condition on `stores`, up to their latest taps and answers. */
export function rollUp(deps: CoreDeps, scope?: SQL): Promise<void> {
  return turnsOf(deps)('roll-up', async () => {
    const batches: ChangedDay[][] = [];
    for (const own of groupBy(await changedDays(deps.db, scope), (day) => day.storeId).values()) {
      const last = batches.at(-1);
      if (last && last.length < DAYS_AT_ONCE) last.push(...own);
      else batches.push(own);
    }
    for (const days of batches)
      await deps.database.transaction(async (tx) => {
        // Before reading, so that an older count never replaces a newer one.
        await lockReports(tx);
        await saveDays(tx, await tallyDays(tx, days));
        await mark(tx, days);
      });
  });
}

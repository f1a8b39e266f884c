import type { Reply } from '@salon/contract/endpoint';
import {
  COMPARISON_PAGE_SIZE,
  type ComparedStore,
  type ComparisonOrder,
  type ComparisonQuery,
  type compareStores,
  type DroppedStore,
} from '@salon/contract/survey-reports';
import { matching } from '@salon/domain/text/search';
import type { Drop } from '@salon/domain/visits/score-drop';
import { QUESTIONS } from '@salon/domain/visits/survey';
import { and, count, eq, inArray, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import type { Operator } from '../../runtime/actors.ts';
import { activeStoresOf } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';
import { surveyStandings } from './schema.ts';
import { rounded, scoresOf } from './scores.ts';

const { answers, totals, drop } = surveyStandings;
const ofStore = eq(surveyStandings.storeId, stores.id);
const questionTotals = QUESTIONS.map((_, index) => sql`${totals}[${sql.raw(String(index + 1))}]`);

async function storesOf(db: Db, operator: Operator, search = ''): Promise<SQL | undefined> {
  if (!search) return activeStoresOf(operator);
  const own = await db
    .select({ code: stores.code, name: stores.name })
    .from(stores)
    .where(activeStoresOf(operator));
  const found = matching(own, search, ({ code, name }) => `${code} ${name}`);
  return inArray(
    stores.code,
    found.map(({ code }) => code),
  );
}

function sortKey(order: ComparisonOrder): SQL {
  if (order === 'code') return sql`${stores.code}`;
  if (order === 'answers') return sql`${answers}`;
  const total =
    order === 'overall' ? sql.join(questionTotals, sql` + `) : questionTotals[QUESTIONS.indexOf(order)];
  return sql`(${total})::float8 / ${answers}`;
}

/** One page of them, or without a page all. */
export async function comparedStores(
  db: Db,
  operator: Operator,
  { search, order, direction, page }: ComparisonQuery & { page?: number },
): Promise<ComparedStore[]> {
  const query = db
    .select({ code: stores.code, name: stores.name, answers, totals })
    .from(stores)
    .leftJoin(surveyStandings, ofStore)
    .where(await storesOf(db, operator, search))
    .orderBy(
      sql`${sortKey(order)} ${direction === 'ascending' ? sql`asc` : sql`desc`} nulls last`,
      stores.code,
    );
  const found = await (page
    ? query.limit(COMPARISON_PAGE_SIZE).offset((page - 1) * COMPARISON_PAGE_SIZE)
    : query);
  return found.map(({ code, name, answers, totals }) => ({
    storeCode: code,
    name,
    scores: answers === null || totals === null ? null : scoresOf({ answers, totals }),
  }));
}

export async function comparisonPage(
  db: Db,
  operator: Operator,
  query: ComparisonQuery & { page: number },
): Promise<Reply<typeof compareStores>> {
  const [page, [listed], [sums]] = await Promise.all([
    comparedStores(db, operator, query),
    db
      .select({ total: count() })
      .from(stores)
      .where(await storesOf(db, operator, query.search)),
    db
      .select({
        answers: sql<number>`sum(${answers})::int`,
        totals: sql<number[]>`array[${sql.join(
          questionTotals.map((total) => sql`sum(${total})`),
          sql`, `,
        )}]::int[]`,
      })
      .from(stores)
      .innerJoin(surveyStandings, ofStore)
      .where(activeStoresOf(operator)),
  ]);
  return { total: listed?.total ?? 0, stores: page, together: sums?.answers ? scoresOf(sums) : null };
}

export async function droppedStores(db: Db, operator: Operator): Promise<DroppedStore[]> {
  const found = await db
    .select({ storeCode: stores.code, name: stores.name, drop })
    .from(stores)
    .innerJoin(surveyStandings, ofStore)
    .where(and(activeStoresOf(operator), isNotNull(drop)))
    .orderBy(sql`${drop} -> 'sureDrop' desc`, stores.code);
  return found.map(({ drop, ...store }) => {
    const { since, before, after, question } = drop as Drop;
    return { ...store, since, before: rounded(before), after: rounded(after), question };
  });
}

import { matching } from '@salon/domain/text/search';
import { actionStrings, actorStrings, fieldStrings } from '@salon/frontend/audit-words';
import { and, arrayOverlaps, ilike, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { stores } from '../stores/schema.ts';
import { auditLog } from './schema.ts';

const MAX_WORDS = 10;

const { actor, action, subject, changes, details, storeCodes } = auditLog;
const storedText = sql`concat_ws(' ', ${actor}, ${action}, ${subject}, ${changes}, ${details})`;

function keysWorded(table: Record<string, { en: string; ja: string }>, word: string): string[] {
  return matching(Object.entries(table), word, ([, { en, ja }]) => `${en} ${ja}`).map(([key]) => key);
}

function holds(text: string): SQL {
  return ilike(storedText, `%${text.replace(/[\\%_]/g, '\\$&')}%`);
}

/** Each word is in what an entry stores, in the words that the console shows for it, or in one of its stores' names. */
export async function searchCondition(db: Db, search: string): Promise<SQL | undefined> {
  const words = search.normalize('NFKC').split(/\s+/).filter(Boolean).slice(0, MAX_WORDS);
  if (words.length === 0) return undefined;
  const named = await db
    .select({ code: stores.code, name: stores.name, others: stores.nameTranslations })
    .from(stores);
  return and(
    ...words.map((word) => {
      const found = matching(named, word, ({ code, name, others }) =>
        [code, name, ...Object.values(others)].join(' '),
      );
      const fields = keysWorded(fieldStrings, word).join('|');
      return or(
        inArray(action, keysWorded(actionStrings, word)),
        inArray(actor, keysWorded(actorStrings, word)),
        found.length > 0
          ? arrayOverlaps(
              storeCodes,
              found.map(({ code }) => code),
            )
          : undefined,
        holds(word),
        fields ? sql`${storedText} ~ ${`[".](${fields})[".]`}` : undefined,
      );
    }),
  );
}

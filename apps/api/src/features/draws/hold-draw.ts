import { randomBytes } from 'node:crypto';
import { Refusal } from '@salon/contract/errors';
import type { IsoMonth } from '@salon/domain/time/calendar';
import { VOUCHER_CODE_LENGTH } from '@salon/domain/visits/voucher';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import { allowLongWork } from '../../db/raw.ts';
import { countEntries, freezeEntries } from './entries.ts';
import { winnersOf } from './ranking.ts';
import { type Draw, draws } from './schema.ts';
import { termsFor } from './terms.ts';

/** `gen_random_uuid` is cryptographically random, and hashing it spreads that over every digit. */
export const NEW_VOUCHER_CODE = sql`upper(left(encode(sha256(uuid_send(gen_random_uuid())), 'hex'), ${VOUCHER_CODE_LENGTH}))`;

/** Draws a month unless it is drawn already. It writes one row for the draw and two for each winner. */
export async function holdDraw(
  tx: Db,
  month: IsoMonth,
  drawnAt: number,
): Promise<{ draw: Draw; isNew: boolean }> {
  await allowLongWork(tx);
  await freezeEntries(tx, month);
  const [earlier] = await tx.select().from(draws).where(eq(draws.month, month));
  if (earlier) return { draw: earlier, isNew: false };

  const { termsFrom, details, detailsTranslations = null, prizes } = await termsFor(tx, month);
  if (!termsFrom || prizes.length === 0) throw new Refusal('no_prizes', "Set this month's prizes first");
  const seed = randomBytes(32).toString('hex');
  const draw = {
    month,
    drawnAt,
    seed,
    termsFrom,
    details,
    detailsTranslations,
    prizes,
    ...(await countEntries(tx, month)),
  };
  await tx.insert(draws).values(draw);
  await tx.execute(sql`
    with winners as (${winnersOf(month, seed, prizes)}), kept as (
      insert into draw_winners (month, place, entry_key, prize) select ${month}, place, entry_key, prize from winners
    )
    insert into vouchers (code, user_id, month, prize)
    select ${NEW_VOUCHER_CODE}, user_id, ${month}, prize from winners where user_id is not null`);
  return { draw, isNew: true };
}

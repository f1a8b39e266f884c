// What the holder of a printed ticket can do with no account. Its barcode cannot be guessed, and is all the proof.
import { Refusal } from '@salon/contract/errors';
import type { IssuedTicket } from '@salon/contract/queue';
import { progressOf } from '@salon/domain/line/progress';
import { isInLine } from '@salon/domain/line/states';
import { parseBarcode } from '@salon/domain/visits/barcode';
import { eq } from 'drizzle-orm';
import { builtOnce } from '../../db/typed-statements.ts';
import type { Deps } from '../../runtime/deps.ts';
import { subscribePlace } from '../push/subscriptions.ts';
import { stores } from '../stores/schema.ts';
import { changeLine, write } from './change-line.ts';
import { placeFrom } from './rows.ts';
import { places } from './schema.ts';
import { changePlaces, type StorePlace, tapEach } from './store-line.ts';

const byBarcode = builtOnce((db, { barcode }: { barcode: string }) =>
  db
    .select({
      store: {
        storeCode: stores.code,
        storeName: stores.name,
        storeNameTranslations: stores.nameTranslations,
        timeZone: stores.timeZone,
      },
      row: places,
    })
    .from(places)
    .innerJoin(stores, eq(stores.id, places.storeId))
    .where(eq(places.barcode, barcode)),
);

async function lookUp(
  { db, clock }: Deps,
  scanned: string,
): Promise<{ ticket: IssuedTicket; place: StorePlace }> {
  const barcode = parseBarcode(scanned)?.text;
  const [found] = barcode ? await byBarcode(db, { barcode }) : [];
  if (!found?.row.number) throw new Refusal('not_found', 'No store issued this ticket');
  const place = placeFrom(found.row);
  const { state, ending } = progressOf(place, clock.now());
  return { place, ticket: { ...found.store, day: place.day.number, number: place.number, state, ending } };
}

export async function findIssuedTicket(deps: Deps, scanned: string): Promise<IssuedTicket> {
  return (await lookUp(deps, scanned)).ticket;
}

export async function giveUp(deps: Deps, scanned: string): Promise<IssuedTicket> {
  const { ticket, place } = await lookUp(deps, scanned);
  if (!isInLine(ticket.state)) return ticket;
  await write(deps, ticket.storeCode, (writing) =>
    changeLine(writing, ticket.storeCode, (line, nowMs) =>
      tapEach(line, ({ barcode }) => barcode === place.barcode, 'cancel', nowMs),
    ),
  );
  return findIssuedTicket(deps, scanned);
}

export async function watchPlace(
  deps: Deps,
  scanned: string,
  browser: Parameters<typeof subscribePlace>[3],
): Promise<void> {
  const { ticket, place } = await lookUp(deps, scanned);
  if (!isInLine(ticket.state))
    throw new Refusal('conflict', 'This ticket is no longer in line', { state: ticket.state });
  await write(deps, ticket.storeCode, async (writing) => {
    await subscribePlace(writing.tx, deps, place.barcode, browser);
    if (place.watched) return;
    await changeLine(writing, ticket.storeCode, (line) =>
      changePlaces(line, ({ barcode }) => barcode === place.barcode, { watched: true }),
    );
  });
}

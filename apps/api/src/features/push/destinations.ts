import type { CardLanguage } from '@salon/domain/charts/card-languages';
import { eq, getTableColumns, inArray } from 'drizzle-orm';
import type { PushMessage, PushOutcome } from '../../adapters/push/push.ts';
import type { Deps } from '../../runtime/deps.ts';
import { sessions, users } from '../accounts/schema.ts';
import { type OutboxRow, webPushSubscriptions as subscriptions } from './schema.ts';
import { ofLiveSession } from './subscriptions.ts';

export const PHONE = 'phone';

export interface Destination {
  /** `PHONE`, or a subscription's id. */
  id: string;
  language: CardLanguage;
  send(message: PushMessage): Promise<PushOutcome>;
}

export interface AddressedPush {
  row: OutboxRow;
  timeZone: string;
  destinations: Destination[];
}

/** Looked up at the moment of sending, so that a push follows a new phone, a sign-out or a change of language. */
export async function address({ db, adapters, config }: Deps, rows: OutboxRow[]): Promise<AddressedPush[]> {
  const { push, webPush } = adapters;
  const userIds = rows.flatMap(({ userId }) => userId ?? []);
  const barcodes = rows.flatMap(({ barcode }) => barcode ?? []);
  const { email, pushToken, language, timeZone } = users;
  const [accounts, ofAccounts, ofPlaces] = await Promise.all([
    db
      .select({ userId: users.id, email, pushToken, language, timeZone })
      .from(users)
      .where(inArray(users.id, userIds)),
    db
      .select({ ...getTableColumns(subscriptions), userId: sessions.userId })
      .from(subscriptions)
      .innerJoin(sessions, ofLiveSession)
      .where(inArray(sessions.userId, userIds)),
    db.select().from(subscriptions).where(inArray(subscriptions.barcode, barcodes)),
  ]);

  return rows.map((row) => {
    const account = accounts.find(({ userId }) => userId === row.userId);
    const destinations: Destination[] = [];
    if (push && account && (!push.needsToken || (account.pushToken && !row.browsersOnly)))
      destinations.push({
        id: PHONE,
        language: account.language,
        send: (message) => push.send(account, message),
      });

    const listening = [
      ...ofAccounts.filter(({ userId }) => userId === row.userId),
      ...ofPlaces.filter(({ barcode }) => barcode === row.barcode),
    ];
    for (const browser of new Map(listening.map((each) => [each.endpoint, each])).values())
      destinations.push({
        id: browser.id,
        language: browser.language ?? account?.language ?? 'en',
        async send(message) {
          const outcome = (await webPush?.send(browser, message)) ?? 'rejected';
          if (outcome !== 'gone') return outcome;
          await db.delete(subscriptions).where(eq(subscriptions.endpoint, browser.endpoint));
          return 'rejected';
        },
      });
    return { row, timeZone: account?.timeZone ?? config.timeZone, destinations };
  });
}

import { Refusal } from '@salon/contract/errors';
import type { PlaceSubscription, Subscription } from '@salon/contract/push';
import { iso } from '@salon/domain/time/dates';
import { DAY_MS } from '@salon/domain/time/duration';
import { and, desc, eq, exists, inArray, isNotNull, isNull, lt, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../db/database.ts';
import type { Customer } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { notSignedIn } from '../accounts/authenticate.ts';
import { sessions, users } from '../accounts/schema.ts';
import { webPushSubscriptions as subscriptions } from './schema.ts';

/** For one account or one place. The oldest gives way. */
const MAX_BROWSERS = 5;
/** Longer than any line's day. */
const PLACE_LIFETIME_MS = 2 * DAY_MS;

export const ofLiveSession = and(eq(sessions.id, subscriptions.sessionId), isNull(sessions.endedAt));

type Listener = Pick<typeof subscriptions.$inferInsert, 'sessionId' | 'barcode' | 'language'>;

/** `peers` are the subscriptions that share the limit. */
async function subscribe(
  tx: Db,
  deps: Deps,
  subscription: Subscription,
  listener: Listener,
  peers: SQL,
): Promise<void> {
  const { webPush } = deps.adapters;
  if (!webPush) throw new Refusal('unavailable', 'This server sends nothing to browsers');
  if (!webPush.accepts(subscription))
    throw new Refusal('invalid_request', "This is not a subscription at a browser's known push service");
  const row = { ...subscription, ...listener, createdAt: deps.clock.now() };
  await tx
    .insert(subscriptions)
    .values(row)
    .onConflictDoUpdate({ target: [subscriptions.endpoint, subscriptions.barcode], set: row });
  const surplus = tx
    .select({ id: subscriptions.id })
    .from(subscriptions)
    .where(peers)
    .orderBy(desc(subscriptions.createdAt))
    .offset(MAX_BROWSERS);
  await tx.delete(subscriptions).where(inArray(subscriptions.id, surplus));
}

export async function unsubscribeSession(db: Db, { sessionId }: Customer): Promise<void> {
  if (sessionId) await db.delete(subscriptions).where(eq(subscriptions.sessionId, sessionId));
}

/** A browser gets one account's alerts: those of whoever subscribed it last. */
export function subscribeSession(deps: Deps, customer: Customer, subscription: Subscription): Promise<void> {
  const { userId, sessionId } = customer;
  return deps.database.transaction(async (tx) => {
    const own = tx.select({ id: sessions.id }).from(sessions).where(eq(sessions.userId, userId));
    const locked =
      sessionId && (await tx.select().from(sessions).where(eq(sessions.id, sessionId)).for('update'));
    if (!locked?.length) throw notSignedIn();
    await unsubscribeSession(tx, customer);
    await subscribe(tx, deps, subscription, { sessionId }, inArray(subscriptions.sessionId, own));
  });
}

/** The caller has checked that the place is in a line. */
export function subscribePlace(
  tx: Db,
  deps: Deps,
  barcode: string,
  { subscription, language }: PlaceSubscription,
): Promise<void> {
  return subscribe(tx, deps, subscription, { barcode, language }, eq(subscriptions.barcode, barcode));
}

/** A condition on `users`: a push would reach a phone or a browser of theirs. */
export function hasDevice(db: Db, { adapters }: Deps): SQL | undefined {
  const browser = db
    .select({ id: subscriptions.id })
    .from(subscriptions)
    .innerJoin(sessions, ofLiveSession)
    .where(eq(sessions.userId, users.id));
  return or(adapters.push ? isNotNull(users.pushToken) : sql`false`, exists(browser));
}

export async function canPushReach(db: Db, deps: Deps, userId: string): Promise<boolean> {
  return (await db.$count(users, and(eq(users.id, userId), hasDevice(db, deps)))) > 0;
}

export async function browsersOf(
  db: Db,
  userId: string,
): Promise<{ endpoint: string; subscribedAt: string }[]> {
  const found = await db
    .select({ endpoint: subscriptions.endpoint, createdAt: subscriptions.createdAt })
    .from(subscriptions)
    .innerJoin(sessions, ofLiveSession)
    .where(eq(sessions.userId, userId))
    .orderBy(subscriptions.createdAt);
  return found.map(({ endpoint, createdAt }) => ({ endpoint, subscribedAt: iso(createdAt) }));
}

export async function forgetOldSubscriptions({ db, clock }: Deps): Promise<void> {
  const ended = db.select({ id: sessions.id }).from(sessions).where(isNotNull(sessions.endedAt));
  const pastPlace = and(
    isNotNull(subscriptions.barcode),
    lt(subscriptions.createdAt, clock.now() - PLACE_LIFETIME_MS),
  );
  await db.delete(subscriptions).where(or(pastPlace, inArray(subscriptions.sessionId, ended)));
}

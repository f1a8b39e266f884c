import { alertTag } from '@salon/contract/push';
import { isCalledOff } from '@salon/domain/line/admission';
import { minutesUntilLeaving } from '@salon/domain/line/check-in';
import type { LineWaits } from '@salon/domain/line/line-waits';
import { progressOf } from '@salon/domain/line/progress';
import { WALK_TO_CHAIR_MS } from '@salon/domain/line/standing';
import { isInLine } from '@salon/domain/line/states';
import { isOnTheWay, isTended } from '@salon/domain/line/store-line';
import { HOUR_MS, MINUTE_MS } from '@salon/domain/time/duration';
import type { Tx } from '../../db/database.ts';
import { enqueuePush } from '../push/outbox.ts';
import { type LineAlert, wordAlert } from './alert-wording.ts';
import type { PlaceRow, Told } from './schema.ts';
import type { StoreLine, StorePlace } from './store-line.ts';

/** An alert about a turn that arrives later than this would only mislead. */
const TURN_LIFETIME_MS = 15 * MINUTE_MS;
const CLOSURE_LIFETIME_MS = 12 * HOUR_MS;

interface Situation {
  waits: LineWaits;
  /** The places as they were stored before this change. */
  rows: ReadonlyMap<string, PlaceRow>;
}

interface News {
  alert?: LineAlert;
  told: readonly Told[];
}

function isUp(place: StorePlace, { order }: LineWaits, nowMs: number): boolean {
  const { state, chair, sinceMs } = progressOf(place, nowMs);
  // Someone can be called, held or taken by Next before they were ever at the front.
  if (state === 'cutting') return chair !== null && nowMs - sinceMs < WALK_TO_CHAIR_MS;
  if (state !== 'waiting') return isInLine(state);
  return (
    place === order.find((other) => progressOf(other, nowMs).state === 'waiting' && !isOnTheWay(other, nowMs))
  );
}

function shouldLeave(
  line: StoreLine,
  place: StorePlace,
  { order, waits }: LineWaits,
  nowMs: number,
): boolean {
  const { fromHome, promise, issuedAtMs, holder } = place;
  if (!fromHome?.travelMinutes || !order.includes(place)) return false;
  const party = line.places.filter((other) => other.holder?.checkInId === holder?.checkInId);
  if (party.some((member) => progressOf(member, nowMs).here)) return false;
  // While its counter is silent the line seems to stand still, so the promise is the better guide.
  const wait = isTended(line, nowMs)
    ? waits[order.indexOf(place)]
    : promise && { low: promise.low - (nowMs - issuedAtMs) / MINUTE_MS };
  return !!wait && minutesUntilLeaving(wait, fromHome.travelMinutes) === 0;
}

function newsFor(
  line: StoreLine,
  place: StorePlace,
  { waits, rows }: Situation,
  nowMs: number,
): News | undefined {
  const { told = [] } = place;
  const { state, ending } = progressOf(place, nowMs);
  const stored = rows.get(place.barcode);
  if (ending === 'day_ended' || ending === 'closed_now')
    return stored?.ending === ending
      ? undefined
      : { alert: ending === 'day_ended' ? ending : (line.closure?.reason ?? 'other'), told };
  if (isInLine(state) && isCalledOff(line, nowMs))
    return told.includes('called_off') ? undefined : { alert: 'called_off', told: [...told, 'called_off'] };
  if (isInLine(state) && (told.includes('called_off') || stored?.ending === 'day_ended'))
    return { alert: 'open_after_all', told: told.filter((what) => what !== 'called_off') };
  if (told.includes('next')) return undefined;
  if (isUp(place, waits, nowMs)) return { alert: 'next', told: [...told, 'next'] };
  if (told.includes('leave') || !shouldLeave(line, place, waits, nowMs)) return undefined;
  // Someone who checks in this moment reads it on the screen.
  return { alert: stored || place.fromHome?.booked ? 'leave' : undefined, told: [...told, 'leave'] };
}

export interface Addressee {
  /** The check-in's, or else the place's barcode. */
  id: string;
  userId?: string;
  /** Of a place that a browser watches. */
  barcode?: string;
  number?: number;
}

export async function sendAlert(
  tx: Tx,
  store: StoreLine['store'],
  { id, userId, barcode, number }: Addressee,
  alert: LineAlert,
  nowMs: number,
): Promise<void> {
  const isTurn = alert === 'leave' || alert === 'next';
  await enqueuePush(tx, {
    userId,
    barcode,
    wording: wordAlert(alert, store, number),
    route: userId ? '/line' : `/t/${barcode}`,
    tag: alertTag[isTurn ? alert : 'closure'](id),
    sendAt: nowMs,
    urgent: true,
    expiresAt: nowMs + (isTurn ? TURN_LIFETIME_MS : CLOSURE_LIFETIME_MS),
  });
}

/** Sends what the line's present state has to say, once for a party, and returns the line with that noted. */
export async function tellHolders(
  tx: Tx,
  line: StoreLine,
  situation: Situation,
  nowMs: number,
): Promise<StoreLine> {
  const partyOf = (place: StorePlace): string => place.holder?.checkInId ?? place.barcode;
  const toldByParty = new Map<string, readonly Told[]>();
  const listening = line.places
    .filter(({ holder, watched }) => holder || watched)
    .sort((a, b) => a.number - b.number);
  for (const place of listening) {
    const news = toldByParty.has(partyOf(place)) ? undefined : newsFor(line, place, situation, nowMs);
    if (!news) continue;
    toldByParty.set(partyOf(place), news.told);
    const { holder, watched, barcode, number } = place;
    const id = news.alert === 'next' ? barcode : partyOf(place);
    const addressee = { id, userId: holder?.userId, barcode: watched ? barcode : undefined, number };
    if (news.alert) await sendAlert(tx, line.store, addressee, news.alert, nowMs);
  }
  const places = line.places.map((place) => {
    const told = toldByParty.get(partyOf(place));
    return told ? { ...place, told } : place;
  });
  return { ...line, places };
}

import type { Reply } from '@salon/contract/endpoint';
import { type CheckIn, getLatestCheckIn } from '@salon/contract/queue';
import { BOOKING_CHECK_MS } from '@salon/domain/line/booking';
import { type KnownPlace, partyStanding, type Standing } from '@salon/domain/line/standing';
import { isInLine } from '@salon/domain/line/states';
import { HOUR_MS, SECOND_MS } from '@salon/domain/time/duration';
import type { UseQueryResult } from '@tanstack/react-query';
import { useNow } from '../../data/clock';
import { useApiQuery } from '../../data/queries';
import { useSession } from '../account/session';
import { isWaiting } from './standing';
import { type FollowedLine, useLine } from './use-line';

/** How long after its time a check-in that is over is still shown, and watched for an Undo at the counter. */
const RECENT_MS = 12 * HOUR_MS;

export type PartyPlace = CheckIn['places'][number] & KnownPlace;

export interface LatestCheckIn extends FollowedLine {
  query: UseQueryResult<Reply<typeof getLatestCheckIn>>;
  /** Undefined once it is long over. */
  checkIn: CheckIn | undefined;
  places: PartyPlace[];
  /** The one thing to tell the party. Undefined for a booked time that has not joined. */
  standing: Standing | undefined;
  /** A booked time that has yet to join the line. */
  booked: boolean;
  /** Booked or in line, so that the customer cannot check in again. */
  live: boolean;
  nowMs: number;
}

function isBooked(checkIn: CheckIn | null | undefined): boolean {
  return Boolean(checkIn && !checkIn.joinedAt && !checkIn.dropped);
}

/** The customer's latest check-in, as the live line has it. */
export function useCheckIn(): LatestCheckIn {
  const signedIn = useSession().status === 'signed-in';
  const nowMs = useNow(10 * SECOND_MS);
  const query = useApiQuery(getLatestCheckIn, undefined, {
    enabled: signedIn,
    // It is the server that joins the line for a booking.
    refetchInterval: ({ state }) => isBooked(state.data?.checkIn) && BOOKING_CHECK_MS / 2,
  });
  const latest = (signedIn && query.data?.checkIn) || undefined;
  const over = latest && !isBooked(latest) && !latest.places.some(({ state }) => isInLine(state));
  const checkIn = over && nowMs - Date.parse(latest.dueAt) > RECENT_MS ? undefined : latest;
  const places = checkIn?.places.map((place) => ({ ...place, day: checkIn.day })) ?? [];
  const mayChange = places.some(({ state, ending }) => state !== 'done' && ending !== 'gave_up');
  const followed = useLine(mayChange ? checkIn?.storeCode : undefined);
  const standing = partyStanding(places, followed.line, nowMs, checkIn?.travelMinutes);
  const booked = isBooked(checkIn);
  return {
    ...followed,
    query,
    checkIn,
    places,
    standing,
    booked,
    live: booked || isWaiting(standing),
    nowMs,
  };
}

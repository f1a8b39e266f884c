import type { Reply } from '@salon/contract/endpoint';
import { type CheckIn, getLatestCheckIn } from '@salon/contract/queue';
import { hasEnded, isInLine } from '@salon/domain/line/place';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../data/queries';
import { useSession } from '../account/session';
import { type Standing, standingOf } from './standing';
import { type FollowedLine, useLine } from './use-line';

export type PartyPlace = CheckIn['places'][number] & Standing;

export interface LatestCheckIn extends FollowedLine {
  query: UseQueryResult<Reply<typeof getLatestCheckIn>>;
  checkIn: CheckIn | undefined;
  places: PartyPlace[];
  /** The party's first place that is still in line. */
  first: PartyPlace | undefined;
}

/** The customer's latest check-in, with each place as the live line has it. */
export function useCheckIn(): LatestCheckIn {
  const signedIn = useSession().status === 'signed-in';
  const query = useApiQuery(getLatestCheckIn, undefined, { enabled: signedIn });
  const checkIn = (signedIn && query.data?.checkIn) || undefined;
  const open = checkIn?.places.some(({ state }) => !hasEnded(state));
  const followed = useLine(open ? checkIn?.storeCode : undefined);
  const places =
    checkIn?.places.map((place) => ({
      ...place,
      ...standingOf({ ...place, day: checkIn.day }, followed.line),
    })) ?? [];
  return { ...followed, query, checkIn, places, first: places.find(({ state }) => isInLine(state)) };
}

import { getBookableTimes } from '@salon/contract/bookings';
import type { Reply } from '@salon/contract/endpoint';
import { MINUTE_MS } from '@salon/domain/time/duration';
import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApiQuery } from '../../data/queries';

type Times = Reply<typeof getBookableTimes>;
export type BookableTime = Times['times'][number];

/** None is kept on the device, since nothing can be booked offline. */
export function useBookableTimes(code: string): UseQueryResult<Times> {
  return useApiQuery(
    getBookableTimes,
    { params: { code } },
    { keep: false, refetchInterval: MINUTE_MS, subscribed: useIsFocused() },
  );
}

import type { Position } from '@salon/domain/stores/distance';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryClient } from '../../data/query-client';
import { useSettings } from '../../data/settings';
import { type Located, locate } from '../../device/location';

// Held in memory only: the position is neither stored nor sent.
const KEY = ['position'];

export interface Origin extends Position {
  /** Null for the customer's own position. */
  station: string | null;
}

/** Where distances are measured from: the customer if they allow it, else their saved station. */
export function useOrigin(): { origin: Origin | null; location: Located['state'] | undefined } {
  const { stationName, stationLat, stationLon } = useSettings();
  const { data } = useQuery({
    queryKey: KEY,
    queryFn: () => locate(false),
    staleTime: MINUTE_MS,
    networkMode: 'always',
  });
  const position = data?.state === 'found' ? data.position : undefined;
  const origin = useMemo(() => {
    if (position) return { ...position, station: null };
    if (stationLat === null || stationLon === null) return null;
    return { lat: stationLat, lon: stationLon, station: stationName ?? '' };
  }, [position, stationName, stationLat, stationLon]);
  return { origin, location: data?.state };
}

/** Opens the permission dialog where that is still possible. */
export async function askPosition(): Promise<Located> {
  const located = await locate(true);
  queryClient.setQueryData(KEY, located);
  return located;
}

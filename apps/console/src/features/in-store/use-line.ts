import { useDocumentVisibility, useNetwork } from '@mantine/hooks';
import type { Call } from '@salon/contract/client';
import type { OwnDevice } from '@salon/contract/devices';
import { followLine } from '@salon/contract/follow-line';
import type { PublicLine } from '@salon/contract/queue';
import { useEffect, useState } from 'react';
import { savedKey } from './connection.ts';

interface FollowedLine {
  line?: PublicLine;
  lost: boolean;
}

export function useLine(api: Call, { kind, storeCode }: OwnDevice): FollowedLine {
  const [followed, setFollowed] = useState<FollowedLine>({ lost: false });
  const inBackground = useDocumentVisibility() === 'hidden';
  // A stream takes most of a minute to find that it is dead, and the browser often knows at once.
  const { online } = useNetwork();
  useEffect(() => {
    const onLost = (): void => setFollowed(({ line }) => ({ line, lost: true }));
    if (!online) onLost();
    return followLine({
      api,
      baseUrl: '',
      fetch: (url, init) => fetch(url, init),
      storeCode,
      deviceKey: savedKey(kind) ?? undefined,
      inBackground,
      onLine: (line) => setFollowed({ line, lost: false }),
      onLost,
    });
  }, [api, kind, storeCode, inBackground, online]);
  return followed;
}

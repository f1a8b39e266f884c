import { useDocumentVisibility, useNetwork } from '@mantine/hooks';
import type { Call } from '@salon/contract/client';
import { followLine } from '@salon/contract/follow-line';
import type { PublicLine } from '@salon/contract/queue';
import { useEffect, useState } from 'react';

interface FollowedLine {
  line?: PublicLine;
  lost: boolean;
}

export function useLine(api: Call, storeCode: string): FollowedLine {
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
      inBackground,
      onLine: (line) => setFollowed({ line, lost: false }),
      onLost,
    });
  }, [api, storeCode, inBackground, online]);
  return followed;
}

import { useDocumentVisibility } from '@mantine/hooks';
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
  useEffect(
    () =>
      followLine({
        api,
        baseUrl: '',
        fetch: (url, init) => fetch(url, init),
        storeCode,
        inBackground,
        onLine: (line) => setFollowed({ line, lost: false }),
        onLost: () => setFollowed(({ line }) => ({ line, lost: true })),
      }),
    [api, storeCode, inBackground],
  );
  return followed;
}

import { Group, Loader, Progress, Stack, Text } from '@mantine/core';
import { getImportProgress } from '@salon/contract/imports';
import { SECOND_MS } from '@salon/domain/time/duration';
import { type ReactNode, useState } from 'react';
import { useNow } from '../../data/clock.ts';
import { useRead } from '../../data/queries.ts';
import { importStrings } from '../../strings/imports.ts';
import { useStrings } from '../../strings/language.ts';

const POLL_MS = 500;

export function ImportProgress({ label, id }: { label: string; id: string }): ReactNode {
  const t = useStrings(importStrings);
  const nowMs = useNow(SECOND_MS);
  const [startMs] = useState(nowMs);
  const share = useRead(getImportProgress, { params: { id } }, { refetchInterval: POLL_MS }).data?.share ?? 0;
  // A poll that reaches another server process learns nothing.
  const [furthest, setFurthest] = useState(0);
  if (share > furthest) setFurthest(share);
  return (
    <Stack gap="xs">
      <Group gap="xs">
        <Loader color="ink" size="xs" />
        <Text role="status">{label}</Text>
        <Text c="dimmed" ff="monospace">
          {t.elapsed(Math.round((nowMs - startMs) / SECOND_MS))}
        </Text>
      </Group>
      <Progress color="ink" radius={0} value={Math.floor(furthest * 100)} aria-label={label} />
    </Stack>
  );
}

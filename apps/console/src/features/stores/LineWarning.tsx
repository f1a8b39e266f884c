import { Alert } from '@mantine/core';
import { listWaits } from '@salon/contract/waits';
import { SECOND_MS } from '@salon/domain/time/duration';
import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useRead } from '../../data/queries.ts';
import { useStrings } from '../../strings/language.ts';
import { storesStrings } from '../../strings/stores.ts';

/** Shown before a change to these stores' hours, zone or activity is saved, if anyone is in their lines. */
export function LineWarning({ codes }: { codes: readonly string[] }): ReactNode {
  const t = useStrings(storesStrings);
  const { data } = useRead(listWaits, {}, { enabled: codes.length > 0, refetchInterval: 10 * SECOND_MS });
  const changed = new Set(codes);
  // A typed count has no `checkIn`, and no line to end.
  const lines =
    data?.waits.filter((wait) => changed.has(wait.storeCode) && wait.waiting > 0 && 'checkIn' in wait) ?? [];
  if (lines.length === 0) return null;
  const people = lines.reduce((sum, { waiting }) => sum + waiting, 0);
  return (
    <Alert color="warn" icon={<TriangleAlert />} title={t.inLine(people, lines.length)}>
      {t.inLineBody}
    </Alert>
  );
}

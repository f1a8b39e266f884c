import { Text } from '@mantine/core';
import { DRAW_TIMEOUT_MS, type DrawSummary, listDraws, runDraw } from '@salon/contract/draws';
import type { ReactNode } from 'react';
import { useWrite } from '../../data/queries.ts';
import { drawsStrings } from '../../strings/draws.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { Confirm } from '../../ui/Dialog.tsx';
import { notifyDone } from '../../ui/notify.ts';
import { PrizeList } from './PrizeList.tsx';

export function RunDialog({ draw, onClose }: { draw: DrawSummary; onClose: () => void }): ReactNode {
  const t = useStrings(drawsStrings);
  const format = useFormat();
  const run = useWrite(runDraw, {
    repeatable: true,
    refresh: [listDraws],
    onSuccess: ({ winners, entries }) => {
      notifyDone(t.ran(winners, entries));
      onClose();
    },
  });
  return (
    <Confirm
      title={t.runTitle(format.month(draw.month))}
      action={t.run}
      busy={run.isPending}
      onConfirm={() => run.mutate({ params: { month: draw.month }, timeoutMs: DRAW_TIMEOUT_MS })}
      onClose={onClose}
    >
      <Text>{t.runWarning(draw.entries)}</Text>
      <PrizeList prizes={draw.prizes} />
    </Confirm>
  );
}

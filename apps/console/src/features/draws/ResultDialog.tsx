import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import { DRAW_TIMEOUT_MS, type DrawSummary, recomputeDraw } from '@salon/contract/draws';
import type { ReactNode } from 'react';
import { useWrite } from '../../data/queries.ts';
import { drawsStrings } from '../../strings/draws.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { Dialog } from '../../ui/Dialog.tsx';
import { PrizeList } from './PrizeList.tsx';

function Fact({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <div>
      <div className="section-label">{label}</div>
      {children}
    </div>
  );
}

export function ResultDialog({ draw, onClose }: { draw: DrawSummary; onClose: () => void }): ReactNode {
  const t = useStrings(drawsStrings);
  const format = useFormat();
  const recompute = useWrite(recomputeDraw, { repeatable: true });
  const { month, result } = draw;
  const check = recompute.data;
  if (!result) return null;
  return (
    <Dialog title={t.resultTitle(format.month(month))} onClose={onClose}>
      <Stack>
        <Fact label={t.drawnAt}>{format.fullDateTime(result.drawnAt)}</Fact>
        <Fact label={t.prizes}>
          <PrizeList prizes={draw.prizes} />
        </Fact>
        <Fact label={t.seed}>
          <Text ff="monospace" style={{ overflowWrap: 'anywhere' }}>
            {result.seed}
          </Text>
        </Fact>
        <Text c="dimmed">{t.recomputeHint}</Text>
        {check && (
          <Alert color={check.matches ? 'good' : 'danger'}>
            {check.matches ? t.matches(check.winners) : t.differs(check.differences, check.entries)}
          </Alert>
        )}
        <Group justify="end">
          <Button
            loading={recompute.isPending}
            onClick={() => recompute.mutate({ params: { month }, timeoutMs: DRAW_TIMEOUT_MS })}
          >
            {t.recompute}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}

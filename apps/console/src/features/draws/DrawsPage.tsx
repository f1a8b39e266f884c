import { Alert, Badge, Box, Button, Group, Stack, Text } from '@mantine/core';
import { type DrawSummary, listDraws } from '@salon/contract/draws';
import { TriangleAlert } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useRead } from '../../data/queries.ts';
import { drawsStrings } from '../../strings/draws.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { Page, Slip } from '../../ui/Page.tsx';
import { type Column, PagedTable } from '../../ui/PagedTable.tsx';
import { Loaded } from '../../ui/states.tsx';
import { PrizeList } from './PrizeList.tsx';
import { PrizesDialog } from './PrizesDialog.tsx';
import { ResultDialog } from './ResultDialog.tsx';
import { RunDialog } from './RunDialog.tsx';

const STATUS_COLORS = {
  upcoming: 'ink',
  open: 'accent',
  due: 'warn',
  drawn: 'good',
  noEntries: 'ink',
} as const;

/** A month that ended with no entries has nobody to draw. */
function statusOf({ status, entries }: DrawSummary): keyof typeof STATUS_COLORS {
  return status === 'due' && entries === 0 ? 'noEntries' : status;
}

function Count({ count, ofWhich }: { count: string; ofWhich: string }): ReactNode {
  return (
    <>
      {count}
      <Text size="xs" c="dimmed" ff="text">
        {ofWhich}
      </Text>
    </>
  );
}

export default function DrawsPage(): ReactNode {
  const t = useStrings(drawsStrings);
  const title = useStrings(menuStrings).draws;
  const format = useFormat();
  const query = useRead(listDraws);
  const [opened, open] = useState<{ Dialog: typeof RunDialog; draw: DrawSummary }>();
  // With no prizes, customers were told of no draw.
  const due = query.data?.draws.filter((draw) => statusOf(draw) === 'due' && draw.prizes.length > 0) ?? [];

  const columns: Column<DrawSummary>[] = [
    {
      header: t.month,
      cell: (draw) => (
        <Stack gap={4} w="max-content">
          <Text fw={700}>{format.month(draw.month)}</Text>
          <Badge color={STATUS_COLORS[statusOf(draw)]}>{t[statusOf(draw)]}</Badge>
        </Stack>
      ),
    },
    {
      header: t.prizes,
      cell: (draw) => (
        <Box miw={150}>
          <PrizeList prizes={draw.prizes} />
          {!draw.result && draw.termsFrom && draw.termsFrom !== draw.month && (
            <Text size="xs" c="dimmed">
              {t.inherited(format.month(draw.termsFrom))}
            </Text>
          )}
          <Group gap="xs" mt="xs">
            <Button
              variant="default"
              size="xs"
              onClick={() => open({ Dialog: draw.result ? ResultDialog : PrizesDialog, draw })}
            >
              {draw.result ? t.result : t.edit}
            </Button>
            {statusOf(draw) === 'due' && (
              <Button
                size="xs"
                disabled={draw.prizes.length === 0}
                onClick={() => open({ Dialog: RunDialog, draw })}
              >
                {t.run}
              </Button>
            )}
          </Group>
        </Box>
      ),
    },
    {
      header: t.entries,
      numeric: true,
      cell: ({ entries, unissuedEntries }) => (
        <Count count={format.number(entries)} ofWhich={t.unissued(format.number(unissuedEntries))} />
      ),
    },
    {
      header: t.winners,
      numeric: true,
      cell: ({ result }) =>
        result ? (
          <Count count={format.number(result.winners)} ofWhich={t.redeemed(format.number(result.redeemed))} />
        ) : (
          '–'
        ),
    },
  ];

  return (
    <Page title={title} description={t.intro}>
      {due.length > 0 && (
        <Alert color="warn" icon={<TriangleAlert />}>
          {t.undrawn(due.map(({ month }) => format.month(month)).join(', '))}
        </Alert>
      )}
      <Slip>
        <Loaded query={query}>
          {({ draws }) => (
            <PagedTable
              label={title}
              columns={columns}
              rows={draws}
              rowKey={({ month }) => month}
              empty={null}
            />
          )}
        </Loaded>
        <Text size="sm" c="dimmed">
          {t.unissuedMeaning}
        </Text>
      </Slip>
      {opened && <opened.Dialog draw={opened.draw} onClose={() => open(undefined)} />}
    </Page>
  );
}

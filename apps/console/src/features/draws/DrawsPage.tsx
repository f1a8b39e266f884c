import { Alert, Badge, Box, Button, Stack, Text } from '@mantine/core';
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

const STATUS_COLORS = { upcoming: 'ink', open: 'accent', due: 'warn', drawn: 'good' } as const;

export default function DrawsPage(): ReactNode {
  const t = useStrings(drawsStrings);
  const title = useStrings(menuStrings).draws;
  const format = useFormat();
  const query = useRead(listDraws);
  const [opened, open] = useState<{ Dialog: typeof RunDialog; draw: DrawSummary }>();
  const due = query.data?.draws.filter(({ status }) => status === 'due') ?? [];

  const columns: Column<DrawSummary>[] = [
    {
      header: t.month,
      cell: ({ month, status }) => (
        <Stack gap={4} w="max-content">
          <Text fw={700}>{format.month(month)}</Text>
          <Badge color={STATUS_COLORS[status]}>{t[status]}</Badge>
        </Stack>
      ),
    },
    {
      header: t.prizes,
      cell: ({ prizes, month, termsFrom, result }) => (
        <Box miw={180}>
          <PrizeList prizes={prizes} />
          {!result && termsFrom && termsFrom !== month && (
            <Text size="xs" c="dimmed">
              {t.inherited(format.month(termsFrom))}
            </Text>
          )}
        </Box>
      ),
    },
    { header: t.entries, numeric: true, cell: ({ entries }) => format.number(entries) },
    { header: t.unissued, numeric: true, cell: ({ unissuedEntries }) => format.number(unissuedEntries) },
    {
      header: t.winners,
      numeric: true,
      cell: ({ result }) => (result ? format.number(result.winners) : '–'),
    },
    {
      header: t.redeemed,
      numeric: true,
      cell: ({ result }) => (result ? format.number(result.redeemed) : '–'),
    },
    {
      header: t.actions,
      cell: (draw) => (
        <Stack gap="xs" w="max-content">
          <Button
            variant="default"
            size="xs"
            onClick={() => open({ Dialog: draw.result ? ResultDialog : PrizesDialog, draw })}
          >
            {draw.result ? t.result : t.edit}
          </Button>
          {draw.status === 'due' && (
            <Button
              size="xs"
              disabled={draw.prizes.length === 0}
              onClick={() => open({ Dialog: RunDialog, draw })}
            >
              {t.run}
            </Button>
          )}
        </Stack>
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

import { Box, Table, Text } from '@mantine/core';
import type { WaitHeatMap } from '@salon/contract/forecast';
import type { ReactNode } from 'react';
import { busyHoursStrings } from '../../strings/busy-hours.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { Empty } from '../../ui/states.tsx';

/** Any deeper, and the figure on it would lose contrast. */
const DEEPEST_PERCENT = 55;

export function HeatMap({ from, to, weekdays }: WaitHeatMap): ReactNode {
  const t = useStrings(busyHoursStrings);
  const format = useFormat();
  const cells = weekdays.flatMap((row, weekday) =>
    row.flatMap((waiting, hour) => (waiting === null ? [] : { weekday, hour, waiting })),
  );
  const [busiest] = cells.toSorted((a, b) => b.waiting - a.waiting);
  if (!busiest) return <Empty title={t.noData} hint={t.noDataHint} />;
  const hours = [...new Set(cells.map(({ hour }) => hour))].sort((a, b) => a - b);
  const shade = (waiting: number): string =>
    `color-mix(in srgb, var(--salon-accent) ${(waiting / Math.max(busiest.waiting, 1)) * DEEPEST_PERCENT}%, var(--salon-paper))`;

  return (
    <>
      <Text fw={700}>
        {t.busiest(format.shortWeekday(busiest.weekday), busiest.hour, format.number(busiest.waiting, 1))}
      </Text>
      <Box component="section" aria-label={format.days(from, to)} tabIndex={0} style={{ overflowX: 'auto' }}>
        <Table
          withRowBorders={false}
          horizontalSpacing={4}
          verticalSpacing="sm"
          ff="monospace"
          ta="center"
          fz="xs"
        >
          <Table.Caption>{format.days(from, to)}</Table.Caption>
          <Table.Thead>
            <Table.Tr>
              <Table.Th>{t.weekday}</Table.Th>
              {hours.map((hour) => (
                <Table.Th key={hour} ta="center">
                  {hour}
                </Table.Th>
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {[...weekdays.entries()].map(([weekday, row]) => (
              <Table.Tr key={weekday}>
                <Table.Th scope="row">{format.shortWeekday(weekday)}</Table.Th>
                {hours.map((hour) => {
                  const waiting = row[hour] ?? null;
                  return (
                    <Table.Td
                      key={hour}
                      bg={waiting === null ? undefined : shade(waiting)}
                      bd="2px solid var(--salon-paper)"
                    >
                      {waiting === null ? '–' : format.number(waiting, 1)}
                    </Table.Td>
                  );
                })}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Box>
    </>
  );
}

import { Box, Button, Table, Text } from '@mantine/core';
import type { StaffingPlan } from '@salon/contract/staffing';
import { MIN_DAYS } from '@salon/domain/reports/staffing-plan';
import type { ReactNode } from 'react';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { staffingStrings } from '../../strings/staffing.ts';

/** Any deeper, and the small figure on it would lose contrast. */
const DEEPEST_PERCENT = 40;

interface WeekGridProps {
  weekdays: StaffingPlan['weekdays'];
  chosen: number;
  onChoose: (weekday: number) => void;
}

export function WeekGrid({ weekdays, chosen, onChoose }: WeekGridProps): ReactNode {
  const t = useStrings(staffingStrings);
  const format = useFormat();
  const all = weekdays.flatMap((day) => day.hours);
  const hours = [...new Set(all.map(({ hour }) => hour))].sort((a, b) => a - b);
  const most = Math.max(...all.map(({ stylists }) => stylists));

  function cell(planned: (typeof all)[number] | undefined, hour: number): ReactNode {
    if (!planned) return <Table.Td key={hour} />;
    const shade = `color-mix(in srgb, var(--salon-accent) ${(DEEPEST_PERCENT * planned.stylists) / most}%, var(--salon-paper))`;
    return (
      <Table.Td key={hour} bg={shade} bd="2px solid var(--salon-paper)">
        <Text ff="monospace" size="lg" fw={700} lh={1.1}>
          {planned.stylists}
        </Text>
        <Text ff="monospace" size="xs">
          {format.number(planned.worked, 1)}
        </Text>
      </Table.Td>
    );
  }

  return (
    <Box component="section" aria-label={t.week} tabIndex={0} style={{ overflowX: 'auto' }}>
      <Table withRowBorders={false} horizontalSpacing={4} verticalSpacing={4} ta="center">
        <Table.Thead>
          <Table.Tr>
            <Table.Th w={72}>{t.weekday}</Table.Th>
            {hours.map((hour) => (
              <Table.Th key={hour} ta="center">
                {hour % 24}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {[...weekdays.entries()].map(([weekday, day]) => (
            <Table.Tr key={weekday}>
              <Table.Th scope="row">
                <Button
                  data-repeatable
                  w={64}
                  px={0}
                  variant={weekday === chosen ? 'filled' : 'default'}
                  aria-pressed={weekday === chosen}
                  disabled={day.hours.length === 0}
                  onClick={() => onChoose(weekday)}
                >
                  {format.shortWeekday(weekday)}
                </Button>
              </Table.Th>
              {day.hours.length > 0 ? (
                hours.map((hour) =>
                  cell(
                    day.hours.find((planned) => planned.hour === hour),
                    hour,
                  ),
                )
              ) : (
                <Table.Td colSpan={hours.length} c="dimmed" ta="left">
                  {day.state === 'closed' ? t.closed : t.tooFewDays(day.days, MIN_DAYS)}
                </Table.Td>
              )}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Box>
  );
}

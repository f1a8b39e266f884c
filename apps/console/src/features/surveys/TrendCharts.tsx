import '@mantine/charts/styles.css';
import { LineChart } from '@mantine/charts';
import { Group, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import type { ScoredPeriod } from '@salon/contract/survey-reports';
import { SCORES } from '@salon/domain/visits/survey';
import type { ReactNode } from 'react';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { questionStrings, surveysStrings } from '../../strings/surveys.ts';
import { MEASURES, meanOf } from './score-columns.tsx';

/** One chart for each question, all on one scale: six lines in one chart would differ only by colour. */
export function TrendCharts({ periods }: { periods: ScoredPeriod[] }): ReactNode {
  const t = useStrings(surveysStrings);
  const names = useStrings(questionStrings);
  const format = useFormat();
  return (
    <SimpleGrid cols={{ base: 1, xs: 2, lg: 3 }} spacing="lg">
      {MEASURES.map((measure) => {
        const data = periods.map((period) => ({
          day: format.shortDay(period.lastDay),
          mean: meanOf(period, measure),
        }));
        return (
          <Stack key={measure} gap={4}>
            <Group justify="space-between" align="baseline">
              <Title order={3}>{names[measure]}</Title>
              <Text ff="monospace" fz={28} fw={700}>
                {format.number(data.at(-1)?.mean ?? 0, 2)}
              </Text>
            </Group>
            <LineChart
              role="img"
              aria-label={t.chartOf(names[measure])}
              h={160}
              data={data}
              dataKey="day"
              series={[
                {
                  name: 'mean',
                  label: names[measure],
                  color: `var(--salon-${measure === 'overall' ? 'accent' : 'ink'})`,
                },
              ]}
              curveType="linear"
              dotProps={{ r: 2 }}
              valueFormatter={(mean) => format.number(mean, 2)}
              yAxisProps={{
                domain: [1, 5],
                ticks: [...SCORES],
                width: 24,
                interval: 0,
                tickFormatter: String,
              }}
              xAxisProps={{ minTickGap: 24 }}
              gridColor="var(--salon-rule)"
              lineChartProps={{ accessibilityLayer: false, margin: { top: 12, right: 4 } }}
            />
          </Stack>
        );
      })}
    </SimpleGrid>
  );
}

import '@mantine/charts/styles.css';
import { BarChart, LineChart } from '@mantine/charts';
import { Stack, Title } from '@mantine/core';
import type { Grouping, ReportRow } from '@salon/contract/reports';
import type { Measure } from '@salon/domain/reports/figures';
import type { ReactNode } from 'react';
import { useStrings } from '../../strings/language.ts';
import { reportsStrings } from '../../strings/reports.ts';
import { useMeasures } from './use-measures.ts';

const MAX_STORE_BARS = 20;
/** Past this, bars are too thin to tell apart. */
const MAX_BARS = 31;

export function ReportChart({
  rows,
  by,
  measure,
}: {
  rows: ReportRow[];
  by: Grouping;
  measure: Measure;
}): ReactNode {
  const t = useStrings(reportsStrings);
  const { names, shown, labelOf } = useMeasures();
  const charted =
    by === 'store'
      ? rows
          .toSorted((a, b) => Number(b.figures[measure]) - Number(a.figures[measure]))
          .slice(0, MAX_STORE_BARS)
      : rows;
  const title =
    charted.length < rows.length ? `${names[measure]} · ${t.highest(charted.length)}` : names[measure];
  const shared = {
    role: 'img',
    'aria-label': t.chartOf(title),
    h: 260,
    data: charted.map((row) => ({
      label: labelOf(row, by),
      now: row.figures[measure],
      before: row.before[measure],
    })),
    dataKey: 'label',
    series: [
      { name: 'before', label: t.periodBefore, color: 'var(--salon-edge)', strokeDasharray: '4 3' },
      { name: 'now', label: t.thisPeriod, color: 'var(--salon-accent)' },
    ],
    withLegend: true,
    valueFormatter: (value: number) => shown(measure, value),
    xAxisProps: { minTickGap: 12 },
    gridColor: 'var(--salon-rule)',
  };
  return (
    <Stack gap={0}>
      <Title order={2}>{title}</Title>
      {charted.length > MAX_BARS ? (
        <LineChart
          {...shared}
          curveType="linear"
          withDots={false}
          strokeWidth={1.5}
          connectNulls={false}
          lineChartProps={{ accessibilityLayer: false }}
        />
      ) : (
        <BarChart {...shared} maxBarWidth={32} barChartProps={{ accessibilityLayer: false, barGap: 1 }} />
      )}
    </Stack>
  );
}

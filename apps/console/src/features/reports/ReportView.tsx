import { Button, Group, Text } from '@mantine/core';
import {
  exportReport,
  exportReportDays,
  GROUPINGS,
  getReport,
  type ReportQuery,
} from '@salon/contract/reports';
import type { Measure } from '@salon/domain/reports/figures';
import { type ReactNode, useState } from 'react';
import { api } from '../../data/api.ts';
import { useRead } from '../../data/queries.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { reportsStrings } from '../../strings/reports.ts';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { Slip } from '../../ui/Page.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import { ReportChart } from './ReportChart.tsx';
import { ReportTable } from './ReportTable.tsx';
import { Totals } from './Totals.tsx';

interface ReportViewProps {
  query: ReportQuery;
  today: string;
  onChange: (changes: Partial<ReportQuery>) => void;
}

export function ReportView({ query, today, onChange }: ReportViewProps): ReactNode {
  const t = useStrings(reportsStrings);
  const format = useFormat();
  const [measure, setMeasure] = useState<Measure>('served');
  const read = useRead(getReport, { query }, { keepPrevious: true });
  const { by, ...period } = query;
  const fileName = (kind: string): string =>
    `${[period.store ?? 'report', kind, period.from, period.to].join('_')}.csv`;

  return (
    <Loaded query={read}>
      {(report) =>
        report.total.figures.issued + report.total.before.issued === 0 ? (
          <Slip>
            <Empty title={t.none} hint={t.noneHint} />
          </Slip>
        ) : (
          <>
            <Slip>
              <Text c="dimmed">
                {t.compared(
                  format.days(report.from, report.to),
                  format.days(report.periodBefore.from, report.periodBefore.to),
                )}
                {report.to >= today && t.todaySoFar}
              </Text>
              <Totals total={report.total} charted={measure} onChart={setMeasure} />
            </Slip>
            <Slip>
              <Group justify="space-between">
                <Button.Group>
                  {GROUPINGS.map((grouping) => (
                    <Button
                      key={grouping}
                      data-repeatable
                      px="sm"
                      variant={grouping === by ? 'filled' : 'default'}
                      aria-pressed={grouping === by}
                      onClick={() => onChange({ by: grouping })}
                    >
                      {t[grouping]}
                    </Button>
                  ))}
                </Button.Group>
                <Group gap="xs">
                  <DownloadButton
                    fileName={fileName(`by-${by}`)}
                    fetchFile={() => api(exportReport, { query })}
                  />
                  <DownloadButton
                    label={t.exportDays}
                    tooLarge={t.tooManyRows}
                    fileName={fileName('days')}
                    fetchFile={() => api(exportReportDays, { query: period })}
                  />
                </Group>
              </Group>
              <ReportChart rows={report.rows} by={report.by} measure={measure} />
              <ReportTable
                key={report.by}
                rows={report.rows}
                by={report.by}
                linkTo={(store) => `?${new URLSearchParams({ ...period, store })}`}
              />
            </Slip>
          </>
        )
      }
    </Loaded>
  );
}

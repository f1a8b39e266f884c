import { Alert, Stack, Text } from '@mantine/core';
import { isRefusal } from '@salon/contract/errors';
import {
  type BadRow,
  type FileReport,
  groupBadRows,
  type ImportProblem,
  rowRanges,
} from '@salon/contract/imports';
import { guardFormula } from '@salon/domain/text/formula';
import { CircleAlert, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { causeStrings } from '../../strings/causes.ts';
import { importStrings } from '../../strings/imports.ts';
import { useStrings } from '../../strings/language.ts';
import { DownloadButton } from '../../ui/DownloadButton.tsx';
import { Failed } from '../../ui/states.tsx';

function Fault({ problem, rows }: { problem: ImportProblem; rows: string | undefined }): ReactNode {
  const t = useStrings(importStrings);
  const { reason, sheet, column, value } = problem;
  return (
    <div>
      <Text ff="monospace" size="sm" lineClamp={4} style={{ overflowWrap: 'anywhere' }}>
        {[sheet && t.sheet(sheet), rows && t.rows(rows), column, value].filter(Boolean).join(' › ')}
      </Text>
      <Text>{useStrings(causeStrings)[reason]}</Text>
    </div>
  );
}

function BadRows({ badRows, badRowCount }: Pick<FileReport, 'badRows' | 'badRowCount'>): ReactNode {
  const t = useStrings(importStrings);
  const causes = useStrings(causeStrings);
  const cellsOf = ({ sheet, row, column, value, reason }: BadRow): string[] => [
    sheet ?? '',
    String(row),
    column,
    value,
    causes[reason],
  ];
  const lineOf = (cells: string[]): string =>
    cells.map((cell) => `"${guardFormula(cell).replaceAll('"', '""')}"`).join();
  const file = async (): Promise<Response> =>
    new Response(`\uFEFF${[t.badRowsHeader.split(','), ...badRows.map(cellsOf)].map(lineOf).join('\r\n')}`);
  return (
    <Stack gap="xs" align="start">
      {groupBadRows(badRows).map((group) => (
        <Fault key={`${group[0].sheet} ${group[0].row}`} problem={group[0]} rows={rowRanges(group)} />
      ))}
      {badRowCount > badRows.length && <Text>{t.moreBadRows(badRowCount - badRows.length)}</Text>}
      <DownloadButton fileName="bad-rows.csv" label={t.downloadBadRows} fetchFile={file} />
    </Stack>
  );
}

export function SkippedRows({ report }: { report: FileReport }): ReactNode {
  const t = useStrings(importStrings);
  if (report.badRowCount === 0) return null;
  return (
    <Alert color="warn" icon={<TriangleAlert />} title={t.skipped(report.badRowCount)}>
      <BadRows {...report} />
    </Alert>
  );
}

export function problemIn(error: Error | null): ImportProblem | undefined {
  return isRefusal(error, 'import_invalid') ? (error.details as ImportProblem | undefined) : undefined;
}

export function ImportRefusal({ error }: { error: Error }): ReactNode {
  const t = useStrings(importStrings);
  const problem = problemIn(error);
  if (!problem && !isRefusal(error, 'too_large')) return <Failed error={error} />;
  const { badRows = [], badRowCount = 0 } = problem ?? {};
  const isAboutRows = badRows[0]?.reason === problem?.reason;
  return (
    <Alert color="danger" icon={<CircleAlert />} title={t.refused}>
      {!problem && t.tooLarge}
      {problem &&
        (isAboutRows ? (
          <BadRows {...{ badRows, badRowCount }} />
        ) : (
          <Fault problem={problem} rows={problem.row?.toString()} />
        ))}
    </Alert>
  );
}

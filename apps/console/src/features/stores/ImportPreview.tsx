import { Alert, SimpleGrid, Stack, Text } from '@mantine/core';
import { isRefusal } from '@salon/contract/errors';
import type { ImportProblem, StoreImportReport, WaitImportReport } from '@salon/contract/imports';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { causeStrings } from '../../strings/causes.ts';
import { commonStrings } from '../../strings/common.ts';
import { useFormat } from '../../strings/format.ts';
import { importStrings } from '../../strings/imports.ts';
import { useStrings } from '../../strings/language.ts';
import { PagedTable } from '../../ui/PagedTable.tsx';
import { Failed } from '../../ui/states.tsx';

export type ImportReport = StoreImportReport | WaitImportReport;

export function changedIn(report: ImportReport): number {
  return 'updated' in report ? report.updated : report.replaced;
}

function StoreChanges({ report: { changes, added, updated } }: { report: StoreImportReport }): ReactNode {
  const t = useStrings(importStrings);
  const common = useStrings(commonStrings);
  const unlisted = added + updated - changes.length;
  return (
    <>
      <PagedTable
        label={t.changes}
        columns={[
          { header: common.store, cell: ({ code, name }) => `${code} ${name}` },
          { header: t.change, cell: ({ isNew, columns }) => (isNew ? t.newStore : columns.join(', ')) },
        ]}
        rows={changes}
        rowKey={({ code }) => code}
        empty={null}
      />
      {unlisted > 0 && <Text c="dimmed">{t.andMore(unlisted)}</Text>}
    </>
  );
}

function WaitSpan({ report: { stores, firstAt, lastAt, future } }: { report: WaitImportReport }): ReactNode {
  const t = useStrings(importStrings);
  const format = useFormat();
  return (
    <>
      {firstAt && lastAt && (
        <Text>{t.span(stores, format.fullDateTime(firstAt), format.fullDateTime(lastAt))}</Text>
      )}
      {future > 0 && <Text c="warn">{t.future(future)}</Text>}
    </>
  );
}

export function ImportPreview({ report }: { report: ImportReport }): ReactNode {
  const t = useStrings(importStrings);
  const format = useFormat();
  const counts = { added: report.added, updated: changedIn(report), unchanged: report.unchanged };
  return (
    <Stack pt="md" className="tear-line">
      <SimpleGrid cols={3} role="status">
        {(['added', 'updated', 'unchanged'] as const).map((name) => (
          <div key={name}>
            <div className="section-label">{t[name]}</div>
            <Text fz={28} fw={800} ff="monospace">
              {format.number(counts[name])}
            </Text>
          </div>
        ))}
      </SimpleGrid>
      {'changes' in report ? <StoreChanges report={report} /> : <WaitSpan report={report} />}
      {counts.added + counts.updated === 0 && <Text>{t.nothingNew}</Text>}
    </Stack>
  );
}

export function ImportRefusal({ error }: { error: Error }): ReactNode {
  const t = useStrings(importStrings);
  const causes = useStrings(causeStrings);
  if (!isRefusal(error, 'import_invalid') && !isRefusal(error, 'too_large')) return <Failed error={error} />;
  const { reason, sheet, row, column, value } = (error.details ?? {}) as Partial<ImportProblem>;
  const place = [sheet && t.sheet(sheet), row && t.row(row), column, value].filter(Boolean);
  return (
    <Alert color="danger" icon={<CircleAlert />} title={t.refused}>
      <Text ff="monospace" style={{ overflowWrap: 'anywhere' }}>
        {place.join(' › ')}
      </Text>
      <Text>{reason ? causes[reason] : t.tooLarge}</Text>
    </Alert>
  );
}

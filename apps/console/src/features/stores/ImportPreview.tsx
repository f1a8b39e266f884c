import { SimpleGrid, Stack, Text } from '@mantine/core';
import type { StoreImportReport, WaitImportReport } from '@salon/contract/imports';
import { changedFacts } from '@salon/contract/store-facts';
import { fieldStrings } from '@salon/frontend/audit-words';
import type { ReactNode } from 'react';
import { commonStrings } from '../../strings/common.ts';
import { useFormat } from '../../strings/format.ts';
import { importStrings } from '../../strings/imports.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';
import { PagedTable } from '../../ui/PagedTable.tsx';
import { columnLabel } from './ImportColumns.tsx';
import { SkippedRows } from './ImportFaults.tsx';
import { LineWarning } from './LineWarning.tsx';

export type ImportReport = StoreImportReport | WaitImportReport;

export function changedIn(report: ImportReport): number {
  return 'updated' in report ? report.updated : report.replaced;
}

function Facts({ change }: { change: StoreImportReport['changes'][number] }): ReactNode {
  const t = useStrings(importStrings);
  const labels = useStrings(fieldStrings);
  const words = { weekday: useFormat().shortWeekday, closed: t.closed, yes: t.yes, no: t.no };
  return changedFacts(change, words).map(([fact, old, now]) => (
    <Text key={fact} size="sm" style={{ overflowWrap: 'anywhere' }}>
      <Text span inherit c="dimmed">
        {labels[fact]}:{' '}
      </Text>
      {!change.isNew && <>{old ? <del>{old}</del> : t.nothing} → </>}
      {now || t.nothing}
    </Text>
  ));
}

function StoreChanges({ report }: { report: StoreImportReport }): ReactNode {
  const t = useStrings(importStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const { changes, added, updated, codes, kept, unplaced } = report;
  const unlisted = added + updated - changes.length;
  const retimed = changes.filter(
    (change) =>
      !change.isNew &&
      changedFacts(change).some(([fact]) => ['hours', 'specialHours', 'timeZone', 'active'].includes(fact)),
  );
  return (
    <>
      {unplaced > 0 && <Text c="warn">{t.unplaced(unplaced)}</Text>}
      <LineWarning codes={retimed.map(({ code }) => code)} />
      {kept.length > 0 && <Text c="warn">{t.keptHint}</Text>}
      <PagedTable
        label={t.kept}
        columns={[
          { header: common.store, cell: ({ code, column }) => `${code} ${columnLabel(column, language)}` },
          { header: t.inFile, cell: ({ inFile }) => <del>{inFile}</del> },
          { header: t.kept, cell: ({ stored }) => stored },
        ]}
        rows={kept}
        rowKey={({ code, column }) => code + column}
        empty={null}
      />
      <PagedTable
        label={t.changes}
        columns={[
          {
            header: common.store,
            cell: ({ code, name, isNew }) => (
              <>
                <Text fw={700}>{`${code} ${name}`}</Text>
                {isNew && (
                  <Text size="xs" c="good">
                    {t.newStore}
                  </Text>
                )}
              </>
            ),
          },
          { header: t.change, cell: (change) => <Facts change={change} /> },
        ]}
        rows={changes}
        rowKey={({ code }) => code}
        empty={null}
      />
      {unlisted > 0 && <Text c="dimmed">{t.andMore(unlisted)}</Text>}
      <PagedTable
        label={t.onBarcode}
        columns={[
          { header: t.codeInFile, cell: ({ inFile }) => inFile },
          { header: t.onBarcode, cell: ({ code }) => <Text ff="monospace">{code}</Text> },
        ]}
        rows={codes}
        rowKey={({ code }) => code}
        empty={null}
      />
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
      <SkippedRows report={report} />
      {report.ignoredColumns.length > 0 && (
        <Text c="warn">{t.ignoredColumns(report.ignoredColumns.join(', '))}</Text>
      )}
      {report.ignoredSheets.map(({ name, reason }) => (
        <Text key={name} c="warn">
          {t[reason](name)}
        </Text>
      ))}
      {'changes' in report ? <StoreChanges report={report} /> : <WaitSpan report={report} />}
      {counts.added + counts.updated === 0 && <Text>{t.nothingNew}</Text>}
    </Stack>
  );
}

import { ScrollArea, Stack, Text } from '@mantine/core';
import { type AuditEntry, type FieldChange, getAuditEntry } from '@salon/contract/audit';
import { matching } from '@salon/domain/text/search';
import { type ReactNode, useState } from 'react';
import { useRead } from '../../data/queries.ts';
import { auditStrings } from '../../strings/audit.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { Dialog } from '../../ui/Dialog.tsx';
import { type Column, PagedTable } from '../../ui/PagedTable.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { Loaded } from '../../ui/states.tsx';
import { useAuditWording } from './wording.ts';

const SEARCH_FROM_CHANGES = 20;
const AS_WRITTEN = { whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' } as const;

function Changes({ changes }: Pick<AuditEntry, 'changes'>): ReactNode {
  const t = useStrings(auditStrings);
  const word = useAuditWording();
  const [search, setSearch] = useState('');
  const columns: Column<FieldChange>[] = [
    { header: t.field, cell: ({ field }) => word.field(field) },
    { header: t.before, cell: ({ from }) => <span style={AS_WRITTEN}>{word.value(from)}</span> },
    { header: t.after, cell: ({ to }) => <span style={AS_WRITTEN}>{word.value(to)}</span> },
  ];
  const rows = matching(
    changes,
    search,
    ({ field, from, to }) => `${word.field(field)} ${word.value([from, to])}`,
  );
  return (
    <>
      {changes.length > SEARCH_FROM_CHANGES && <SearchField hint={t.field} onSearch={setSearch} />}
      <PagedTable
        label={t.details}
        columns={columns}
        rows={rows}
        rowKey={({ field }) => field}
        empty={search && t.noMatch}
      />
    </>
  );
}

export function EntryDialog({ entry, onClose }: { entry: AuditEntry; onClose: () => void }): ReactNode {
  const t = useStrings(auditStrings);
  const word = useAuditWording();
  const format = useFormat();
  const whole = useRead(getAuditEntry, { params: { number: entry.id } });
  return (
    <Dialog title={word.action(entry)} size="xl" onClose={onClose}>
      <Stack gap="xs" style={{ overflowWrap: 'anywhere' }}>
        <Text c="dimmed">
          {format.fullDateTime(entry.at)} · {word.actor(entry)} · {word.store(entry.subject)}
        </Text>
        {entry.storeCodes.length > 0 && (
          <ScrollArea.Autosize mah={120} viewportProps={{ tabIndex: 0 }}>
            <b>{t.stores}</b>: {entry.storeCodes.map(word.store).join(', ')}
          </ScrollArea.Autosize>
        )}
        {Object.entries(entry.details ?? {}).map(([name, value]) => (
          <Text key={name}>
            <b>{word.field(name)}</b>: {word.value(value)}
          </Text>
        ))}
        <Loaded query={whole}>{({ changes }) => <Changes changes={changes} />}</Loaded>
      </Stack>
    </Dialog>
  );
}

import { Box, Button, Group, Text } from '@mantine/core';
import { type AuditEntry, readAuditLog } from '@salon/contract/audit';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { type ReactNode, useState } from 'react';
import { useRead } from '../../data/queries.ts';
import { auditStrings } from '../../strings/audit.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { Page, Slip } from '../../ui/Page.tsx';
import { type Column, PagedTable } from '../../ui/PagedTable.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import { EntryDialog } from './EntryDialog.tsx';
import { useAuditWording } from './wording.ts';

const SHOWN_CHANGES = 2;
/** A search that finds little reads the whole log. */
const SEARCH_TIMEOUT_MS = MINUTE_MS;

function TwoLines({ first, second }: { first: string; second: string }): ReactNode {
  return (
    <Box miw={150} style={{ overflowWrap: 'anywhere' }}>
      <Text>{first}</Text>
      <Text size="xs" c="dimmed">
        {second}
      </Text>
    </Box>
  );
}

function Summary({ entry: { changes, changeCount } }: { entry: AuditEntry }): ReactNode {
  const t = useStrings(auditStrings);
  const word = useAuditWording();
  return (
    <Box flex={1} miw={180} maw={400} fz="xs">
      {changes.slice(0, SHOWN_CHANGES).map(({ field, from, to }) => (
        <Text key={field} inherit lineClamp={1} style={{ overflowWrap: 'anywhere' }}>
          {word.field(field)}: {from !== null && `${word.value(from)} → `}
          {word.value(to)}
        </Text>
      ))}
      {changeCount > SHOWN_CHANGES && (
        <Text inherit c="dimmed">
          {t.more(changeCount - SHOWN_CHANGES)}
        </Text>
      )}
    </Box>
  );
}

export default function AuditPage(): ReactNode {
  const t = useStrings(auditStrings);
  const word = useAuditWording();
  const [opened, setOpened] = useState<AuditEntry>();
  const title = useStrings(menuStrings).audit;
  const format = useFormat();
  // `trail` holds where each page after the first began.
  const [{ search, trail }, setView] = useState({ search: '', trail: [] as number[] });
  const query = useRead(
    readAuditLog,
    { query: { search, before: trail.at(-1) }, timeoutMs: SEARCH_TIMEOUT_MS },
    { keepPrevious: true },
  );
  const older = query.isPlaceholderData ? null : query.data?.older;
  const columns: Column<AuditEntry>[] = [
    {
      header: t.what,
      cell: (entry) => <TwoLines first={word.action(entry)} second={word.store(entry.subject)} />,
    },
    {
      header: t.when,
      cell: (entry) => <TwoLines first={format.fullDateTime(entry.at)} second={word.actor(entry)} />,
    },
    {
      header: t.details,
      cell: (entry) => (
        <Group gap="xs" wrap="nowrap" justify="space-between">
          <Summary entry={entry} />
          <Button variant="default" flex="none" onClick={() => setOpened(entry)}>
            {t.show}
          </Button>
        </Group>
      ),
    },
  ];
  return (
    <Page title={title} description={t.intro}>
      <Slip>
        <SearchField hint={t.searchHint} onSearch={(text) => setView({ search: text, trail: [] })} />
        <Loaded query={query}>
          {({ entries }) => (
            <PagedTable
              label={title}
              columns={columns}
              rows={entries}
              rowKey={({ id }) => id}
              empty={<Empty title={search ? t.noMatch : t.empty} />}
            />
          )}
        </Loaded>
        {(older || trail.length > 0) && (
          <Group justify="end" gap="xs" data-repeatable>
            <Button
              variant="default"
              disabled={trail.length === 0}
              onClick={() => setView({ search, trail: trail.slice(0, -1) })}
            >
              {t.newer}
            </Button>
            <Button
              variant="default"
              disabled={!older}
              onClick={() => older && setView({ search, trail: [...trail, older] })}
            >
              {t.older}
            </Button>
          </Group>
        )}
      </Slip>
      {opened && <EntryDialog entry={opened} onClose={() => setOpened(undefined)} />}
    </Page>
  );
}

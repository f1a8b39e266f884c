import { Button, Code, Group, Text } from '@mantine/core';
import { type AuditEntry, readAuditLog } from '@salon/contract/audit';
import { type ReactNode, useState } from 'react';
import { useRead } from '../../data/queries.ts';
import { actionStrings, actorStrings, auditStrings } from '../../strings/audit.ts';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { Page, Slip } from '../../ui/Page.tsx';
import { type Column, PagedTable } from '../../ui/PagedTable.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';

function Details({ details }: Pick<AuditEntry, 'details'>): ReactNode {
  const t = useStrings(auditStrings);
  if (!details) return null;
  return (
    <details>
      <summary style={{ cursor: 'pointer', whiteSpace: 'nowrap' }}>{t.show}</summary>
      <Code
        block
        maw={360}
        bg="var(--salon-ground)"
        style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}
      >
        {Object.entries(details)
          .map(([name, value]) => `${name}: ${JSON.stringify(value)}`)
          .join('\n')}
      </Code>
    </details>
  );
}

export default function AuditPage(): ReactNode {
  const t = useStrings(auditStrings);
  const actions: Record<string, string> = useStrings(actionStrings);
  const actors: Record<string, string> = useStrings(actorStrings);
  const title = useStrings(menuStrings).audit;
  const format = useFormat();
  // `trail` holds where each page after the first began.
  const [{ search, trail }, setView] = useState({ search: '', trail: [] as number[] });
  const query = useRead(readAuditLog, { query: { search, before: trail.at(-1) } }, { keepPrevious: true });
  const older = query.isPlaceholderData ? null : query.data?.older;
  const columns: Column<AuditEntry>[] = [
    { header: t.when, cell: ({ at }) => format.fullDateTime(at) },
    { header: t.who, cell: ({ actor }) => actors[actor] ?? actor },
    { header: t.what, cell: ({ action }) => <span title={action}>{actions[action] ?? action}</span> },
    { header: t.subject, cell: ({ subject }) => <Text ff="monospace">{subject}</Text> },
    { header: t.details, cell: ({ details }) => <Details details={details} /> },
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
          <Group justify="end" gap="xs">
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
    </Page>
  );
}

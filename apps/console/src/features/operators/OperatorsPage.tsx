import { Badge, Button, Group, Text } from '@mantine/core';
import { listOperators, type Operator } from '@salon/contract/operators';
import { matching } from '@salon/domain/text/search';
import { UserPlus } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useRead } from '../../data/queries.ts';
import { useOperator } from '../../data/session.ts';
import { commonStrings } from '../../strings/common.ts';
import { useFormat } from '../../strings/format.ts';
import { frameStrings } from '../../strings/frame.ts';
import { useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { operatorsStrings } from '../../strings/operators.ts';
import { signInStrings } from '../../strings/sign-in.ts';
import { Page, Slip } from '../../ui/Page.tsx';
import { type Column, PagedTable } from '../../ui/PagedTable.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { Empty, Loaded } from '../../ui/states.tsx';
import { OperatorDialog } from './OperatorDialog.tsx';
import { RemoveOperator } from './RemoveOperator.tsx';

const SHOWN_STORES = 4;

export default function OperatorsPage(): ReactNode {
  const t = useStrings(operatorsStrings);
  const title = useStrings(menuStrings).operators;
  const roles = useStrings(frameStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const me = useOperator();
  const query = useRead(listOperators);
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<Operator | 'new'>();
  const [removing, setRemoving] = useState<Operator>();

  const columns: Column<Operator>[] = [
    {
      header: useStrings(signInStrings).email,
      cell: ({ id, email }) => (
        <Group gap="xs">
          {email}
          {id === me.id && <Badge color="ink">{t.you}</Badge>}
        </Group>
      ),
    },
    { header: t.role, cell: ({ role }) => roles[role] },
    {
      header: t.stores,
      cell: ({ role, storeCodes }) =>
        role === 'admin' ? (
          common.allStores
        ) : (
          <>
            <Text span ff="monospace">
              {storeCodes.slice(0, SHOWN_STORES).join(' ')}
            </Text>{' '}
            {storeCodes.length > SHOWN_STORES && t.moreStores(storeCodes.length - SHOWN_STORES)}
          </>
        ),
    },
    { header: t.invitedAt, cell: ({ invitedAt }) => format.fullDateTime(invitedAt) },
    {
      header: t.actions,
      cell: (operator) => (
        <Group gap="xs" wrap="nowrap">
          <Button
            variant="default"
            size="xs"
            aria-label={t.editOne(operator.email)}
            onClick={() => setEditing(operator)}
          >
            {common.edit}
          </Button>
          <Button
            variant="subtle"
            color="danger"
            size="xs"
            aria-label={t.removeOne(operator.email)}
            onClick={() => setRemoving(operator)}
          >
            {t.remove}
          </Button>
        </Group>
      ),
    },
  ];

  return (
    <Page
      title={title}
      description={t.intro}
      actions={
        <Button leftSection={<UserPlus size={16} />} onClick={() => setEditing('new')}>
          {t.invite}
        </Button>
      }
    >
      <Slip>
        <SearchField hint={t.searchHint} onSearch={setSearch} />
        <Loaded query={query}>
          {({ operators }) => (
            <PagedTable
              key={search}
              label={title}
              columns={columns}
              rows={matching(operators, search, ({ email, storeCodes }) => [email, ...storeCodes].join(' '))}
              rowKey={({ id }) => id}
              empty={<Empty title={t.noneFound} />}
            />
          )}
        </Loaded>
      </Slip>
      {editing && (
        <OperatorDialog
          operator={editing === 'new' ? undefined : editing}
          onClose={() => setEditing(undefined)}
        />
      )}
      {removing && <RemoveOperator operator={removing} onClose={() => setRemoving(undefined)} />}
    </Page>
  );
}

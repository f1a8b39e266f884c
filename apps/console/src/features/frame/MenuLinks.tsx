import { Badge, NavLink, Stack } from '@mantine/core';
import { listMessages } from '@salon/contract/messages';
import { MINUTE_MS } from '@salon/domain/time/duration';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useRead } from '../../data/queries.ts';
import type { MenuLine } from './menu.ts';

function OpenMessages(): ReactNode {
  const query = { state: 'open', page: 1 } as const;
  const total = useRead(listMessages, { query }, { refetchInterval: MINUTE_MS }).data?.total;
  return total ? <Badge variant="filled">{total}</Badge> : null;
}

export function MenuLinks({ lines, onChoose }: { lines: MenuLine[]; onChoose: () => void }): ReactNode {
  return (
    <Stack gap={0} flex={1}>
      {lines.map(({ first: { to, label, Icon, load }, others, isCurrent }) => (
        <NavLink
          key={to}
          component={Link}
          to={to}
          label={label}
          aria-label={others.length > 0 ? label : undefined}
          aria-current={isCurrent ? 'page' : undefined}
          description={others.map((other) => other.label).join(' · ')}
          leftSection={<Icon size={18} />}
          rightSection={to === '/messages' && <OpenMessages />}
          onClick={onChoose}
          onPointerEnter={load}
          px="md"
          py={0}
          mih={44}
          noWrap
        />
      ))}
    </Stack>
  );
}

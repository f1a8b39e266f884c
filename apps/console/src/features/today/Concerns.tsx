import { Badge, Box, Group, Text } from '@mantine/core';
import type { StoreToday } from '@salon/contract/today';
import { CONCERNS, type Concern } from '@salon/domain/reports/concerns';
import type { ReactNode } from 'react';
import { useStrings } from '../../strings/language.ts';
import { concernStrings, todayStrings } from '../../strings/today.ts';
import { Slip } from '../../ui/Page.tsx';
import { StoreName } from '../../ui/StoreName.tsx';

/** The table below has the rest, at its top. */
const STORES_NAMED = 4;

/** Where each is dealt with. */
const PAGES: Record<Concern, (code: string) => string> = {
  silent_tablet: (code) => `/devices/${code}`,
  long_wait: (code) => `/staffing?store=${code}`,
  closed_now: () => '/live-wait',
  paused: () => '/live-wait',
  new_message: () => '/messages',
  stale_count: () => '/live-wait',
};

export function ConcernBadge({ concern }: { concern: Concern }): ReactNode {
  const isUrgent = concern === 'silent_tablet' || concern === 'long_wait';
  return <Badge color={isUrgent ? 'danger' : 'warn'}>{useStrings(concernStrings)[concern]}</Badge>;
}

export function Concerns({ stores }: { stores: StoreToday[] }): ReactNode {
  const t = useStrings(todayStrings);
  const groups = CONCERNS.map((concern) => ({
    concern,
    at: stores.filter(({ concerns }) => concerns.includes(concern)),
  })).filter(({ at }) => at.length > 0);
  if (groups.length === 0) return null;
  return (
    <Slip title={t.needsAPerson}>
      {groups.map(({ concern, at }) => (
        <Group key={concern} gap="md" style={{ rowGap: 8 }}>
          <Box w={170}>
            <ConcernBadge concern={concern} />
          </Box>
          {at.slice(0, STORES_NAMED).map(({ code, name }) => (
            <StoreName key={code} code={code} name={name} to={PAGES[concern](code)} />
          ))}
          {at.length > STORES_NAMED && <Text c="dimmed">{t.andMore(at.length - STORES_NAMED)}</Text>}
        </Group>
      ))}
    </Slip>
  );
}

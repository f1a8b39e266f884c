import { Group, Pagination, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { commonStrings } from '../strings/common.ts';
import { useStrings } from '../strings/language.ts';

export interface Paging {
  /** From 1. */
  page: number;
  pageSize: number;
  total: number;
  onPage: (page: number) => void;
}

export function Pager({ page, pageSize, total, onPage }: Paging): ReactNode {
  const t = useStrings(commonStrings);
  if (total <= pageSize) return null;
  return (
    <Group justify="space-between">
      <Text c="dimmed" size="xs" ff="monospace">
        {t.rowRange((page - 1) * pageSize + 1, Math.min(page * pageSize, total), total)}
      </Text>
      <Pagination
        data-repeatable
        value={page}
        total={Math.ceil(total / pageSize)}
        onChange={onPage}
        getItemProps={(item) => ({ 'aria-label': t.page(item) })}
        getControlProps={(control) => ({ 'aria-label': control === 'next' ? t.nextPage : t.previousPage })}
      />
    </Group>
  );
}

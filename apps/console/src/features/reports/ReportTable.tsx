import { Text } from '@mantine/core';
import type { Grouping, ReportRow } from '@salon/contract/reports';
import { MEASURES, type Measure } from '@salon/domain/reports/figures';
import { matching } from '@salon/domain/text/search';
import { type ReactNode, useState } from 'react';
import { commonStrings } from '../../strings/common.ts';
import { useStrings } from '../../strings/language.ts';
import { reportsStrings } from '../../strings/reports.ts';
import { type Column, PagedTable } from '../../ui/PagedTable.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { StoreName } from '../../ui/StoreName.tsx';
import { Empty } from '../../ui/states.tsx';
import { useMeasures } from './use-measures.ts';

interface Order {
  by: Measure | 'key';
  direction: 'ascending' | 'descending';
}

function compare(a: ReportRow, b: ReportRow, { by, direction }: Order): number {
  const sign = direction === 'ascending' ? 1 : -1;
  if (by === 'key') return sign * a.key.localeCompare(b.key);
  const [first, second] = [a.figures[by], b.figures[by]];
  // Rows with no value come last either way.
  return first === null || second === null
    ? Number(first === null) - Number(second === null)
    : sign * (first - second);
}

interface ReportTableProps {
  rows: ReportRow[];
  by: Grouping;
  /** The address of one store's report for the same dates. */
  linkTo: (code: string) => string;
}

export function ReportTable({ rows, by, linkTo }: ReportTableProps): ReactNode {
  const t = useStrings(reportsStrings);
  const common = useStrings(commonStrings);
  const { names, shown, labelOf } = useMeasures();
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<Order>({
    by: 'key',
    direction: by === 'day' ? 'descending' : 'ascending',
  });

  function sortBy(column: Order['by']): Column<ReportRow>['sort'] {
    const direction = order.by === column ? order.direction : undefined;
    return {
      direction,
      onSort: () =>
        setOrder({ by: column, direction: direction === 'descending' ? 'ascending' : 'descending' }),
    };
  }
  const columns: Column<ReportRow>[] = [
    {
      header: { day: t.date, hour: t.hourOfDay, store: common.store }[by],
      sort: sortBy('key'),
      cell: (row) => (
        <span style={{ whiteSpace: 'nowrap' }}>
          {row.name === undefined ? (
            labelOf(row, by)
          ) : (
            <StoreName code={row.key} name={row.name} to={linkTo(row.key)} />
          )}
        </span>
      ),
    },
    ...MEASURES.map((measure) => ({
      header: names[measure],
      numeric: true,
      sort: sortBy(measure),
      cell: ({ figures, before }: ReportRow) => (
        <span style={{ whiteSpace: 'nowrap' }}>
          {shown(measure, figures[measure])}
          <Text size="xs" c="dimmed" span display="block">
            {shown(measure, before[measure])}
          </Text>
        </span>
      ),
    })),
  ];
  return (
    <>
      {by === 'store' && <SearchField hint={common.storeSearchHint} onSearch={setSearch} />}
      <Text size="xs" c="dimmed">
        {t.smallFigures}
      </Text>
      <PagedTable
        key={`${search} ${order.by} ${order.direction}`}
        label={t[by]}
        columns={columns}
        rows={matching(rows, search, ({ key, name }) => `${key} ${name}`).toSorted((a, b) =>
          compare(a, b, order),
        )}
        rowKey={({ key }) => key}
        empty={<Empty title={common.noStoreFound} />}
      />
    </>
  );
}

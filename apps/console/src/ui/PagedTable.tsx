import { Box, Stack, Table, UnstyledButton } from '@mantine/core';
import { ArrowDown, ArrowUp } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Pager, type Paging } from './Pager.tsx';

const PAGE_SIZE = 20;

export interface Column<Row> {
  header: string;
  cell: (row: Row) => ReactNode;
  /** Right-aligned, in monospace. */
  numeric?: boolean;
  /** Makes the header a button. The caller sorts the rows. */
  sort?: { direction?: 'ascending' | 'descending'; onSort: () => void };
}

interface PagedTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: readonly Row[];
  rowKey: (row: Row) => string | number;
  /** Shown in place of a table with no rows. */
  empty: ReactNode;
  /** For rows that the server pages. Without it the table pages `rows` itself, and a new `key` starts it over. */
  paging?: Paging;
}

function HeaderCell<Row>({ column: { header, numeric, sort } }: { column: Column<Row> }): ReactNode {
  const Arrow = sort?.direction === 'ascending' ? ArrowUp : ArrowDown;
  return (
    <Table.Th ta={numeric ? 'right' : undefined} aria-sort={sort?.direction}>
      {sort ? (
        <UnstyledButton onClick={sort.onSort} fz="inherit" c={sort.direction && 'accent'} py={4}>
          {sort.direction && <Arrow size={14} style={{ verticalAlign: -2 }} />}
          {header}
        </UnstyledButton>
      ) : (
        header
      )}
    </Table.Th>
  );
}

export function PagedTable<Row>({
  label,
  columns,
  rows,
  rowKey,
  empty,
  paging,
}: PagedTableProps<Row>): ReactNode {
  const [chosenPage, setPage] = useState(1);
  if (rows.length === 0) return empty;
  const page = Math.min(chosenPage, Math.ceil(rows.length / PAGE_SIZE));
  const shown = paging ? rows : rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
  return (
    <Stack gap="sm">
      <Box component="section" aria-label={label} tabIndex={0} pos="relative" style={{ overflowX: 'auto' }}>
        <Table aria-label={label} highlightOnHover>
          <Table.Thead>
            <Table.Tr>
              {columns.map((column) => (
                <HeaderCell key={column.header} column={column} />
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {shown.map((row) => (
              <Table.Tr key={rowKey(row)}>
                {columns.map(({ header, cell, numeric }) => (
                  <Table.Td key={header} {...(numeric && { ta: 'right', ff: 'monospace' })}>
                    {cell(row)}
                  </Table.Td>
                ))}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Box>
      <Pager {...(paging ?? { page, pageSize: PAGE_SIZE, total: rows.length, onPage: setPage })} />
    </Stack>
  );
}

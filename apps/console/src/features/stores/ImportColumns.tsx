import { NativeSelect, Stack, Table, Text } from '@mantine/core';
import { type ColumnNames, STORE_COLUMN_NAMES, WAIT_COLUMN_NAMES } from '@salon/contract/import-columns';
import type { FileReport } from '@salon/contract/imports';
import type { Language } from '@salon/domain/people/profile';
import type { ReactNode } from 'react';
import { importStrings } from '../../strings/imports.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';

const OUR_COLUMNS: Record<'stores' | 'waits', ColumnNames> = {
  stores: STORE_COLUMN_NAMES,
  waits: WAIT_COLUMN_NAMES,
};

/** In Japanese, one of our columns goes by the first Japanese name that a sheet may give it. */
export function columnLabel(ours: string, language: Language): string {
  const names = OUR_COLUMNS.stores[ours] ?? OUR_COLUMNS.waits[ours];
  return (language === 'ja' && names?.find((name) => /[^ -~]/.test(name))) || ours;
}

interface ImportColumnsProps {
  kind: keyof typeof OUR_COLUMNS;
  columns: FileReport['columns'];
  isOpen: boolean;
  disabled: boolean;
  /** Their column for each of ours that changes, or '' for none. */
  onMatch: (changes: Record<string, string>) => void;
}

/** The file's columns with a few of their values, each beside the one of ours that it is read as. */
export function ImportColumns({ kind, columns, isOpen, disabled, onMatch }: ImportColumnsProps): ReactNode {
  const t = useStrings(importStrings);
  const language = useLanguage();
  const options = Object.keys(OUR_COLUMNS[kind]).map((value) => ({
    value,
    label: columnLabel(value, language),
  }));
  return (
    <details open={isOpen}>
      <Text component="summary" fw={700} py={10} style={{ cursor: 'pointer' }}>
        {t.matchColumns}
      </Text>
      <Table aria-label={t.matchColumns} layout="fixed">
        <Table.Thead>
          <Table.Tr>
            <Table.Th>{t.inFile}</Table.Th>
            <Table.Th>{t.readAs}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {columns.map(({ name, samples, ours }) => (
            <Table.Tr key={name}>
              <Table.Td>
                <Stack gap={0} style={{ overflowWrap: 'anywhere' }}>
                  <Text fw={700}>{name}</Text>
                  <Text c="dimmed" size="xs" lineClamp={2}>
                    {samples.join(' · ')}
                  </Text>
                </Stack>
              </Table.Td>
              <Table.Td>
                <NativeSelect
                  aria-label={t.readOneAs(name)}
                  data={[{ value: '', label: t.notRead }, ...options]}
                  value={ours ?? ''}
                  disabled={disabled}
                  onChange={({ currentTarget: { value } }) =>
                    onMatch({ ...(ours && { [ours]: '' }), ...(value && { [value]: name }) })
                  }
                />
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </details>
  );
}

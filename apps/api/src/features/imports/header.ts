import { fileRefusal } from './sheet.ts';

export interface Column {
  /** The column's proper name first, then others that stand for it. */
  names: readonly [string, ...string[]];
  required?: boolean;
}

export type Columns<K extends string> = Readonly<Record<K, Column>>;

export interface Header<K extends string> {
  cells: string[];
  positions: Partial<Record<K, number>>;
}

function comparable(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

function entriesOf<K extends string>(columns: Columns<K>): [K, Column][] {
  return Object.entries(columns) as [K, Column][];
}

/** The proper names of the required columns that a row lacks, if it is taken as the header. */
export function missingFrom<K extends string>(row: string[], columns: Columns<K>): string[] {
  const cells = row.map(comparable);
  return entriesOf(columns)
    .filter(([, { names, required }]) => required && !names.some((name) => cells.includes(comparable(name))))
    .map(([, { names }]) => names[0]);
}

export function readHeader<K extends string>(
  row: string[],
  rowNumber: number,
  columns: Columns<K>,
): Header<K> {
  const cells = row.map(comparable);
  const positions: Header<K>['positions'] = {};
  for (const [key, { names }] of entriesOf(columns)) {
    const name = names.map(comparable).find((candidate) => cells.includes(candidate));
    if (name === undefined) continue;
    positions[key] = cells.indexOf(name);
    if (cells.lastIndexOf(name) === positions[key]) continue;
    throw fileRefusal(
      'column_repeated',
      `Row ${rowNumber} has two columns named "${names[0]}". Remove one.`,
      {
        row: rowNumber,
        column: names[0],
      },
    );
  }
  return { cells: row.map((cell) => cell.trim()), positions };
}

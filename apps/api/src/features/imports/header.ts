import { Refusal } from '@salon/contract/errors';
import type { ColumnNames } from '@salon/contract/import-columns';

export interface Header {
  row: number;
  /** A column with no name, or with that of an earlier one, is named by its letter. */
  labels: string[];
  cells: string[];
  /** Where each of our columns is. */
  positions: Map<string, number>;
  /** Those of ours that were found under the name that the operator gave. */
  isChosen: Set<string>;
  /** One of ours that two of the file's columns are named for. */
  repeated: string | undefined;
}

function comparable(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace('#', 'number')
    .replace(/[^\p{L}\p{N}〒]/gu, '');
}

/** A, B, … Z, AA. */
export function columnLetters(index: number): string {
  return (
    (index < 26 ? '' : columnLetters(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26))
  );
}

export interface HeaderMatcher {
  /** Their names that the operator gave, by our column. */
  chosen: ReadonlyMap<string, string>;
  match(cells: string[], row: number): Header;
  /** How much a row looks like the header: by the columns of ours that it names, and then by its width. */
  score(cells: string[]): number;
}

export function headerMatcher(columns: ColumnNames, given: Record<string, string> = {}): HeaderMatcher {
  const usual = Object.entries(columns).map(([ours, others]) => ({
    ours,
    names: [ours, ...others].map(comparable),
  }));
  const chosen = new Map(
    Object.entries(given).map(([name, theirs]) => {
      const column =
        usual.find(({ names }) => names[0] === comparable(name)) ??
        usual.find(({ names }) => names.includes(comparable(name)));
      if (column) return [column.ours, theirs];
      throw new Refusal(
        'invalid_request',
        `We have no column "${name}". Ours are: ${Object.keys(columns).join(', ')}.`,
      );
    }),
  );

  function match(row: string[], rowNumber: number): Header {
    const cells = row.map((cell) => cell.trim());
    const seen = new Set(['']);
    const labels = cells.map((cell, index) => {
      const label = seen.has(cell) ? `${cell} (${columnLetters(index)})`.trim() : cell;
      seen.add(cell);
      return label;
    });
    const free = cells.map(comparable);
    const positions = new Map<string, number>();
    const take = (ours: string, index: number): void => {
      positions.set(ours, index);
      free[index] = '';
    };
    for (const [ours, theirs] of chosen) {
      const index = labels.includes(theirs)
        ? labels.indexOf(theirs)
        : free.indexOf(comparable(theirs) || '-');
      if (index >= 0) take(ours, index);
    }
    const isChosen = new Set(positions.keys());
    let repeated: string | undefined;
    for (const { ours, names } of usual) {
      const name = names.find((candidate) => free.includes(candidate));
      if (name === undefined || positions.has(ours) || chosen.get(ours) === '') continue;
      take(ours, free.indexOf(name));
      if (free.includes(name)) repeated ??= ours;
    }
    return { row: rowNumber, labels, cells, positions, isChosen, repeated };
  }

  return {
    chosen,
    match,
    score: (cells) =>
      match(cells, 0).positions.size + 1 - 1 / (1 + new Set(cells.map(comparable).filter(Boolean)).size),
  };
}

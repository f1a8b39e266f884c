import { Refusal } from '@salon/contract/errors';
import type { ColumnNames } from '@salon/contract/import-columns';
import { type FileProblem, type FileReport, MAX_LISTED } from '@salon/contract/imports';
import { firstCharacters } from '@salon/domain/text/characters';
import { describeBadRows, placeOf } from './bad-rows.ts';
import { type HeaderMatcher, headerMatcher } from './header.ts';
import type { TableSource } from './import-options.ts';
import { openFile } from './open-file.ts';
import { fileRefusal, HEADER_SEARCH_ROWS, type OpenedFile, type RowBatch } from './sheet.ts';
import { BadCell, type Sheet, TableRow } from './table-row.ts';

export interface Table {
  columns: ColumnNames;
  required: readonly string[];
  maxBytes: number;
  maxRows: number;
}

interface FoundSheet extends Sheet {
  /** The required columns that it lacks. With any, it is not read. */
  missing: string[];
  /** Its first rows below the header. */
  sample: string[][];
}

const SAMPLES = 3;
const SAMPLE_CHARACTERS = 40;
const isBlank = (cells: string[]): boolean => cells.every((cell) => !cell.trim());
const quoted = (names: string[]): string => names.map((name) => `"${name}"`).join(', ');

/** Joins a sheet's first batches, so that the first to come out holds every row that may be the header. */
async function* withWholeHeads(
  batches: AsyncIterable<RowBatch>,
): AsyncGenerator<RowBatch & { isHead?: true }> {
  let head: (RowBatch & { isHead: true }) | undefined;
  let sheet: string | null | undefined;
  for await (const batch of batches) {
    if (batch.sheet !== sheet) {
      if (head) yield head;
      sheet = batch.sheet;
      head = { ...batch, isHead: true };
    } else if (head) {
      head = {
        ...head,
        rows: head.rows.concat(batch.rows),
        values: (head.values ?? []).concat(batch.values ?? []),
      };
    } else yield batch;
    if (head && head.rows.length >= HEADER_SEARCH_ROWS) {
      yield head;
      head = undefined;
    }
  }
  if (head) yield head;
}

/** A CSV file, or every visible sheet of a workbook. It keeps account of what was ignored and what was bad. */
export class TableFile {
  readonly source: TableSource;
  private readonly table: Table;
  private readonly matcher: HeaderMatcher;
  private readonly opened: OpenedFile;
  private readonly sheets: FoundSheet[] = [];
  private readonly bad: Pick<FileReport, 'badRows' | 'badRowCount'> = { badRows: [], badRowCount: 0 };

  private constructor(source: TableSource, table: Table, matcher: HeaderMatcher, opened: OpenedFile) {
    this.source = source;
    this.table = table;
    this.matcher = matcher;
    this.opened = opened;
  }

  static async open(source: TableSource, table: Table): Promise<TableFile> {
    const matcher = headerMatcher(table.columns, source.columns);
    return new TableFile(source, table, matcher, await openFile(source, table.maxBytes, matcher.score));
  }

  get isRefused(): boolean {
    return this.bad.badRowCount > 0 && !this.source.skipBadRows;
  }

  /** Whether the operator asked for this column of ours not to be read. */
  isLeftOut(column: string): boolean {
    return this.matcher.chosen.get(column) === '';
  }

  private findHeader({ sheet: name, rows }: RowBatch): FoundSheet | undefined {
    const top = rows.slice(0, HEADER_SEARCH_ROWS);
    if (top.length < HEADER_SEARCH_ROWS && top.every(isBlank)) return undefined;
    const scores = top.map(this.matcher.score);
    const index = scores.indexOf(Math.max(...scores));
    const { delimiter, doubtful } = this.opened;
    const cells = top[index] ?? [];
    // In a workbook, a cell beyond the header is a column with no name.
    const width = delimiter === null ? Math.max(...top.map(({ length }) => length)) : cells.length;
    const header = this.matcher.match(
      Array.from({ length: width }, (_, at) => cells[at] ?? ''),
      index + 1,
    );
    const missing = this.table.required.filter((column) => !header.positions.has(column));
    const sheet = { name, header, delimiter, doubtful, missing, sample: top.slice(index + 1) };
    this.sheets.push(sheet);
    if (missing.length > 0 || !header.repeated) return sheet;
    throw this.refusal(
      'column_repeated',
      sheet,
      header.repeated,
      `has two columns named "${header.repeated}". Remove one.`,
    );
  }

  /** The rows below each header. Titles above it, empty rows and repeats of the header are passed over. */
  async *batches(): AsyncGenerator<{ rows: TableRow[]; progress: number }> {
    let sheet: FoundSheet | undefined;
    let [rowNumber, rowsLeft] = [0, this.table.maxRows];
    for await (const batch of withWholeHeads(this.opened.batches)) {
      if (batch.isHead) [sheet, rowNumber] = [this.findHeader(batch), 0];
      if (!sheet || sheet.missing.length > 0) {
        if (batch.sheet === null) return;
        continue;
      }
      const { header } = sheet;
      const rows: TableRow[] = [];
      for (const [index, cells] of batch.rows.entries()) {
        if (++rowNumber <= header.row || isBlank(cells)) continue;
        if (header.cells.every((name, at) => name === (cells[at]?.trim() ?? ''))) continue;
        rows.push(new TableRow(sheet, rowNumber, cells, batch.values?.[index]));
      }
      rowsLeft -= rows.length;
      if (rowsLeft < 0)
        throw new Refusal(
          'too_large',
          `This file has over ${this.table.maxRows.toLocaleString('en')} rows. Split it.`,
        );
      yield { rows, progress: batch.progress };
    }
  }

  /** What `read` makes of the good rows. The bad ones are noted. */
  readEach<T>(rows: readonly TableRow[], read: (row: TableRow) => T): T[] {
    const good: T[] = [];
    for (const row of rows) {
      try {
        row.checkShape();
        good.push(read(row));
      } catch (error) {
        if (!(error instanceof BadCell)) throw error;
        if (this.bad.badRowCount++ < MAX_LISTED)
          this.bad.badRows.push(row.describe(row.totalLabel() ?? error));
      }
    }
    return good;
  }

  private report(shown: FoundSheet[]): FileReport {
    const columns = new Map<string, FileReport['columns'][number]>();
    for (const { header, sample } of shown) {
      for (const [index, name] of header.labels.entries()) {
        const values = [...new Set(sample.map((row) => row[index]?.trim() ?? ''))].filter(Boolean);
        const samples = values.slice(0, SAMPLES).map((value) => firstCharacters(value, SAMPLE_CHARACTERS));
        const [ours = null] = [...header.positions].find(([, position]) => position === index) ?? [];
        if ((header.cells[index] || samples.length > 0) && !columns.has(name))
          columns.set(name, { name, samples, ours });
      }
    }
    return {
      encoding: this.opened.encoding,
      columns: [...columns.values()],
      ignoredColumns: [...columns.values()].filter(({ ours }) => !ours).map(({ name }) => name),
      ignoredSheets: [
        ...this.opened.hiddenSheets.map((name) => ({ name, reason: 'hidden' as const })),
        ...this.sheets.flatMap((sheet) =>
          sheet.name === null || shown.includes(sheet)
            ? []
            : { name: sheet.name, reason: 'no_header' as const },
        ),
      ],
      ...this.bad,
    };
  }

  private refusal(reason: FileProblem, sheet: FoundSheet, column: string, problem: string): Refusal {
    const place = { sheet: sheet.name, row: sheet.header.row };
    const shown = this.sheets.filter((each) => each === sheet || each.missing.length === 0);
    return fileRefusal(reason, `${placeOf(place)} ${problem}`, { ...place, column, ...this.report(shown) });
  }

  /** Once every row has been read: the report, or the refusal of the file. */
  finish(): FileReport {
    const size = ({ header }: FoundSheet): number => header.positions.size;
    const [likeliest] = this.sheets.toSorted((a, b) => size(b) - size(a));
    if (!likeliest) throw fileRefusal('file_empty', 'This file is empty.', this.report([]));
    const read = this.sheets.filter(({ missing }) => missing.length === 0);
    // A sheet that is one column off the others is meant to be read. One that is further off is a note or a summary.
    const isMeant = (sheet: FoundSheet): boolean =>
      sheet.missing.length === 1 &&
      size(sheet) >= Math.max(2, size(likeliest) - 1) &&
      !this.source.skipBadRows;
    const lacking = read.length === 0 ? likeliest : this.sheets.find(isMeant);
    if (lacking) {
      const column = quoted(lacking.missing);
      throw this.refusal(
        'columns_missing',
        lacking,
        column,
        `should be the header, but has no column ${column}.`,
      );
    }

    const report = this.report(read);
    for (const [ours, theirs] of this.matcher.chosen) {
      if (theirs && !read.some(({ header }) => header.isChosen.has(ours)))
        throw this.refusal('column_unknown', read[0] ?? likeliest, theirs, `has no column "${theirs}".`);
    }
    if (!this.isRefused) return report;
    throw new Refusal('import_invalid', describeBadRows(report).join('\n'), {
      ...report.badRows[0],
      ...report,
    });
  }
}

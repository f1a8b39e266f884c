import type { BadRow } from '@salon/contract/imports';
import { unguardFormula } from '@salon/domain/text/formula';
import { isGarbled } from '@salon/domain/text/garbled';
import { Unreadable } from '@salon/domain/text/unreadable';
import { columnLetters, type Header } from './header.ts';
import type { OpenedFile } from './sheet.ts';

const ERROR_CELL = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!|SPILL!|CALC!|ERROR!|#+)$/;
const TOTAL = /^((grand|sub)[ -]?)?(totals?|sum|average)\b:?$|^(合計|総計|小計|計|平均)$/i;

export interface Sheet extends Pick<OpenedFile, 'delimiter' | 'doubtful'> {
  name: string | null;
  header: Header;
}

export class BadCell extends Error {
  readonly position: number;
  override readonly cause: Unreadable;

  constructor(position: number, cause: Unreadable) {
    super(cause.message);
    this.position = position;
    this.cause = cause;
  }
}

/** A row below the header. Its columns are named as we name them. */
export class TableRow {
  private readonly sheet: Sheet;
  private readonly number: number;
  private readonly cells: string[];
  private readonly values: string[] | undefined;

  constructor(sheet: Sheet, number: number, cells: string[], values: string[] | undefined) {
    this.sheet = sheet;
    this.number = number;
    this.cells = cells;
    this.values = values;
  }

  private positionOf(column: string): number {
    return this.sheet.header.positions.get(column) ?? -1;
  }

  /** A line of CSV that stops short says nothing about the columns after its end. */
  has(column: string): boolean {
    const position = this.positionOf(column);
    return position >= 0 && (this.sheet.delimiter === null || position < this.cells.length);
  }

  /** As the cell shows it. */
  text(column: string): string {
    const position = this.positionOf(column);
    return (position >= 0 && this.cells[position]?.trim()) || '';
  }

  /** For a name or an address, where any letters would pass unless they were checked for a wrong encoding. */
  words(text: string): string {
    if (isGarbled(text)) throw new Unreadable('text_damaged', text);
    if (this.sheet.doubtful?.test(text)) throw new Unreadable('text_doubtful', text);
    return unguardFormula(text);
  }

  /** For a quantity: without the rounding and the unit that a workbook may show it with. */
  value(column: string): string {
    return this.values?.[this.positionOf(column)] ?? this.text(column);
  }

  read<T>(column: string, parse: (text: string) => T, text = this.text(column)): T {
    try {
      if (text[0] === '#' && ERROR_CELL.test(text)) throw new Unreadable('error_cell', text);
      return parse(text);
    } catch (error) {
      throw error instanceof Unreadable ? this.fault(column, error) : error;
    }
  }

  fault(column: string, cause: Unreadable): BadCell {
    return new BadCell(this.positionOf(column), cause);
  }

  /** Refuses a line of CSV whose cells are not where its writer meant them. */
  checkShape(): void {
    const { delimiter, header } = this.sheet;
    if (delimiter === null) return;
    const width = header.cells.length;
    this.cells.forEach((cell, position) => {
      if (cell.length > 4 && hasSwallowedRows(cell, delimiter, width))
        throw new BadCell(position, new Unreadable('quote_stray', cell));
      if (position >= width && cell.trim()) throw new BadCell(position, new Unreadable('row_too_wide', cell));
    });
  }

  /** The label of a row of totals, which may stand in any column. */
  totalLabel(): BadCell | undefined {
    const position = this.cells.findIndex((cell) => TOTAL.test(cell.trim()));
    return position < 0
      ? undefined
      : new BadCell(position, new Unreadable('total_row', this.cells[position] ?? ''));
  }

  describe({ position, cause: { reason, value } }: BadCell): BadRow {
    const column = this.sheet.header.labels[position] ?? columnLetters(Math.max(position, 0));
    return { reason, sheet: this.sheet.name, row: this.number, column, value };
  }
}

/** An address or a note may have several lines too, but not with a whole row's separators for each. */
function hasSwallowedRows(cell: string, delimiter: string, width: number): boolean {
  if (!cell.includes('\n') && !cell.includes('\r')) return false;
  const separators = cell.split(delimiter).filter((part, index) => index > 0 && !part.startsWith(' ')).length;
  return cell.startsWith('"') || separators >= Math.max(1, width - 1);
}

import { Refusal } from '@salon/contract/errors';
import { Unreadable } from '@salon/domain/text/unreadable';
import type { Header } from './header.ts';
import { fileRefusal } from './sheet.ts';

/** A row below the header. A value that cannot be read becomes a refusal naming the row, the column and the cause. */
export class TableRow<K extends string> {
  private readonly header: Header<K>;
  private readonly cells: string[];
  private readonly sheet: string | null;
  private readonly row: number;

  constructor(header: Header<K>, cells: string[], sheet: string | null, row: number) {
    this.header = header;
    this.cells = cells;
    this.sheet = sheet;
    this.row = row;
  }

  has(key: K): boolean {
    return this.header.positions[key] !== undefined;
  }

  text(key: K): string {
    return this.cells[this.header.positions[key] ?? -1]?.trim() ?? '';
  }

  read<T>(key: K, parse: (text: string) => T): T {
    try {
      return parse(this.text(key));
    } catch (error) {
      throw error instanceof Unreadable ? this.refusal(key, error) : error;
    }
  }

  refusal(key: K, { reason, value, message }: Unreadable): Refusal {
    const { sheet, row } = this;
    const column = this.header.cells[this.header.positions[key] ?? -1];
    return new Refusal('import_invalid', `${this.place()}, column "${column}": ${message}`, {
      reason,
      sheet,
      row,
      column,
      value,
    });
  }

  /** A cell beyond the header means that a separator inside a value has shifted the others. */
  refuseIfTooWide(): void {
    const { cells, header, sheet, row } = this;
    if (cells.length <= header.cells.length || !cells.slice(header.cells.length).join('').trim()) return;
    throw fileRefusal(
      'row_too_wide',
      `${this.place()} has more cells than the header has columns. Put quotation marks around any value that holds the separator.`,
      { sheet, row },
    );
  }

  private place(): string {
    return this.sheet === null ? `Row ${this.row}` : `Sheet "${this.sheet}", row ${this.row}`;
  }
}

import { type Table, TableFile } from './table-file.ts';

export async function* readTable(path: string, table: Table): ReturnType<TableFile['batches']> {
  yield* (await TableFile.open({ path }, table)).batches();
}

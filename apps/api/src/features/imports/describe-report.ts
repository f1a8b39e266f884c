// An import's report in words, for the command.
import type { Refusal } from '@salon/contract/errors';
import type { FileReport, ImportProblem, StoreImportReport, WaitImportReport } from '@salon/contract/imports';
import { changedFacts } from '@salon/contract/store-facts';
import { describeBadRows } from './bad-rows.ts';

const count = (value: number): string => value.toLocaleString('en');
/** In JSON's quotation marks, so that a file's control characters never reach the terminal. */
const quote = (text: string): string => JSON.stringify(text);

function section(title: string, lines: readonly string[]): string[] {
  return lines.length > 0 ? [title, ...lines.map((line) => `  ${line}`)] : [];
}

function describeReading({
  encoding,
  columns = [],
  ignoredColumns = [],
  ignoredSheets = [],
}: Partial<FileReport>): string[] {
  const renamed = columns.flatMap(({ name, ours }) =>
    ours && ours !== name ? `${quote(name)} as ${ours}` : [],
  );
  return [
    ...(encoding ? [`Encoding: ${encoding}.`] : []),
    ...(renamed.length > 0 ? [`Columns read: ${renamed.join(', ')}.`] : []),
    ...(ignoredColumns.length > 0 ? [`Ignored columns: ${ignoredColumns.map(quote).join(', ')}.`] : []),
    ...ignoredSheets.map(
      ({ name, reason }) =>
        `Ignored sheet ${quote(name)}: ${reason === 'hidden' ? 'it is hidden' : 'it lacks our columns'}.`,
    ),
  ];
}

function describeFile(report: FileReport): string[] {
  return [
    ...describeReading(report),
    ...section(`Bad rows skipped: ${count(report.badRowCount)}.`, describeBadRows(report)),
  ];
}

function describeChange(change: StoreImportReport['changes'][number]): string[] {
  const facts = changedFacts(change).map(([fact, old, now]) => {
    const label = fact.replace(/[A-Z]/, (letter) => ` ${letter.toLowerCase()}`);
    return `${label}: ${change.isNew ? '' : `${quote(old)} -> `}${quote(now)}`;
  });
  return section(`${change.code}: ${change.isNew ? 'new' : change.columns.join(', ')}`, facts);
}

export function describeStores(report: StoreImportReport): string[] {
  const { added, updated, unchanged, changes, codes, kept, unplaced } = report;
  const unlisted = added + updated - changes.length;
  return [
    ...changes.flatMap(describeChange),
    ...(unlisted > 0 ? [`And ${count(unlisted)} more.`] : []),
    ...section(
      'Codes, as barcodes will have them:',
      codes.map(({ inFile, code }) => `${quote(inFile)} is ${code}`),
    ),
    ...section(
      'Changed since this file was exported, and kept. To undo that, add --column "Export check=":',
      kept.map(
        ({ code, column, inFile, stored }) => `${code}, ${column}: ${quote(stored)}, not ${quote(inFile)}`,
      ),
    ),
    ...describeFile(report),
    ...(unplaced > 0
      ? [`With no position, and hidden until placed in the console: ${count(unplaced)}.`]
      : []),
    `Stores: ${count(added)} added, ${count(updated)} updated, ${count(unchanged)} unchanged.`,
  ];
}

export function describeWaits(report: WaitImportReport): string[] {
  const { added, replaced, unchanged, future, stores, firstAt, lastAt } = report;
  return [
    ...describeFile(report),
    `Samples: ${count(added)} added, ${count(replaced)} replaced, ${count(unchanged)} unchanged.`,
    ...(firstAt ? [`Stores: ${count(stores)}, from ${firstAt} to ${lastAt}.`] : []),
    ...(future > 0 ? [`Dated in the future, and ignored until then: ${count(future)}.`] : []),
  ];
}

export function describeRefusal({ message, details }: Refusal): string[] {
  const problem = (details ?? {}) as Partial<ImportProblem>;
  const advice = problem.badRowCount
    ? ['Add --skip-bad-rows to store the other rows.']
    : problem.columns?.length
      ? ['Name a column with --column OURS=THEIRS, or the store of a whole log with --store CODE.']
      : [];
  return [message, 'Nothing was stored.', ...describeReading(problem), ...advice];
}

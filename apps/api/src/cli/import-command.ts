import { Argument, type Command, InvalidArgumentError } from 'commander';
import type { ImportCommandOptions } from './import.ts';
import { dataOption } from './options.ts';

function addColumn(text: string, columns: Record<string, string> = {}): Record<string, string> {
  const [, ours, theirs = ''] = /^([^=]+)=(.*)$/s.exec(text) ?? [];
  if (!ours) throw new InvalidArgumentError('Write it like --column "Store code=Filiale".');
  return { ...columns, [ours]: theirs };
}

export function addImportCommand(program: Command): void {
  program
    .command('import')
    .description('import stores or wait history from a CSV or xlsx file, by default all or nothing')
    .addArgument(new Argument('<kind>', 'what the file holds').choices(['stores', 'waits']))
    .argument('<file>')
    .addOption(dataOption())
    .option('--dry-run', 'only report what would change')
    .option(
      '--column <ours=theirs>',
      "the file's name for one of our columns; with none, it is not read (repeatable)",
      addColumn,
    )
    .option('--encoding <name>', "a CSV file's encoding, such as Shift_JIS (default: detected)")
    .option('--store <code>', 'the store of a wait history that has no store column')
    .option('--skip-bad-rows', 'store the good rows, and list the others')
    .action(async (kind: 'stores' | 'waits', file: string, options: ImportCommandOptions) =>
      (await import('./import.ts')).importFile(kind, file, options),
    );
}

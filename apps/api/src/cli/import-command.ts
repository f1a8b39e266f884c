import { Argument, type Command } from 'commander';
import type { ImportCommandOptions } from './import.ts';
import { dataOption } from './options.ts';

export function addImportCommand(program: Command): void {
  program
    .command('import')
    .description('import stores or wait history from a CSV or xlsx file, all or nothing')
    .addArgument(new Argument('<kind>', 'what the file holds').choices(['stores', 'waits']))
    .argument('<file>')
    .addOption(dataOption())
    .option('--dry-run', 'only report what would change')
    .action(async (kind: 'stores' | 'waits', file: string, options: ImportCommandOptions) =>
      (await import('./import.ts')).importFile(kind, file, options),
    );
}

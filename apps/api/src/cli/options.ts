import { resolve } from 'node:path';
import { type Command, InvalidArgumentError, Option } from 'commander';

export interface DataOptions {
  data: string;
}

export interface ServerOptions extends DataOptions {
  host: string;
  port: number;
}

export function dataOption(folder = './salon-data'): Option {
  return new Option('--data <dir>', 'the folder of the embedded database and files')
    .default(resolve(folder), folder)
    .argParser((path) => resolve(path));
}

function parsePort(text: string): number {
  if (!/^\d{1,5}$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  return Number(text);
}

export function withAddress(command: Command): Command {
  return command
    .option('--port <n>', 'the port to listen on; 0 takes a free one', parsePort, 3000)
    .option('--host <address>', 'the address to listen on', '127.0.0.1');
}

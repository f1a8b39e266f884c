import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from './paths.ts';

export interface CommandOptions {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  uid?: number;
  gid?: number;
}

export interface CommandResult {
  ok: boolean;
  /** Standard output and error, as they were interleaved. */
  output: string;
}

const running = new Set<ChildProcess>();
process.on('exit', () => {
  for (const child of running) child.kill();
});

/** Makes a signal end this script through `exit`, so that the programs that it started are stopped too. */
export function exitOnSignals(): void {
  process.on('SIGINT', () => process.exit(130)).on('SIGTERM', () => process.exit(143));
}

export async function tryCommand(
  [program = '', ...args]: readonly string[],
  { cwd = ROOT, env, ...user }: CommandOptions = {},
): Promise<CommandResult> {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    ...user,
  });
  running.add(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
    });
  try {
    const [code] = await once(child, 'close');
    return { ok: code === 0, output };
  } catch (error) {
    return { ok: false, output: String(error) };
  } finally {
    running.delete(child);
  }
}

/** Resolves to the command's output, or throws it. */
export async function runCommand(command: readonly string[], options?: CommandOptions): Promise<string> {
  const { ok, output } = await tryCommand(command, options);
  if (!ok) throw new Error(`${command.join(' ')} failed:\n${output}`);
  return output;
}

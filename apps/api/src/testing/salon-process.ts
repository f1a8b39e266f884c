import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { PACKAGE_ROOT } from '../base/package-root.ts';
import { type Api, apiAt } from './request.ts';

export interface Finished {
  status: number | null;
  /** Standard output and standard error together. */
  output: string;
}

export interface SalonProcess extends Api {
  child: ChildProcess;
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<Finished>;
}

interface Launched {
  child: ChildProcess;
  output(): string;
  finished: Promise<Finished>;
}

/** Runs the built program in SALON_PROGRAM if there is one, and else the source. The environment is `env` alone. */
function launch(args: readonly string[], env: NodeJS.ProcessEnv): Launched {
  const built = process.env.SALON_PROGRAM;
  const program = built ? [built] : ['--import', 'tsx', join(PACKAGE_ROOT, 'apps/api/src/cli/main.ts')];
  const flags = process.env.SALON_NODE_FLAGS?.split(' ') ?? [];
  const child = spawn(process.execPath, [...flags, ...program, ...args], {
    cwd: PACKAGE_ROOT,
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
    });
  }
  const kill = (): void => void child.kill('SIGKILL');
  process.once('exit', kill);
  const finished = once(child, 'close').then(([status]) => {
    process.off('exit', kill);
    return { status, output };
  });
  return { child, output: () => output, finished };
}

export function runSalon(args: readonly string[], env: NodeJS.ProcessEnv = {}): Promise<Finished> {
  return launch(args, env).finished;
}

/** Starts `demo` or `serve`, on a free port unless `args` names one, and resolves once it is ready. */
export async function spawnSalon(
  args: readonly string[],
  env: NodeJS.ProcessEnv = {},
): Promise<SalonProcess> {
  const { child, output, finished } = launch(args.includes('--port') ? args : [...args, '--port', '0'], env);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout?.on('data', function look() {
      const ready = /^Ready: (\S+)\n/m.exec(output())?.[1];
      if (!ready) return;
      child.stdout?.off('data', look);
      resolve(ready);
    });
    finished.then(() => reject(new Error(`salon ended before it was ready:\n${output()}`)));
  });
  return {
    ...apiAt(url),
    child,
    output,
    stop(signal = 'SIGTERM'): Promise<Finished> {
      child.kill(signal);
      return finished;
    },
  };
}

import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/** `entry` has no extension. A built entry lies beside the rest of the bundle: list it in `bundle-server.ts`. */
export function startThread(entry: URL, options: WorkerOptions): Worker {
  // Tests and benchmarks run the source. Where they name a built program, its threads start in a tenth of the time.
  const built = import.meta.url.endsWith('.js') ? fileURLToPath(import.meta.url) : process.env.SALON_PROGRAM;
  if (built)
    return new Worker(join(dirname(built), `${basename(entry.pathname)}.js`), { ...options, execArgv: [] });
  // A thread does not inherit the TypeScript loader.
  const file = JSON.stringify(`${entry}.ts`);
  const source = `import('tsx/esm/api').then(({ tsImport }) => tsImport(${file}, ${file}))`;
  return new Worker(source, { ...options, execArgv: [], eval: true });
}

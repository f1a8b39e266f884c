import { Worker, type WorkerOptions } from 'node:worker_threads';

/** `entry` has no extension. A built entry lies beside the rest of the bundle: list it in `bundle-server.ts`. */
export function startThread(entry: URL, options: WorkerOptions): Worker {
  if (import.meta.url.endsWith('.js'))
    return new Worker(new URL(`${entry}.js`), { ...options, execArgv: [] });
  // Tests and benchmarks run the source, and a thread does not inherit their TypeScript loader.
  const file = JSON.stringify(`${entry}.ts`);
  const source = `import('tsx/esm/api').then(({ tsImport }) => tsImport(${file}, ${file}))`;
  return new Worker(source, { ...options, execArgv: [], eval: true });
}

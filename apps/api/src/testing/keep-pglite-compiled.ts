import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';

// V8 shares a module's machine code among threads for as long as one holds it. Else each database would compile it anew.
const file = new URL(
  'pglite.wasm',
  pathToFileURL(createRequire(import.meta.url).resolve('@electric-sql/pglite')),
);
const kept = globalThis as { pglite?: WebAssembly.Module };
kept.pglite ??= await WebAssembly.compile(readFileSync(file));

// The shape of the house: no folder imports, directly or through others, one that imports it.
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { expect, test } from 'vitest';
import { ROOT } from '../scripts/paths.ts';

const IMPORT = /(?:from|import\(?) ?'((?:\.|@salon\/)[^']*)'/g;

/** A feature, a top folder of an app or of the domain, a file beside those folders, or another package. */
function partOf(path) {
  return (
    /^(?:apps\/[^/]+|packages\/domain)\/src\/(?:features\/)?[^/.]+|^[^/]+\/[^/]+/.exec(path)?.[0] ?? path
  );
}

/** For each part, the parts that it imports, each with one file that does. */
function importGraph() {
  const graph = new Map();
  const sources = ['apps', 'packages']
    .flatMap((top) => readdirSync(join(ROOT, top)).map((name) => `${top}/${name}/src`))
    .flatMap((folder) =>
      readdirSync(join(ROOT, folder), { recursive: true }).map((name) => `${folder}/${name}`),
    )
    .filter((file) => /\.tsx?$/.test(file) && !/\.test\.|\/testing\//.test(file));
  for (const file of sources)
    for (const [, name] of readFileSync(join(ROOT, file), 'utf8').matchAll(IMPORT)) {
      const target = name.startsWith('.')
        ? relative(ROOT, join(ROOT, dirname(file), name))
        : name.replace(/^@salon\/([^/]+)/, 'packages/$1/src');
      const [from, to] = [partOf(file), partOf(target)];
      if (from !== to) graph.set(from, (graph.get(from) ?? new Map()).set(to, file));
    }
  return graph;
}

/** One circle for each import that closes one, as the files that make it. */
function circlesIn(graph) {
  const done = new Set();
  const circles = [];
  function visit(part, trail) {
    const start = trail.findIndex((step) => step.part === part);
    if (start >= 0) circles.push(trail.slice(start).map(({ file }) => file));
    if (start >= 0 || done.has(part)) return;
    for (const [next, file] of graph.get(part) ?? []) visit(next, [...trail, { part, file }]);
    done.add(part);
  }
  for (const part of graph.keys()) visit(part, []);
  return circles;
}

const graph = importGraph();

test('no parts import each other in a circle', () => {
  expect(graph.get('apps/api/src/features/line').has('apps/api/src/features/stores')).toBe(true);
  expect(circlesIn(graph)).toEqual([]);
});

test('the check finds a circle through a third part', () => {
  const ring = new Map(['ab', 'bc', 'ca'].map(([from, to]) => [from, new Map([[to, `${from}.ts`]])]));
  expect(circlesIn(ring)).toEqual([['a.ts', 'b.ts', 'c.ts']]);
});

test('nothing imports another app', () => {
  const appOf = (part) => /^apps\/[^/]+/.exec(part)?.[0];
  const across = [...graph].flatMap(([from, targets]) =>
    [...targets].filter(([to]) => appOf(to) && appOf(to) !== appOf(from)).map(([, file]) => file),
  );
  expect(across).toEqual([]);
});

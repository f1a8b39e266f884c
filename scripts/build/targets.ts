import { existsSync, readFileSync } from 'node:fs';
import { cp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DIST, ROOT } from '../paths.ts';
import { runCommand } from '../run-command.ts';
import { fingerprint } from './fingerprint.ts';
import { precompress } from './precompress.ts';

interface Target {
  title: string;
  sources: string;
  write(folder: string): Promise<void>;
}

function pages(title: string, workspace: string): Target {
  return {
    title,
    sources: workspace,
    async write(folder) {
      await runCommand(['npm', 'run', 'build'], {
        cwd: join(ROOT, workspace),
        env: { NODE_ENV: 'production' },
      });
      await cp(join(ROOT, workspace, 'dist'), folder, { recursive: true });
      await precompress(folder);
    },
  };
}

const TARGETS = {
  server: {
    title: 'the server',
    sources: 'apps/api',
    write: async (folder) => (await import('./bundle-server.ts')).bundleServer(folder),
  },
  app: pages('the customer app', 'apps/mobile'),
  console: pages('the operator console', 'apps/console'),
} satisfies Record<string, Target>;

export type TargetName = keyof typeof TARGETS;
export const TARGET_NAMES = Object.keys(TARGETS) as TargetName[];

export function isTarget(name: string): name is TargetName {
  return Object.hasOwn(TARGETS, name);
}

/** Changes whenever the target would be built differently. */
function versionOf(name: TargetName): string {
  return fingerprint([TARGETS[name].sources, 'packages', 'scripts/build', 'package-lock.json']);
}

const PROGRESS_EVERY_MS = 10_000;

async function buildIfStale(name: TargetName): Promise<void> {
  const { title, write } = TARGETS[name];
  const folder = join(DIST, name);
  const stamp = join(DIST, `${name}.version`);
  const version = versionOf(name);
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === version) return;

  const startedAt = Date.now();
  const elapsed = (): string => `${Math.round((Date.now() - startedAt) / 1000)} s`;
  console.error(`Building ${title}`);
  const progress = setInterval(
    () => console.error(`Still building ${title} (${elapsed()})`),
    PROGRESS_EVERY_MS,
  );
  try {
    await rm(stamp, { force: true });
    await rm(folder, { recursive: true, force: true });
    await write(folder);
    await writeFile(stamp, version);
  } finally {
    clearInterval(progress);
  }
  console.error(`Built ${title} in ${elapsed()}`);
}

/** Builds, side by side, those of the targets whose sources have changed. */
export async function build(names: readonly TargetName[]): Promise<void> {
  await Promise.all(names.map(buildIfStale));
}

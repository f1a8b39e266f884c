import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { join } from 'node:path';
import { getInbox, type InboxMessage, moveClock } from '@salon/contract/demo';
import { getService } from '@salon/contract/service';
import { HOUR_MS } from '@salon/domain/time/duration';
import { type SalonProcess, spawnSalon } from '../../apps/api/src/testing/salon-process.ts';
import { scratchFolder } from '../../apps/api/src/testing/scratch.ts';
import { signIn } from '../../apps/api/src/testing/sign-in.ts';
import { DIST, PROGRAM, TOOLS } from '../../scripts/paths.ts';

process.env.SALON_PROGRAM = PROGRAM;

export const ADMIN_EMAIL = 'admin@demo.example';
/** A Wednesday morning in the middle of a month, so that no test meets a midnight by chance. */
export const DEMO_NOW = '2027-03-10T11:00:00+09:00';

export interface DemoOptions {
  /** `salon demo --empty`. */
  empty: boolean;
  /** Where the demo's clock starts. The browser keeps the machine's time, like a phone whose clock is wrong. */
  now: string;
}

export interface Demo extends SalonProcess {
  nowMs(): Promise<number>;
  moveClockTo(instant: string | number): Promise<void>;
  advanceClock(ms: number): Promise<void>;
  inbox(email: string): Promise<InboxMessage[]>;
  /** The newest sign-in code that was mailed to this address. */
  codeFor(email: string): Promise<string>;
  /** Signs in over the API, and gives the access token. */
  signIn(email: string): Promise<string>;
  remove(): Promise<void>;
}

const PREPARED = join(TOOLS, 'demos');

function start(dataDir: string, { empty, now }: DemoOptions): Promise<SalonProcess> {
  return spawnSalon(['demo', '--data', dataDir, '--now', now, ...(empty ? ['--empty'] : [])]);
}

/** A demo's folder after its first start. It is made again for a new build, and before its clock has run on far. */
async function prepared(options: DemoOptions): Promise<string> {
  const build = readFileSync(join(DIST, 'server.version'), 'utf8');
  const generation = `${build}-${Math.floor(Number(process.env.E2E_STARTED_MS) / (HOUR_MS / 4))}`;
  const folder = join(
    PREPARED,
    `${generation}-${Date.parse(options.now)}-${options.empty ? 'empty' : 'seeded'}`,
  );
  if (existsSync(folder)) return folder;

  mkdirSync(PREPARED, { recursive: true });
  for (const name of readdirSync(PREPARED))
    if (!name.startsWith(generation)) rmSync(join(PREPARED, name), { recursive: true, force: true });
  const draft = mkdtempSync(`${folder}-draft-`);
  await (await start(draft, options)).stop();
  // Another worker may have been quicker.
  if (!existsSync(folder)) renameSync(draft, folder);
  return folder;
}

export async function startDemo(options: DemoOptions): Promise<Demo> {
  const data = scratchFolder();
  cpSync(await prepared(options), data.path, { recursive: true });
  const salon = await start(data.path, options);

  const demo: Demo = {
    ...salon,
    nowMs: async () => Date.parse((await salon.call(getService)).now),
    async moveClockTo(instant) {
      await salon.call(moveClock, { body: { now: new Date(instant).toISOString() } });
    },
    advanceClock: async (ms) => demo.moveClockTo((await demo.nowMs()) + ms),
    inbox: async (to) => (await salon.call(getInbox, { query: { to } })).messages,
    async codeFor(email) {
      const code = (await demo.inbox(email)).findLast((message) => message.code)?.code;
      if (!code) throw new Error(`No code was mailed to ${email}`);
      return code;
    },
    signIn: async (email) => (await signIn(salon, email)).token,
    async remove() {
      await salon.stop('SIGKILL');
      data.remove();
    },
  };
  return demo;
}

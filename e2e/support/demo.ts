import { pathToFileURL } from 'node:url';
import { getInbox, type InboxMessage, moveClock } from '@salon/contract/demo';
import { getService } from '@salon/contract/service';
import { type Api, apiAt } from '../../apps/api/src/testing/request.ts';
import { scratchFolder } from '../../apps/api/src/testing/scratch.ts';
import { signIn } from '../../apps/api/src/testing/sign-in.ts';
import { PROGRAM } from '../../scripts/paths.ts';

process.env.SALON_PROGRAM = PROGRAM;

type BuiltDemo = typeof import('../../apps/api/src/cli/demo.ts');
const BUILT_DEMO = new URL('demo.js', pathToFileURL(PROGRAM)).href;

export const ADMIN_EMAIL = 'admin@demo.example';
/** A Wednesday morning in the middle of a month, so that no test meets a midnight by chance. */
export const DEMO_NOW = '2027-03-10T11:00:00+09:00';

export interface DemoOptions {
  /** `salon demo --empty`. */
  empty: boolean;
  /** Where the demo's clock starts. The browser keeps the machine's time, like a phone whose clock is wrong. */
  now: string;
}

export interface Demo extends Api {
  dataDir: string;
  /** What the server has printed and logged. */
  output(): string;
  nowMs(): Promise<number>;
  moveClockTo(instant: string | number): Promise<void>;
  advanceClock(ms: number): Promise<void>;
  inbox(email: string): Promise<InboxMessage[]>;
  /** The newest sign-in code that was mailed to this address. */
  codeFor(email: string): Promise<string>;
  /** Signs in over the API, and gives the access token. */
  signIn(email: string): Promise<string>;
  stop(): Promise<void>;
  remove(): Promise<void>;
}

/** Where a demo keeps its data. With no URL, that is the embedded database. */
export interface DemoData {
  dataDir: string;
  url?: string;
  remove(): unknown;
}

function embeddedData(): DemoData {
  const { path, remove } = scratchFolder();
  return { dataDir: path, remove };
}

/** The built demo, run in this process: loading its code anew for each test would take longer than most tests' requests. */
export async function startDemo({ empty, now }: DemoOptions, data = embeddedData()): Promise<Demo> {
  const { openDemo }: BuiltDemo = await import(BUILT_DEMO);
  const lines: string[] = [];
  const { url, stop } = await openDemo(
    { empty, now: Date.parse(now), data: data.dataDir, database: data.url, host: '127.0.0.1', port: 0 },
    { write: (line) => lines.push(line) },
  );
  const salon = apiAt(url);

  const demo: Demo = {
    ...salon,
    dataDir: data.dataDir,
    output: () => lines.join(''),
    stop,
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
      await stop();
      await data.remove();
    },
  };
  return demo;
}

import { setTimeout } from 'node:timers/promises';
import type { RawOptions, RawReply } from '../../apps/api/src/testing/request.ts';
import { type SalonProcess, spawnSalon } from '../../apps/api/src/testing/salon-process.ts';
import type { LocalPostgres } from '../../scripts/local-postgres.ts';

const GIVE_UP_MS = 180_000;
const DROPPED_SHARE = 0.1;
const RETRY_MS = 50;

/** Server processes on one database, and the faults that befall them while customers write. */
export class Cluster {
  readonly tally = { kills: 0, databaseRestarts: 0, droppedReplies: 0, cutOff: 0, acknowledged: 0 };
  /** While this is false, no new fault begins. */
  stormy = false;
  /** Empty where a process is on its way back. */
  readonly #servers: (SalonProcess | undefined)[];
  readonly #mending = new Set<Promise<unknown>>();
  #databaseIsUp = true;
  #writesToNextFault = 10;
  #failure: unknown;

  constructor(
    private readonly args: string[],
    processes: number,
    private readonly random: () => number,
    private readonly postgres?: LocalPostgres,
  ) {
    this.#servers = Array.from({ length: processes });
    for (const slot of this.#servers.keys()) this.#mend(this.#start(slot));
  }

  async #start(slot: number): Promise<void> {
    for (;;) {
      const restarts = this.#databaseIsUp ? this.tally.databaseRestarts : -1;
      try {
        const server = await spawnSalon(this.args);
        server.child.once('exit', () => {
          if (this.#servers[slot] === server) this.#failure = new Error(`A server died:\n${server.output()}`);
        });
        this.#servers[slot] = server;
        return;
      } catch (error) {
        // A start may fail while Postgres is away, and a supervisor would try again.
        if (restarts === this.tally.databaseRestarts) throw error;
      }
    }
  }

  #mend(work: Promise<unknown>): void {
    const watched = work
      .catch((error: unknown) => (this.#failure = error))
      .finally(() => this.#mending.delete(watched));
    this.#mending.add(watched);
  }

  #pickSlot(): number {
    const up = [...this.#servers.keys()].filter((slot) => this.#servers[slot]);
    return up[Math.floor(this.random() * up.length)] ?? 0;
  }

  /** Faults are paced by writes, not by time, so that each one lands among requests under way. */
  #countDownToFault(): void {
    if (!this.stormy || --this.#writesToNextFault > 0) return;
    this.#writesToNextFault = 10 + Math.floor(this.random() * 25);
    if (this.postgres && this.#databaseIsUp && this.tally.kills > this.tally.databaseRestarts * 4) {
      this.#databaseIsUp = false;
      this.tally.databaseRestarts++;
      this.#mend(this.postgres.crashAndRestart().then(() => (this.#databaseIsUp = true)));
      return;
    }
    const slot = this.#pickSlot();
    const victim = this.#servers[slot];
    if (!victim) return;
    this.#servers[slot] = undefined;
    this.tally.kills++;
    this.#mend(victim.stop('SIGKILL').then(() => this.#start(slot)));
  }

  /** One request, repeated as the app would until some process accepts it. Only an outage may refuse it. */
  async send(method: string, path: string, options: RawOptions = {}): Promise<RawReply['json']> {
    let dropped: string | undefined;
    for (const deadline = Date.now() + GIVE_UP_MS; Date.now() < deadline; await setTimeout(RETRY_MS)) {
      if (this.#failure) throw this.#failure;
      const server = this.#servers[this.#pickSlot()];
      if (!server) continue;
      const reply = await server.request(method, path, options).catch(() => undefined);
      if (!reply || reply.status === 503) {
        this.tally.cutOff++;
        continue;
      }
      const errors = (): string[] => server.output().match(/^\{"level":50.*/gm) ?? [];
      if (reply.status >= 300)
        throw new Error(`${method} ${path}: ${reply.status} ${reply.text}\n${errors()}`);
      if (dropped && dropped !== reply.json.id) throw new Error(`A repeat of ${path} made a second record`);
      if (!this.stormy) return reply.json;
      if (this.random() >= DROPPED_SHARE) {
        this.tally.acknowledged++;
        this.#countDownToFault();
        return reply.json;
      }
      this.tally.droppedReplies++;
      dropped = reply.json.id;
    }
    throw new Error(`${method} ${path} was never accepted`);
  }

  /** Ends the storm, and waits until everything is back. */
  async calm(): Promise<SalonProcess[]> {
    this.stormy = false;
    await Promise.all(this.#mending);
    if (this.#failure) throw this.#failure;
    return this.#servers as SalonProcess[];
  }

  async stop(): Promise<void> {
    await Promise.all(this.#mending);
    await Promise.all(this.#servers.splice(0).map((server) => server?.stop('SIGKILL')));
  }
}

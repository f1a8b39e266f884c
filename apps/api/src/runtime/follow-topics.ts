import { driverError } from '../db/errors.ts';
import type { Deps, Stop } from './deps.ts';

/** Does a periodic job's work for one thing as soon as that changes. What fails here is left to the job. */
export function followTopics(
  deps: Deps,
  topics: readonly string[],
  work: (key: string | null) => Promise<unknown>,
): Stop {
  const pending = new Set<string | null>();
  let running: Promise<unknown> = Promise.resolve();

  function hear(key: string | null): void {
    if (pending.has(key)) return;
    pending.add(key);
    running = running
      .then(() => pending.delete(key) && work(key))
      .catch((error: unknown) =>
        deps.log.warn({ err: driverError(error), topics }, 'A change could not be followed up'),
      );
  }

  const stops = topics.map((topic) => deps.events.on(topic, hear));
  return async () => {
    for (const stop of stops) stop();
    pending.clear();
    await running;
  };
}

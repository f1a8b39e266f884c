import type { Events } from '../db/events.ts';

export type Dependency = string | readonly [topic: string, key: string];

/** Call it before reading. The function that it returns says whether what was read still stands. */
export type ChangeWatch = (dependencies: readonly Dependency[]) => () => boolean;

/** For each topic, the sequence number of its latest changes. */
interface TopicHistory {
  any: number;
  whole: number;
  byKey: Map<string, number>;
}

function hasChanged({ any, whole, byKey }: TopicHistory, key: string | undefined, since: number): boolean {
  return any > since && (key === undefined || whole > since || (byKey.get(key) ?? 0) > since);
}

/** Remembers every key that it hears of, so it suits topics with few: stores, not customers. */
export function watchChanges(events: Events): ChangeWatch {
  const histories = new Map<string, TopicHistory>();
  let sequence = 0;

  function historyOf(topic: string): TopicHistory {
    const known = histories.get(topic);
    if (known) return known;
    const history: TopicHistory = { any: 0, whole: 0, byKey: new Map() };
    histories.set(topic, history);
    events.on(topic, (key) => {
      history.any = ++sequence;
      if (key === null) history.whole = sequence;
      else history.byKey.set(key, sequence);
    });
    return history;
  }

  return (dependencies) => {
    const since = sequence;
    const watched = dependencies.map((dependency) => {
      const [topic, key] = typeof dependency === 'string' ? [dependency] : dependency;
      return { history: historyOf(topic), key };
    });
    return () => watched.every(({ history, key }) => !hasChanged(history, key, since));
  };
}

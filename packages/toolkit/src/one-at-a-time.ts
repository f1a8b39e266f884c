export type InTurn = <T>(name: string, work: () => Promise<T>) => Promise<T>;

/** Runs the work given under one name in order of arrival, within this process. */
export function oneAtATime(): InTurn {
  const lastOf = new Map<string, Promise<unknown>>();
  return async (name, work) => {
    const turn = (lastOf.get(name) ?? Promise.resolve()).then(work, work);
    lastOf.set(name, turn);
    try {
      return await turn;
    } finally {
      if (lastOf.get(name) === turn) lastOf.delete(name);
    }
  };
}

/** Calls made while `work` is under way get that run's result, and start no other. */
export function sharedRun<T>(work: () => Promise<T>): () => Promise<T> {
  let running: Promise<T> | undefined;
  return () => {
    running ??= work().finally(() => {
      running = undefined;
    });
    return running;
  };
}

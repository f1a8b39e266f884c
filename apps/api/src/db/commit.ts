import type { Tx } from './database.ts';

export interface Committer {
  unawaited: Tx['unawaited'];
  /** Runs the work of an open transaction, and commits it. If this throws, the caller rolls back. */
  commitAfter<T>(work: () => Promise<T>): Promise<T>;
}

/** One for each connection. `commit` is given the statements that may still be under way. */
export function committer(commit: (sent: Promise<unknown>[]) => Promise<{ command?: string }>): Committer {
  let sent: Promise<unknown>[] = [];
  return {
    unawaited(statement): void {
      statement.catch(() => {});
      sent.push(statement);
    },
    async commitAfter(work) {
      sent = [];
      try {
        const result = await work();
        // After a failed statement, COMMIT rolls back and reports no error.
        if ((await commit(sent)).command !== 'COMMIT') throw new Error('The transaction was rolled back');
        return result;
      } catch (error) {
        // If one of these failed, it is the cause, and later statements only say that the transaction is aborted.
        for (const statement of sent) await statement;
        throw error;
      }
    },
  };
}

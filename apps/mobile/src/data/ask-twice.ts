import { Unreachable } from '@salon/contract/errors';

/** For a write that is harmless to repeat. When its reply is lost it may have happened, and a second one says so. */
export function askTwice<T>(write: () => Promise<T>): Promise<T> {
  return write().catch((error: unknown) => {
    if (!(error instanceof Unreachable)) throw error;
    return write();
  });
}

import { Refusal } from '@salon/contract/errors';

const AT_ONCE = 4;
/** A request that takes longer is waiting for something else, such as a mail server, and gives its turn up. */
const TURN_MS = 50;
export const MAX_WAITING_FROM_ONE = 2_000;
const MAX_WAITING = 4_000;

/** Resolves when it is this address's turn, to the function that ends the turn. */
export type FairGate = (address: string) => Promise<() => void>;

/** Lets a few requests in at a time, and each address in rotation, so that one client's flood waits behind itself. */
export function fairGate(): FairGate {
  const queues = new Map<string, (() => void)[]>();
  let running = 0;
  let waiting = 0;

  function letNextIn(): void {
    const [next] = queues;
    if (!next || running >= AT_ONCE) return;
    const [address, queue] = next;
    const begin = queue.shift();
    queues.delete(address);
    if (queue.length > 0) queues.set(address, queue);
    waiting--;
    running++;
    begin?.();
  }

  function turn(): () => void {
    let ended = false;
    const timer = setTimeout(end, TURN_MS);
    function end(): void {
      if (ended) return;
      ended = true;
      clearTimeout(timer);
      // After the sockets have been read again, or requests that need no waiting would run back to back.
      setImmediate(() => {
        running--;
        letNextIn();
      });
    }
    return end;
  }

  return (address) => {
    const queue = queues.get(address) ?? [];
    if (queue.length >= MAX_WAITING_FROM_ONE || (waiting >= MAX_WAITING && queue.length > 0))
      throw new Refusal('rate_limited', 'Too many requests are waiting', { retryAfterSeconds: 1 });
    return new Promise((resolve) => {
      queue.push(() => resolve(turn()));
      queues.set(address, queue);
      waiting++;
      letNextIn();
    });
  };
}

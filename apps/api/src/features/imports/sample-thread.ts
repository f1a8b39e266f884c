// The entry of the thread that reads a wait history. On the main thread, each slice of it would hold up requests.
import { on } from 'node:events';
import { type MessagePort, parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '@salon/contract/errors';
import { type SampleBatch, type SampleSource, sampleBatches } from './sample-batches.ts';

export type FromThread =
  { batch: SampleBatch | null } | { refusal: Pick<Refusal, 'code' | 'message' | 'details'> };

const port = parentPort as MessagePort;
const send = (message: FromThread): void => port.postMessage(message);
const receipts = on(port, 'message');

try {
  for await (const batch of sampleBatches(workerData as SampleSource)) {
    send({ batch });
    await receipts.next();
  }
  send({ batch: null });
} catch (error) {
  if (!(error instanceof Refusal)) throw error;
  const { code, message, details } = error;
  send({ refusal: { code, message, details } });
}

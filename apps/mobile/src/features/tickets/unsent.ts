import { type ErrorCode, isRefusal, isTemporary, Refusal } from '@salon/contract/errors';
import { getStamps } from '@salon/contract/stamps';
import { Answer, answerSurvey, listTickets, Scan, scanTicket } from '@salon/contract/tickets';
import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import { api } from '../../data/api';
import { deviceValue, useDeviceValue } from '../../data/device-value';
import { refresh } from '../../data/queries';
import { getSession } from '../account/session';
import { afterScan } from './after-scan';

const ScanWrite = v.object({ kind: v.literal('scan'), body: Scan, familyMemberId: v.optional(v.string()) });
const AnswerWrite = v.object({ kind: v.literal('answer'), body: Answer, ticketId: v.string() });
const Write = v.variant('kind', [ScanWrite, AnswerWrite]);
export type Write = v.InferOutput<typeof Write>;

const Unsent = v.object({
  key: v.string(),
  userId: v.string(),
  write: Write,
  /** Set when the server refused it with nobody watching. It stays until the customer has seen why. */
  refused: v.optional(v.string() as v.GenericSchema<ErrorCode>),
});
export type Unsent = v.InferOutput<typeof Unsent>;

/** `kept` waits on the device for a connection. */
export type Outcome = 'sent' | 'kept' | Refusal;

/** The next screen waits this long at most for its new ticket or stamp. */
const REFRESH_WAIT_MS = 1_000;

const unsent = deviceValue('unsent-visits', v.array(Unsent), []);
const underWay = new Map<string, Promise<Outcome>>();

function subjectOf(write: Write): string {
  return write.kind === 'scan' ? write.body.barcode : write.ticketId;
}

function isMine({ userId }: Unsent): boolean {
  return userId === getSession().user?.id;
}

/** Whoever asks about the same ticket meanwhile shares the one request. */
function once(write: Write, work: () => Promise<Outcome>): Promise<Outcome> {
  const subject = subjectOf(write);
  const running = underWay.get(subject) ?? work().finally(() => underWay.delete(subject));
  underWay.set(subject, running);
  return running;
}

async function send(entry: Unsent): Promise<Outcome> {
  const { key, write } = entry;
  try {
    if (write.kind === 'scan') {
      const ticket = await api(scanTicket, { body: write.body, idempotencyKey: key });
      if (isMine(entry)) await afterScan(ticket, write.familyMemberId);
    } else {
      await api(answerSurvey, { params: { id: write.ticketId }, body: write.body, idempotencyKey: key });
    }
  } catch (error) {
    if (!(error instanceof Refusal) || isTemporary(error) || isRefusal(error, 'unauthenticated'))
      return 'kept';
    void refresh(listTickets);
    return error;
  }
  await Promise.race([
    refresh(listTickets, getStamps),
    new Promise((resolve) => setTimeout(resolve, REFRESH_WAIT_MS)),
  ]);
  await forget(key);
  return 'sent';
}

/** If this cannot be saved, the write is repeated under its key, and the server gives its first reply again. */
export function forget(key: string): Promise<void> {
  return unsent.update((all) => all.filter((entry) => entry.key !== key)).catch(console.warn);
}

/** Saves the write with its key, then sends it. Rejects, having sent nothing, if the device cannot save. */
export function submit(write: Write): Promise<Outcome> {
  return once(write, async () => {
    let entry: Unsent = { key: uuid(), userId: getSession().user?.id ?? '', write };
    await unsent.update((all) => {
      // An earlier try may have arrived, and only its own key gets that success again.
      const earlier = all.find(
        (other) => isMine(other) && !other.refused && subjectOf(other.write) === subjectOf(write),
      );
      entry = earlier ?? entry;
      return earlier ? all : [...all, entry];
    });
    const outcome = await send(entry);
    if (outcome instanceof Refusal) await forget(entry.key);
    return outcome;
  });
}

/** In order, stopping at the first that does not get through. */
export async function sendUnsent(): Promise<void> {
  await unsent.loaded;
  for (const { key } of unsent.get()) {
    const entry = unsent.get().find((current) => current.key === key);
    if (!entry || entry.refused || !isMine(entry)) continue;
    const outcome = await once(entry.write, () => send(entry));
    if (outcome === 'sent') continue;
    if (outcome === 'kept' || outcome.code === 'rate_limited') return;
    await unsent.update((all) =>
      all.map((other) => (other.key === key ? { ...other, refused: outcome.code } : other)),
    );
  }
}

export function useUnsent(): Unsent[] {
  return useDeviceValue(unsent).filter(isMine);
}

export function useAnswerKept(ticketId: string): boolean {
  return useUnsent().some(({ write, refused }) => !refused && subjectOf(write) === ticketId);
}

export function dropUnsent(): Promise<void> {
  return unsent.update(() => []);
}

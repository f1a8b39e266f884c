import { type ErrorCode, isRefusal, isTemporary, Refusal } from '@salon/contract/errors';
import { getStamps } from '@salon/contract/stamps';
import {
  Answer,
  answerSurvey,
  correctTicket,
  listTickets,
  Scan,
  scanTicket,
  type Ticket,
} from '@salon/contract/tickets';
import { CHILD_AGE_BANDS } from '@salon/domain/people/profile';
import { oneAtATime } from '@salon/toolkit/one-at-a-time';
import { v4 as uuid } from 'uuid';
import * as v from 'valibot';
import { api } from '../../data/api';
import { deviceValue, useDeviceValue } from '../../data/device-value';
import { refresh } from '../../data/queries';
import { getSession } from '../account/session';
import { afterScan } from './after-scan';

const Whose = v.object({
  /** Null for the customer's own cut. */
  childAgeBand: v.nullable(v.picklist(CHILD_AGE_BANDS)),
  familyMemberId: v.optional(v.string()),
});
export type Whose = v.InferOutput<typeof Whose>;

const Write = v.variant('kind', [
  v.object({
    kind: v.literal('scan'),
    body: Scan,
    familyMemberId: v.optional(v.string()),
    /** A later choice. The first may have arrived, so its request stays as it was, and this follows it. */
    corrected: v.optional(Whose),
  }),
  v.object({ kind: v.literal('correction'), whose: Whose, ticketId: v.string() }),
  v.object({ kind: v.literal('answer'), body: Answer, ticketId: v.string() }),
]);
export type Write = v.InferOutput<typeof Write>;

const Unsent = v.object({
  key: v.string(),
  userId: v.string(),
  write: Write,
  /** The last try reached the server, which failed. */
  serverFailed: v.optional(v.boolean()),
  /** Set when the server refused it with nobody watching. It stays until the customer has seen why. */
  refused: v.optional(v.string() as v.GenericSchema<ErrorCode>),
});
export type Unsent = v.InferOutput<typeof Unsent>;

/** `kept` waits on the device, for a connection or for the server to recover. */
export type Outcome = 'sent' | 'kept' | Refusal;

/** The next screen waits this long at most for its new ticket or stamp. */
const REFRESH_WAIT_MS = 1_000;

const unsent = deviceValue('unsent-visits', v.array(Unsent), []);
const inTurn = oneAtATime();
const underWay = new Map<string, Promise<Outcome>>();

function subjectOf(write: Write): string {
  return write.kind === 'scan' ? write.body.barcode : `${write.kind} ${write.ticketId}`;
}

function isMine({ userId }: Unsent): boolean {
  return userId === getSession().user?.id;
}

/** Whoever asks the same meanwhile shares the one request. A change of mind waits for it. */
function once(write: Write, work: () => Promise<Outcome>): Promise<Outcome> {
  const request = JSON.stringify(write);
  const running =
    underWay.get(request) ?? inTurn(subjectOf(write), work).finally(() => underWay.delete(request));
  underWay.set(request, running);
  return running;
}

function correct(id: string, { childAgeBand }: Whose): Promise<Ticket> {
  return api(correctTicket, { params: { id }, body: { forChild: childAgeBand !== null, childAgeBand } });
}

async function deliver(entry: Unsent): Promise<void> {
  const { key, write } = entry;
  if (write.kind === 'answer') {
    await api(answerSurvey, { params: { id: write.ticketId }, body: write.body, idempotencyKey: key });
    return;
  }
  const keep = async (ticket: Ticket, { familyMemberId }: { familyMemberId?: string }): Promise<void> => {
    if (isMine(entry)) await afterScan(ticket, familyMemberId);
  };
  if (write.kind === 'correction') return keep(await correct(write.ticketId, write.whose), write.whose);
  const ticket = await api(scanTicket, { body: write.body, idempotencyKey: key });
  if (write.corrected) return keep(await correct(ticket.id, write.corrected), write.corrected);
  return keep(ticket, write);
}

function note(key: string, changes: Partial<Unsent>): Promise<void> {
  return unsent.update((all) => all.map((entry) => (entry.key === key ? { ...entry, ...changes } : entry)));
}

async function send(entry: Unsent): Promise<Outcome> {
  const { key } = entry;
  try {
    await deliver(entry);
  } catch (error) {
    if (!(error instanceof Refusal) || isTemporary(error) || isRefusal(error, 'unauthenticated')) {
      await note(key, { serverFailed: error instanceof Refusal }).catch(console.warn);
      return 'kept';
    }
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

function amended(earlier: Write, later: Write): Write {
  if (earlier.kind !== 'scan' || later.kind !== 'scan') return later.kind === 'correction' ? later : earlier;
  return {
    ...earlier,
    corrected: { childAgeBand: later.body.childAgeBand ?? null, familyMemberId: later.familyMemberId },
  };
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
      if (!earlier) return [...all, entry];
      entry = { ...earlier, write: amended(earlier.write, write) };
      return all.map((other) => (other === earlier ? entry : other));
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
    const outcome = await once(entry.write, async () => {
      const latest = unsent.get().find((current) => current.key === key);
      return latest ? send(latest) : 'sent';
    });
    if (outcome === 'sent') continue;
    if (outcome === 'kept' || outcome.code === 'rate_limited') return;
    await note(key, { refused: outcome.code });
  }
}

export function useUnsent(): Unsent[] {
  return useDeviceValue(unsent).filter(isMine);
}

/** The ids of tickets whose answers wait on the device. */
export function useKeptAnswers(): string[] {
  return useUnsent().flatMap(({ write, refused }) =>
    write.kind === 'answer' && !refused ? [write.ticketId] : [],
  );
}

export function dropUnsent(): Promise<void> {
  return unsent.update(() => []);
}

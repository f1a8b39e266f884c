import type { Call } from '@salon/contract/client';
import { type CounterSnapshot, MAX_ENTRIES, syncCounter } from '@salon/contract/counter-line';
import { applyEntries, type Entries, joinEntries, NO_ENTRIES } from '@salon/domain/line/entries';
import { isUnfit } from '@salon/domain/line/progress';
import type { StaffStep } from '@salon/domain/line/steps';
import { type Line, lineAt } from '@salon/domain/line/store-line';
import { UNKNOWN_NUMBER } from '@salon/domain/line/taps';
import { supersedes } from '@salon/domain/line/versions';
import { createListeners } from '@salon/toolkit/listeners';
import { sharedRun } from '@salon/toolkit/one-at-a-time';
import { sendEarlierTaps } from './earlier-taps.ts';

export type StaffEntries = Entries<StaffStep>;

/** All that a counter needs to go on alone. It is saved whole, so its parts always agree. */
export interface Saved {
  /** The server's last word. */
  snapshot: CounterSnapshot | null;
  unsent: StaffEntries;
  /** The numbers on which a tap changed nothing, until staff have read that. */
  unfit: number[];
}

export interface CounterLog {
  saved(): Saved;
  subscribe(listener: () => void): () => void;
  add(entries: Partial<StaffEntries>): void;
  dismissUnfit(): void;
  /** Hands in what is unsent, and takes the server's line. If it rejects, nothing is lost. */
  sync(): Promise<void>;
}

const NOTHING_SAVED: Saved = { snapshot: null, unsent: NO_ENTRIES, unfit: [] };

/** The line as it will be once the server has everything. */
export function lineOf({ snapshot, unsent }: Saved, nowMs: number): Line | null {
  return snapshot && applyEntries(lineAt(snapshot.line, nowMs), unsent, nowMs);
}

/** All that one press of a button did counts once. */
export function countOf({ tickets, taps, presses }: StaffEntries): number {
  return tickets.length + new Set([...taps, ...presses].map(({ id }) => id)).size;
}

function firstBatch({ tickets, taps, presses }: StaffEntries): StaffEntries {
  if (tickets.length > MAX_ENTRIES) return joinEntries({ tickets: tickets.slice(0, MAX_ENTRIES) });
  return { tickets, taps: taps.slice(0, MAX_ENTRIES), presses: presses.slice(0, MAX_ENTRIES) };
}

/** By value, since another tab may have saved the entries anew meanwhile. */
function without(all: StaffEntries, sent: StaffEntries): StaffEntries {
  const gone = new Set(
    [...sent.tickets, ...sent.taps, ...sent.presses].map((entry) => JSON.stringify(entry)),
  );
  const stays = (entry: object): boolean => !gone.has(JSON.stringify(entry));
  return {
    tickets: all.tickets.filter(stays),
    taps: all.taps.filter(stays),
    presses: all.presses.filter(stays),
  };
}

/** A tap that fitted when it was sent stops fitting when another tablet's earlier one arrives. */
function overtaken(before: CounterSnapshot | null, { line, deviceId }: CounterSnapshot): number[] {
  const earlier = new Map(before?.line.places.map((place) => [place.barcode, place]));
  return line.places
    .filter((place) => {
      const was = earlier.get(place.barcode);
      return was?.taps.some(
        ({ id, device }) => device === deviceId && !isUnfit(was, id) && isUnfit(place, id),
      );
    })
    .map(({ number }) => number);
}

export function createCounterLog(api: Call, storeCode: string): CounterLog {
  const storageKey = `salon-counter-v2-${storeCode}`;
  const { subscribe, notify } = createListeners();
  let parsed = { text: null as string | null, saved: NOTHING_SAVED };
  let wanted = false;

  // Storage is read each time, because the counter may be open in two tabs.
  function saved(): Saved {
    const text = localStorage.getItem(storageKey);
    if (text !== parsed.text) parsed = { text, saved: text ? JSON.parse(text) : NOTHING_SAVED };
    return parsed.saved;
  }

  function save(change: (was: Saved) => Partial<Saved>): void {
    localStorage.setItem(storageKey, JSON.stringify({ ...saved(), ...change(saved()) }));
    notify();
  }

  async function exchange(): Promise<void> {
    const batch = firstBatch(saved().unsent);
    const reply = await api(syncCounter, { body: batch });
    const refused = reply.unfit.map(({ number }) => number ?? UNKNOWN_NUMBER);
    save(({ snapshot, unsent, unfit }) => ({
      snapshot: supersedes(reply, snapshot ?? undefined) ? reply : snapshot,
      unsent: without(unsent, batch),
      unfit: [...unfit, ...refused, ...overtaken(snapshot, reply)],
    }));
  }

  const run = sharedRun(async () => {
    await sendEarlierTaps(api, storeCode, (number) => save(({ unfit }) => ({ unfit: [...unfit, number] })));
    while (wanted || countOf(saved().unsent) > 0) {
      wanted = false;
      await exchange();
    }
  });

  return {
    saved,
    subscribe,
    add: (entries) => save(({ unsent }) => ({ unsent: joinEntries(unsent, entries) })),
    dismissUnfit: () => save(() => ({ unfit: [] })),
    sync() {
      // An exchange that is under way may have been answered before the change that this call is for.
      wanted = true;
      return run();
    },
  };
}

import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@salon/domain/time/duration';
import { isOutage } from '../../db/errors.ts';
import type { Stop } from '../../runtime/deps.ts';
import { type Deps, perServer } from '../../runtime/deps.ts';
import { deliverBatch } from './deliver.ts';
import { deliverMailBatch } from './deliver-mail.ts';
import { LANE_RULES } from './lanes.ts';
import type { Lane } from './schema.ts';

/** A run gives way before the next tick, so that a large broadcast never holds up the job queue. */
const RUN_BUDGET_MS = 50 * SECOND_MS;

/** Expo takes 600 a second. One process at a time sends the ordinary lane, and the rest is left for urgent pushes. */
const ORDINARY_PUSHES_A_SECOND = 500;

/** The lanes that every process watches. Rounds overlap while a service stalls, up to where more would not help. */
const WATCHED = {
  urgent: { everyMs: 500, maxRounds: 12 },
  mail: { everyMs: SECOND_MS, maxRounds: 1 },
};

type WatchedLane = keyof typeof WATCHED;

const senderOf = perServer(() => ({
  stopping: false,
  rounds: { urgent: new Set<Promise<void>>(), mail: new Set<Promise<void>>() },
}));

async function sendBatch(deps: Deps, lane: Lane): Promise<boolean> {
  if (lane === 'mail') return deliverMailBatch(deps);
  const paced = lane === 'ordinary' && deps.adapters.push?.needsToken;
  const turn = paced && setTimeout((LANE_RULES.ordinary.batch / ORDINARY_PUSHES_A_SECOND) * SECOND_MS);
  const more = await deliverBatch(deps, lane);
  if (more) await turn;
  return more;
}

async function drain(deps: Deps, lane: Lane): Promise<void> {
  const endsAtMs = performance.now() + RUN_BUDGET_MS;
  while (await sendBatch(deps, lane)) if (senderOf(deps).stopping || performance.now() >= endsAtMs) return;
}

function startRound(deps: Deps, lane: WatchedLane): void {
  const { stopping, rounds } = senderOf(deps);
  if (stopping || rounds[lane].size >= WATCHED[lane].maxRounds) return;
  const round: Promise<void> = drain(deps, lane)
    .catch((err: unknown) => deps.log[isOutage(err) ? 'debug' : 'error']({ err, lane }, 'the outbox waits'))
    .finally(() => rounds[lane].delete(round));
  rounds[lane].add(round);
}

/** Resolves once whatever is due now has been tried. A round under way may have looked too early. */
async function flush(deps: Deps, lane: WatchedLane): Promise<void> {
  const rounds = senderOf(deps).rounds[lane];
  await Promise.all(rounds);
  startRound(deps, lane);
  await Promise.all(rounds);
}

/** It sees the watched lanes through too, but a stalled mail server must not keep the next run from starting. */
export async function sendDuePushes(deps: Deps): Promise<void> {
  const outOfTime = setTimeout(RUN_BUDGET_MS, undefined, { ref: false });
  await drain(deps, 'ordinary');
  await Promise.race([Promise.all([flush(deps, 'urgent'), flush(deps, 'mail')]), outOfTime]);
}

export function watchLanes(deps: Deps): Stop {
  const sender = senderOf(deps);
  const timers = (['urgent', 'mail'] as const).map((lane) =>
    setInterval(() => startRound(deps, lane), WATCHED[lane].everyMs),
  );
  return async () => {
    sender.stopping = true;
    for (const timer of timers) clearInterval(timer);
    await Promise.all([...sender.rounds.urgent, ...sender.rounds.mail]);
    deps.adapters.mailer?.close();
  };
}

import { SECOND_MS } from '@salon/domain/time/duration';
import { isOutage } from '../../db/errors.ts';
import { type Deps, perServer } from '../../runtime/deps.ts';
import type { Stop } from '../../runtime/feature.ts';
import { deliverBatch } from './deliver.ts';
import { fanOutBroadcasts } from './outbox.ts';

const URGENT_POLL_MS = 500;

/** A run gives way before the next tick, so that a large broadcast never holds up the job queue. */
const RUN_BUDGET_MS = 50 * SECOND_MS;

/** Rounds that wait for a stalled service or database. Beyond this, more of them would not help. */
const MAX_URGENT_ROUNDS = 12;

const senderOf = perServer(() => ({ stopping: false, urgentRounds: new Set<Promise<void>>() }));

async function drain(deps: Deps, lane: 'urgent' | 'ordinary'): Promise<void> {
  const endsAtMs = performance.now() + RUN_BUDGET_MS;
  while (await deliverBatch(deps, lane)) if (senderOf(deps).stopping || performance.now() >= endsAtMs) return;
}

export async function sendDuePushes(deps: Deps): Promise<void> {
  await Promise.all([drain(deps, 'urgent'), ...senderOf(deps).urgentRounds]);
  await fanOutBroadcasts(deps);
  await drain(deps, 'ordinary');
}

/** Urgent pushes have a lane of their own in every process. A round does not wait for the one before it. */
export function startUrgentLane(deps: Deps): Stop {
  const sender = senderOf(deps);
  const rounds = sender.urgentRounds;
  const timer = setInterval(() => {
    if (!deps.adapters.push || rounds.size >= MAX_URGENT_ROUNDS) return;
    const round: Promise<void> = drain(deps, 'urgent')
      .catch((err: unknown) => deps.log[isOutage(err) ? 'debug' : 'error']({ err }, 'urgent pushes wait'))
      .finally(() => rounds.delete(round));
    rounds.add(round);
  }, URGENT_POLL_MS);
  return async () => {
    sender.stopping = true;
    clearInterval(timer);
    await Promise.all(rounds);
  };
}

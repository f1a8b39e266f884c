import { setTimeout } from 'node:timers/promises';
import { SECOND_MS } from '@salon/domain/time/duration';
import { isOutage } from '../../db/errors.ts';
import { type Deps, perServer } from '../../runtime/deps.ts';
import type { Stop } from '../../runtime/feature.ts';
import { deliverBatch } from './deliver.ts';
import { deliverMailBatch } from './deliver-mail.ts';
import { LANE_RULES } from './lanes.ts';
import type { Lane } from './schema.ts';

/** A run gives way before the next tick, so that a large broadcast never holds up the job queue. */
const RUN_BUDGET_MS = 50 * SECOND_MS;

/** Expo takes 600 a second. One process at a time sends the ordinary lane, and the rest is left for urgent pushes. */
export const ORDINARY_PUSHES_A_SECOND = 500;

/** The lanes that every process watches. Rounds overlap while a service stalls, but beyond `rounds` that would not help. */
const WATCHED = [
  { lane: 'urgent', everyMs: 500, rounds: 12 },
  { lane: 'mail', everyMs: SECOND_MS, rounds: 1 },
] as const;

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

async function drain(deps: Deps, lane: Lane, endsAtMs = performance.now() + RUN_BUDGET_MS): Promise<void> {
  while (await sendBatch(deps, lane)) if (senderOf(deps).stopping || performance.now() >= endsAtMs) return;
}

export async function sendDuePushes(deps: Deps): Promise<void> {
  const endsAtMs = performance.now() + RUN_BUDGET_MS;
  const { urgent, mail } = senderOf(deps).rounds;
  await Promise.all([drain(deps, 'urgent', endsAtMs), ...urgent]);
  await drain(deps, 'ordinary', endsAtMs);
  await Promise.all([drain(deps, 'mail', endsAtMs), ...mail]);
}

export function watchLanes(deps: Deps): Stop {
  const sender = senderOf(deps);
  const timers = WATCHED.map(({ lane, everyMs, rounds: most }) =>
    setInterval(() => {
      const rounds = sender.rounds[lane];
      if (rounds.size >= most) return;
      const round: Promise<void> = drain(deps, lane)
        .catch((err: unknown) =>
          deps.log[isOutage(err) ? 'debug' : 'error']({ err, lane }, 'the outbox waits'),
        )
        .finally(() => rounds.delete(round));
      rounds.add(round);
    }, everyMs),
  );
  return async () => {
    sender.stopping = true;
    for (const timer of timers) clearInterval(timer);
    await Promise.all([...sender.rounds.urgent, ...sender.rounds.mail]);
    deps.adapters.mailer?.close();
  };
}

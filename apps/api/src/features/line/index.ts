import {
  closeCounter,
  closeStoreNow,
  getCounterQueue,
  issueTicket,
  pressChairButton,
  reopenCounter,
  reopenStore,
  takeCounterStep,
  undoCounterStep,
  updateCounter,
} from '@salon/contract/counter';
import { syncCounter } from '@salon/contract/counter-line';
import { subscribeToPlace } from '@salon/contract/push';
import { getIssuedTicket, getLine, giveUpPlace } from '@salon/contract/queue';
import { SECOND_MS } from '@salon/domain/time/duration';
import type { Feature } from '../../http/feature.ts';
import { publicRead, route } from '../../http/route.ts';
import { followTopics } from '../../runtime/follow-topics.ts';
import { STORES_TOPIC } from '../stores/find-store.ts';
import { setClosure } from './close-now.ts';
import { changeSettings, readCounterQueue } from './counter-queue.ts';
import { issueAtStore } from './issue-ticket.ts';
import { pressButton } from './press-chair.ts';
import { findIssuedTicket, giveUp, watchPlace } from './printed-ticket.ts';
import { readPublicLine } from './public-line.ts';
import { settleLines } from './settle-lines.ts';
import { LINES_TOPIC } from './store-line.ts';
import { lineStreams, streamRoute } from './streams.ts';
import { sync } from './sync.ts';
import { takeStep } from './take-step.ts';

/** Waits shrink and doors close with no write. */
const LINE_FRESH_MS = 5 * SECOND_MS;

export const lineFeature: Feature = {
  routes: [
    publicRead(getLine, {
      dependsOn: ({ params }) => [
        [LINES_TOPIC, params.code],
        [STORES_TOPIC, params.code],
      ],
      validUntilMs: (_line, _input, nowMs) => nowMs + LINE_FRESH_MS,
      sharedMaxAgeSeconds: 1,
      read: ({ deps, params }) => readPublicLine(deps, params.code),
    }),
    streamRoute,
    route(getIssuedTicket, ({ deps, params }) => findIssuedTicket(deps, params.barcode)),
    route(giveUpPlace, ({ deps, params }) => giveUp(deps, params.barcode)),
    route(subscribeToPlace, ({ deps, params, body }) => watchPlace(deps, params.barcode, body)),

    route(syncCounter, ({ deps, actor, body }) => sync(deps, actor, body)),
    route(issueTicket, ({ deps, actor, body, idempotencyKey }) =>
      issueAtStore(deps, actor, body, idempotencyKey),
    ),
    route(pressChairButton, ({ deps, actor, params, query, idempotencyKey }) =>
      pressButton(deps, actor, { ...params, ...query }, idempotencyKey),
    ),
    route(getCounterQueue, ({ deps, actor }) => readCounterQueue(deps, actor)),
    route(updateCounter, ({ deps, actor, body }) => changeSettings(deps, actor, body)),
    route(takeCounterStep, ({ deps, actor, params, query, idempotencyKey }) =>
      takeStep(deps, actor, { ...params, at: query.at, undo: false }, idempotencyKey),
    ),
    route(undoCounterStep, ({ deps, actor, params, query, idempotencyKey }) =>
      takeStep(deps, actor, { ...params, at: query.at, undo: true }, idempotencyKey),
    ),

    route(closeCounter, ({ deps, actor, body }) => setClosure(deps, actor, actor.storeCode, body)),
    route(reopenCounter, ({ deps, actor }) => setClosure(deps, actor, actor.storeCode, null)),
    route(closeStoreNow, ({ deps, actor, params, body }) => setClosure(deps, actor, params.code, body)),
    route(reopenStore, ({ deps, actor, params }) => setClosure(deps, actor, params.code, null)),
  ],
  jobs: [{ name: 'settle-lines', cron: '* * * * *', run: (deps) => settleLines(deps) }],
  start(deps) {
    const streams = lineStreams(deps);
    const stopFollowing = followTopics(deps, [STORES_TOPIC], (code) => settleLines(deps, code));
    return () => {
      streams.close();
      return stopFollowing();
    };
  },
};

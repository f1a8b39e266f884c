// @ts-nocheck
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import {
  getCounterQueue,
  issueTicket,
  takeCounterStep,
  undoCounterStep,
  updateCounter,
} from '@salon/contract/counter';
import {
  getOwnDevice,
  getPromiseAccuracy,
  listDevices,
  listEquipment,
  pairDevice,
  revokeDevice,
} from '@salon/contract/devices';
import {
  cancelCheckIn,
  createCheckIn,
  getIssuedTicket,
  getLatestCheckIn,
  getLine,
  streamLine,
} from '@salon/contract/queue';
import { SECOND_MS } from '@salon/domain/time/duration';
import { publicRead, route } from '../../http/route.ts';
import type { Feature } from '../../runtime/feature.ts';
import { STORES_TOPIC } from '../stores/find-store.ts';
import { cancelOwnCheckIn, checkIn, readLatestCheckIn } from './check-in.ts';
import { changeSettings, readCounterQueue, takeTap } from './counter.ts';
import { authenticateDevice } from './device-keys.ts';
import { issueLineTicket } from './issue-ticket.ts';
import { lineJobs } from './jobs.ts';
import { pair, revoke } from './pairing.ts';
import { checkInData } from './personal-data.ts';
import { findIssuedTicket, readPublicLine } from './public-line.ts';
import { describeDevice, devicesAt, equipmentOf, promiseAccuracy } from './reports.ts';
import { LINES_TOPIC } from './store-line.ts';
import { lineStreams } from './streams.ts';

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
    route(streamLine, async ({ deps, params, c }) => {
      await lineStreams(deps).open(params.code, c.env.outgoing);
      return RESPONSE_ALREADY_SENT;
    }),
    route(getIssuedTicket, ({ deps, params }) => findIssuedTicket(deps, params.barcode)),

    route(createCheckIn, ({ deps, actor, params, body, idempotencyKey }) =>
      checkIn(deps, actor.userId, params.code, body, idempotencyKey),
    ),
    route(getLatestCheckIn, ({ deps, actor }) => readLatestCheckIn(deps, actor.userId)),
    route(cancelCheckIn, ({ deps, actor, params }) => cancelOwnCheckIn(deps, actor.userId, params.id)),

    route(getOwnDevice, ({ deps, actor }) => describeDevice(deps.db, actor)),
    route(issueTicket, ({ deps, actor, idempotencyKey }) => issueLineTicket(deps, actor, idempotencyKey)),
    route(getCounterQueue, ({ deps, actor }) => readCounterQueue(deps, actor)),
    route(updateCounter, ({ deps, actor, body }) => changeSettings(deps, actor, body)),
    route(takeCounterStep, ({ deps, actor, params, query, idempotencyKey }) =>
      takeTap(deps, actor, { ...params, at: query.at, undo: false }, idempotencyKey),
    ),
    route(undoCounterStep, ({ deps, actor, params, query, idempotencyKey }) =>
      takeTap(deps, actor, { ...params, at: query.at, undo: true }, idempotencyKey),
    ),

    route(pairDevice, ({ deps, actor, params, body }) => pair(deps, actor, params.code, body)),
    route(revokeDevice, ({ deps, actor, params }) => revoke(deps, actor, params.code, params.id)),
    route(listDevices, ({ deps, params }) => devicesAt(deps.db, params.code)),
    route(listEquipment, ({ deps, actor }) => equipmentOf(deps.db, actor)),
    route(getPromiseAccuracy, ({ deps, actor }) => promiseAccuracy(deps, actor)),
  ],
  jobs: lineJobs,
  authenticators: { device: authenticateDevice },
  personalData: checkInData,
  start: (deps) => lineStreams(deps).close,
};

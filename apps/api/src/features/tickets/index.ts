import * as contract from '@salon/contract/tickets';
import type { Feature } from '../../http/feature.ts';
import { route } from '../../http/route.ts';
import { correctTicket } from './correct-ticket.ts';
import { keepTodaysCount } from './daily-cap.ts';
import { expireTickets } from './expire-tickets.ts';
import type { FindPlace } from './find-place.ts';
import { ticketsOf } from './list-tickets.ts';
import { scanTicket } from './scan-ticket.ts';

export function ticketsFeatureOn(findPlace: FindPlace): Feature {
  return {
    routes: [
      route(contract.scanTicket, ({ deps, actor, body, idempotencyKey }) =>
        scanTicket(deps, findPlace, actor.userId, body, idempotencyKey),
      ),
      route(contract.correctTicket, ({ deps, actor, params, body }) =>
        correctTicket(deps, actor.userId, params.id, body),
      ),
      route(contract.listTickets, async ({ deps, actor }) => ({
        tickets: await ticketsOf(deps.db, actor.userId, deps.clock.now(), contract.LISTED_TICKETS),
      })),
    ],
    jobs: [{ name: 'expire-tickets', cron: '17 * * * *', run: expireTickets }],
    personalData: {
      export: async (db, userId, nowMs) => ({ tickets: await ticketsOf(db, userId, nowMs) }),
      erase: (tx, userId, _announce, deps) => keepTodaysCount(tx, deps, userId),
    },
  };
}

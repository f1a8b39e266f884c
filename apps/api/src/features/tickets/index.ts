import * as contract from '@salon/contract/tickets';
import { route } from '../../http/route.ts';
import type { Feature } from '../../runtime/feature.ts';
import { expireTickets } from './expire-tickets.ts';
import { ticketsOf } from './list-tickets.ts';
import { scanTicket } from './scan-ticket.ts';

export const ticketsFeature: Feature = {
  routes: [
    route(contract.scanTicket, ({ deps, actor, body, idempotencyKey }) =>
      scanTicket(deps, actor.userId, body, idempotencyKey),
    ),
    route(contract.listTickets, async ({ deps, actor }) => ({
      tickets: await ticketsOf(deps.db, actor.userId, deps.clock.now(), contract.LISTED_TICKETS),
    })),
  ],
  jobs: [{ name: 'expire-tickets', cron: '17 * * * *', run: expireTickets }],
  personalData: { export: async (db, userId, nowMs) => ({ tickets: await ticketsOf(db, userId, nowMs) }) },
};

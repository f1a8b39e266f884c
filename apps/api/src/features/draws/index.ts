import * as contract from '@salon/contract/draws';
import { getStamps } from '@salon/contract/stamps';
import * as vouchers from '@salon/contract/vouchers';
import { localMonth } from '@salon/domain/time/calendar';
import { iso } from '@salon/domain/time/dates';
import { monthEndsAtMs, winnerCount } from '@salon/domain/visits/draw';
import type { Feature } from '../../http/feature.ts';
import { publicRead, route } from '../../http/route.ts';
import { requireTrustedClock } from '../../jobs/health.ts';
import { fanOutBroadcasts } from '../push/broadcasts.ts';
import { holdOffDrawsOf, withdrawEntries } from './entries.ts';
import { listDraws } from './list-draws.ts';
import { recomputeDraw } from './recompute-draw.ts';
import { redeemVoucher } from './redeem-voucher.ts';
import { ENTRANTS, runDraw, runDueDraws } from './run-draw.ts';
import { stampMonthsOf } from './stamp-sheet.ts';
import { DRAW_TERMS_CHANGED, NO_TERMS, setTerms, termsFor } from './terms.ts';

export const drawsFeature: Feature = {
  routes: [
    publicRead(contract.getCurrentDraw, {
      dependsOn: () => [DRAW_TERMS_CHANGED],
      validUntilMs: ({ month }, { deps }) => monthEndsAtMs(month, deps.config.timeZone),
      sharedMaxAgeSeconds: 60,
      async read({ deps: { db, clock, config } }) {
        const month = localMonth(clock.now(), config.timeZone);
        const { termsFrom, ...terms } = await termsFor(db, month);
        return { month, ...(terms.prizes.length > 0 ? terms : NO_TERMS) };
      },
    }),
    route(getStamps, async ({ deps: { db, clock, config }, actor }) => ({
      currentMonth: localMonth(clock.now(), config.timeZone),
      months: await stampMonthsOf(db, actor.userId, clock.now()),
    })),
    route(contract.listDraws, async ({ deps }) => ({ draws: await listDraws(deps) })),
    route(contract.setDrawTerms, async ({ deps, actor, params: { month }, query, body, idempotencyKey }) => {
      await setTerms(deps, actor, { month, ...query }, body, idempotencyKey);
      return { month, ...body };
    }),
    route(contract.runDraw, async ({ deps, actor, params: { month } }) => {
      await requireTrustedClock(deps);
      const draw = await runDraw(deps, month, actor);
      return { month, drawnAt: iso(draw.drawnAt), entries: draw.entries, winners: winnerCount(draw) };
    }),
    route(contract.recomputeDraw, ({ deps, params }) => recomputeDraw(deps.db, params.month)),
    route(vouchers.redeemVoucher, ({ deps, actor, params, idempotencyKey }) =>
      redeemVoucher(deps, actor, params.code, idempotencyKey),
    ),
  ],
  jobs: [
    { name: 'draws', cron: '5 0 * * *', run: runDueDraws },
    {
      name: 'announce-draws',
      cron: '* * * * *',
      harmless: true,
      run: (deps) => fanOutBroadcasts(deps, ENTRANTS),
    },
  ],
  personalData: {
    export: async (db, userId, nowMs) => ({ stamps: await stampMonthsOf(db, userId, nowMs) }),
    lockFirst: holdOffDrawsOf,
    erase: withdrawEntries,
  },
};

import type { Reply } from '@salon/contract/endpoint';
import { type getPromiseAccuracy, PROMISE_REPORT_DAYS } from '@salon/contract/reports';
import { localDate } from '@salon/domain/time/calendar';
import { addDays } from '@salon/domain/time/dates';
import type { Operator } from '../../runtime/actors.ts';
import type { Deps } from '../../runtime/deps.ts';
import { activeStoresOf } from '../stores/find-store.ts';
import { talliesByStore } from './read-report.ts';
import { rollUp } from './roll-up.ts';

export async function promiseAccuracy(
  deps: Deps,
  operator: Operator,
): Promise<Reply<typeof getPromiseAccuracy>> {
  const scope = activeStoresOf(operator);
  await rollUp(deps, scope);
  const today = localDate(deps.clock.now(), deps.config.timeZone);
  // A store east of the chain's zone may be a day ahead.
  const period = { from: addDays(today, 1 - PROMISE_REPORT_DAYS), to: addDays(today, 1) };
  return {
    stores: (await talliesByStore(deps.db, scope, period))
      .map(({ code, name, tally: { early, kept, late } }) => ({ code, name, early, kept, late }))
      .filter(({ early, kept, late }) => early + kept + late > 0),
  };
}

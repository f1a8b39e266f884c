import { setImmediate } from 'node:timers/promises';
import type { StaffingPlan } from '@salon/contract/staffing';
import { MAX_CHAIRS } from '@salon/domain/line/store-line';
import { byListedHours } from '@salon/domain/reports/small-hours';
import { HISTORY_DAYS, planWeekday, type Target } from '@salon/domain/reports/staffing-plan';
import { addDays, weekdayOf } from '@salon/domain/time/dates';
import { groupBy } from '@salon/toolkit/group-by';
import { and, between, eq } from 'drizzle-orm';
import type { CoreDeps } from '../../db/core.ts';
import { reportDate } from '../reports/report-date.ts';
import { rollUp } from '../reports/roll-up.ts';
import { reportDays } from '../reports/schema.ts';
import { requireKnownStore } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';

export async function readPlan(deps: CoreDeps, code: string, target: Target): Promise<StaffingPlan> {
  const store = await requireKnownStore(deps.db, code);
  await rollUp(deps, eq(stores.id, store.id));
  const today = reportDate(store, deps.clock.now());
  const [from, to] = [addDays(today, -HISTORY_DAYS), addDays(today, -1)];
  const found = await deps.db
    .select({ date: reportDays.date, workload: reportDays.workload })
    .from(reportDays)
    .where(and(eq(reportDays.storeId, store.id), between(reportDays.date, addDays(from, -1), to)))
    .orderBy(reportDays.date);
  const worked = found.flatMap(({ date, workload }) => (workload ? { date, ...workload } : []));
  const history = byListedHours(worked, store.hours).filter(({ date }) => date >= from);
  const chairSeconds = history.flatMap((day) => day.chairSeconds);

  // A day with special hours says little about the usual ones.
  const usual = groupBy(
    history.filter(({ date, arrivals }) => arrivals.length > 0 && !store.hours.special[date]),
    ({ date }) => weekdayOf(date),
  );

  const weekdays: StaffingPlan['weekdays'] = [];
  for (const [weekday, open] of store.hours.weekly.entries()) {
    const days = usual.get(weekday) ?? [];
    const otherWeekdays = [...usual.values()].filter((other) => other !== days);
    const seats = store.seats ?? MAX_CHAIRS;
    weekdays.push(
      await planWeekday({ open, days, otherWeekdays, chairSeconds, seats }, target, setImmediate),
    );
  }
  return { from, to, seats: store.seats, timedCuts: chairSeconds.length, weekdays };
}

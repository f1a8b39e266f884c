import type { StoreToday } from '@salon/contract/today';
import { onDuty } from '@salon/domain/line/presses';
import { PLACE_STATES, wasCut } from '@salon/domain/line/states';
import { concernsOf } from '@salon/domain/reports/concerns';
import { isOpenAt } from '@salon/domain/stores/opening-hours';
import { groupBy } from '@salon/toolkit/group-by';
import { and, count, eq, inArray, max, ne } from 'drizzle-orm';
import type { CoreDeps } from '../../db/core.ts';
import type { Operator } from '../../runtime/actors.ts';
import { devices } from '../devices/schema.ts';
import { lines, places } from '../line/schema.ts';
import { openMessagesByStore, toStoresOf } from '../messages/queries.ts';
import { reportDate } from '../reports/report-date.ts';
import { timesOf } from '../stores/find-store.ts';
import { stores } from '../stores/schema.ts';
import { selectWaits } from '../waits/list-waits.ts';

/** The operator's active stores, and any other that still owes a reply. */
export async function storesToday(deps: CoreDeps, operator: Operator): Promise<StoreToday[]> {
  const { db } = deps;
  const scope = toStoresOf(operator);
  const nowMs = deps.clock.now();
  const { id, code, name, active, hours, timeZone } = stores;
  const { dayEndsAt, contactAt, paused, closure, presses, stylists } = lines;
  const [found, waits, messages, tablets] = await Promise.all([
    db
      .select({
        store: { id, code, name, active, hours, timeZone },
        line: { dayEndsAt, contactAt, paused, closure, presses, stylists },
      })
      .from(stores)
      .leftJoin(lines, eq(lines.storeId, id))
      .where(scope)
      .orderBy(code),
    selectWaits(db),
    openMessagesByStore(db, operator),
    db
      .select({ storeId: devices.storeId, seenAt: max(devices.seenAt) })
      .from(devices)
      .where(ne(devices.kind, 'counter'))
      .groupBy(devices.storeId, devices.kind),
  ]);
  const dates = new Map(found.map(({ store }) => [store.id, reportDate(store, nowMs)]));
  // Not from the reports, which would have to recount every store's day for each look.
  const days = await db
    .select({ storeId: places.storeId, date: places.date, cuts: count() })
    .from(places)
    .where(
      and(
        inArray(places.storeId, [...dates.keys()]),
        inArray(places.date, [...new Set(dates.values())]),
        inArray(places.state, PLACE_STATES.filter(wasCut)),
      ),
    )
    .groupBy(places.storeId, places.date);

  const cuts = new Map(
    days.filter((day) => dates.get(day.storeId) === day.date).map((day) => [day.storeId, day.cuts]),
  );
  const waitOf = new Map(waits.map((wait) => [wait.storeCode, wait]));
  const messagesOf = new Map(messages.map((open) => [open.storeCode, open.count]));
  const tabletsOf = groupBy(tablets, ({ storeId }) => storeId);

  return found
    .filter(({ store }) => store.active || messagesOf.has(store.code))
    .map(({ store, line }) => {
      const times = timesOf(store, nowMs);
      const open = store.active && isOpenAt(times, nowMs);
      const hasCounter = line !== null && line.contactAt !== null;
      // What was set on a day that has ended stays in the row until the line is next touched.
      const running = line && nowMs < line.dayEndsAt ? line : null;
      const wait = waitOf.get(store.code);
      const [low, high] = wait?.minutes ?? [];
      const range = low === undefined || high === undefined ? null : { low, high };
      const now = {
        active: store.active,
        times,
        count: wait ? { waiting: wait.waiting, atMs: Date.parse(wait.updatedAt), range } : null,
        counterSeenAtMs: line?.contactAt ?? null,
        othersSeenAtMs: tabletsOf.get(store.id)?.map(({ seenAt }) => seenAt) ?? [],
        paused: running?.paused ?? false,
        closedNow: Boolean(running?.closure),
        openMessages: messagesOf.get(store.code) ?? 0,
      };
      return {
        code: store.code,
        name: store.name,
        open,
        wait: wait && open ? { waiting: wait.waiting, updatedAt: wait.updatedAt, minutes: range } : null,
        cuts: cuts.get(store.id) ?? (hasCounter ? 0 : null),
        chairs: hasCounter && open ? (running ? onDuty(running) : line.stylists) : null,
        concerns: concernsOf(now, nowMs),
      };
    });
}

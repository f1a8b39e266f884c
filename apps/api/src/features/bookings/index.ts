import { getBookableTimes, listComingBookings, moveBooking } from '@salon/contract/bookings';
import { arriveAtStore, cancelCheckIn, createCheckIn, getLatestCheckIn } from '@salon/contract/queue';
import { MINUTE_MS } from '@salon/domain/time/duration';
import type { Feature } from '../../http/feature.ts';
import { publicRead, route } from '../../http/route.ts';
import { followTopics } from '../../runtime/follow-topics.ts';
import { CLOSURES_TOPIC } from '../line/store-line.ts';
import { STORES_TOPIC } from '../stores/find-store.ts';
import { checkIn } from './check-in.ts';
import { dropOverdueBookings, forgetOldBookings, keepBookings } from './keep-booking.ts';
import { arrive, cancelOwn, move, readLatestCheckIn } from './own-check-ins.ts';
import { checkInData } from './personal-data.ts';
import { BOOKINGS_TOPIC, bookableTimes, comingBookings } from './slots.ts';

/** A customer's way into a line: at once, or at a booked time. */
export const bookingsFeature: Feature = {
  routes: [
    route(createCheckIn, ({ deps, actor, params, body, idempotencyKey }) =>
      checkIn(deps, actor.userId, params.code, body, idempotencyKey),
    ),
    route(getLatestCheckIn, ({ deps, actor }) => readLatestCheckIn(deps, actor.userId)),
    route(arriveAtStore, ({ deps, actor, params }) => arrive(deps, actor.userId, params.id)),
    route(moveBooking, ({ deps, actor, params, body }) => move(deps, actor.userId, params.id, body)),
    route(cancelCheckIn, ({ deps, actor, params }) => cancelOwn(deps, actor.userId, params.id)),
    route(listComingBookings, ({ deps, actor }) => comingBookings(deps, actor.storeId)),
    publicRead(getBookableTimes, {
      dependsOn: ({ params }) =>
        [BOOKINGS_TOPIC, STORES_TOPIC, CLOSURES_TOPIC].map((topic) => [topic, params.code] as const),
      validUntilMs: (_times, _input, nowMs) => nowMs - (nowMs % MINUTE_MS) + MINUTE_MS,
      sharedMaxAgeSeconds: 5,
      read: ({ deps, params, query }) => bookableTimes(deps, params.code, query.date),
    }),
  ],
  jobs: [
    { name: 'keep-bookings', cron: '* * * * *', harmless: true, run: (deps) => keepBookings(deps) },
    { name: 'drop-overdue-bookings', cron: '*/5 * * * *', run: dropOverdueBookings },
    { name: 'forget-bookings', cron: '40 4 * * *', run: forgetOldBookings },
  ],
  personalData: checkInData,
  start: (deps) => followTopics(deps, [STORES_TOPIC, CLOSURES_TOPIC], (code) => keepBookings(deps, code)),
};

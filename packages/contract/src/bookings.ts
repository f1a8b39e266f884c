import { MAX_TRAVEL_MINUTES } from '@salon/domain/line/check-in';
import * as v from 'valibot';
import { endpoint } from './endpoint.ts';
import { Day, Id, Instant, StoreParams, wholeNumber } from './fields.ts';
import { CheckIn } from './queue.ts';

export const getBookableTimes = endpoint({
  method: 'GET',
  path: '/stores/:code/bookable-times',
  summary:
    'The half hours that can be booked in the next 7 days, or on one of them. None at a store with no counter',
  access: 'public',
  params: StoreParams,
  query: v.object({ date: v.optional(Day) }),
  reply: v.object({
    /** `date` and `time` are on the store's clock. `room` is the largest party that can still book, and 0 when full. */
    times: v.array(v.object({ date: Day, time: v.string(), at: Instant, room: v.number() })),
  }),
});

export const moveBooking = endpoint({
  method: 'PATCH',
  path: '/check-ins/:id',
  summary: 'Move a booked time, until it joins the line',
  access: 'customer',
  params: v.object({ id: Id }),
  body: v.object({ arriveAt: Instant, travelMinutes: v.optional(wholeNumber(0, MAX_TRAVEL_MINUTES)) }),
  reply: CheckIn,
});

export const listComingBookings = endpoint({
  method: 'GET',
  path: '/counter/bookings',
  summary: "The store's booked times in the next 24 hours that have yet to join the line",
  access: ['counter'],
  reply: v.object({ bookings: v.array(v.object({ arriveAt: Instant, partySize: v.number() })) }),
});

import { arriveAtStore } from '@salon/contract/queue';
import { expect, test } from 'vitest';
import { lineTests } from '../../testing/line-store.ts';
import { salonForFile } from '../../testing/salon.ts';
import { signIn } from '../../testing/sign-in.ts';
import { keepBookings } from './keep-booking.ts';

const salon = await salonForFile();
const other = await salonForFile({ beside: salon });
const { at, openStore } = await lineTests(salon);

test('bookings join once while two servers and their customers race', async () => {
  const store = await openStore({ seats: 6 });
  const people = [];
  for (const _ of [1, 2, 3, 4, 5]) {
    const person = await signIn(salon);
    people.push({ person, id: (await store.checkIn(person, { partySize: 1, arriveAt: at(30) })).json.id });
  }
  salon.clock.set(at(30));
  await store.order();
  const [, , ...joined] = await Promise.all([
    keepBookings(salon.deps),
    keepBookings(other.deps),
    ...people.map(({ person, id }) => other.as(person.token)(arriveAtStore, { params: { id } })),
  ]);
  expect(joined.flatMap(({ numbers }) => numbers).sort()).toEqual([1, 2, 3, 4, 5]);
  expect(await store.order()).toEqual([1, 2, 3, 4, 5]);
});

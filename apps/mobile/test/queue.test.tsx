import { issueTicket, takeCounterStep } from '@salon/contract/counter';
import { createCheckIn, getLatestCheckIn, getLine } from '@salon/contract/queue';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { addFamilyMember } from '../src/features/family/family';
import { elsewhere, startSignedIn } from './support/account';
import { choose } from './support/choose';
import { fakeNotifications } from './support/fake-notifications';
import { network } from './support/network';
import { openApp } from './support/open-app';
import { server } from './support/server';

const CHILD_ID = '0f6a3d52-1c2b-4e7a-8b90-3a4b5c6d7e8f';
const params = { code: 'S01' };

/** A store with one seat, and this many people in its line. */
function openStore(waiting, hours = '00:00-24:00') {
  server.setClock('2027-01-05T11:00:00+09:00');
  server.addStore('S01', { name: 'Shibuya', seats: 1, hours });
  const counter = server.counter('S01');
  const tickets = Array.from({ length: waiting }, () => counter(issueTicket));
  const remove = (number) =>
    act(async () => counter(takeCounterStep, { params: { number, step: 'remove' } }));
  return { tickets, remove };
}

const waitOf = (number) =>
  server.call(getLine, { params }).waiting.find((place) => place.number === number).wait;
const range = ({ low, high }) => `${low}–${high} min`;

test('checks in with a child without sending the name, and moves "Leave now" with the line', async () => {
  const { remove } = openStore(6);
  fakeNotifications.setPushToken(null);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await startSignedIn();
  await addFamilyMember({
    id: CHILD_ID,
    name: 'Haru',
    ageBand: 'child',
    lastCutAtMs: null,
    cutIntervalDays: 30,
    reminderOn: false,
  });
  network.refuse(createCheckIn, 'unavailable');
  const alertIn = (title) => {
    const alert = fakeNotifications.scheduled().find((each) => each.title === title);
    return alert && Math.round(((alert.atMs ?? Date.now()) - Date.now()) / MINUTE_MS);
  };

  await openApp('/check-in/S01');
  expect(await screen.findByText(range(server.call(getLine, { params }).wait))).toBeTruthy();
  await choose('Travel time', '15 min');
  await choose('People', '2 people');
  await choose('Person 2', 'Haru');
  fireEvent.press(screen.getByRole('button', { name: 'Join the line' }));
  await screen.findByText('This is unavailable now. Try later.');
  network.mend();
  fireEvent.press(screen.getByRole('button', { name: 'Join the line' }));
  await screen.findByText('7, 8');

  const [first, second] = network.callsTo(createCheckIn);
  expect(second).toEqual(first);
  expect(first.headers['idempotency-key']).toBeTruthy();
  expect(first.body).toEqual({
    partySize: 2,
    travelMinutes: 15,
    places: [{ kind: 'own' }, { kind: 'child', childAgeBand: 'child' }],
  });
  expect(await screen.findByText('Haru')).toBeTruthy();
  expect(await screen.findByText(/so keep the app open while you wait/)).toBeTruthy();
  await waitFor(() => expect(alertIn('Leave now')).toBe(waitOf(7).low - 17));

  for (const number of [1, 2]) await remove(number);
  await screen.findByLabelText('Ahead of you: 4');
  await waitFor(() => expect(alertIn('Leave now')).toBe(waitOf(7).low - 17));
  expect(alertIn("You're next")).toBeUndefined();
  for (const number of [3, 4, 5, 6]) await remove(number);
  await waitFor(() => expect([alertIn('Leave now'), alertIn("You're next")]).toEqual([0, 0]));

  fireEvent.press(screen.getByRole('button', { name: 'Cancel check-in' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Give up my place' }));
  await screen.findByRole('button', { name: 'Find a store' });
  expect(elsewhere(getLatestCheckIn).checkIn.places).toMatchObject(Array(2).fill({ state: 'cancelled' }));
  await waitFor(() => expect(fakeNotifications.scheduled()).toEqual([]));
});

test("a printed ticket's page needs no account, and polls when it cannot stream", async () => {
  network.blockStreams();
  const { tickets, remove } = openStore(2);
  await openApp(`/t/${tickets[1].barcode}`);
  expect(await screen.findByLabelText(`Wait: ${range(waitOf(2))}`)).toBeTruthy();

  await remove(1);
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  expect(await screen.findByText("You're next")).toBeTruthy();
  network.setReachable(false);
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  expect(await screen.findByText(/^No connection. Your place is kept/)).toBeTruthy();
});

test('check-in says why it is closed', async () => {
  openStore(4, '10:00-11:20');
  await startSignedIn();
  await openApp('/check-in/S01');
  expect(await screen.findByText('The wait would run past closing time.')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Join the line' })).toBeDisabled();
});

import {
  closeCounter,
  getCounterQueue,
  issueTicket,
  takeCounterStep,
  undoCounterStep,
} from '@salon/contract/counter';
import { createCheckIn, getLatestCheckIn, getLine } from '@salon/contract/queue';
import { editStore } from '@salon/contract/store-records';
import { MINUTE_MS } from '@salon/domain/time/duration';
import Constants from 'expo-constants';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { changeSettings } from '../src/data/settings';
import { addFamilyMember } from '../src/features/family/family';
import { elsewhere, startSignedIn } from './support/account';
import { choose, chosen } from './support/choose';
import { fakeNotifications } from './support/fake-notifications';
import { network } from './support/network';
import { openApp } from './support/open-app';
import { pass, press } from './support/press';
import { server } from './support/server';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'salon' } },
}));

afterEach(() => delete Constants.expoConfig.version);

const CHILD_ID = '0f6a3d52-1c2b-4e7a-8b90-3a4b5c6d7e8f';
const params = { code: 'S01' };

/** A store with one seat, and this many people in its line. */
function openStore(waiting, hours = '00:00-24:00') {
  server.setClock('2027-01-05T11:00:00+09:00');
  server.addStore('S01', { name: 'Shibuya', seats: 1, hours });
  const counter = server.counter('S01');
  const tickets = Array.from({ length: waiting }, () => counter(issueTicket));
  const tap = (number, step) => act(async () => counter(takeCounterStep, { params: { number, step } }));
  const undo = (number, step) => act(async () => counter(undoCounterStep, { params: { number, step } }));
  return { tickets, counter, tap, undo, remove: (number) => tap(number, 'remove') };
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
  await waitFor(() => expect(alertIn('Leave now')).toBe(0));
  expect(fakeNotifications.scheduled()).toMatchObject([{ channel: 'line' }]);
  await press("I'm here");
  await waitFor(() => expect([alertIn('Leave now'), alertIn("You're next")]).toEqual([undefined, 0]));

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

const MESSAGES =
  /^(In line|You're next|Leave .*|It's your turn|We called you|In the chair|Thank you for coming|Your turn was missed|Cancelled|The store has closed)$/;

/** The party's message comes first, and each member's own after it. */
const expectMessages = (...messages) =>
  waitFor(() => expect(screen.getAllByText(MESSAGES).map(({ props }) => props.children)).toEqual(messages));

async function openPlace(body) {
  await startSignedIn();
  elsewhere(createCheckIn, { params, body });
  await openApp('/line');
}

test('a place has one true message through Remove, Undo, Call, Absent and the chair', async () => {
  const { tap, undo } = openStore(3);
  await openPlace({ partySize: 1, travelMinutes: 5 });
  await expectMessages(expect.stringMatching(/^Leave at about/));
  for (const [action, step, message] of [
    [tap, 'remove', 'Cancelled'],
    [undo, 'remove', expect.stringMatching(/^Leave at about/)],
    [tap, 'call', "It's your turn"],
    [tap, 'absent', 'We called you'],
  ]) {
    await action(4, step);
    await expectMessages(message);
    await pass(1_000);
  }
  await press("I'm here");
  await expectMessages("You're next");
  await tap(4, 'start');
  await expectMessages('In the chair');
  expect(fakeNotifications.scheduled().filter(({ channel }) => channel === 'line')).toEqual([]);
});

test('a party whose first is removed and whose others are cut is thanked', async () => {
  const { tap } = openStore(0);
  await openPlace({ partySize: 3 });
  await tap(1, 'remove');
  for (const number of [2, 3]) for (const step of ['start', 'finish']) await tap(number, step);
  await expectMessages('Thank you for coming', 'Cancelled', 'Thank you for coming', 'Thank you for coming');
});

test('someone on the way is told when the store closes, by its hours or by Close now', async () => {
  const { counter } = openStore(3);
  network.blockStreams();
  await openPlace({ partySize: 1, travelMinutes: 5 });
  await expectMessages(expect.stringMatching(/^Leave at about/));
  const hours = { weekly: Array(7).fill([{ opens: 0, closes: 1440 }]), special: { '2027-01-05': [] } };
  await act(async () => server.admin(editStore, { params, body: { version: 1, hours } }));
  await pass(5_000);
  await expectMessages('The store has closed');

  await act(async () => counter(closeCounter, { body: { reason: 'weather', serving: false } }));
  await pass(5_000);
  await screen.findByText(/^The weather is too bad. We are sorry/);
});

test('a phone that pushes reach sets no alarm of its own', async () => {
  openStore(6);
  await startSignedIn();
  await openApp('/check-in/S01');
  await screen.findByText(range(server.call(getLine, { params }).wait));
  await press('Join the line');
  await screen.findByText(/^Leave at about/);
  await waitFor(() => expect(screen.queryByText(/keep the app open/i)).not.toBeOnTheScreen());
  await waitFor(() => expect(fakeNotifications.scheduled()).toEqual([]));
});

test('a time is booked from the first screen, moved, and joined by the server, or else cancelled', async () => {
  const { counter } = openStore(0, '10:00-20:00');
  const latest = () => elsewhere(getLatestCheckIn).checkIn;
  await startSignedIn();
  await changeSettings({ lastVisitedStore: 'S01' });
  await openApp('/');
  await press('Book a time');
  await screen.findByRole('combobox', { name: 'Day' });
  choose('Day', 'Wed 6 Jan');
  choose('Time', '15:00');
  await press('Book 15:00');
  await screen.findByText('Leave at about 14:50');
  expect(latest()).toMatchObject({ arriveAt: '2027-01-06T06:00:00.000Z', numbers: [] });
  await press('Cancel booking');
  await screen.findByText('Cancel your booking?');
  await press('Cancel booking');
  await screen.findByText('Booking cancelled');

  await press('Book another time');
  await screen.findByRole('combobox', { name: 'Day' });
  choose('Time', '13:00');
  await press('Book 13:00');
  await press('Change the time', 'link');
  await screen.findByRole('button', { name: 'Move to 13:00' });
  expect(chosen('Time')).toBe('13:00');
  choose('Time', '12:00');
  await press('Move to 12:00');
  await screen.findByText('Leave at about 11:50');

  jest.setSystemTime(Date.now() + 59.5 * MINUTE_MS);
  counter(getCounterQueue);
  server.runJob('keep-bookings');
  await pass(MINUTE_MS / 2);
  await screen.findByText('Your number');
  expect(latest().numbers).toEqual([1]);
});

test('an app too old for its server asks to be updated', async () => {
  Constants.expoConfig.version = '0.0.9';
  await openApp('/');
  await screen.findByText('Please update the app');
  await press('Later');
  await screen.findByText('No charts yet');
});

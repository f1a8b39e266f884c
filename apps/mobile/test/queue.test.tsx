import { Refusal } from '@salon/contract/errors';
import {
  cancelCheckIn,
  createCheckIn,
  getIssuedTicket,
  getLatestCheckIn,
  getLine,
} from '@salon/contract/queue';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { addFamilyMember } from '../src/features/family/family';
import { choose } from './support/choose';
import { startSignedIn } from './support/fake-account';
import { fakeApi } from './support/fake-api';
import { fakeNotifications } from './support/fake-notifications';
import { openApp } from './support/open-app';

const mockStreams = { readers: new Set(), refused: false };
// What Expo's streaming fetch gives on a phone: a body whose reader waits for the next chunk.
jest.mock('expo/fetch', () => ({
  fetch: async () => ({
    ok: !mockStreams.refused,
    body: { getReader: () => ({ read: () => new Promise((resolve) => mockStreams.readers.add(resolve)) }) },
  }),
}));

const ID = '5f0c1c0e-8a55-4c8e-9a51-0d6c7a1b2c3d';
const CHILD_ID = '0f6a3d52-1c2b-4e7a-8b90-3a4b5c6d7e8f';
const STORE = { storeCode: 'S01', storeName: 'Shibuya', day: 1 };
let version = 0;

function lineWith(waiting, fields = {}) {
  return {
    ...STORE,
    wait: { low: 40, high: 55 },
    closed: null,
    version: ++version,
    asOf: new Date().toISOString(),
    paused: false,
    stylists: 2,
    cutting: [],
    held: [],
    waiting: waiting.map(([number, low]) => ({ number, called: false, wait: { low, high: low + 10 } })),
    ...fields,
  };
}

/** In two chunks, as a network may deliver it. */
async function stream(line) {
  const event = `data: ${JSON.stringify(line)}\n\n`;
  for (const chunk of [event.slice(0, 30), event.slice(30)]) {
    await waitFor(() => expect(mockStreams.readers.size).toBeGreaterThan(0));
    const readers = [...mockStreams.readers];
    mockStreams.readers.clear();
    await act(async () => {
      for (const resolve of readers) resolve({ done: false, value: new TextEncoder().encode(chunk) });
    });
  }
}

beforeEach(() => {
  mockStreams.readers.clear();
  mockStreams.refused = false;
});

test('checks in with a child without sending the name, and moves "Leave now" with the line', async () => {
  await startSignedIn();
  await addFamilyMember({
    id: CHILD_ID,
    name: 'Haru',
    ageBand: 'child',
    lastCutAtMs: null,
    cutIntervalDays: 30,
    reminderOn: false,
  });
  let checkIn = null;
  fakeApi.on(getLatestCheckIn, () => ({ checkIn, reachable: false, suspendedUntil: null }));
  fakeApi.on(createCheckIn, ({ body }) => {
    if (fakeApi.callsTo(createCheckIn).length === 1) throw new Refusal('unavailable', 'Try later');
    const places = body.places.map(({ kind }, index) => ({
      number: 7 + index,
      kind,
      state: 'waiting',
      promise: { low: 40, high: 55 },
      barcode: null,
    }));
    checkIn = {
      ...STORE,
      id: ID,
      numbers: [7, 8],
      travelMinutes: body.travelMinutes,
      joinedAt: new Date().toISOString(),
      places,
    };
    return checkIn;
  });
  fakeApi.on(cancelCheckIn, () => {
    checkIn = { ...checkIn, places: checkIn.places.map((place) => ({ ...place, state: 'cancelled' })) };
  });
  const alertIn = (title) => {
    const alert = fakeNotifications.scheduled().find((each) => each.title === title);
    return alert && Math.round(((alert.atMs ?? Date.now()) - Date.now()) / MINUTE_MS);
  };

  await openApp('/check-in/S01');
  await stream(lineWith([[6, 30]]));
  expect(await screen.findByText('40–55 min')).toBeTruthy();
  await choose('Travel time', '15 min');
  await choose('People', '2 people');
  await choose('Person 2', 'Haru');
  fireEvent.press(screen.getByRole('button', { name: 'Join the line' }));
  await screen.findByText('This is unavailable now. Try later.');
  fireEvent.press(screen.getByRole('button', { name: 'Join the line' }));
  await screen.findByText('7, 8');

  const [first, second] = fakeApi.callsTo(createCheckIn);
  expect(second).toEqual(first);
  expect(first.headers['idempotency-key']).toBeTruthy();
  expect(first.body).toEqual({
    partySize: 2,
    travelMinutes: 15,
    places: [{ kind: 'own' }, { kind: 'child', childAgeBand: 'child' }],
  });
  expect(await screen.findByText('Haru')).toBeTruthy();
  expect(screen.getByText(/^Keep the app open/)).toBeTruthy();
  await waitFor(() => expect(alertIn('Leave now')).toBe(23));

  await stream(
    lineWith([
      [6, 10],
      [7, 25],
      [8, 30],
    ]),
  );
  await waitFor(() => expect(alertIn('Leave now')).toBe(8));
  expect(screen.getByLabelText('Ahead of you: 1')).toBeTruthy();
  expect(alertIn("You're next")).toBeUndefined();
  await stream(
    lineWith([
      [7, 5],
      [8, 15],
    ]),
  );
  await waitFor(() => expect([alertIn('Leave now'), alertIn("You're next")]).toEqual([0, 0]));

  fireEvent.press(screen.getByRole('button', { name: 'Cancel check-in' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Give up my place' }));
  await waitFor(() => expect(fakeApi.callsTo(cancelCheckIn)).toHaveLength(1));
  await screen.findByRole('button', { name: 'Find a store' });
  await waitFor(() => expect(fakeNotifications.scheduled()).toEqual([]));
});

test("a printed ticket's page needs no account, and polls when it cannot stream", async () => {
  mockStreams.refused = true;
  let line = lineWith([
    [3, 5],
    [4, 15],
  ]);
  fakeApi.on(getLine, () => line);
  fakeApi.on(getIssuedTicket, { ...STORE, number: 4, state: 'waiting' });
  await openApp('/t/S01-20270105-123456789012');
  expect(await screen.findByLabelText('Wait: 15–25 min')).toBeTruthy();

  line = lineWith([[4, 5]]);
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  expect(await screen.findByText("You're next")).toBeTruthy();
  fakeApi.setReachable(false);
  await act(() => jest.advanceTimersByTimeAsync(5_000));
  expect(await screen.findByText(/^No connection. Your place is kept/)).toBeTruthy();
});

test('check-in says why it is closed', async () => {
  await startSignedIn();
  fakeApi.on(getLatestCheckIn, { checkIn: null, reachable: true, suspendedUntil: null });
  await openApp('/check-in/S01');
  await stream(lineWith([], { closed: 'past_closing' }));
  expect(await screen.findByText('The wait would run past closing time.')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Join the line' })).toBeDisabled();
});

import { getCurrentDraw } from '@salon/contract/draws';
import { Refusal } from '@salon/contract/errors';
import { getStamps } from '@salon/contract/stamps';
import { answerSurvey, listTickets, scanTicket } from '@salon/contract/tickets';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@salon/domain/time/duration';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { signOut } from '../src/features/account/session';
import { startSignedIn } from './support/fake-account';
import { fakeApi } from './support/fake-api';
import { fakeNotifications } from './support/fake-notifications';
import { openApp } from './support/open-app';

jest.mock('expo-camera', () => {
  const granted = async () => ({ granted: true });
  return {
    CameraView: require('react-native').View,
    Camera: { getCameraPermissionsAsync: granted, requestCameraPermissionsAsync: granted },
  };
});

const ID = '5f0c1c0e-8a55-4c8e-9a51-0d6c7a1b2c3d';
const BARCODE = 'S01-20270105-7';
const iso = (atMs) => new Date(atMs).toISOString();

function ticketScannedAt(atMs) {
  return {
    id: ID,
    state: 'waiting',
    barcode: BARCODE,
    storeCode: 'S01',
    storeName: 'Kanda',
    forChild: false,
    childAgeBand: null,
    scannedAt: iso(atMs),
    opensAt: iso(atMs + HOUR_MS),
    expiresAt: iso(atMs + 7 * DAY_MS),
    answeredAt: null,
  };
}

/** A server whose clock is `aheadMs` ahead of the phone's. The result is its list of tickets. */
async function startServer({ aheadMs = 0, tickets = [] } = {}) {
  const now = () => Date.now() + aheadMs;
  fakeApi.service({ now: { toJSON: () => iso(now()) } });
  fakeApi.on(getCurrentDraw, { month: '2027-01', details: '', prizes: [] });
  fakeApi.on(listTickets, { tickets });
  fakeApi.on(scanTicket, () => tickets[tickets.push(ticketScannedAt(now())) - 1]);
  fakeApi.on(answerSurvey, () => {
    Object.assign(tickets[0], { state: 'answered', answeredAt: iso(now()) });
    return { id: ID, state: 'answered', month: '2027-01' };
  });
  fakeApi.on(getStamps, () => {
    const visits = tickets
      .filter(({ answeredAt }) => answeredAt)
      .map(() => ({ day: '2027-01-05', storeName: 'Kanda' }));
    return {
      currentMonth: '2027-01',
      months: [{ month: '2027-01', stamps: visits.length, visits, drawn: false, outcome: 'pending' }],
    };
  });
  await startSignedIn();
  return tickets;
}

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
/** The clock moves and no timer fires, as when the phone sleeps. */
async function sleep(ms) {
  jest.setSystemTime(Date.now() + ms);
  await pass(SECOND_MS);
}

async function scanWithCamera() {
  await press('Scan ticket');
  const { onBarcodeScanned, barcodeScannerSettings } = (
    await screen.findByTestId('barcode-camera', { includeHiddenElements: true })
  ).props;
  expect(barcodeScannerSettings.barcodeTypes).toEqual(['qr', 'code128', 'code39']);
  act(() => {
    for (let frame = 0; frame < 30; frame++) onBarcodeScanned({ data: 's01-20270105-007' });
  });
  const forMe = await screen.findByRole('button', { name: 'For me' });
  fireEvent.press(forMe);
  fireEvent.press(forMe);
}

test("thirty camera callbacks make one scan, whose alert is due 60 minutes on by the server's clock and opens the survey", async () => {
  const aheadMs = 3 * DAY_MS;
  const tickets = await startServer({ aheadMs });
  fakeNotifications.setPermission('undetermined', 'granted');
  await openApp('/survey');
  await scanWithCamera();
  await screen.findByLabelText('Survey opens in 60 min');
  expect(fakeApi.callsTo(scanTicket)).toMatchObject([{ body: { barcode: BARCODE, forChild: false } }]);

  const [alert, ...others] = fakeNotifications.scheduled();
  expect(others).toEqual([]);
  expect(alert).toMatchObject({ title: 'How was your cut?', route: `/survey/${ID}` });
  const dueOnPhoneMs = Date.parse(tickets[0].scannedAt) + HOUR_MS - aheadMs;
  expect(Math.abs(alert.atMs - dueOnPhoneMs)).toBeLessThan(2 * SECOND_MS);

  await sleep(59.5 * MINUTE_MS);
  expect(screen.getByLabelText('Survey opens in 1 min')).toBeTruthy();
  await sleep(MINUTE_MS);
  expect(screen.getByRole('button', { name: 'Start survey' })).toBeTruthy();
  act(() => fakeNotifications.tap(alert.id));
  await screen.findByText('How did the cut turn out?');
});

test('a ticket from elsewhere is right at start, has its alert, and expires on the screen', async () => {
  const scannedAtMs = Date.now() - 20 * MINUTE_MS;
  await startServer({ tickets: [ticketScannedAt(scannedAtMs)] });
  await openApp('/survey');
  await screen.findByLabelText('Survey opens in 40 min');
  await waitFor(() => expect(fakeNotifications.scheduled()).toHaveLength(1));
  expect(Math.abs(fakeNotifications.scheduled()[0].atMs - scannedAtMs - HOUR_MS)).toBeLessThan(2 * SECOND_MS);
  await sleep(7 * DAY_MS);
  expect(screen.queryByRole('button', { name: 'Start survey' })).toBeNull();
  expect(screen.getAllByText('Expired')).not.toHaveLength(0);
});

test('an answer whose reply is lost shows no stamp, and is sent again under its key', async () => {
  await startServer({ tickets: [ticketScannedAt(Date.now() - 2 * HOUR_MS)] });
  const server = globalThis.fetch;
  let repliesArrive = false;
  globalThis.fetch = async (address, request) => {
    const response = await server(address, request);
    if (address.endsWith('/answer') && !repliesArrive) throw new TypeError('Network request failed');
    return response;
  };
  await openApp('/survey');
  await press('Start survey');
  for (const score of [5, 4, 3, 2, 1]) await press(new RegExp(`^\\w+, ${score} of 5$`));
  await press('Submit');
  await waitFor(() => expect(screen).toHavePathname('/survey'));
  expect(screen.queryByLabelText(/^Stamp from/)).toBeNull();

  repliesArrive = true;
  await pass(15 * SECOND_MS);
  await screen.findByText('1 stamp this month');
  const calls = fakeApi.callsTo(answerSurvey);
  expect(calls.length).toBeGreaterThan(1);
  for (const call of calls) expect(call).toEqual(calls[0]);
  expect(calls[0]).toMatchObject({
    body: { scores: [5, 4, 3, 2, 1] },
    headers: { 'idempotency-key': expect.any(String) },
  });
  await pass(MINUTE_MS);
  expect(fakeApi.callsTo(answerSurvey)).toHaveLength(calls.length);
  fireEvent.press(screen.getByText('Stamp sheet'));
  await screen.findByLabelText(/^Stamp from Kanda/);
});

test('a scan kept offline says why when it is refused later', async () => {
  await startServer();
  await openApp('/survey');
  await screen.findByText('0 stamps this month');
  fakeApi.setReachable(false);
  await scanWithCamera();
  await screen.findByText(/S01-20270105-7 is saved/);

  fakeApi.on(scanTicket, () => {
    throw new Refusal('ticket_wrong_day', 'Wrong day');
  });
  fakeApi.setReachable(true);
  await pass(15 * SECOND_MS);
  await screen.findByText(/was not accepted. A ticket can only be scanned on the day it is dated/);
});

test('signing out drops an unsent scan', async () => {
  await startServer();
  await openApp('/survey');
  fakeApi.setReachable(false);
  await scanWithCamera();
  await screen.findByText(/is saved/);
  await act(signOut);
  fakeApi.setReachable(true);
  await act(startSignedIn);
  await pass(MINUTE_MS);
  expect(fakeApi.callsTo(scanTicket)).toEqual([]);
  expect(screen.queryByLabelText('Demo')).toBeNull();
});

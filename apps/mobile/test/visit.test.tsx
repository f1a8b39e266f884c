import { runDraw, setDrawTerms } from '@salon/contract/draws';
import { listMessages } from '@salon/contract/messages';
import { getStamps } from '@salon/contract/stamps';
import { answerSurvey, listTickets, scanTicket } from '@salon/contract/tickets';
import { redeemVoucher } from '@salon/contract/vouchers';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@salon/domain/time/duration';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { changeSettings } from '../src/data/settings';
import { signOut } from '../src/features/account/session';
import { addFamilyMember, family } from '../src/features/family/family';
import { EMAIL, elsewhere, startSignedIn, storedProfile } from './support/account';
import { fakeNotifications } from './support/fake-notifications';
import { network } from './support/network';
import { openApp } from './support/open-app';
import { pass, press } from './support/press';
import { server } from './support/server';

jest.mock('expo-camera', () => {
  const granted = async () => ({ granted: true });
  return {
    CameraView: require('react-native').View,
    Camera: { getCameraPermissionsAsync: granted, requestCameraPermissionsAsync: granted },
  };
});

const BARCODE = 'S01-20270105-7';

/** The server's clock is three days ahead of the phone's. With `scannedAgoMs`, the result is that ticket. */
async function startServer(scannedAgoMs = undefined) {
  jest.useFakeTimers({ now: Date.parse('2027-01-02T11:00:00+09:00'), advanceTimers: true });
  server.setClock('2027-01-05T11:00:00+09:00');
  server.addStore('S01', { name: 'Kanda' });
  const prizes = [{ name: 'One free cut', nameTranslations: { ja: 'カット1回無料' }, count: 1 }];
  server.admin(setDrawTerms, { params: { month: '2027-01' }, body: { details: '', prizes } });
  const ticket = scannedAgoMs && elsewhere(scanTicket, { body: { barcode: BARCODE } });
  jest.setSystemTime(Date.now() + (scannedAgoMs ?? 0));
  await startSignedIn();
  return ticket;
}

const onPhoneMs = (instant) => Date.parse(instant) - 3 * DAY_MS;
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
  await startServer();
  fakeNotifications.setPermission('undetermined', 'granted');
  await openApp('/survey');
  await scanWithCamera();
  await screen.findByLabelText('Survey opens in 60 min');
  expect(network.callsTo(scanTicket)).toMatchObject([{ body: { barcode: BARCODE, forChild: false } }]);

  const [ticket] = elsewhere(listTickets).tickets;
  const [alert, ...others] = fakeNotifications.scheduled();
  expect(others).toEqual([]);
  expect(alert).toMatchObject({ title: 'How was your cut?', route: `/survey/${ticket.id}` });
  const dueOnPhoneMs = onPhoneMs(ticket.scannedAt) + HOUR_MS;
  expect(Math.abs(alert.atMs - dueOnPhoneMs)).toBeLessThan(2 * SECOND_MS);

  await sleep(59.5 * MINUTE_MS);
  expect(screen.getByLabelText('Survey opens in 1 min')).toBeTruthy();
  await sleep(MINUTE_MS);
  expect(screen.getByRole('button', { name: 'Start survey' })).toBeTruthy();
  act(() => fakeNotifications.tap(alert.id));
  await screen.findByText('How did the cut turn out?');
});

test('a ticket from elsewhere is right at start, has its alert, and expires on the screen', async () => {
  const scannedAtMs = onPhoneMs((await startServer(20 * MINUTE_MS)).scannedAt);
  await openApp('/survey');
  await screen.findByLabelText('Survey opens in 40 min');
  await waitFor(() => expect(fakeNotifications.scheduled()).toHaveLength(1));
  expect(Math.abs(fakeNotifications.scheduled()[0].atMs - scannedAtMs - HOUR_MS)).toBeLessThan(2 * SECOND_MS);
  await sleep(7 * DAY_MS);
  expect(screen.queryByRole('button', { name: 'Start survey' })).toBeNull();
  expect(screen.getAllByText('Expired')).not.toHaveLength(0);
});

test('an answer whose reply is lost shows no stamp, and is sent again under its key', async () => {
  await startServer(2 * HOUR_MS);
  network.loseReplies(answerSurvey);
  await openApp('/survey');
  await press('Start survey');
  for (const score of [5, 4, 3, 2, 1]) await press(new RegExp(`^\\w+, ${score} of 5$`));
  await press('Submit');
  await waitFor(() => expect(screen).toHavePathname('/survey'));
  expect(screen.queryByLabelText(/^Stamp from/)).toBeNull();

  network.mend();
  await pass(15 * SECOND_MS);
  await screen.findByText('1 stamp this month');
  const calls = network.callsTo(answerSurvey);
  expect(calls.length).toBeGreaterThan(1);
  for (const call of calls) expect(call).toEqual(calls[0]);
  expect(calls[0]).toMatchObject({
    body: { scores: [5, 4, 3, 2, 1] },
    headers: { 'idempotency-key': expect.any(String) },
  });
  await pass(MINUTE_MS);
  expect(network.callsTo(answerSurvey)).toHaveLength(calls.length);
  fireEvent.press(screen.getByText('Stamp sheet'));
  await screen.findByLabelText(/^Stamp from Kanda/);
});

test('a scan kept offline says why when it is refused later', async () => {
  await startServer();
  await openApp('/survey');
  await screen.findByText('0 stamps this month');
  network.setReachable(false);
  await scanWithCamera();
  await screen.findByText(/S01-20270105-7 is saved/);

  jest.setSystemTime(Date.now() + DAY_MS);
  network.setReachable(true);
  await pass(15 * SECOND_MS);
  await screen.findByText(/was not accepted. A ticket can only be scanned on the day it is dated/);
});

test('signing out drops an unsent scan', async () => {
  await startServer();
  await openApp('/survey');
  network.setReachable(false);
  await scanWithCamera();
  await screen.findByText(/is saved/);
  await act(signOut);
  network.setReachable(true);
  await act(startSignedIn);
  await pass(MINUTE_MS);
  expect(network.callsTo(scanTicket)).toEqual([]);
  expect(screen.queryByLabelText('Demo')).toBeNull();
});

async function addChild(name) {
  const id = crypto.randomUUID();
  await addFamilyMember({
    id,
    name,
    ageBand: 'child',
    lastCutAtMs: null,
    cutIntervalDays: 30,
    reminderOn: false,
  });
  return () => family.find(id).lastCutAtMs;
}

test('whose cut a ticket was can be corrected offline and afterwards, and the last cuts follow', async () => {
  await startServer();
  const [hanasCut, rensCut] = [await addChild('Hana'), await addChild('Ren')];
  await openApp('/survey');
  network.refuse(scanTicket, 'internal');
  await scanWithCamera();
  await screen.findByText(/is saved. The server has a fault/);

  act(() => router.push(`/survey/scan?barcode=${BARCODE}`));
  for (const name of ['For a child', 'Hana', 'Add ticket']) await press(name);
  await waitFor(() => expect(screen).toHavePathname('/survey'));
  network.mend();
  await pass(15 * SECOND_MS);
  await screen.findByText('For Hana');
  expect(elsewhere(listTickets).tickets).toMatchObject([{ forChild: true }]);
  expect([storedProfile().lastCutAt, hanasCut()]).toEqual([null, expect.any(Number)]);

  for (const name of ['Change who it is for', 'For a child', 'Ren', 'Save']) await press(name);
  await screen.findByText('For Ren');
  await waitFor(() => expect([hanasCut(), rensCut()]).toEqual([null, expect.any(Number)]));
});

async function score(...scores) {
  for (const each of scores) await press(new RegExp(`^\\w+, ${each} of 5$`));
}

test('two surveys keep their own drafts, one leads into the other, and a reply can then be asked for', async () => {
  await startServer(MINUTE_MS);
  const child = elsewhere(scanTicket, {
    body: { barcode: 'S01-20270105-8', forChild: true, childAgeBand: '10s' },
  });
  jest.setSystemTime(Date.now() + 2 * HOUR_MS);
  await openApp(`/survey/${child.id}`);
  await score(1, 2, 3, 4, 5);
  fireEvent.changeText(await screen.findByLabelText('Comment (optional)'), 'Too short');
  await press('Back');
  await press('Chart', 'tab');
  await press(/^2 surveys are open/, 'link');
  await score(5, 5, 5, 5, 5);
  await press('Submit');

  await screen.findByText('For a child · 10s');
  expect(await screen.findByDisplayValue('Too short')).toBeTruthy();
  await press('Submit');
  await screen.findByLabelText('2 stamps');
  expect(network.callsTo(answerSurvey).map(({ body }) => body.scores.join(''))).toEqual(['55555', '12345']);

  await press(/^I'd like a reply/, 'link');
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Please call me');
  await press('Send');
  await screen.findByText('Your message has been sent');
  expect(server.admin(listMessages).messages).toMatchObject([
    { email: EMAIL, storeCode: 'S01', text: 'Please call me' },
  ]);
});

test('a win is revealed once on any device, in the language of the app, and its voucher shows when it is spent', async () => {
  const answer = ({ id }) => elsewhere(answerSurvey, { params: { id }, body: { scores: [4, 4, 4, 4, 4] } });
  answer(await startServer(2 * HOUR_MS));
  server.setClock('2027-02-02T11:00:00+09:00');
  server.admin(runDraw, { params: { month: '2027-01' } });
  const february = elsewhere(scanTicket, { body: { barcode: 'S01-20270202-1' } });
  jest.setSystemTime(Date.now() + 2 * HOUR_MS);
  answer(february);

  await openApp('/survey');
  await screen.findByText('A result is ready to open');
  fireEvent.press(screen.getByText('Stamp sheet'));
  await screen.findByText('Opening your result…');
  expect(screen.queryByLabelText('QR code of the voucher')).toBeNull();
  await pass(5 * SECOND_MS);
  await screen.findByText('You won!');
  await screen.findByLabelText('QR code of the voucher');
  await waitFor(() => expect(storedProfile().lastOpenedResult).toBe('2027-01'));

  await press('Back');
  await act(signOut);
  await act(startSignedIn);
  fireEvent.press(await screen.findByText('Stamp sheet'));
  await screen.findByLabelText('QR code of the voucher');
  expect(screen.queryByText(/Opening your result|You won/)).toBeNull();

  await act(() => changeSettings({ language: 'ja' }));
  await screen.findByText('カット1回無料');
  const { code } = elsewhere(getStamps).months[1].voucher;
  server.admin(redeemVoucher, { params: { code } });
  await pass(10 * SECOND_MS);
  await screen.findByText(/に引換済み$/);
  expect(screen.queryByLabelText('引換券のQRコード')).toBeNull();
});

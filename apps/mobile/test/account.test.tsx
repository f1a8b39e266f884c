import { refreshSession, requestCode } from '@salon/contract/auth';
import { deleteMe, getMe, updateMe } from '@salon/contract/me';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { getItemAsync } from 'expo-secure-store';
import { BackHandler, Platform } from 'react-native';
import { api } from '../src/data/api';
import { noteServerTime, toServerTime } from '../src/data/clock';
import { changeSettings, settings } from '../src/data/settings';
import { finishSignOut, getSession, signOut } from '../src/features/account/session';
import { refreshSettings } from '../src/features/account/settings';
import { scheduleAlert } from '../src/features/alerts/notifications';
import { addFamilyMember, removeFamilyMember } from '../src/features/family/family';
import { scheduleOwnReminder } from '../src/features/reminders/schedule-reminders';
import { favourites, setFavourite } from '../src/features/stores/favourites';
import { EMAIL, startSignedIn, storedProfile } from './support/account';
import { fakeNotifications } from './support/fake-notifications';
import { network } from './support/network';
import { openApp } from './support/open-app';
import { press } from './support/press';
import { server } from './support/server';

/** An hour of a day in March 2027, on the phone's wall clock in Tokyo. */
const march = (day, hour) => new Date(2027, 2, day, hour).getTime();
const iso = (atMs) => new Date(atMs).toISOString();
const reminders = () => fakeNotifications.scheduled().filter(({ id }) => id.includes('reminder'));
const slowly = { timeout: 20_000 };

/** Sets the phone's clock and the server's. */
function setClocks(atMs) {
  jest.useFakeTimers({ now: atMs, advanceTimers: true });
  noteServerTime(atMs);
}

async function choose(select, option) {
  fireEvent.press(await screen.findByRole('combobox', { name: select }));
  fireEvent.press(await screen.findByRole('button', { name: option }));
}

function returnToApp() {
  act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}

beforeEach(() => setClocks(march(10, 8)));

test('30 days after the last cut, "Time for a cut" is scheduled for 10:00, and a tap opens the forecast', async () => {
  fakeNotifications.setPermission('undetermined', 'granted');
  await changeSettings({ lastCutAt: iso(march(10 - 30, 18)) });
  await openApp('/me');
  fireEvent.press(await screen.findByRole('switch', { name: 'Reminder' }));
  await waitFor(
    () => expect(reminders()).toMatchObject([{ title: 'Time for a cut', atMs: march(10, 10) }]),
    slowly,
  );

  await choose('Last cut', 'Today');
  await waitFor(() => expect(reminders()).toMatchObject([{ atMs: march(10 + 30, 10) }]), slowly);
  const [{ id }] = reminders();
  act(() => fakeNotifications.tap(id));
  expect(screen).toHavePathname('/forecast');

  await act(() => changeSettings({ reminderOn: false }));
  await waitFor(() => expect(reminders()).toEqual([]), slowly);
});

test('with notifications denied the toggle says so, and the reminder follows once they are allowed', async () => {
  fakeNotifications.setPermission('denied');
  await changeSettings({ lastCutAt: iso(march(1, 12)), reminderOn: true });
  await openApp('/me');
  await screen.findByText('Notification permission is needed');
  expect(screen.getByRole('link', { name: 'Settings' })).toBeTruthy();
  expect(reminders()).toEqual([]);

  fakeNotifications.setPermission('granted');
  returnToApp();
  await waitFor(() => expect(reminders()).toMatchObject([{ atMs: march(31, 10) }]), slowly);
  await waitFor(
    () => expect(screen.queryByText('Notification permission is needed')).not.toBeOnTheScreen(),
    slowly,
  );
});

test('each family member has a reminder of their own, whose name reaches no request', async () => {
  await startSignedIn();
  const member = { ageBand: 'child', lastCutAtMs: march(1, 12), reminderOn: true };
  const [hana, ren] = ['5f0c1f0e-0000-4000-8000-000000000001', '5f0c1f0e-0000-4000-8000-000000000002'];
  await addFamilyMember({ ...member, id: hana, name: 'Hana', cutIntervalDays: 14 });
  await addFamilyMember({ ...member, id: ren, name: 'Ren', cutIntervalDays: 21 });
  await openApp('/me');
  const both = [
    { title: 'Time for a cut: Hana', atMs: march(15, 10) },
    { title: 'Time for a cut: Ren', atMs: march(22, 10) },
  ];
  await waitFor(() => expect(reminders()).toMatchObject(both), slowly);
  await act(refreshSettings);
  expect(JSON.stringify(network.callsTo(updateMe))).not.toMatch(/Hana|Ren/);

  await act(signOut);
  await act(() => removeFamilyMember(hana));
  await waitFor(() => expect(reminders()).toMatchObject(both.slice(1)), slowly);
});

test('sign-in says when it is unavailable, and keeps the refresh token in secure storage', async () => {
  network.refuse(requestCode, 'unavailable');
  await openApp('/sign-in');
  fireEvent.changeText(await screen.findByLabelText('Email'), EMAIL);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await screen.findByText('Sign-in unavailable, try later');

  network.mend();
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  const field = await screen.findByLabelText('Code');
  const fullWidth = server.codeFor(EMAIL).replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]);
  fireEvent.changeText(field, `${fullWidth.slice(0, 3)} ${fullWidth.slice(3)}`);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText('Signed in as', {}, slowly);
  const refreshToken = await getItemAsync('refresh-token');
  expect(server.call(refreshSession, { body: { refreshToken } }).user.email).toBe(EMAIL);
});

test('an overdue reminder comes at the next 10:00, and only once', async () => {
  setClocks(march(10, 15));
  await changeSettings({ lastCutAt: iso(march(-60, 12)), reminderOn: true });
  await scheduleOwnReminder();
  expect(reminders()).toMatchObject([{ atMs: march(11, 10), body: expect.stringContaining('71 days') }]);

  setClocks(march(11, 12));
  fakeNotifications.reset();
  for (const _ of [1, 2]) await scheduleOwnReminder();
  expect(reminders()).toEqual([]);
});

test('a reminder turned on after 10:00 on its day comes at once, and the server sends no second', async () => {
  setClocks(march(10, 15));
  await startSignedIn({ lastCutAt: iso(march(10 - 30, 12)), reminderOn: true });
  await refreshSettings();
  expect(reminders()).toMatchObject([{ atMs: null, body: expect.stringContaining('30 days') }]);
  setClocks(march(11, 11));
  for (const job of ['reminders', 'push']) server.runJob(job);
  expect(server.inbox(EMAIL).filter(({ code }) => !code)).toEqual([]);
});

test('a scheduled alert follows a change of language', async () => {
  await changeSettings({ lastCutAt: iso(march(1, 12)), reminderOn: true });
  await openApp('/me');
  await waitFor(() => expect(reminders()).toMatchObject([{ title: 'Time for a cut' }]), slowly);
  await act(() => changeSettings({ language: 'ja' }));
  await waitFor(() => expect(reminders()).toMatchObject([{ title: 'そろそろカットの時期です' }]), slowly);
});

test('a phone with a wrong clock is still reminded at 10:00 by the server', async () => {
  noteServerTime(march(12, 8));
  await changeSettings({ lastCutAt: iso(march(1, 12)), reminderOn: true });
  await scheduleOwnReminder();
  expect(toServerTime(reminders()[0].atMs)).toBe(march(31, 10));
});

test('the phone registers its zone and token, confirms its reminder, and takes the token back with the permission', async () => {
  await startSignedIn({
    lastCutAt: iso(march(1, 12)),
    reminderOn: true,
  });
  await refreshSettings();
  expect(reminders()).toMatchObject([{ atMs: march(31, 10) }]);
  expect(storedProfile()).toMatchObject({
    timeZone: 'Asia/Tokyo',
    pushToken: 'ExponentPushToken[test]',
    reminderScheduledFor: '2027-03-31',
  });

  fakeNotifications.setPermission('denied');
  await refreshSettings();
  expect(storedProfile().pushToken).toBeNull();
});

test('a reminder that came to another device does not come again', async () => {
  const pushToken = 'ExponentPushToken[other]';
  await startSignedIn({
    lastCutAt: iso(march(-25, 12)),
    reminderOn: true,
    timeZone: 'Asia/Tokyo',
    pushToken,
  });
  setClocks(march(12, 8));
  server.runJob('reminders');
  await refreshSettings();
  expect([settings.get().reminderOn, reminders()]).toEqual([true, []]);
});

test.each([
  ["Keep my account's", 'long'],
  ["Use this device's", 'buzz'],
])(
  'at sign-in what was set here fills the gaps, and "%s" settles what differs',
  async (answer, preferredStyle) => {
    await changeSettings({ preferredStyle: 'buzz', nickname: 'Kei', ageBand: '30s' });
    await startSignedIn({ preferredStyle: 'long', ageBand: '30s' });
    await openApp('/me');
    await screen.findByText('This device: Buzz');
    expect(screen.getAllByText(/^Your account: /)).toHaveLength(1);
    expect(storedProfile()).toMatchObject({ nickname: 'Kei', preferredStyle: 'long' });

    await press(answer);
    await waitFor(() => expect(screen.queryByText('This device: Buzz')).not.toBeOnTheScreen());
    await act(refreshSettings);
    expect([storedProfile(), settings.get()]).toMatchObject([{ preferredStyle }, { preferredStyle }]);
  },
);

test('stars and edits made offline reach the account, beside those of other devices', async () => {
  await setFavourite('S01', true);
  await startSignedIn({ favouriteStores: ['S02', 'S03'], lastCutAt: iso(march(5, 12)) });
  await refreshSettings();

  network.setReachable(false);
  await changeSettings({ lastCutAt: iso(march(2, 12)) });
  await setFavourite('S02', false);
  expect(await refreshSettings()).toBe(false);
  network.setReachable(true);
  await refreshSettings();
  expect(storedProfile()).toMatchObject({ lastCutAt: iso(march(2, 12)), favouriteStores: ['S03', 'S01'] });
  expect(favourites.get()).toEqual({ codes: ['S03', 'S01'], unsent: {} });
});

test('an expired token is renewed once; an outage signs nobody out, and a refusal does', async () => {
  await startSignedIn();
  setClocks(march(10, 10));
  await Promise.all([api(getMe), api(getMe), api(getMe)]);
  expect(network.callsTo(refreshSession)).toHaveLength(1);

  setClocks(march(10, 12));
  for (const [code, status] of [
    ['unavailable', 'signed-in'],
    ['unauthenticated', 'signed-out'],
  ]) {
    network.refuse(refreshSession, code);
    network.refuse(getMe, 'unauthenticated');
    await expect(api(getMe)).rejects.toMatchObject({ code });
    expect(getSession().status).toBe(status);
  }
});

test("signing out offline drops the account's alerts and settings at once, and tells the server later", async () => {
  await startSignedIn({ nickname: 'Kei', lastCutAt: iso(march(1, 12)), reminderOn: true });
  await changeSettings({ language: 'ja' });
  await refreshSettings();
  await scheduleAlert({
    id: 'account.survey',
    atMs: march(10, 9),
    title: 'Survey',
    body: '',
    route: '/survey',
  });
  expect(fakeNotifications.scheduled()).toHaveLength(2);

  const refreshToken = await getItemAsync('refresh-token');
  expect(storedProfile().pushToken).toBe('ExponentPushToken[test]');
  network.setReachable(false);
  await signOut();
  await finishSignOut();
  expect([getSession().status, fakeNotifications.scheduled()]).toEqual(['signed-out', []]);
  expect(settings.get()).toMatchObject({ nickname: null, reminderOn: false, language: 'ja' });

  network.setReachable(true);
  await finishSignOut();
  expect(storedProfile().pushToken).toBeNull();
  expect(() => server.call(refreshSession, { body: { refreshToken } })).toThrow(
    expect.objectContaining({ code: 'unauthenticated' }),
  );
  expect(await getItemAsync('refresh-token')).toBeNull();
});

test('a phone that can get no push token says so', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  fakeNotifications.setPushToken(null);
  await startSignedIn();
  await openApp('/me');
  await screen.findByText(/^This device could not be set up/);
  expect(logged).toHaveBeenCalledWith('This device could get no push address', expect.any(Error));
  logged.mockRestore();

  fakeNotifications.setPushToken('ExponentPushToken[late]');
  await press('Try again', 'link');
  await waitFor(() => expect(storedProfile().pushToken).toBe('ExponentPushToken[late]'));
});

test('Back leads from the code to the address, which is still filled in', async () => {
  const listeners = jest.spyOn(BackHandler, 'addEventListener');
  await openApp('/sign-in');
  fireEvent.changeText(await screen.findByLabelText('Email'), EMAIL);
  await press('Send code');
  await screen.findByLabelText('Code');
  if (Platform.OS === 'android') await act(async () => expect(listeners.mock.calls.at(-1)[1]()).toBe(true));
  else await press('Back');
  await screen.findByDisplayValue(EMAIL);
});

test('after five wrong tries the code is said to be dead, and the first of two codes works', async () => {
  await openApp('/sign-in');
  fireEvent.changeText(await screen.findByLabelText('Email'), EMAIL);
  await press('Send code');
  const field = await screen.findByLabelText('Code');
  async function enter(code) {
    fireEvent.changeText(field, code);
    await press('Sign in');
  }
  async function askAgain() {
    await press('Send a new code', 'link');
    await screen.findByText('A new code is on its way.');
    return server.codeFor(EMAIL);
  }
  const wrong = server.codeFor(EMAIL) === '000000' ? '111111' : '000000';
  for (const tries of [1, 2, 3, 4, 5]) {
    await enter(wrong);
    await screen.findByText(tries < 5 ? /^That code is wrong/ : /^After five wrong tries/);
  }
  const first = await askAgain();
  await enter('1');
  await askAgain();
  await enter(first);
  await screen.findByText('Signed in as', {}, slowly);
});

test('an account whose deletion gets no reply is said to be deleted once the server confirms it', async () => {
  await startSignedIn({ nickname: 'Kei' });
  await openApp('/me');
  network.setReachable(false);
  await press('Delete account');
  await screen.findByText('Delete your account?');
  await press('Delete account');
  await screen.findByText(/^No answer came/);

  network.setReachable(true);
  network.loseReplies(deleteMe);
  await press('Delete account');
  await screen.findByText('Delete your account?');
  await press('Delete account');
  network.mend();
  returnToApp();
  await screen.findByText('Your account has been deleted.');
  expect(getSession().status).toBe('signed-out');
  expect(settings.get().nickname).toBeNull();
});

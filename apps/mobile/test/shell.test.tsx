import { endpoint } from '@salon/contract/endpoint';
import { Refusal, Unreachable } from '@salon/contract/errors';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { openDatabaseSync } from 'expo-sqlite';
import { FlatList } from 'react-native';
import * as v from 'valibot';
import { serverNow } from '../src/data/clock';
import { deviceValue } from '../src/data/device-value';
import { forgetAccountReplies } from '../src/data/queries';
import { keepReply, keptReply } from '../src/data/reply-cache';
import { changeSettings } from '../src/data/settings';
import { errorText } from '../src/strings/errors';
import { FORMATS } from '../src/strings/format';
import { openApp } from './support/open-app';
import { server } from './support/server';

const Names = v.array(v.string());

describe('a value on the device', () => {
  test('keeps what was stored when it is changed before it has loaded', async () => {
    await deviceValue('early', Names, []).update(() => ['stored']);
    const restarted = deviceValue('early', Names, []);
    await Promise.all(['a', 'b'].map((name) => restarted.update((names) => [...names, name])));
    expect(restarted.get()).toEqual(['stored', 'a', 'b']);
  });

  test('rejects a change that the device cannot save, and does not show it', async () => {
    const names = deviceValue('full', Names, []);
    await names.update(() => ['kept']);
    jest.spyOn(openDatabaseSync('device.db'), 'runAsync').mockRejectedValueOnce(new Error('disk full'));
    await expect(names.update(() => ['lost'])).rejects.toThrow('disk full');
    expect(names.get()).toEqual(['kept']);
  });

  test('tells its listeners of a change only once a restart would find it', async () => {
    const names = deviceValue('told', Names, []);
    await names.loaded;
    const database = openDatabaseSync('device.db');
    const events = [];
    jest.spyOn(database, 'runAsync').mockImplementationOnce(async (...statement) => {
      await database.getAllAsync(...statement);
      events.push(['saved', names.get()]);
    });
    names.subscribe(() => events.push(['told', names.get()]));
    await names.update(() => ['new']);
    expect(events).toEqual([
      ['saved', []],
      ['told', ['new']],
    ]);
  });

  test('is migrated once from each earlier version, and set aside by an earlier release', async () => {
    await deviceValue('aged', v.string(), '').update(() => 'a');
    const steps = [(name) => [name], (names) => [...names, 'added']];
    const latest = deviceValue('aged', Names, [], steps);
    await latest.update((names) => [...names, 'b']);
    const restarted = deviceValue('aged', Names, [], steps);
    const earlier = deviceValue('aged', Names, [], steps.slice(0, 1));
    await Promise.all([restarted.loaded, earlier.loaded]);
    expect([restarted.get(), earlier.get()]).toEqual([['a', 'added', 'b'], []]);
  });

  test('sets aside what it cannot read', async () => {
    await deviceValue('other', v.number(), 0).update(() => 4242);
    const names = deviceValue('other', Names, []);
    await names.update((current) => [...current, 'new']);
    expect(names.get()).toEqual(['new']);
    const [row] = await openDatabaseSync('device.db').getAllAsync(
      "SELECT content FROM stores WHERE name = 'other'",
    );
    expect(JSON.parse(row.content)[1]).toEqual({ version: 1, json: '["new"]', unreadable: '4242' });
  });
});

test("signing out forgets the account's replies and keeps the public ones", async () => {
  const route = (access) =>
    endpoint({ method: 'GET', path: `/${access}`, summary: '', access, reply: Names });
  const kept = async (access) => (await keptReply(route(access), `/api/v1/${access}`))?.data;
  await keepReply(route('public'), '/api/v1/public', { data: ['stores'], atMs: 0 });
  await keepReply(route('customer'), '/api/v1/customer', { data: ['stamps'], atMs: 0 });
  await waitFor(async () => expect(await kept('customer')).toEqual(['stamps']));
  await forgetAccountReplies();
  expect([await kept('public'), await kept('customer')]).toEqual([['stores'], undefined]);
});

test('failures are worded from their code', () => {
  expect(errorText(new Refusal('ticket_already_used', 'anything'))).toBe('Ticket already used');
  expect(errorText(new Unreachable(null))).toMatch(/cannot be reached/);
  expect(errorText(new Refusal('from_a_newer_server', 'anything'))).toMatch(/Something went wrong/);
});

test('ages are worded in both languages', () => {
  const ages = (language) => [0, 20, 60, 2880].map((minutes) => FORMATS[language].ago(0, minutes * 60_000));
  expect(ages('en')).toEqual(['just now', '20 min ago', '1 hour ago', '2 days ago']);
  expect(ages('ja')).toEqual(['たった今', '20分前', '1時間前', '2日前']);
});

test("the app follows the server's clock and the chosen language, and its tabs lead to their screens", async () => {
  const now = '2031-03-01T00:00:00Z';
  server.setClock(now);
  await openApp();
  await waitFor(() => expect(Math.abs(serverNow() - Date.parse(now))).toBeLessThan(5_000));
  await act(() => changeSettings({ language: 'ja' }));
  fireEvent.press(screen.getByRole('tab', { name: '混雑予報' }));
  expect(screen).toHavePathname('/forecast');
});

test('a long select box opens at its chosen option', async () => {
  await changeSettings({ cutIntervalDays: 90, language: 'en' });
  await openApp('/me');
  fireEvent.press(await screen.findByRole('combobox', { name: 'Cut interval' }));
  expect(screen.getByRole('button', { name: '90 days' })).toBeOnTheScreen();

  // 90 is the 77th option. 92 rows of 50 points are drawn, and three stay above it.
  const scroll = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  fireEvent(screen.UNSAFE_getByType(FlatList), 'contentSizeChange', 360, 92 * 50);
  expect(scroll).toHaveBeenCalledWith({ offset: 73 * 50, animated: false });
});

test('a second tap on the same spot is caught before it reaches the next screen', async () => {
  await openApp();
  const at = (pageX, timestamp) => ({ nativeEvent: { pageX, pageY: 500, timestamp } });
  fireEvent.press(await screen.findByRole('button', { name: 'New' }), at(100, 1000));
  const isCaught = screen.getByTestId('app').props.onStartShouldSetResponderCapture;
  expect([at(105, 1200), at(200, 1200), at(105, 1500)].map(isCaught)).toEqual([true, false, false]);
});

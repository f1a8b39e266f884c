import { getForecast } from '@salon/contract/forecast';
import * as Location from 'expo-location';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { queryClient } from '../src/data/query-client';
import { changeSettings } from '../src/data/settings';
import { planDay, quietTimes } from '../src/features/forecast/plan';
import { choose, chosen } from './support/choose';
import { everyDay, madeUpStore } from './support/made-up-stores';
import { network } from './support/network';
import { openApp } from './support/open-app';
import { server } from './support/server';

// A Tuesday, 10:40 in Tokyo.
const NOW = '2027-01-05T01:40:00Z';
const hours = { ...everyDay([{ opens: 600, closes: 780 }]), special: { '2027-01-07': [] } };
const shibuya = madeUpStore('S01', { name: 'Shibuya', lat: 35.658, lon: 139.701, hours });
const slots = [
  { time: '10:00', waiting: 0, thin: false },
  { time: '10:30', waiting: 4, thin: false },
  { time: '11:00', waiting: null, thin: false },
  { time: '11:30', waiting: 1, thin: false },
  { time: '12:00', waiting: 7, thin: false },
  { time: '12:30', waiting: 2, thin: true },
];

/** Three earlier Tuesdays for each slot with a value, or three samples of one Tuesday for a thin one. */
function historyOf(storeId) {
  return slots
    .filter(({ waiting }) => waiting !== null)
    .flatMap(({ time, waiting, thin }) =>
      [0, 1, 2].map((index) => {
        const at = Date.parse(`2026-12-${thin ? 29 : 29 - 7 * index}T${time}:0${index}+09:00`);
        return { storeId, at, waiting };
      }),
    );
}

function openStores() {
  server.setClock(NOW);
  const open = { hours: '10:00-13:00', special: '2027-01-07: X' };
  const { id } = server.addStore('S01', { ...open, name: 'Shibuya', lat: 35.658, lon: 139.701 });
  server.addStore('S02', { ...open, name: 'Ueno', lat: 35.713, lon: 139.777 });
  server.addSamples(historyOf(id));
}

beforeEach(openStores);

const highlighted = (name) => screen.findByRole('img', { name, selected: true });

test('opens at the quietest time still to come, and highlights the slot chosen for next Tuesday', async () => {
  await openApp('/forecast');
  await highlighted('11:30, 1 waiting');
  expect(screen.getByRole('img', { name: '11:00, no data' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: '12:30, 2 waiting, thin data' })).toBeOnTheScreen();

  choose('Date', 'Tue 12 Jan');
  await highlighted('10:00, 0 waiting');
  expect(network.callsTo(getForecast).at(-1).query).toEqual({ date: '2027-01-12' });
  fireEvent.press(screen.getByRole('img', { name: '12:00, 7 waiting' }));
  await highlighted('12:00, 7 waiting');
  expect(chosen('Time')).toBe('12:00');

  choose('Date', /Thu 7 Jan \(closed\)/);
  await screen.findByText('Closed');
});

test('finds a store by search, and says when it has too little history', async () => {
  await openApp('/forecast');
  fireEvent.press(await screen.findByRole('combobox', { name: 'Store' }));
  fireEvent.changeText(screen.getByLabelText('Search stores'), 'ＵＥ');
  expect(screen.queryByRole('button', { name: /Shibuya/ })).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: /Ueno/ }));
  await screen.findByText('Not enough data for this store');
});

test('starts with the nearest store, unless one was visited', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValueOnce({ coords: { latitude: 35.71, longitude: 139.78 } });
  await openApp('/forecast');
  await waitFor(() => expect(chosen('Store')).toBe('Ueno'));
  await act(() => changeSettings({ lastVisitedStore: 'S01' }));
  expect(chosen('Store')).toBe('Shibuya');
});

test('after a restart without a connection, shows the last result with its age, and recovers by itself', async () => {
  await openApp('/forecast');
  await highlighted('11:30, 1 waiting');
  screen.unmount();
  queryClient.clear();
  network.setReachable(false);

  await openApp('/forecast');
  await act(() => jest.advanceTimersByTimeAsync(1_500));
  await highlighted('11:30, 1 waiting');
  await screen.findByText('No connection. Showing what was saved just now.');

  network.setReachable(true);
  await act(() => jest.advanceTimersByTimeAsync(8_000));
  expect(screen.queryByText(/No connection/)).toBeNull();
});

test("offers 14 of the store's dates, and starts tomorrow once it has closed", () => {
  const lateMs = Date.parse('2027-01-06T04:00:00Z');
  const { dates, date, fromTime } = planDay(shibuya, lateMs, '2026-12-31');
  expect([dates.length, dates[0].date, dates[13].date]).toEqual([14, '2027-01-06', '2027-01-19']);
  expect([date, fromTime]).toEqual(['2027-01-08', '00:00']);
  expect(planDay(shibuya, lateMs - 1, undefined)).toMatchObject({ date: '2027-01-06', fromTime: '12:30' });
});

test('a busy slot is never offered as quiet, even when few are left', () => {
  const times = (fromTime) => quietTimes(slots, fromTime).map(({ time }) => time);
  expect(times('00:00')).toEqual(['10:00', '11:30', '12:30']);
  expect(times('12:00')).toEqual(['12:30']);
});

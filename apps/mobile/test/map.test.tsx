import { enterWait, listWaits } from '@salon/contract/waits';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { queryClient } from '../src/data/query-client';
import { changeSettings } from '../src/data/settings';
import { goTo } from '../src/ui/link-props';
import { choose } from './support/choose';
import { network } from './support/network';
import { openApp } from './support/open-app';
import { server } from './support/server';

const STORES = {
  A: { lat: 35.6, lon: 139.6 },
  B: { lat: 35.7, lon: 139.7 },
  C: { lat: 35.8, lon: 139.8, hours: 'X' },
  D: { lat: 35.8, lon: 139.6, hours: '' },
  E: { lat: 35.6, lon: 139.8 },
  F: { lat: 35.6, lon: 139.8 },
};
const NOW_MS = Date.parse('2027-01-05T11:00:00+09:00');
const STATION = { stationName: 'Sample Station', stationLat: 35.69, stationLon: 139.69 };
const minutesAgo = (minutes) => NOW_MS - minutes * 60_000;
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const listed = () =>
  screen
    .getAllByText(/^Store [A-F]$/)
    .map((text) => text.props.children.slice(-1))
    .join('');

function withMapKey(hasKey) {
  Constants.expoConfig.extra = { googleMaps: { ios: hasKey, android: hasKey } };
}

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  return { ...actual, __esModule: true, default: { expoConfig: { scheme: 'salon' } } };
});

async function openMap(path = '/map') {
  await openApp(path);
  const map = await screen.findByTestId('map');
  fireEvent(map, 'mapLoaded');
  fireEvent(map, 'regionChangeComplete', {
    latitude: 35.7,
    longitude: 139.7,
    latitudeDelta: 0.4,
    longitudeDelta: 0.4,
  });
}

beforeEach(() => {
  withMapKey(true);
  server.setClock(minutesAgo(20));
  const { A, E } = Object.fromEntries(
    Object.entries(STORES).map(([code, fields]) => [code, server.addStore(code, fields).id]),
  );
  const happy = (storeId, gender) =>
    Array(5).fill({ storeId, gender, ageBand: '30s', day: '2027-01-04', scores: [5, 5, 5, 5, 5] });
  server.addAnswers([...happy(A, 'female'), ...happy(E, 'male')]);
  server.runJob('faces');
  // Five waited at E all through the last three Tuesday mornings.
  const mornings = [1, 2, 3].flatMap((weeks) =>
    [30, 0, -30, -60].map((minutes) => weeks * 7 * 1440 + minutes),
  );
  server.addSamples(mornings.map((minutes) => ({ storeId: E, at: minutesAgo(minutes), waiting: 5 })));
  for (const [code, waiting, age] of [
    ['E', 3, 20],
    ['B', 12, 14.5],
    ['A', 0, 1],
  ]) {
    server.setClock(minutesAgo(age));
    server.admin(enterWait, { params: { code }, body: { waiting } });
  }
  server.setClock(NOW_MS);
});

test('pins tell 0, no count and closed apart, go out of date with no fetch, and are polled each minute', async () => {
  await openMap();
  for (const label of ['A, 0 waiting', 'B, 12 waiting', 'C, Closed', 'D, No count'])
    await screen.findByLabelText(`Store ${label}`);
  await wait(40_000);
  expect(screen.getByLabelText('Store B, 12 waiting, may be out of date')).toBeOnTheScreen();
  expect(network.callsTo(listWaits)).toHaveLength(1);
  await wait(25_000);
  expect(network.callsTo(listWaits)).toHaveLength(2);
});

test('a server that never answers is given up on after 8 seconds, and the saved counts stay, with their age', async () => {
  await openMap();
  await screen.findByLabelText('Store A, 0 waiting');
  await wait(1_000);
  screen.unmount();
  queryClient.clear();

  network.fallSilent();
  await openMap();
  await screen.findByLabelText('Store A, 0 waiting');
  await wait(7_000);
  expect(screen.queryByText(/^No connection/)).toBeNull();
  await wait(1_100);
  expect(screen.getByText('No connection. Showing what was saved just now.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Store A, 0 waiting')).toBeOnTheScreen();
});

test.each([[[]], [['/store/B']]])(
  'a tab replaces a screen opened by its address, and %j above it',
  async (above) => {
    await openApp('/store/A');
    await screen.findByText('Store A');
    for (const path of above) act(() => router.push(path));
    act(() => goTo('/forecast?store=A'));
    expect(screen).toHavePathnameWithParams('/forecast?store=A');
    expect(router.canDismiss()).toBe(false);
    expect(screen.queryByText('Directions', { includeHiddenElements: true })).toBeNull();
  },
);

test('two stores at one point are both reachable, and Store detail has the old count, outlook and directions', async () => {
  await openMap();
  fireEvent.press(await screen.findByLabelText('2 stores'));
  expect(listed()).toMatch(/^(EF|FE)$/);
  fireEvent.press(screen.getByRole('button', { name: /Store E/ }));
  await screen.findByText('This count may be out of date');
  await screen.findAllByText('about 5 waiting');
  await screen.findByText('Big smile');
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  fireEvent.press(screen.getByRole('link', { name: /Directions/ }));
  expect(openUrl).toHaveBeenCalledWith('https://www.google.com/maps/dir/?api=1&destination=35.6%2C139.8');
});

test('faces open unfiltered, and turn grey under a filter with too few answers', async () => {
  await changeSettings({ ageBand: '70+' });
  await openMap();
  fireEvent.press(screen.getByRole('tab', { name: 'Satisfaction' }));
  await screen.findByLabelText('Store A, Big smile');
  choose('Age band', '70+');
  await screen.findByLabelText('Store A, Not enough answers');
});

test('with location denied it centres on the saved station, and gives way to the list when no tiles come', async () => {
  await changeSettings(STATION);
  await openApp('/map');
  const { initialRegion } = (await screen.findByTestId('map')).props;
  expect(initialRegion.latitude).toBeCloseTo(35.69);
  expect(initialRegion.longitude).toBeCloseTo(139.69);
  await wait(15_000);
  expect(screen.getByText('The map is unavailable, so here is the list.')).toBeOnTheScreen();
});

test('without a key no map mounts, and the list sorts by distance or by soonest in the chair', async () => {
  withMapKey(false);
  await changeSettings({ ...STATION, gender: 'female' });
  await openApp('/map');
  await screen.findByText('Good for you');
  expect(screen.queryByTestId('map')).toBeNull();
  expect(listed()).toBe('BAEFDC');
  choose('Sort by', 'Soonest in the chair');
  expect(listed()).toBe('ABEFDC');
  expect(screen.getAllByText(/^In the chair in about/)).toHaveLength(2);

  fireEvent.press(screen.getByRole('link', { name: /Store D/ }));
  await screen.findByText('Hours not listed');
  fireEvent.press(screen.getByRole('button', { name: 'Add to favourites' }));
  await screen.findByRole('button', { name: 'Remove from favourites' });
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Favourites' }));
  expect(listed()).toBe('D');
});

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Camera } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useKeepAwake } from 'expo-keep-awake';
import { act, fireEvent, screen, waitFor, within } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { openDatabaseSync } from 'expo-sqlite';
import { BackHandler, Linking, Platform } from 'react-native';
import v1 from '../../../packages/domain/src/charts/fixtures/charts-v1.json';
import { chartStore } from '../src/data/chart-store';
import { settings } from '../src/data/settings';
import { charts } from '../src/features/charts/chart-store';
import { readExport } from '../src/features/charts/packing';
import { showChartsOf } from '../src/features/charts/shown-person';
import { family, recordFamilyCut } from '../src/features/family/family';
import { openApp } from './support/open-app';

jest.mock('expo-camera', () => {
  const { Component } = require('react');
  const { File, Paths } = require('expo-file-system');
  class CameraView extends Component {
    componentDidMount() {
      this.props.onCameraReady();
    }
    async takePictureAsync() {
      const file = new File(Paths.cache, 'shot.jpg');
      file.write('with EXIF');
      return { uri: file.uri };
    }
    render = () => null;
  }
  return {
    CameraView,
    Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
  };
});
// The "JPEG" that it saves holds the size that was asked for.
jest.mock('expo-image-manipulator', () => {
  const { File, Paths } = require('expo-file-system');
  const image = (size) => ({
    ...size,
    async saveAsync() {
      const file = new File(Paths.cache, 'scaled.jpg');
      file.write(`${size.width}x${size.height}`);
      return { uri: file.uri };
    },
  });
  const context = (size) => ({ resize: context, renderAsync: async () => image(size) });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: () => context({ width: 3000, height: 4000 }) },
  };
});
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

const slider = (name) => screen.getByRole('adjustable', { name });
const photoFolder = () => new Directory(Paths.document, 'photos');

function allowCamera(granted) {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted });
}

/** Puts text in the phone's database, and has the store load it as it does at start. */
async function storeOnPhone(content) {
  await openDatabaseSync('device.db').runAsync(
    'INSERT OR REPLACE INTO stores VALUES (?, ?)',
    'charts',
    content,
  );
  await chartStore.change(() => {});
}

const asRows = (records) =>
  Object.fromEntries(records.map((record) => [record.id, { version: 1, json: JSON.stringify(record) }]));

async function importVersion1() {
  const file = new File(Paths.cache, 'picked.zip');
  file.write(
    new Uint8Array(
      readFileSync(join(__dirname, '../../../packages/domain/src/charts/fixtures/charts-v1.zip')),
    ),
  );
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri }] });
  await openApp('/');
  await press('Export and import');
  await press('Import');
  await screen.findByText('Imported 2 charts and 1 person.');
}

beforeEach(() => {
  showChartsOf(null);
  if (photoFolder().exists) photoFolder().delete();
});

test('a chart with a camera photo and 20/40/60/80 reopens with the same values', async () => {
  allowCamera(true);
  await openApp('/');
  await screen.findByText('No charts yet');
  await press('New');
  await press('Camera');
  await press('Take photo');
  await screen.findByLabelText('Photo');

  const levels = { Fringe: 20, Sides: 40, Top: 60, Back: 80 };
  for (const [name, level] of Object.entries(levels)) {
    const actionName = level > 30 ? 'increment' : 'decrement';
    for (let swipes = Math.abs(level - 30) / 5; swipes > 0; swipes--)
      fireEvent(slider(name), 'accessibilityAction', { nativeEvent: { actionName } });
  }
  fireEvent.changeText(screen.getByLabelText('Title'), 'Usual');
  await press('Save');
  await press(/Usual/);

  await screen.findByText('Edit chart');
  for (const [name, now] of Object.entries(levels)) expect(slider(name)).toHaveAccessibilityValue({ now });
  const { uri } = screen.getByLabelText('Photo').props.source;
  expect(await new File(uri).text()).toBe('960x1280');
  expect(new File(Paths.cache, 'shot.jpg').exists).toBe(false);
  const [{ content }] = await openDatabaseSync('device.db').getAllAsync(
    "SELECT content FROM stores WHERE name = 'charts'",
  );
  expect(content).toContain(new File(uri).name);
  expect(content).not.toContain('/');
});

test('a denied camera is disabled, with a link to the phone’s settings, and the library needs no permission', async () => {
  allowCamera(false);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openApp('/chart/new');
  await press('Camera');
  fireEvent.press(await screen.findByRole('link', { name: 'Settings' }));
  expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
  expect(openSettings).toHaveBeenCalled();

  await press('Library');
  expect(launchImageLibraryAsync).toHaveBeenCalled();
});

test('Show to stylist has the photo, dial and four bars, and asks the phone to stay awake', async () => {
  await importVersion1();
  await press('Back');
  await press('Haru');
  await press(/School cut/);
  useKeepAwake.mockClear();
  await press('Show to stylist');
  const card = within(screen.getByTestId('cut-card'));
  expect(card.getByLabelText('Photo: Like this · Front')).toBeTruthy();
  // The sides and the top have lengths, which take the place of their bars.
  expect(card.getAllByRole('progressbar').map((bar) => bar.props['aria-valuenow'])).toEqual([45, 0, 100]);
  expect(useKeepAwake).toHaveBeenCalled();

  function tap() {
    fireEvent(screen.getByTestId('card-surface'), 'startShouldSetResponderCapture', {
      nativeEvent: { pageX: 1, pageY: 1 },
    });
    fireEvent.press(card.getByText('つむじ注意 💇'));
  }
  tap();
  act(() => jest.advanceTimersByTime(120_000));
  await press('Hand over');
  const [, fragment] = (await screen.findByLabelText('Link')).props.value.split('/card#');
  tap();
  expect(screen.queryByTestId('cut-card')).toBeNull();

  // As another phone gets it from the QR code.
  screen.unmount();
  await openApp(`https://salon.example/card#${fragment}`);
  await screen.findByText('つむじ注意 💇');
});

test('an imported file is exported again whole', async () => {
  await importVersion1();
  await press('Export');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const exported = readExport(await new File(shareAsync.mock.lastCall[0]).bytes());
  expect(exported).toMatchObject({ charts: v1.charts, family: v1.family });
  expect([...exported.photos.keys()]).toEqual(Object.keys(v1.photoBytes));
});

test('a version 1 store opens; a missing photo keeps its values, and unreadable rows are kept and reported', async () => {
  const unreadable = { cut: { version: 1, json: '{"id":' }, later: { version: 2, json: '{}' } };
  await storeOnPhone(
    JSON.stringify([{ charts: { ...asRows(v1.charts), ...unreadable }, family: asRows(v1.family) }, {}]),
  );
  expect(charts.contents().records).toEqual(v1.charts);
  await openApp('/');
  await screen.findByText(/2 records are damaged/);
  await press('Haru');
  await press(/School cut/);
  await screen.findByLabelText('Photo no longer available');
  expect(slider('Sides')).toHaveAccessibilityValue({ now: 85 });
  await press('Save');
  await screen.findByText('Last card');
  expect(chartStore.store.getTable('charts')).toMatchObject(unreadable);
});

test('a database row that is not JSON is set aside and reported', async () => {
  await storeOnPhone('[{"charts":{"cut off');
  await openApp('/');
  await screen.findByText(/could not be read/);
  const rows = await openDatabaseSync('device.db').getAllAsync('SELECT content FROM stores');
  expect(rows.map(({ content }) => JSON.parse(content))).toContain('[{"charts":{"cut off');
});

test('a member’s last cut only moves forward, and removing them keeps their charts apart', async () => {
  await storeOnPhone(JSON.stringify([{ charts: asRows(v1.charts), family: asRows(v1.family) }, {}]));
  const [{ id, lastCutAtMs }] = v1.family;
  await recordFamilyCut(id, lastCutAtMs + 5);
  await recordFamilyCut(id, lastCutAtMs - 5);
  expect(family.find(id).lastCutAtMs).toBe(lastCutAtMs + 5);

  await openApp('/family');
  await press('Remove');
  await screen.findByText('Remove Haru?');
  await act(async () => void fireEvent.press(screen.getAllByRole('button', { name: 'Remove' }).at(-1)));
  await screen.findByText('Nobody here yet');
  await press('Back');
  await screen.findByText('Last card');
  expect(screen.queryByRole('button', { name: /School cut/ })).toBeNull();
  await press('Others');
  await screen.findByRole('button', { name: /School cut/ });
});

function send(name, handler, [x, y]) {
  const nativeEvent = { pageX: 30 + x, pageY: 200 + y, locationX: x, locationY: y };
  act(() => void slider(name).props[handler]({ nativeEvent }));
}

/** A finger through points of a control. Gives whether the screen could still scroll at its last point. */
function drag(name, points) {
  send(name, 'onResponderGrant', points[0]);
  for (const point of points.slice(1)) send(name, 'onResponderMove', point);
  const scrolls = slider(name).props.onResponderTerminationRequest();
  send(name, 'onResponderRelease', points.at(-1));
  return scrolls;
}

test('the dial and sliders follow a drag and let a swipe scroll, and the phone’s own Back asks first', async () => {
  const listeners = jest.spyOn(BackHandler, 'addEventListener');
  await openApp('/');
  await press('New');
  await screen.findByText('Today’s cut');
  // `role` would hide the trait from VoiceOver.
  expect(slider('Overall').props.role).toBeUndefined();
  act(() => slider('Top').props.onLayout({ nativeEvent: { layout: { width: 220 } } }));
  for (const name of ['Overall', 'Top']) {
    expect(
      drag(name, [
        [90, 20],
        [91, -60],
      ]),
    ).toBe(true);
    // The same swipe, when only its ends are reported.
    send(name, 'onResponderGrant', [90, 20]);
    send(name, 'onResponderRelease', [91, -60]);
    expect(slider(name)).toHaveAccessibilityValue({ now: 30 });
  }
  // The pointer turns whichever way the finger starts.
  expect(
    drag('Overall', [
      [30, 40],
      [31, 10],
      [120, 64],
    ]),
  ).toBe(false);
  expect(
    drag('Top', [
      [40, 20],
      [170, 90],
    ]),
  ).toBe(false);
  expect(slider('Overall')).toHaveAccessibilityValue({ now: 83 });
  expect(slider('Top')).toHaveAccessibilityValue({ now: 80 });

  const swiped = screen.UNSAFE_root.findAll((node) => node.props.preventNativeDismiss).at(-1);
  if (Platform.OS === 'ios')
    act(() => swiped.props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } }));
  else act(() => expect(listeners.mock.lastCall[1]()).toBe(true));
  await screen.findByText('Discard your changes?');
  expect(screen).toHavePathname('/chart/new');
  await press('Discard');
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(charts.contents().records).toEqual([]);
});

test('feedback sets the last cut, keeps its photo until asked, and corrects the next card, which showing saves', async () => {
  allowCamera(true);
  await openApp('/');
  await press('New');
  await press('Save');
  fireEvent.press(await screen.findByRole('link', { name: 'How was the cut?' }));
  const sides = within(await screen.findByLabelText('Sides'));
  await act(async () => void fireEvent.press(sides.getByRole('button', { name: 'Too short' })));
  await press('Camera');
  await press('Take photo');
  await press('Remove photo');
  await press('Cancel');
  fireEvent.press(screen.getByRole('combobox', { name: 'Day of the cut' }));
  await act(async () => void fireEvent.press(screen.getAllByRole('button', { name: /\d{4}$/ })[3]));
  const [{ createdAtMs }] = charts.contents().records;
  await waitFor(() =>
    expect(Math.round((createdAtMs - Date.parse(settings.get().lastCutAt)) / 86_400_000)).toBe(3),
  );
  expect(photoFolder().list()).toHaveLength(2);

  await press('Done');
  await press('Use again');
  await press('Show to stylist');
  await screen.findByText('Edit chart');
  await press('Close');
  await press('Back');
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(charts.contents().records).toMatchObject([
    { sides: 10, versusLastTime: { sides: 'longer' }, photos: { front: { mark: 'lastTime' } }, result: null },
    { sides: 30, result: { verdicts: { sides: 'tooShort' } } },
  ]);
});

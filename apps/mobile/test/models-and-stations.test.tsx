import { getCutModels } from '@salon/contract/cut-models';
import { Refusal } from '@salon/contract/errors';
import { searchStations } from '@salon/contract/stations';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { settings } from '../src/data/settings';
import { choose } from './support/choose';
import { fakeApi } from './support/fake-api';
import { openApp } from './support/open-app';

const press = async (name) => fireEvent.press((await screen.findAllByRole('button', { name }))[0]);
const tiles = () => screen.queryAllByRole('button', { name: /^Model \d/ });

test('the Model picker filters, and shows a placeholder for a picture that fails', async () => {
  const model = (id, gender, length) => ({
    id,
    gender,
    length,
    imageUrl: `https://bucket.test/${id}`,
    copyUrl: `/${id}`,
  });
  fakeApi.on(getCutModels, {
    models: [model('a', 'female', 'long'), model('b', 'male', 'short'), model('c', 'female', 'short')],
  });
  await openApp('/');
  await press('New');
  await press('Models');
  await waitFor(() => expect(tiles()).toHaveLength(3));
  await choose('Gender', 'Male');
  expect(screen.getByTestId('model-picture').props.source).toEqual({ uri: 'https://bucket.test/b' });

  fireEvent(screen.getByTestId('model-picture'), 'error');
  expect(screen.getByText('No picture')).toBeOnTheScreen();
  expect(tiles()[0]).toBeDisabled();
  await choose('Length', 'Long');
  await press('Show all');
  expect(tiles()).toHaveLength(3);
});

test('Station search says when it is unavailable, then shows its attribution and saves the choice', async () => {
  fakeApi.on(searchStations, () => {
    throw new Refusal('unavailable', 'Down');
  });
  await openApp('/station');
  fireEvent.changeText(screen.getByLabelText('Station name'), 'Ueno');
  await press('Search');
  await screen.findByText('Station search is unavailable');
  expect(fakeApi.callsTo(searchStations)).toHaveLength(1);

  fakeApi.on(searchStations, {
    stations: [{ name: 'Ueno', area: 'Taito', lat: 35.7, lon: 139.8 }],
    attribution: '© OpenStreetMap contributors',
  });
  await press('Search');
  await screen.findByText('© OpenStreetMap contributors');
  await press(/Ueno/);
  await waitFor(() =>
    expect(settings.get()).toMatchObject({ stationName: 'Ueno', stationLat: 35.7, stationLon: 139.8 }),
  );
});

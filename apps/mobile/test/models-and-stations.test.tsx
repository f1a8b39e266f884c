import { searchStations } from '@salon/contract/stations';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { settings } from '../src/data/settings';
import { choose } from './support/choose';
import { network } from './support/network';
import { openApp } from './support/open-app';
import { server } from './support/server';

const press = async (name) => fireEvent.press((await screen.findAllByRole('button', { name }))[0]);
const tiles = () => screen.queryAllByRole('button', { name: /^Model \d/ });

test('the Model picker filters, and shows a placeholder for a picture that fails', async () => {
  server.addModel({ gender: 'female', length: 'long' });
  const male = server.addModel({ gender: 'male', length: 'short' });
  server.addModel({ gender: 'female', length: 'short' });
  await openApp('/');
  await press('New');
  await press('Models');
  await waitFor(() => expect(tiles()).toHaveLength(3));
  await choose('Gender', 'Male');
  expect(screen.getByTestId('model-picture').props.source.uri).toContain(male.id);

  fireEvent(screen.getByTestId('model-picture'), 'error');
  expect(screen.getByText('No picture')).toBeOnTheScreen();
  expect(tiles()[0]).toBeDisabled();
  await choose('Length', 'Long');
  await press('Show all');
  expect(tiles()).toHaveLength(3);
});

test('Station search says when it is unavailable, then shows its attribution and saves the choice', async () => {
  network.refuse(searchStations, 'unavailable');
  await openApp('/station');
  fireEvent.changeText(screen.getByLabelText('Station name'), 'Ueno');
  await press('Search');
  await screen.findByText('Station search is unavailable');
  expect(network.callsTo(searchStations)).toHaveLength(1);

  network.mend();
  await press('Search');
  await screen.findByText('Demo station list');
  await press(/Ueno/);
  await waitFor(() =>
    expect(settings.get()).toMatchObject({ stationName: 'Ueno', stationLat: 35.714, stationLon: 139.777 }),
  );
});

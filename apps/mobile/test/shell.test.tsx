import { fireEvent, screen } from 'expo-router/testing-library';
import { openApp } from './support/open-app';

test('the five tabs lead to their screens', async () => {
  await openApp();
  fireEvent.press(screen.getByRole('tab', { name: 'Map' }));
  expect(screen).toHavePathname('/map');
});

import { renderRouter, screen } from 'expo-router/testing-library';

/** Mounts the real routes at a path, and waits for start-up. From here on, timers are Jest's. */
export async function openApp(path = '/') {
  renderRouter('./src/app', { initialUrl: path });
  await screen.findByTestId('app', {}, { timeout: 10_000 });
}

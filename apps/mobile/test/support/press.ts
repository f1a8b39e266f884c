import { act, fireEvent, screen } from 'expo-router/testing-library';

/** The last button of that name, which is the one on the topmost screen or sheet. */
export async function press(name, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

import { fireEvent, screen } from 'expo-router/testing-library';

/** Opens a select box and presses one of its options. */
export function choose(label, option) {
  fireEvent.press(screen.getByRole('combobox', { name: label }));
  fireEvent.press(screen.getAllByRole('button', { name: option }).at(-1));
}

export const chosen = (label) => screen.getByRole('combobox', { name: label }).props.accessibilityValue.text;

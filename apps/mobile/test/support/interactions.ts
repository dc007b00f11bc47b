import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled control with this accessible name, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  // Asynchronous, so that it also covers state that a handler sets in a microtask.
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Waits for the input with this label, then replaces its text. */
export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

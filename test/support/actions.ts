import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is enabled, presses it, and flushes the resulting updates. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

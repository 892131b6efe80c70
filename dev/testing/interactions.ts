import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the control with this role and name, presses it, and lets its handler settle. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(async () => {});
}

/** Waits for the input with this label, then replaces its text. */
export async function fillInput(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

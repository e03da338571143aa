import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the control, and lets the promises that it starts settle. */
export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** A double tap: the second press comes before anything that the first one started has settled. */
export async function pressTwice(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => [control, control].forEach((element) => fireEvent.press(element)));
}

import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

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

const appStateListeners = new Set();
const backListeners = new Set();

function collectListeners(emitter, listeners) {
  listeners.clear();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

beforeEach(() => {
  collectListeners(AppState, appStateListeners);
  collectListeners(BackHandler, backListeners);
});

export async function setAppState(status) {
  await act(async () => [...appStateListeners].forEach((listener) => listener(status)));
}

/** Android calls the newest listener first, and stops at the one that returns true. */
export async function pressHardwareBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
}

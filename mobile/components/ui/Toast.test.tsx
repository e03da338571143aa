import { act, render, screen } from '@testing-library/react-native';

import { ToastProvider, useToast } from './Toast';

it('keeps a toast that is shown just as the previous one expires', () => {
  jest.useFakeTimers();
  const onRender = jest.fn();
  function Consumer() {
    onRender(useToast());
    return null;
  }
  render(<Consumer />, { wrapper: ToastProvider });
  const [showToast] = onRender.mock.lastCall;
  act(() => showToast({ message: 'First' }));
  act(() => {
    showToast({ message: 'Second' });
    jest.advanceTimersByTime(4000);
  });
  expect(screen.getByText('Second')).toBeOnTheScreen();
});

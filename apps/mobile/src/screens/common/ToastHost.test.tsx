import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '../../store/toast';
import { TOAST_TIMEOUT_MS, ToastHost } from './ToastHost';

jest.useFakeTimers();

function renderToast(toast: Parameters<typeof showToast>[0]) {
  showToast(toast);
  render(<ToastHost />);
}

test('a toast is announced to the screen reader', () => {
  renderToast({ message: 'Link copied.' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Link copied.');
});

test('a toast is removed after its timeout', () => {
  renderToast({ message: 'Saved.' });

  act(() => jest.advanceTimersByTime(TOAST_TIMEOUT_MS));

  expect(screen.queryByText('Saved.')).toBeNull();
});

test('a new toast restarts the timeout', () => {
  renderToast({ message: 'Saved.' });
  act(() => jest.advanceTimersByTime(TOAST_TIMEOUT_MS - 1));

  act(() => showToast({ message: 'Deleted.' }));
  act(() => jest.advanceTimersByTime(TOAST_TIMEOUT_MS - 1));

  expect(screen.getByText('Deleted.')).toBeOnTheScreen();
});

test('pressing the action runs it and removes the toast', () => {
  const onPress = jest.fn();
  renderToast({ message: 'Hidden.', action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Hidden.')).toBeNull();
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { MenuSheet } from './MenuSheet';
import type { SheetHandle } from './Sheet';

jest.useFakeTimers();

async function finishAnimations() {
  await act(() => jest.advanceTimersByTimeAsync(1_000));
}

async function renderOpenSheet() {
  const ref = createRef<SheetHandle>();
  const onSelect = jest.fn();
  const onClosed = jest.fn();
  render(<MenuSheet ref={ref} title="Actions" items={[{ title: 'Delete', onSelect }]} />);
  act(() => ref.current!.open());
  await finishAnimations();
  const closeSheet = () => act(() => void ref.current!.close().then(onClosed));
  return { closeSheet, onClosed, onSelect };
}

test('close() resolves after the content has unmounted', async () => {
  const { closeSheet, onClosed } = await renderOpenSheet();
  onClosed.mockImplementation(() => screen.queryByText('Actions'));

  closeSheet();
  await finishAnimations();

  expect(onClosed).toHaveReturnedWith(null);
});

test('two concurrent close() calls both resolve', async () => {
  const { closeSheet, onClosed } = await renderOpenSheet();

  closeSheet();
  closeSheet();
  await finishAnimations();

  expect(onClosed).toHaveBeenCalledTimes(2);
});

test('close() resolves if Android Back has already closed the sheet', async () => {
  const { closeSheet, onClosed } = await renderOpenSheet();
  fireEvent(screen.getByLabelText('Actions'), 'requestClose');
  await finishAnimations();

  closeSheet();
  await finishAnimations();

  expect(onClosed).toHaveBeenCalled();
});

test('close() resolves if the sheet unmounts during the animation', async () => {
  const { closeSheet, onClosed } = await renderOpenSheet();

  closeSheet();
  screen.unmount();
  await finishAnimations();

  expect(onClosed).toHaveBeenCalled();
});

test('a double tap selects a menu item once', async () => {
  const { onSelect } = await renderOpenSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await finishAnimations();

  expect(onSelect).toHaveBeenCalledTimes(1);
});

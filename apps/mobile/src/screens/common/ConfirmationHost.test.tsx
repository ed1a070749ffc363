import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { requestConfirmation } from '../../store/confirmation';
import { ConfirmationHost } from './ConfirmationHost';

jest.useFakeTimers();

const confirmation = { title: 'Delete this box?', message: 'It is final.', confirmLabel: 'Delete' };

// react-native-modal uses the deprecated InteractionManager, which logs a warning.
jest.spyOn(console, 'warn').mockImplementation();

function renderConfirmation() {
  const onAnswer = jest.fn();
  void requestConfirmation(confirmation).then(onAnswer);
  render(<ConfirmationHost />);
  return onAnswer;
}

test.each([
  [['Delete'], true],
  [['Cancel'], false],
  [['Cancel', 'Delete'], false],
])('pressing %j resolves to %s', async (buttonNames, expectedAnswer) => {
  const onAnswer = renderConfirmation();

  buttonNames.forEach((name) => fireEvent.press(screen.getByRole('button', { name })));

  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expectedAnswer));
});

test('Android Back resolves to false', async () => {
  const onAnswer = renderConfirmation();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(false));
});

test('a dialog that unmounts without an answer resolves to false', async () => {
  const onAnswer = renderConfirmation();

  screen.unmount();

  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(false));
});

test('a request resolves to false while another dialog is open', async () => {
  renderConfirmation();

  await expect(requestConfirmation(confirmation)).resolves.toBe(false);
});
